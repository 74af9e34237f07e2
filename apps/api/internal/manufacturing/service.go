// Package manufacturing manages plan lines, bills of materials and MRP runs.
package manufacturing

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/core"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/policy"
)

// Service holds the manufacturing planning rules.
type Service struct {
	core.Dependencies
}

// transactAsPlanner runs work in one transaction if the actor may manage planning data.
func (s *Service) transactAsPlanner(ctx context.Context, actor policy.Actor, work func(tx *gorm.DB) error) error {
	if !policy.CanManagePlanning(actor) {
		return apperror.ErrForbidden
	}
	return s.Transact(ctx, work)
}

func (s *Service) getCurrentWeek(actor policy.Actor) period.Period {
	return period.FromDate(period.Week, actor.ToLocalDate(s.Now()))
}

// findActiveMaterial returns the material of an item code that a request gives in field.
func findActiveMaterial(tx *gorm.DB, actor policy.Actor, field, itemCode string) (model.Material, error) {
	itemCode = strings.TrimSpace(itemCode)
	var material model.Material
	err := tx.Scopes(database.InOrganisation(actor.OrgID)).Where("lower(code) = lower(?)", itemCode).Take(&material).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return material, apperror.NewInvalidField(field, fmt.Sprintf("No material has the code %s.", itemCode))
	case err != nil:
		return material, fmt.Errorf("find material with code %q: %w", itemCode, err)
	case material.Archived:
		return material, apperror.NewInvalidField(field, fmt.Sprintf("%s is archived. Restore it or choose another material.", material.Code))
	}
	return material, nil
}

func lockRow[Row any](tx *gorm.DB, actor policy.Actor, id uuid.UUID) (Row, error) {
	return database.FindByID[Row](tx.Scopes(database.InOrganisation(actor.OrgID), database.LockForUpdate), id)
}

// deleteRow deletes row, which the caller has read in the actor's organisation.
func (s *Service) deleteRow(ctx context.Context, actor policy.Actor, row any, ref model.Ref, title string) error {
	return s.transactAsPlanner(ctx, actor, func(tx *gorm.DB) error {
		result := tx.Delete(row)
		if result.Error != nil {
			return fmt.Errorf("delete %s %s: %w", ref.Type, ref.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return audit.RecordDeletion(tx, actor, ref, title)
	})
}
