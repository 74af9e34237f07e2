package requests_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/dev/requests"
	"rondel/internal/apitest"
	"rondel/internal/model"
)

// tableByInputName names the table that an ID in a query or body refers to.
var tableByInputName = map[string]string{
	"by": "users", "headUserId": "users", "ownerId": "users", "participantIds": "users", "reviewerId": "users",
	"departmentId": "departments", "reviewDepartmentId": "departments",
	"projectId": "projects", "milestoneId": "milestones", "refId": "nodes", "parentId": "nodes",
	"outputId": "outputs", "excludedRecordIds": "quality_records", "sourceId": "quality_records", "source": "quality_records",
	"materialId": "materials", "parentMaterialId": "materials", "childMaterialId": "materials",
	"indicatorId": "indicators", "ids": "messages",
}

// ignoredIDInputNames are the lists in a body whose unknown IDs are skipped, not refused.
var ignoredIDInputNames = []string{"ids", "excludedRecordIds"}

func isPublic(operationID string) bool {
	roles, _ := requests.Routes[operationID].Operation.Extensions["x-roles"].([]any)
	return slices.Contains(roles, "public")
}

func TestEveryOperation_RefusesMissingTokenAndDeactivatedUser(t *testing.T) {
	t.Parallel()
	plant := apitest.NewPlant(t)
	client := generatePlant(t, plant.Server, 1, "Own")
	deactivated := plant.AddUser(model.RoleAdmin, plant.Department)
	plant.Deactivate(deactivated)
	expectedStatusByToken := map[string]int{"": http.StatusUnauthorized, deactivated.GetAccessToken(): http.StatusForbidden}

	runForEachOperation(t, func(t *testing.T, operationID string) {
		for accessToken, expectedStatus := range expectedStatusByToken {
			request := prepareRequest(t, client, operationID)
			request.AccessToken = accessToken

			response := sendRequest(t, client, operationID, request)

			if isPublic(operationID) {
				assert.Less(t, response.Status, http.StatusMultipleChoices, "a public operation ignores the token")
			} else {
				assert.Equal(t, expectedStatus, response.Status)
			}
		}
	})
}

// plantPair is two organisations in one database. Every name in foreign contains its plant's name.
type plantPair struct{ own, foreign *requests.Client }

func TestEveryOperation_HidesAnotherOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	plants := plantPair{generatePlant(t, server, 1, "Own"), generatePlant(t, server, 0xf0f0f0f0, "Foreign")}

	runForEachOperation(t, func(t *testing.T, operationID string) {
		plants.assertNoForeignData(t, sendRequest(t, plants.own, operationID, prepareRequest(t, plants.own, operationID)), "", "valid request")
		for _, input := range listInputs(operationID) {
			if input.schema.Format != "uuid" {
				continue
			}
			foreignID := plants.findForeignID(t, operationID, input)
			for _, role := range slices.Compact([]model.Role{requests.Catalogue[operationID].Role, model.RoleAdmin}) {
				for _, request := range listRequestVariants(t, operationID, prepareRequest(t, plants.own, operationID)) {
					request = input.replaceValue(t, request, foreignID)
					var err error
					request.AccessToken, err = plants.own.SignToken(plants.own.Plant.GetUserIndex(role))
					require.NoError(t, err)

					response := sendRequest(t, plants.own, operationID, request)

					plants.assertNoForeignData(t, response, foreignID, input.String())
					if input.location != openapi3.ParameterInQuery && !slices.Contains(ignoredIDInputNames, input.segments[0]) {
						assert.GreaterOrEqual(t, response.Status, http.StatusBadRequest, "%s as %s: %s", input, role, response.Body)
					}
				}
			}
		}
	})
}

// listRequestVariants returns request once per value of an enum in its path, such as each export.
func listRequestVariants(t *testing.T, operationID string, request requests.Request) []requests.Request {
	var variants []requests.Request
	for _, input := range listInputs(operationID) {
		for _, value := range input.schema.Enum {
			if input.location == openapi3.ParameterInPath {
				variant := input.replaceValue(t, request, value)
				variant.Query = nil
				variants = append(variants, variant)
			}
		}
	}
	return append(variants, request)
}

func (p plantPair) findForeignID(t *testing.T, operationID string, input input) any {
	name := input.segments[0]
	switch {
	case input.location == openapi3.ParameterInPath:
		return prepareRequest(t, p.foreign, operationID).Path[name]
	case operationID == "createOrganisation":
		return p.foreign.Plant.GetID("organisations", 0).String()
	case name == "runId":
		return prepareRequest(t, p.foreign, "getMrpRun").Path["id"]
	case name == "id" || name == "clientId":
		// The own request then repeats the key of a row that the foreign organisation has created.
		id := uuid.NewString()
		_, err := p.foreign.SendValid(operationID, input.replaceValue(t, prepareRequest(t, p.foreign, operationID), id))
		require.NoError(t, err)
		return id
	default:
		require.Contains(t, tableByInputName, name)
		return p.foreign.Plant.GetID(tableByInputName[name], 0).String()
	}
}

// assertNoForeignData lets the response repeat sentID.
func (p plantPair) assertNoForeignData(t *testing.T, response requests.Response, sentID any, description string) {
	t.Helper()
	sentText, _ := sentID.(string)
	body := strings.ToLower(strings.ReplaceAll(string(response.Body), sentText, ""))
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	assert.NotContains(t, body, strings.ToLower(p.foreign.Plant.Name), description)
	assert.NotContains(t, body, p.foreign.Plant.GetIDPrefix(), description)
}
