package manufacturing

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// PlanLineView is a plan line with its material. Only MPS lines have the last three fields.
type PlanLineView struct {
	model.PlanLine
	ItemCode, ItemName, Unit string
	IsOverdue                bool
	// ForecastPeriodKey is the month that contains the Thursday, and so most days, of the line's week.
	ForecastPeriodKey *string
	ForecastQuantity  *decimal.Decimal
	OpenOrderQuantity *decimal.Decimal
}

// TableName implements GORM's Tabler.
func (PlanLineView) TableName() string { return "plan_lines" }

// GetRemainingQuantity returns the quantity that is still to be completed.
func (line PlanLineView) GetRemainingQuantity() decimal.Decimal {
	return decimal.Max(decimal.Zero, line.Quantity.Sub(line.CompletedQuantity))
}

// PlanLineFilter narrows a list of plan lines. A nil field keeps every line.
type PlanLineFilter struct {
	Type                       *model.PlanType
	MaterialID                 *uuid.UUID
	FromPeriodKey, ToPeriodKey *string
	// IsOpen selects lines with, or without, a remaining quantity.
	IsOpen     *bool
	SearchText *string
}

const (
	weekStartSQL     = `to_date(plan_lines.period_key, 'IYYY-"W"IW')`
	forecastMonthSQL = `to_char(` + weekStartSQL + ` + 3, 'YYYY-MM')`
	// planLineColumns takes the current week's key.
	planLineColumns = `plan_lines.*, materials.code AS item_code, materials.name AS item_name, materials.unit,
		plan_lines.type IN ('mps', 'mrp') AND plan_lines.period_key < ?
			AND plan_lines.quantity > plan_lines.completed_quantity AS is_overdue,
		CASE WHEN plan_lines.type = 'mps' THEN ` + forecastMonthSQL + ` END AS forecast_period_key,
		CASE WHEN plan_lines.type = 'mps' THEN (
			SELECT quantity FROM plan_lines forecasts
			WHERE material_id = plan_lines.material_id AND type = 'forecast' AND period_key = ` + forecastMonthSQL + `
		) END AS forecast_quantity,
		CASE WHEN plan_lines.type = 'mps' THEN (
			SELECT coalesce(sum(quantity), 0) FROM sales_orders
			WHERE material_id = plan_lines.material_id AND status = 'open'
				AND due_date BETWEEN ` + weekStartSQL + ` AND ` + weekStartSQL + ` + 6
		) END AS open_order_quantity`
)

var planLineKeyset = database.Keyset[PlanLineView, string]{
	Column:      "plan_lines.period_key",
	GetPosition: func(line PlanLineView) (string, uuid.UUID) { return line.PeriodKey, line.ID },
}

// ListPlanLines returns plan lines by period.
func (s *Service) ListPlanLines(ctx context.Context, actor policy.Actor, filter PlanLineFilter, request database.PageRequest) (database.Page[PlanLineView], error) {
	query := s.selectPlanLines(ctx, actor).Scopes(
		database.FilterEqual("plan_lines.type", filter.Type),
		database.FilterEqual("plan_lines.material_id", filter.MaterialID),
		database.FilterEqual("(plan_lines.quantity > plan_lines.completed_quantity)", filter.IsOpen),
		database.Search(filter.SearchText, "materials.code", "materials.name"),
	)
	if filter.FromPeriodKey != nil {
		query = query.Where("plan_lines.period_key >= ?", *filter.FromPeriodKey)
	}
	if filter.ToPeriodKey != nil {
		query = query.Where("plan_lines.period_key <= ?", *filter.ToPeriodKey)
	}
	return planLineKeyset.FindPage(query, request)
}

// GetPlanLine returns one plan line.
func (s *Service) GetPlanLine(ctx context.Context, actor policy.Actor, id uuid.UUID) (PlanLineView, error) {
	return database.FindByID[PlanLineView](s.selectPlanLines(ctx, actor), id)
}

func (s *Service) selectPlanLines(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Select(planLineColumns, s.getCurrentWeek(actor).String()).
		Joins("JOIN materials ON materials.id = plan_lines.material_id").
		Scopes(database.InOrganisation(actor.OrgID))
}
