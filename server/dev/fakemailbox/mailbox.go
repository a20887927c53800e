// Package fakemailbox is an SMTP server on loopback that keeps the messages it receives.
package fakemailbox

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

var resetCodePattern = regexp.MustCompile(`\b\d{8}\b`)

// Message is a received e-mail, decoded.
type Message struct {
	Recipient string `json:"recipient"`
	Subject   string `json:"subject"`
	Body      string `json:"body"`
	// ResetCode is the first group of 8 digits in Body, if any.
	ResetCode string `json:"resetCode"`
}

// Mailbox is a running SMTP server.
type Mailbox struct {
	// URL is the value for SMTP_URL.
	URL string
	// IsRefusing makes the server answer every recipient with a temporary failure.
	IsRefusing atomic.Bool

	server    *smtp.Server
	onMessage func(Message)

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port. onMessage, if not nil, is called for each message.
func Start(onMessage func(Message)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	mailbox := &Mailbox{URL: "smtp://" + listener.Addr().String(), onMessage: onMessage}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	go func() {
		if err := mailbox.server.Serve(listener); err != nil && !errors.Is(err, smtp.ErrServerClosed) {
			slog.Error("fake mailbox stopped", "error", err)
		}
	}()
	return mailbox, nil
}

// Close stops the server.
func (m *Mailbox) Close() error { return m.server.Close() }

// ListMessages returns the received messages, oldest first.
func (m *Mailbox) ListMessages() []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Message{}, m.messages...)
}

func (m *Mailbox) addMessage(message Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if m.onMessage != nil {
		m.onMessage(message)
	}
}

// session implements smtp.Session.
type session struct {
	mailbox    *Mailbox
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.mailbox.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 450, Message: "<" + recipient + ">: mailbox unavailable"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	encoded, err := mail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(encoded.Header.Get("Subject"))
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	body, err := io.ReadAll(quotedprintable.NewReader(encoded.Body))
	if err != nil {
		return fmt.Errorf("decode body: %w", err)
	}
	s.mailbox.addMessage(Message{
		Recipient: strings.Join(s.recipients, ", "),
		Subject:   subject,
		Body:      strings.TrimSpace(strings.ReplaceAll(string(body), "\r\n", "\n")),
		ResetCode: string(resetCodePattern.Find(body)),
	})
	return nil
}
