package httpapi

// BudgetHandler has no operations yet.
type BudgetHandler struct{}
