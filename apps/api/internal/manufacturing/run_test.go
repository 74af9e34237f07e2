package manufacturing_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (f *fixture) getStaleReason(run openapi.MrpRun) string {
	current := apitest.Decode[openapi.MrpRun](f.Member.Get("/mrp-runs/" + run.ID.String()))
	require.Equal(f.t, current.IsStale, current.StaleReason != nil)
	if !current.IsStale {
		return ""
	}
	return string(*current.StaleReason)
}

func TestCreateMrpRun_SerializesConcurrentRunsAndKeepsFive(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(0), 1)
	var group sync.WaitGroup
	for range 7 {
		group.Go(func() { assert.Equal(t, 201, f.Lead.Post("/mrp-runs", nil).Status) })
	}
	group.Wait()

	runs := apitest.Decode[openapi.MrpRunPage](f.Member.Get("/mrp-runs")).Items

	assert.Equal(t, []int{7, 6, 5, 4, 3}, mapItems(runs, func(run openapi.MrpRun) int { return run.Number }))
	assert.Equal(t, "Test lead", runs[0].CreatedBy.DisplayName)
	assert.Equal(t, 5, f.CountRows(&model.MrpRunItem{}))
}

func TestGetMrpRun_NamesTheInputThatChanged(t *testing.T) {
	f := newFixture(t, "A", "B", "C", "UNPLANNED")
	bomPath := "/bom-lines/" + f.addBomLine("A", "B", 1).ID.String()
	planPath := "/plan-lines/" + f.addPlanLine("mps", "A", getWeekKey(1), 1).ID.String()

	for _, step := range []struct {
		name, expected string
		change         func()
	}{
		{"stock", "stock", func() { f.setOnHand("B", 4) }},
		{"reversed move", "", func() { f.setOnHand("B", 5); f.setOnHand("B", 4) }},
		{"unplanned stock", "", func() { f.setOnHand("UNPLANNED", 4) }},
		{"name", "", func() { f.updateMaterial("B", map[string]any{"name": "Bolt"}) }},
		{"forecast", "", func() { f.addPlanLine("forecast", "A", "2027-03", 1) }},
		{"lead time", "material", func() { f.updateMaterial("B", map[string]any{"lead_time_weeks": 1}) }},
		{"new safety stock", "material", func() { f.updateMaterial("UNPLANNED", map[string]any{"safety_stock": 1}) }},
		{"BOM insert", "bom", func() { f.addBomLine("A", "C", 1) }},
		{"BOM update", "bom", func() { f.Lead.Patch(bomPath, apitest.JSON{"version": 1, "qtyPer": 2}) }},
		{"BOM delete", "bom", func() { f.Lead.Delete(bomPath) }},
		{"plan insert", "plan", func() { f.addPlanLine("mrp", "C", getWeekKey(0), 1) }},
		{"plan update", "plan", func() { f.Lead.Patch(planPath, apitest.JSON{"version": 1, "quantity": 2}) }},
		{"plan delete", "plan", func() { f.Lead.Delete(planPath) }},
		{"next week", "week", func() { f.FakeClock.Advance(7 * 24 * time.Hour) }},
		{"later run", "superseded", func() { f.createRun() }},
	} {
		run := f.createRun()
		require.False(t, run.IsStale, step.name)
		step.change()
		assert.Equal(t, step.expected, f.getStaleReason(run), step.name)
	}
}

func TestGetMrpRun_DetectsAWriteThatCommitsAfterTheRun(t *testing.T) {
	f := newFixture(t, "A", "B")
	f.addBomLine("A", "B", 1)

	for expected, statement := range map[string]string{"stock": "UPDATE stock_levels SET on_hand = 9", "bom": "UPDATE bom_lines SET qty_per = 9"} {
		tx := f.DB.Begin()
		require.NoError(t, tx.Exec(statement).Error)
		run := f.createRun()
		require.NoError(t, tx.Commit().Error)
		assert.Equal(t, expected, f.getStaleReason(run))
	}
}

func TestGetMrpRun_IsStaleAfterRestoreIntoAnotherCluster(t *testing.T) {
	f := newFixture(t, "A", "B")
	f.addBomLine("A", "B", 1)
	run := f.createRun()
	require.NoError(t, f.DB.Exec("UPDATE mrp_runs SET input_snapshot = '900000000000:900000000000:'").Error)

	f.setOnHand("B", 4)

	assert.Equal(t, "stock", f.getStaleReason(run))
}

func TestListMrpItems_PagesShortagesByFirstRelease(t *testing.T) {
	f := newFixture(t, "A", "BOLT", "CASTING", "STOCKED")
	for _, code := range []string{"BOLT", "CASTING", "STOCKED"} {
		f.addBomLine("A", code, 1)
	}
	f.addPlanLine("mps", "A", getWeekKey(2), 5)
	f.updateMaterial("CASTING", map[string]any{"lead_time_weeks": 3})
	f.setOnHand("STOCKED", 5)
	run := f.createRun()
	listItems := func(query string) ([]string, *string) {
		page := apitest.Decode[openapi.MrpItemPage](f.Member.Get(fmt.Sprintf("/mrp-runs/%s/items?%s", run.ID, query)))
		return mapItems(page.Items, func(item openapi.MrpItem) string { return item.ItemCode }), page.NextCursor
	}

	_, cursor := listItems("isShort=true&limit=1")

	require.NotNil(t, cursor)
	assert.Equal(t, 2, run.ShortageCount)
	for query, expected := range map[string][]string{
		"":                               {"CASTING", "A", "BOLT", "STOCKED"},
		"isShort=true":                   {"CASTING", "BOLT"},
		"isShort=true&cursor=" + *cursor: {"BOLT"},
		"isLate=true":                    {"CASTING"},
		"query=olt":                      {"BOLT"},
	} {
		actual, _ := listItems(query)
		assert.Equal(t, expected, actual, query)
	}
}

func TestListMrpItems_SearchesTheCurrentName(t *testing.T) {
	f := newFixture(t, "A", "UNPLANNED")
	f.addPlanLine("mps", "A", getWeekKey(0), 1)
	run := f.createRun()
	for _, code := range []string{"A", "UNPLANNED"} {
		f.updateMaterial(code, map[string]any{"name": "Valve"})
	}

	page := apitest.Decode[openapi.MrpItemPage](f.Member.Get("/mrp-runs/" + run.ID.String() + "/items?query=valve"))

	assert.Equal(t, []string{"A"}, mapItems(page.Items, func(item openapi.MrpItem) string { return item.ItemCode }))
}

func TestGetMrpItem_ExplainsDemandAsTheRunReadIt(t *testing.T) {
	f := newFixture(t, "BRACKET", "BASE", "IDLE", "CLAMP", "HANDLE")
	bracketLine := f.addBomLine("BRACKET", "CLAMP", 4)
	f.addBomLine("BRACKET", "BASE", 1)
	f.addBomLine("BASE", "CLAMP", 1)
	f.addBomLine("IDLE", "CLAMP", 1)
	f.addBomLine("CLAMP", "HANDLE", 2)
	f.updateMaterial("BASE", map[string]any{"lead_time_weeks": 1})
	f.setOnHand("HANDLE", 40)
	f.addPlanLine("mps", "BRACKET", "2027-W12", 50)
	run := f.createRun()
	f.Lead.Delete("/bom-lines/" + bracketLine.ID.String())

	actual := f.getItem(run, "CLAMP")

	assert.Equal(t, []string{"BASE 1 50 [{50 2027-W11 50}]", "BRACKET 4 200 [{50 2027-W12 200}]"}, mapItems(actual.Demands.Items, func(demand openapi.MrpDemand) string {
		return fmt.Sprintf("%s %s %s %v", demand.Parent.ItemCode, demand.QtyPer, demand.TotalQuantity, demand.Periods)
	}))
	assert.Equal(t, []string{"HANDLE 2 40"}, mapItems(actual.Components, func(component openapi.MrpComponent) string {
		return fmt.Sprintf("%s %s %d", component.Item.ItemCode, component.QtyPer, component.Item.OnHand)
	}))
	assert.Equal(t, new("2027-W11"), actual.Item.FirstReleasePeriodKey)
	assert.Equal(t, "250", actual.Item.TotalNetRequirement.String())
}

func TestListMrpDemands_ContinuesFromTheItemDetail(t *testing.T) {
	codes := buildCodes(31)
	f := newFixture(t, append(codes, "SCREW")...)
	for _, code := range codes {
		f.addBomLine(code, "SCREW", 1)
		f.addPlanLine("mps", code, getWeekKey(0), 1)
	}
	run := f.createRun()
	cursor := f.getItem(run, "SCREW").Demands.NextCursor
	require.NotNil(t, cursor)

	actual := apitest.Decode[openapi.MrpDemandPage](f.Member.Get(f.buildItemPath(run, "SCREW") + "/demands?cursor=" + *cursor))

	assert.Equal(t, []string{"P30"}, mapItems(actual.Items, func(demand openapi.MrpDemand) string { return demand.Parent.ItemCode }))
}

func TestCreateMrpRun_RefusesWhileAnotherRunHoldsTheLock(t *testing.T) {
	f := newFixture(t)
	tx := f.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE mrp_runs IN SHARE ROW EXCLUSIVE MODE").Error)

	assert.Equal(t, "MRP is already running. Try again in a moment.", f.Lead.Post("/mrp-runs", nil).DecodeRefusal().Message)
}
