package spreadsheet_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

type formFields = map[string]string

// sendFile posts content to /imports/ followed by path.
func sendFile(caller *apitest.Client, path, content string, fields formFields) apitest.Response {
	return caller.PostForm("/imports/"+path, fields, "upload", []byte(content))
}

func importFile(t testing.TB, plant *apitest.Plant, importType, content string) openapi.ImportResult {
	t.Helper()
	return apitest.Decode[openapi.ImportResult](sendFile(plant.Lead, importType, content, nil))
}

func previewFile(t testing.TB, plant *apitest.Plant, importType, content string, fields formFields) openapi.ImportResult {
	t.Helper()
	return apitest.Decode[openapi.ImportResult](sendFile(plant.Lead, importType+"?dryRun=true", content, fields))
}

// newPlantWithItems returns a plant with the materials A, B and C.
func newPlantWithItems(t testing.TB) *apitest.Plant {
	plant := apitest.NewPlant(t)
	importFile(t, plant, "materials", "code,name\nA,Valve\nB,Housing\nC,Seal\n")
	return plant
}

func findMaterial(t testing.TB, plant *apitest.Plant, code string) openapi.Material {
	var material model.Material
	require.NoError(t, plant.DB.Where("org_id = ? AND code = ?", plant.Organisation.ID, code).Take(&material).Error)
	return apitest.Decode[openapi.Material](plant.Lead.Get("/materials/" + material.ID.String()))
}

func queryTexts(t testing.TB, plant *apitest.Plant, query string) []string {
	var texts []string
	require.NoError(t, plant.DB.Raw(query).Scan(&texts).Error)
	return texts
}

func openWorkbook(t testing.TB, response apitest.Response) *excelize.File {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return workbook
}

// readExport returns the displayed cells of each row below the header, keyed by header.
func readExport(t testing.TB, caller *apitest.Client, path string) []map[string]string {
	t.Helper()
	workbook := openWorkbook(t, caller.Get("/exports/"+path))
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	cellsByRow := make([]map[string]string, len(rows)-1)
	for rowIndex, row := range rows[1:] {
		cellsByRow[rowIndex] = map[string]string{}
		for columnIndex, text := range row {
			cellsByRow[rowIndex][rows[0][columnIndex]] = text
		}
	}
	return cellsByRow
}
