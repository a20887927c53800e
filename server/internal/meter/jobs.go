package meter

import (
	"context"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/job"
)

// The jobs. Their task ids are link ids.
const (
	SyncJobName    = "meter_sync"
	HistoryJobName = "meter_history"
)

const (
	// A link is due at most hourly. Ticking every minute spreads the due links over the hourly quota.
	cronSpec   = "* * * * *"
	jobTimeout = 2 * time.Minute
	// leaseDuration is how long a claimed link is left to its task. It exceeds jobTimeout.
	leaseDuration = 3 * time.Minute

	// Each job leaves this many calls of the quota to more urgent work: consents, then recent days, then history.
	syncReserveCallCount    = 20
	historyReserveCallCount = 70
	// callsPerTask is the usual cost of a task: daily totals and a load curve.
	callsPerTask = 2
)

// NewSyncJob returns the job that fetches the last week of each due link.
func (s *Service) NewSyncJob() job.Job {
	return job.Job{Name: SyncJobName, CronSpec: cronSpec, Timeout: jobTimeout, ListDue: s.listDueSyncs, Run: s.syncLink}
}

// NewHistoryJob returns the job that fetches the days before the last week.
func (s *Service) NewHistoryJob() job.Job {
	return job.Job{Name: HistoryJobName, CronSpec: cronSpec, Timeout: jobTimeout, ListDue: s.listDueHistories, Run: s.syncHistory}
}

func (s *Service) listDueSyncs(ctx context.Context) ([]uuid.UUID, error) {
	taskCount, err := s.countAllowedTasks(ctx, syncReserveCallCount)
	if taskCount == 0 {
		return nil, err
	}
	return s.Store.ListDueMeterSyncs(ctx, database.ListDueMeterSyncsParams{Now: s.Clock.Now(), MaxCount: taskCount})
}

func (s *Service) listDueHistories(ctx context.Context) ([]uuid.UUID, error) {
	taskCount, err := s.countAllowedTasks(ctx, historyReserveCallCount)
	if taskCount == 0 {
		return nil, err
	}
	return s.Store.ListDueMeterHistories(ctx, database.ListDueMeterHistoriesParams{Now: s.Clock.Now(), MaxCount: taskCount})
}

// countAllowedTasks returns how many tasks fit in the quota above reserveCallCount, or 0 with an error.
func (s *Service) countAllowedTasks(ctx context.Context, reserveCallCount int) (int, error) {
	callCount, err := s.Enedis.CountRemainingCalls(ctx)
	return max(callCount-reserveCallCount, 0) / callsPerTask, ignoreErrors(err, enedis.ErrQuotaExceeded)
}

func (s *Service) logFailure(link database.MeterLink, err error) {
	s.Logger.Warn("Enedis call failed", "homeId", link.HomeID, "error", err)
}
