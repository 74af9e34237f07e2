package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/dev/demo"
	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

func TestSeed_GivesTheHeadEachTypeOfDecision(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, demo.Seed(t.Context(), server.Dependencies))

	credentials := apitest.JSON{"email": "mira@example.com", "password": "rondel-demo-password"}
	head := server.NewClient(apitest.Decode[openapi.Session](server.Anonymous.Post("/auth/login", credentials)).AccessToken)
	var refTypes []string
	for _, action := range apitest.Decode[openapi.PendingActionPage](head.Get("/pending-actions")).Items {
		refTypes = append(refTypes, string(action.RefType))
	}
	assert.Subset(t, refTypes, []string{"record", "node", "change", "topic"})
}
