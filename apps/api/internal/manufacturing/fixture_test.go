package manufacturing_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/period"
)

// fixture is a plant whose materials are addressed by code. Its clock is in week 2027-W10.
type fixture struct {
	*apitest.Plant
	idByCode map[string]uuid.UUID
	t        testing.TB
}

// newFixture returns a plant with one material, without stock, for each code.
func newFixture(t testing.TB, codes ...string) *fixture {
	f := &fixture{Plant: apitest.NewPlant(t), idByCode: map[string]uuid.UUID{}, t: t}
	for _, code := range codes {
		material := model.Material{Entity: f.NewEntity(), Code: code, Name: "Part " + code, Unit: "pcs", LotMultiple: decimal.NewFromInt(1)}
		f.Insert(&material, &model.StockLevel{MaterialID: material.ID})
		f.idByCode[code] = material.ID
	}
	return f
}

func (f *fixture) setOnHand(code string, onHand int) {
	require.NoError(f.t, f.DB.Model(&model.StockLevel{MaterialID: f.idByCode[code]}).Update("on_hand", onHand).Error)
}

func (f *fixture) updateMaterial(code string, columns map[string]any) {
	require.NoError(f.t, f.DB.Table("materials").Where("id = ?", f.idByCode[code]).Updates(columns).Error)
}

func (f *fixture) postBomLine(parentCode, childCode string, qtyPer any) apitest.Response {
	return f.Lead.Post("/bom-lines", apitest.JSON{"parentItemCode": parentCode, "childItemCode": childCode, "qtyPer": qtyPer})
}

func (f *fixture) addBomLine(parentCode, childCode string, qtyPer any) openapi.BomLine {
	return apitest.Decode[openapi.BomLine](f.postBomLine(parentCode, childCode, qtyPer))
}

func (f *fixture) postPlanLine(planType, code, periodKey string, quantity any) apitest.Response {
	return f.Lead.Post("/plan-lines", apitest.JSON{"type": planType, "itemCode": code, "periodKey": periodKey, "quantity": quantity})
}

func (f *fixture) addPlanLine(planType, code, periodKey string, quantity any) openapi.PlanLine {
	return apitest.Decode[openapi.PlanLine](f.postPlanLine(planType, code, periodKey, quantity))
}

func (f *fixture) createRun() openapi.MrpRun {
	return apitest.Decode[openapi.MrpRun](f.Lead.Post("/mrp-runs", nil))
}

func (f *fixture) buildItemPath(run openapi.MrpRun, code string) string {
	return fmt.Sprintf("/mrp-runs/%s/items/%s", run.ID, f.idByCode[code])
}

func (f *fixture) getItem(run openapi.MrpRun, code string) openapi.MrpItemDetail {
	return apitest.Decode[openapi.MrpItemDetail](f.Member.Get(f.buildItemPath(run, code)))
}

// getWeekKey returns the key of the week that is weekOffset weeks from the current one.
func getWeekKey(weekOffset int) string {
	return period.FromDate(period.Week, apitest.Today).Add(weekOffset).String()
}

func expectForPlanners(status int) apitest.Statuses {
	return apitest.Statuses{Member: 403, Lead: status, Head: status, Manager: status, Admin: status}
}

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}
