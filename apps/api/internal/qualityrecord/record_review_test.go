package qualityrecord_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestReviewQualityRecord_Roles(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 200, Manager: 200, Admin: 200}
	f.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return reviewRecord(caller, enterBore(f.Member, template, 12))
	})
}

func TestVoidQualityRecord_Roles(t *testing.T) {
	f := newFixture(t)
	template, author := f.createTemplate(buildBoreField(10)), f.AddUser(model.RoleMember, f.Department)
	expected := apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}
	f.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return voidRecord(caller, enterBore(author, template, 9))
	})
}

func TestVoidQualityRecord_OwnOutOfSpecRecordNeedsReviewer(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 200, Manager: 200, Admin: 200}
	f.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return voidRecord(caller, enterBore(caller, template, 12))
	})
}

func TestQualityRecords_RefuseHeadAndLeadOfAnotherDepartment(t *testing.T) {
	f := newFixture(t)
	template, otherHead := f.createTemplate(buildBoreField(10)), f.AddUser(model.RoleHead, f.OtherDepartment)
	inSpec := enterBore(f.Member, template, 9)

	assert.Equal(t, http.StatusForbidden, reviewRecord(otherHead, enterBore(f.Member, template, 12)).Status)
	assert.Equal(t, http.StatusForbidden, voidRecord(otherHead, inSpec).Status)
	assert.Equal(t, http.StatusForbidden, voidRecord(f.AddUser(model.RoleLead, f.OtherDepartment), inSpec).Status)
}

func TestGetQualityRecord_OffersActionsByCaller(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)

	assert.Equal(t, []openapi.QualityRecordAction{"attachFile", "openTopic"}, getRecord(f.Member, record).AllowedActions)
	assert.Equal(t, []openapi.QualityRecordAction{"review", "void", "attachFile", "openTopic"}, getRecord(f.Head, record).AllowedActions)
	assert.Empty(t, getRecord(f.AddUser(model.RoleHead, f.OtherDepartment), record).AllowedActions)
}

func TestReviewQualityRecord_StoresDisposition(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)

	reviewed := apitest.Decode[openapi.QualityRecord](reviewRecord(f.Head, record))

	assert.Equal(t, &openapi.QualityRecordReview{
		Disposition: "rework", Comment: new("Ream again"), Reviewer: record.WaitingFor[0], ReviewedAt: apitest.StartTime,
	}, reviewed.Review)
	assert.False(t, reviewed.AwaitingReview)
	assert.True(t, reviewed.OutOfSpec)
}

func TestReviewQualityRecord_TellsAuthor(t *testing.T) {
	f := newFixture(t)

	reviewRecord(f.Head, enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12))

	messages := f.ListMessages(f.Member)
	require.Len(t, messages, 1)
	assert.Equal(t, "Test head reviewed Bore 12 mm (Inspection): rework", messages[0].Text)
}

func TestReviewQualityRecord_OneOfTwoConcurrentReviewsSucceeds(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)
	statuses := make([]int, 2)

	var requests sync.WaitGroup
	for index, reviewer := range []*apitest.Client{f.Head, f.Manager} {
		requests.Go(func() { statuses[index] = reviewRecord(reviewer, record).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{200, 409}, statuses)
}

func TestReviewQualityRecord_RejectsInSpecRecord(t *testing.T) {
	f := newFixture(t)

	refusal := reviewRecord(f.Head, enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9)).DecodeRefusal()

	assert.Equal(t, apperror.InvalidTransition, refusal.Code)
}

func TestVoidQualityRecord_AuthorVoidsInSpecRecordAndMayReenter(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9)

	voided := apitest.Decode[openapi.QualityRecord](voidRecord(f.Member, record))

	assert.Equal(t, openapi.QualityRecordVerdictVoided, voided.Verdict)
	assert.Equal(t, &openapi.QualityRecordVoiding{Reason: "Wrong part", Voider: record.Author, VoidedAt: apitest.StartTime}, voided.Voiding)
	assert.Equal(t, record.Values, voided.Values)
	assert.Equal(t, []openapi.QualityRecordAction{"reenter"}, voided.AllowedActions)
}

func TestVoidQualityRecord_OffersNoReentryOnArchivedTemplate(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.archiveOutput(f.createTemplate(buildBoreField(10))), 9)

	assert.Empty(t, apitest.Decode[openapi.QualityRecord](voidRecord(f.Member, record)).AllowedActions)
}

func TestVoidQualityRecord_RequiresReason(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 9)

	refusal := f.Member.Post(buildRecordPath(record)+"/void", apitest.JSON{"reason": " "}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "reason")
}

func TestVoidQualityRecord_IsFinal(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)

	voidRecord(f.Head, record)

	assert.Equal(t, apperror.InvalidTransition, voidRecord(f.Head, record).DecodeRefusal().Code)
	assert.Equal(t, apperror.InvalidTransition, reviewRecord(f.Head, record).DecodeRefusal().Code)
}

func TestReviewQualityRecord_MarksReviewRequestRead(t *testing.T) {
	f := newFixture(t)
	record := enterBore(f.Member, f.createTemplate(buildBoreField(10)), 12)
	require.NotEmpty(t, f.ListUnreadMessageKinds(f.Head))

	reviewRecord(f.Manager, record)

	assert.Empty(t, f.ListUnreadMessageKinds(f.Head))
}
