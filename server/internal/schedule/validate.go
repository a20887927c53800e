package schedule

import (
	"net/http"
	"slices"
	"time"

	"voltine/server/internal/apperror"
)

// ErrOverlap reports that two schedules of one device share a minute. Details["schedule"] is the other one.
var ErrOverlap = &apperror.Error{
	Status:      http.StatusUnprocessableEntity,
	Code:        "schedule_overlap",
	Message:     "the schedule overlaps another schedule of the device",
	FieldErrors: map[string]string{"start": "schedule_overlap"},
}

// Validate checks candidate by itself and against the other schedules of its device.
func Validate(candidate Schedule, others []Schedule, now time.Time, location *time.Location) error {
	if err := validateFields(candidate, now, location); err != nil {
		return err
	}
	if other, found := findBlockingSchedule(candidate, others, now, location); found {
		return ErrOverlap.WithDetails(map[string]any{"schedule": other})
	}
	return nil
}

// findBlockingSchedule is findOverlap among the schedules that will still run.
func findBlockingSchedule(candidate Schedule, others []Schedule, now time.Time, location *time.Location) (Schedule, bool) {
	other, found := findOverlap(candidate, removeExpired(others, now, location))
	return other, found && candidate.Enabled
}

func validateFields(candidate Schedule, now time.Time, location *time.Location) error {
	fieldErrors := map[string]string{}
	if candidate.Date == nil && len(candidate.Days) == 0 {
		fieldErrors["days"] = "required"
	}
	if candidate.End == candidate.Start {
		fieldErrors["end"] = "same_as_start"
	}
	if candidate.Action == ActionSetpoint && candidate.SetpointC == nil {
		fieldErrors["setpointC"] = "required"
	}
	if candidate.Enabled && candidate.isExpired(now, location) {
		fieldErrors["date"] = "in_past"
	}
	if len(fieldErrors) > 0 {
		return apperror.NewValidation(fieldErrors)
	}
	return nil
}

func removeExpired(schedules []Schedule, now time.Time, location *time.Location) []Schedule {
	return slices.DeleteFunc(slices.Clone(schedules), func(s Schedule) bool { return s.isExpired(now, location) })
}

// isExpired reports whether a dated schedule has ended.
func (s Schedule) isExpired(now time.Time, location *time.Location) bool {
	return s.Date != nil && !s.getOccurrence(*s.Date, location).End.After(now)
}
