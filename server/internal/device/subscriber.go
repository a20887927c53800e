package device

import (
	"context"
	"runtime/debug"
	"sync"
	"time"

	"voltine/server/internal/gateway"
)

const (
	subscriberLockName = "gateway_subscriber"
	// renewalPeriod lets two renewals fail within the 60 s after which evcc drops a battery mode.
	renewalPeriod = 18 * time.Second
)

// Run keeps this replica's broker connection until ctx is done, and the subscription to the devices'
// topics whenever the replica is elected.
func (s *Service) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { s.logFailure(ctx, "run broker client", s.options.Broker.Run(ctx)) })
	s.store.RunAsLeader(ctx, s.options.Logger, subscriberLockName, s.runSubscriber)
	group.Wait()
}

func (s *Service) runSubscriber(ctx context.Context) {
	// Half of the pool stays free for requests.
	dispatcher := gateway.NewDispatcher(max(int(s.store.Pool.Config().MaxConns)/2, 1), s.handleBatch)
	defer dispatcher.Wait()
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() {
		s.logFailure(ctx, "subscribe to gateways", s.options.Broker.Subscribe(ctx, func(message gateway.Message) {
			s.messageCounts.WithLabelValues("received").Inc()
			if !dispatcher.EnqueueMessage(ctx, message) {
				s.messageCounts.WithLabelValues("dropped").Inc()
			}
		}))
	})
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(renewalPeriod):
			s.logFailure(ctx, "renew commands", s.RenewCommands(ctx))
			dispatcher.RemoveIdleQueues()
		}
	}
}

func (s *Service) handleBatch(ctx context.Context, username string, messages []gateway.Message) {
	defer func() {
		// A retained payload that caused a panic would otherwise stop every replica in turn.
		if cause := recover(); cause != nil {
			s.options.Logger.ErrorContext(ctx, "panic in gateway messages", "cause", cause, "stack", string(debug.Stack()))
		}
	}()
	var requests []gateway.Message
	err := s.updateConnection(ctx, username, func(change *connectionChange) {
		for _, message := range messages {
			if err := change.applyMessage(message); err != nil {
				s.messageCounts.WithLabelValues("malformed").Inc()
			}
		}
		requests = change.requests
	})
	s.logFailure(ctx, "store gateway messages", err)
	for _, request := range requests {
		s.logFailure(ctx, "request device state", s.options.Broker.Publish(ctx, request))
	}
}

func (s *Service) logFailure(ctx context.Context, operation string, err error) {
	if err != nil && ctx.Err() == nil {
		s.options.Logger.WarnContext(ctx, operation, "error", err)
	}
}
