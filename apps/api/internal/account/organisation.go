package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

var errOrganisationExists = apperror.New(apperror.DuplicateKey, "An organisation already exists. Ask your administrator to add you.")

// OrganisationInput describes the new organisation.
type OrganisationInput struct {
	ID             *uuid.UUID
	Name           string
	TimeZone       string
	SupportContact string
}

// OrganisationPatch holds the fields to change.
type OrganisationPatch struct {
	Version        int
	Name           *string
	TimeZone       *string
	SupportContact *string
}

// GetOrganisation returns the actor's organisation.
func (s *Service) GetOrganisation(ctx context.Context, actor policy.Actor) (model.Organisation, error) {
	return database.FindByID[model.Organisation](s.DB.WithContext(ctx), actor.OrgID)
}

// CreateOrganisation stores the installation's organisation and makes the actor its administrator.
// isCreated is false when input.ID is already the actor's organisation.
func (s *Service) CreateOrganisation(ctx context.Context, actor policy.Actor, input OrganisationInput) (organisation model.Organisation, isCreated bool, err error) {
	if err := validateTimeZone(s.DB.WithContext(ctx), input.TimeZone); err != nil {
		return model.Organisation{}, false, err
	}
	organisation = model.Organisation{
		ID: model.NewID(), Name: strings.TrimSpace(input.Name), TimeZone: input.TimeZone,
		SupportContact: strings.TrimSpace(input.SupportContact), Version: 1,
	}
	patch.Apply(&organisation.ID, input.ID)
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		// No row exists yet that simultaneous attempts could lock.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('create_organisation'))").Error; err != nil {
			return fmt.Errorf("lock organisation creation: %w", err)
		}
		profile, err := findProfile(tx, actor.UserID)
		if err != nil {
			return err
		}
		if profile.Organisation != nil && profile.Organisation.ID == organisation.ID {
			organisation = *profile.Organisation
			return nil
		}
		if !profile.CanCreateOrganisation {
			return errOrganisationExists
		}
		isCreated = true
		return insertOrganisation(tx, profile.User, &organisation)
	})
	return organisation, isCreated, err
}

// UpdateOrganisation changes the name, the time zone or the support contact.
func (s *Service) UpdateOrganisation(ctx context.Context, actor policy.Actor, input OrganisationPatch) (model.Organisation, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		organisation, err := lockOrganisationAsAdministrator(tx, actor)
		if err != nil {
			return err
		}
		updated := organisation
		patch.ApplyText(&updated.Name, input.Name)
		patch.ApplyText(&updated.SupportContact, input.SupportContact)
		patch.Apply(&updated.TimeZone, input.TimeZone)
		if err := validateTimeZone(tx, updated.TimeZone); err != nil {
			return err
		}
		return audit.Update(tx, actor, organisation, updated, audit.Revision{Ref: getOrganisationRef(actor), ExpectedVersion: input.Version})
	})
	if err != nil {
		return model.Organisation{}, err
	}
	return s.GetOrganisation(ctx, actor)
}

func insertOrganisation(tx *gorm.DB, creator model.User, organisation *model.Organisation) error {
	if err := tx.Create(organisation).Error; err != nil {
		return fmt.Errorf("insert organisation: %w", err)
	}
	administrator := creator
	administrator.OrgID, administrator.Role = &organisation.ID, model.RoleAdmin
	if err := addMember(tx, administrator); err != nil {
		return err
	}
	actor := policy.Actor{UserID: creator.ID, OrgID: organisation.ID}
	return audit.RecordCreation(tx, actor, getOrganisationRef(actor))
}

// lockOrganisation serialises the changes to an organisation's users, heads and invitations, whose
// rules span rows. It precedes every other lock of a transaction.
func lockOrganisation(tx *gorm.DB, orgID uuid.UUID) (model.Organisation, error) {
	return database.FindByID[model.Organisation](tx.Scopes(database.LockForUpdate), orgID)
}

// lockOrganisationAsAdministrator also refuses an actor who lost the role while waiting for the lock.
func lockOrganisationAsAdministrator(tx *gorm.DB, actor policy.Actor) (model.Organisation, error) {
	organisation, err := lockOrganisation(tx, actor.OrgID)
	if err != nil {
		return model.Organisation{}, err
	}
	user, err := database.FindByID[model.User](tx, actor.UserID)
	if err == nil && !isActiveAdministrator(user) {
		return model.Organisation{}, apperror.ErrForbidden
	}
	return organisation, err
}

// validateTimeZone requires a name that both Go and PostgreSQL know, because each has its own zone
// database. PostgreSQL also refuses "" and "Local", which time.LoadLocation accepts.
func validateTimeZone(db *gorm.DB, name string) error {
	errUnknown := apperror.NewInvalidField("timeZone", "Choose a time zone, such as Europe/Berlin.")
	if _, err := loadLocation(name); err != nil {
		return errUnknown
	}
	err := db.Exec("SELECT timezone(?, now())", name).Error
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == pgerrcode.InvalidParameterValue {
		return errUnknown
	}
	return err
}

func getOrganisationRef(actor policy.Actor) model.Ref {
	return model.Ref{Type: model.RefOrganisation, ID: actor.OrgID}
}
