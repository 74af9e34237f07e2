package project_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestUpdateNode_EmptyDataRemovesEveryField(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04"}})

	assert.Empty(t, apitest.Decode[openapi.Node](f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{}})).Data)
}

func TestUpdateNode_KeepsDataKeysInOrderOfEntry(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04"}})

	response := f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{"%GRR": "8.4", "Gauge": "04"}})

	assert.Equal(t, []string{"Gauge", "%GRR"}, apitest.Decode[openapi.Node](response).DataKeys)
}

func TestUpdateNode_RecordsEachChangedDataField(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04", "Lot": "A", "Parts": "10"}})

	f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{"Gauge": "05", "Parts": "10", "Trials": "3"}})

	var actual []string
	require.NoError(t, f.DB.Model(&model.AuditEntry{}).Where("field = 'data'").Pluck("concat_ws(' | ', action, before, after)", &actual).Error)
	assert.ElementsMatch(t, []string{"removed | Lot: A", "updated | Gauge: 04 | Gauge: 05", "added | Trials: 3"}, actual)
}

func TestUpdateNode_LocksDataOfSubmittedAndDoneNodes(t *testing.T) {
	f := newFixture(t)
	for _, state := range []model.NodeState{model.NodeSubmitted, model.NodeDone} {
		node := f.createNodeInState(f.Member, state)

		response := f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": node.Version, "data": apitest.JSON{"Gauge": "04"}})

		assert.Equal(t, http.StatusForbidden, response.Status, state)
		assert.NotContains(t, node.AllowedActions, openapi.NodeActionEditData, state)
	}
}

func TestUpdateNode_OrdersDataByDataKeys(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04"}})

	f.Member.Patch(buildNodePath(node), apitest.JSON{
		"version": 1, "data": apitest.JSON{"Gauge": "04", "Operator": "JO", "%GRR": "8.4"}, "dataKeys": []string{"Operator", "Gauge", "%GRR"},
	})

	assert.Equal(t, []string{"Operator", "Gauge", "%GRR"}, getNode(f.Member, node).DataKeys)
}

func TestUpdateNode_RefusesToReorderLockedData(t *testing.T) {
	f := newFixture(t)
	data := apitest.JSON{"Gauge": "04", "Operator": "JO"}
	node := f.createNodeInState(f.Member, model.NodeSubmitted, apitest.JSON{"data": data})

	response := f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": node.Version, "data": data, "dataKeys": []string{"Operator", "Gauge"}})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestUpdateNode_RecordsBlankDataFieldByNameAlone(t *testing.T) {
	f := newFixture(t)

	f.Member.Patch(buildNodePath(f.createNode(f.Member)), apitest.JSON{"version": 1, "data": apitest.JSON{"Gauge": ""}})

	var actual []string
	require.NoError(t, f.DB.Model(&model.AuditEntry{}).Where("field = 'data'").Pluck("after", &actual).Error)
	assert.Equal(t, []string{"Gauge"}, actual)
}
