package httpapi

// PersonalDataHandler has no operations yet.
type PersonalDataHandler struct{}
