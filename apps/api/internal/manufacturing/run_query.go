package manufacturing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// StaleReason names what has changed since a run: superseded, plan, bom, material, stock or week.
type StaleReason string

// RunView is a run with its author. StaleReason is nil while a new run would give the same plan.
type RunView struct {
	model.MrpRun
	Author      model.UserSummary `gorm:"embedded;embeddedPrefix:author_"`
	StaleReason *StaleReason
}

// TableName implements GORM's Tabler.
func (RunView) TableName() string { return "mrp_runs" }

// isWrittenSinceRunSQL starts with a range that the index on transaction_id can serve.
const isWrittenSinceRunSQL = `transaction_id >= pg_snapshot_xmin(mrp_runs.input_snapshot)
	AND NOT pg_visible_in_snapshot(transaction_id, mrp_runs.input_snapshot)`

// runColumns takes the current week's key. Materials and stock levels are compared by value, and
// only those written since the run, so the check needs nothing from a stock move. A snapshot ahead
// of the database was restored from another cluster, and cannot tell which rows those are.
const runColumns = `mrp_runs.*, CASE
	WHEN EXISTS (SELECT FROM mrp_runs later WHERE org_id = mrp_runs.org_id AND number > mrp_runs.number) THEN 'superseded'
	WHEN EXISTS (SELECT FROM mrp_input_changes WHERE org_id = mrp_runs.org_id AND reason = 'plan') THEN 'plan'
	WHEN EXISTS (SELECT FROM mrp_input_changes WHERE org_id = mrp_runs.org_id AND reason = 'bom') THEN 'bom'
	WHEN EXISTS (
		SELECT FROM materials WHERE org_id = mrp_runs.org_id AND ` + isWrittenSinceRunSQL + ` AND coalesce(
			(SELECT (item.lead_time_weeks, item.lot_multiple, item.safety_stock)
					<> (materials.lead_time_weeks, materials.lot_multiple, ` + plannedSafetyStockSQL + `)
				FROM mrp_run_items item WHERE run_id = mrp_runs.id AND material_id = materials.id),
			` + plannedSafetyStockSQL + ` > 0)
	) THEN 'material'
	WHEN EXISTS (
		SELECT FROM stock_levels WHERE ` + isWrittenSinceRunSQL + `
			AND on_hand <> (SELECT on_hand FROM mrp_run_items WHERE run_id = mrp_runs.id AND material_id = stock_levels.material_id)
	) THEN 'stock'
	WHEN pg_snapshot_xmax(mrp_runs.input_snapshot) > pg_snapshot_xmax(pg_current_snapshot()) THEN 'stock'
	WHEN mrp_runs.start_period_key <> ? THEN 'week'
	END AS stale_reason`

// ListRuns returns the retained runs, newest first.
func (s *Service) ListRuns(ctx context.Context, actor policy.Actor) ([]RunView, error) {
	var runs []RunView
	if err := s.selectRuns(ctx, actor).Order("mrp_runs.number DESC").Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list MRP runs: %w", err)
	}
	return runs, nil
}

// GetRun returns one run.
func (s *Service) GetRun(ctx context.Context, actor policy.Actor, id uuid.UUID) (RunView, error) {
	return database.FindByID[RunView](s.selectRuns(ctx, actor), id)
}

func (s *Service) selectRuns(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Scopes(database.InOrganisation(actor.OrgID)).
		Joins("JOIN users ON users.id = mrp_runs.created_by").
		Select(runColumns+", users.id AS author_id, users.display_name AS author_display_name, users.active AS author_active",
			s.getCurrentWeek(actor).String())
}
