package qualityrecord

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
	"rondel/internal/visibility"
)

// OutputInput describes a new output. A field without a key gets one derived from its label.
type OutputInput struct {
	ID                 *uuid.UUID
	Kind               model.OutputKind
	Title              string
	ReviewDepartmentID *uuid.UUID
	Fields             []model.TemplateField
}

// OutputPatch holds the values to change. Fields replaces every field.
type OutputPatch struct {
	Version            int
	Kind               *model.OutputKind
	Title              *string
	ReviewDepartmentID *uuid.UUID
	Archived           *bool
	Fields             *[]model.TemplateField
}

// CreateOutput stores an output with version 1 of its fields. isCreated is false when input.ID was
// stored before.
func (s *Service) CreateOutput(ctx context.Context, actor policy.Actor, projectID uuid.UUID, input OutputInput) (view OutputView, isCreated bool, err error) {
	output := model.Output{
		Entity: model.NewEntity(actor.OrgID, input.ID), ProjectID: &projectID,
		Kind: input.Kind, Title: strings.TrimSpace(input.Title), TemplateVersion: 1,
	}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		// The lock keeps a concurrent deletion of the project from missing this output.
		projects := tx.Scopes(visibility.FilterProjects(actor)).Clauses(clause.Locking{Strength: clause.LockingStrengthShare})
		project, err := database.FindByID[model.Project](projects, projectID)
		if err != nil {
			return err
		}
		output.ReviewDepartmentID = project.DepartmentID
		patch.Apply(&output.ReviewDepartmentID, input.ReviewDepartmentID)
		if !policy.CanManageOutput(actor, output, &project) {
			if policy.CanCreateOutput(actor, project) {
				return apperror.NewForField(apperror.Forbidden, "reviewDepartmentId", "Choose your own department, or ask the project's lead to add this.")
			}
			return apperror.ErrForbidden
		}
		if err := reference.ValidateDepartment(tx, actor.OrgID, output.ReviewDepartmentID, "reviewDepartmentId"); err != nil {
			return err
		}
		fields, err := prepareFields(input.Fields, nil)
		if err != nil {
			return err
		}
		isCreated, err = database.InsertOnce(tx, &output, "id")
		if err != nil || !isCreated {
			return err
		}
		if err := insertVersion(tx, output, fields); err != nil {
			return err
		}
		if err := audit.RecordCreation(tx, actor, buildOutputRef(output)); err != nil {
			return err
		}
		return audit.RecordAddition(tx, actor, model.Ref{Type: model.RefProject, ID: projectID}, "output", output.Title)
	})
	if err != nil {
		return OutputView{}, false, err
	}
	view, err = s.GetOutput(ctx, actor, output.ID)
	return view, isCreated, err
}

// UpdateOutput edits, archives or restores an output. Changed fields become the next version.
func (s *Service) UpdateOutput(ctx context.Context, actor policy.Actor, id uuid.UUID, input OutputPatch) (OutputView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		output, err := lockManagedOutput(tx, actor, id)
		if err != nil {
			return err
		}
		if output.Version != input.Version {
			return apperror.ErrVersionConflict
		}
		updated := output
		patch.Apply(&updated.Kind, input.Kind)
		patch.ApplyText(&updated.Title, input.Title)
		patch.Apply(&updated.ReviewDepartmentID, input.ReviewDepartmentID)
		patch.Apply(&updated.Archived, input.Archived)
		if err := reference.ValidateDepartment(tx, actor.OrgID, updated.ReviewDepartmentID, "reviewDepartmentId"); err != nil {
			return err
		}
		if input.Fields != nil {
			if updated.TemplateVersion, err = reviseFields(tx, actor, output, *input.Fields); err != nil {
				return err
			}
		}
		return audit.Update(tx, actor, output, updated, audit.Revision{Ref: buildOutputRef(output), ExpectedVersion: input.Version})
	})
	if err != nil {
		return OutputView{}, err
	}
	return s.GetOutput(ctx, actor, id)
}

func lockManagedOutput(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Output, error) {
	output, err := database.FindByID[model.Output](selectOutputs(tx, actor).Scopes(database.LockForUpdate), id)
	if err != nil {
		return output, err
	}
	project, err := findProject(tx, actor, *output.ProjectID)
	if err != nil {
		return output, err
	}
	if !policy.CanManageOutput(actor, output, &project) {
		return output, apperror.ErrForbidden
	}
	return output, nil
}

func buildOutputRef(output model.Output) model.Ref {
	return model.Ref{Type: model.RefOutput, ID: output.ID}
}
