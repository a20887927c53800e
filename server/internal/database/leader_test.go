package database_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
)

func TestSecondCandidateLeadsOnlyAfterFirstStops(t *testing.T) {
	store := apitest.NewServer(t).Store
	transitions := make(chan string, 4)
	runCandidate := func(ctx context.Context, name string) {
		store.RunAsLeader(ctx, slog.New(slog.DiscardHandler), "example", func(ctx context.Context) {
			transitions <- name + " leads"
			<-ctx.Done()
			transitions <- name + " stops"
		})
	}
	firstContext, stopFirst := context.WithCancel(t.Context())
	go runCandidate(firstContext, "first")
	<-transitions
	go runCandidate(t.Context(), "second")

	stopFirst()

	assert.Equal(t, []string{"first stops", "second leads"}, []string{<-transitions, <-transitions})
}
