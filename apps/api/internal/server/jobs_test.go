package server_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/server"
)

const (
	jobTimeout   = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

func startJobs(t *testing.T, plant *apitest.Plant) {
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- server.RunJobs(ctx, plant.Dependencies) }()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
}

func TestRunJobs_CatchesUpAtStart(t *testing.T) {
	plant := apitest.NewPlant(t)

	startJobs(t, plant)

	require.Eventually(t, func() bool { return plant.CountRows(&model.DailyRun{}) == 1 }, jobTimeout, pollInterval)
}

func TestRunJobs_RunsDailyJobOnceItIsDue(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTime(time.Date(2027, time.March, 11, 5, 55, 0, 0, time.UTC))

	startJobs(t, plant)

	require.Eventually(t, func() bool {
		plant.FakeClock.Advance(time.Minute)
		return plant.CountRows(&model.DailyRun{}) > 0
	}, jobTimeout, pollInterval)
}

func TestRunJobs_DeletesExpiredSessions(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTime(apitest.StartTime.AddDate(2, 0, 0))
	plant.AddAccount()

	startJobs(t, plant)

	require.Eventually(t, func() bool { return plant.CountRows(&model.Session{}) == 1 }, jobTimeout, pollInterval)
}

func TestRunJobs_RefreshesStaleCharts(t *testing.T) {
	plant := apitest.NewPlant(t)
	require.NoError(t, plant.DB.Exec("INSERT INTO stale_charts VALUES (?)", model.NewID()).Error)

	startJobs(t, plant)

	require.Eventually(t, func() bool {
		isStale, err := database.Exists(plant.DB.Table("stale_charts"))
		return err == nil && !isStale
	}, jobTimeout, pollInterval)
}
