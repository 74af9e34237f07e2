package attachment_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestListFiles_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildListPath(f.node))
	})
}

func TestDownloadFile_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(uploadNotes(f.Member, f.node).URL)
	})
}

func TestDeleteFile_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 204, Lead: 204, Head: 403, Manager: 403, Admin: 403}, func(caller *apitest.Client) apitest.Response {
		return caller.Delete(buildFilePath(uploadNotes(f.Member, f.node)))
	})
}

func TestFiles_AreHiddenWithTheirParent(t *testing.T) {
	f := newFixture(t)
	callers := []*apitest.Client{f.AddUser(model.RoleHead, f.OtherDepartment), f.AddOrganisation().Admin}
	for _, parent := range []model.Ref{f.node, f.insertMemberTopic()} {
		file := uploadNotes(f.Member, parent)
		for _, caller := range callers {
			assert.Equal(t, http.StatusNotFound, caller.Get(file.URL).Status)
			assert.Equal(t, http.StatusNotFound, caller.Get(buildListPath(parent)).Status)
			assert.Equal(t, http.StatusNotFound, caller.Delete(buildFilePath(file)).Status)
			assert.Equal(t, http.StatusNotFound, caller.UploadFile(parent, "notes.txt", nil).Status)
		}
	}
}

func TestDownloadFile_NeedsToken(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, http.StatusUnauthorized, f.Anonymous.Get(uploadNotes(f.Member, f.node).URL).Status)
}

func TestDownloadFile_ServesOutputFileToAnotherDepartment(t *testing.T) {
	f := newFixture(t)
	response := f.AddUser(model.RoleMember, f.OtherDepartment).Get(uploadNotes(f.Lead, f.insertOutput()).URL)

	assert.Equal(t, "notes", string(response.Body))
}

func TestDownloadFile_ForbidsMediaTypeSniffing(t *testing.T) {
	f := newFixture(t)
	response := f.Member.Get(uploadNotes(f.Member, f.node).URL)

	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestDownloadFile_ReportsMissingContent(t *testing.T) {
	f := newFixture(t)
	file := uploadNotes(f.Member, f.node)
	require.NoError(t, os.Remove(filepath.Join(f.FileDirectory, file.ID.String())))

	assert.Contains(t, f.Member.Get(file.URL).DecodeRefusal().Message, "missing on the server")
}

func TestListFiles_OffersActionsOnlyToEditors(t *testing.T) {
	f := newFixture(t)
	uploadNotes(f.Member, f.node)

	ownerPage := apitest.Decode[openapi.FileRecordPage](f.Member.Get(buildListPath(f.node)))
	viewerPage := apitest.Decode[openapi.FileRecordPage](f.Head.Get(buildListPath(f.node)))

	assert.Equal(t, []openapi.FileListAction{"upload"}, ownerPage.AllowedActions)
	assert.Equal(t, []openapi.FileAction{"delete"}, ownerPage.Items[0].AllowedActions)
	assert.Empty(t, viewerPage.AllowedActions)
	assert.Empty(t, viewerPage.Items[0].AllowedActions)
}

func TestListFiles_UsesConstantQueryCount(t *testing.T) {
	f := newFixture(t)
	listFiles := func() { f.Member.Get(buildListPath(f.node)) }
	uploadNotes(f.Member, f.node)
	expected := f.CountQueries(listFiles)
	for range 5 {
		uploadNotes(f.Lead, f.node)
	}

	assert.Equal(t, expected, f.CountQueries(listFiles))
}

func TestFiles_AreLockedOnSubmittedNode(t *testing.T) {
	f := newFixture(t)
	file := uploadNotes(f.Member, f.node)
	f.submitNode(t)

	assert.Equal(t, http.StatusForbidden, f.Member.UploadFile(f.node, "late.txt", []byte("late")).Status)
	assert.Equal(t, http.StatusForbidden, f.Lead.Delete(buildFilePath(file)).Status)
	assert.Equal(t, 1, f.CountStoredFiles())
}

func TestDeleteFile_RemovesBytesAndKeepsHistory(t *testing.T) {
	f := newFixture(t)
	f.Member.Delete(buildFilePath(uploadNotes(f.Member, f.node)))

	var actual []string
	require.NoError(t, f.DB.Model(&model.AuditEntry{}).Where("ref_id = ?", f.node.ID).Pluck("concat_ws(' ', action, field, before, after)", &actual).Error)
	assert.ElementsMatch(t, []string{"added file notes.txt", "removed file notes.txt"}, actual)
	assert.Zero(t, f.CountStoredFiles())
}

func TestDeleteFile_OfRecordIsLimitedToUploader(t *testing.T) {
	f := newFixture(t)
	path := buildFilePath(uploadNotes(f.Head, f.insertMemberRecord()))

	assert.Equal(t, http.StatusForbidden, f.Member.Delete(path).Status)
	assert.Equal(t, http.StatusNoContent, f.Head.Delete(path).Status)
}
