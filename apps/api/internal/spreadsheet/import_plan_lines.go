package spreadsheet

import (
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/shopspring/decimal"

	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/spreadsheet/tabular"
)

// The indexes of planLineImporter.fields.
const (
	planType = iota
	planItem
	planPeriod
	planQuantity
	planCompletedQuantity
)

var planTypes = []string{string(model.PlanSOP), string(model.PlanForecast), string(model.PlanMPS), string(model.PlanMRP)}

var planLineImporter = importer{
	title:   "Plan lines",
	table:   "plan_lines",
	refType: model.RefPlanLine,
	fields: []field{
		planType: {
			key: "type", label: "Plan", column: "type", isKey: true, isRequired: true, aliases: []string{"plan type"},
			valueType: newChoiceType("text", "Enter S&OP, Forecast, MPS or MRP.",
				map[string][]string{"sop": {"sandop"}, "forecast": {"salesforecast"}, "mps": nil, "mrp": nil}),
			getFallback: func(options ImportOptions) string { return options.PlanType },
		},
		planItem: {
			key: "itemCode", label: "Item code", valueType: itemCodeType, column: "material_id", isKey: true, isRequired: true,
			aliases: itemCodeAliases,
		},
		planPeriod: {
			key: "periodKey", label: "Period", column: "period_key", isKey: true, isRequired: true, aliases: []string{"week", "month", "date"},
			valueType: valueType{
				sqlType: "text", parse: tabular.ParsePeriod, option: dateOrderOption,
				hint: "Enter a month such as 2027-03, a week such as 2027-W09, or a date.",
			},
		},
		planQuantity: {
			key: "quantity", label: "Quantity", valueType: newQuantityType(maxPlanQuantity), column: "quantity", isRequired: true,
			aliases: []string{"planned quantity", "qty"},
		},
		planCompletedQuantity: {
			key: "completedQuantity", label: "Completed quantity", valueType: newQuantityType(maxPlanQuantity), column: "completed_quantity", defaultValue: "0",
			aliases: []string{"completed qty", "completed"},
		},
	},
	sampleRows: [][]any{
		{"Forecast", "EX-100", "2027-03", 400, nil},
		{"MPS", "EX-100", "2027-W10", 100, 20},
		{"MPS", "EX-100", "2027-W11", 100, 0},
	},
	prepare: normalizePeriodKeys,
	check:   checkPlanLines,
}

// normalizePeriodKeys replaces a date with the plan's period that contains it. It refuses a second
// date in one period, which would count once if the quantities were equal.
func normalizePeriodKeys(job *importJob) error {
	type datedRow struct {
		number int
		date   civil.Date
	}
	firstRowByKey := map[string]datedRow{}
	for _, record := range job.records {
		date, err := civil.ParseDate(record.values[planPeriod])
		if err != nil {
			continue
		}
		kind := period.GetPlanKind(model.PlanType(record.values[planType]))
		record.values[planPeriod] = period.FromDate(kind, date).String()
		key := job.buildKey(record)
		if first, isRepeated := firstRowByKey[key]; !isRepeated {
			firstRowByKey[key] = datedRow{number: record.row.Number, date: date}
		} else if first.date != date {
			job.rejectCell(record, planPeriod, fmt.Sprintf(
				"Row %d has this item on another date in %s. A plan has one line per period, so add them up in one row.", first.number, record.values[planPeriod]))
		}
	}
	return nil
}

func checkPlanLines(job *importJob) error {
	currentWeek := period.FromDate(period.Week, job.actor.ToLocalDate(job.tx.NowFunc()))
	for _, record := range job.records {
		refusal := period.ValidatePlanLine(model.PlanLine{
			Type:              model.PlanType(record.values[planType]),
			PeriodKey:         record.values[planPeriod],
			CompletedQuantity: decimal.RequireFromString(record.values[planCompletedQuantity]),
		}, currentWeek)
		if err := job.rejectFields(record, refusal); err != nil {
			return err
		}
	}
	return nil
}
