package apitest

import (
	"context"
	"slices"
	"sync"

	"rondel/internal/mail"
)

// Outbox is a mailer that keeps what it is given.
type Outbox struct {
	// Err, when set, makes every delivery fail.
	Err error

	mutex  sync.Mutex
	emails []mail.Email
}

// Send implements mail.Mailer.
func (o *Outbox) Send(_ context.Context, email mail.Email) error {
	if o.Err != nil {
		return o.Err
	}
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.emails = append(o.emails, email)
	return nil
}

// ListEmails returns the delivered e-mail, oldest first.
func (o *Outbox) ListEmails() []mail.Email {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.Clone(o.emails)
}
