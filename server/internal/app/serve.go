package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"voltine/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// shutdownTimeout lets a device command finish its 10 s wait.
	shutdownTimeout = 15 * time.Second
)

// Serve runs the API, the workers and the jobs until ctx ends.
// Requests finish before the workers stop, because a command needs them for its acknowledgement.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunJobs(ctx) })
	group.Go(func() error {
		defer stopWorkers()
		return ServeHandler(ctx, listener, a.Handler)
	})
	a.RunWorkers(workerContext)
	return group.Wait()
}

// RunWorkers runs the event listener and the features' loops until ctx ends.
func (a *App) RunWorkers(ctx context.Context) {
	var group sync.WaitGroup
	for _, runWorker := range a.workers {
		group.Go(func() { runWorker(ctx) })
	}
	group.Wait()
}

// RunJobs ticks and processes the background jobs until ctx ends.
func (a *App) RunJobs(ctx context.Context) error { return a.Jobs.Serve(ctx, a.redisOptions) }

// ServeHandler serves HTTP on listener until ctx ends, then waits for the running requests.
func ServeHandler(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      httpapi.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish requests on %s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}
