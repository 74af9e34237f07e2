package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
)

// queuedEntry is a request of the offline queue, and the model of the table that stores it.
type queuedEntry struct {
	path       string
	body       apitest.JSON
	tableModel any
}

type resource struct{ ID uuid.UUID }

func createResource(plant *apitest.Plant, path string, body apitest.JSON) string {
	return apitest.Decode[resource](plant.Head.Post(path, body)).ID.String()
}

// buildQueuedEntries returns one entry of each kind, all with clientID, for new parents.
func buildQueuedEntries(plant *apitest.Plant, clientID uuid.UUID) []queuedEntry {
	materialID := createResource(plant, "/materials", apitest.JSON{"code": uuid.NewString(), "name": "Bracket"})
	boardID := createResource(plant, "/boards", apitest.JSON{"name": "Line 1", "redThreshold": 320})
	indicatorID := createResource(plant, "/indicators", apitest.JSON{"name": "Scrap rate", "target": 5, "direction": "lower"})
	templateID := plant.InsertTemplate(apitest.BoreField).ID
	return []queuedEntry{
		{"/stock-moves", apitest.JSON{"clientId": clientID, "materialId": materialID, "direction": "in", "quantity": 2}, &model.StockMove{}},
		{"/quality-records", apitest.JSON{"clientId": clientID, "outputId": templateID, "values": apitest.JSON{"bore": 12}}, &model.QualityRecord{}},
		{"/boards/" + boardID + "/values", apitest.JSON{"clientId": clientID, "value": 400}, &model.BoardValue{}},
		{"/indicators/" + indicatorID + "/actuals", apitest.JSON{"clientId": clientID, "periodKey": "2027-02", "value": 4}, &model.IndicatorActual{}},
	}
}

func postEntries(t *testing.T, author *apitest.Client, entries []queuedEntry) {
	t.Helper()
	for _, entry := range entries {
		require.Equal(t, http.StatusCreated, author.Post(entry.path, entry.body).Status, entry.path)
	}
}

func TestQueuedEntry_IsStoredOnceWhoeverRepeatsIt(t *testing.T) {
	plant := apitest.NewPlant(t)
	entries := buildQueuedEntries(plant, uuid.New())
	postEntries(t, plant.Member, entries)
	senders := []*apitest.Client{plant.Member, plant.Lead, plant.AddUser(model.RoleMember, plant.OtherDepartment)}

	for _, entry := range entries {
		for _, sender := range senders {
			assert.Equal(t, http.StatusOK, sender.Post(entry.path, entry.body).Status, entry.path)
		}
		assert.Equal(t, 1, plant.CountRows(entry.tableModel), entry.path)
	}
}

func TestQueuedEntry_IsStoredOnceAfterItsAuthorWasDemotedAndTransferred(t *testing.T) {
	plant := apitest.NewPlant(t)
	entries := buildQueuedEntries(plant, uuid.New())
	postEntries(t, plant.Manager, entries)
	transfer := apitest.JSON{"version": 1, "role": "member", "departmentId": plant.OtherDepartment.ID}
	require.Equal(t, http.StatusOK, plant.Admin.Patch("/users/"+plant.Manager.User.ID.String(), transfer).Status)

	for _, entry := range entries {
		assert.Equal(t, http.StatusOK, plant.Manager.Post(entry.path, entry.body).Status, entry.path)
		assert.Equal(t, 1, plant.CountRows(entry.tableModel), entry.path)
	}
}

func TestQueuedEntry_IsStoredOnceWhenRepeatedForAnotherParent(t *testing.T) {
	plant := apitest.NewPlant(t)
	clientID := uuid.New()
	postEntries(t, plant.Member, buildQueuedEntries(plant, clientID))

	for _, entry := range buildQueuedEntries(plant, clientID) {
		assert.Equal(t, http.StatusOK, plant.Member.Post(entry.path, entry.body).Status, entry.path)
		assert.Equal(t, 1, plant.CountRows(entry.tableModel), entry.path)
	}
}

func TestQueuedEntry_IsNotRevealedToAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	entries := buildQueuedEntries(plant, uuid.New())
	postEntries(t, plant.Member, entries)
	foreignManager := plant.AddOrganisation().Manager

	for _, entry := range entries {
		assert.GreaterOrEqual(t, foreignManager.Post(entry.path, entry.body).Status, http.StatusBadRequest, entry.path)
	}
}
