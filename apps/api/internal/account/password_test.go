package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/account"
	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

var codePattern = regexp.MustCompile(`[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}`)

func requestPasswordReset(plant *apitest.Plant, email string) apitest.Response {
	return plant.Anonymous.Post("/auth/request-password-reset", apitest.JSON{"email": email})
}

func issueResetCode(administrator, target *apitest.Client) string {
	return apitest.Decode[openapi.IssuedPasswordReset](administrator.Post(buildUserPath(target)+"/password-reset", nil)).Code
}

func resetPassword(plant *apitest.Plant, code string) apitest.Response {
	return plant.Anonymous.Post("/auth/reset-password", apitest.JSON{"code": code, "password": newPassword})
}

func changePassword(caller *apitest.Client, currentPassword string) apitest.Response {
	return caller.Post("/auth/change-password", apitest.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestRequestPasswordReset_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return requestPasswordReset(plant, caller.User.Email)
	})
}

func TestResetPassword_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return resetPassword(plant, issueResetCode(plant.Admin, caller))
	})
}

func TestIssuePasswordReset_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, expectForAdministrator(201), func(caller *apitest.Client) apitest.Response {
		return caller.Post(buildUserPath(plant.Member)+"/password-reset", nil)
	})
}

func TestChangePassword_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return changePassword(caller, apitest.Password)
	})
}

func TestRequestPasswordReset_SendsNothingToUnknownOrDeactivatedAddress(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Deactivate(plant.Member)

	assert.Equal(t, http.StatusNoContent, requestPasswordReset(plant, "nobody@example.com").Status)
	assert.Equal(t, http.StatusNoContent, requestPasswordReset(plant, plant.Member.User.Email).Status)
	assert.Empty(t, plant.Outbox.ListEmails())
}

func TestResetPassword_ReplacesPassword(t *testing.T) {
	plant := apitest.NewPlant(t)
	email := plant.Member.User.Email
	requestPasswordReset(plant, email)

	resetPassword(plant, codePattern.FindString(plant.Outbox.ListEmails()[0].Body))

	assert.Equal(t, http.StatusUnauthorized, signIn(plant, email, apitest.Password).Status)
	assert.Equal(t, http.StatusOK, signIn(plant, email, newPassword).Status)
}

func TestResetPassword_ReplacesEverySessionWithANewOne(t *testing.T) {
	plant := apitest.NewPlant(t)
	requestPasswordReset(plant, plant.Member.User.Email)

	session := apitest.Decode[openapi.Session](resetPassword(plant, codePattern.FindString(plant.Outbox.ListEmails()[0].Body)))

	assert.Equal(t, http.StatusOK, plant.NewClient(session.AccessToken).Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, plant.Member.Get("/me").Status)
}

func TestResetPassword_InvalidatesEveryCodeOfUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	codes := []string{issueResetCode(plant.Admin, plant.Member), issueResetCode(plant.Admin, plant.Member)}

	statuses := sendConcurrently(4, func(index int) apitest.Response { return resetPassword(plant, codes[index%2]) })

	assert.Equal(t, []int{200, 400, 400, 400}, statuses)
}

func TestResetPassword_RejectsCodeAfterOneHour(t *testing.T) {
	plant := apitest.NewPlant(t)
	code := issueResetCode(plant.Admin, plant.Member)

	plant.FakeClock.Advance(time.Hour)

	assert.Contains(t, resetPassword(plant, code).DecodeRefusal().Fields, "code")
}

func TestIssuePasswordReset_RejectsDeactivatedUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Deactivate(plant.Member)

	assert.Equal(t, http.StatusConflict, plant.Admin.Post(buildUserPath(plant.Member)+"/password-reset", nil).Status)
}

func TestIssuePasswordReset_HidesUserOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Equal(t, http.StatusNotFound, plant.Admin.Post(buildUserPath(plant.AddOrganisation().Member)+"/password-reset", nil).Status)
}

func TestIssuePasswordResetByEmail_RestoresLockedOutAdministrator(t *testing.T) {
	plant := apitest.NewPlant(t)
	accounts := account.Service{Dependencies: plant.Dependencies, Tokens: plant.Tokens}
	failSignIn(plant, plant.Admin, 10)

	reset, err := accounts.IssuePasswordResetByEmail(t.Context(), plant.Admin.User.Email)
	require.NoError(t, err)
	resetPassword(plant, reset.Code)

	assert.Equal(t, http.StatusOK, signIn(plant, plant.Admin.User.Email, newPassword).Status)
}

func TestChangePassword_KeepsOnlyCallersSession(t *testing.T) {
	plant := apitest.NewPlant(t)
	otherSession := startSession(plant, plant.Member)

	changePassword(plant.Member, apitest.Password)

	assert.Equal(t, http.StatusOK, plant.Member.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, refreshSession(plant, otherSession.RefreshToken).Status)
	assert.Equal(t, http.StatusOK, signIn(plant, plant.Member.User.Email, newPassword).Status)
}

func TestChangePassword_ReportsWrongPasswordAsFieldError(t *testing.T) {
	response := changePassword(apitest.NewPlant(t).Member, "wrong")

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, response.DecodeRefusal().Fields, "currentPassword")
}
