package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"golang.org/x/sync/errgroup"
)

const taskCheckInterval = 250 * time.Millisecond

// Serve ticks and processes every job until ctx ends.
// workerClient needs go-redis's default retries: without them, asynq spins while Redis is down.
func (r *Runner) Serve(ctx context.Context, workerClient *redis.Client) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, job := range r.jobs {
		group.Go(func() error { return r.serveJob(ctx, workerClient, job) })
	}
	return group.Wait()
}

// serveJob gives the job its own workers, so that one hanging service delays no other job.
func (r *Runner) serveJob(ctx context.Context, workerClient *redis.Client, job Job) error {
	handleTick := func() {
		if err := r.enqueueDue(ctx, job); err != nil && ctx.Err() == nil {
			r.logger.Warn("enqueue due tasks", "job", job.Name, "error", err)
		}
	}
	ticker := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	if _, err := ticker.AddFunc(job.CronSpec, handleTick); err != nil {
		return fmt.Errorf("parse CronSpec %q of job %s: %w", job.CronSpec, job.Name, err)
	}

	server := asynq.NewServerFromRedisClient(workerClient, asynq.Config{
		Concurrency:       workersPerJob,
		Queues:            map[string]int{r.getQueueName(job): 1},
		TaskCheckInterval: taskCheckInterval,
		// asynq's own log is unstructured. Ticks report a Redis outage, and ErrorHandler a failed task.
		LogLevel: asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, _ *asynq.Task, err error) {
			r.logger.Error("task failed", "job", job.Name, "error", err)
		}),
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.FromBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("decode task payload: %w: %w", err, asynq.SkipRetry)
		}
		return r.runTask(ctx, job, id)
	}))
	if err != nil {
		return fmt.Errorf("start workers of job %s: %w", job.Name, err)
	}
	defer server.Shutdown()

	// The first tick catches up on work that became due while no replica ran.
	handleTick()
	ticker.Start()
	<-ctx.Done()
	<-ticker.Stop().Done()
	return nil
}

func (r *Runner) enqueueDue(ctx context.Context, job Job) error {
	listContext, cancel := context.WithTimeout(ctx, job.Timeout)
	defer cancel()
	ids, err := job.ListDue(listContext)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := r.enqueueTask(ctx, job, id); err != nil {
			return err
		}
	}
	return nil
}
