package qualityrecord_test

import (
	"encoding/json"
	"maps"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

const limitsFixturePath = "../../../../tests/fixtures/limits.json"

var mixedFields = []apitest.JSON{
	{"key": "note", "label": "Note", "type": "text"},
	{"key": "bore", "label": "Bore", "type": "number", "unit": "mm", "max": 10},
	{"key": "shaft", "label": "Shaft", "type": "number", "subgroupSize": 3, "min": 7},
	{"key": "clean", "label": "Clean", "type": "bool", "expectedAnswer": true},
}

func TestCreateQualityRecord_MatchesLimitsFixture(t *testing.T) {
	content, err := os.ReadFile(limitsFixturePath)
	require.NoError(t, err)
	var limits struct {
		Cases []struct {
			Name              string
			Field             apitest.JSON
			Value             json.RawMessage
			ExpectedOutOfSpec bool
		}
	}
	require.NoError(t, json.Unmarshal(content, &limits))
	require.NotEmpty(t, limits.Cases)
	f := newFixture(t)

	for _, limitCase := range limits.Cases {
		limitCase.Field["label"] = "Subject"
		template := f.createTemplate(limitCase.Field, apitest.JSON{"label": "Note", "type": "text"})
		values := apitest.JSON{"note": "Checked"}
		if limitCase.Value != nil {
			values["subject"] = limitCase.Value
		}

		record := apitest.Decode[openapi.QualityRecord](postRecord(f.Member, template, values))

		assert.Equal(t, limitCase.ExpectedOutOfSpec, record.OutOfSpec, limitCase.Name)
	}
}

func TestCreateQualityRecord_RejectsBlankRequiredNumber(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))

	for _, values := range []apitest.JSON{{}, {"bore": ""}, {"bore": nil}} {
		assert.Contains(t, postRecord(f.Member, template, values).DecodeRefusal().Fields, "values.bore", values)
	}
	assert.Zero(t, f.CountRows(&model.QualityRecord{}))
}

func TestCreateQualityRecord_RejectsInvalidValues(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(mixedFields...)
	cases := []struct {
		key   string
		value any
	}{
		{"bore", "007"}, {"bore", true}, {"bore", []int{1}}, {"bore", 1e16},
		{"shaft", 8}, {"shaft", []int{8, 8}}, {"shaft", []any{8, 8, "8"}}, {"shaft", []any{8, 8, nil}},
		{"clean", "yes"}, {"clean", 1}, {"note", 7}, {"unknown", 1},
	}
	for _, valueCase := range cases {
		refusal := postRecord(f.Member, template, apitest.JSON{valueCase.key: valueCase.value}).DecodeRefusal()

		assert.Equal(t, []string{"values." + valueCase.key}, slices.Collect(maps.Keys(refusal.Fields)), valueCase)
	}
	assert.Zero(t, f.CountRows(&model.QualityRecord{}))
}

func TestCreateQualityRecord_RejectsRecordWithoutValues(t *testing.T) {
	f := newFixture(t)

	refusal := postRecord(f.Member, f.createTemplate(mixedFields...), apitest.JSON{"note": " "}).DecodeRefusal()

	assert.Equal(t, "Enter at least one value.", refusal.Message)
}

func TestCreateQualityRecord_StoresValuesExactlyAndOmitsBlanks(t *testing.T) {
	f := newFixture(t)
	values := apitest.JSON{"note": "007", "bore": json.Number("10.00000000000000000001"), "shaft": []int{}, "clean": false}
	record := apitest.Decode[openapi.QualityRecord](postRecord(f.Member, f.createTemplate(mixedFields...), values))

	actual := getRecord(f.Member, record)

	expected := openapi.QualityRecordValues{"note": []byte(`"007"`), "bore": []byte("10.00000000000000000001"), "clean": []byte("false")}
	assert.Equal(t, expected, actual.Values)
	assert.Equal(t, []string{"bore", "clean"}, actual.OutOfSpecKeys)
}

func TestCreateQualityRecord_BuildsHeadline(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(mixedFields...)

	for expected, values := range map[string]apitest.JSON{
		"Bore 9.5 mm":      {"note": "Dry", "bore": 9.5, "clean": true},
		"Clean: No":        {"bore": 9.5, "clean": false},
		"Shaft 6.9":        {"bore": 9.5, "shaft": []float64{8, 6.9, 7}, "clean": false},
		"Shaft 7 to 8.2":   {"shaft": []float64{8, 8.2, 7}},
		"Note: Dry inside": {"note": "Dry\ninside"},
	} {
		assert.Equal(t, expected, apitest.Decode[openapi.QualityRecord](postRecord(f.Member, template, values)).Headline)
	}
}
