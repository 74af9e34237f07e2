package manufacturing

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/period"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// PlanLineInput describes a new plan line.
type PlanLineInput struct {
	ID                          *uuid.UUID
	Type                        model.PlanType
	ItemCode, PeriodKey         string
	Quantity, CompletedQuantity decimal.Decimal
}

// PlanLinePatch holds the fields to change.
type PlanLinePatch struct {
	Version                     int
	PeriodKey                   *string
	Quantity, CompletedQuantity *decimal.Decimal
}

// CreatePlanLine stores a plan line. isCreated is false when input.ID was stored before.
func (s *Service) CreatePlanLine(ctx context.Context, actor policy.Actor, input PlanLineInput) (view PlanLineView, isCreated bool, err error) {
	line := model.PlanLine{
		Entity:            model.NewEntity(actor.OrgID, input.ID),
		Type:              input.Type,
		PeriodKey:         input.PeriodKey,
		Quantity:          input.Quantity,
		CompletedQuantity: input.CompletedQuantity,
	}
	err = s.transactAsPlanner(ctx, actor, func(tx *gorm.DB) error {
		if err := period.ValidatePlanLine(line, s.getCurrentWeek(actor)); err != nil {
			return err
		}
		line.MaterialID, err = reference.FindMaterialID(tx, actor.OrgID, input.ItemCode, "itemCode", uuid.Nil)
		if err != nil {
			return err
		}
		isCreated, err = database.InsertOnce(tx, &line, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordCreation(tx, actor, model.Ref{Type: model.RefPlanLine, ID: line.ID})
	})
	if err != nil {
		return PlanLineView{}, false, translateDuplicatePeriod(err)
	}
	view, err = s.GetPlanLine(ctx, actor, line.ID)
	return view, isCreated, err
}

// UpdatePlanLine changes a line's period or quantities.
func (s *Service) UpdatePlanLine(ctx context.Context, actor policy.Actor, id uuid.UUID, input PlanLinePatch) (PlanLineView, error) {
	err := s.transactAsPlanner(ctx, actor, func(tx *gorm.DB) error {
		line, err := database.LockByID[model.PlanLine](tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		updated := line
		patch.Apply(&updated.PeriodKey, input.PeriodKey)
		patch.Apply(&updated.Quantity, input.Quantity)
		patch.Apply(&updated.CompletedQuantity, input.CompletedQuantity)
		if err := period.ValidatePlanLine(updated, s.getCurrentWeek(actor)); err != nil {
			return err
		}
		ref := model.Ref{Type: model.RefPlanLine, ID: id}
		return audit.Update(tx, actor, line, updated, audit.Revision{Ref: ref, ExpectedVersion: input.Version})
	})
	if err != nil {
		return PlanLineView{}, translateDuplicatePeriod(err)
	}
	return s.GetPlanLine(ctx, actor, id)
}

// DeletePlanLine deletes a plan line.
func (s *Service) DeletePlanLine(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	line, err := s.GetPlanLine(ctx, actor, id)
	if err != nil {
		return err
	}
	return s.deleteRow(ctx, actor, &line.PlanLine, model.Ref{Type: model.RefPlanLine, ID: id}, line.ItemCode+" "+line.PeriodKey)
}

func translateDuplicatePeriod(err error) error {
	if database.IsUniqueViolation(err, "plan_lines_period_key") {
		return apperror.NewForField(apperror.DuplicateKey, "periodKey", "This item already has a line for this period. Edit that line instead.")
	}
	return err
}
