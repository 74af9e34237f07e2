package inventory_test

import (
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func buildMoveBody(material openapi.Material, direction string, quantity any) apitest.JSON {
	return apitest.JSON{"clientId": uuid.New(), "materialId": material.ID, "direction": direction, "quantity": quantity}
}

func bookMove(plant *apitest.Plant, material openapi.Material, direction string, quantity int) openapi.StockMove {
	return apitest.Decode[openapi.StockMove](plant.Member.Post("/stock-moves", buildMoveBody(material, direction, quantity)))
}

func listMoves(plant *apitest.Plant, queryString string) []openapi.StockMove {
	return apitest.Decode[openapi.StockMovePage](plant.Member.Get("/stock-moves?" + queryString)).Items
}

// postMovesConcurrently returns the responses by HTTP status.
func postMovesConcurrently(client *apitest.Client, bodies ...apitest.JSON) map[int][]apitest.Response {
	responses := make([]apitest.Response, len(bodies))
	var group sync.WaitGroup
	for index, body := range bodies {
		group.Go(func() { responses[index] = client.Post("/stock-moves", body) })
	}
	group.Wait()
	responsesByStatus := map[int][]apitest.Response{}
	for _, response := range responses {
		responsesByStatus[response.Status] = append(responsesByStatus[response.Status], response)
	}
	return responsesByStatus
}

func TestListStockMoves_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/stock-moves")
	})
}

func TestCreateStockMove_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 0)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/stock-moves", buildMoveBody(material, "in", 1))
	})
}

func TestCreateStockMove_ReturnsTheMoveAsListedWithNewStock(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)

	move := bookMove(plant, material, "out", 2)

	assert.Equal(t, 1, move.OnHand)
	assert.Equal(t, "Test member", move.Author.DisplayName)
	assert.Equal(t, listMoves(plant, "")[0], move)
}

func TestCreateStockMove_RejectsQuantityAboveOnHand(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)

	refusal := plant.Member.Post("/stock-moves", buildMoveBody(material, "out", 5)).DecodeRefusal()

	assert.Equal(t, apperror.InsufficientStock, refusal.Code)
	assert.Equal(t, "Only 3 in stock", refusal.Message)
	assert.Equal(t, 3, getOnHand(plant, material))
	assert.Len(t, listMoves(plant, ""), 1)
}

func TestCreateStockMove_RejectsInvalidQuantity(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)

	for _, quantity := range []any{0, -1, 1.5, 1_000_000_001} {
		refusal := plant.Member.Post("/stock-moves", buildMoveBody(material, "in", quantity)).DecodeRefusal()

		assert.Contains(t, refusal.Fields, "quantity", quantity)
	}
}

func TestCreateStockMove_RejectsMaterialOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreignMaterial := createStockedMaterial(plant.AddOrganisation(), 3)

	refusal := plant.Admin.Post("/stock-moves", buildMoveBody(foreignMaterial, "out", 1)).DecodeRefusal()

	assert.Equal(t, "Material not found", refusal.Fields["materialId"])
	assert.Empty(t, listMoves(plant, ""))
}

func TestCreateStockMove_AcceptsArchivedMaterial(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)
	plant.Lead.Patch(buildMaterialPath(material), apitest.JSON{"version": 1, "archived": true})

	assert.Equal(t, 2, bookMove(plant, material, "out", 1).OnHand)
}

func TestCreateStockMove_AcceptsOneOfTwoSimultaneousOuts(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 5)

	responses := postMovesConcurrently(plant.Member, buildMoveBody(material, "out", 4), buildMoveBody(material, "out", 4))

	assert.Len(t, responses[http.StatusCreated], 1)
	require.Len(t, responses[http.StatusConflict], 1)
	assert.Equal(t, "Only 1 in stock", responses[http.StatusConflict][0].DecodeRefusal().Message)
}

func TestCreateStockMove_AppliesSimultaneousDuplicatesOnce(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)
	body := buildMoveBody(material, "in", 2)

	responses := postMovesConcurrently(plant.Member, body, body)

	assert.Len(t, responses[http.StatusCreated], 1)
	assert.Len(t, responses[http.StatusOK], 1)
	assert.Equal(t, 5, getOnHand(plant, material))
}

func TestCreateStockMove_AcceptsRetryOfOutThatEmptiedTheStock(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := buildMoveBody(createStockedMaterial(plant, 5), "out", 5)
	expected := apitest.Decode[openapi.StockMove](plant.Member.Post("/stock-moves", body))

	response := plant.Member.Post("/stock-moves", body)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, expected, apitest.Decode[openapi.StockMove](response))
	assert.Len(t, listMoves(plant, ""), 2)
}

func TestCreateStockMove_AcceptsCorrectedMoveWithRefusedClientID(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := buildMoveBody(createStockedMaterial(plant, 3), "out", 5)
	plant.Member.Post("/stock-moves", body)
	body["quantity"] = 3

	assert.Equal(t, http.StatusCreated, plant.Member.Post("/stock-moves", body).Status)
}

func TestCreateStockMove_StoresCaptureTimeUpToReceiptTime(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 0)
	earlier := apitest.StartTime.Add(-time.Hour)

	for capturedAt, expected := range map[time.Time]time.Time{earlier: earlier, apitest.StartTime.Add(time.Hour): apitest.StartTime} {
		body := buildMoveBody(material, "in", 1)
		body["at"] = capturedAt

		assert.Equal(t, expected, apitest.Decode[openapi.StockMove](plant.Member.Post("/stock-moves", body)).At)
	}
}

func TestCreateStockMove_KeepsLedgerConsistentUnder64Clients(t *testing.T) {
	const clientCount, movesPerClient, openingStock = 64, 8, 20
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, openingStock)
	random := rand.New(rand.NewPCG(1, 2))
	// Each body is sent by two clients.
	bodies := make([]apitest.JSON, clientCount*movesPerClient/2)
	for index := range bodies {
		bodies[index] = buildMoveBody(material, []string{"in", "out", "out"}[random.IntN(3)], 1+random.IntN(5))
	}

	responses := make([]apitest.Response, clientCount*movesPerClient)
	var group sync.WaitGroup
	for clientIndex := range clientCount {
		group.Go(func() {
			for index := clientIndex; index < len(responses); index += clientCount {
				responses[index] = plant.Member.Post("/stock-moves", bodies[index/2])
			}
		})
	}
	group.Wait()

	createdCount := 0
	for _, response := range responses {
		require.Contains(t, []int{http.StatusOK, http.StatusCreated, http.StatusConflict}, response.Status, string(response.Body))
		if response.Status == http.StatusCreated {
			createdCount++
			assert.GreaterOrEqual(t, apitest.Decode[openapi.StockMove](response).OnHand, 0)
		}
	}
	moves := listMoves(plant, "limit=500")
	moveSum := 0
	for _, move := range moves {
		moveSum += map[openapi.StockMoveDirection]int{"in": 1, "out": -1}[move.Direction] * move.Quantity
	}
	assert.Len(t, moves, createdCount+1)
	assert.Equal(t, moveSum, getOnHand(plant, material))
}

func TestCreateStockMove_NotifiesAnotherUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := model.Material{Entity: plant.NewEntity(), Code: "A", LotMultiple: decimal.NewFromInt(1)}
	plant.Insert(&material, &model.StockLevel{MaterialID: material.ID})
	plant.Listen()
	subscription := plant.Events.Subscribe(plant.Organisation.ID, plant.Head.User.ID)
	defer subscription.Close()

	bookMove(plant, openapi.Material{ID: material.ID}, "in", 1)

	<-subscription.Changed
	assert.Equal(t, []string{"StockMoves"}, subscription.TakeTags())
}

func TestListStockMoves_FiltersByMaterialAndAuthor(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)
	createStockedMaterial(plant, 7)
	bookMove(plant, material, "out", 1)

	assert.Len(t, listMoves(plant, ""), 3)
	assert.Len(t, listMoves(plant, "materialId="+material.ID.String()), 2)
	assert.Len(t, listMoves(plant, "by="+plant.Member.User.ID.String()), 1)
}

func TestListStockMoves_FiltersByWholeComment(t *testing.T) {
	plant := apitest.NewPlant(t)
	material := createStockedMaterial(plant, 3)
	for _, comment := range []string{"SO-1", "SO-12"} {
		body := buildMoveBody(material, "out", 1)
		body["comment"] = comment
		apitest.Decode[openapi.StockMove](plant.Member.Post("/stock-moves", body))
	}

	moves := listMoves(plant, "comment=SO-1&materialId="+material.ID.String())

	require.Len(t, moves, 1)
	assert.Equal(t, "SO-1", *moves[0].Comment)
}

func TestListStockMoves_RequiresAMaterialToFilterByComment(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Contains(t, plant.Member.Get("/stock-moves?comment=SO-1").DecodeRefusal().Fields, "materialId")
}

func TestListStockMoves_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	bookMove(plant, createStockedMaterial(plant, 3), "out", 1)
	firstPage := apitest.Decode[openapi.StockMovePage](plant.Member.Get("/stock-moves?limit=1"))

	moves := listMoves(plant, "cursor="+*firstPage.NextCursor)

	require.Len(t, moves, 1)
	assert.Equal(t, openapi.StockMoveReasonOpening, moves[0].Reason)
}
