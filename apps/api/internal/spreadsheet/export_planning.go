package spreadsheet

import (
	"database/sql"
	"errors"
	"fmt"
	"slices"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/materialfilter"
	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/spreadsheet/tabular"
)

func exportMaterials(request exportRequest) (tabular.Sheet, error) {
	matches := request.db.Table("materials").Select("id").
		Scopes(database.InOrganisation(request.actor.OrgID), materialfilter.Search(request.actor, request.filter.Query))
	return listExport{
		title: materialImporter.title,
		rows:  request.db.Table("materials stored").Where("stored.id IN (?)", matches),
		order: "lower(stored.code)",
		columns: []exportColumn{
			{"Code", "stored.code", asText},
			{"Name", "stored.name", asText},
			{"Unit", "stored.unit", asText},
			{"Location", "stored.location", asText},
			{"On hand", onHandExpression, asNumber},
			{"Barcodes", barcodesExpression, asText},
			{"Lead time (weeks)", "stored.lead_time_weeks", asNumber},
			{"Safety stock", "stored.safety_stock", asNumber},
			{"Lot multiple", "stored.lot_multiple", asNumber},
			{"Archived", "stored.archived", asLabel},
		},
	}.buildSheet(request)
}

func exportBomLines(request exportRequest) (tabular.Sheet, error) {
	return listExport{
		title: bomLineImporter.title,
		rows: request.db.Table("bom_lines").
			Scopes(database.InOrganisation(request.actor.OrgID), database.FilterEqual("parent_material_id", request.filter.MaterialID)),
		joins: "JOIN materials parent ON parent.id = parent_material_id JOIN materials child ON child.id = child_material_id",
		order: "lower(parent.code), lower(child.code)",
		columns: []exportColumn{
			{"Parent item code", "parent.code", asText},
			{"Parent name", "parent.name", asText},
			{"Component item code", "child.code", asText},
			{"Component name", "child.name", asText},
			{"Quantity per", "qty_per", asNumber},
			{"Unit", "child.unit", asText},
		},
	}.buildSheet(request)
}

func exportSalesOrders(request exportRequest) (tabular.Sheet, error) {
	return listExport{
		title: salesOrderImporter.title,
		rows: request.db.Table("sales_orders").Joins("JOIN materials ON materials.id = material_id").Scopes(
			database.InOrganisation(request.actor.OrgID),
			database.FilterEqual("material_id", request.filter.MaterialID),
			database.FilterEqual("status", request.filter.OrderStatus),
			database.Search(request.filter.Query, "number", "customer", "materials.code", "materials.name"),
		),
		order: "due_date, lower(number)",
		columns: []exportColumn{
			{"Order number", "number", asText},
			{"Customer", "customer", asText},
			{"Item code", "materials.code", asText},
			{"Item name", "materials.name", asText},
			{"Quantity", "quantity", asNumber},
			{"Due date", "due_date", asDate},
			{"Status", "status", asLabel},
		},
	}.buildSheet(request)
}

func exportPlanLines(request exportRequest) (tabular.Sheet, error) {
	return listExport{
		title: planLineImporter.title,
		rows: request.db.Table("plan_lines").Joins("JOIN materials ON materials.id = material_id").Scopes(
			database.InOrganisation(request.actor.OrgID),
			database.FilterEqual("material_id", request.filter.MaterialID),
			database.FilterEqual("plan_lines.type", request.filter.PlanType),
			database.Search(request.filter.Query, "materials.code", "materials.name"),
		),
		order: "plan_lines.type, lower(materials.code), period_key",
		columns: []exportColumn{
			{"Plan", "plan_lines.type", asLabel},
			{"Item code", "materials.code", asText},
			{"Item name", "materials.name", asText},
			{"Period", "period_key", asText},
			{"Quantity", "quantity", asNumber},
			{"Completed quantity", "completed_quantity", asNumber},
		},
	}.buildSheet(request)
}

// exportMrpResults writes each item's weekly table, with one column per week.
func exportMrpResults(request exportRequest) (tabular.Sheet, error) {
	var run model.MrpRun
	err := request.db.Scopes(database.InOrganisation(request.actor.OrgID), database.FilterEqual("id", request.filter.RunID)).
		Order("number DESC").Take(&run).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return tabular.Sheet{}, apperror.New(apperror.NotFound, "There is no MRP result to export. Run MRP first.")
	}
	if err != nil {
		return tabular.Sheet{}, fmt.Errorf("find MRP run: %w", err)
	}
	startWeek, err := period.Parse(run.StartPeriodKey)
	if err != nil {
		return tabular.Sheet{}, fmt.Errorf("parse first week of MRP run %s: %w", run.ID, err)
	}
	sheet := tabular.Sheet{Name: "MRP results", Headers: []string{"Item code", "Item name", "Unit", "On hand", "Short", "Late", "Figure"}}
	for offset := range run.PeriodCount {
		sheet.Headers = append(sheet.Headers, startWeek.Add(offset).String())
	}
	items := request.db.Model(&model.MrpRunItem{}).Omit("parents", "components").Where("run_id = ?", run.ID).
		Scopes(database.FilterEqual("material_id", request.filter.MaterialID)).Order("sort_key")
	sheet.Rows = streamRows(items, func(rows *sql.Rows) ([][]any, error) {
		var item model.MrpRunItem
		err := request.db.ScanRows(rows, &item)
		return buildMrpRows(item), err
	})
	return sheet, nil
}

// buildMrpRows leaves out the figures that are 0 in every week, except the projected stock.
func buildMrpRows(item model.MrpRunItem) [][]any {
	figures := []struct {
		label          string
		series         []decimal.Decimal
		isAlwaysListed bool
	}{
		{label: "Master schedule", series: item.MasterSchedule},
		{label: "Gross requirement", series: item.GrossRequirements},
		{label: "Firm receipts", series: item.FirmReceipts},
		{label: "Projected on hand", series: item.ProjectedOnHand, isAlwaysListed: true},
		{label: "Net requirement", series: item.NetRequirements},
		{label: "Planned receipts", series: item.PlannedReceipts},
		{label: "Planned release", series: item.PlannedReleases},
	}
	var rows [][]any
	for _, figure := range figures {
		if !figure.isAlwaysListed && !slices.ContainsFunc(figure.series, func(value decimal.Decimal) bool { return !value.IsZero() }) {
			continue
		}
		cells := []any{item.Code, item.Name, item.Unit, item.OnHand, formatBoolean(item.IsShort), formatBoolean(item.IsLate), figure.label}
		for _, value := range figure.series {
			cells = append(cells, value)
		}
		rows = append(rows, cells)
	}
	return rows
}
