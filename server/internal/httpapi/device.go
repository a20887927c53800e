package httpapi

// DeviceHandler has no operations yet.
type DeviceHandler struct{}
