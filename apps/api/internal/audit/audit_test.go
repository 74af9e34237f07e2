package audit_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rondel/internal/apitest"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func buildHistoryPath(refType model.RefType, refID uuid.UUID) string {
	return fmt.Sprintf("/audit-entries?refType=%s&refId=%s", refType, refID)
}

func insertNode(plant *apitest.Plant, department model.Department, owner *apitest.Client) model.Node {
	project := model.Project{
		Entity: plant.NewEntity(), DepartmentID: department.ID, Number: 1, Title: "Valve housing",
		OwnerID: owner.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	node := model.Node{
		Entity: plant.NewEntity(), ProjectID: project.ID, Title: "Gauge study", OwnerID: owner.User.ID,
		DueDate: apitest.Today, State: model.NodeTodo, Data: map[string]string{},
	}
	plant.Insert(&project, &node)
	return node
}

func updateNode(t *testing.T, plant *apitest.Plant, before, after model.Node) {
	t.Helper()
	actor := policy.Actor{UserID: plant.Lead.User.ID, OrgID: plant.Organisation.ID}
	revision := audit.Revision{Ref: model.Ref{Type: model.RefNode, ID: before.ID}, ExpectedVersion: before.Version}
	require.NoError(t, plant.Transact(t.Context(), func(tx *gorm.DB) error {
		return audit.Update(tx, actor, before, after, revision)
	}))
}

func TestListAuditEntries_RolesOutsideTheDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	node := insertNode(plant, plant.OtherDepartment, plant.AddUser(model.RoleLead, plant.OtherDepartment))
	expected := apitest.Statuses{Member: 404, Lead: 404, Head: 404, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildHistoryPath(model.RefNode, node.ID))
	})
}

func TestListAuditEntries_ShowsNamesForChangedIDs(t *testing.T) {
	plant := apitest.NewPlant(t)
	node := insertNode(plant, plant.Department, plant.Lead)
	updated := node
	updated.OwnerID = plant.Member.User.ID
	updateNode(t, plant, node, updated)

	page := apitest.Decode[openapi.AuditEntryPage](plant.Member.Get(buildHistoryPath(model.RefNode, node.ID)))

	require.Len(t, page.Items, 1)
	entry := page.Items[0]
	assert.Equal(t, []string{"ownerId", "Test lead", "Test member"}, []string{*entry.Field, *entry.Before, *entry.After})
}

func TestUpdate_StoresDatesAndJSONColumns(t *testing.T) {
	plant := apitest.NewPlant(t)
	node := insertNode(plant, plant.Department, plant.Lead)
	updated := node
	updated.DueDate, updated.Data = apitest.Today.AddDays(3), map[string]string{"Gauge": "04"}

	updateNode(t, plant, node, updated)

	stored, err := database.FindByID[model.Node](plant.DB, node.ID)
	require.NoError(t, err)
	assert.Equal(t, updated.DueDate, stored.DueDate)
	assert.Equal(t, updated.Data, stored.Data)
}

func TestAuditEntries_CannotBeDeleted(t *testing.T) {
	apitest.CaptureLog(t)
	plant := apitest.NewPlant(t)

	err := plant.DB.Exec("DELETE FROM audit_entries").Error

	assert.ErrorContains(t, err, "append-only")
}
