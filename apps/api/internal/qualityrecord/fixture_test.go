package qualityrecord_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// fixture is a plant with one project, which its lead owns.
type fixture struct {
	*apitest.Plant
	project model.Project
	t       testing.TB
}

func newFixture(t testing.TB) fixture {
	return addProject(t, apitest.NewPlant(t))
}

func addProject(t testing.TB, plant *apitest.Plant) fixture {
	project := model.Project{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: plant.CountRows(&model.Project{}) + 1,
		Title: "Valve housing", OwnerID: plant.Lead.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	plant.Insert(&project)
	return fixture{Plant: plant, project: project, t: t}
}

func (f fixture) buildProjectOutputsPath() string {
	return "/projects/" + f.project.ID.String() + "/outputs"
}

func buildOutputPath(output openapi.Output) string {
	return "/outputs/" + output.ID.String()
}

func buildRecordPath(record openapi.QualityRecord) string {
	return "/quality-records/" + record.ID.String()
}

func buildBoreField(maximum float64) apitest.JSON {
	return apitest.JSON{"key": "bore", "label": "Bore", "type": "number", "unit": "mm", "required": true, "max": maximum}
}

// postOutput sends a data flow titled "Inspection", with overrides, as the lead.
func (f fixture) postOutput(overrides apitest.JSON) apitest.Response {
	body := apitest.JSON{"kind": "dataflow", "title": "Inspection"}
	maps.Copy(body, overrides)
	return f.Lead.Post(f.buildProjectOutputsPath(), body)
}

func (f fixture) createOutput(overrides apitest.JSON) openapi.Output {
	return apitest.Decode[openapi.Output](f.postOutput(overrides))
}

func (f fixture) createTemplate(fields ...apitest.JSON) openapi.Output {
	return f.createOutput(apitest.JSON{"templateFields": fields})
}

func (f fixture) patchFields(output openapi.Output, fields ...apitest.JSON) apitest.Response {
	return f.Lead.Patch(buildOutputPath(output), apitest.JSON{"version": output.Version, "templateFields": fields})
}

func (f fixture) archiveOutput(output openapi.Output) openapi.Output {
	return apitest.Decode[openapi.Output](f.Lead.Patch(buildOutputPath(output), apitest.JSON{"version": output.Version, "archived": true}))
}

// deleteProject leaves the rows that deleting the project leaves.
func (f fixture) deleteProject() {
	require.NoError(f.t, f.DB.Model(&model.Output{}).Where("project_id = ?", f.project.ID).Update("deleted_at", f.Now()).Error)
	require.NoError(f.t, f.DB.Delete(&f.project).Error)
}

func (f fixture) insertMaterial() model.Material {
	material := model.Material{Entity: f.NewEntity(), Code: "MAT-0208", Name: "Housing", Unit: "pcs", LotMultiple: decimal.NewFromInt(1)}
	f.Insert(&material)
	return material
}

func buildRecordBody(template openapi.Output, values apitest.JSON, overrides ...apitest.JSON) apitest.JSON {
	body := apitest.JSON{"clientId": uuid.New(), "outputId": template.ID, "templateVersion": template.TemplateVersion, "values": values}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

func postRecord(author *apitest.Client, template openapi.Output, values apitest.JSON, overrides ...apitest.JSON) apitest.Response {
	return author.Post("/quality-records", buildRecordBody(template, values, overrides...))
}

func enterBore(author *apitest.Client, template openapi.Output, reading float64, overrides ...apitest.JSON) openapi.QualityRecord {
	return apitest.Decode[openapi.QualityRecord](postRecord(author, template, apitest.JSON{"bore": reading}, overrides...))
}

func getRecord(caller *apitest.Client, record openapi.QualityRecord) openapi.QualityRecord {
	return apitest.Decode[openapi.QualityRecord](caller.Get(buildRecordPath(record)))
}

func reviewRecord(caller *apitest.Client, record openapi.QualityRecord) apitest.Response {
	return caller.Post(buildRecordPath(record)+"/review", apitest.JSON{"disposition": "rework", "comment": "Ream again"})
}

func voidRecord(caller *apitest.Client, record openapi.QualityRecord) apitest.Response {
	return caller.Post(buildRecordPath(record)+"/void", apitest.JSON{"reason": "Wrong part"})
}
