// Command voltine is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"voltine/server/internal/database"
)

const usage = `usage: voltine <command>

  serve    apply pending migrations, then serve the API and run the jobs
  migrate  apply pending migrations to DATABASE_URL`

func main() {
	if err := runCommand(strings.Join(os.Args[1:], " ")); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(name string) error {
	switch name {
	case "serve":
		ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
		defer stop()
		return runServer(ctx)
	case "migrate":
		databaseURL := os.Getenv("DATABASE_URL")
		if databaseURL == "" {
			return errors.New("DATABASE_URL is not set")
		}
		return database.Migrate(databaseURL)
	default:
		return errors.New(usage)
	}
}
