package qualityrecord_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func getCatalogueRevision(caller *apitest.Client) uuid.UUID {
	return apitest.Decode[openapi.CatalogueRevision](caller.Get("/template-catalogue/revision")).Revision
}

// changesCatalogueRevision sends a write on a plant with one template.
func changesCatalogueRevision(t *testing.T, write func(fixture, openapi.Output) apitest.Response) bool {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	initialRevision := getCatalogueRevision(f.Member)

	response := write(f, template)

	require.Less(t, response.Status, http.StatusMultipleChoices, string(response.Body))
	return getCatalogueRevision(f.Member) != initialRevision
}

func patchProject(f fixture, field string, value any) apitest.Response {
	return f.Lead.Patch("/projects/"+f.project.ID.String(), apitest.JSON{"version": 1, field: value})
}

func uploadDrawing(f fixture, template openapi.Output) apitest.Response {
	return f.Lead.UploadFile(model.Ref{Type: model.RefOutput, ID: template.ID}, "drawing.pdf", []byte("drawing"))
}

func TestGetTemplateCatalogueRevision_ChangesWithWhatATemplateShows(t *testing.T) {
	writesByName := map[string]func(fixture, openapi.Output) apitest.Response{
		"new output": func(f fixture, _ openapi.Output) apitest.Response { return f.postOutput(nil) },
		"edited fields": func(f fixture, template openapi.Output) apitest.Response {
			return f.patchFields(template, buildBoreField(11))
		},
		"attached file":   uploadDrawing,
		"renamed project": func(f fixture, _ openapi.Output) apitest.Response { return patchProject(f, "title", "Pump") },
		"deleted project": func(f fixture, _ openapi.Output) apitest.Response {
			return f.Lead.Delete("/projects/" + f.project.ID.String())
		},
		"renamed department": func(f fixture, _ openapi.Output) apitest.Response {
			return f.Admin.Patch("/departments/"+f.Department.ID.String(), apitest.JSON{"version": 1, "name": "Turning"})
		},
		"changed role": func(f fixture, _ openapi.Output) apitest.Response {
			return f.Admin.Patch("/users/"+f.Member.User.ID.String(), apitest.JSON{"version": 1, "role": "lead"})
		},
	}
	for name, write := range writesByName {
		t.Run(name, func(t *testing.T) { assert.True(t, changesCatalogueRevision(t, write)) })
	}
}

func TestGetTemplateCatalogueRevision_ChangesWhenATemplatesFileIsDeleted(t *testing.T) {
	f := newFixture(t)
	file := apitest.Decode[openapi.FileRecord](uploadDrawing(f, f.createTemplate(buildBoreField(10))))
	initialRevision := getCatalogueRevision(f.Member)

	f.Lead.Delete("/files/" + file.ID.String())

	assert.NotEqual(t, initialRevision, getCatalogueRevision(f.Member))
}

func TestGetTemplateCatalogueRevision_IgnoresDailyWork(t *testing.T) {
	writesByName := map[string]func(fixture, openapi.Output) apitest.Response{
		"new record": func(f fixture, template openapi.Output) apitest.Response {
			return f.Member.Post("/quality-records", buildRecordBody(template, apitest.JSON{"bore": 9}))
		},
		"new node": func(f fixture, _ openapi.Output) apitest.Response {
			body := apitest.JSON{"title": "Gauge study", "ownerId": f.Member.User.ID, "dueDate": apitest.Today}
			return f.Lead.Post("/projects/"+f.project.ID.String()+"/nodes", body)
		},
		"postponed project": func(f fixture, _ openapi.Output) apitest.Response {
			return patchProject(f, "dueDate", apitest.Today.AddDays(7))
		},
		"renamed member": func(f fixture, _ openapi.Output) apitest.Response {
			return f.Admin.Patch("/users/"+f.Member.User.ID.String(), apitest.JSON{"version": 1, "displayName": "Ari"})
		},
		"sign-in": func(f fixture, _ openapi.Output) apitest.Response {
			return f.Anonymous.Post("/auth/login", apitest.JSON{"email": f.Lead.User.Email, "password": apitest.Password})
		},
	}
	for name, write := range writesByName {
		t.Run(name, func(t *testing.T) { assert.False(t, changesCatalogueRevision(t, write)) })
	}
}
