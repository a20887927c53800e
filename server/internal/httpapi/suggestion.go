package httpapi

// SuggestionHandler has no operations yet.
type SuggestionHandler struct{}
