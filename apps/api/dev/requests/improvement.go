package requests

var improvementEntries = map[string]Entry{
	"listChanges": buildBareEntry(member),
	"getChange":   buildRowEntry(member, "changes"),
	"createChange": {member, func(f *fixture) Request {
		return Request{Body: Values{
			"title": f.generateName(), "type": "process", "productRef": "MAT-00000", "element": "Tooling",
			"description": "New reamer", "checklistTitles": []any{"Update the drawing"},
		}}
	}},
	"updateChange":     buildVersionedEntry(member, "createChange", Values{"title": "Renamed"}),
	"transitionChange": buildVersionedEntry(member, "createChange", Values{"state": "under_review"}),
	"tickChangeChecklistItem": {member, func(f *fixture) Request {
		change := f.call("transitionChange", head, buildVersionedRequest(f.run("transitionChange"), Values{"state": "approved"}))
		return Request{Path: Values{"id": change["id"], "itemId": getFirstElement(change["checklist"])["id"]}, Body: Values{"done": true}}
	}},

	"listTopics":     buildBareEntry(member),
	"getTopic":       buildRowEntry(member, "topics"),
	"getTopicEffect": buildRowEntry(member, "topics"),
	"getTopicDefaults": {member, func(f *fixture) Request {
		return Request{Query: Values{"sourceType": "record", "sourceId": f.getFirstID("quality_records")}}
	}},
	"createTopic": {member, func(f *fixture) Request {
		return Request{Body: Values{
			"title": f.generateName(), "kind": "inspection", "dueDate": f.formatDate(30), "ownerId": f.getUserID(member),
			"reviewerId": f.getUserID(head), "source": Values{"type": "record", "id": f.getFirstID("quality_records")},
		}}
	}},
	"updateTopic":     buildVersionedEntry(member, "createTopic", Values{"problemStatement": "The bore drifts."}),
	"transitionTopic": buildVersionedEntry(member, "createTopic", Values{"state": "in_progress"}),

	"listTopicTasks": buildRowEntry(member, "topics"),
	"createTopicTask": {member, func(f *fixture) Request {
		return Request{Path: selectResource(f.run("createTopic")), Body: Values{"title": f.generateName()}}
	}},
	"updateTopicTask": buildVersionedEntry(member, "createTopicTask", Values{"done": true}),
	"deleteTopicTask": buildTargetEntry(member, "createTopicTask", nil),
}
