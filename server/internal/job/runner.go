package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	workersPerJob  = 4
	maxRetryCount  = 2
	enqueueTimeout = 250 * time.Millisecond
)

// Runner holds the registered jobs and enqueues their tasks.
type Runner struct {
	client    *asynq.Client
	inspector *asynq.Inspector
	namespace string
	logger    *slog.Logger
	durations *prometheus.HistogramVec
	jobs      map[string]Job
}

// NewRunner returns a runner whose queue names start with namespace.
func NewRunner(client *redis.Client, namespace string, logger *slog.Logger, metrics prometheus.Registerer) *Runner {
	return &Runner{
		client:    asynq.NewClientFromRedisClient(client),
		inspector: asynq.NewInspectorFromRedisClient(client),
		namespace: namespace,
		logger:    logger,
		jobs:      map[string]Job{},
		durations: promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
			Name: "voltine_job_duration_seconds",
			Help: "Duration of background tasks.",
		}, []string{"name", "result"}),
	}
}

// Register adds a job, before the runner serves.
func (r *Runner) Register(job Job) { r.jobs[job.Name] = job }

// ListNames returns the names of the registered jobs, sorted.
func (r *Runner) ListNames() []string { return slices.Sorted(maps.Keys(r.jobs)) }

// GetJob returns the job registered under one of ListNames.
func (r *Runner) GetJob(name string) Job { return r.jobs[name] }

// Enqueue starts committed work before its next tick. A failure is only logged, because that tick finds the work.
func (r *Runner) Enqueue(ctx context.Context, name string, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if err := r.enqueueTask(ctx, r.jobs[name], id); err != nil {
		r.logger.Warn("enqueue task", "job", name, "id", id, "error", err)
	}
}

// RunDue runs the due tasks of one job in this process, without the queue, and waits for them.
func (r *Runner) RunDue(ctx context.Context, name string) error {
	job, found := r.jobs[name]
	if !found {
		return fmt.Errorf("job %q is not one of %v", name, r.ListNames())
	}
	ids, err := job.ListDue(ctx)
	if err != nil {
		return fmt.Errorf("list due tasks of job %s: %w", name, err)
	}
	var group errgroup.Group
	group.SetLimit(workersPerJob)
	for _, id := range ids {
		group.Go(func() error { return r.runTask(ctx, job, id) })
	}
	return group.Wait()
}

// enqueueTask drops a duplicate of an unfinished task for at most job.Timeout, because its worker may have been killed.
func (r *Runner) enqueueTask(ctx context.Context, job Job, id uuid.UUID) error {
	_, err := r.client.EnqueueContext(ctx, asynq.NewTask(job.Name, id[:]),
		asynq.Queue(r.getQueueName(job)), asynq.Unique(job.Timeout), asynq.MaxRetry(maxRetryCount))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

func (r *Runner) runTask(ctx context.Context, job Job, id uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, job.Timeout)
	defer cancel()
	start := time.Now()
	if err := job.Run(ctx, id); err != nil {
		r.durations.WithLabelValues(job.Name, "failure").Observe(time.Since(start).Seconds())
		return fmt.Errorf("run job %s for %s: %w", job.Name, id, err)
	}
	r.durations.WithLabelValues(job.Name, "success").Observe(time.Since(start).Seconds())
	return nil
}

func (r *Runner) getQueueName(job Job) string { return r.namespace + ":" + job.Name }
