package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func signIn(plant *apitest.Plant, email, password string) apitest.Response {
	return plant.Anonymous.Post("/auth/login", apitest.JSON{"email": email, "password": password})
}

func startSession(plant *apitest.Plant, client *apitest.Client) openapi.Session {
	return apitest.Decode[openapi.Session](signIn(plant, client.User.Email, apitest.Password))
}

func refreshSession(plant *apitest.Plant, refreshToken string) apitest.Response {
	return plant.Anonymous.Post("/auth/refresh", apitest.JSON{"refreshToken": refreshToken})
}

func registerAccount(plant *apitest.Plant, email, password string) apitest.Response {
	return plant.Anonymous.Post("/auth/register", apitest.JSON{"email": email, "password": password, "displayName": "Ari Silva"})
}

func TestRegister_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/auth/register", apitest.JSON{"email": "second." + caller.User.Email, "password": newPassword, "displayName": "Ari"})
	})
}

func TestLogin_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return signIn(plant, caller.User.Email, apitest.Password)
	})
}

func TestRefreshSession_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return refreshSession(plant, startSession(plant, caller).RefreshToken)
	})
}

func TestLogout_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/auth/logout", apitest.JSON{"refreshToken": startSession(plant, caller).RefreshToken})
	})
}

func TestGetMe_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/me")
	})
}

func TestRegister_DoesNotJoinByInvitedAddress(t *testing.T) {
	plant := apitest.NewPlant(t)
	inviteMember(plant.Admin, "ari@example.com")

	me := apitest.Decode[openapi.Session](registerAccount(plant, "ari@example.com", newPassword)).User

	assert.Nil(t, me.OrgID)
	assert.Nil(t, me.Role)
}

func TestRegister_RejectsDuplicateAddressInAnyCase(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := registerAccount(plant, strings.ToUpper(plant.Member.User.Email), newPassword)

	assert.Equal(t, apperror.DuplicateKey, response.DecodeRefusal().Code)
}

func TestRegister_RejectsPasswordOutsideLimits(t *testing.T) {
	plant := apitest.NewPlant(t)
	userCount := plant.CountRows(&model.User{})

	for _, password := range []string{"123456789", strings.Repeat("é", 9), strings.Repeat("a", 73), strings.Repeat("é", 37)} {
		assert.Contains(t, registerAccount(plant, "ari@example.com", password).DecodeRefusal().Fields, "password", password)
	}
	assert.Equal(t, userCount, plant.CountRows(&model.User{}))
}

func TestLogin_IgnoresCaseAndSpacesOfAddress(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Equal(t, http.StatusOK, signIn(plant, " "+strings.ToUpper(plant.Member.User.Email)+" ", apitest.Password).Status)
}

func TestLogin_GivesOneRefusalForWrongPasswordAndUnknownAddress(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := signIn(plant, plant.Member.User.Email, "wrong").DecodeRefusal()

	assert.Equal(t, apperror.InvalidCredentials, refusal.Code)
	assert.Equal(t, refusal, signIn(plant, "nobody@example.com", "wrong").DecodeRefusal())
}

func TestLogin_RejectsPasswordThatMatchesOnlyFirst72Bytes(t *testing.T) {
	plant := apitest.NewPlant(t)
	password := strings.Repeat("a", 72)
	registerAccount(plant, "ari@example.com", password)

	assert.Equal(t, http.StatusOK, signIn(plant, "ari@example.com", password).Status)
	assert.Equal(t, http.StatusUnauthorized, signIn(plant, "ari@example.com", password+"b").Status)
}

func TestRefreshSession_AcceptsPreviousTokenUntilSuccessorIsUsed(t *testing.T) {
	plant := apitest.NewPlant(t)
	firstToken := startSession(plant, plant.Member).RefreshToken
	secondToken := apitest.Decode[openapi.Session](refreshSession(plant, firstToken)).RefreshToken

	assert.Equal(t, http.StatusOK, refreshSession(plant, firstToken).Status)
	assert.Equal(t, http.StatusOK, refreshSession(plant, secondToken).Status)
	assert.Equal(t, http.StatusUnauthorized, refreshSession(plant, firstToken).Status)
}

func TestRefreshSession_AcceptsSimultaneousRequests(t *testing.T) {
	plant := apitest.NewPlant(t)
	refreshToken := startSession(plant, plant.Member).RefreshToken

	statuses := sendConcurrently(3, func(int) apitest.Response { return refreshSession(plant, refreshToken) })

	assert.Equal(t, []int{200, 200, 200}, statuses)
}

func TestRefreshSession_RejectsTokenAfterThirtyDays(t *testing.T) {
	plant := apitest.NewPlant(t)
	session := startSession(plant, plant.Member)

	plant.FakeClock.Advance(30 * 24 * time.Hour)

	assert.Equal(t, http.StatusUnauthorized, refreshSession(plant, session.RefreshToken).Status)
}

func TestTokens_AreNotInterchangeable(t *testing.T) {
	plant := apitest.NewPlant(t)
	session := startSession(plant, plant.Member)

	assert.Equal(t, http.StatusUnauthorized, refreshSession(plant, session.AccessToken).Status)
	assert.Equal(t, http.StatusUnauthorized, plant.NewClient(session.RefreshToken).Get("/me").Status)
}

func TestLogout_EndsOnlyItsSession(t *testing.T) {
	plant := apitest.NewPlant(t)
	session := startSession(plant, plant.Member)

	plant.Anonymous.Post("/auth/logout", apitest.JSON{"refreshToken": session.RefreshToken})

	assert.Equal(t, http.StatusUnauthorized, refreshSession(plant, session.RefreshToken).Status)
	assert.Equal(t, http.StatusUnauthorized, plant.NewClient(session.AccessToken).Get("/me").Status)
	assert.Equal(t, http.StatusOK, plant.Member.Get("/me").Status)
}
