package qualityrecord_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestGetTemplateVersion_Roles(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildOutputPath(template) + "/versions/1")
	})
}

func TestGetTemplateVersion_UnknownNumberIsNotFound(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, http.StatusNotFound, f.Member.Get(buildOutputPath(f.createOutput(nil))+"/versions/2").Status)
}

func TestCreateOutput_RejectsInvalidFields(t *testing.T) {
	f := newFixture(t)
	cases := map[string][]apitest.JSON{
		"templateFields.0.max":            {{"label": "Bore", "type": "number", "min": 1, "max": 0}},
		"templateFields.0.min":            {{"label": "Note", "type": "text", "min": 0}},
		"templateFields.0.expectedAnswer": {{"label": "Bore", "type": "number", "expectedAnswer": true}},
		"templateFields.0.subgroupSize":   {{"label": "Bore", "type": "number", "subgroupSize": 11}},
		"templateFields.0.label":          {{"label": " ", "type": "text"}},
		"templateFields.0.key":            {{"key": "constructor", "label": "Constructor", "type": "text"}},
		"templateFields.1.key":            {buildBoreField(10), buildBoreField(10)},
		"templateFields":                  slices.Repeat([]apitest.JSON{{"label": "Note", "type": "text"}}, 101),
	}
	for expectedPath, fields := range cases {
		refusal := f.postOutput(apitest.JSON{"templateFields": fields}).DecodeRefusal()

		assert.Equal(t, []string{expectedPath}, slices.Collect(maps.Keys(refusal.Fields)))
	}
	assert.Zero(t, f.CountRows(&model.Output{}))
}

func TestCreateOutput_DerivesDistinctKeysFromLabels(t *testing.T) {
	f := newFixture(t)

	template := f.createTemplate(
		apitest.JSON{"label": "Bore (top)", "type": "number"}, apitest.JSON{"label": "Bore", "type": "number"},
		apitest.JSON{"label": "孔径", "type": "number"}, buildBoreField(10),
	)

	var actual []string
	for _, field := range template.TemplateFields {
		actual = append(actual, field.Key)
	}
	assert.Equal(t, []string{"bore_top", "bore_2", "field", "bore"}, actual)
}

func TestCreateOutput_DerivesNoKeyThatJavaScriptClientsDrop(t *testing.T) {
	f := newFixture(t)

	template := f.createTemplate(apitest.JSON{"label": "Prototype", "type": "bool"})

	assert.Equal(t, "prototype_2", template.TemplateFields[0].Key)
}

func TestUpdateOutput_ChangedFieldsCreateNextVersion(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))

	updated := apitest.Decode[openapi.Output](f.patchFields(template, buildBoreField(8)))

	firstVersion := apitest.Decode[openapi.TemplateVersion](f.Member.Get(buildOutputPath(template) + "/versions/1"))
	assert.Equal(t, 2, updated.TemplateVersion)
	assert.Equal(t, "8", updated.TemplateFields[0].Max.String())
	assert.Equal(t, "10", firstVersion.TemplateFields[0].Max.String())
}

func TestUpdateOutput_EqualFieldsKeepVersion(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(12.5))
	field := buildBoreField(12.5)
	field["max"] = json.Number("12.50")

	updated := apitest.Decode[openapi.Output](f.patchFields(template, field))

	assert.Equal(t, 1, updated.TemplateVersion)
}

func TestUpdateOutput_RejectsChangedSubgroupSize(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))

	refusal := f.patchFields(template, apitest.JSON{"key": "bore", "label": "Bore", "type": "number", "subgroupSize": 5}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "templateFields.0.subgroupSize")
}

func TestUpdateOutput_RemovedKeyKeepsItsType(t *testing.T) {
	f := newFixture(t)
	template := apitest.Decode[openapi.Output](f.patchFields(f.createTemplate(buildBoreField(10)), apitest.JSON{"label": "Note", "type": "text"}))

	refusal := f.patchFields(template, apitest.JSON{"key": "bore", "label": "Bore", "type": "text"}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "templateFields.0.type")
}

func TestUpdateOutput_NewFieldDoesNotTakeRemovedKey(t *testing.T) {
	f := newFixture(t)

	updated := apitest.Decode[openapi.Output](f.patchFields(f.createTemplate(buildBoreField(10)), apitest.JSON{"label": "Bore", "type": "text"}))

	assert.Equal(t, "bore_2", updated.TemplateFields[0].Key)
}

func TestUpdateOutput_RecordsFieldChangesInHistory(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10), apitest.JSON{"label": "Note", "type": "text"})

	f.patchFields(template, buildBoreField(8), apitest.JSON{"label": "Clean", "type": "bool", "expectedAnswer": true})

	var actual []string
	require.NoError(t, f.DB.Model(&model.AuditEntry{}).Where("ref_id = ?", template.ID).Order("id").
		Pluck("concat_ws(' | ', action, field, before, after)", &actual).Error)
	assert.Equal(t, []string{
		"created",
		"updated | field | Bore, at most 10 mm, required | Bore, at most 8 mm, required",
		"added | field | Clean, expected Yes",
		"removed | field | Note",
		"updated | templateVersion | 1 | 2",
	}, actual)
}
