package account

import (
	"context"
	"fmt"

	"rondel/internal/model"
)

// DeleteExpiredRows removes expired sessions, password resets and rate limits. Expired invitations
// stay, so that an administrator can reissue them.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	for _, tableModel := range []any{&model.Session{}, &model.PasswordReset{}, &model.RateLimit{}} {
		if err := s.DB.WithContext(ctx).Delete(tableModel, "expires_at <= ?", s.Now()).Error; err != nil {
			return fmt.Errorf("delete expired %T rows: %w", tableModel, err)
		}
	}
	return nil
}
