package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/realtime"
)

// Acceptance holds what an invited person enters.
type Acceptance struct {
	Code        string
	Password    string
	DisplayName string
}

// AcceptInvitation makes the invited address a member and starts its session. An account that was
// registered with the address is taken over, because registration proves nothing about its owner.
func (s *Service) AcceptInvitation(ctx context.Context, input Acceptance, clientIP string) (grant Grant, err error) {
	invitation, err := findByCode[model.Invitation](s, s.DB.WithContext(ctx), input.Code, clientIP)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := HashPassword("password", input.Password)
	if err != nil {
		return Grant{}, err
	}
	member := newUser(invitation.Email, input.DisplayName, passwordHash)
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if _, err := lockOrganisation(tx, invitation.OrgID); err != nil {
			return err
		}
		if err := s.consumeCode(tx, &invitation, input.Code); err != nil {
			return err
		}
		if member.ID, err = claimAccount(tx, member); err != nil {
			return err
		}
		member.OrgID, member.DepartmentID, member.Role = &invitation.OrgID, invitation.DepartmentID, invitation.Role
		if err := addMember(tx, member); err != nil {
			return err
		}
		if err := s.replacePassword(tx, member, passwordHash, uuid.Nil); err != nil {
			return err
		}
		grant, err = s.startSession(tx, member.ID)
		return err
	})
	if err != nil {
		return Grant{}, err
	}
	// The router publishes tags only for an authenticated caller.
	s.Events.Publish(invitation.OrgID, realtime.UsersTag, "Departments", "Invitations")
	return grant, nil
}

func newUser(email, displayName, passwordHash string) model.User {
	return model.User{
		ID: model.NewID(), Email: normalizeEmail(email), DisplayName: strings.TrimSpace(displayName),
		PasswordHash: passwordHash, Role: model.RoleMember, Active: true, Version: 1,
	}
}

// claimAccount inserts user, or locks the account outside the organisation that has its address.
func claimAccount(tx *gorm.DB, user model.User) (uuid.UUID, error) {
	if _, err := database.InsertOnce(tx, &user, "email"); err != nil {
		return uuid.Nil, err
	}
	stored, err := findUserByEmail(tx.Scopes(database.LockForUpdate), user.Email)
	if err == nil && stored.OrgID != nil {
		return uuid.Nil, apperror.New(apperror.DuplicateKey, "You already belong to the organisation. Sign in instead.")
	}
	return stored.ID, err
}

// addMember stores the organisation, department, role and name of an account that had no organisation.
func addMember(tx *gorm.DB, member model.User) error {
	err := tx.Model(&model.User{ID: member.ID}).Updates(map[string]any{
		"org_id": member.OrgID, "department_id": member.DepartmentID, "role": member.Role, "display_name": member.DisplayName,
	}).Error
	if err != nil {
		return fmt.Errorf("add user %s to the organisation: %w", member.ID, err)
	}
	actor := policy.Actor{UserID: member.ID, OrgID: *member.OrgID}
	if err := audit.RecordCreation(tx, actor, model.Ref{Type: model.RefUser, ID: member.ID}); err != nil {
		return err
	}
	return updateHeads(tx, actor, model.User{}, member)
}
