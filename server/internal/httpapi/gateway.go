package httpapi

// GatewayHandler has no operations yet.
type GatewayHandler struct{}
