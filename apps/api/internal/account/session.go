package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
)

var errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "The e-mail address or the password is wrong.")

// Grant is the result of starting or refreshing a session.
type Grant struct {
	AccessToken  string
	RefreshToken string
	Profile      Profile
}

// Registration describes a new account.
type Registration struct {
	Email       string
	Password    string
	DisplayName string
}

// Register creates an account outside the organisation and starts its first session.
func (s *Service) Register(ctx context.Context, input Registration) (grant Grant, err error) {
	passwordHash, err := HashPassword("password", input.Password)
	if err != nil {
		return Grant{}, err
	}
	user := newUser(input.Email, input.DisplayName, passwordHash)
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		isInserted, err := database.InsertOnce(tx, &user, "email")
		if err != nil {
			return err
		}
		if !isInserted {
			return apperror.NewForField(apperror.DuplicateKey, "email", "An account with this e-mail address already exists. Sign in instead.")
		}
		grant, err = s.startSession(tx, user.ID)
		return err
	})
	return grant, err
}

// Login starts a session for the account that has the e-mail address and password.
func (s *Service) Login(ctx context.Context, email, password, clientIP string) (grant Grant, err error) {
	user, err := s.verifyPassword(ctx, email, password, clientIP, errInvalidCredentials)
	if err != nil {
		return Grant{}, err
	}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if err := lockUnchangedPassword(tx, user, errInvalidCredentials); err != nil {
			return err
		}
		grant, err = s.startSession(tx, user.ID)
		return err
	})
	return grant, err
}

// startSession returns apperror.ErrAccountDeactivated for an inactive user, and tx then rolls back.
func (s *Service) startSession(tx *gorm.DB, userID uuid.UUID) (Grant, error) {
	session := model.Session{ID: model.NewID(), UserID: userID, RefreshTokenID: uuid.New(), ExpiresAt: s.Now().Add(refreshTokenLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueGrant(tx, session)
}

// RefreshSession rotates the refresh token. The previous token works until its successor is used,
// so a lost response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (grant Grant, err error) {
	claims, err := s.Tokens.parse(refreshAudience, refreshToken)
	if err != nil {
		return Grant{}, err
	}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		session, err := database.FindByID[model.Session](tx.Scopes(database.LockForUpdate), claims.SessionID)
		if errors.Is(err, apperror.ErrNotFound) {
			return apperror.ErrUnauthenticated
		}
		if err != nil {
			return err
		}
		if claims.ID == session.RefreshTokenID.String() {
			if err := s.rotateRefreshToken(tx, &session); err != nil {
				return err
			}
		}
		if session.PreviousRefreshTokenID == nil || claims.ID != session.PreviousRefreshTokenID.String() {
			return apperror.ErrUnauthenticated
		}
		grant, err = s.issueGrant(tx, session)
		return err
	})
	return grant, err
}

// Logout ends the session of the refresh token.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	claims, err := s.Tokens.parse(refreshAudience, refreshToken)
	if err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Delete(&model.Session{ID: claims.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) rotateRefreshToken(tx *gorm.DB, session *model.Session) error {
	session.PreviousRefreshTokenID, session.RefreshTokenID = new(session.RefreshTokenID), uuid.New()
	session.ExpiresAt = s.Now().Add(refreshTokenLifetime)
	if err := tx.Updates(session).Error; err != nil {
		return fmt.Errorf("rotate refresh token: %w", err)
	}
	return nil
}

func (s *Service) issueGrant(db *gorm.DB, session model.Session) (Grant, error) {
	actor, err := findActor(db, session.ID)
	if err != nil {
		return Grant{}, err
	}
	profile, err := findProfile(db, actor.UserID)
	if err != nil {
		return Grant{}, err
	}
	accessToken, err := s.Tokens.SignAccessToken(session.ID)
	if err != nil {
		return Grant{}, err
	}
	refreshToken, err := s.Tokens.sign(refreshAudience, refreshTokenLifetime, session.ID, session.RefreshTokenID)
	return Grant{AccessToken: accessToken, RefreshToken: refreshToken, Profile: profile}, err
}

// revokeSessions deletes the user's sessions, except keptSessionID, which may be uuid.Nil.
func revokeSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return nil
}
