package project

import (
	"context"
	"errors"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
	"rondel/internal/visibility"
)

// Input describes a new project.
type Input struct {
	ID, DepartmentID, OwnerID *uuid.UUID
	Title                     string
	StartDate                 *civil.Date
	DueDate                   civil.Date
}

// Patch holds the fields of a project to change.
type Patch struct {
	Version               int
	Title                 *string
	DepartmentID, OwnerID *uuid.UUID
	StartDate, DueDate    *civil.Date
}

// CreateProject stores a project. isCreated is false when input.ID was stored before.
func (s *Service) CreateProject(ctx context.Context, actor policy.Actor, input Input) (view View, isCreated bool, err error) {
	project := model.Project{
		Entity: model.NewEntity(actor.OrgID, input.ID), Title: strings.TrimSpace(input.Title),
		DepartmentID: actor.DepartmentID, OwnerID: actor.UserID, StartDate: s.getToday(actor), DueDate: input.DueDate,
	}
	if project.DueDate.Before(project.StartDate) {
		project.StartDate = project.DueDate
	}
	patch.Apply(&project.DepartmentID, input.DepartmentID)
	patch.Apply(&project.OwnerID, input.OwnerID)
	patch.Apply(&project.StartDate, input.StartDate)

	err = s.Transact(ctx, func(tx *gorm.DB) error { return s.insertProject(tx, actor, project) })
	isCreated = err == nil
	if err != nil && !errors.Is(err, database.ErrAlreadyStored) {
		return View{}, false, err
	}
	view, err = s.GetProject(ctx, actor, project.ID)
	return view, isCreated, err
}

// UpdateProject edits or reassigns a project.
func (s *Service) UpdateProject(ctx context.Context, actor policy.Actor, id uuid.UUID, input Patch) (View, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		view, err := s.findProjectView(tx, actor, id, visibility.FilterProjects(actor))
		if err != nil {
			return err
		}
		stored, updated := view.Project, view.Project
		patch.ApplyText(&updated.Title, input.Title)
		patch.Apply(&updated.DepartmentID, input.DepartmentID)
		patch.Apply(&updated.StartDate, input.StartDate)
		patch.Apply(&updated.DueDate, input.DueDate)
		isReassignment := updated == stored && policy.CanReassignInProject(actor, stored, view.IsUnassigned)
		if !isReassignment && !policy.CanManageProject(actor, stored) {
			return apperror.ErrForbidden
		}
		if stored.Version != input.Version {
			return apperror.ErrVersionConflict
		}
		patch.Apply(&updated.OwnerID, input.OwnerID)
		if err := validateProject(tx, actor, &stored, updated); err != nil {
			return err
		}
		revision := audit.Revision{Ref: buildProjectRef(id), ExpectedVersion: input.Version}
		if err := audit.Update(tx, actor, stored, updated, revision); err != nil || updated.OwnerID == stored.OwnerID {
			return err
		}
		return s.sendProjectAssignment(tx, actor, updated)
	})
	if err != nil {
		return View{}, err
	}
	// Handing the project over may have ended the actor's right to view it.
	return s.findProjectView(s.DB.WithContext(ctx), actor, id, database.InOrganisation(actor.OrgID))
}

func (s *Service) insertProject(tx *gorm.DB, actor policy.Actor, project model.Project) error {
	if err := validateProject(tx, actor, nil, project); err != nil {
		return err
	}
	if err := database.InsertNumbered(tx, actor.OrgID, "project", &project, &project.Number); err != nil {
		return err
	}
	if err := audit.RecordCreation(tx, actor, buildProjectRef(project.ID)); err != nil {
		return err
	}
	return s.sendProjectAssignment(tx, actor, project)
}

// validateProject checks the references that differ from stored, which is nil for a new project.
func validateProject(tx *gorm.DB, actor policy.Actor, stored *model.Project, project model.Project) error {
	if stored == nil || stored.DepartmentID != project.DepartmentID {
		if err := reference.ValidateDepartment(tx, actor.OrgID, project.DepartmentID, "departmentId"); err != nil {
			return err
		}
		if !policy.CanCreateProject(actor, project.DepartmentID) {
			return apperror.NewForField(apperror.Forbidden, "departmentId", "You can plan projects only for your own department.")
		}
	}
	if stored == nil || stored.OwnerID != project.OwnerID {
		candidates := reference.SelectActiveUsers(tx, actor.OrgID).Where("role <> ?", model.RoleMember)
		_, err := database.FindReference[model.UserSummary](candidates, project.OwnerID, "ownerId", "Choose an active lead, head, manager or administrator.")
		if err != nil {
			return err
		}
	}
	if project.DueDate.Before(project.StartDate) {
		return apperror.NewInvalidField("dueDate", "Choose a date on or after the start date.")
	}
	return nil
}
