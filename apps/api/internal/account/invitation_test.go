package account_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

const newPassword = "a different password"

func inviteMember(administrator *apitest.Client, email string) openapi.IssuedInvitation {
	return apitest.Decode[openapi.IssuedInvitation](administrator.Post("/invitations", apitest.JSON{"email": email, "role": "member"}))
}

func acceptInvitation(plant *apitest.Plant, code string) apitest.Response {
	return plant.Anonymous.Post("/auth/accept-invitation", apitest.JSON{"code": code, "password": newPassword, "displayName": "Ari Silva"})
}

func listInvitations(plant *apitest.Plant) []openapi.Invitation {
	return apitest.Decode[openapi.InvitationPage](plant.Admin.Get("/invitations")).Items
}

func expectForAdministrator(status int) apitest.Statuses {
	return apitest.Statuses{Member: 403, Lead: 403, Head: 403, Manager: 403, Admin: status}
}

func TestListInvitations_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, expectForAdministrator(200), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/invitations")
	})
}

func TestCreateInvitation_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, expectForAdministrator(201), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/invitations", apitest.JSON{"email": "ari@example.com", "role": "member"})
	})
}

func TestReissueInvitation_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	invitation := inviteMember(plant.Admin, "ari@example.com")
	plant.RunForEachRole(t, expectForAdministrator(200), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/invitations/"+invitation.ID.String()+"/reissue", nil)
	})
}

func TestRevokeInvitation_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	invitation := inviteMember(plant.Admin, "ari@example.com")
	plant.RunForEachRole(t, expectForAdministrator(204), func(caller *apitest.Client) apitest.Response {
		return caller.Delete("/invitations/" + invitation.ID.String())
	})
}

func TestAcceptInvitation_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, role := range model.Roles {
		body := apitest.JSON{"email": string(role) + "@example.com", "role": role, "departmentId": plant.OtherDepartment.ID}
		invitation := apitest.Decode[openapi.IssuedInvitation](plant.Admin.Post("/invitations", body))

		me := apitest.Decode[openapi.Session](acceptInvitation(plant, invitation.Code)).User

		assert.EqualValues(t, role, *me.Role)
		assert.Equal(t, "Assembly", *me.DepartmentName)
	}
	assert.Empty(t, listInvitations(plant))
}

func TestCreateInvitation_SendsCodeToNormalizedAddress(t *testing.T) {
	plant := apitest.NewPlant(t)

	invitation := inviteMember(plant.Admin, " Ari@Example.com ")

	emails := plant.Outbox.ListEmails()
	require.Len(t, emails, 1)
	assert.True(t, invitation.IsEmailSent)
	assert.Equal(t, "ari@example.com", emails[0].To)
	assert.Contains(t, emails[0].Body, invitation.Code)
}

func TestCreateInvitation_ReturnsWorkingCodeWhenDeliveryFails(t *testing.T) {
	apitest.CaptureLog(t)
	plant := apitest.NewPlant(t)
	plant.Outbox.Err = errors.New("connection refused")

	invitation := inviteMember(plant.Admin, "ari@example.com")

	assert.False(t, invitation.IsEmailSent)
	assert.Equal(t, http.StatusOK, acceptInvitation(plant, invitation.Code).Status)
}

func TestCreateInvitation_DoesNotStoreCode(t *testing.T) {
	plant := apitest.NewPlant(t)
	invitation := inviteMember(plant.Admin, "ari@example.com")

	var rowText string
	require.NoError(t, plant.DB.Raw("SELECT invitations::text FROM invitations").Scan(&rowText).Error)

	assert.NotContains(t, strings.ReplaceAll(rowText, "-", ""), strings.ReplaceAll(invitation.Code, "-", ""))
}

func TestCreateInvitation_RejectsExistingMember(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Post("/invitations", apitest.JSON{"email": plant.Member.User.Email, "role": "admin"})

	assert.Equal(t, apperror.DuplicateKey, response.DecodeRefusal().Code)
}

func TestCreateInvitation_RejectsDepartmentOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"email": "ari@example.com", "role": "member", "departmentId": plant.AddOrganisation().Department.ID}

	assert.Contains(t, plant.Admin.Post("/invitations", body).DecodeRefusal().Fields, "departmentId")
}

func TestCreateInvitation_ReplacesEarlierInvitationOfAddress(t *testing.T) {
	plant := apitest.NewPlant(t)
	first := inviteMember(plant.Admin, "ari@example.com")

	inviteMember(plant.Admin, "ari@example.com")

	assert.Len(t, listInvitations(plant), 1)
	assert.Equal(t, http.StatusBadRequest, acceptInvitation(plant, first.Code).Status)
}

func TestCreateInvitation_ReturnsWorkingCodeForRepeatedID(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"id": uuid.New(), "email": "ari@example.com", "role": "member"}
	plant.Admin.Post("/invitations", body)

	response := plant.Admin.Post("/invitations", body)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, http.StatusOK, acceptInvitation(plant, apitest.Decode[openapi.IssuedInvitation](response).Code).Status)
}

func TestInvitations_HideAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	id := inviteMember(plant.AddOrganisation().Admin, "ari@example.com").ID.String()

	assert.Empty(t, listInvitations(plant))
	assert.Equal(t, http.StatusNotFound, plant.Admin.Post("/invitations/"+id+"/reissue", nil).Status)
	assert.Equal(t, http.StatusNotFound, plant.Admin.Delete("/invitations/"+id).Status)
	assert.Equal(t, http.StatusNotFound, plant.Admin.Post("/invitations", apitest.JSON{"id": id, "email": "ari@example.com", "role": "member"}).Status)
}

func TestReissueInvitation_InvalidatesPreviousCode(t *testing.T) {
	plant := apitest.NewPlant(t)
	first := inviteMember(plant.Admin, "ari@example.com")

	second := apitest.Decode[openapi.IssuedInvitation](plant.Admin.Post("/invitations/"+first.ID.String()+"/reissue", nil))

	assert.Equal(t, http.StatusBadRequest, acceptInvitation(plant, first.Code).Status)
	assert.Equal(t, http.StatusOK, acceptInvitation(plant, second.Code).Status)
}

func TestRevokeInvitation_InvalidatesCode(t *testing.T) {
	plant := apitest.NewPlant(t)
	invitation := inviteMember(plant.Admin, "ari@example.com")

	plant.Admin.Delete("/invitations/" + invitation.ID.String())

	assert.Contains(t, acceptInvitation(plant, invitation.Code).DecodeRefusal().Fields, "code")
}

func TestAcceptInvitation_RejectsCodeAfterSevenDays(t *testing.T) {
	plant := apitest.NewPlant(t)
	invitation := inviteMember(plant.Admin, "ari@example.com")

	plant.FakeClock.Advance(7 * 24 * time.Hour)

	assert.Contains(t, acceptInvitation(plant, invitation.Code).DecodeRefusal().Fields, "code")
	assert.True(t, listInvitations(plant)[0].IsExpired)
}

func TestAcceptInvitation_IgnoresCaseSeparatorsAndHomoglyphs(t *testing.T) {
	plant := apitest.NewPlant(t)
	code := inviteMember(plant.Admin, "ari@example.com").Code

	typedCode := strings.NewReplacer("-", " ", "0", "o", "1", "l").Replace(strings.ToLower(code))

	assert.Equal(t, http.StatusOK, acceptInvitation(plant, typedCode).Status)
}

func TestAcceptInvitation_AcceptsOneOfSimultaneousAttempts(t *testing.T) {
	plant := apitest.NewPlant(t)
	code := inviteMember(plant.Admin, "ari@example.com").Code

	statuses := sendConcurrently(3, func(int) apitest.Response { return acceptInvitation(plant, code) })

	assert.Equal(t, []int{200, 400, 400}, statuses)
}

func TestAcceptInvitation_RevokesAccessOfEarlierRegistration(t *testing.T) {
	plant := apitest.NewPlant(t)
	registered := plant.AddAccount()
	email := registered.User.Email

	session := apitest.Decode[openapi.Session](acceptInvitation(plant, inviteMember(plant.Admin, email).Code))

	assert.Equal(t, "Ari Silva", session.User.DisplayName)
	assert.Equal(t, http.StatusUnauthorized, registered.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, signIn(plant, email, apitest.Password).Status)
	assert.Equal(t, http.StatusOK, signIn(plant, email, newPassword).Status)
}

func TestAcceptInvitation_NeverModifiesExistingMember(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreignCode := inviteMember(plant.AddOrganisation().Admin, "ari@example.com").Code
	acceptInvitation(plant, inviteMember(plant.Admin, "ari@example.com").Code)

	assert.Equal(t, apperror.DuplicateKey, acceptInvitation(plant, foreignCode).DecodeRefusal().Code)
}

func TestAcceptInvitation_MakesInvitedHeadTheHeadOfVacantDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"email": "ari@example.com", "role": "head", "departmentId": plant.OtherDepartment.ID}

	acceptInvitation(plant, apitest.Decode[openapi.IssuedInvitation](plant.Admin.Post("/invitations", body)).Code)

	department := apitest.Decode[openapi.Department](plant.Admin.Get(buildDepartmentPath(plant.OtherDepartment.ID)))
	assert.Equal(t, "Ari Silva", department.Head.DisplayName)
}
