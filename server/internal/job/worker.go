package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"golang.org/x/sync/errgroup"
)

const (
	taskCheckInterval = 250 * time.Millisecond
	firstRetryDelay   = time.Second
	// shutdownTimeout exceeds the 8 s that asynq gives running tasks. With a hung Redis, asynq takes far longer.
	shutdownTimeout = 10 * time.Second
	// MaxBacklogSize is the number of waiting tasks from which a tick adds none. Without it, the duplicates
	// of tasks that wait for longer than their job's Timeout would fill Redis while a service hangs.
	MaxBacklogSize = 1000
)

// Serve ticks and processes every job until ctx ends, then waits at most shutdownTimeout for the workers.
// redisOptions needs go-redis's default retries: without them, asynq spins while Redis is down.
func (r *Runner) Serve(ctx context.Context, redisOptions redis.Options) error {
	result := make(chan error, 1)
	go func() { result <- r.serveJobs(ctx, redisOptions) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
	}
	select {
	case err := <-result:
		return err
	case <-time.After(shutdownTimeout):
		r.logger.Warn("job workers did not stop", "timeout", shutdownTimeout.String())
		return nil
	}
}

func (r *Runner) serveJobs(ctx context.Context, redisOptions redis.Options) error {
	// asynq panics if its client is closed before its shutdown has ended.
	workerClient := redis.NewClient(&redisOptions)
	defer workerClient.Close()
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
		Concurrency:              workersPerJob,
		Queues:                   map[string]int{r.getQueueName(job): 1},
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: firstRetryDelay,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return firstRetryDelay << retryCount
		},
		// asynq's own log is unstructured. Ticks report a Redis outage, and ErrorHandler a failed task.
		LogLevel: asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, _ *asynq.Task, err error) {
			r.logger.Error("task failed", "job", job.Name, "error", err)
		}),
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		return r.handleTask(ctx, job, task)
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

func (r *Runner) handleTask(ctx context.Context, job Job, task *asynq.Task) error {
	id, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("decode task payload: %w: %w", err, asynq.RevokeTask)
	}
	err = r.runTask(ctx, job, id)
	if retryCount, _ := asynq.GetRetryCount(ctx); err != nil && retryCount >= maxRetryCount {
		// An archived task would keep its unique lock, and the next tick could not enqueue the work again.
		return fmt.Errorf("%w: %w", err, asynq.RevokeTask)
	}
	return err
}

func (r *Runner) enqueueDue(ctx context.Context, job Job) error {
	listContext, cancel := context.WithTimeout(ctx, job.Timeout)
	defer cancel()
	ids, err := job.ListDue(listContext)
	if err != nil || len(ids) == 0 {
		return err
	}
	if isFull, err := r.isBacklogFull(job); err != nil || isFull {
		return err
	}
	for _, id := range ids {
		if err := r.enqueueTask(ctx, job, id); err != nil {
			return err
		}
	}
	return nil
}

func (r *Runner) isBacklogFull(job Job) (bool, error) {
	tasks, err := r.inspector.ListPendingTasks(r.getQueueName(job), asynq.PageSize(1), asynq.Page(MaxBacklogSize))
	if errors.Is(err, asynq.ErrQueueNotFound) {
		return false, nil
	}
	return len(tasks) > 0, err
}
