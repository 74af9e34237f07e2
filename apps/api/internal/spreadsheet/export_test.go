package spreadsheet_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"rondel/internal/apitest"
	"rondel/internal/model"
)

var queryExportTypes = []string{
	"materials", "bom-lines", "sales-orders", "plan-lines", "quality-records", "stock-moves", "actuals", "changes", "topics",
}

func importEveryList(t *testing.T, plant *apitest.Plant) {
	importFile(t, plant, "materials", "code;name;stock;barcodes;safetyStock;archived\n"+
		"0012;=SUM(A1:A9);3;4006381333931|X-1;0,125\n1.250;\"Pipe 1/2\"\"\nlong\";0;;1250,456\nC;Seal;;;;yes")
	importFile(t, plant, "bom-lines", "parent;child;qty\n0012;1.250;0,12345678901234567891")
	importFile(t, plant, "sales-orders", "number,customer,item,qty,due,status\n007,+Acme,0012,2.5,2027-04-03,shipped")
	importFile(t, plant, "plan-lines", "type,item,period,qty,completed\nS&OP,0012,2027-03,10,\nMPS,0012,2027-W10,8,2")
}

// insertRecord stores a record of a new template, entered at the plant's current time.
func insertRecord(plant *apitest.Plant, lot string) model.QualityRecord {
	output := model.Output{Entity: plant.NewEntity(), ReviewDepartmentID: plant.Department.ID, Kind: model.OutputStandard, Title: "Inspection", TemplateVersion: 1}
	version := model.TemplateVersion{OutputID: output.ID, Number: 1, Fields: []model.TemplateField{
		{Key: "bore", Label: "Bore", Type: model.FieldNumber, Unit: new("mm"), SubgroupSize: new(2)},
		{Key: "it's ok?", Label: "Free of burrs", Type: model.FieldBool},
		{Key: "note", Label: "Note", Type: model.FieldText},
	}}
	record := model.QualityRecord{
		ID: model.NewID(), OrgID: plant.Organisation.ID, ClientID: model.NewID(), OutputID: output.ID, TemplateVersion: 1,
		DepartmentID: plant.Department.ID, Lot: lot, OutOfSpec: true, OutOfSpecKeys: []string{"bore"},
		FieldValues: map[string]json.RawMessage{"bore": json.RawMessage("[12.01,12.2]"), "it's ok?": json.RawMessage("true")},
		EnteredBy:   plant.Member.User.ID, EnteredAt: plant.Now(), ReceivedAt: plant.Now(),
	}
	plant.Insert(&output, &version, &record)
	return record
}

func insertWorkflowRows(plant *apitest.Plant, department model.Department) {
	indicator := model.Indicator{Entity: plant.NewEntity(), DepartmentID: department.ID, Name: "Scrap rate", Direction: model.DirectionLower, Period: model.PeriodMonth}
	actual := model.IndicatorActual{
		ID: model.NewID(), OrgID: plant.Organisation.ID, ClientID: model.NewID(), IndicatorID: indicator.ID, PeriodKey: "2027-02",
		Value: decimal.NewFromInt(6), EnteredBy: plant.Admin.User.ID, EnteredAt: plant.Now(), ReceivedAt: plant.Now(),
	}
	replacedActual := actual
	replacedActual.ID, replacedActual.ClientID, replacedActual.ReplacedAt = model.NewID(), model.NewID(), new(plant.Now())
	plant.Insert(&indicator, &actual, &replacedActual,
		&model.Topic{
			Entity: plant.NewEntity(), DepartmentID: department.ID, Number: 21, Kind: model.TopicRDDesign, Title: "Burrs", RootCauseSteps: []string{"Worn tool"},
			OwnerID: plant.Admin.User.ID, ReviewerID: plant.Manager.User.ID, State: model.TopicOpen, DueDate: apitest.Today,
		},
		&model.Change{
			Entity: plant.NewEntity(), DepartmentID: department.ID, Number: 14, Title: "New tool", Type: model.ChangeProcess,
			State: model.ChangeUnderReview, CreatedBy: plant.Admin.User.ID,
		})
}

func TestExportSpreadsheet_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/exports/materials")
	})
}

func TestExportSpreadsheet_ExportedListImportsUnchanged(t *testing.T) {
	plant := apitest.NewPlant(t)
	importEveryList(t, plant)
	for importType, expectedRowCount := range map[string]int{"materials": 3, "bom-lines": 1, "sales-orders": 1, "plan-lines": 2} {
		result := importFile(t, plant, importType, string(plant.Lead.Get("/exports/"+importType).Body))
		assert.Equal(t, expectedRowCount, result.UnchangedCount, importType)
		for _, field := range result.Fields {
			assert.NotNil(t, field.ColumnIndex, field.Key)
		}
	}
}

func TestExportSpreadsheet_UnusualTextImportsUnchanged(t *testing.T) {
	for _, text := range []string{
		`="0012"`, "#N/A", "a\r\nb", "a\tb", "a\x1db", "a_x0041_b", "a\u200b", "a\u00a0b", "Du\u0308se", "a,b|c", "12345678905", "1.250", "TRUE",
	} {
		t.Run(text, func(t *testing.T) {
			plant := apitest.NewPlant(t)
			body := apitest.JSON{"code": "A", "name": text, "location": text, "barcodes": []string{text}}
			require.Equal(t, http.StatusCreated, plant.Lead.Post("/materials", body).Status)

			result := previewFile(t, plant, "materials", string(plant.Lead.Get("/exports/materials").Body), nil)

			assert.Empty(t, result.Issues)
			assert.Equal(t, 1, result.UnchangedCount)
		})
	}
}

func TestExportSpreadsheet_PastedCodeImportsUnchanged(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Lead.Post("/materials", apitest.JSON{"code": "Du\u0308se\u00a0M4\u200b", "name": "Nozzle"})

	assert.Equal(t, 1, previewFile(t, plant, "materials", string(plant.Lead.Get("/exports/materials").Body), nil).UnchangedCount)
}

func TestExportSpreadsheet_FindsMaterialByBarcodeAsTheListDoes(t *testing.T) {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name,barcode\nA,Valve,036000291452\nB,Seal,")

	assert.Len(t, readExport(t, plant.Member, "materials?query=0036000291452"), 1)
}

func TestExportSpreadsheet_WritesFormulaLikeNameAsText(t *testing.T) {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name\nA,=1+1")
	workbook := openWorkbook(t, plant.Member.Get("/exports/materials"))

	cellType, err := workbook.GetCellType("Materials", "B2")
	require.NoError(t, err)
	formula, err := workbook.GetCellFormula("Materials", "B2")
	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
	assert.Empty(t, formula)
}

func TestExportSpreadsheet_OmitsAnotherOrganisationsRows(t *testing.T) {
	plant := apitest.NewPlant(t)
	importEveryList(t, plant)
	insertRecord(plant, "L1")
	insertWorkflowRows(plant, plant.Department)
	foreignPlant := plant.AddOrganisation()
	for _, exportType := range queryExportTypes {
		assert.NotEmpty(t, readExport(t, plant.Member, exportType), exportType)
		assert.Empty(t, readExport(t, foreignPlant.Admin, exportType), exportType)
	}
}

func TestExportSpreadsheet_OmitsActualsAndTopicsOfOtherDepartments(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertWorkflowRows(plant, plant.OtherDepartment)
	for _, exportType := range []string{"actuals", "topics"} {
		assert.Empty(t, readExport(t, plant.Head, exportType), exportType)
		assert.Len(t, readExport(t, plant.Manager, exportType), 1, exportType)
	}
}

func TestExportSpreadsheet_AcceptsEveryFilterOnEveryList(t *testing.T) {
	plant := apitest.NewPlant(t)
	importEveryList(t, plant)
	id := model.NewID().String()
	filters := "?query=none&type=mps&from=2027-01-01&to=2027-01-02&materialId=" + id + "&departmentId=" + id + "&outputId=" + id + "&indicatorId=" + id
	for _, exportType := range queryExportTypes {
		assert.Empty(t, readExport(t, plant.Member, exportType+filters), exportType)
	}
}

func TestExportSpreadsheet_WritesLabelsInPlaceOfEnumerationValues(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertWorkflowRows(plant, plant.Department)
	assert.Subset(t, readExport(t, plant.Member, "changes")[0], map[string]string{"Number": "CH-14", "State": "Under review"})
	assert.Subset(t, readExport(t, plant.Member, "topics")[0], map[string]string{"Kind": "R&D design", "Due date": "2027-03-10", "Root cause steps": "Worn tool"})
}

func TestExportSpreadsheet_FiltersRecordsAndUsesOrganisationTime(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("America/Sao_Paulo")
	insertRecord(plant, "L1")
	insertRecord(plant, "L2")
	rows := readExport(t, plant.Member, "quality-records?lot=l2&verdict=out_of_spec&from=2027-03-10&query=inspect")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]string{
		"Entered at": "2027-03-10 09:00:00", "Lot": "L2", "Verdict": "Out of spec", "Out-of-spec fields": "Bore",
		"Values": "Bore: 12.01, 12.2 mm; Free of burrs: Yes",
	})
}

func TestExportSpreadsheet_GivesEachFieldOfOneTemplateItsColumn(t *testing.T) {
	plant := apitest.NewPlant(t)
	rows := readExport(t, plant.Member, "quality-records?outputId="+insertRecord(plant, "L1").OutputID.String())
	assert.Subset(t, rows[0], map[string]string{"Bore 1 (mm)": "12.01", "Bore 2 (mm)": "12.2", "Free of burrs": "Yes", "Note": ""})
}

func TestExportSpreadsheet_WritesWeeklyTableOfLatestMrpRun(t *testing.T) {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name,stock\nA,Valve,0\nB,Seal,15")
	importFile(t, plant, "bom-lines", "parent,child,qty\nA,B,2")
	importFile(t, plant, "plan-lines", "type,item,period,qty\nmps,A,2027-W11,10")
	require.Equal(t, http.StatusCreated, plant.Lead.Post("/mrp-runs", nil).Status)

	actual := map[string]string{}
	for _, row := range readExport(t, plant.Member, "mrp-results") {
		actual[row["Item code"]+" "+row["Figure"]] = row["2027-W11"]
	}
	assert.Subset(t, actual, map[string]string{"A Master schedule": "10", "B Gross requirement": "20", "B Net requirement": "5"})
}

func TestExportSpreadsheet_HidesMrpRunOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	require.Equal(t, http.StatusCreated, plant.Lead.Post("/mrp-runs", nil).Status)

	assert.Equal(t, http.StatusNotFound, plant.AddOrganisation().Admin.Get("/exports/mrp-results").Status)
}

func TestExportSpreadsheet_RefusesListAboveRowLimit(t *testing.T) {
	apitest.CaptureLog(t)
	plant := newPlantWithItems(t)
	require.NoError(t, plant.DB.Exec(`
		INSERT INTO plan_lines (id, org_id, type, material_id, period_key, quantity)
		SELECT gen_random_uuid(), org_id, 'sop', id, number, 1 FROM materials, generate_series(0, 100000) number WHERE code = 'A'`).Error)
	assert.Contains(t, plant.Member.Get("/exports/plan-lines").DecodeRefusal().Message, "100,000")
}

func TestExportSpreadsheet_AppliesChangeAndTopicFilters(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertWorkflowRows(plant, plant.Department)

	for path, expectedRowCount := range map[string]int{
		"changes?changeState=under_review&changeType=process&query=CH-14": 1,
		"changes?changeState=draft":                                       0,
		"changes?changeType=product":                                      0,
		"changes?productRef=Shaft":                                        0,
		"changes?mine=true":                                               0,
		"topics?module=rd_improvement&kind=rd_design&topicState=open&role=reviewer&query=IT-21": 1,
		"topics?module=quality_improvement":                                                     0,
		"topics?kind=process":                                                                   0,
		"topics?topicState=closed":                                                              0,
		"topics?role=owner":                                                                     0,
	} {
		assert.Len(t, readExport(t, plant.Manager, path), expectedRowCount, path)
	}
}

func TestExportSpreadsheet_FiltersSalesOrdersByStatus(t *testing.T) {
	plant := newPlantWithItems(t)
	importFile(t, plant, "sales-orders", "number,customer,item,qty,due,status\nS1,Acme,A,2,2027-04-03,shipped\nS2,Acme,A,2,2027-04-03,open")

	rows := readExport(t, plant.Member, "sales-orders?status=open")

	require.Len(t, rows, 1)
	assert.Equal(t, "S2", rows[0]["Order number"])
}

func TestExportSpreadsheet_SearchesPlanLinesByItem(t *testing.T) {
	plant := newPlantWithItems(t)
	importFile(t, plant, "plan-lines", "type,item,period,qty\nMPS,A,2027-W10,8\nMPS,B,2027-W10,8")

	rows := readExport(t, plant.Member, "plan-lines?query=Housing")

	require.Len(t, rows, 1)
	assert.Equal(t, "B", rows[0]["Item code"])
}

func TestExportSpreadsheet_FiltersMrpResultsByMaterial(t *testing.T) {
	plant := newPlantWithItems(t)
	importFile(t, plant, "plan-lines", "type,item,period,qty\nMPS,A,2027-W10,8\nMPS,B,2027-W10,8")
	require.Equal(t, http.StatusCreated, plant.Lead.Post("/mrp-runs", nil).Status)

	rows := readExport(t, plant.Member, "mrp-results?materialId="+findMaterial(t, plant, "B").ID.String())

	require.NotEmpty(t, rows)
	for _, row := range rows {
		assert.Equal(t, "B", row["Item code"])
	}
}
