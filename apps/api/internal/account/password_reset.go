package account

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

const passwordResetLifetime = time.Hour

// IssuedPasswordReset holds a code that is not stored and cannot be read again.
type IssuedPasswordReset struct {
	Code      string
	ExpiresAt time.Time
}

// RequestPasswordReset sends a code to the address if it has an active account. Earlier codes stay
// valid, so that an unauthenticated request cannot cancel them.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientIP string) error {
	db := s.DB.WithContext(ctx)
	if err := countAttempt(db, rateLimitKey{action: resetRequest, subject: normalizeEmail(email), clientIP: clientIP}); err != nil {
		return err
	}
	user, err := findUserByEmail(db, email)
	if err != nil || !user.Active {
		return err
	}
	reset, err := s.insertPasswordReset(db, user.ID, nil)
	if err != nil {
		return err
	}
	s.sendEmail(ctx, buildPasswordResetEmail(user.Email, reset.Code))
	return nil
}

// IssuePasswordReset returns a code for the administrator to hand to the user.
func (s *Service) IssuePasswordReset(ctx context.Context, actor policy.Actor, userID uuid.UUID) (reset IssuedPasswordReset, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		user, err := lockUser(tx, actor, userID)
		if err != nil {
			return err
		}
		if !slices.Contains(policy.ListUserActions(actor, user.User, user.IsLastAdministrator), policy.UserResetPassword) {
			return apperror.New(apperror.InvalidTransition, "Reactivate this user first.")
		}
		if reset, err = s.insertPasswordReset(tx, userID, &actor.UserID); err != nil {
			return err
		}
		return audit.RecordAddition(tx, actor, model.Ref{Type: model.RefUser, ID: userID}, "passwordReset", user.DisplayName)
	})
	return reset, err
}

// IssuePasswordResetByEmail returns a code for the server's operator. It checks no permission.
func (s *Service) IssuePasswordResetByEmail(ctx context.Context, email string) (IssuedPasswordReset, error) {
	db := s.DB.WithContext(ctx)
	user, err := findUserByEmail(db, email)
	if err != nil {
		return IssuedPasswordReset{}, err
	}
	if !user.Active {
		return IssuedPasswordReset{}, fmt.Errorf("no active account has the e-mail address %q", email)
	}
	return s.insertPasswordReset(db, user.ID, nil)
}

// ResetPassword sets the password of the code's user, ends their sessions and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, code, password, clientIP string) (grant Grant, err error) {
	reset, err := findByCode[model.PasswordReset](s, s.DB.WithContext(ctx), code, clientIP)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := HashPassword("password", password)
	if err != nil {
		return Grant{}, err
	}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		user, err := database.FindByID[model.User](tx.Scopes(database.LockForUpdate), reset.UserID)
		if err != nil {
			return err
		}
		if err := s.consumeCode(tx, &reset, code); err != nil {
			return err
		}
		if err := s.replacePassword(tx, user, passwordHash, uuid.Nil); err != nil {
			return err
		}
		grant, err = s.startSession(tx, user.ID)
		return err
	})
	return grant, err
}

func (s *Service) insertPasswordReset(db *gorm.DB, userID uuid.UUID, issuedBy *uuid.UUID) (IssuedPasswordReset, error) {
	code, storedCode := s.generateCode(passwordResetLifetime)
	if err := db.Create(&model.PasswordReset{StoredCode: storedCode, ID: model.NewID(), UserID: userID, IssuedBy: issuedBy}).Error; err != nil {
		return IssuedPasswordReset{}, fmt.Errorf("insert password reset of user %s: %w", userID, err)
	}
	return IssuedPasswordReset{Code: code, ExpiresAt: storedCode.ExpiresAt}, nil
}
