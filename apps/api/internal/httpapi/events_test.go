package httpapi_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/realtime"
)

const readTimeout = 20 * time.Second

func dialEvents(t *testing.T, serverURL, accessToken string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(serverURL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(apitest.JSON{"accessToken": accessToken}))
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	return connection
}

// subscribeToEvents returns once the server has confirmed the subscription.
func subscribeToEvents(t *testing.T, serverURL string, client *apitest.Client) *websocket.Conn {
	t.Helper()
	connection := dialEvents(t, serverURL, client.GetAccessToken())
	readTags(t, connection)
	return connection
}

func readTags(t *testing.T, connection *websocket.Conn) []string {
	t.Helper()
	var frame struct{ Tags []string }
	require.NoError(t, connection.ReadJSON(&frame))
	return frame.Tags
}

func isClosedByServer(connection *websocket.Conn) bool {
	_, _, err := connection.ReadMessage()
	return websocket.IsCloseError(err, websocket.CloseAbnormalClosure)
}

func TestEvents_DeliverTagsOfAWriteToAnotherReplica(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Listen()
	connection := subscribeToEvents(t, plant.StartReplica().Listen(), plant.Member)

	plant.Admin.Post("/departments", apitest.JSON{"name": "Paint shop"})

	assert.Equal(t, []string{"Departments"}, readTags(t, connection))
}

func TestEvents_OmitTagsAddressedToAnotherUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	serverURL := plant.Listen()
	recipientConnection := subscribeToEvents(t, serverURL, plant.Lead)
	otherConnection := subscribeToEvents(t, serverURL, plant.Member)

	plant.Events.Publish(plant.Lead.User.ID, realtime.MessagesTag)
	require.Equal(t, []string{"Messages"}, readTags(t, recipientConnection))
	plant.Events.Publish(plant.Organisation.ID, "Departments")

	assert.Equal(t, []string{"Departments"}, readTags(t, otherConnection))
}

func TestEvents_CloseForInvalidToken(t *testing.T) {
	connection := dialEvents(t, apitest.NewServer(t).Listen(), "not-a-token")

	assert.True(t, isClosedByServer(connection))
}

func TestEvents_CloseAtTokenExpiry(t *testing.T) {
	plant := apitest.NewPlant(t)
	connection := subscribeToEvents(t, plant.Listen(), plant.Member)

	plant.FakeClock.Advance(15 * time.Minute)

	assert.True(t, isClosedByServer(connection))
}

func TestEvents_CloseForDeactivatedUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	connection := subscribeToEvents(t, plant.Listen(), plant.Member)

	plant.Deactivate(plant.Member)
	plant.Events.Publish(plant.Organisation.ID, realtime.UsersTag)

	assert.True(t, isClosedByServer(connection))
}

func TestEvents_CloseAfterTheListenerLostItsConnection(t *testing.T) {
	apitest.CaptureLog(t)
	plant := apitest.NewPlant(t)
	connection := subscribeToEvents(t, plant.Listen(), plant.Member)

	require.NoError(t, plant.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	assert.True(t, isClosedByServer(connection))
}
