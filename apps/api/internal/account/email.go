package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"rondel/internal/mail"
)

const invitationBody = `%s has invited you to join %s in Rondel.

Open the Rondel app and enter this invitation code:

%s

The code works once and is valid for 7 days.
`

const passwordResetBody = `Enter this code in the Rondel app to choose a new password:

%s

The code works once and is valid for 1 hour. If you did not ask for it, ignore this e-mail.
`

func buildInvitationEmail(address, code, inviterName, organisationName string) mail.Email {
	return mail.Email{
		To:      address,
		Subject: fmt.Sprintf("Join %s in Rondel", organisationName),
		Body:    fmt.Sprintf(invitationBody, inviterName, organisationName, code),
	}
}

func buildPasswordResetEmail(address, code string) mail.Email {
	return mail.Email{To: address, Subject: "Reset your Rondel password", Body: fmt.Sprintf(passwordResetBody, code)}
}

// sendEmail logs a failure instead of returning it, because an administrator can hand over a code.
func (s *Service) sendEmail(ctx context.Context, email mail.Email) (isSent bool) {
	err := s.Mailer.Send(ctx, email)
	if err != nil && !errors.Is(err, mail.ErrNotConfigured) {
		slog.Warn("e-mail not sent", "subject", email.Subject, "error", err)
	}
	return err == nil
}
