package manufacturing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

// newRoleFixture returns a plant with material A and one material named after each role.
func newRoleFixture(t *testing.T) *fixture {
	return newFixture(t, "A", "member", "lead", "head", "manager", "admin")
}

func TestListPlanLines_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/plan-lines")
	})
}

func TestGetPlanLine_Roles(t *testing.T) {
	f := newFixture(t, "A")
	line := f.addPlanLine("sop", "A", "2027-03", 1)
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/plan-lines/" + line.ID.String())
	})
}

func TestCreatePlanLine_Roles(t *testing.T) {
	f := newRoleFixture(t)
	f.RunForEachRole(t, expectForPlanners(201), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/plan-lines", apitest.JSON{"type": "sop", "itemCode": string(caller.User.Role), "periodKey": "2027-03", "quantity": 1})
	})
}

func TestUpdatePlanLine_Roles(t *testing.T) {
	f := newRoleFixture(t)
	f.RunForEachRole(t, expectForPlanners(200), func(caller *apitest.Client) apitest.Response {
		line := f.addPlanLine("sop", string(caller.User.Role), "2027-03", 1)
		return caller.Patch("/plan-lines/"+line.ID.String(), apitest.JSON{"version": 1, "quantity": 2})
	})
}

func TestDeletePlanLine_Roles(t *testing.T) {
	f := newRoleFixture(t)
	f.RunForEachRole(t, expectForPlanners(204), func(caller *apitest.Client) apitest.Response {
		return caller.Delete("/plan-lines/" + f.addPlanLine("sop", string(caller.User.Role), "2027-03", 1).ID.String())
	})
}

func TestListBomProducts_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/bom-products")
	})
}

func TestListBomLines_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/bom-lines")
	})
}

func TestGetBomLine_Roles(t *testing.T) {
	f := newFixture(t, "A", "B")
	line := f.addBomLine("A", "B", 1)
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/bom-lines/" + line.ID.String())
	})
}

func TestCreateBomLine_Roles(t *testing.T) {
	f := newRoleFixture(t)
	f.RunForEachRole(t, expectForPlanners(201), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/bom-lines", apitest.JSON{"parentItemCode": "A", "childItemCode": string(caller.User.Role), "qtyPer": 1})
	})
}

func TestUpdateBomLine_Roles(t *testing.T) {
	f := newRoleFixture(t)
	f.RunForEachRole(t, expectForPlanners(200), func(caller *apitest.Client) apitest.Response {
		line := f.addBomLine("A", string(caller.User.Role), 1)
		return caller.Patch("/bom-lines/"+line.ID.String(), apitest.JSON{"version": 1, "qtyPer": 2})
	})
}

func TestDeleteBomLine_Roles(t *testing.T) {
	f := newRoleFixture(t)
	f.RunForEachRole(t, expectForPlanners(204), func(caller *apitest.Client) apitest.Response {
		return caller.Delete("/bom-lines/" + f.addBomLine("A", string(caller.User.Role), 1).ID.String())
	})
}

func TestListMrpRuns_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/mrp-runs")
	})
}

func TestCreateMrpRun_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForPlanners(201), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/mrp-runs", nil)
	})
}

func TestGetMrpRun_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(0), 1)
	run := f.createRun()
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/mrp-runs/" + run.ID.String())
	})
}

func TestListMrpItems_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(0), 1)
	run := f.createRun()
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/mrp-runs/" + run.ID.String() + "/items")
	})
}

func TestGetMrpItem_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(0), 1)
	run := f.createRun()
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get(f.buildItemPath(run, "A"))
	})
}

func TestListMrpDemands_Roles(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("mps", "A", getWeekKey(0), 1)
	run := f.createRun()
	f.RunForEachRole(t, apitest.ExpectForAll(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get(f.buildItemPath(run, "A") + "/demands")
	})
}

func TestGetPlanLine_OffersActionsOnlyToPlanners(t *testing.T) {
	f := newFixture(t, "A")
	line := f.addPlanLine("sop", "A", "2027-03", 1)

	assert.Equal(t, []openapi.PlanLineAction{"edit", "delete"}, line.AllowedActions)
	assert.Empty(t, apitest.Decode[openapi.PlanLine](f.Member.Get("/plan-lines/"+line.ID.String())).AllowedActions)
}

func TestPlanningData_IsHiddenFromAnotherOrganisation(t *testing.T) {
	f := newFixture(t, "A", "B")
	planPath := "/plan-lines/" + f.addPlanLine("mps", "A", getWeekKey(0), 1).ID.String()
	bomPath := "/bom-lines/" + f.addBomLine("A", "B", 1).ID.String()
	run := f.createRun()
	runPath := "/mrp-runs/" + run.ID.String()
	foreignAdmin := f.AddOrganisation().Admin

	for _, path := range []string{planPath, bomPath, runPath, runPath + "/items", f.buildItemPath(run, "B"), f.buildItemPath(run, "B") + "/demands"} {
		assert.Equal(t, 404, foreignAdmin.Get(path).Status, path)
	}
	for _, path := range []string{planPath, bomPath} {
		assert.Equal(t, 404, foreignAdmin.Patch(path, apitest.JSON{"version": 1}).Status, path)
		assert.Equal(t, 404, foreignAdmin.Delete(path).Status, path)
	}
	for _, path := range []string{"/plan-lines", "/bom-lines", "/bom-products", "/mrp-runs"} {
		assert.JSONEq(t, `{"items": []}`, string(foreignAdmin.Get(path).Body), path)
	}
	assert.Equal(t, 400, foreignAdmin.Post("/bom-lines", apitest.JSON{"parentItemCode": "B", "childItemCode": "A", "qtyPer": 1}).Status)
	assert.Zero(t, apitest.Decode[openapi.MrpRun](foreignAdmin.Post("/mrp-runs", nil)).ItemCount)
}
