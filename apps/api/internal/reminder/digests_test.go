package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/model"
)

var mondayNoon = apitest.StartTime.AddDate(0, 0, 5)

func TestDigest_ListsWorkByDueDate(t *testing.T) {
	plant := newFixture(t)
	for index, title := range []string{"Study", "Pilot", "Audit", "Release"} {
		plant.insertNode(title, model.NodeTodo, apitest.Today.AddDays(10*index))
	}
	plant.insertTopic(model.TopicProcess, model.TopicOpen, apitest.Today.AddDays(60))
	plant.SetTime(mondayNoon)

	plant.runNow()

	expected := "Still to do\n4 nodes (1 overdue): Study, Pilot, Audit and more\n1 improvement topic: Oversize bores"
	assert.Equal(t, []string{expected}, plant.listTexts(plant.Member, model.MessageTaskDigest))
}

func TestDigest_ListsUnreviewedRecordsAndPendingChanges(t *testing.T) {
	plant := newFixture(t)
	plant.insertUnreviewedRecord()
	plant.insertPendingChange(plant.Member)
	plant.SetTime(mondayNoon)

	plant.runNow()

	assert.Equal(t, []string{"Still to do\n1 record to review: Final inspection\n1 change to approve: New coolant"}, plant.listTexts(plant.Head, model.MessageTaskDigest))
	assert.Equal(t, []string{"Still to do\n1 change to approve: New coolant"}, plant.listTexts(plant.Manager, model.MessageTaskDigest))
}

func TestDigest_OmitsOwnChangeWhileAnotherApproverExists(t *testing.T) {
	plant := newFixture(t)
	plant.insertPendingChange(plant.Head)
	plant.SetTime(mondayNoon)

	assert.Equal(t, 1, plant.runNow().DigestCount)
	assert.Empty(t, plant.ListMessages(plant.Head))
}

func TestDigest_IsNotSentWhenEmpty(t *testing.T) {
	plant := newFixture(t)
	plant.SetTime(mondayNoon)

	assert.Zero(t, plant.runNow().DigestCount)
}

func TestDigest_IsSentOncePerWeek(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today.AddDays(60))
	var digestCounts []int

	for dayOffset := -1; dayOffset <= 7; dayOffset++ {
		plant.SetTime(mondayNoon.AddDate(0, 0, dayOffset))
		plant.runDueJobs()
		assert.Zero(t, plant.runNow().DigestCount)
		digestCounts = append(digestCounts, len(plant.ListMessages(plant.Member)))
	}

	assert.Equal(t, []int{0, 1, 1, 1, 1, 1, 1, 1, 2}, digestCounts)
}

func TestDigest_CatchesUpAfterMissedMonday(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today.AddDays(60))
	plant.runDueJobs()
	plant.SetTime(mondayNoon.AddDate(0, 0, 2))

	plant.runDueJobs()

	assert.Len(t, plant.listTexts(plant.Member, model.MessageTaskDigest), 1)
}

func TestDigest_UsesMondayOfOrganisation(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today)
	plant.SetTimeZone("Pacific/Auckland")
	plant.SetTime(mondayNoon.AddDate(0, 0, -1))

	assert.Equal(t, 1, plant.runNow().DigestCount)
}
