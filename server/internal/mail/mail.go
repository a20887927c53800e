// Package mail sends plain-text e-mail through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 15 * time.Second

// Message is an e-mail to one recipient.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender opens one SMTP connection per message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a sender for smtp://user:password@host:port, which requires STARTTLS unless
// the host is a loopback address, or for smtps://, which uses TLS from the start.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}
	address, err := url.Parse(smtpURL)
	// The parse error is not wrapped because it quotes the password.
	if err != nil || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	client, err := gomail.NewClient(address.Hostname(), buildClientOptions(address)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(address *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch host := address.Hostname(); {
	case address.Scheme == "smtps":
		options = append(options, gomail.WithSSLPort(false))
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		options = append(options, gomail.WithTLSPortPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlain
	default:
		options = append(options, gomail.WithTLSPortPolicy(gomail.TLSMandatory))
	}
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, found := address.User.Password(); found {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return options
}

// SendMessage sends message. Its errors are safe to log: they never quote the recipient.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := encoded.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := encoded.To(message.Recipient); err != nil {
		return errors.New("recipient address is not valid")
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, encoded)
	if sendError, found := errors.AsType[*gomail.SendError](err); found {
		return fmt.Errorf("send mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	return nil
}
