package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"slices"

	"voltine/server/dev/fakemailbox"
	"voltine/server/dev/fakerelay"
	"voltine/server/internal/mail"
	"voltine/server/internal/notification"
	"voltine/server/internal/storage"
)

func (e *environment) setUpMessaging() error {
	e.setUpPushRelay()
	return errors.Join(e.setUpMailbox(), e.setUpExportDirectory())
}

// setUpPushRelay adds GET /pushes?token=…, which lists the pushes sent to one phone.
func (e *environment) setUpPushRelay() {
	relay := &fakerelay.Relay{}
	server := httptest.NewServer(relay)
	e.addCleanup(func() error {
		server.Close()
		return nil
	})
	e.options.PushRelay = notification.NewRelay(server.URL, notification.RelayTimeout)
	addControlRoute(e, "GET /pushes", func(request *http.Request, _ struct{}) (any, error) {
		return slices.DeleteFunc(relay.ListNotifications(), func(push fakerelay.Notification) bool {
			return !slices.Contains(push.Tokens, request.FormValue("token"))
		}), nil
	})
}

// setUpMailbox prints each reset code and adds GET /mail?recipient=…, which lists one address's messages.
func (e *environment) setUpMailbox() error {
	mailbox, err := fakemailbox.Start(func(message fakemailbox.Message) {
		fmt.Printf("Password reset code for %s: %s\n", message.Recipient, message.ResetCode)
	})
	if err != nil {
		return err
	}
	e.addCleanup(mailbox.Close)
	addControlRoute(e, "GET /mail", func(request *http.Request, _ struct{}) (any, error) {
		return slices.DeleteFunc(mailbox.ListMessages(), func(message fakemailbox.Message) bool {
			return message.Recipient != request.FormValue("recipient")
		}), nil
	})
	e.options.MailSender, err = mail.NewSender(mailbox.URL, "Voltine <noreply@example.com>")
	return err
}

func (e *environment) setUpExportDirectory() error {
	directory, err := os.MkdirTemp("", "voltine-exports-")
	if err != nil {
		return fmt.Errorf("create export directory: %w", err)
	}
	e.addCleanup(func() error { return os.RemoveAll(directory) })
	e.options.ExportFiles = storage.NewDirectory(directory)
	return nil
}

// addCleanup calls cleanUp when the server stops.
func (e *environment) addCleanup(cleanUp func() error) {
	e.simulators = append(e.simulators, func(ctx context.Context) error {
		<-ctx.Done()
		return cleanUp()
	})
}
