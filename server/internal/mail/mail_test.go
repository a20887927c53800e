package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/fakemailbox"
	"voltine/server/internal/mail"
)

const senderAddress = "Voltine <noreply@example.com>"

func startSender(t *testing.T) (*mail.Sender, *fakemailbox.Mailbox) {
	t.Helper()
	mailbox, err := fakemailbox.Start(nil)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, mailbox.Close()) })
	sender, err := mail.NewSender(mailbox.URL, senderAddress)
	require.NoError(t, err)
	return sender, mailbox
}

func TestMessageArrivesWithItsAccents(t *testing.T) {
	sender, mailbox := startSender(t)
	expected := fakemailbox.Message{Recipient: "user@example.com", Subject: "Réinitialisation", Body: "Économisez 5 €.\n.\nFin"}

	err := sender.SendMessage(t.Context(), mail.Message{
		Recipient: expected.Recipient, Subject: expected.Subject, Body: expected.Body,
	})

	require.NoError(t, err)
	assert.Equal(t, []fakemailbox.Message{expected}, mailbox.ListMessages())
}

func TestRecipientWithALineBreakIsRefused(t *testing.T) {
	sender, mailbox := startSender(t)

	err := sender.SendMessage(t.Context(), mail.Message{Recipient: "user@example.com\r\nBcc: other@example.com"})

	require.EqualError(t, err, "recipient address is not valid")
	assert.Empty(t, mailbox.ListMessages())
}

func TestRefusalErrorOmitsTheRecipient(t *testing.T) {
	sender, mailbox := startSender(t)
	mailbox.IsRefusing.Store(true)

	err := sender.SendMessage(t.Context(), mail.Message{Recipient: "user@example.com"})

	require.ErrorContains(t, err, "450")
	assert.NotContains(t, err.Error(), "user@example.com")
}

func TestInvalidURLErrorOmitsThePassword(t *testing.T) {
	_, err := mail.NewSender("smtp://user:hunter2@localhost:port", senderAddress)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestInvalidSenderAddressIsRefused(t *testing.T) {
	_, err := mail.NewSender("smtp://localhost", "Voltine")

	assert.ErrorContains(t, err, "sender address")
}
