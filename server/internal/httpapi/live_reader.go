package httpapi

// LiveReaderHandler has no operations yet.
type LiveReaderHandler struct{}
