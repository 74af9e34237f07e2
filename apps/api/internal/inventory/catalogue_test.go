package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func fetchChanges(plant *apitest.Plant, queryString string) openapi.MaterialChangePage {
	return apitest.Decode[openapi.MaterialChangePage](plant.Member.Get("/material-changes?" + queryString))
}

func TestListMaterialChanges_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/material-changes")
	})
}

func TestListMaterialChanges_DownloadsCatalogueInPages(t *testing.T) {
	plant := apitest.NewPlant(t)
	createStockedMaterial(plant, 1)
	material := createMaterial(plant, apitest.JSON{"code": "A", "name": "Bolt", "location": "B-04", "barcodes": []string{"X1"}, "openingStock": 3})
	createStockedMaterial(plant.AddOrganisation(), 1)

	firstPage := fetchChanges(plant, "limit=1")
	secondPage := fetchChanges(plant, "limit=1&cursor="+firstPage.NextCursor)

	assert.True(t, firstPage.IsReset)
	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.IsReset)
	assert.False(t, secondPage.HasMore)
	expected := openapi.MaterialChange{ID: material.ID, Code: "A", Name: "Bolt", Unit: "pcs", Location: new("B-04"), Barcodes: []string{"X1"}, OnHand: 3}
	assert.Equal(t, []openapi.MaterialChange{expected}, secondPage.Items)
	assert.Empty(t, fetchChanges(plant, "cursor="+secondPage.NextCursor).Items)
}

func TestListMaterialChanges_ReturnsOnlyChangedMaterials(t *testing.T) {
	plant := apitest.NewPlant(t)
	booked, relabelled, archived := createStockedMaterial(plant, 3), createStockedMaterial(plant, 0), createStockedMaterial(plant, 0)
	createStockedMaterial(plant, 9)
	cursor := fetchChanges(plant, "").NextCursor
	bookMove(plant, booked, "in", 2)
	plant.Lead.Patch(buildMaterialPath(relabelled), apitest.JSON{"version": 1, "barcodes": []string{"X1"}})
	plant.Lead.Patch(buildMaterialPath(archived), apitest.JSON{"version": 1, "archived": true})

	items := fetchChanges(plant, "cursor="+cursor).Items

	require.Len(t, items, 3)
	assert.Equal(t, 5, items[0].OnHand)
	assert.Equal(t, []string{"X1"}, items[1].Barcodes)
	assert.True(t, items[2].Archived)
}

func TestListMaterialChanges_IncludesTransactionThatOverlappedPreviousSync(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 0)
	tx := plant.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Model(&model.Material{}).Where("id = ?", material.ID).Update("name", "Imported").Error)
	createStockedMaterial(plant, 0)
	cursor := fetchChanges(plant, "").NextCursor
	require.NoError(t, tx.Commit().Error)

	items := fetchChanges(plant, "cursor="+cursor).Items

	require.Len(t, items, 1)
	assert.Equal(t, "Imported", items[0].Name)
}

func TestListMaterialChanges_IncludesChangeBehindThePagePosition(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)
	createStockedMaterial(plant, 0)
	firstPage := fetchChanges(plant, "limit=1")
	bookMove(plant, material, "in", 2)
	lastPage := fetchChanges(plant, "cursor="+firstPage.NextCursor)

	items := fetchChanges(plant, "cursor="+lastPage.NextCursor).Items

	require.Len(t, items, 1)
	assert.Equal(t, 5, items[0].OnHand)
}

func TestListMaterialChanges_RestartsForUnusableCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	createStockedMaterial(plant, 0)

	for _, cursor := range []string{"unreadable", fetchChanges(plant.AddOrganisation(), "").NextCursor} {
		page := fetchChanges(plant, "cursor="+cursor)

		assert.True(t, page.IsReset)
		assert.Len(t, page.Items, 1)
	}
}

func TestListMaterialChanges_RestartsAfterRestore(t *testing.T) {
	plant := apitest.NewPlant(t)
	createStockedMaterial(plant, 0)
	cursor := fetchChanges(plant, "").NextCursor
	// Like pg_restore, this creates the table anew with the same rows.
	require.NoError(t, plant.DB.Exec("ALTER TABLE materials RENAME TO dumped; CREATE TABLE materials AS TABLE dumped").Error)

	page := fetchChanges(plant, "cursor="+cursor)

	assert.True(t, page.IsReset)
	assert.Len(t, page.Items, 1)
}

func TestListMaterialChanges_SendsRowFromAnotherClusterOnce(t *testing.T) {
	plant := apitest.NewPlant(t)
	createStockedMaterial(plant, 0)
	for _, table := range []string{"materials", "stock_levels"} {
		require.NoError(t, plant.DB.Exec("ALTER TABLE "+table+" DISABLE TRIGGER USER; UPDATE "+table+" SET transaction_id = '900000000000'").Error)
	}
	download := fetchChanges(plant, "")

	page := fetchChanges(plant, "cursor="+download.NextCursor)

	assert.Len(t, download.Items, 1)
	assert.Empty(t, page.Items)
}
