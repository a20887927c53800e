package httpapi

// ScheduleHandler has no operations yet.
type ScheduleHandler struct{}
