package spreadsheet

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"rondel/internal/bom"
	"rondel/internal/model"
)

// The indexes of bomLineImporter.fields.
const (
	bomParent = iota
	bomChild
	bomQtyPer
)

var bomLineImporter = importer{
	title:   "BOM lines",
	table:   "bom_lines",
	refType: model.RefBomLine,
	fields: []field{
		bomParent: {
			key: "parentItemCode", label: "Parent item code", valueType: itemCodeType, column: "parent_material_id", isKey: true, isRequired: true,
			aliases: []string{"parent code", "parent item", "parent part", "parent", "assembly code", "assembly"},
		},
		bomChild: {
			key: "childItemCode", label: "Component item code", valueType: itemCodeType, column: "child_material_id", isKey: true, isRequired: true,
			aliases: append([]string{"child code", "component code", "child item", "component item", "child part", "child", "component"}, itemCodeAliases...),
		},
		bomQtyPer: {
			key: "qtyPer", label: "Quantity per", valueType: newPositiveQuantityType(maxPlanQuantity), column: "qty_per", isRequired: true,
			aliases: []string{"quantity per parent", "qty per parent", "qty per assembly", "quantity", "qty"},
		},
	},
	sampleRows: [][]any{
		{"EX-100", "EX-200", 1},
		{"EX-100", "EX-300", decimal.RequireFromString("0.25")},
	},
	prepare: func(job *importJob) error {
		if job.options.IsDryRun {
			return nil
		}
		return bom.Lock(job.tx, job.actor.OrgID)
	},
	check: rejectCyclesAndDeepPaths,
}

func rejectCyclesAndDeepPaths(job *importJob) error {
	records := job.filterRecords((*record).isNew)
	edges := make([]bom.Edge, len(records))
	for index, record := range records {
		edges[index] = bom.Edge{ParentID: uuid.MustParse(record.values[bomParent]), ChildID: uuid.MustParse(record.values[bomChild])}
	}
	violations, err := bom.FindViolations(job.tx, job.actor.OrgID, edges)
	for _, violation := range violations {
		job.rejectCellWithCode(records[violation.EdgeIndex], bomChild, violation.Err.Code, violation.Err.Message)
	}
	return err
}
