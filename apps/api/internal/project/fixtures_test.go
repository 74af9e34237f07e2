package project_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// expectForLeadOnly expects status for the lead of the project's department and 403 for every other role.
func expectForLeadOnly(status int) apitest.Statuses {
	return apitest.Statuses{Member: 403, Lead: status, Head: 403, Manager: 403, Admin: 403}
}

func buildProjectPath(project openapi.Project) string { return "/projects/" + project.ID.String() }

func buildNodePath(node openapi.Node) string { return "/nodes/" + node.ID.String() }

func buildMilestonePath(milestone openapi.Milestone) string {
	return "/milestones/" + milestone.ID.String()
}

func createProject(owner *apitest.Client, title string) openapi.Project {
	return apitest.Decode[openapi.Project](owner.Post("/projects", apitest.JSON{"title": title, "dueDate": "2027-06-30"}))
}

func getProject(caller *apitest.Client, project openapi.Project) openapi.Project {
	return apitest.Decode[openapi.Project](caller.Get(buildProjectPath(project)))
}

func getNode(caller *apitest.Client, node openapi.Node) openapi.Node {
	return apitest.Decode[openapi.Node](caller.Get(buildNodePath(node)))
}

// fixture is a plant with one project, which the plant's lead owns.
type fixture struct {
	*apitest.Plant
	project openapi.Project
	t       *testing.T
}

func newFixture(t *testing.T) fixture {
	plant := apitest.NewPlant(t)
	return fixture{Plant: plant, project: createProject(plant.Lead, "Valve housing V2"), t: t}
}

func (f fixture) createMilestone(title, dueDate string) openapi.Milestone {
	body := apitest.JSON{"title": title, "dueDate": dueDate}
	return apitest.Decode[openapi.Milestone](f.Lead.Post(buildProjectPath(f.project)+"/milestones", body))
}

func (f fixture) postNode(body apitest.JSON) apitest.Response {
	return f.Lead.Post(buildProjectPath(f.project)+"/nodes", body)
}

func (f fixture) createNode(owner *apitest.Client, overrides ...apitest.JSON) openapi.Node {
	body := apitest.JSON{"title": "Control plan", "ownerId": owner.User.ID}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return apitest.Decode[openapi.Node](f.postNode(body))
}

func postTransition(caller *apitest.Client, node openapi.Node, state model.NodeState) apitest.Response {
	return caller.Post(buildNodePath(node)+"/transitions", apitest.JSON{"state": state, "version": node.Version, "comment": "Checked"})
}

// createNodeInState takes a new node through its workflow as far as state.
func (f fixture) createNodeInState(owner *apitest.Client, state model.NodeState, overrides ...apitest.JSON) openapi.Node {
	node := f.createNode(owner, overrides...)
	for _, next := range []model.NodeState{model.NodeInProgress, model.NodeSubmitted, state} {
		if model.NodeState(node.State) == state {
			break
		}
		caller := owner
		if node.State == openapi.NodeStateSubmitted {
			caller = f.Lead
		}
		node = apitest.Decode[openapi.Node](postTransition(caller, node, next))
	}
	return node
}

func (f fixture) requireDeleted(caller *apitest.Client, path string) {
	f.t.Helper()
	response := caller.Delete(path)
	require.Equal(f.t, http.StatusNoContent, response.Status, string(response.Body))
}

func listProjectTitles(caller *apitest.Client, query string) []string {
	var titles []string
	for _, project := range apitest.Decode[openapi.ProjectPage](caller.Get("/projects?" + query)).Items {
		titles = append(titles, project.Title)
	}
	return titles
}

func listNodeTitles(caller *apitest.Client, query string) []string {
	var titles []string
	for _, node := range apitest.Decode[openapi.NodePage](caller.Get("/nodes?" + query)).Items {
		titles = append(titles, node.Title)
	}
	return titles
}
