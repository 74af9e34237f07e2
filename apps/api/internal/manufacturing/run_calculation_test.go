package manufacturing_test

import (
	"encoding/json"
	"maps"
	"os"
	"slices"
	"testing"
	"time"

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

func (f *fixture) getTable(run openapi.MrpRun, code string) weeklyTable {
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
			f := newFixture(t, slices.Collect(maps.Keys(example.Input.Items))...)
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

// The expected tables are derived from the rules, week by week. SEAL is used on two levels.
func TestCreateMrpRun_CombinesEveryRuleAcrossTheYearEnd(t *testing.T) {
	f := newFixture(t, "PUMP", "HEAD", "SEAL")
	f.SetTime(time.Date(2026, time.December, 23, 12, 0, 0, 0, time.UTC))
	f.addBomLine("PUMP", "HEAD", 2)
	f.addBomLine("PUMP", "SEAL", 0.5)
	f.addBomLine("HEAD", "SEAL", 1.5)
	f.updateMaterial("PUMP", map[string]any{"lead_time_weeks": 1})
	f.updateMaterial("HEAD", map[string]any{"lead_time_weeks": 1, "safety_stock": 5, "lot_multiple": 25})
	f.updateMaterial("SEAL", map[string]any{"lead_time_weeks": 2, "lot_multiple": 10})
	f.setOnHand("PUMP", 100)
	f.setOnHand("HEAD", 20)
	f.setOnHand("SEAL", 40)
	f.Lead.Post("/plan-lines", apitest.JSON{"type": "mps", "itemCode": "PUMP", "periodKey": "2026-W51", "quantity": 10, "completedQuantity": 4})
	f.addPlanLine("mps", "PUMP", "2027-W01", 15)
	f.addPlanLine("mps", "PUMP", "2027-W02", 21)
	f.addPlanLine("mrp", "HEAD", "2026-W53", 10)

	run := f.createRun()

	// The weeks are 2026-W52, 2026-W53, 2027-W01 and 2027-W02.
	assert.Equal(t, []float64{6, 15, 21, 0}, f.getTable(run, "PUMP").PlannedReleases)
	assert.Equal(t, weeklyTable{
		LowLevelCode: 1, Gross: []float64{12, 30, 42, 0}, Net: []float64{0, 17, 34, 0},
		PlannedReceipts: []float64{0, 25, 50, 0}, ProjectedOnHand: []float64{8, 13, 21, 21}, PlannedReleases: []float64{25, 50, 0, 0},
	}, f.getTable(run, "HEAD"))
	assert.Equal(t, weeklyTable{
		LowLevelCode: 2, Gross: []float64{55.5, 82.5, 10.5, 0}, Net: []float64{15.5, 78, 8.5, 0},
		PlannedReceipts: []float64{20, 80, 10, 0}, ProjectedOnHand: []float64{4.5, 2, 1.5, 1.5}, PlannedReleases: []float64{110, 0, 0, 0},
	}, f.getTable(run, "SEAL"))
	assert.Equal(t, 2, run.LateCount)
}

func TestCreateMrpRun_FollowsTheSingleLevelFormula(t *testing.T) {
	f := newFixture(t, "A", "B")
	f.addBomLine("A", "B", 3)
	f.addPlanLine("mps", "A", getWeekKey(0), 10)

	for onHand, expected := range map[int]float64{0: 30, 12: 18, 30: 0, 99: 0} {
		f.setOnHand("B", onHand)
		assert.Equal(t, []float64{expected}, f.getTable(f.createRun(), "B").Net)
	}
}

func TestCreateMrpRun_CountsSharedStockOnce(t *testing.T) {
	f := newFixture(t, "A", "B", "C")
	f.setOnHand("C", 15)
	for _, code := range []string{"A", "B"} {
		f.addBomLine(code, "C", 1)
		f.addPlanLine("mps", code, getWeekKey(0), 10)
	}

	assert.Equal(t, []float64{5}, f.getTable(f.createRun(), "C").Net)
}

func TestCreateMrpRun_NetsEachLevelButNotTheMasterSchedule(t *testing.T) {
	f := newFixture(t, "A", "B", "C")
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
	f := newFixture(t, "A", "B")
	f.addBomLine("A", "B", json.Number("0.100000000000000000001"))
	f.addPlanLine("mps", "A", getWeekKey(0), 3)
	f.updateMaterial("B", map[string]any{"lot_multiple": "0.25"})

	actual := f.getItem(f.createRun(), "B").Periods[0]

	assert.Equal(t, "0.300000000000000000003", actual.NetRequirement.String())
	assert.Equal(t, "0.5", actual.PlannedRelease.String())
	assert.Equal(t, "0.199999999999999999997", actual.ProjectedOnHand.String())
}

func TestCreateMrpRun_PlansOverdueRemainderInTheCurrentWeek(t *testing.T) {
	f := newFixture(t, "A")
	f.Lead.Post("/plan-lines", apitest.JSON{"type": "mps", "itemCode": "A", "periodKey": getWeekKey(-3), "quantity": 10, "completedQuantity": 4})

	actual := f.getItem(f.createRun(), "A").Periods[0]

	assert.Equal(t, "2027-W10", actual.PeriodKey)
	assert.Equal(t, "6", actual.PlannedRelease.String())
	assert.True(t, actual.IsLate)
}

func TestCreateMrpRun_FlagsReleaseThatFallsBeforeTheCurrentWeek(t *testing.T) {
	f := newFixture(t, "A", "B", "C")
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
	f := newFixture(t, "A", "B", "C")
	f.addBomLine("A", "B", 1)
	f.addBomLine("B", "C", 2)
	f.addPlanLine("mps", "A", getWeekKey(0), 10)
	f.addPlanLine("mrp", "B", getWeekKey(0), 10)

	run := f.createRun()

	assert.Equal(t, []float64{0}, f.getTable(run, "B").Net)
	assert.Equal(t, []float64{20}, f.getTable(run, "C").Net)
}

func TestCreateMrpRun_IgnoresMonthlyPlansAndArchivedSafetyStock(t *testing.T) {
	f := newFixture(t, "A", "OLD")
	f.addPlanLine("sop", "A", "2027-03", 10)
	f.addPlanLine("forecast", "A", "2027-03", 10)
	f.updateMaterial("OLD", map[string]any{"archived": true, "safety_stock": 5})

	assert.Zero(t, f.createRun().ItemCount)
}

func TestCreateMrpRun_RejectsLineBeyondTheHorizon(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(103), 1)
	require.Equal(t, 104, f.createRun().PeriodCount)
	f.Insert(&model.PlanLine{Entity: f.NewEntity(), Type: model.PlanMPS, MaterialID: f.idByCode["A"], PeriodKey: getWeekKey(104), Quantity: decimal.NewFromInt(1)})

	assert.Equal(t, "Planning covers 104 weeks. Move or delete the line of A in 2029-W10.", f.Lead.Post("/mrp-runs", nil).DecodeRefusal().Message)
}

func TestCreateMrpRun_RejectsRequirementAboveTheDigitLimit(t *testing.T) {
	f := newFixture(t, "A", "B")
	f.addBomLine("A", "B", 1e15)
	f.addPlanLine("mps", "A", getWeekKey(0), 1e15)

	assert.Contains(t, f.Lead.Post("/mrp-runs", nil).DecodeRefusal().Message, "B has more than 30 digits")
	assert.Zero(t, f.CountRows(&model.MrpRun{}))
}
