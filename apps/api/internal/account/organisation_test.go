package account_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

var organisationInput = apitest.JSON{"name": "Northgate Valves", "timeZone": "Europe/Berlin"}

// sendConcurrently returns the sorted statuses of requestCount simultaneous requests.
func sendConcurrently(requestCount int, send func(index int) apitest.Response) []int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	slices.Sort(statuses)
	return statuses
}

func getMe(client *apitest.Client) openapi.Me {
	return apitest.Decode[openapi.Me](client.Get("/me"))
}

func TestCreateOrganisation_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusConflict), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/organisation", organisationInput)
	})
}

func TestGetOrganisation_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/organisation")
	})
}

func TestUpdateOrganisation_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := expectForAdministrator(200)
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Patch("/organisation", apitest.JSON{"version": 1, "name": "Southgate"})
	})
}

func TestCreateOrganisation_MakesCallerAdministrator(t *testing.T) {
	creator := apitest.NewServer(t).AddAccount()

	response := creator.Post("/organisation", organisationInput)

	assert.Equal(t, http.StatusCreated, response.Status)
	me := getMe(creator)
	assert.Equal(t, openapi.RoleAdmin, *me.Role)
	assert.Equal(t, "Europe/Berlin", me.Organisation.TimeZone)
}

func TestCreateOrganisation_AcceptsOneOfSimultaneousAttempts(t *testing.T) {
	server := apitest.NewServer(t)
	accounts := []*apitest.Client{server.AddAccount(), server.AddAccount(), server.AddAccount()}

	statuses := sendConcurrently(len(accounts), func(index int) apitest.Response {
		return accounts[index].Post("/organisation", organisationInput)
	})

	assert.Equal(t, []int{201, 409, 409}, statuses)
	assert.Equal(t, 1, server.CountRows(&model.Organisation{}))
}

func TestCreateOrganisation_ReturnsStoredOrganisationOnlyToItsMembers(t *testing.T) {
	server := apitest.NewServer(t)
	creator := server.AddAccount()
	body := apitest.JSON{"id": uuid.New(), "name": "Northgate Valves", "timeZone": "UTC"}
	creator.Post("/organisation", body)

	assert.Equal(t, http.StatusOK, creator.Post("/organisation", body).Status)
	assert.Equal(t, http.StatusConflict, server.AddAccount().Post("/organisation", body).Status)
}

func TestCreateOrganisation_RejectsInvalidTimeZone(t *testing.T) {
	creator := apitest.NewServer(t).AddAccount()
	for _, timeZone := range []string{"", "Local", "Mars/Olympus"} {
		response := creator.Post("/organisation", apitest.JSON{"name": "Northgate Valves", "timeZone": timeZone})

		assert.Contains(t, response.DecodeRefusal().Fields, "timeZone", timeZone)
	}
}

func TestGetMe_ListsCreateOrganisationOnlyWhileNoneExists(t *testing.T) {
	server := apitest.NewServer(t)
	outsider := server.AddAccount()
	assert.Contains(t, getMe(outsider).AllowedActions, "createOrganisation")

	plant := server.AddOrganisation()

	assert.NotContains(t, getMe(outsider).AllowedActions, "createOrganisation")
	assert.NotContains(t, getMe(plant.Admin).AllowedActions, "createOrganisation")
}

func TestUpdateOrganisation_ShowsSupportContactToMembers(t *testing.T) {
	plant := apitest.NewPlant(t)

	plant.Admin.Patch("/organisation", apitest.JSON{"version": 1, "supportContact": "Extension 4410"})

	assert.Equal(t, "Extension 4410", getMe(plant.Member).Organisation.SupportContact)
}

func TestUpdateOrganisation_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Patch("/organisation", apitest.JSON{"version": 2, "name": "Southgate"})

	assert.Equal(t, http.StatusConflict, response.Status)
}

func TestGetMe_ReportsPlantWideAccessOfManagersAndAdministratorsOnly(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.True(t, *getMe(plant.Manager).HasPlantWideAccess)
	assert.True(t, *getMe(plant.Admin).HasPlantWideAccess)
	assert.False(t, *getMe(plant.Head).HasPlantWideAccess)
}

func TestUpdateOrganisation_RejectsTimeZoneThatOnlyGoCanLoad(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Patch("/organisation", apitest.JSON{"version": 1, "timeZone": "Europe//Berlin"})

	assert.Contains(t, response.DecodeRefusal().Fields, "timeZone")
}
