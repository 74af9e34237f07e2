package account

import (
	"context"
	"fmt"
	"strings"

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

// DepartmentView is a department with its derived values.
type DepartmentView struct {
	model.Department
	MemberCount int `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (DepartmentView) TableName() string { return "departments" }

// DepartmentInput describes a new department.
type DepartmentInput struct {
	ID   *uuid.UUID
	Name string
}

// DepartmentPatch holds the fields to change.
type DepartmentPatch struct {
	Version    int
	Name       *string
	HeadUserID nullable.Nullable[uuid.UUID]
}

var departmentKeyset = database.Keyset[DepartmentView, string]{
	Column:      "departments.name",
	GetPosition: func(department DepartmentView) (string, uuid.UUID) { return department.Name, department.ID },
}

// ListDepartments returns the organisation's departments by name.
func (s *Service) ListDepartments(ctx context.Context, actor policy.Actor, searchText *string, request database.PageRequest) (database.Page[DepartmentView], error) {
	query := s.selectDepartments(ctx, actor).Scopes(database.Search(searchText, "departments.name"))
	return departmentKeyset.FindPage(query, request)
}

// GetDepartment returns one department.
func (s *Service) GetDepartment(ctx context.Context, actor policy.Actor, id uuid.UUID) (DepartmentView, error) {
	return database.FindByID[DepartmentView](s.selectDepartments(ctx, actor), id)
}

// CreateDepartment stores a department. isCreated is false when input.ID was stored before.
func (s *Service) CreateDepartment(ctx context.Context, actor policy.Actor, input DepartmentInput) (view DepartmentView, isCreated bool, err error) {
	department := model.Department{Entity: model.NewEntity(actor.OrgID, input.ID), Name: strings.TrimSpace(input.Name)}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		isCreated, err = database.InsertOnce(tx, &department, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordCreation(tx, actor, model.Ref{Type: model.RefDepartment, ID: department.ID})
	})
	if err != nil {
		return DepartmentView{}, false, translateDuplicateName(err)
	}
	view, err = s.GetDepartment(ctx, actor, department.ID)
	return view, isCreated, err
}

// UpdateDepartment renames a department or chooses its head.
func (s *Service) UpdateDepartment(ctx context.Context, actor policy.Actor, id uuid.UUID, input DepartmentPatch) (DepartmentView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		department, err := lockDepartment(tx, actor, id)
		if err != nil {
			return err
		}
		updated := department
		patch.ApplyText(&updated.Name, input.Name)
		patch.ApplyNullable(&updated.HeadUserID, input.HeadUserID)
		if err := validateHead(tx, updated); err != nil {
			return err
		}
		ref := model.Ref{Type: model.RefDepartment, ID: id}
		return audit.Update(tx, actor, department, updated, audit.Revision{Ref: ref, ExpectedVersion: input.Version})
	})
	if err != nil {
		return DepartmentView{}, translateDuplicateName(err)
	}
	return s.GetDepartment(ctx, actor, id)
}

// DeleteDepartment deletes a department that nothing refers to.
func (s *Service) DeleteDepartment(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		department, err := lockDepartment(tx, actor, id)
		if err != nil {
			return err
		}
		err = tx.Delete(&department).Error
		if database.IsForeignKeyViolation(err) {
			return apperror.Newf(apperror.ResourceInUse, "%s still has members, invitations or data, so it cannot be deleted.", department.Name)
		}
		if err != nil {
			return fmt.Errorf("delete department %s: %w", id, err)
		}
		return audit.RecordDeletion(tx, actor, model.Ref{Type: model.RefDepartment, ID: id}, department.Name)
	})
}

func (s *Service) selectDepartments(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Joins("Head").Scopes(database.InOrganisation(actor.OrgID)).
		Select("departments.*, (SELECT count(*) FROM users WHERE department_id = departments.id AND active) AS member_count")
}

func lockDepartment(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Department, error) {
	if _, err := lockOrganisationAsAdministrator(tx, actor); err != nil {
		return model.Department{}, err
	}
	return database.LockByID[model.Department](tx, actor.OrgID, id)
}

func validateHead(tx *gorm.DB, department model.Department) error {
	if department.HeadUserID == nil {
		return nil
	}
	heads := selectActiveHeads(tx, department.ID)
	_, err := database.FindReference[model.User](heads, *department.HeadUserID, "headUserId", "Choose an active head of this department.")
	return err
}

func validateDepartmentID(tx *gorm.DB, orgID uuid.UUID, departmentID *uuid.UUID) error {
	if departmentID == nil {
		return nil
	}
	return reference.ValidateDepartment(tx, orgID, *departmentID, "departmentId")
}

func translateDuplicateName(err error) error {
	if database.IsUniqueViolation(err, "departments_name_key") {
		return apperror.NewForField(apperror.DuplicateKey, "name", "A department with this name already exists.")
	}
	return err
}
