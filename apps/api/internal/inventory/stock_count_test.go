package inventory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/openapi"
)

func postCount(client *apitest.Client, material openapi.Material, body apitest.JSON) apitest.Response {
	return client.Post(buildMaterialPath(material)+"/counts", body)
}

func TestCreateStockCount_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, leadsAndAboveCreate, func(caller *apitest.Client) apitest.Response {
		return postCount(caller, createStockedMaterial(plant, 5), apitest.JSON{"countedQuantity": 4, "onHand": 5})
	})
}

func TestCreateStockCount_BooksTheDifference(t *testing.T) {
	plant := apitest.NewPlant(t)

	for countedQuantity, expectedDirection := range map[int]openapi.StockMoveDirection{0: "out", 10: "in"} {
		material := createStockedMaterial(plant, 5)

		count := apitest.Decode[openapi.StockCount](postCount(plant.Lead, material, apitest.JSON{"countedQuantity": countedQuantity, "onHand": 5}))

		assert.Equal(t, expectedDirection, count.Move.Direction)
		assert.Equal(t, 5, count.Move.Quantity)
		assert.Equal(t, openapi.StockMoveReasonCount, count.Move.Reason)
		assert.Equal(t, countedQuantity, getOnHand(plant, material))
	}
}

func TestCreateStockCount_BooksNothingWithoutDifference(t *testing.T) {
	plant := apitest.NewPlant(t)

	count := apitest.Decode[openapi.StockCount](postCount(plant.Lead, createStockedMaterial(plant, 5), apitest.JSON{"countedQuantity": 5, "onHand": 5}))

	assert.Equal(t, openapi.StockCount{OnHand: 5}, count)
}

func TestCreateStockCount_RejectsChangedOnHand(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 5)
	bookMove(plant, material, "out", 1)

	refusal := postCount(plant.Lead, material, apitest.JSON{"countedQuantity": 2, "onHand": 5}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
	assert.Equal(t, 4, getOnHand(plant, material))
}

func TestCreateStockCount_ReturnsStoredMoveForRepeatedID(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 5)
	body := apitest.JSON{"id": uuid.New(), "countedQuantity": 2, "onHand": 5}
	postCount(plant.Lead, material, body)

	response := postCount(plant.Lead, material, body)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, 2, getOnHand(plant, material))
}
