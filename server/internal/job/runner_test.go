package job_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
	"voltine/server/internal/job"
)

func newJob(name string, dueCount int, run func(context.Context, uuid.UUID) error) job.Job {
	dueIDs := make([]uuid.UUID, dueCount)
	for index := range dueIDs {
		dueIDs[index] = uuid.New()
	}
	return job.Job{
		Name:     name,
		CronSpec: "@yearly",
		Timeout:  time.Minute,
		ListDue:  func(context.Context) ([]uuid.UUID, error) { return dueIDs, nil },
		Run:      run,
	}
}

func countRuns(runCount *atomic.Int32) func(context.Context, uuid.UUID) error {
	return func(context.Context, uuid.UUID) error {
		runCount.Add(1)
		return nil
	}
}

func TestDueTasksRunAtStartup(t *testing.T) {
	server := apitest.NewServer(t)
	var runCount atomic.Int32
	server.Jobs.Register(newJob("example", 3, countRuns(&runCount)))

	server.StartJobs()

	apitest.WaitUntil(t, func() bool { return runCount.Load() == 3 })
}

func TestHangingJobDoesNotDelayEnqueuedTaskOfAnotherJob(t *testing.T) {
	server := apitest.NewServer(t)
	var hangingCount, runCount atomic.Int32
	server.Jobs.Register(newJob("hanging", 20, func(context.Context, uuid.UUID) error {
		hangingCount.Add(1)
		<-t.Context().Done()
		return nil
	}))
	server.Jobs.Register(newJob("example", 0, countRuns(&runCount)))
	server.StartJobs()
	apitest.WaitUntil(t, func() bool { return hangingCount.Load() > 0 })

	server.Jobs.Enqueue(t.Context(), "example", uuid.New())

	apitest.WaitUntil(t, func() bool { return runCount.Load() == 1 })
}

func TestRunDueReturnsTaskError(t *testing.T) {
	server := apitest.NewServer(t)
	server.Jobs.Register(newJob("example", 1, func(context.Context, uuid.UUID) error { return assert.AnError }))

	assert.ErrorIs(t, server.Jobs.RunDue(t.Context(), "example"), assert.AnError)
}
