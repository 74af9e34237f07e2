package reminder_test

import (
	"sync"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/reminder"
)

func parseTime(t *testing.T, text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func TestRunDueJobs_StartsAtSixLocalTime(t *testing.T) {
	dueTimesByName := map[string]string{
		"standard time":             "2027-03-27T05:00:00Z",
		"day daylight saving start": "2027-03-28T04:00:00Z",
		"daylight saving time":      "2027-10-30T04:00:00Z",
		"day daylight saving end":   "2027-10-31T05:00:00Z",
	}
	for name, dueTime := range dueTimesByName {
		t.Run(name, func(t *testing.T) {
			plant := newFixture(t)
			plant.SetTimeZone("Europe/Berlin")
			plant.insertNode("Study", model.NodeTodo, apitest.Today)
			plant.SetTime(parseTime(t, dueTime).Add(-time.Second))
			plant.runDueJobs()
			assert.Empty(t, plant.ListMessages(plant.Member))

			plant.FakeClock.Advance(time.Second)
			plant.runDueJobs()

			assert.Len(t, plant.ListMessages(plant.Member), 1)
		})
	}
}

func TestRunDueJobs_RunsOncePerDay(t *testing.T) {
	plant := newFixture(t)
	plant.runDueJobs()
	plant.insertNode("Study", model.NodeTodo, apitest.Today)

	plant.runDueJobs()

	assert.Empty(t, plant.ListMessages(plant.Member))
}

func TestRunDueJobs_StillRunsAfterManualRun(t *testing.T) {
	plant := newFixture(t)
	plant.runNow()
	plant.insertNode("Study", model.NodeTodo, apitest.Today)

	plant.runDueJobs()

	assert.Len(t, plant.ListMessages(plant.Member), 1)
}

func TestRunDueJobs_CatchesUpWithOneReminderAfterDowntime(t *testing.T) {
	plant := newFixture(t)
	plant.runDueJobs()
	plant.insertNode("Study", model.NodeTodo, apitest.Today)
	plant.SetTime(parseTime(t, "2027-03-13T15:20:00Z"))

	plant.runDueJobs()

	assert.Equal(t, []string{"Study (PR-1) is 3 days overdue."}, plant.listTexts(plant.Member, model.MessageReminder))
}

func TestRunDueJobs_RepeatsFailedRun(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today)
	require.NoError(t, plant.DB.Exec("ALTER TABLE messages ADD CONSTRAINT refuse_rows CHECK (false)").Error)
	require.Error(t, (&reminder.Service{Dependencies: plant.Dependencies}).RunDueJobs(t.Context()))
	require.NoError(t, plant.DB.Exec("ALTER TABLE messages DROP CONSTRAINT refuse_rows").Error)

	plant.runDueJobs()

	assert.Len(t, plant.ListMessages(plant.Member), 1)
}

func TestRunDueJobs_TwoReplicasSendEachMessageOnce(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today)
	plant.SetTime(mondayNoon)

	var group sync.WaitGroup
	for _, replica := range []*apitest.Server{plant.Server, plant.StartReplica()} {
		group.Go(func() {
			assert.NoError(t, (&reminder.Service{Dependencies: replica.Dependencies}).RunDueJobs(t.Context()))
		})
		group.Go(func() {
			assert.Equal(t, 200, replica.NewClient(plant.Admin.GetAccessToken()).Post("/jobs/daily", nil).Status)
		})
	}
	group.Wait()

	assert.Len(t, plant.listTexts(plant.Member, model.MessageReminder), 1)
	assert.Len(t, plant.listTexts(plant.Member, model.MessageTaskDigest), 1)
}

func TestRunDailyJob_StartsNewDayAtLocalMidnight(t *testing.T) {
	plant := newFixture(t)
	plant.SetTimeZone("America/Sao_Paulo")
	plant.insertNode("Study", model.NodeTodo, civil.Date{Year: 2027, Month: time.March, Day: 10})

	for _, localTime := range []string{"2027-03-10T22:00:00-03:00", "2027-03-10T23:59:59-03:00", "2027-03-11T00:00:00-03:00"} {
		plant.SetTime(parseTime(t, localTime))
		plant.runNow()
	}

	assert.Equal(t, []string{"Study (PR-1) is due today.", "Study (PR-1) is 1 day overdue."}, plant.listTexts(plant.Member, model.MessageReminder))
}
