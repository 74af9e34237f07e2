package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
)

func TestRunDailyJob_Roles(t *testing.T) {
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 403, Manager: 403, Admin: 200}
	apitest.NewPlant(t).RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Post("/jobs/daily", nil)
	})
}

func TestRunDailyJob_RemindsOwnerUnderProjectModule(t *testing.T) {
	plant := newFixture(t)
	node := plant.insertNode("Gauge study", model.NodeTodo, apitest.Today.AddDays(1))

	assert.Equal(t, 1, plant.runNow().ReminderCount)

	messages := plant.ListMessages(plant.Member)
	require.Len(t, messages, 1)
	assert.Equal(t, model.ModuleProject, messages[0].Module)
	assert.Equal(t, model.Ref{Type: model.RefNode, ID: node.ID}, model.Ref{Type: messages[0].RefType, ID: messages[0].RefID})
}

func TestRunDailyJob_CoversUnfinishedNodesDueWithinTwoDays(t *testing.T) {
	plant := newFixture(t)
	for dayOffset := -2; dayOffset <= 3; dayOffset++ {
		plant.insertNode("Study", model.NodeInProgress, apitest.Today.AddDays(dayOffset))
	}
	plant.insertNode("Finished", model.NodeDone, apitest.Today)

	plant.runNow()

	expected := []string{
		"Study (PR-1) is 2 days overdue.", "Study (PR-1) is 1 day overdue.", "Study (PR-1) is due today.",
		"Study (PR-1) is due tomorrow.", "Study (PR-1) is due in 2 days.",
	}
	assert.ElementsMatch(t, expected, plant.listTexts(plant.Member, model.MessageReminder))
}

func TestRunDailyJob_RemindsProjectOwnerOfSubmittedNode(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeSubmitted, apitest.Today)

	plant.runNow()

	assert.Equal(t, []string{"Study (PR-1) is waiting for review and is due today."}, plant.listTexts(plant.Lead, model.MessageReminder))
	assert.Empty(t, plant.ListMessages(plant.Member))
}

func TestRunDailyJob_EscalatesUnassignedNodeToOneActiveUser(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today)
	previousRecipient := plant.Member

	for _, expectedRecipient := range []*apitest.Client{plant.Lead, plant.Head, plant.Manager, plant.Admin} {
		plant.Deactivate(previousRecipient)
		plant.FakeClock.Advance(24 * time.Hour)

		assert.Equal(t, 1, plant.runNow().ReminderCount)
		texts := plant.listTexts(expectedRecipient, model.MessageReminder)
		require.Len(t, texts, 1)
		assert.Contains(t, texts[0], "needs a new owner")
		previousRecipient = expectedRecipient
	}
}

func TestRunDailyJob_UsesModuleOfTopicKind(t *testing.T) {
	for _, kind := range []model.TopicKind{model.TopicRDSchedule, model.TopicRDDesign, model.TopicProcess} {
		plant := newFixture(t)
		plant.insertTopic(kind, model.TopicOpen, apitest.Today)

		plant.runNow()

		assert.Equal(t, kind.Module(), plant.ListMessages(plant.Member)[0].Module)
	}
}

func TestRunDailyJob_RemindsReviewerOfSubmittedTopic(t *testing.T) {
	plant := newFixture(t)
	plant.insertTopic(model.TopicProcess, model.TopicInReview, apitest.Today)

	plant.runNow()

	assert.Len(t, plant.ListMessages(plant.Manager), 1)
	assert.Empty(t, plant.ListMessages(plant.Member))
}

func TestRunDailyJob_RemindsHeadOfUnassignedTopic(t *testing.T) {
	plant := newFixture(t)
	plant.insertTopic(model.TopicProcess, model.TopicOpen, apitest.Today)
	plant.Deactivate(plant.Member)

	plant.runNow()

	assert.Len(t, plant.ListMessages(plant.Head), 1)
}

func TestRunDailyJob_RemindsOfEachOpenTaskOfTopic(t *testing.T) {
	plant := newFixture(t)
	topic := plant.insertTopic(model.TopicProcess, model.TopicInProgress, apitest.Today.AddDays(30))
	plant.insertTask(topic, "Sort lot", false)
	plant.insertTask(topic, "Fit counter", false)
	plant.insertTask(topic, "Update plan", true)

	plant.runNow()

	assert.ElementsMatch(t, []string{"Sort lot (IT-1) is due today.", "Fit counter (IT-1) is due today."}, plant.listTexts(plant.Lead, model.MessageReminder))
	assert.Equal(t, topic.ID, plant.ListMessages(plant.Lead)[0].RefID)
}

func TestRunDailyJob_SecondRunAddsOnlyNewItems(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("First", model.NodeTodo, apitest.Today)
	plant.runNow()
	plant.insertNode("Second", model.NodeTodo, apitest.Today)

	assert.Equal(t, 1, plant.runNow().ReminderCount)
	assert.Equal(t, 2, plant.CountRows(&model.Message{}))
}

func TestRunDailyJob_MarksPreviousReminderRead(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today)
	plant.runNow()
	plant.FakeClock.Advance(24 * time.Hour)

	plant.runNow()

	messages := plant.ListMessages(plant.Member)
	require.Len(t, messages, 2)
	assert.True(t, messages[0].Read)
	assert.False(t, messages[1].Read)
}

func TestRunDailyJob_IgnoresAnotherOrganisation(t *testing.T) {
	plant := newFixture(t)
	plant.insertNode("Study", model.NodeTodo, apitest.Today)

	plant.AddOrganisation().Admin.Post("/jobs/daily", nil)

	assert.Zero(t, plant.CountRows(&model.Message{}))
}

// Each iteration is a Monday on which all 50,000 nodes are overdue.
func BenchmarkRunDailyJob(b *testing.B) {
	plant := newFixture(b)
	require.NoError(b, plant.DB.Exec(`
		WITH owners AS (
			INSERT INTO users (id, org_id, display_name, email, password_hash, role, active)
			SELECT gen_random_uuid(), @orgID, 'Owner', number || '.owner', '', 'member', true FROM generate_series(1, 1000) number
			RETURNING id
		)
		INSERT INTO nodes (id, org_id, project_id, title, owner_id, due_date, state)
		SELECT gen_random_uuid(), @orgID, @projectID, 'Node ' || number, owners.id, @dueDate, 'todo'
		FROM owners, generate_series(1, 50) number`,
		map[string]any{"orgID": plant.Organisation.ID, "projectID": plant.project.ID, "dueDate": apitest.Today}).Error)
	require.NoError(b, plant.DB.Exec("ANALYZE").Error)
	plant.SetTime(mondayNoon)

	for b.Loop() {
		require.Equal(b, 50_000, plant.runNow().ReminderCount)
		plant.FakeClock.Advance(7 * 24 * time.Hour)
	}
}
