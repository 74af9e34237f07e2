package requests

import "github.com/google/uuid"

var qualityEntries = map[string]Entry{
	"getTemplateCatalogueRevision": buildBareEntry(member),

	"listOutputs":        buildBareEntry(member),
	"listProjectOutputs": buildRowEntry(member, "projects"),
	"getOutput":          buildRowEntry(member, "outputs"),
	"getTemplateVersion": {member, func(f *fixture) Request {
		return Request{Path: Values{"id": f.getFirstID("outputs"), "number": 1}}
	}},
	"createOutput": {lead, func(f *fixture) Request {
		body := Values{"kind": "standard", "title": f.generateName(), "templateFields": buildTemplateFields(10)}
		return Request{Path: f.selectFirst("projects"), Body: body}
	}},
	"updateOutput": buildVersionedEntry(lead, "createOutput", Values{"templateFields": buildTemplateFields(11)}),

	"listQualityRecords":  buildBareEntry(member),
	"getQualityRecord":    buildRowEntry(member, "quality_records"),
	"getQualityOverview":  buildBareEntry(member),
	"createQualityRecord": {member, func(f *fixture) Request { return buildRecordRequest(f, 12.01) }},
	"reviewQualityRecord": {head, func(f *fixture) Request {
		record := f.call("createQualityRecord", member, buildRecordRequest(f, 12.2))
		return Request{Path: selectResource(record), Body: Values{"disposition": "rework", "comment": "Ream again"}}
	}},
	"voidQualityRecord": buildTargetEntry(member, "createQualityRecord", Values{"reason": "Wrong part"}),

	"getControlChart": buildRowEntry(member, "outputs"),
	"fixControlChartBaseline": {head, func(f *fixture) Request {
		return Request{Path: f.selectFirst("outputs"), Body: Values{"fieldKey": "roughness"}}
	}},
	"releaseControlChartBaseline": {head, func(f *fixture) Request {
		f.run("fixControlChartBaseline")
		return Request{Path: f.selectFirst("outputs"), Query: Values{"fieldKey": "roughness"}}
	}},
	"setControlChartRules": {head, func(f *fixture) Request {
		return Request{Path: f.selectFirst("outputs"), Body: Values{"fieldKey": "roughness", "rules": []any{1, 2}}}
	}},

	"listBoards": buildBareEntry(member),
	"getBoard":   buildRowEntry(member, "boards"),
	"createBoard": {head, func(f *fixture) Request {
		return Request{Body: Values{"name": f.generateName(), "direction": "higher", "amberThreshold": 90, "redThreshold": 80}}
	}},
	"updateBoard":     buildVersionedEntry(head, "createBoard", Values{"unit": "pcs"}),
	"deleteBoard":     buildTargetEntry(head, "createBoard", nil),
	"listBoardValues": buildRowEntry(member, "boards"),
	"createBoardValue": {member, func(f *fixture) Request {
		return Request{Path: f.selectFirst("boards"), Body: Values{"clientId": uuid.NewString(), "value": 95}}
	}},

	"listIndicators": buildBareEntry(member),
	"getIndicator":   buildRowEntry(member, "indicators"),
	"createIndicator": {head, func(f *fixture) Request {
		return Request{Body: Values{"name": f.generateName(), "target": 3, "direction": "lower"}}
	}},
	"updateIndicator":      buildVersionedEntry(head, "createIndicator", Values{"target": 2}),
	"deleteIndicator":      buildTargetEntry(head, "createIndicator", nil),
	"listIndicatorActuals": buildRowEntry(member, "indicators"),
	"createIndicatorActual": {member, func(f *fixture) Request {
		body := Values{"clientId": uuid.NewString(), "periodKey": f.Plant.Now.AddDate(0, 0, -45).Format("2006-01"), "value": 2, "replaceExisting": true}
		return Request{Path: f.selectFirst("indicators"), Body: body}
	}},
}

func buildTemplateFields(maximum int) []any {
	return []any{Values{"key": "length", "label": "Length", "type": "number", "min": 9, "max": maximum}}
}

func buildRecordRequest(f *fixture, bore float64) Request {
	return Request{Body: Values{
		"clientId": uuid.NewString(), "outputId": f.getFirstID("outputs"), "materialId": f.getFirstID("materials"),
		"lot": "L-new", "values": Values{"bore": bore, "roughness": 1.1},
	}}
}
