package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/openapi"
)

func TestGetHealth_NeedsNoToken(t *testing.T) {
	assert.Equal(t, http.StatusOK, apitest.NewServer(t).Anonymous.Get("/health").Status)
}

func TestAuthentication_RejectsTokenAfterFifteenMinutes(t *testing.T) {
	plant := apitest.NewPlant(t)
	client := plant.NewClient(plant.Member.GetAccessToken())

	plant.FakeClock.Advance(15 * time.Minute)

	assert.Equal(t, apperror.Unauthenticated, client.Get("/me").DecodeRefusal().Code)
}

func TestAuthentication_RejectsDeactivatedUser(t *testing.T) {
	plant := apitest.NewPlant(t)

	plant.Deactivate(plant.Member)

	assert.Equal(t, apperror.AccountDeactivated, plant.Member.Get("/me").DecodeRefusal().Code)
}

func TestRoleCheck_DeniesAccountOutsideOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Equal(t, apperror.Forbidden, plant.AddAccount().Get("/users").DecodeRefusal().Code)
}

func TestGetMe_ListsOnlyOperationsOfTheRole(t *testing.T) {
	plant := apitest.NewPlant(t)

	me := apitest.Decode[openapi.Me](plant.Member.Get("/me"))

	assert.Contains(t, me.AllowedActions, "listDepartments")
	assert.NotContains(t, me.AllowedActions, "createDepartment")
}

func TestGetMe_IncludesDepartmentAndOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)

	me := apitest.Decode[openapi.Me](plant.Member.Get("/me"))

	assert.Equal(t, "Machining", *me.DepartmentName)
	assert.Equal(t, "Test plant", me.Organisation.Name)
}
