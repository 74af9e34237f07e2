package qualityrecord_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/dev/plantgen"
	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestListQualityRecords_SearchPagesThroughOldAndRecentMatchesInOrder(t *testing.T) {
	server := apitest.NewServer(t)
	plant := plantgen.Plant{Size: plantgen.Minimal, Seed: 1, Name: "Plant", Now: apitest.StartTime}
	plant.EventCount = 3000
	require.NoError(t, plant.Generate(t.Context(), server.DB))
	accessToken, err := server.Tokens.SignAccessToken(plant.GetID("sessions", 0))
	require.NoError(t, err)

	// The texts match the oldest lots, the newest lots, and lots of every age.
	for _, text := range []string{"L2504", "L2702", "4-0"} {
		var expectedIDs, actualIDs []string
		require.NoError(t, server.DB.Model(&model.QualityRecord{}).Where("strpos(lot, ?) > 0", text).Order("entered_at DESC").Pluck("id", &expectedIDs).Error)
		for cursor := new(""); cursor != nil; {
			target := strings.TrimSuffix("/quality-records?query="+text+"&cursor="+*cursor, "&cursor=")
			page := apitest.Decode[openapi.QualityRecordPage](server.NewClient(accessToken).Get(target))
			for _, record := range page.Items {
				actualIDs = append(actualIDs, record.ID.String())
			}
			cursor = page.NextCursor
		}

		assert.NotEmpty(t, expectedIDs, text)
		assert.Equal(t, expectedIDs, actualIDs, text)
	}
}

func TestListQualityRecords_SearchFindsALateRecordBehindAThousandNewerOnes(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	enterBore(f.Member, template, 1, apitest.JSON{"lot": "2501-A", "enteredAt": apitest.StartTime.AddDate(-2, 0, 0)})
	f.InsertRecordHistory(f.InsertTemplate(apitest.BoreField), 1100)

	assert.Equal(t, []string{"Bore 1 mm"}, listHeadlines(f.Member, "query=501-a"))
}

func TestListQualityRecords_SearchFindsTheOldRecordsOfATemplateByItsTitle(t *testing.T) {
	f := newFixture(t)
	template := f.createOutput(apitest.JSON{"title": "Leak test", "templateFields": []apitest.JSON{buildBoreField(10)}})
	enterBore(f.Member, template, 1, apitest.JSON{"enteredAt": apitest.StartTime.AddDate(-2, 0, 0)})
	f.InsertRecordHistory(f.InsertTemplate(apitest.BoreField), 1100)

	assert.Equal(t, []string{"Bore 1 mm"}, listHeadlines(f.Member, "query=leak"))
}
