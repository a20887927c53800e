package httpapi

// MeterLinkHandler has no operations yet.
type MeterLinkHandler struct{}
