package httpapi

// TariffHandler has no operations yet.
type TariffHandler struct{}
