package attachment_test

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"mime"
	"net/http"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

const maxFileBytes = 20 << 20

const formContentType = "multipart/form-data; boundary=boundary"

// buildFormPrefix returns a multipart body up to the first byte of the file.
func buildFormPrefix(parent model.Ref) io.Reader {
	const part = "--boundary\r\nContent-Disposition: form-data; name=%s\r\n\r\n"
	return strings.NewReader(fmt.Sprintf(part+"%s\r\n"+part+"%s\r\n"+part, "parentType", parent.Type, "parentId", parent.ID, "file; filename=scan.bin"))
}

// isolateTemporaryDirectory redirects the files to which the multipart parser spills.
func isolateTemporaryDirectory(t *testing.T) (countEntries func() int) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	return func() int {
		entries, err := os.ReadDir(directory)
		require.NoError(t, err)
		return len(entries)
	}
}

func TestUploadFile_Roles(t *testing.T) {
	f := newFixture(t)
	cases := map[model.Ref]apitest.Statuses{
		f.node:                 {Member: 201, Lead: 201, Head: 403, Manager: 403, Admin: 403},
		f.insertOutput():       {Member: 403, Lead: 201, Head: 201, Manager: 201, Admin: 201},
		f.insertMemberRecord(): {Member: 201, Lead: 403, Head: 201, Manager: 201, Admin: 201},
		f.insertMemberTopic():  {Member: 201, Lead: 403, Head: 201, Manager: 201, Admin: 201},
		f.insertMemberChange(): apitest.ExpectForAll(http.StatusCreated),
	}
	for parent, expected := range cases {
		t.Run(string(parent.Type), func(t *testing.T) {
			f.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
				return caller.UploadFile(parent, "notes.txt", []byte("notes"))
			})
		})
	}
}

func TestUploadFile_NeedsToken(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, http.StatusUnauthorized, f.Anonymous.UploadFile(f.node, "notes.txt", nil).Status)
}

func TestUploadFile_Streams20MBInBothDirections(t *testing.T) {
	f := newFixture(t)
	countTemporaryFiles := isolateTemporaryDirectory(t)
	serverURL := f.Listen()
	send := func(method, path string, body io.Reader, responseBody io.Writer) {
		request, err := http.NewRequestWithContext(t.Context(), method, serverURL+path, body)
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+f.Member.GetAccessToken())
		request.Header.Set("Content-Type", formContentType)
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		defer response.Body.Close()
		require.Less(t, response.StatusCode, http.StatusMultipleChoices)
		_, err = io.Copy(responseBody, response.Body)
		require.NoError(t, err)
	}
	expectedHash, actualHash := sha256.New(), sha256.New()
	content := io.TeeReader(io.LimitReader(rand.Reader, maxFileBytes), expectedHash)
	var before, after runtime.MemStats
	var uploadResponse bytes.Buffer
	var file openapi.FileRecord

	runtime.ReadMemStats(&before)
	send(http.MethodPost, "/files", io.MultiReader(buildFormPrefix(f.node), content, strings.NewReader("\r\n--boundary--")), &uploadResponse)
	require.NoError(t, json.Unmarshal(uploadResponse.Bytes(), &file))
	send(http.MethodGet, file.URL, nil, actualHash)
	runtime.ReadMemStats(&after)

	assert.Equal(t, maxFileBytes, file.SizeBytes)
	assert.Equal(t, expectedHash.Sum(nil), actualHash.Sum(nil))
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxFileBytes/2))
	assert.Zero(t, countTemporaryFiles())
}

func TestUploadFile_RefusesMoreThan20MB(t *testing.T) {
	f := newFixture(t)
	countTemporaryFiles := isolateTemporaryDirectory(t)
	for _, sizeBytes := range []int{maxFileBytes + 1, 2 * maxFileBytes} {
		response := f.Member.UploadFile(f.node, "scan.bin", make([]byte, sizeBytes))

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
		assert.Contains(t, response.DecodeRefusal().Message, "20 MB")
	}
	assert.Zero(t, f.CountStoredFiles())
	assert.Zero(t, countTemporaryFiles())
}

func TestUploadFile_InterruptionLeavesNothing(t *testing.T) {
	f := newFixture(t)
	countTemporaryFiles := isolateTemporaryDirectory(t)
	body := io.MultiReader(buildFormPrefix(f.node), io.LimitReader(rand.Reader, 2<<20), iotest.ErrReader(io.ErrUnexpectedEOF))

	response := f.Member.Send(http.MethodPost, "/files", formContentType, body)

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Zero(t, f.CountRows(&model.File{}))
	assert.Zero(t, f.CountStoredFiles())
	assert.Zero(t, countTemporaryFiles())
}

func TestUploadFile_KeepsNameAsText(t *testing.T) {
	f := newFixture(t)
	names := []string{"检验报告 отчёт.pdf", `Pipe 1/2" drawing.txt`, "../../notes.txt", `C:\drawings\bore.dxf`, "100%; final.csv"}
	for _, expected := range names {
		file := apitest.Decode[openapi.FileRecord](f.Member.UploadFile(f.node, expected, []byte("notes")))
		disposition, parameters, err := mime.ParseMediaType(f.Member.Get(file.URL).Header.Get("Content-Disposition"))

		require.NoError(t, err)
		assert.Equal(t, expected, file.Name)
		assert.Equal(t, "attachment", disposition)
		assert.Equal(t, expected, parameters["filename"])
		assert.FileExists(t, filepath.Join(f.FileDirectory, file.ID.String()))
	}
}

func TestUploadFile_PrefersNameField(t *testing.T) {
	f := newFixture(t)
	fields := map[string]string{"parentType": "node", "parentId": f.node.ID.String(), "name": "Prüfplan.txt"}

	assert.Equal(t, "Prüfplan.txt", apitest.Decode[openapi.FileRecord](f.Member.PostFileForm(fields, "Pr%C3%BCfplan.txt", nil)).Name)
}

func TestUploadFile_RepeatedIDKeepsFirstContent(t *testing.T) {
	f := newFixture(t)
	file := uploadNotes(f.Member, f.node)
	f.submitNode(t)
	fields := map[string]string{"parentType": "node", "parentId": f.node.ID.String(), "id": file.ID.String()}

	response := f.Member.PostFileForm(fields, "other.txt", []byte("other"))

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "notes", string(f.Member.Get(file.URL).Body))
	assert.Equal(t, 1, f.CountStoredFiles())
}

func TestUploadFile_RejectsInvalidFields(t *testing.T) {
	f := newFixture(t)
	cases := []struct{ field, value string }{
		{"parentType", "project"}, {"parentId", "12"}, {"id", "12"},
		{"name", strings.Repeat("x", 201)}, {"name", "a\x00b"}, {"name", "a\xffb"},
	}
	for _, testCase := range cases {
		fields := map[string]string{"parentType": "node", "parentId": f.node.ID.String()}
		fields[testCase.field] = testCase.value
		assert.Contains(t, f.Member.PostFileForm(fields, "notes.txt", nil).DecodeRefusal().Fields, testCase.field)
	}
	assert.Zero(t, f.CountStoredFiles())
}

func TestUploadFile_RejectsJSONBody(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, http.StatusBadRequest, f.Member.Post("/files", apitest.JSON{"parentType": "node"}).Status)
}
