package home

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
)

// ErrNotFound reports that the home is not saved yet, or that its account is deleted.
var ErrNotFound = apperror.NewNotFound("home")

// Ref identifies a home and the time zone of its dates. It scopes every query.
type Ref struct {
	ID       uuid.UUID
	Location *time.Location
}

// NewRef returns the reference of a home in the IANA zone timeZone.
func NewRef(id uuid.UUID, timeZone string) (Ref, error) {
	location, err := calendar.LoadLocation(timeZone)
	return Ref{ID: id, Location: location}, err
}

// LoadRef returns the reference of a home whose account is not deleted, or ErrNotFound.
func LoadRef(ctx context.Context, queries *database.Queries, id uuid.UUID) (Ref, error) {
	row, err := queries.GetActiveHome(ctx, id)
	if database.IsNotFound(err) {
		return Ref{}, ErrNotFound
	}
	if err != nil {
		return Ref{}, fmt.Errorf("get home %s: %w", id, err)
	}
	return NewRef(id, row.TimeZone)
}

// DateOf returns the home's local date at instant.
func (r Ref) DateOf(instant time.Time) calendar.Date { return calendar.DateOf(instant, r.Location) }
