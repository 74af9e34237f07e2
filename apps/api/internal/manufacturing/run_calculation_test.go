package manufacturing_test

import (
	"encoding/json"
	"maps"
	"os"
	"slices"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

type weeklyTable struct {
	LowLevelCode    int `json:"low_level_code"`
	Gross, Net      []float64
	ProjectedOnHand []float64 `json:"projected_on_hand"`
	PlannedReceipts []float64 `json:"planned_receipts"`
	PlannedReleases []float64 `json:"planned_releases"`
}

// publishedCase numbers its weeks from 1.
type publishedCase struct {
	ID    string
	Input struct {
		Items map[string]struct {
			LeadTime          int `json:"lead_time"`
			OnHand            int `json:"on_hand"`
			SafetyStock       int `json:"safety_stock"`
			LotMultiple       int `json:"lot_multiple"`
			Demand            map[int]int
			ScheduledReceipts map[int]int `json:"scheduled_receipts"`
		}
		Bom []struct {
			Parent, Child string
			QuantityPer   int `json:"quantity_per"`
		}
	}
	Expected map[string]weeklyTable
}

func (f *factory) getTable(run openapi.MrpRun, code string) weeklyTable {
	detail := f.getItem(run, code)
	table := weeklyTable{LowLevelCode: detail.Item.LowLevelCode}
	for _, week := range detail.Periods {
		table.Gross = append(table.Gross, week.GrossRequirement.InexactFloat64())
		table.Net = append(table.Net, week.NetRequirement.InexactFloat64())
		table.ProjectedOnHand = append(table.ProjectedOnHand, week.ProjectedOnHand.InexactFloat64())
		table.PlannedReceipts = append(table.PlannedReceipts, week.PlannedReceipt.InexactFloat64())
		table.PlannedReleases = append(table.PlannedReleases, week.PlannedRelease.InexactFloat64())
	}
	return table
}

func TestCreateMrpRun_ReproducesPublishedCases(t *testing.T) {
	content, err := os.ReadFile("testdata/mrp.json")
	require.NoError(t, err)
	var file struct{ Cases []publishedCase }
	require.NoError(t, json.Unmarshal(content, &file))
	require.Len(t, file.Cases, 2)

	for _, example := range file.Cases {
		t.Run(example.ID, func(t *testing.T) {
			f := newFactory(t, slices.Collect(maps.Keys(example.Input.Items))...)
			for code, item := range example.Input.Items {
				f.setOnHand(code, item.OnHand)
				f.updateMaterial(code, map[string]any{"lead_time_weeks": item.LeadTime, "safety_stock": item.SafetyStock, "lot_multiple": max(1, item.LotMultiple)})
				for week, quantity := range item.Demand {
					f.addPlanLine("mps", code, getWeekKey(week-1), quantity)
				}
				for week, quantity := range item.ScheduledReceipts {
					f.addPlanLine("mrp", code, getWeekKey(week-1), quantity)
				}
			}
			for _, line := range example.Input.Bom {
				f.addBomLine(line.Parent, line.Child, line.QuantityPer)
			}

			run := f.createRun()

			for code, expected := range example.Expected {
				assert.Equal(t, expected, f.getTable(run, code), code)
			}
		})
	}
}

func TestCreateMrpRun_FollowsTheSingleLevelFormula(t *testing.T) {
	f := newFactory(t, "A", "B")
	f.addBomLine("A", "B", 3)
	f.addPlanLine("mps", "A", getWeekKey(0), 10)

	for onHand, expected := range map[int]float64{0: 30, 12: 18, 30: 0, 99: 0} {
		f.setOnHand("B", onHand)
		assert.Equal(t, []float64{expected}, f.getTable(f.createRun(), "B").Net)
	}
}

func TestCreateMrpRun_CountsSharedStockOnce(t *testing.T) {
	f := newFactory(t, "A", "B", "C")
	f.setOnHand("C", 15)
	for _, code := range []string{"A", "B"} {
		f.addBomLine(code, "C", 1)
		f.addPlanLine("mps", code, getWeekKey(0), 10)
	}

	assert.Equal(t, []float64{5}, f.getTable(f.createRun(), "C").Net)
}

func TestCreateMrpRun_NetsEachLevelButNotTheMasterSchedule(t *testing.T) {
	f := newFactory(t, "A", "B", "C")
	f.addBomLine("A", "B", 1)
	f.addBomLine("B", "C", 1)
	f.addPlanLine("mps", "A", getWeekKey(0), 50)
	f.setOnHand("A", 99)
	f.setOnHand("B", 10)
	f.setOnHand("C", 15)

	run := f.createRun()

	assert.Equal(t, []float64{40}, f.getTable(run, "B").Net)
	assert.Equal(t, []float64{25}, f.getTable(run, "C").Net)
}

func TestCreateMrpRun_KeepsNetExactAndRoundsOnlyTheOrder(t *testing.T) {
	f := newFactory(t, "A", "B")
	f.addBomLine("A", "B", json.Number("0.100000000000000000001"))
	f.addPlanLine("mps", "A", getWeekKey(0), 3)
	f.updateMaterial("B", map[string]any{"lot_multiple": "0.25"})

	actual := f.getItem(f.createRun(), "B").Periods[0]

	assert.Equal(t, "0.300000000000000000003", actual.NetRequirement.String())
	assert.Equal(t, "0.5", actual.PlannedRelease.String())
	assert.Equal(t, "0.199999999999999999997", actual.ProjectedOnHand.String())
}

func TestCreateMrpRun_PlansOverdueRemainderInTheCurrentWeek(t *testing.T) {
	f := newFactory(t, "A")
	f.Lead.Post("/plan-lines", apitest.JSON{"type": "mps", "itemCode": "A", "periodKey": getWeekKey(-3), "quantity": 10, "completedQuantity": 4})

	actual := f.getItem(f.createRun(), "A").Periods[0]

	assert.Equal(t, "2027-W10", actual.PeriodKey)
	assert.Equal(t, "6", actual.PlannedRelease.String())
	assert.True(t, actual.IsLate)
}

func TestCreateMrpRun_FlagsReleaseThatFallsBeforeTheCurrentWeek(t *testing.T) {
	f := newFactory(t, "A", "B", "C")
	f.addBomLine("A", "B", 1)
	f.addBomLine("A", "C", 1)
	f.addPlanLine("mps", "A", getWeekKey(1), 5)
	f.updateMaterial("B", map[string]any{"lead_time_weeks": 2})
	f.updateMaterial("C", map[string]any{"lead_time_weeks": 1})

	run := f.createRun()

	assert.Equal(t, []float64{5, 0}, f.getTable(run, "B").PlannedReleases)
	assert.True(t, f.getItem(run, "B").Item.IsLate)
	assert.Equal(t, 1, run.LateCount)
}

func TestCreateMrpRun_KeepsComponentDemandOfAFirmOrder(t *testing.T) {
	f := newFactory(t, "A", "B", "C")
	f.addBomLine("A", "B", 1)
	f.addBomLine("B", "C", 2)
	f.addPlanLine("mps", "A", getWeekKey(0), 10)
	f.addPlanLine("mrp", "B", getWeekKey(0), 10)

	run := f.createRun()

	assert.Equal(t, []float64{0}, f.getTable(run, "B").Net)
	assert.Equal(t, []float64{20}, f.getTable(run, "C").Net)
}

func TestCreateMrpRun_IgnoresMonthlyPlansAndArchivedSafetyStock(t *testing.T) {
	f := newFactory(t, "A", "OLD")
	f.addPlanLine("sop", "A", "2027-03", 10)
	f.addPlanLine("forecast", "A", "2027-03", 10)
	f.updateMaterial("OLD", map[string]any{"archived": true, "safety_stock": 5})

	assert.Zero(t, f.createRun().ItemCount)
}

func TestCreateMrpRun_RejectsLineBeyondTheHorizon(t *testing.T) {
	f := newFactory(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(103), 1)
	require.Equal(t, 104, f.createRun().PeriodCount)
	f.Insert(&model.PlanLine{Entity: f.NewEntity(), Type: model.PlanMPS, MaterialID: f.idByCode["A"], PeriodKey: getWeekKey(104), Quantity: decimal.NewFromInt(1)})

	assert.Equal(t, "Planning covers 104 weeks. Move or delete the line of A in 2029-W10.", f.Lead.Post("/mrp-runs", nil).DecodeRefusal().Message)
}

func TestCreateMrpRun_RejectsRequirementAboveTheDigitLimit(t *testing.T) {
	f := newFactory(t, "A", "B")
	f.addBomLine("A", "B", 1e15)
	f.addPlanLine("mps", "A", getWeekKey(0), 1e15)

	assert.Contains(t, f.Lead.Post("/mrp-runs", nil).DecodeRefusal().Message, "B has more than 30 digits")
	assert.Zero(t, f.CountRows(&model.MrpRun{}))
}
