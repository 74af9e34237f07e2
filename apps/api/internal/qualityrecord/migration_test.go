package qualityrecord_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestMigrate_StoresTheLotOfEveryRecord(t *testing.T) {
	server := apitest.RestoreRelease(t, "0.1.0")

	server.Migrate()

	var coveredCount int
	require.NoError(t, server.DB.Raw(`SELECT count(*) FROM quality_records JOIN record_lots USING (output_id, lot)
		WHERE entered_at >= day_start AND entered_at < day_start + interval '24 hours'`).Scan(&coveredCount).Error)
	assert.NotZero(t, coveredCount)
	assert.Equal(t, server.CountRows(&model.QualityRecord{}), coveredCount)
}

func TestMigrate_ListsTheViolationsOfStoredRecords(t *testing.T) {
	server := apitest.RestoreRelease(t, "0.1.0")
	server.Migrate()
	credentials := apitest.JSON{"email": "nadia@example.com", "password": "rondel-demo-password"}
	admin := server.NewClient(apitest.Decode[openapi.Session](server.Anonymous.Post("/auth/login", credentials)).AccessToken)

	actual := apitest.Decode[openapi.QualityOverview](admin.Get("/monitoring/quality")).ViolatingFields

	require.NotEmpty(t, actual)
	assert.Equal(t, "bore_diameter", actual[0].Field.Key)
}
