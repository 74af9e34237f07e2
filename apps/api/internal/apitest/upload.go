package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/model"
)

// UploadFile attaches content to parent under fileName.
func (c *Client) UploadFile(parent model.Ref, fileName string, content []byte) Response {
	return c.PostFileForm(map[string]string{"parentType": string(parent.Type), "parentId": parent.ID.String()}, fileName, content)
}

// PostFileForm sends the text fields and one file to POST /files.
func (c *Client) PostFileForm(fields map[string]string, fileName string, content []byte) Response {
	return c.PostForm("/files", fields, fileName, content)
}

// PostForm sends the text fields and one file as a multipart form.
func (c *Client) PostForm(path string, fields map[string]string, fileName string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		assert.NoError(c.t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", fileName)
	assert.NoError(c.t, err)
	_, err = part.Write(content)
	assert.NoError(c.t, err)
	assert.NoError(c.t, form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), &body)
}

// CountStoredFiles returns the number of entries in the file directory.
func (s *Server) CountStoredFiles() int {
	s.t.Helper()
	entries, err := os.ReadDir(s.FileDirectory)
	require.NoError(s.t, err)
	return len(entries)
}
