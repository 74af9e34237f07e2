package qualityrecord_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestCreateQualityRecord_Roles(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return postRecord(caller, template, apitest.JSON{"bore": 9})
	})
}

func TestCreateQualityRecord_OutOfSpecValueRequestsReviewFromHead(t *testing.T) {
	f := newFixture(t)

	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12, apitest.JSON{"lot": " 2701-B "})

	messages := f.ListMessages(f.Head)
	assert.True(t, record.OutOfSpec)
	assert.True(t, record.AwaitingReview)
	require.Len(t, messages, 1)
	assert.Equal(t, model.MessageReviewRequest, messages[0].Kind)
	assert.Equal(t, record.ID, messages[0].RefID)
	assert.Equal(t, "Out of spec: Bore 12 mm (Inspection, lot 2701-B)", messages[0].Text)
}

func TestCreateQualityRecord_InSpecValueSendsNoMessage(t *testing.T) {
	f := newFixture(t)

	enterBore(f.Member, f.createTemplate(buildBoreField(10)), 10)

	assert.Zero(t, f.CountRows(&model.Message{}))
}

func TestCreateQualityRecord_HeadIsAskedToReviewOwnRecord(t *testing.T) {
	f := newFixture(t)

	record := enterBore(f.Head, f.createTemplate(buildBoreField(10)), 12)

	assert.True(t, record.IsYourTurn)
	assert.Len(t, f.ListMessages(f.Head), 1)
}

func TestCreateQualityRecord_ReviewDepartmentWithoutHeadFallsBackToManagers(t *testing.T) {
	f := newFixture(t)
	template := f.createOutput(apitest.JSON{"reviewDepartmentId": f.OtherDepartment.ID, "templateFields": []apitest.JSON{buildBoreField(10)}})

	record := enterBore(f.Member, template, 12)

	assert.Equal(t, []openapi.UserSummary{{ID: f.Manager.User.ID, DisplayName: "Test manager", Active: true}}, record.WaitingFor)
	assert.Equal(t, record.WaitingFor, template.Reviewers)
	assert.Len(t, f.ListMessages(f.Manager), 1)
	assert.Empty(t, f.ListMessages(f.Head))
}

func TestCreateQualityRecord_DeactivatedHeadIsNotAsked(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.Head)

	enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)

	assert.Len(t, f.ListMessages(f.Manager), 1)
	assert.Empty(t, f.ListMessages(f.Head))
}

func TestCreateQualityRecord_ResponseEqualsStoredRecord(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.patchFields(template, buildBoreField(8))

	created := enterBore(f.Member, template, 12, apitest.JSON{"lot": "A", "materialId": f.insertMaterial().ID})

	assert.Equal(t, getRecord(f.Member, created), created)
	assert.Equal(t, "MAT-0208", created.Material.Code)
}

func TestCreateQualityRecord_ConcurrentRetriesStoreOneRecord(t *testing.T) {
	f := newFixture(t)
	body := buildRecordBody(f.createTemplate(buildBoreField(10)), apitest.JSON{"bore": 12})
	statuses := make([]int, 4)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.Member.Post("/quality-records", body).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{201, 200, 200, 200}, statuses)
	assert.Equal(t, 1, f.CountRows(&model.QualityRecord{}))
	assert.Len(t, f.ListMessages(f.Head), 1)
}

func TestCreateQualityRecord_RetryWithoutVersionSucceedsAfterTemplateChange(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	body := apitest.JSON{"clientId": uuid.New(), "outputId": template.ID, "values": apitest.JSON{"bore": 9}}
	first := apitest.Decode[openapi.QualityRecord](f.Member.Post("/quality-records", body))
	f.patchFields(template, apitest.JSON{"label": "Note", "type": "text"})

	retried := apitest.Decode[openapi.QualityRecord](f.Member.Post("/quality-records", body))

	assert.Equal(t, first.ID, retried.ID)
}

func TestCreateQualityRecord_DoesNotReturnRecordOfAnotherOrganisation(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9)
	foreign := addProject(t, f.AddOrganisation())

	response := postRecord(foreign.Member, foreign.createTemplate(buildBoreField(10)), apitest.JSON{"bore": 9}, apitest.JSON{"clientId": record.ClientID})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestCreateQualityRecord_RejectsInvalidReferences(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	foreign := addProject(t, f.AddOrganisation())
	cases := []struct {
		property string
		value    any
	}{
		{"outputId", foreign.createTemplate(buildBoreField(10)).ID},
		{"outputId", f.createOutput(nil).ID},
		{"materialId", foreign.insertMaterial().ID},
		{"templateVersion", 2},
	}
	for _, referenceCase := range cases {
		response := postRecord(f.Member, template, apitest.JSON{"bore": 9}, apitest.JSON{referenceCase.property: referenceCase.value})

		assert.Contains(t, response.DecodeRefusal().Fields, referenceCase.property)
	}
}

func TestGetQualityRecord_StaysInSpecAfterLimitIsTightened(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	record := enterBore(f.Member, template, 9)
	f.patchFields(template, buildBoreField(8))

	actual := getRecord(f.Member, record)

	assert.Equal(t, openapi.QualityRecordVerdictInSpec, actual.Verdict)
	assert.False(t, actual.AwaitingReview)
	assert.Equal(t, 1, actual.TemplateVersion)
	assert.Equal(t, 2, actual.CurrentTemplateVersion)
	assert.Equal(t, "10", actual.TemplateFields[0].Max.String())
}

func TestCreateQualityRecord_SupersededVersionThatFailsCurrentLimitsRequestsReview(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.patchFields(template, buildBoreField(8))

	record := enterBore(f.Member, template, 9)

	assert.False(t, record.OutOfSpec)
	assert.True(t, record.AwaitingReview)
	assert.Equal(t, "8", record.FailedCurrentFields[0].Max.String())
	assert.Equal(t, "Outside the current limits: Bore 9 mm (Inspection)", f.ListMessages(f.Head)[0].Text)
}

func TestCreateQualityRecord_SupersededVersionIgnoresNewRequiredField(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.patchFields(template, buildBoreField(10), apitest.JSON{"label": "Depth", "type": "number", "min": 1, "required": true})

	assert.False(t, enterBore(f.Member, template, 9).AwaitingReview)
}

func TestCreateQualityRecord_SupersededVersionStaysOutOfSpecAfterLimitIsWidened(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.patchFields(template, buildBoreField(20))

	assert.True(t, enterBore(f.Member, template, 12).OutOfSpec)
}

func TestCreateQualityRecord_AcceptsArchivedTemplate(t *testing.T) {
	f := newFixture(t)
	template := f.archiveOutput(f.createTemplate(buildBoreField(10)))

	assert.Equal(t, http.StatusCreated, postRecord(f.Member, template, apitest.JSON{"bore": 9}).Status)
}

func TestCreateQualityRecord_AcceptsTemplateOfDeletedProject(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.deleteProject()

	record := getRecord(f.Lead, enterBore(f.Member, template, 12))

	assert.Nil(t, record.ProjectTitle)
	assert.Equal(t, "Machining", record.DepartmentName)
	assert.Len(t, f.ListMessages(f.Head), 1)
}

func TestCreateQualityRecord_KeepsCaptureTimeBeforeReceipt(t *testing.T) {
	f := newFixture(t)
	earlier := apitest.StartTime.Add(-time.Hour)

	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9, apitest.JSON{"enteredAt": earlier})

	assert.Equal(t, earlier, record.EnteredAt)
	assert.Equal(t, apitest.StartTime, record.ReceivedAt)
}

func TestCreateQualityRecord_ClampsCaptureTimeAfterReceipt(t *testing.T) {
	f := newFixture(t)

	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9, apitest.JSON{"enteredAt": apitest.StartTime.Add(time.Hour)})

	assert.Equal(t, apitest.StartTime, record.EnteredAt)
}

func TestCreateQualityRecord_InSpecEntryRunsThreeStatements(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))

	actual := f.CountQueries(func() { enterBore(f.Member, template, 9) })

	assert.LessOrEqual(t, actual, 3, "session, template and insert")
}
