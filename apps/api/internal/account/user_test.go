package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func buildUserPath(client *apitest.Client) string {
	return "/users/" + client.User.ID.String()
}

// updateUser sends changes as the plant's administrator, with the user's current version.
func updateUser(plant *apitest.Plant, target *apitest.Client, changes apitest.JSON) apitest.Response {
	changes["version"] = apitest.Decode[openapi.User](plant.Admin.Get(buildUserPath(target))).Version
	return plant.Admin.Patch(buildUserPath(target), changes)
}

func getHeadID(plant *apitest.Plant, department model.Department) *uuid.UUID {
	return apitest.Decode[openapi.Department](plant.Admin.Get(buildDepartmentPath(department.ID))).HeadUserID
}

func TestListUsers_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/users")
	})
}

func TestGetUser_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildUserPath(plant.Lead))
	})
}

func TestUpdateUser_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, expectForAdministrator(200), func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildUserPath(plant.Member), apitest.JSON{"version": 1, "role": "lead"})
	})
}

func TestListUsers_FiltersMembersOfOrganisationByName(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.AddOrganisation()
	plant.AddAccount()
	plant.Deactivate(plant.Lead)
	expectedByQuery := map[string][]string{
		"":                    {"Test admin", "Test head", "Test lead", "Test manager", "Test member"},
		"query=MANAG":         {"Test manager"},
		"role=head":           {"Test head"},
		"excludedRole=member": {"Test admin", "Test head", "Test lead", "Test manager"},
		"active=false":        {"Test lead"},
		"departmentId=" + plant.OtherDepartment.ID.String(): nil,
	}
	for query, expected := range expectedByQuery {
		var actual []string
		for _, user := range apitest.Decode[openapi.UserPage](plant.Member.Get("/users?" + query)).Items {
			actual = append(actual, user.DisplayName)
		}
		assert.Equal(t, expected, actual, query)
	}
}

func TestGetUser_ShowsAddressAndActionsOnlyToAdministrator(t *testing.T) {
	plant := apitest.NewPlant(t)

	managerView := apitest.Decode[openapi.User](plant.Manager.Get(buildUserPath(plant.Lead)))
	adminView := apitest.Decode[openapi.User](plant.Admin.Get(buildUserPath(plant.Lead)))

	assert.Nil(t, managerView.Email)
	assert.Empty(t, managerView.AllowedActions)
	assert.Equal(t, plant.Lead.User.Email, *adminView.Email)
	assert.Equal(t, []openapi.UserAction{"edit", "changeRole", "deactivate", "resetPassword"}, adminView.AllowedActions)
}

func TestUpdateUser_TakesEffectOnNextRequest(t *testing.T) {
	plant := apitest.NewPlant(t)

	updateUser(plant, plant.Member, apitest.JSON{"displayName": " Ari Silva ", "role": "lead", "departmentId": plant.OtherDepartment.ID})

	me := getMe(plant.Member)
	assert.Equal(t, "Ari Silva", me.DisplayName)
	assert.Equal(t, openapi.RoleLead, *me.Role)
	assert.Equal(t, "Assembly", *me.DepartmentName)
}

func TestUpdateUser_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Patch(buildUserPath(plant.Member), apitest.JSON{"version": 2, "role": "lead"})

	assert.Equal(t, apperror.VersionConflict, response.DecodeRefusal().Code)
}

func TestUpdateUser_RejectsIDsOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreignPlant := plant.AddOrganisation()

	assert.Equal(t, http.StatusNotFound, plant.Admin.Patch(buildUserPath(foreignPlant.Member), apitest.JSON{"version": 1, "active": false}).Status)
	assert.Contains(t, updateUser(plant, plant.Member, apitest.JSON{"departmentId": foreignPlant.Department.ID}).DecodeRefusal().Fields, "departmentId")
}

func TestUpdateUser_KeepsLastActiveAdministrator(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.AddOrganisation()
	plant.Deactivate(plant.AddUser(model.RoleAdmin, plant.Department))

	assert.Equal(t, http.StatusConflict, updateUser(plant, plant.Admin, apitest.JSON{"role": "manager"}).Status)
	assert.Equal(t, http.StatusConflict, updateUser(plant, plant.Admin, apitest.JSON{"active": false}).Status)
	assert.Equal(t, http.StatusOK, updateUser(plant, plant.Admin, apitest.JSON{"role": "admin", "active": true, "displayName": "Nadia"}).Status)
}

func TestUpdateUser_KeepsOneOfAdministratorsWhoResignSimultaneously(t *testing.T) {
	plant := apitest.NewPlant(t)
	administrators := []*apitest.Client{plant.Admin, plant.AddUser(model.RoleAdmin, plant.Department), plant.AddUser(model.RoleAdmin, plant.Department)}

	statuses := sendConcurrently(len(administrators), func(index int) apitest.Response {
		return administrators[index].Patch(buildUserPath(administrators[index]), apitest.JSON{"version": 1, "role": "member"})
	})

	assert.Equal(t, []int{200, 200, 409}, statuses)
}

func TestUpdateUser_KeepsOneOfAdministratorsWhoDeactivateEachOther(t *testing.T) {
	plant := apitest.NewPlant(t)
	administrators := []*apitest.Client{plant.Admin, plant.AddUser(model.RoleAdmin, plant.Department)}

	statuses := sendConcurrently(2, func(index int) apitest.Response {
		return administrators[index].Patch(buildUserPath(administrators[1-index]), apitest.JSON{"version": 1, "active": false})
	})

	assert.Equal(t, []int{200, 403}, statuses)
}

func TestUpdateUser_DeactivationIsReportedToRequestRefreshAndSignIn(t *testing.T) {
	plant := apitest.NewPlant(t)
	session := startSession(plant, plant.Member)

	updateUser(plant, plant.Member, apitest.JSON{"active": false})

	assert.Equal(t, apperror.AccountDeactivated, plant.Member.Get("/me").DecodeRefusal().Code)
	assert.Equal(t, apperror.AccountDeactivated, refreshSession(plant, session.RefreshToken).DecodeRefusal().Code)
	assert.Equal(t, apperror.AccountDeactivated, signIn(plant, plant.Member.User.Email, apitest.Password).DecodeRefusal().Code)
}

func TestUpdateUser_ReactivationRestoresSignInButNoSessionOrCode(t *testing.T) {
	plant := apitest.NewPlant(t)
	code := issueResetCode(plant.Admin, plant.Member)
	updateUser(plant, plant.Member, apitest.JSON{"active": false})

	updateUser(plant, plant.Member, apitest.JSON{"active": true})

	assert.Equal(t, http.StatusOK, signIn(plant, plant.Member.User.Email, apitest.Password).Status)
	assert.Equal(t, http.StatusUnauthorized, plant.Member.Get("/me").Status)
	assert.Equal(t, http.StatusBadRequest, resetPassword(plant, code).Status)
}

func TestUpdateUser_RevokesCodesOfFormerAdministrator(t *testing.T) {
	for _, changes := range []apitest.JSON{{"role": "manager"}, {"active": false}} {
		plant := apitest.NewPlant(t)
		issuer := plant.AddUser(model.RoleAdmin, plant.Department)
		invitationCode, resetCode := inviteMember(issuer, "ari@example.com").Code, issueResetCode(issuer, plant.Admin)
		inviteMember(plant.Admin, "jonas@example.com")

		updateUser(plant, issuer, changes)

		assert.Equal(t, http.StatusBadRequest, acceptInvitation(plant, invitationCode).Status)
		assert.Equal(t, http.StatusBadRequest, resetPassword(plant, resetCode).Status)
		assert.Len(t, listInvitations(plant), 1)
	}
}

func TestUpdateUser_ClearsHeadWhoLosesRole(t *testing.T) {
	for _, changes := range []apitest.JSON{{"role": "lead"}, {"active": false}, {"departmentId": nil}} {
		plant := apitest.NewPlant(t)

		updateUser(plant, plant.Head, changes)

		assert.Nil(t, getHeadID(plant, plant.Department), changes)
	}
}

func TestUpdateUser_MakesTransferredHeadTheHeadOfVacantDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)

	updateUser(plant, plant.Head, apitest.JSON{"departmentId": plant.OtherDepartment.ID})

	assert.Nil(t, getHeadID(plant, plant.Department))
	assert.Equal(t, &plant.Head.User.ID, getHeadID(plant, plant.OtherDepartment))
}

func TestUpdateUser_PromotesSecondHeadOnlyAfterFirstLeaves(t *testing.T) {
	plant := apitest.NewPlant(t)
	updateUser(plant, plant.Lead, apitest.JSON{"role": "head"})
	assert.Equal(t, &plant.Head.User.ID, getHeadID(plant, plant.Department))

	updateUser(plant, plant.Head, apitest.JSON{"active": false})

	assert.Equal(t, &plant.Lead.User.ID, getHeadID(plant, plant.Department))
}
