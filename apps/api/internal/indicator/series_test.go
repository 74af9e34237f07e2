package indicator_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

// formatSeries returns "key=value" for each period, and "key" for a period without an actual.
func formatSeries(series []openapi.IndicatorPoint) []string {
	labels := make([]string, len(series))
	for index, point := range series {
		labels[index] = point.PeriodKey
		if point.Value != nil {
			labels[index] += "=" + point.Value.String()
		}
	}
	return labels
}

func TestGetIndicator_DistinguishesMissingPeriodFromZero(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	postActual(plant.Member, path, "2026-08", -1.5)
	postActual(plant.Member, path, "2027-01", 0)

	indicator := getIndicator(plant, path)

	assert.Equal(t, []string{"2026-08=-1.5", "2026-09", "2026-10", "2026-11", "2026-12", "2027-01=0", "2027-02"}, formatSeries(indicator.Series))
	assert.Nil(t, indicator.Series[1].IsTargetMet)
	assert.Equal(t, "2027-01", indicator.Latest.PeriodKey)
}

func TestGetIndicator_ShowsSixMissingPeriodsWithoutActuals(t *testing.T) {
	plant := apitest.NewPlant(t)

	indicator := getIndicator(plant, createIndicator(plant, apitest.JSON{"period": "quarter"}))

	assert.Equal(t, []string{"2025-Q3", "2025-Q4", "2026-Q1", "2026-Q2", "2026-Q3", "2026-Q4"}, formatSeries(indicator.Series))
	assert.Equal(t, "2027-Q1", indicator.CurrentPeriodKey)
	assert.Nil(t, indicator.Latest)
}

func TestGetIndicator_IncludesCurrentPeriodOnceEntered(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)

	postActual(plant.Member, path, "2027-03", 4)

	assert.Equal(t, "2027-03=4", formatSeries(getIndicator(plant, path).Series)[5])
}

func TestIndicatorSeries_Has36PeriodsInDetailAnd12InList(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	for monthCount := 1; monthCount <= 40; monthCount++ {
		postActual(plant.Member, path, apitest.StartTime.AddDate(0, -monthCount, 0).Format("2006-01"), 4)
	}

	detailSeries := formatSeries(getIndicator(plant, path).Series)
	listSeries := formatSeries(apitest.Decode[openapi.IndicatorPage](plant.Member.Get("/indicators")).Items[0].Series)

	require.Len(t, detailSeries, 36)
	assert.Equal(t, "2024-03=4", detailSeries[0])
	assert.Equal(t, detailSeries[24:], listSeries)
}
