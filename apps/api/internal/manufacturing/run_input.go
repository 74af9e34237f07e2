package manufacturing

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/mrp"
	"rondel/internal/period"
)

// plannedSafetyStockSQL keeps an archived material from being replenished for its own sake.
const plannedSafetyStockSQL = "CASE WHEN materials.archived THEN 0 ELSE materials.safety_stock END"

// runMaterial holds what a stored result copies from a material. IDs stay text, as the driver
// returns and takes them.
type runMaterial struct {
	id, code, name, unit string
}

// runInput is an mrp.Input with the material of each item at the same index.
type runInput struct {
	mrp.Input
	startWeek     period.Period
	materials     []runMaterial
	itemIndexByID map[string]int
}

func readRunInput(tx *gorm.DB, orgID uuid.UUID, startWeek period.Period) (*runInput, error) {
	input := &runInput{Input: mrp.Input{PeriodCount: 1}, startWeek: startWeek, itemIndexByID: map[string]int{}}
	if err := input.readMaterials(tx, orgID); err != nil {
		return nil, fmt.Errorf("read materials for MRP: %w", err)
	}
	if err := input.readOrders(tx, orgID); err != nil {
		return nil, fmt.Errorf("read plan lines for MRP: %w", err)
	}
	if err := input.readBomLines(tx, orgID); err != nil {
		return nil, fmt.Errorf("read BOM lines for MRP: %w", err)
	}
	return input, nil
}

func (input *runInput) readMaterials(tx *gorm.DB, orgID uuid.UUID) error {
	query := tx.Raw(`
		SELECT id, code, name, unit, coalesce(on_hand, 0), lead_time_weeks, `+plannedSafetyStockSQL+`, lot_multiple
		FROM materials LEFT JOIN stock_levels ON material_id = id WHERE org_id = ?`, orgID)
	return database.ScanRows(query, func(rows *sql.Rows) error {
		var material runMaterial
		var item mrp.Item
		err := rows.Scan(&material.id, &material.code, &material.name, &material.unit,
			&item.OnHand, &item.LeadTime, &item.SafetyStock, &item.LotMultiple)
		if err != nil {
			return err
		}
		input.itemIndexByID[material.id] = len(input.Items)
		input.materials, input.Items = append(input.materials, material), append(input.Items, item)
		return nil
	})
}

// readOrders extends PeriodCount to the last week that has a remaining quantity.
func (input *runInput) readOrders(tx *gorm.DB, orgID uuid.UUID) error {
	query := tx.Raw(`
		SELECT material_id, type, period_key, quantity - completed_quantity FROM plan_lines
		WHERE org_id = ? AND type IN ('mps', 'mrp') AND quantity > completed_quantity`, orgID)
	periodIndexByKey := map[string]int{}
	var materialID, planType, periodKey string
	var order mrp.Order
	return database.ScanRows(query, func(rows *sql.Rows) error {
		if err := rows.Scan(&materialID, &planType, &periodKey, &order.Quantity); err != nil {
			return err
		}
		if _, isParsed := periodIndexByKey[periodKey]; !isParsed {
			week, err := period.ParseAs(period.Week, periodKey)
			if err != nil {
				return err
			}
			periodIndexByKey[periodKey] = week.Sub(input.startWeek)
		}
		itemIndex := input.itemIndexByID[materialID]
		order.PeriodIndex = periodIndexByKey[periodKey]
		if order.PeriodIndex >= period.MaxHorizonWeeks {
			return apperror.Newf(apperror.ValidationFailed, "Planning covers %d weeks. Move or delete the line of %s in %s.",
				period.MaxHorizonWeeks, input.materials[itemIndex].code, periodKey)
		}
		input.PeriodCount = max(input.PeriodCount, order.PeriodIndex+1)
		if item := &input.Items[itemIndex]; model.PlanType(planType) == model.PlanMPS {
			item.MasterSchedule = append(item.MasterSchedule, order)
		} else {
			item.FirmOrders = append(item.FirmOrders, order)
		}
		return nil
	})
}

func (input *runInput) readBomLines(tx *gorm.DB, orgID uuid.UUID) error {
	query := tx.Raw("SELECT parent_material_id, child_material_id, qty_per FROM bom_lines WHERE org_id = ?", orgID)
	var parentID, childID string
	var line mrp.BomLine
	return database.ScanRows(query, func(rows *sql.Rows) error {
		if err := rows.Scan(&parentID, &childID, &line.QtyPer); err != nil {
			return err
		}
		line.ParentIndex, line.ChildIndex = input.itemIndexByID[parentID], input.itemIndexByID[childID]
		input.BomLines = append(input.BomLines, line)
		return nil
	})
}
