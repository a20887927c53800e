package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/fakemailbox"
	"voltine/server/internal/app"
	"voltine/server/internal/mail"
)

// StartMailbox starts an SMTP server on loopback, and returns the option that makes a server send to it.
func StartMailbox(t testing.TB) (*fakemailbox.Mailbox, Option) {
	t.Helper()
	mailbox, err := fakemailbox.Start(nil)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, mailbox.Close()) })
	sender, err := mail.NewSender(mailbox.URL, "noreply@example.com")
	require.NoError(t, err)
	return mailbox, func(options *app.Options) { options.MailSender = sender }
}
