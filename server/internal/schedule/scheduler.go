package schedule

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

const (
	pollInterval = 500 * time.Millisecond
	// maxConcurrentSends keeps a burst of transitions from flooding the broker and the ingest.
	maxConcurrentSends = 128
	// slowSendDuration is how long a send counts towards maxConcurrentSends, so that silent devices delay no others.
	slowSendDuration = 200 * time.Millisecond
)

// CommandSender sends a command and waits for the device's acknowledgement.
type CommandSender interface {
	SendCommand(ctx context.Context, target device.Device, command gateway.Command) error
}

// Scheduler applies schedules to devices. Every replica runs one, and each transition is claimed by one of them.
type Scheduler struct {
	store  *database.Store
	sender CommandSender
	clock  clockwork.Clock
	logger *slog.Logger
	// sendSemaphore holds one element for each send that counts towards maxConcurrentSends.
	sendSemaphore chan struct{}
}

// NewScheduler returns a scheduler that does nothing until Run is called.
func NewScheduler(store *database.Store, sender CommandSender, clock clockwork.Clock, logger *slog.Logger) *Scheduler {
	return &Scheduler{
		store: store, sender: sender, clock: clock, logger: logger, sendSemaphore: make(chan struct{}, maxConcurrentSends),
	}
}

// Run applies transitions as they become due, until ctx ends.
func (s *Scheduler) Run(ctx context.Context) {
	var sends sync.WaitGroup
	defer sends.Wait()
	ticks := time.Tick(pollInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		if err := s.startDueTransitions(ctx, &sends); err != nil && ctx.Err() == nil {
			s.logger.Error("start due schedule transitions", "error", err)
		}
	}
}

// RunDue applies the transitions that are due now and waits for their outcomes.
func (s *Scheduler) RunDue(ctx context.Context) error {
	var sends sync.WaitGroup
	defer sends.Wait()
	return s.startDueTransitions(ctx, &sends)
}

func (s *Scheduler) startDueTransitions(ctx context.Context, sends *sync.WaitGroup) error {
	for {
		claims, err := s.claimDueStates(ctx)
		if err != nil {
			return err
		}
		for _, claimed := range claims {
			if !claimed.state.IsSending {
				continue
			}
			s.sendSemaphore <- struct{}{}
			releaseSemaphore := sync.OnceFunc(func() { <-s.sendSemaphore })
			sends.Go(func() {
				defer releaseSemaphore()
				defer time.AfterFunc(slowSendDuration, releaseSemaphore).Stop()
				s.deliverCommands(ctx, claimed)
			})
		}
		if len(claims) < claimBatchSize {
			return nil
		}
	}
}
