package requests

var projectEntries = map[string]Entry{
	"getHome":                   buildBareEntry(member),
	"getDoSummary":              buildBareEntry(member),
	"listPendingActions":        buildBareEntry(head),
	"listMemberWorkloads":       buildBareEntry(head),
	"listDepartmentPerformance": buildBareEntry(manager),
	"getTeamBoard":              buildBareEntry(member),

	"listProjects": buildBareEntry(member),
	"getProject":   buildRowEntry(member, "projects"),
	"createProject": {lead, func(f *fixture) Request {
		return Request{Body: Values{"title": f.generateName(), "dueDate": f.formatDate(90)}}
	}},
	"updateProject":          buildVersionedEntry(lead, "createProject", Values{"title": "Renamed"}),
	"deleteProject":          buildTargetEntry(lead, "createProject", nil),
	"previewProjectDeletion": buildRowEntry(lead, "projects"),

	"listMilestones": buildRowEntry(member, "projects"),
	"getMilestone":   buildRowEntry(member, "milestones"),
	"createMilestone": {lead, func(f *fixture) Request {
		return Request{Path: f.selectFirst("projects"), Body: Values{"title": f.generateName(), "dueDate": f.formatDate(30)}}
	}},
	"updateMilestone": buildVersionedEntry(lead, "createMilestone", Values{"title": "Renamed"}),
	"deleteMilestone": buildTargetEntry(lead, "createMilestone", nil),

	"listNodes":        buildBareEntry(member),
	"listProjectNodes": buildRowEntry(member, "projects"),
	"getNode":          buildRowEntry(member, "nodes"),
	"createNode": {lead, func(f *fixture) Request {
		body := Values{"title": f.generateName(), "ownerId": f.getUserID(member), "dueDate": f.formatDate(30)}
		return Request{Path: f.selectFirst("projects"), Body: body}
	}},
	"updateNode":     buildVersionedEntry(lead, "createNode", Values{"data": Values{"Method": "Gauge"}}),
	"deleteNode":     buildTargetEntry(lead, "createNode", nil),
	"transitionNode": buildVersionedEntry(member, "createNode", Values{"state": "in_progress"}),

	"listFiles": {member, func(f *fixture) Request {
		return Request{Query: Values{"parentType": "node", "parentId": f.getFirstID("nodes")}}
	}},
	"uploadFile": {lead, func(f *fixture) Request {
		file := &File{Name: f.generateName() + ".pdf", Content: "%PDF-1.4\n" + f.Plant.Name}
		return Request{Body: Values{"parentType": "node", "parentId": f.run("createNode")["id"]}, File: file}
	}},
	"downloadFile": buildTargetEntry(lead, "uploadFile", nil),
	"deleteFile":   buildTargetEntry(lead, "uploadFile", nil),
}
