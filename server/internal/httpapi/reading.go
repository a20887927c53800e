package httpapi

// ReadingHandler has no operations yet.
type ReadingHandler struct{}
