// Package project manages projects, milestones and nodes.
package project

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/core"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// Service holds the planning rules.
type Service struct {
	core.Dependencies
}

func (s *Service) getToday(actor policy.Actor) civil.Date {
	return actor.ToLocalDate(s.Now())
}

func findProject(db *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Project, error) {
	return database.FindByID[model.Project](db.Scopes(visibility.FilterProjects(actor)), id)
}

// findManagedProject is findProject for an action that only the project's leads may take.
func findManagedProject(db *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Project, error) {
	project, err := findProject(db, actor, id)
	if err == nil && !policy.CanManageProject(actor, project) {
		return project, apperror.ErrForbidden
	}
	return project, err
}

// filterCondition keeps the rows for which condition equals expected. A nil expected keeps every row.
func filterCondition(expected *bool, condition string, args ...any) database.Scope {
	return func(db *gorm.DB) *gorm.DB {
		switch {
		case expected == nil:
			return db
		case *expected:
			return db.Where("("+condition+")", args...)
		default:
			return db.Where("NOT ("+condition+")", args...)
		}
	}
}

func buildProjectRef(id uuid.UUID) model.Ref {
	return model.Ref{Type: model.RefProject, ID: id}
}

func buildNodeRef(id uuid.UUID) model.Ref {
	return model.Ref{Type: model.RefNode, ID: id}
}
