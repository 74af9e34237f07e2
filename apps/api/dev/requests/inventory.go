package requests

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
)

const (
	productCode    = "MAT-00000"
	importRowCount = 20
)

var inventoryEntries = map[string]Entry{
	"listMaterials":       buildBareEntry(member),
	"listMaterialChanges": buildBareEntry(member),
	"getMaterial":         buildRowEntry(member, "materials"),
	"createMaterial": {lead, func(f *fixture) Request {
		return Request{Body: Values{"code": f.generateName(), "name": f.generateName(), "barcodes": []any{f.generateName()}, "openingStock": 10}}
	}},
	"updateMaterial": buildVersionedEntry(lead, "createMaterial", Values{"location": "Rack 1"}),

	"listStockMoves": buildBareEntry(member),
	"createStockMove": {member, func(f *fixture) Request {
		return Request{Body: Values{"clientId": uuid.NewString(), "materialId": f.getFirstID("materials"), "direction": "in", "quantity": 1}}
	}},
	"createStockCount": buildTargetEntry(lead, "createMaterial", Values{"countedQuantity": 8, "onHand": 10, "comment": "Annual count"}),

	"listSalesOrders": buildBareEntry(member),
	"getSalesOrder":   buildRowEntry(member, "sales_orders"),
	"createSalesOrder": {lead, func(f *fixture) Request {
		return Request{Body: Values{"number": f.generateName(), "customer": f.generateName(), "itemCode": productCode, "quantity": 5, "dueDate": f.formatDate(30)}}
	}},
	"updateSalesOrder":     buildVersionedEntry(lead, "createSalesOrder", Values{"quantity": 6}),
	"transitionSalesOrder": buildVersionedEntry(lead, "createSalesOrder", Values{"state": "shipped"}),

	"listPlanLines": buildBareEntry(member),
	"getPlanLine":   buildRowEntry(member, "plan_lines"),
	"createPlanLine": {lead, func(f *fixture) Request {
		year, week := f.Plant.Now.AddDate(0, 0, 28).ISOWeek()
		return Request{Body: Values{"type": "mps", "itemCode": f.run("createMaterial")["code"], "periodKey": fmt.Sprintf("%d-W%02d", year, week), "quantity": 5}}
	}},
	"updatePlanLine": buildVersionedEntry(lead, "createPlanLine", Values{"quantity": 6}),
	"deletePlanLine": buildTargetEntry(lead, "createPlanLine", nil),

	"listBomProducts": buildBareEntry(member),
	"listBomLines":    buildBareEntry(member),
	"getBomLine":      buildRowEntry(member, "bom_lines"),
	"createBomLine": {lead, func(f *fixture) Request {
		return Request{Body: Values{"parentItemCode": productCode, "childItemCode": f.run("createMaterial")["code"], "qtyPer": 2}}
	}},
	"updateBomLine": buildVersionedEntry(lead, "createBomLine", Values{"qtyPer": 3}),
	"deleteBomLine": buildTargetEntry(lead, "createBomLine", nil),

	"createMrpRun":   buildBareEntry(lead),
	"listMrpRuns":    buildBareEntry(member),
	"getMrpRun":      {member, buildRunRequest},
	"listMrpItems":   {member, buildRunRequest},
	"getMrpItem":     {member, buildRunItemRequest},
	"listMrpDemands": {member, buildRunItemRequest},

	"getImportSample": {lead, func(*fixture) Request { return Request{Path: Values{"importType": "materials"}} }},
	"importSpreadsheet": {lead, func(f *fixture) Request {
		lines := []string{"code,name,openingStock"}
		for range importRowCount {
			lines = append(lines, f.generateName()+",Imported part,5")
		}
		return Request{Path: Values{"importType": "materials"}, Body: Values{}, File: &File{Name: "materials.csv", Content: strings.Join(lines, "\n")}}
	}},
	"exportSpreadsheet": {lead, func(f *fixture) Request {
		return Request{Path: Values{"resourceType": "quality-records"}, Query: Values{"outputId": f.getFirstID("outputs")}}
	}},
}

func buildRunRequest(f *fixture) Request {
	run := getFirstElement(f.run("listMrpRuns")["items"])
	if run == nil {
		run = f.run("createMrpRun")
	}
	return Request{Path: selectResource(run)}
}

// buildRunItemRequest selects the first assembly, which has a parent and components.
func buildRunItemRequest(f *fixture) Request {
	request := buildRunRequest(f)
	request.Path["materialId"] = f.Plant.GetID("materials", f.Plant.MaterialCount/20).String()
	return request
}
