// Package manufacturing manages plan lines, bills of materials and MRP runs.
package manufacturing

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/core"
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
