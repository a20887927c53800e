package httpapi

// PasswordHandler has no operations yet.
type PasswordHandler struct{}
