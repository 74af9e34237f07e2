package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

const (
	invitationLifetime = 7 * 24 * time.Hour
	invitationPartKind = "invitation"
)

// InvitationInput describes a new invitation. A nil DepartmentID stands for the actor's department.
type InvitationInput struct {
	ID           *uuid.UUID
	Email        string
	Role         model.Role
	DepartmentID *uuid.UUID
}

// IssuedInvitation holds a code that is not stored and cannot be read again.
type IssuedInvitation struct {
	model.Invitation
	Code        string
	IsEmailSent bool
}

var invitationKeyset = database.Keyset[model.Invitation, time.Time]{
	Column:       "invitations.created_at",
	IsDescending: true,
	GetPosition:  func(invitation model.Invitation) (time.Time, uuid.UUID) { return invitation.CreatedAt, invitation.ID },
}

// ListInvitations returns the open and expired invitations, newest first.
func (s *Service) ListInvitations(ctx context.Context, actor policy.Actor, searchText *string, request database.PageRequest) (database.Page[model.Invitation], error) {
	query := s.DB.WithContext(ctx).Joins("Department").
		Scopes(database.InOrganisation(actor.OrgID), database.Search(searchText, "invitations.email"))
	return invitationKeyset.FindPage(query, request)
}

// CreateInvitation replaces any earlier invitation of the address. When input.ID was stored before,
// isCreated is false and that invitation gets a new code, because the first cannot be read again.
func (s *Service) CreateInvitation(ctx context.Context, actor policy.Actor, input InvitationInput) (issued IssuedInvitation, isCreated bool, err error) {
	invitation := model.Invitation{ID: model.NewID(), OrgID: actor.OrgID, Email: normalizeEmail(input.Email), Role: input.Role, DepartmentID: input.DepartmentID}
	patch.Apply(&invitation.ID, input.ID)
	if invitation.DepartmentID == nil && actor.DepartmentID != uuid.Nil {
		invitation.DepartmentID = &actor.DepartmentID
	}
	issued, err = s.issueInvitation(ctx, actor, invitation.ID, func(tx *gorm.DB, storedCode model.StoredCode) error {
		if err := validateInvitation(tx, invitation); err != nil {
			return err
		}
		err := tx.Delete(&model.Invitation{}, "org_id = ? AND email = ? AND id <> ?", actor.OrgID, invitation.Email, invitation.ID).Error
		if err != nil {
			return fmt.Errorf("delete earlier invitation: %w", err)
		}
		invitation.StoredCode, invitation.IssuedBy = storedCode, actor.UserID
		if isCreated, err = database.InsertOnce(tx, &invitation, "id"); err != nil || isCreated {
			return err
		}
		return replaceInvitationCode(tx, actor, invitation.ID, storedCode)
	})
	return issued, isCreated, err
}

// ReissueInvitation replaces the code of an open or expired invitation.
func (s *Service) ReissueInvitation(ctx context.Context, actor policy.Actor, id uuid.UUID) (IssuedInvitation, error) {
	return s.issueInvitation(ctx, actor, id, func(tx *gorm.DB, storedCode model.StoredCode) error {
		return replaceInvitationCode(tx, actor, id, storedCode)
	})
}

// RevokeInvitation deletes an invitation.
func (s *Service) RevokeInvitation(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		if _, err := lockOrganisationAsAdministrator(tx, actor); err != nil {
			return err
		}
		invitation, err := findInvitation(tx, actor, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&invitation).Error; err != nil {
			return fmt.Errorf("delete invitation %s: %w", id, err)
		}
		return audit.RecordRemoval(tx, actor, getOrganisationRef(actor), invitationPartKind, invitation.Email)
	})
}

// issueInvitation generates a code, has storeCode write it to the invitation that has the id, and
// sends the e-mail after the commit.
func (s *Service) issueInvitation(ctx context.Context, actor policy.Actor, id uuid.UUID, storeCode func(*gorm.DB, model.StoredCode) error) (IssuedInvitation, error) {
	code, storedCode := s.generateCode(invitationLifetime)
	issued := IssuedInvitation{Code: code}
	var organisation model.Organisation
	err := s.Transact(ctx, func(tx *gorm.DB) (err error) {
		if organisation, err = lockOrganisationAsAdministrator(tx, actor); err != nil {
			return err
		}
		if err := storeCode(tx, storedCode); err != nil {
			return err
		}
		if issued.Invitation, err = findInvitation(tx, actor, id); err != nil {
			return err
		}
		return audit.RecordAddition(tx, actor, getOrganisationRef(actor), invitationPartKind, issued.Email)
	})
	if err != nil {
		return IssuedInvitation{}, err
	}
	issued.IsEmailSent = s.sendEmail(ctx, buildInvitationEmail(issued.Email, code, actor.DisplayName, organisation.Name))
	return issued, nil
}

func replaceInvitationCode(tx *gorm.DB, actor policy.Actor, id uuid.UUID, code model.StoredCode) error {
	err := tx.Model(&model.Invitation{}).Scopes(database.InOrganisation(actor.OrgID)).Where("id = ?", id).Updates(map[string]any{
		"code_prefix": code.CodePrefix, "code_hash": code.CodeHash, "expires_at": code.ExpiresAt, "issued_by": actor.UserID,
	}).Error
	if err != nil {
		return fmt.Errorf("replace code of invitation %s: %w", id, err)
	}
	return nil
}

func findInvitation(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Invitation, error) {
	return database.FindByID[model.Invitation](tx.Scopes(database.InOrganisation(actor.OrgID)), id)
}

func validateInvitation(tx *gorm.DB, invitation model.Invitation) error {
	user, err := findUserByEmail(tx, invitation.Email)
	switch {
	case err != nil:
		return err
	case user.OrgID == nil:
		return validateDepartmentID(tx, invitation.OrgID, invitation.DepartmentID)
	case user.Active:
		return apperror.NewForField(apperror.DuplicateKey, "email", "This person is already in the organisation.")
	default:
		return apperror.NewForField(apperror.DuplicateKey, "email", "This person was deactivated. Reactivate them in the user list.")
	}
}
