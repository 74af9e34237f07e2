package requests_test

import (
	"bytes"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/dev/plantgen"
	"rondel/dev/requests"
	"rondel/internal/apitest"
)

var operationIDs = slices.Sorted(maps.Keys(requests.Routes))

// generatePlant adds a minimal plant to server. Every response is checked against openapi.yaml.
func generatePlant(t *testing.T, server *apitest.Server, seed uint32, name string) *requests.Client {
	t.Helper()
	plant := plantgen.Plant{Size: plantgen.Minimal, Seed: seed, Name: name, Now: apitest.StartTime}
	require.NoError(t, plant.Generate(t.Context(), server.DB))
	transport := func(method, target, contentType, accessToken string, body []byte) (requests.Response, error) {
		response := server.NewClient(accessToken).Send(method, target, contentType, bytes.NewReader(body))
		return requests.Response{Status: response.Status, Body: response.Body}, nil
	}
	return &requests.Client{Plant: plant, Tokens: server.Tokens, Transport: transport}
}

func prepareRequest(t *testing.T, client *requests.Client, operationID string) requests.Request {
	t.Helper()
	request, err := client.Prepare(operationID, "")
	require.NoError(t, err)
	return request
}

func sendRequest(t *testing.T, client *requests.Client, operationID string, request requests.Request) requests.Response {
	t.Helper()
	response, err := client.Send(operationID, request)
	require.NoError(t, err)
	return response
}

func runForEachOperation(t *testing.T, test func(t *testing.T, operationID string)) {
	t.Helper()
	for _, operationID := range operationIDs {
		t.Run(operationID, func(t *testing.T) { test(t, operationID) })
	}
}

func TestCatalogue_HasOneEntryPerOperation(t *testing.T) {
	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(requests.Catalogue)))
}

func TestCatalogue_EveryEntrySucceedsRepeatedly(t *testing.T) {
	t.Parallel()
	client := generatePlant(t, apitest.NewServer(t), 1, "Own")

	runForEachOperation(t, func(t *testing.T, operationID string) {
		for range 2 {
			_, err := client.SendValid(operationID, prepareRequest(t, client, operationID))

			require.NoError(t, err)
		}
	})
}
