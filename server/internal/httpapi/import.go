package httpapi

// ImportHandler has no operations yet.
type ImportHandler struct{}
