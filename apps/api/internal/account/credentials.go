package account

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/realtime"
)

var errWrongCurrentPassword = apperror.NewInvalidField("currentPassword", "This is not your current password.")

// ChangePassword sets the actor's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor policy.Actor, currentPassword, newPassword, clientIP string) error {
	profile, err := s.GetProfile(ctx, actor)
	if err != nil {
		return err
	}
	user, err := s.verifyPassword(ctx, profile.Email, currentPassword, clientIP, errWrongCurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := HashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	return s.Transact(ctx, func(tx *gorm.DB) error {
		if err := lockUnchangedPassword(tx, user, errWrongCurrentPassword); err != nil {
			return err
		}
		return s.replacePassword(tx, user, passwordHash, actor.SessionID)
	})
}

// verifyPassword returns the account that has the e-mail address and password, or refusal.
func (s *Service) verifyPassword(ctx context.Context, email, password, clientIP string, refusal error) (user model.User, err error) {
	db := s.DB.WithContext(ctx)
	key := rateLimitKey{action: passwordAttempt, subject: normalizeEmail(email), clientIP: clientIP}
	err = limitFailures(db, key, refusal, func() (bool, error) {
		if user, err = findUserByEmail(db, email); err != nil {
			return false, err
		}
		return matchesPassword(cmp.Or(user.PasswordHash, dummyPasswordHash), password), nil
	})
	return user, err
}

// lockUnchangedPassword locks the user's row, or returns refusal if the password was replaced after
// verifyPassword read it.
func lockUnchangedPassword(tx *gorm.DB, user model.User, refusal error) error {
	isUnchanged, err := database.Exists(tx.Model(&model.User{}).Scopes(database.LockForUpdate).
		Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash))
	if err == nil && !isUnchanged {
		return refusal
	}
	return err
}

// replacePassword stores the hash, clears the failed sign-ins, and revokes the user's reset codes
// and every session but keptSessionID.
func (s *Service) replacePassword(tx *gorm.DB, user model.User, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: user.ID}).UpdateColumn("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", user.ID, err)
	}
	if err := tx.Delete(&model.PasswordReset{}, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete password resets of user %s: %w", user.ID, err)
	}
	if err := tx.Delete(&model.RateLimit{}, "action = ? AND subject = ?", passwordAttempt, user.Email).Error; err != nil {
		return fmt.Errorf("delete failed sign-ins of user %s: %w", user.ID, err)
	}
	// The tag closes the WebSockets of the revoked sessions.
	database.AfterCommit(tx, func() { s.Events.Publish(user.ID, realtime.UsersTag) })
	return revokeSessions(tx, user.ID, keptSessionID)
}

// findUserByEmail returns the zero User for an unknown address.
func findUserByEmail(db *gorm.DB, email string) (model.User, error) {
	var user model.User
	if err := db.Where("email = ?", normalizeEmail(email)).Limit(1).Find(&user).Error; err != nil {
		return model.User{}, fmt.Errorf("find user by e-mail address: %w", err)
	}
	return user, nil
}
