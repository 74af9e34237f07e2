package account_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/account"
	"rondel/internal/apitest"
	"rondel/internal/model"
)

func failSignIn(plant *apitest.Plant, client *apitest.Client, attemptCount int) []int {
	return sendConcurrently(attemptCount, func(int) apitest.Response { return signIn(plant, client.User.Email, "wrong") })
}

func TestLogin_AnswersOnlyTenOfSimultaneousFailures(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Equal(t, append(slices.Repeat([]int{401}, 10), 429, 429), failSignIn(plant, plant.Member, 12))
}

func TestLogin_BlocksAddressOnEveryReplicaForFifteenMinutes(t *testing.T) {
	plant := apitest.NewPlant(t)
	replica := &apitest.Plant{Server: plant.StartReplica()}
	failSignIn(plant, plant.Member, 10)

	assert.Contains(t, signIn(replica, plant.Member.User.Email, apitest.Password).DecodeRefusal().Message, "10 in 15 minutes")
	plant.FakeClock.Advance(15 * time.Minute)
	assert.Equal(t, []int{401}, failSignIn(replica, plant.Member, 1))
	assert.Equal(t, http.StatusOK, signIn(replica, plant.Member.User.Email, apitest.Password).Status)
}

func TestLogin_DoesNotBlockAnotherAddressOrClientIP(t *testing.T) {
	plant := apitest.NewPlant(t)
	accounts := account.Service{Dependencies: plant.Dependencies, Tokens: plant.Tokens}
	failSignIn(plant, plant.Member, 10)

	_, err := accounts.Login(t.Context(), plant.Member.User.Email, apitest.Password, "203.0.113.7")

	assert.NoError(t, err)
	assert.Equal(t, http.StatusOK, signIn(plant, plant.Lead.User.Email, apitest.Password).Status)
}

func TestLogin_DoesNotCountSuccesses(t *testing.T) {
	plant := apitest.NewPlant(t)

	statuses := sendConcurrently(12, func(int) apitest.Response { return signIn(plant, plant.Member.User.Email, apitest.Password) })

	assert.Equal(t, slices.Repeat([]int{200}, 12), statuses)
}

func TestAcceptInvitation_LimitsUnknownCodesWithoutBlockingValidOne(t *testing.T) {
	plant := apitest.NewPlant(t)
	code := inviteMember(plant.Admin, "ari@example.com").Code

	statuses := sendConcurrently(11, func(int) apitest.Response { return acceptInvitation(plant, "UUUU-UUUU-UUUU") })

	assert.Equal(t, append(slices.Repeat([]int{400}, 10), 429), statuses)
	assert.Equal(t, http.StatusOK, acceptInvitation(plant, code).Status)
}

func TestAcceptInvitation_BlocksCodeAfterTenFailuresWithItsPrefix(t *testing.T) {
	plant := apitest.NewPlant(t)
	code := inviteMember(plant.Admin, "ari@example.com").Code

	sendConcurrently(10, func(int) apitest.Response { return acceptInvitation(plant, code[:4]+"-UUUU-UUUU") })

	assert.Equal(t, http.StatusTooManyRequests, acceptInvitation(plant, code).Status)
}

func TestRequestPasswordReset_SendsAtMostTenEmails(t *testing.T) {
	plant := apitest.NewPlant(t)

	statuses := sendConcurrently(11, func(int) apitest.Response { return requestPasswordReset(plant, plant.Member.User.Email) })

	assert.Equal(t, append(slices.Repeat([]int{204}, 10), 429), statuses)
	assert.Len(t, plant.Outbox.ListEmails(), 10)
}

func TestDeleteExpiredRows_RemovesRateLimitsAndResetsButNotInvitations(t *testing.T) {
	plant := apitest.NewPlant(t)
	inviteMember(plant.Admin, "ari@example.com")
	requestPasswordReset(plant, plant.Member.User.Email)
	plant.FakeClock.Advance(8 * 24 * time.Hour)

	require.NoError(t, (&account.Service{Dependencies: plant.Dependencies}).DeleteExpiredRows(t.Context()))

	assert.Zero(t, plant.CountRows(&model.RateLimit{}))
	assert.Zero(t, plant.CountRows(&model.PasswordReset{}))
	assert.Len(t, listInvitations(plant), 1)
}
