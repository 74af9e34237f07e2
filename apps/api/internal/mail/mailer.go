// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"rondel/internal/config"
)

// sendTimeout stays under the app's 15-second request timeout.
const sendTimeout = 5 * time.Second

// ErrNotConfigured is returned for every e-mail while SMTP_HOST is empty.
var ErrNotConfigured = errors.New("SMTP_HOST is not set")

// Email is one plain-text e-mail.
type Email struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers e-mail.
type Mailer interface {
	Send(ctx context.Context, email Email) error
}

// NewMailer returns a mailer for the SMTP settings.
func NewMailer(settings config.SMTP) (Mailer, error) {
	if settings.Host == "" {
		return disabledMailer{}, nil
	}
	if settings.From == "" {
		return nil, errors.New("SMTP_FROM is required when SMTP_HOST is set")
	}
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return smtpMailer{client: client, from: settings.From}, nil
}

type disabledMailer struct{}

func (disabledMailer) Send(context.Context, Email) error { return ErrNotConfigured }

type smtpMailer struct {
	client *gomail.Client
	from   string
}

func (m smtpMailer) Send(ctx context.Context, email Email) error {
	message := gomail.NewMsg()
	if err := errors.Join(message.From(m.from), message.To(email.To)); err != nil {
		return fmt.Errorf("set e-mail addresses: %w", err)
	}
	message.Subject(email.Subject)
	message.SetBodyString(gomail.TypeTextPlain, email.Body)
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send e-mail: %w", err)
	}
	return nil
}
