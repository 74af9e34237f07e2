package qualityrecord_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

func listHeadlines(caller *apitest.Client, queryString string) []string {
	headlines := []string{}
	for _, record := range apitest.Decode[openapi.QualityRecordPage](caller.Get("/quality-records?" + queryString)).Items {
		headlines = append(headlines, record.Headline)
	}
	return headlines
}

func TestListQualityRecords_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/quality-records")
	})
}

func TestGetQualityRecord_Roles(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildRecordPath(record))
	})
}

func TestQualityRecords_AreHiddenFromAnotherOrganisation(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12, apitest.JSON{"lot": "Inspection"})
	foreign := addProject(t, f.AddOrganisation())
	foreign.createTemplate(buildBoreField(10))

	assert.Empty(t, listHeadlines(foreign.Admin, ""))
	assert.Empty(t, listHeadlines(foreign.Admin, "query=Inspection"))
	assert.Equal(t, http.StatusNotFound, foreign.Admin.Get(buildRecordPath(record)).Status)
	assert.Equal(t, http.StatusNotFound, reviewRecord(foreign.Admin, record).Status)
	assert.Equal(t, http.StatusNotFound, voidRecord(foreign.Admin, record).Status)
}

func TestListQualityRecords_Filters(t *testing.T) {
	f := newFixture(t)
	template, material := f.createTemplate(buildBoreField(10)), f.insertMaterial()
	leakTest := f.createOutput(apitest.JSON{
		"title": "Leak test", "reviewDepartmentId": f.OtherDepartment.ID, "templateFields": []apitest.JSON{buildBoreField(10)},
	})
	enterBore(f.Member, template, 1, apitest.JSON{"lot": "2701-B", "materialId": material.ID})
	enterBore(f.Lead, leakTest, 2, apitest.JSON{"lot": "2701-BX"})
	enterBore(f.Lead, template, 11)
	reviewRecord(f.Head, enterBore(f.Lead, template, 12))
	voidRecord(f.Head, enterBore(f.Lead, template, 13))

	for queryString, expected := range map[string][]string{
		"":                                 {"Bore 13 mm", "Bore 12 mm", "Bore 11 mm", "Bore 2 mm", "Bore 1 mm"},
		"outputId=" + leakTest.ID.String(): {"Bore 2 mm"},
		"departmentId=" + f.OtherDepartment.ID.String(): {"Bore 2 mm"},
		"materialId=" + material.ID.String():            {"Bore 1 mm"},
		"lot=2701-b":                                    {"Bore 1 mm"},
		"verdict=in_spec":                               {"Bore 2 mm", "Bore 1 mm"},
		"verdict=out_of_spec":                           {"Bore 12 mm", "Bore 11 mm"},
		"verdict=voided":                                {"Bore 13 mm"},
		"awaitingReview=true":                           {"Bore 11 mm"},
		"mine=true":                                     {"Bore 1 mm"},
		"query=01-b":                                    {"Bore 2 mm", "Bore 1 mm"},
		"query=leak":                                    {"Bore 2 mm"},
		"query=inspection&verdict=voided":               {"Bore 13 mm"},
		"query=%25":                                     {},
	} {
		assert.Equal(t, expected, listHeadlines(f.Member, queryString), queryString)
	}
}

func TestListQualityRecords_DateRangeUsesOrganisationTimeZone(t *testing.T) {
	f := newFixture(t)
	f.SetTimeZone("America/Sao_Paulo")
	template := f.createTemplate(buildBoreField(10))
	for index, enteredAt := range []string{"2027-03-08T02:59:59Z", "2027-03-08T03:00:00Z", "2027-03-09T02:59:59Z", "2027-03-09T03:00:00Z"} {
		enterBore(f.Member, template, float64(index), apitest.JSON{"enteredAt": enteredAt})
	}

	assert.Equal(t, []string{"Bore 2 mm", "Bore 1 mm"}, listHeadlines(f.Member, "from=2027-03-08&to=2027-03-08"))
}

func TestListQualityRecords_PagesByCaptureTime(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	enterBore(f.Member, template, 1)
	enterBore(f.Member, template, 2)
	enterBore(f.Member, template, 3, apitest.JSON{"enteredAt": apitest.StartTime.Add(-time.Hour)})

	firstPage := apitest.Decode[openapi.QualityRecordPage](f.Member.Get("/quality-records?limit=1"))

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"Bore 1 mm", "Bore 3 mm"}, listHeadlines(f.Member, "cursor="+*firstPage.NextCursor))
}

func TestListQualityRecords_UpdatedSinceIncludesNewlyVoidedRecord(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	record := enterBore(f.Member, template, 1)
	enterBore(f.Member, template, 2)
	f.FakeClock.Advance(time.Minute)

	voidRecord(f.Member, record)

	assert.Equal(t, []string{"Bore 1 mm"}, listHeadlines(f.Member, "updatedSince="+f.Now().Format(time.RFC3339)))
}

func TestListQualityRecords_UsesConstantNumberOfQueries(t *testing.T) {
	f := newFixture(t)
	enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)
	expected := f.CountQueries(func() { listHeadlines(f.Head, "") })
	for range 3 {
		enterBore(f.Lead, f.createTemplate(buildBoreField(10)), 12)
	}

	actual := f.CountQueries(func() { listHeadlines(f.Head, "") })

	assert.Equal(t, expected, actual)
}
