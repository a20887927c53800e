package httpapi

// DashboardHandler has no operations yet.
type DashboardHandler struct{}
