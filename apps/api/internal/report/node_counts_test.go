package report_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// nodeCounts holds a department's assigned, completed, overdue, due and on-time counts.
type nodeCounts [5]int

func listStoredCounts(plant *apitest.Plant) []nodeCounts {
	var counts []nodeCounts
	for _, row := range listPerformance(plant) {
		counts = append(counts, nodeCounts{row.AssignedCount, row.CompletedCount, row.OverdueCount, row.DueCount, row.OnTimeCount})
	}
	return counts
}

// countListedNodes counts the lists behind the figures, which do not read node_counts.
func countListedNodes(plant *apitest.Plant) []nodeCounts {
	var counts []nodeCounts
	for _, row := range listPerformance(plant) {
		var departmentCounts nodeCounts
		for index, filter := range []string{"", "state=done", "overdue=true", "due=true", "onTime=true"} {
			path := fmt.Sprintf("/nodes?limit=500&departmentId=%s&%s", row.DepartmentID, filter)
			departmentCounts[index] = len(apitest.Decode[openapi.NodePage](plant.Manager.Get(path)).Items)
		}
		counts = append(counts, departmentCounts)
	}
	return counts
}

// newPlantWithNodes has an open node and a node that was accepted at 01:00 UTC today for each due
// date from two days ago to two days ahead.
func newPlantWithNodes(t *testing.T) *apitest.Plant {
	plant := apitest.NewPlant(t)
	for dueDayOffset := -2; dueDayOffset <= 2; dueDayOffset++ {
		insertNode(plant, plant.Member, model.NodeSubmitted, dueDayOffset, nil)
		insertNode(plant, plant.Member, model.NodeDone, dueDayOffset, new(addHours(-11)))
	}
	return plant
}

func TestListDepartmentPerformance_EqualsNodeListsAfterEachKindOfWrite(t *testing.T) {
	plant := newPlantWithNodes(t)
	assembler := plant.AddUser(model.RoleMember, plant.OtherDepartment)
	arguments := map[string]any{"today": apitest.Today, "now": plant.Now(), "userID": assembler.User.ID, "departmentID": plant.Department.ID}

	for _, statement := range []string{
		"UPDATE nodes SET owner_id = @userID WHERE due_date = @today",
		"UPDATE organisations SET time_zone = 'America/Sao_Paulo' WHERE created_at = @now",
		"UPDATE nodes SET state = 'done', completed_at = @now WHERE state <> 'done' AND due_date >= @today",
		"UPDATE nodes SET due_date = due_date - 1 WHERE owner_id = @userID",
		"UPDATE users SET department_id = @departmentID WHERE id = @userID",
		"DELETE FROM projects WHERE id IN (SELECT project_id FROM nodes WHERE owner_id = @userID)",
	} {
		result := plant.DB.Exec(statement, arguments)

		require.NoError(t, result.Error)
		require.Positive(t, result.RowsAffected, statement)
		assert.Equal(t, countListedNodes(plant), listStoredCounts(plant), statement)
	}
}

func TestListDepartmentPerformance_EqualsNodeListsAfterConcurrentWrites(t *testing.T) {
	plant := newPlantWithNodes(t)
	nodes := apitest.Decode[openapi.NodePage](plant.Lead.Get("/nodes?state=submitted")).Items

	var group sync.WaitGroup
	for _, node := range nodes {
		group.Go(func() {
			response := plant.Lead.Post("/nodes/"+node.ID.String()+"/transitions", apitest.JSON{"state": "done", "version": 1})
			assert.Equal(t, 200, response.Status)
		})
	}
	assert.Equal(t, 200, plant.Admin.Patch("/organisation", apitest.JSON{"version": 1, "timeZone": "Pacific/Auckland"}).Status)
	group.Wait()

	assert.Equal(t, countListedNodes(plant), listStoredCounts(plant))
}

func TestListDepartmentPerformance_EndsParticipationWithTheLastNode(t *testing.T) {
	plant := newPlantWithNodes(t)

	require.NoError(t, plant.DB.Exec("DELETE FROM nodes").Error)

	assert.Zero(t, listPerformance(plant)[1].ParticipantCount)
}

func TestMigrate_CountsTheNodesOfARelease(t *testing.T) {
	server := apitest.RestoreRelease(t, "0.1.0")

	server.Migrate()

	var expected, actual []string
	require.NoError(t, server.DB.Raw(`
		SELECT (owner_id, count(*), count(completed_at), count(*) FILTER (WHERE timezone('UTC', completed_at)::date <= due_date))::text
		FROM nodes GROUP BY owner_id`).Scan(&expected).Error)
	require.NoError(t, server.DB.Raw("SELECT (owner_id, assigned_count, completed_count, on_time_count)::text FROM node_counts").Scan(&actual).Error)
	require.NotEmpty(t, expected)
	assert.ElementsMatch(t, expected, actual)
}
