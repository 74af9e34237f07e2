package inventory_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func newPlantWithItem(t *testing.T) *apitest.Plant {
	plant := apitest.NewPlant(t)
	createMaterial(plant, apitest.JSON{"code": "MAT-1", "name": "Ball valve", "openingStock": 50})
	return plant
}

func buildOrderBody(overrides apitest.JSON) apitest.JSON {
	body := apitest.JSON{"number": uuid.NewString(), "customer": "Harbour Marine", "itemCode": "mat-1", "quantity": 10, "dueDate": "2027-03-10"}
	maps.Copy(body, overrides)
	return body
}

// createOrder returns the path of the new order.
func createOrder(plant *apitest.Plant, overrides apitest.JSON) string {
	return "/sales-orders/" + apitest.Decode[openapi.SalesOrder](plant.Lead.Post("/sales-orders", buildOrderBody(overrides))).ID.String()
}

func postTransition(client *apitest.Client, orderPath, state string, version int) apitest.Response {
	return client.Post(orderPath+"/transitions", apitest.JSON{"state": state, "version": version})
}

func listOrderNumbers(plant *apitest.Plant, queryString string) []string {
	var numbers []string
	for _, order := range apitest.Decode[openapi.SalesOrderPage](plant.Member.Get("/sales-orders?" + queryString)).Items {
		numbers = append(numbers, order.Number)
	}
	return numbers
}

func TestListSalesOrders_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/sales-orders")
	})
}

func TestGetSalesOrder_Roles(t *testing.T) {
	plant := newPlantWithItem(t)
	path := createOrder(plant, nil)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(path)
	})
}

func TestCreateSalesOrder_Roles(t *testing.T) {
	plant := newPlantWithItem(t)
	plant.RunForEachRole(t, leadsAndAboveCreate, func(caller *apitest.Client) apitest.Response {
		return caller.Post("/sales-orders", buildOrderBody(nil))
	})
}

func TestUpdateSalesOrder_Roles(t *testing.T) {
	plant := newPlantWithItem(t)
	plant.RunForEachRole(t, leadsAndAboveUpdate, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(createOrder(plant, nil), apitest.JSON{"version": 1, "quantity": 2.5, "dueDate": "2027-04-01"})
	})
}

func TestTransitionSalesOrder_Roles(t *testing.T) {
	plant := newPlantWithItem(t)
	plant.RunForEachRole(t, leadsAndAboveUpdate, func(caller *apitest.Client) apitest.Response {
		return postTransition(caller, createOrder(plant, nil), "shipped", 1)
	})
}

func TestSalesOrders_HideAnotherOrganisation(t *testing.T) {
	plant := newPlantWithItem(t)
	path := createOrder(plant, nil)
	foreignPlant := plant.AddOrganisation()

	assert.Equal(t, http.StatusNotFound, foreignPlant.Admin.Get(path).Status)
	assert.Equal(t, http.StatusNotFound, postTransition(foreignPlant.Admin, path, "shipped", 1).Status)
	assert.Contains(t, foreignPlant.Admin.Post("/sales-orders", buildOrderBody(nil)).DecodeRefusal().Fields, "itemCode")
	assert.Empty(t, listOrderNumbers(foreignPlant, "query=valve"))
}

func TestCreateSalesOrder_ReturnsStoredOrderForRepeatedID(t *testing.T) {
	plant := newPlantWithItem(t)
	body := buildOrderBody(apitest.JSON{"id": uuid.New()})
	plant.Lead.Post("/sales-orders", body)

	assert.Equal(t, http.StatusOK, plant.Lead.Post("/sales-orders", body).Status)
	assert.Equal(t, 1, plant.CountRows(&model.SalesOrder{}))
}

func TestCreateSalesOrder_RejectsDuplicateNumberInAnyCase(t *testing.T) {
	plant := newPlantWithItem(t)
	createOrder(plant, apitest.JSON{"number": "SO-1"})

	refusal := plant.Lead.Post("/sales-orders", buildOrderBody(apitest.JSON{"number": "so-1"})).DecodeRefusal()

	assert.Equal(t, apperror.DuplicateKey, refusal.Code)
}

func TestCreateSalesOrder_RejectsUnknownOrArchivedItem(t *testing.T) {
	plant := apitest.NewPlant(t)
	archived := createStockedMaterial(plant, 0)
	plant.Lead.Patch(buildMaterialPath(archived), apitest.JSON{"version": 1, "archived": true})

	for _, itemCode := range []string{"unknown", archived.Code} {
		refusal := plant.Lead.Post("/sales-orders", buildOrderBody(apitest.JSON{"itemCode": itemCode})).DecodeRefusal()

		assert.Contains(t, refusal.Fields, "itemCode")
	}
}

func TestUpdateSalesOrder_RejectsShippedOrder(t *testing.T) {
	plant := newPlantWithItem(t)
	path := createOrder(plant, nil)
	postTransition(plant.Lead, path, "shipped", 1)

	assert.Equal(t, http.StatusForbidden, plant.Lead.Patch(path, apitest.JSON{"version": 2, "quantity": 5}).Status)
}

func TestTransitionSalesOrder_AllowsOnlyTheNextStatus(t *testing.T) {
	plant := newPlantWithItem(t)
	path := createOrder(plant, nil)
	steps := []struct {
		status          string
		expectedActions []openapi.SalesOrderAction
	}{{"shipped", []openapi.SalesOrderAction{"close"}}, {"closed", []openapi.SalesOrderAction{}}, {status: "none"}}

	for index, step := range steps {
		for _, status := range []string{"open", "shipped", "closed"} {
			if status != step.status {
				assert.Equal(t, apperror.InvalidTransition, postTransition(plant.Lead, path, status, index+1).DecodeRefusal().Code)
			}
		}
		if step.expectedActions != nil {
			order := apitest.Decode[openapi.SalesOrder](postTransition(plant.Lead, path, step.status, index+1))
			assert.Equal(t, step.expectedActions, order.AllowedActions)
		}
	}
}

func TestTransitionSalesOrder_RejectsStaleVersion(t *testing.T) {
	plant := newPlantWithItem(t)
	path := createOrder(plant, nil)
	postTransition(plant.Lead, path, "shipped", 1)

	assert.Equal(t, apperror.VersionConflict, postTransition(plant.Head, path, "shipped", 1).DecodeRefusal().Code)
}

func TestTransitionSalesOrder_MovesNoStock(t *testing.T) {
	plant := newPlantWithItem(t)

	postTransition(plant.Lead, createOrder(plant, nil), "shipped", 1)

	assert.Equal(t, 1, plant.CountRows(&model.StockMove{}))
}

func TestListSalesOrders_SearchesNumberCustomerAndItem(t *testing.T) {
	plant := newPlantWithItem(t)
	createMaterial(plant, apitest.JSON{"code": "X-2", "name": "Clamp"})
	createOrder(plant, apitest.JSON{"number": "SO-1041"})
	createOrder(plant, apitest.JSON{"number": "SO-2000", "customer": "Brandt", "itemCode": "X-2"})

	for _, searchText := range []string{"1041", "marine", "mat-1", "valve"} {
		assert.Equal(t, []string{"SO-1041"}, listOrderNumbers(plant, "query="+searchText), searchText)
	}
}

func TestListSalesOrders_SearchesTextThatManyItemsMatch(t *testing.T) {
	plant := newPlantWithItem(t)
	createOrder(plant, apitest.JSON{"customer": "Clamp Works"})
	createOrder(plant, nil)
	for index := range 51 {
		createOrder(plant, apitest.JSON{"itemCode": createMaterial(plant, apitest.JSON{"code": fmt.Sprint("X-", index), "name": "Clamp"}).Code})
	}

	assert.Len(t, listOrderNumbers(plant, "query=clamp&limit=100"), 52)
}

// newPlantWithOrders returns a plant with the shipped order March and the open orders April and May.
func newPlantWithOrders(t *testing.T) *apitest.Plant {
	plant := newPlantWithItem(t)
	createOrder(plant, apitest.JSON{"number": "May", "dueDate": "2027-05-01"})
	createOrder(plant, apitest.JSON{"number": "April", "dueDate": "2027-04-01"})
	postTransition(plant.Lead, createOrder(plant, apitest.JSON{"number": "March"}), "shipped", 1)
	return plant
}

func TestListSalesOrders_ListsOpenOrdersEarliestFirst(t *testing.T) {
	plant := newPlantWithOrders(t)

	firstPage := apitest.Decode[openapi.SalesOrderPage](plant.Member.Get("/sales-orders?status=open&limit=1"))

	assert.Equal(t, "April", firstPage.Items[0].Number)
	assert.Equal(t, []string{"May"}, listOrderNumbers(plant, "status=open&cursor="+*firstPage.NextCursor))
}

func TestListSalesOrders_ListsAllOrdersLatestFirst(t *testing.T) {
	assert.Equal(t, []string{"May", "April", "March"}, listOrderNumbers(newPlantWithOrders(t), ""))
}

func TestListSalesOrders_CountsOpenOrdersBeyondThePage(t *testing.T) {
	page := apitest.Decode[openapi.SalesOrderPage](newPlantWithOrders(t).Member.Get("/sales-orders?status=open&limit=1"))

	assert.Equal(t, 2, page.OpenCount)
}

func TestGetSalesOrder_BecomesOverdueAtLocalMidnight(t *testing.T) {
	plant := newPlantWithItem(t)
	plant.SetTimeZone("America/Sao_Paulo")
	path := createOrder(plant, apitest.JSON{"dueDate": "2027-03-10"})

	plant.SetTime(time.Date(2027, time.March, 11, 1, 0, 0, 0, time.UTC))
	assert.False(t, apitest.Decode[openapi.SalesOrder](plant.Member.Get(path)).IsOverdue)
	plant.SetTime(time.Date(2027, time.March, 11, 3, 0, 0, 0, time.UTC))
	assert.True(t, apitest.Decode[openapi.SalesOrder](plant.Member.Get(path)).IsOverdue)
}
