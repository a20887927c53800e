package job_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/localservice"
	"voltine/server/internal/apitest"
	"voltine/server/internal/job"
)

func generateIDs(idCount int) []uuid.UUID {
	ids := make([]uuid.UUID, idCount)
	for index := range ids {
		ids[index] = uuid.New()
	}
	return ids
}

func newJob(name string, dueCount int, run func(context.Context, uuid.UUID) error) job.Job {
	dueIDs := generateIDs(dueCount)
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

func countFailures(runCount *atomic.Int32) func(context.Context, uuid.UUID) error {
	return func(context.Context, uuid.UUID) error {
		runCount.Add(1)
		return assert.AnError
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

func TestFailedTaskIsRetried(t *testing.T) {
	server := apitest.NewServer(t)
	var runCount atomic.Int32
	server.Jobs.Register(newJob("failing", 1, countFailures(&runCount)))

	server.StartJobs()

	apitest.WaitUntil(t, func() bool { return runCount.Load() > 1 })
}

func TestTaskThatFailedEveryRetryRunsAgainAtNextTick(t *testing.T) {
	const attemptsPerTask = 3
	server := apitest.NewServer(t)
	var runCount atomic.Int32
	failing := newJob("failing", 1, countFailures(&runCount))
	failing.CronSpec, failing.Timeout = "@every 1s", time.Hour
	server.Jobs.Register(failing)

	server.StartJobs()

	apitest.WaitUntil(t, func() bool { return runCount.Load() > attemptsPerTask })
}

func TestTickAddsNoTaskToFullBacklog(t *testing.T) {
	const dueCount = job.MaxBacklogSize + 10
	server := apitest.NewServer(t)
	var tickCount atomic.Int32
	server.Jobs.Register(job.Job{
		Name: "hanging", CronSpec: "@every 1s", Timeout: time.Hour,
		ListDue: func(context.Context) ([]uuid.UUID, error) {
			tickCount.Add(1)
			return generateIDs(dueCount), nil
		},
		Run: func(context.Context, uuid.UUID) error {
			<-t.Context().Done()
			return nil
		},
	})

	server.StartJobs()
	apitest.WaitUntil(t, func() bool { return tickCount.Load() >= 3 })

	assert.Equal(t, dueCount, countQueuedTasks(t, server, "hanging"))
}

func countQueuedTasks(t *testing.T, server *apitest.Server, jobName string) int {
	client, err := localservice.ConnectRedis(t.Context())
	require.NoError(t, err)
	defer client.Close()
	queueName := "voltine:" + server.Store.Pool.Config().ConnConfig.Database + ":" + jobName
	queue, err := asynq.NewInspectorFromRedisClient(client).GetQueueInfo(queueName)
	require.NoError(t, err)
	return queue.Size
}
