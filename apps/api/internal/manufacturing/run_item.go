package manufacturing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/policy"
)

// RunItemFilter narrows the items of a run. A nil field keeps every item. SearchText matches the
// material's current code or name.
type RunItemFilter struct {
	IsShort, IsLate *bool
	SearchText      *string
}

// RunItemDetail explains the plan of one item. PeriodKeys has the key of each series index.
type RunItemDetail struct {
	Run        RunView
	Item       model.MrpRunItem
	PeriodKeys []string
	Demands    database.Page[Demand]
	// Components holds no series. Their qtyPer is in Item.Components.
	Components []model.MrpRunItem
}

// Demand is the part of an item's gross requirement that one parent causes.
type Demand struct {
	Parent        model.MrpRunItem
	QtyPer        decimal.Decimal
	TotalQuantity decimal.Decimal
	Periods       []DemandPeriod
}

// DemandPeriod is a week in which the parent has a release.
type DemandPeriod struct {
	PeriodKey                string
	ParentQuantity, Quantity decimal.Decimal
}

const (
	itemSummaryColumns = `material_id, code, name, unit, on_hand, lead_time_weeks, safety_stock, lot_multiple, low_level_code,
		total_net_requirement, is_short, is_late, first_release_period_key, sort_key`
	// linkedItemsSQL takes a run ID and a material ID. %s is the column parents or components.
	linkedItemsSQL = "material_id = ANY (ARRAY(SELECT json_object_keys(%s)::uuid FROM mrp_run_items WHERE run_id = ? AND material_id = ?))"
)

var runItemKeyset = database.Keyset[model.MrpRunItem, string]{
	Column:      "sort_key",
	GetPosition: func(item model.MrpRunItem) (string, uuid.UUID) { return item.SortKey, item.MaterialID },
}

// ListRunItems returns a run's items without their series, earliest planned release first.
func (s *Service) ListRunItems(ctx context.Context, actor policy.Actor, runID uuid.UUID, filter RunItemFilter, request database.PageRequest) (database.Page[model.MrpRunItem], error) {
	if _, err := database.FindByID[model.MrpRun](s.DB.WithContext(ctx).Scopes(database.InOrganisation(actor.OrgID)), runID); err != nil {
		return database.Page[model.MrpRunItem]{}, err
	}
	query := s.selectRunItems(ctx, runID).Select(itemSummaryColumns).Scopes(
		database.FilterEqual("is_short", filter.IsShort),
		database.FilterEqual("is_late", filter.IsLate),
	)
	if filter.SearchText != nil {
		// The materials' text index serves the search, so that a run need not fill one of its own.
		materials := s.DB.Table("materials").Select("id").
			Scopes(database.InOrganisation(actor.OrgID), database.Search(filter.SearchText, "materials.code", "materials.name"))
		query = query.Where("material_id IN (?)", materials)
	}
	return runItemKeyset.FindPage(query, request)
}

// GetRunItem returns an item's weekly table, its components and the first page of its demands.
func (s *Service) GetRunItem(ctx context.Context, actor policy.Actor, runID, materialID uuid.UUID) (RunItemDetail, error) {
	detail, err := s.findItemWithDemands(ctx, actor, runID, materialID, database.PageRequest{})
	if err != nil {
		return detail, err
	}
	err = s.selectRunItems(ctx, runID).Select(itemSummaryColumns).Where(fmt.Sprintf(linkedItemsSQL, "components"), runID, materialID).
		Order("lower(code)").Find(&detail.Components).Error
	if err != nil {
		return detail, fmt.Errorf("find components of item %s in MRP run %s: %w", materialID, runID, err)
	}
	return detail, nil
}

// ListDemands returns the parents that cause an item's gross requirement.
func (s *Service) ListDemands(ctx context.Context, actor policy.Actor, runID, materialID uuid.UUID, request database.PageRequest) (database.Page[Demand], error) {
	detail, err := s.findItemWithDemands(ctx, actor, runID, materialID, request)
	return detail.Demands, err
}

func (s *Service) findItemWithDemands(ctx context.Context, actor policy.Actor, runID, materialID uuid.UUID, request database.PageRequest) (detail RunItemDetail, err error) {
	if detail.Run, err = s.GetRun(ctx, actor, runID); err != nil {
		return detail, err
	}
	if detail.Item, err = database.FindByID[model.MrpRunItem](s.selectRunItems(ctx, runID), materialID); err != nil {
		return detail, err
	}
	if detail.PeriodKeys, err = listPeriodKeys(detail.Run.MrpRun); err != nil {
		return detail, err
	}
	query := s.selectRunItems(ctx, runID).Select(itemSummaryColumns+", planned_releases, firm_releases").
		Where("has_releases").Where(fmt.Sprintf(linkedItemsSQL, "parents"), runID, materialID)
	parents, err := runItemKeyset.FindPage(query, request)
	if err != nil {
		return detail, err
	}
	detail.Demands.NextCursor = parents.NextCursor
	for _, parent := range parents.Items {
		detail.Demands.Items = append(detail.Demands.Items, buildDemand(parent, detail.Item.Parents[parent.MaterialID], detail.PeriodKeys))
	}
	return detail, nil
}

// selectRunItems exposes material_id as id, which keysets and FindByID expect.
func (s *Service) selectRunItems(ctx context.Context, runID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("(SELECT *, material_id AS id FROM mrp_run_items) AS items").Where("run_id = ?", runID)
}

func listPeriodKeys(run model.MrpRun) ([]string, error) {
	startWeek, err := period.Parse(run.StartPeriodKey)
	if err != nil {
		return nil, err
	}
	periodKeys := make([]string, run.PeriodCount)
	for periodIndex := range periodKeys {
		periodKeys[periodIndex] = startWeek.Add(periodIndex).String()
	}
	return periodKeys, nil
}

func buildDemand(parent model.MrpRunItem, qtyPer decimal.Decimal, periodKeys []string) Demand {
	demand := Demand{Parent: parent, QtyPer: qtyPer}
	for periodIndex, periodKey := range periodKeys {
		release := parent.PlannedReleases[periodIndex].Add(parent.FirmReleases[periodIndex])
		if release.IsPositive() {
			quantity := release.Mul(qtyPer)
			demand.Periods = append(demand.Periods, DemandPeriod{PeriodKey: periodKey, ParentQuantity: release, Quantity: quantity})
			demand.TotalQuantity = demand.TotalQuantity.Add(quantity)
		}
	}
	return demand
}
