package main

import (
	"fmt"

	"voltine/server/internal/app"
	"voltine/server/internal/config"
	"voltine/server/internal/mail"
	"voltine/server/internal/notification"
)

func configureMessaging(settings config.Config, options *app.Options) error {
	if settings.PushRelayURL != "" {
		options.PushRelay = notification.NewRelay(settings.PushRelayURL, notification.RelayTimeout)
	}
	if settings.SMTPURL == "" {
		return nil
	}
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return fmt.Errorf("configure SMTP_URL and MAIL_FROM: %w", err)
	}
	options.MailSender = sender
	return nil
}
