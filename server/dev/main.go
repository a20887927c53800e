// Command dev runs the server with simulated outside services, a demo home and a control port for tests.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"voltine/server/dev/localservice"
	"voltine/server/internal/app"
)

var (
	httpAddress         = flag.String("address", localservice.GetSetting("HTTP_ADDR", ":8080"), "address of the API")
	controlPort         = flag.String("control-port", "8090", "loopback port of the control routes")
	isDatabaseTemporary = flag.Bool("temporary-database", false, "use a new database, and drop it on exit")
	startTime           = flag.String("start-time", "", "RFC 3339 time at which the clock starts (default: now)")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, err := prepareServices(ctx)
	if err != nil {
		return err
	}
	if *isDatabaseTemporary {
		defer func() { err = errors.Join(err, localservice.DropDatabase(context.Background(), databaseURL)) }()
	}
	apiListener, err := net.Listen("tcp", *httpAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	env, err := newEnvironment(ctx, databaseURL, apiListener.Addr().(*net.TCPAddr).Port)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, env.app.Close()) }()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return env.app.Serve(ctx, apiListener) })
	for _, runSimulator := range env.simulators {
		group.Go(func() error { return runSimulator(ctx) })
	}
	// The control port opens after the seed, so tests can wait for it.
	group.Go(func() error {
		if err := env.seedDemoHome(ctx); err != nil {
			return fmt.Errorf("seed demo home: %w", err)
		}
		controlListener, err := net.Listen("tcp", net.JoinHostPort("127.0.0.1", *controlPort))
		if err != nil {
			return fmt.Errorf("listen on -control-port: %w", err)
		}
		fmt.Printf("API on %s, control routes on http://%s\n", env.apiURL, controlListener.Addr())
		fmt.Printf("Sign in as %s with the password %s\n", demoEmail, demoPassword)
		return app.ServeHandler(ctx, controlListener, env.control)
	})
	return group.Wait()
}

// prepareServices checks Redis and returns the URL of a migrated database.
func prepareServices(ctx context.Context) (string, error) {
	client, err := localservice.ConnectRedis(ctx)
	if err != nil {
		return "", err
	}
	defer client.Close()
	if *isDatabaseTemporary {
		return localservice.CreateTemporaryDatabase(ctx)
	}
	databaseURL := localservice.GetDatabaseURL()
	return databaseURL, localservice.EnsureDatabase(ctx, databaseURL)
}
