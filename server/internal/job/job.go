// Package job runs background work. PostgreSQL says what is due and Redis only distributes it,
// so losing Redis's contents delays work until the next tick and loses none.
package job

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Job is one kind of background work, done once per due id.
type Job struct {
	// Name is in snake_case, and names the job's queue.
	Name string
	// CronSpec says when ListDue is called, in UTC.
	CronSpec string
	// Timeout bounds one call of Run. It is at least 1 s.
	Timeout time.Duration
	// ListDue returns the ids that have work due now.
	ListDue func(ctx context.Context) ([]uuid.UUID, error)
	// Run must be safe to call twice with the same id, even concurrently. An error is retried.
	Run func(ctx context.Context, id uuid.UUID) error
}
