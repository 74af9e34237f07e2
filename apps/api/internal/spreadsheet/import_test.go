package spreadsheet_test

import (
	"fmt"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

var plannerStatuses = apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}

func TestImportSpreadsheet_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, plannerStatuses, func(caller *apitest.Client) apitest.Response {
		return sendFile(caller, "materials", "code,name\nA,Valve", nil)
	})
}

func TestGetImportSample_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, plannerStatuses, func(caller *apitest.Client) apitest.Response {
		return caller.Get("/imports/materials/sample")
	})
}

func TestGetImportSample_ImportsWithEveryFieldMapped(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, importType := range []string{"materials", "bom-lines", "sales-orders", "plan-lines"} {
		result := importFile(t, plant, importType, string(plant.Lead.Get("/imports/"+importType+"/sample").Body))
		assert.Equal(t, result.RowCount, result.NewCount, importType)
		for _, field := range result.Fields {
			assert.NotNil(t, field.ColumnIndex, field.Key)
		}
	}
}

func TestImportSpreadsheet_PreviewDescribesFileAndStoresNothing(t *testing.T) {
	plant := newPlantWithItems(t)
	result := previewFile(t, plant, "materials", "Description,Part no.\nValve,a\nBig housing,B\nBolt,D\nBolt,D\n", nil)

	assert.Equal(t, openapi.ImportColumn{Index: 1, Header: "Part no.", Samples: []string{"a", "B", "D"}}, result.Columns[1])
	assert.Equal(t, openapi.ImportField{Key: "code", Label: "Code", Required: true, ColumnIndex: new(1)}, result.Fields[0])
	assert.Equal(t, []int{1, 1, 1, 1}, []int{result.NewCount, result.ChangedCount, result.UnchangedCount, result.DuplicateCount})
	assert.True(t, result.CanCommit)
	assert.False(t, result.IsCommitted)
	assert.Equal(t, 3, plant.CountRows(&model.Material{}))
}

func TestImportSpreadsheet_PreviewPublishesNoEvent(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Listen()
	subscription := plant.Events.Subscribe(plant.Organisation.ID, plant.Lead.User.ID)
	defer subscription.Close()

	previewFile(t, plant, "materials", "code,name\nA,Valve", nil)
	plant.Admin.Post("/departments", apitest.JSON{"name": "Paint shop"})

	<-subscription.Changed
	assert.Equal(t, []string{"Departments"}, subscription.TakeTags())
}

func TestImportSpreadsheet_OneBadRowStoresNothing(t *testing.T) {
	plant := apitest.NewPlant(t)
	refusal := sendFile(plant.Lead, "materials", "code,name,Stock\nA,Valve,1\n\nB,Seal,2.5\n", nil).DecodeRefusal()

	assert.Equal(t, "Nothing was imported. Row 4, column “Stock”: Enter a whole number from 0 to 1,000,000,000.", refusal.Message)
	assert.Contains(t, refusal.Fields, "rows.4.openingStock")
	assert.Zero(t, plant.CountRows(&model.Material{}))
}

func TestImportSpreadsheet_SecondImportChangesNothing(t *testing.T) {
	plant := apitest.NewPlant(t)
	const content = "code,name,openingStock,barcodes,safetyStock\nA,Valve,5,\"x-2, 036000291452\",1.50\n"
	importFile(t, plant, "materials", content)
	const stateQuery = "SELECT xmin::text FROM materials UNION ALL SELECT xmin::text FROM stock_levels UNION ALL SELECT id::text FROM audit_entries"
	expected := queryTexts(t, plant, stateQuery)

	assert.Equal(t, 1, importFile(t, plant, "materials", content).UnchangedCount)
	assert.Equal(t, expected, queryTexts(t, plant, stateQuery))
}

func TestImportSpreadsheet_ConcurrentRetriesBookOpeningStockOnce(t *testing.T) {
	plant := apitest.NewPlant(t)
	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, sendFile(plant.Lead, "materials", "code,name,stock\nA,Valve,5", nil).Status)
		})
	}
	requests.Wait()
	assert.Equal(t, 5, findMaterial(t, plant, "A").OnHand)
	assert.Equal(t, 1, plant.CountRows(&model.StockMove{}))
}

func TestImportSpreadsheet_BooksOpeningStockOnlyWithoutMoves(t *testing.T) {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name,stock\nA,Valve,5\nB,Seal,")
	result := importFile(t, plant, "materials", "code,name,stock\nA,Valve,9\nB,Seal,7")

	assert.Equal(t, 5, findMaterial(t, plant, "A").OnHand)
	assert.Equal(t, 7, findMaterial(t, plant, "B").OnHand)
	assert.Len(t, result.Notices, 1)
}

func TestImportSpreadsheet_BlankCellKeepsStoredValue(t *testing.T) {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name,unit\nA,Cord,m")
	importFile(t, plant, "materials", "code,name,unit\nA,Red cord,")
	assert.Equal(t, "m", findMaterial(t, plant, "A").Unit)
}

func TestImportSpreadsheet_IgnoresInvisibleTextDifferences(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Lead.Post("/materials", apitest.JSON{"code": "A", "name": "Düse\u00a0M4"})
	assert.Equal(t, 1, importFile(t, plant, "materials", "code,name\nA,Du\u0308se M4").UnchangedCount)
}

func TestImportSpreadsheet_RecordsHistoryOfChangedFields(t *testing.T) {
	plant := newPlantWithItems(t)
	importFile(t, plant, "materials", "code,name\nA,Ball valve")
	actual := queryTexts(t, plant, "SELECT concat_ws('|', field, before, after) FROM audit_entries WHERE action = 'updated'")
	assert.Equal(t, []string{"name|Valve|Ball valve"}, actual)
}

func TestImportSpreadsheet_AddsBarcodesToStoredOnes(t *testing.T) {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name,barcode\nA,Valve,036000291452")
	importFile(t, plant, "materials", "code,name,barcode\nA,Valve,0036000291452; X-1")
	assert.Equal(t, []string{"036000291452", "X-1"}, findMaterial(t, plant, "A").Barcodes)
}

func joinBarcodes(barcodeCount int) string {
	barcodes := make([]string, barcodeCount)
	for index := range barcodes {
		barcodes[index] = fmt.Sprint("X-", index)
	}
	return strings.Join(barcodes, "|")
}

// buildUncalculatedWorkbook returns a file as scripts write it: its formula has no stored result.
func buildUncalculatedWorkbook(t *testing.T) string {
	workbook := excelize.NewFile()
	stream, err := workbook.NewStreamWriter("Sheet1")
	require.NoError(t, err)
	require.NoError(t, stream.SetRow("A1", []any{"code", "name", "safetyStock"}))
	require.NoError(t, stream.SetRow("A2", []any{"D", "Bolt", excelize.Cell{Formula: "2*5"}}))
	require.NoError(t, stream.Flush())
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestImportSpreadsheet_NamesRowAndFieldOfEachIssue(t *testing.T) {
	plant := newPlantWithItems(t)
	importFile(t, plant, "materials", "code,name,barcode,archived\nOLD,Old seal,036000291452,yes")
	importFile(t, plant, "bom-lines", "parent,child,qty\nA,B,1")
	const orderHeader, planHeader = "number,customer,itemCode,quantity,dueDate,status\n", "type,itemCode,periodKey,quantity,completed\n"
	importFile(t, plant, "sales-orders", orderHeader+"S1,Acme,A,1,2027-03-20,shipped")

	for name, testCase := range map[string]struct{ importType, content, expectedField, expectedMessage string }{
		"blank name":           {"materials", "code,name\nD,", "name", "required"},
		"long name":            {"materials", "code,name\nD," + strings.Repeat("x", 201), "name", "200"},
		"formula error":        {"materials", "code,name\nD,#REF!", "name", "formula error"},
		"rounded barcode":      {"materials", "code,name,ean\nD,Bolt,4.01E+12", "barcodes", "rounded"},
		"UPC without its zero": {"materials", "code,name,upc\nD,Bolt,12345678905", "barcodes", "012345678905"},
		"51st barcode":         {"materials", "code,name,ean\nOLD,Old seal," + joinBarcodes(50), "barcodes", "at most 50"},
		"uncalculated formula": {"materials", buildUncalculatedWorkbook(t), "safetyStock", "no result"},
		"barcode of another":   {"materials", "code,name,ean\nD,Bolt,0036000291452", "barcodes", "belongs to OLD"},
		"unknown item":         {"bom-lines", "parent,child,qty\nA,Z,1", "childItemCode", "No material"},
		"archived item":        {"bom-lines", "parent,child,qty\nA,OLD,1", "childItemCode", "archived"},
		"zero quantity":        {"bom-lines", "parent,child,qty\nA,C,0", "qtyPer", "above 0"},
		"cycle":                {"bom-lines", "parent,child,qty\nB,A,1", "childItemCode", "B → A → B"},
		"self-reference":       {"bom-lines", "parent,child,qty\nA,a,1", "childItemCode", "A → A"},
		"impossible date":      {"sales-orders", orderHeader + "S2,Acme,A,1,2027-02-30", "dueDate", "Enter a date"},
		"reopened order":       {"sales-orders", orderHeader + "S1,Acme,A,1,2027-03-20,open", "status", "cannot go back"},
		"edited shipped order": {"sales-orders", orderHeader + "S1,Acme,A,2,2027-03-20", "quantity", "Only open"},
		"month in MPS":         {"plan-lines", planHeader + "mps,A,2027-03,1", "periodKey", "Enter a week"},
		"week past horizon":    {"plan-lines", planHeader + "mps,A,2030-W01,1", "periodKey", "104"},
		"completed forecast":   {"plan-lines", planHeader + "forecast,A,2027-03,5,1", "completedQuantity", "Only MPS"},
	} {
		t.Run(name, func(t *testing.T) {
			issues := previewFile(t, plant, testCase.importType, testCase.content, nil).Issues
			require.Len(t, issues, 1)
			assert.Equal(t, new(2), issues[0].Row)
			assert.Equal(t, &testCase.expectedField, issues[0].Field)
			assert.Contains(t, issues[0].Message, testCase.expectedMessage)
		})
	}
}

func TestImportSpreadsheet_RefusesCycleWithinFile(t *testing.T) {
	plant := newPlantWithItems(t)
	refusal := sendFile(plant.Lead, "bom-lines", "parent,child,qty\nA,B,1\nB,C,1\nC,A,1", nil).DecodeRefusal()
	assert.Equal(t, apperror.BomCycle, refusal.Code)
	assert.Zero(t, plant.CountRows(&model.BomLine{}))
}

func TestImportSpreadsheet_IgnoresAnotherOrganisationsMaterials(t *testing.T) {
	foreignPlant := newPlantWithItems(t).AddOrganisation()
	assert.Equal(t, []int{2}, previewFile(t, foreignPlant, "bom-lines", "parent,child,qty\nA,B,1", nil).IssueRows)
	assert.Equal(t, 1, importFile(t, foreignPlant, "materials", "code,name\nA,Other valve").NewCount)
}

func TestImportSpreadsheet_ReadsDecimalCommaAndLeadingZeros(t *testing.T) {
	plant := newPlantWithItems(t)
	importFile(t, plant, "materials", "\ufeffcode;name\n0012;Bolt\n12;Nut")
	importFile(t, plant, "bom-lines", "parentItemCode;childItemCode;qtyPer\nA;0012;4,25")
	actual := queryTexts(t, plant, "SELECT code || ' ' || qty_per FROM bom_lines JOIN materials ON materials.id = child_material_id")
	assert.Equal(t, []string{"0012 4.25"}, actual)
}

func TestImportSpreadsheet_AsksAboutAmbiguityAndAppliesAnswer(t *testing.T) {
	plant := newPlantWithItems(t)
	for _, testCase := range []struct{ option, row, choice, expected string }{
		{"decimalSeparator", "S1;Acme;A;1,250;2027-03-20", "comma", "Acme 1.25 2027-03-20"},
		{"decimalSeparator", "S1;Acme;A;1,250;2027-03-20", "point", "Acme 1250 2027-03-20"},
		{"dateOrder", "S1;Acme;A;1;03/04/2027", "dmy", "Acme 1 2027-04-03"},
		{"dateOrder", "S1;Acme;A;1;03/04/2027", "mdy", "Acme 1 2027-03-04"},
		{"encoding", "S1;M\xfcller;A;1;2027-03-20", "windows-1252", "Müller 1 2027-03-20"},
	} {
		t.Run(testCase.choice, func(t *testing.T) {
			content := "number;customer;itemCode;quantity;dueDate\n" + testCase.row
			ambiguities := previewFile(t, plant, "sales-orders", content, nil).Ambiguities
			require.Len(t, ambiguities, 1)
			assert.EqualValues(t, testCase.option, ambiguities[0].Option)
			assert.Contains(t, sendFile(plant.Lead, "sales-orders", content, nil).DecodeRefusal().Fields, testCase.option)

			sendFile(plant.Lead, "sales-orders", content, formFields{testCase.option: testCase.choice})
			actual := queryTexts(t, plant, "SELECT concat_ws(' ', customer, quantity, due_date) FROM sales_orders")
			assert.Equal(t, []string{testCase.expected}, actual)
		})
	}
}

func TestImportSpreadsheet_ConvertsDateToPeriodOfPlanType(t *testing.T) {
	plant := newPlantWithItems(t)
	for _, planType := range []string{"forecast", "mps"} {
		sendFile(plant.Lead, "plan-lines", "item,date,qty\nA,2027-03-10,5", formFields{"planType": planType})
	}
	assert.Equal(t, []string{"2027-03", "2027-W10"}, queryTexts(t, plant, "SELECT period_key FROM plan_lines ORDER BY type"))
}

func TestImportSpreadsheet_RefusesDifferentDatesOfOnePeriod(t *testing.T) {
	plant := newPlantWithItems(t)
	content := "item,date,qty\nA,2027-03-01,100\nB,2027-03-01,100\nB,2027-03-01,100\nA,2027-03-08,100"

	issues := previewFile(t, plant, "plan-lines", content, formFields{"planType": "forecast"}).Issues

	require.Len(t, issues, 1)
	assert.Equal(t, new(5), issues[0].Row)
	assert.Contains(t, issues[0].Message, "Row 2")
}

func TestImportSpreadsheet_AsksForColumnOfUnmatchedOrRepeatedHeader(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, content := range []string{"code,Bezeichnung\nA,Ventil", "code,name,name\nA,Valve,Ventil"} {
		issues := previewFile(t, plant, "materials", content, nil).Issues
		require.Len(t, issues, 1)
		assert.Equal(t, new("name"), issues[0].Field)
	}
}

func TestImportSpreadsheet_RefusesInvalidOptions(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, fields := range []formFields{
		{"mapping": "code"}, {"mapping": `{"colour":1}`}, {"mapping": `{"code":9,"name":{}}`}, {"excludedRows": "two"},
		{"encoding": "ebcdic"}, {"dateOrder": "dym"}, {"headerRow": "40"}, {"planType": "budget"},
	} {
		assert.Equal(t, http.StatusBadRequest, sendFile(plant.Lead, "materials", "code,name\nA,Valve", fields).Status, fields)
	}
}

func TestImportSpreadsheet_RefusesFileAboveSizeLimit(t *testing.T) {
	plant := apitest.NewPlant(t)
	response := sendFile(plant.Lead, "materials", strings.Repeat("x", 20<<20+1), nil)
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	assert.Contains(t, response.DecodeRefusal().Message, "20 MB")
}

func TestImportSpreadsheet_ImportsRoverPartsListThroughMapping(t *testing.T) {
	content, err := os.ReadFile("../../../../tests/fixtures/open-source-rover/parts_list.csv")
	require.NoError(t, err)
	plant := apitest.NewPlant(t)
	fields := formFields{"mapping": `{"code":"part #","name":3}`}

	// Part 1116-0024-0040 has two long names, and part 1120-0002-0072 repeats with one.
	assert.Equal(t, []int{19, 47}, previewFile(t, plant, "materials", string(content), fields).IssueRows)

	fields["excludedRows"] = "47"
	result := apitest.Decode[openapi.ImportResult](sendFile(plant.Lead, "materials", string(content), fields))
	assert.Equal(t, []int{58, 1, 1}, []int{result.NewCount, result.DuplicateCount, result.ExcludedCount})
	assert.Equal(t, "1310 Series Hyper Hub (8mm REX™ Bore)", findMaterial(t, plant, "1310-0016-4008").Name)
}
