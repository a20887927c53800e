package gateway

import (
	"context"
	"maps"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"
)

// A message costs one token, plus one for each bytesPerToken of its size. The burst admits the
// retained messages of a large evcc site, or an inventory of the maximum size.
const (
	maxMessageBytes = 2 << 20
	bytesPerToken   = 4 << 10
	tokensPerSecond = 100
	burstTokenCount = 2_000
)

// BatchHandler processes consecutive messages of one connection.
type BatchHandler func(ctx context.Context, username string, messages []Message)

// Dispatcher gives each connection its own bounded queue. Connections take turns on a fixed number
// of workers, so one that floods loses its own messages and delays the others by one batch at most.
type Dispatcher struct {
	handleBatch BatchHandler
	workers     *semaphore.Weighted
	goroutines  sync.WaitGroup

	mutex            sync.Mutex
	queuesByUsername map[string]*messageQueue
}

type messageQueue struct {
	limiter    *rate.Limiter
	messages   []Message
	tokenCount int
	isDraining bool
}

// NewDispatcher returns a dispatcher that runs handleBatch for up to workerCount connections at once.
func NewDispatcher(workerCount int, handleBatch BatchHandler) *Dispatcher {
	return &Dispatcher{
		handleBatch:      handleBatch,
		workers:          semaphore.NewWeighted(int64(workerCount)),
		queuesByUsername: map[string]*messageQueue{},
	}
}

// EnqueueMessage never blocks. It drops message and returns false if its connection is over a limit.
func (d *Dispatcher) EnqueueMessage(ctx context.Context, message Message) bool {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	queue := d.queuesByUsername[message.Username]
	if queue == nil {
		queue = &messageQueue{limiter: rate.NewLimiter(tokensPerSecond, burstTokenCount)}
		d.queuesByUsername[message.Username] = queue
	}
	byteCount := len(message.Topic) + len(message.Payload)
	tokenCount := 1 + byteCount/bytesPerToken
	isQueueFull := queue.tokenCount+tokenCount > burstTokenCount
	if byteCount > maxMessageBytes || isQueueFull || !queue.limiter.AllowN(time.Now(), tokenCount) {
		return false
	}
	queue.messages = append(queue.messages, message)
	queue.tokenCount += tokenCount
	if !queue.isDraining {
		queue.isDraining = true
		d.goroutines.Go(func() { d.drainQueue(ctx, message.Username, queue) })
	}
	return true
}

// RemoveIdleQueues frees the queues of connections that have been silent for a while.
func (d *Dispatcher) RemoveIdleQueues() {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	maps.DeleteFunc(d.queuesByUsername, func(_ string, queue *messageQueue) bool {
		return !queue.isDraining && queue.limiter.Tokens() == burstTokenCount
	})
}

// Wait returns once every queue is empty or its context is done.
func (d *Dispatcher) Wait() { d.goroutines.Wait() }

func (d *Dispatcher) drainQueue(ctx context.Context, username string, queue *messageQueue) {
	for d.workers.Acquire(ctx, 1) == nil {
		messages := d.takeMessages(queue)
		if len(messages) == 0 {
			d.workers.Release(1)
			return
		}
		d.handleBatch(ctx, username, messages)
		d.workers.Release(1)
	}
}

func (d *Dispatcher) takeMessages(queue *messageQueue) []Message {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	messages := queue.messages
	queue.messages, queue.tokenCount, queue.isDraining = nil, 0, len(messages) > 0
	return messages
}
