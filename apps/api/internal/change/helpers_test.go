package change_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func buildPath(change openapi.Change) string {
	return "/changes/" + change.ID.String()
}

func postChange(author *apitest.Client, overrides apitest.JSON) apitest.Response {
	body := apitest.JSON{"title": "New coolant", "type": "material", "productRef": "Valve housing", "element": "Reaming"}
	maps.Copy(body, overrides)
	return author.Post("/changes", body)
}

func createChange(author *apitest.Client, overrides apitest.JSON) openapi.Change {
	return apitest.Decode[openapi.Change](postChange(author, overrides))
}

// setState bypasses the workflow and keeps the version.
func setState(t *testing.T, plant *apitest.Plant, change openapi.Change, state model.ChangeState) openapi.Change {
	t.Helper()
	require.NoError(t, plant.DB.Model(&model.Change{}).Where("id = ?", change.ID).Update("state", state).Error)
	return change
}

func getChange(caller *apitest.Client, change openapi.Change) openapi.Change {
	return apitest.Decode[openapi.Change](caller.Get(buildPath(change)))
}

func postTransition(caller *apitest.Client, change openapi.Change, state model.ChangeState) apitest.Response {
	return caller.Post(buildPath(change)+"/transitions", apitest.JSON{"state": state, "version": change.Version, "comment": "Trial results"})
}

func transitionChange(caller *apitest.Client, change openapi.Change, state model.ChangeState) openapi.Change {
	return apitest.Decode[openapi.Change](postTransition(caller, change, state))
}

func tickItem(caller *apitest.Client, change openapi.Change, index int, isDone bool) apitest.Response {
	return caller.Patch(buildPath(change)+"/checklist/"+change.Checklist[index].ID.String(), apitest.JSON{"done": isDone})
}

func listHistory(caller *apitest.Client, change openapi.Change) []openapi.AuditEntry {
	return apitest.Decode[openapi.AuditEntryPage](caller.Get("/audit-entries?refType=change&refId=" + change.ID.String())).Items
}
