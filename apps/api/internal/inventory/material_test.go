package inventory_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

var (
	leadsAndAboveCreate = apitest.Statuses{Member: 403, Lead: 201, Head: 201, Manager: 201, Admin: 201}
	leadsAndAboveUpdate = apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}
)

func createMaterial(plant *apitest.Plant, body apitest.JSON) openapi.Material {
	return apitest.Decode[openapi.Material](plant.Lead.Post("/materials", body))
}

func createStockedMaterial(plant *apitest.Plant, onHand int) openapi.Material {
	return createMaterial(plant, apitest.JSON{"code": uuid.NewString(), "name": "Bolt", "openingStock": onHand})
}

func buildMaterialPath(material openapi.Material) string {
	return "/materials/" + material.ID.String()
}

func getOnHand(plant *apitest.Plant, material openapi.Material) int {
	return apitest.Decode[openapi.Material](plant.Member.Get(buildMaterialPath(material))).OnHand
}

func listCodes(plant *apitest.Plant, queryString string) []string {
	var codes []string
	for _, material := range apitest.Decode[openapi.MaterialPage](plant.Member.Get("/materials?" + queryString)).Items {
		codes = append(codes, material.Code)
	}
	return codes
}

func TestListMaterials_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/materials")
	})
}

func TestGetMaterial_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 0)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildMaterialPath(material))
	})
}

func TestCreateMaterial_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, leadsAndAboveCreate, func(caller *apitest.Client) apitest.Response {
		return caller.Post("/materials", apitest.JSON{"code": uuid.NewString(), "name": "Bolt"})
	})
}

func TestUpdateMaterial_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, leadsAndAboveUpdate, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildMaterialPath(createStockedMaterial(plant, 0)), apitest.JSON{"version": 1, "name": "Nut"})
	})
}

func TestGetMaterial_OffersAMemberOnlyBooking(t *testing.T) {
	plant := apitest.NewPlant(t)

	material := apitest.Decode[openapi.Material](plant.Member.Get(buildMaterialPath(createStockedMaterial(plant, 0))))

	assert.Equal(t, []openapi.MaterialAction{"book"}, material.AllowedActions)
}

func TestMaterials_HideAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := buildMaterialPath(createMaterial(plant.AddOrganisation(), apitest.JSON{"code": "A", "name": "Bolt", "barcodes": []string{"036000291452"}}))

	assert.Equal(t, http.StatusNotFound, plant.Admin.Get(path).Status)
	assert.Equal(t, http.StatusNotFound, plant.Admin.Patch(path, apitest.JSON{"version": 1, "name": "Nut"}).Status)
	assert.Equal(t, http.StatusNotFound, plant.Admin.Post(path+"/counts", apitest.JSON{"countedQuantity": 1, "onHand": 0}).Status)
	assert.Empty(t, listCodes(plant, "query=bolt"))
	assert.Empty(t, listCodes(plant, "query=036000291452"))
}

func TestCreateMaterial_AppliesDefaults(t *testing.T) {
	plant := apitest.NewPlant(t)

	material := createMaterial(plant, apitest.JSON{"code": " 0012 ", "name": "Bolt"})

	assert.Equal(t, "0012", material.Code)
	assert.Equal(t, "pcs", material.Unit)
	assert.Equal(t, "1", material.LotMultiple.String())
	assert.Nil(t, material.Location)
	assert.Zero(t, plant.CountRows(&model.StockMove{}))
}

func TestCreateMaterial_BooksOpeningStockOnceForRepeatedID(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"id": uuid.New(), "code": "A", "name": "Bolt", "openingStock": 3, "barcodes": []string{"X1"}}
	material := createMaterial(plant, body)

	response := plant.Lead.Post("/materials", body)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, 3, getOnHand(plant, material))
	moves := listMoves(plant, "")
	require.Len(t, moves, 1)
	assert.Equal(t, openapi.StockMoveReasonOpening, moves[0].Reason)
}

func TestCreateMaterial_RejectsDuplicateCodeInAnyCase(t *testing.T) {
	plant := apitest.NewPlant(t)
	createMaterial(plant, apitest.JSON{"code": "MAT-1", "name": "Bolt"})

	refusal := plant.Lead.Post("/materials", apitest.JSON{"code": "mat-1", "name": "Nut"}).DecodeRefusal()

	assert.Equal(t, apperror.DuplicateKey, refusal.Code)
	assert.Contains(t, refusal.Fields, "code")
}

func TestCreateMaterial_KeepsCodesWithLeadingZerosDistinct(t *testing.T) {
	plant := apitest.NewPlant(t)

	createMaterial(plant, apitest.JSON{"code": "0012", "name": "Bolt"})
	createMaterial(plant, apitest.JSON{"code": "12", "name": "Nut"})

	assert.Equal(t, []string{"0012", "12"}, listCodes(plant, ""))
}

func TestCreateMaterial_RejectsBarcodeOfAnotherMaterialInAnyNotation(t *testing.T) {
	plant := apitest.NewPlant(t)
	createMaterial(plant, apitest.JSON{"code": "A", "name": "Bolt", "barcodes": []string{"036000291452"}})

	refusal := plant.Lead.Post("/materials", apitest.JSON{"code": "B", "name": "Nut", "barcodes": []string{"X1", "0036000291452"}}).DecodeRefusal()

	assert.Equal(t, "Barcode 036000291452 already belongs to A.", refusal.Fields["barcodes"])
	assert.Equal(t, []string{"A"}, listCodes(plant, ""))
}

func TestCreateMaterial_StoresEquivalentBarcodesOnce(t *testing.T) {
	plant := apitest.NewPlant(t)

	material := createMaterial(plant, apitest.JSON{"code": "A", "name": "Bolt", "barcodes": []string{"036000291452", "0036000291452"}})

	assert.Equal(t, []string{"036000291452"}, material.Barcodes)
}

func TestListMaterials_SearchesCodeNameLocationAndBarcode(t *testing.T) {
	plant := apitest.NewPlant(t)
	createMaterial(plant, apitest.JSON{"code": "MAT-0012", "name": "O-ring NBR", "location": "Rack B-04", "barcodes": []string{"036000291452"}})
	createMaterial(plant, apitest.JSON{"code": "X-1", "name": "Clamp"})

	for _, searchText := range []string{"0012", "ma", "RING", "b-04", "0036000291452", "]C10100036000291452"} {
		assert.Equal(t, []string{"MAT-0012"}, listCodes(plant, "query="+url.QueryEscape(searchText)), searchText)
	}
	assert.Empty(t, listCodes(plant, "query=ri"))
}

func TestListMaterials_ContinuesAfterCursorInCodeOrder(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, code := range []string{"c", "B", "a"} {
		createMaterial(plant, apitest.JSON{"code": code, "name": "Bolt"})
	}
	firstPage := apitest.Decode[openapi.MaterialPage](plant.Member.Get("/materials?limit=2"))

	assert.Equal(t, []string{"c"}, listCodes(plant, "cursor="+*firstPage.NextCursor))
}

func TestUpdateMaterial_MovesArchivedMaterialToItsOwnList(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createMaterial(plant, apitest.JSON{"code": "A", "name": "Bolt"})

	archived := apitest.Decode[openapi.Material](plant.Lead.Patch(buildMaterialPath(material), apitest.JSON{"version": 1, "archived": true}))

	assert.Contains(t, archived.AllowedActions, openapi.MaterialActionRestore)
	assert.Empty(t, listCodes(plant, "query=bolt"))
	assert.Equal(t, []string{"A"}, listCodes(plant, "archived=true"))
}

func TestUpdateMaterial_RecordsOnlyChangedBarcodes(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createMaterial(plant, apitest.JSON{"code": "A", "name": "Bolt", "barcodes": []string{"X1", "X2"}})
	entryCount := plant.CountRows(&model.AuditEntry{})

	updated := apitest.Decode[openapi.Material](plant.Lead.Patch(buildMaterialPath(material), apitest.JSON{"version": 1, "barcodes": []string{"X2", "X3"}}))

	assert.Equal(t, []string{"X2", "X3"}, updated.Barcodes)
	assert.Equal(t, entryCount+2, plant.CountRows(&model.AuditEntry{}))
}

func TestUpdateMaterial_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := buildMaterialPath(createStockedMaterial(plant, 0))
	plant.Lead.Patch(path, apitest.JSON{"version": 1, "barcodes": []string{"X1"}})

	refusal := plant.Lead.Patch(path, apitest.JSON{"version": 1, "name": "Nut"}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
}
