package change

import (
	"context"
	"errors"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// Input describes a new change. DepartmentID defaults to the actor's.
type Input struct {
	ID              *uuid.UUID
	DepartmentID    *uuid.UUID
	Title           string
	Type            model.ChangeType
	ProductRef      string
	Element         string
	Description     string
	EffectiveDate   *civil.Date
	FirstLot        string
	ProductStatus   string
	ChecklistTitles []string
}

// Patch holds the fields to change. Those outside Content can also be recorded after approval.
type Patch struct {
	Version       int
	EffectiveDate nullable.Nullable[civil.Date]
	FirstLot      *string
	ProductStatus *string
	Content       ContentPatch
}

// ContentPatch holds the fields that only a draft accepts.
type ContentPatch struct {
	DepartmentID    *uuid.UUID
	Title           *string
	Type            *model.ChangeType
	ProductRef      *string
	Element         *string
	Description     *string
	ChecklistTitles *[]string
}

// CreateChange stores a draft. isCreated is false when input.ID was stored before.
func (s *Service) CreateChange(ctx context.Context, actor policy.Actor, input Input) (detail Detail, isCreated bool, err error) {
	change := model.Change{
		Entity:        model.NewEntity(actor.OrgID, input.ID),
		DepartmentID:  actor.DepartmentID,
		Title:         strings.TrimSpace(input.Title),
		Type:          input.Type,
		ProductRef:    strings.TrimSpace(input.ProductRef),
		Element:       strings.TrimSpace(input.Element),
		Description:   strings.TrimSpace(input.Description),
		EffectiveDate: input.EffectiveDate,
		FirstLot:      strings.TrimSpace(input.FirstLot),
		ProductStatus: strings.TrimSpace(input.ProductStatus),
		State:         model.ChangeDraft,
		CreatedBy:     actor.UserID,
	}
	patch.Apply(&change.DepartmentID, input.DepartmentID)
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if err := reference.ValidateDepartment(tx, actor.OrgID, change.DepartmentID, "departmentId"); err != nil {
			return err
		}
		if err := database.InsertNumbered(tx, actor.OrgID, "change", &change, &change.Number); err != nil {
			return err
		}
		if err := insertChecklist(tx, buildChecklist(change.ID, input.ChecklistTitles)); err != nil {
			return err
		}
		return audit.RecordCreation(tx, actor, toRef(change))
	})
	isCreated = err == nil
	if !isCreated && !errors.Is(err, database.ErrAlreadyStored) {
		return Detail{}, false, err
	}
	detail, err = s.GetChange(ctx, actor, change.ID)
	return detail, isCreated, err
}

// UpdateChange edits a draft, or records the change point and product status after approval.
func (s *Service) UpdateChange(ctx context.Context, actor policy.Actor, id uuid.UUID, input Patch) (Detail, error) {
	return s.modifyChange(ctx, actor, id, func(tx *gorm.DB, change model.Change) error {
		if !policy.CanManageChange(actor, change) {
			return apperror.ErrForbidden
		}
		if change.State == model.ChangeRejected {
			return apperror.New(apperror.InvalidTransition, "This change was rejected. Revise it before you edit it.")
		}
		isTracking := policy.CanTrackChange(actor, change) && input.Content == ContentPatch{}
		if !policy.CanEditChange(actor, change) && !isTracking {
			return apperror.New(apperror.InvalidTransition, "This change has been submitted, so it can no longer be edited.")
		}
		updated := applyPatch(change, input)
		if err := reference.ValidateDepartment(tx, actor.OrgID, updated.DepartmentID, "departmentId"); err != nil {
			return err
		}
		err := audit.Update(tx, actor, change, updated, audit.Revision{Ref: toRef(change), ExpectedVersion: input.Version})
		if err != nil || input.Content.ChecklistTitles == nil {
			return err
		}
		return replaceChecklist(tx, actor, change, *input.Content.ChecklistTitles)
	})
}

// modifyChange runs modify while the change is locked, and returns the committed result.
func (s *Service) modifyChange(ctx context.Context, actor policy.Actor, id uuid.UUID, modify func(tx *gorm.DB, change model.Change) error) (Detail, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		change, err := database.LockByID[model.Change](tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		return modify(tx, change)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetChange(ctx, actor, id)
}

func applyPatch(change model.Change, input Patch) model.Change {
	patch.ApplyNullable(&change.EffectiveDate, input.EffectiveDate)
	patch.ApplyText(&change.FirstLot, input.FirstLot)
	patch.ApplyText(&change.ProductStatus, input.ProductStatus)
	content := input.Content
	patch.Apply(&change.DepartmentID, content.DepartmentID)
	patch.ApplyText(&change.Title, content.Title)
	patch.Apply(&change.Type, content.Type)
	patch.ApplyText(&change.ProductRef, content.ProductRef)
	patch.ApplyText(&change.Element, content.Element)
	patch.ApplyText(&change.Description, content.Description)
	return change
}

func toRef(change model.Change) model.Ref {
	return model.Ref{Type: model.RefChange, ID: change.ID}
}
