package spreadsheet

import (
	"rondel/internal/database"
	"rondel/internal/spreadsheet/tabular"
	"rondel/internal/visibility"
)

func exportStockMoves(request exportRequest) (tabular.Sheet, error) {
	filter, location := request.filter, request.actor.Location
	moves := request.db.Table("stock_moves").
		Scopes(database.InOrganisation(request.actor.OrgID), database.FilterEqual("material_id", filter.MaterialID))
	if filter.From != nil {
		moves = moves.Where("booked_at >= ?", filter.From.In(location))
	}
	if filter.To != nil {
		moves = moves.Where("booked_at < ?", filter.To.AddDays(1).In(location))
	}
	return listExport{
		title: "Stock moves",
		rows:  moves,
		joins: "JOIN materials ON materials.id = material_id JOIN users ON users.id = booked_by",
		order: "booked_at DESC, stock_moves.id DESC",
		columns: []exportColumn{
			{"Booked at", "booked_at", asLocalTime},
			{"Item code", "materials.code", asText},
			{"Item name", "materials.name", asText},
			{"Direction", "direction", asLabel},
			{"Quantity", "quantity", asNumber},
			{"Unit", "materials.unit", asText},
			{"Reason", "reason", asLabel},
			{"Comment", "comment", asText},
			{"Booked by", "users.display_name", asText},
			{"Received at", "received_at", asLocalTime},
		},
	}.buildSheet(request)
}

func exportActuals(request exportRequest) (tabular.Sheet, error) {
	return listExport{
		title: "Actuals",
		rows: request.db.Table("indicators").
			Joins("JOIN indicator_actuals actuals ON actuals.indicator_id = indicators.id AND actuals.replaced_at IS NULL").
			Scopes(
				visibility.FilterIndicators(request.actor),
				database.FilterEqual("indicators.id", request.filter.IndicatorID),
				database.FilterEqual("indicators.department_id", request.filter.DepartmentID),
			),
		joins: "JOIN departments ON departments.id = indicators.department_id JOIN users ON users.id = actuals.entered_by",
		order: "departments.name, indicators.name, indicators.id, actuals.period_key",
		columns: []exportColumn{
			{"Department", "departments.name", asText},
			{"Indicator", "indicators.name", asText},
			{"Period", "actuals.period_key", asText},
			{"Actual", "actuals.value", asNumber},
			{"Target", "actuals.target", asNumber},
			{"Unit", "indicators.unit", asText},
			{"Better when", "indicators.direction", asLabel},
			{"Target met", "actuals.is_target_met", asLabel},
			{"Entered by", "users.display_name", asText},
			{"Entered at", "actuals.entered_at", asLocalTime},
		},
	}.buildSheet(request)
}

func exportChanges(request exportRequest) (tabular.Sheet, error) {
	return listExport{
		title: "Changes",
		rows:  request.db.Table("changes").Scopes(request.filter.Changes.BuildScope(request.actor)),
		joins: "JOIN departments ON departments.id = changes.department_id JOIN users ON users.id = changes.created_by",
		order: "changes.number",
		columns: []exportColumn{
			{"Number", "'CH-' || changes.number", asText},
			{"Title", "changes.title", asText},
			{"Type", "changes.type", asLabel},
			{"State", "changes.state", asLabel},
			{"Department", "departments.name", asText},
			{"Product", "changes.product_ref", asText},
			{"Process element", "changes.element", asText},
			{"Description", "changes.description", asText},
			{"Effective date", "changes.effective_date", asDate},
			{"First lot", "changes.first_lot", asText},
			{"Product status", "changes.product_status", asText},
			{"Created by", "users.display_name", asText},
			{"Created at", "changes.created_at", asLocalTime},
		},
	}.buildSheet(request)
}

func exportTopics(request exportRequest) (tabular.Sheet, error) {
	return listExport{
		title: "Topics",
		rows:  request.db.Table("topics").Scopes(request.filter.Topics.BuildScope(request.actor)),
		joins: `JOIN departments ON departments.id = topics.department_id
			JOIN users owner ON owner.id = topics.owner_id JOIN users reviewer ON reviewer.id = topics.reviewer_id`,
		order: "topics.number",
		columns: []exportColumn{
			{"Number", "'IT-' || topics.number", asText},
			{"Title", "topics.title", asText},
			{"Kind", "topics.kind", asLabel},
			{"State", "topics.state", asLabel},
			{"Department", "departments.name", asText},
			{"Owner", "CASE WHEN owner.active OR topics.state = 'closed' THEN owner.display_name ELSE 'Unassigned' END", asText},
			{"Reviewer", "reviewer.display_name", asText},
			{"Participants", `(SELECT string_agg(display_name, ', ' ORDER BY display_name)
				FROM topic_participants JOIN users ON users.id = user_id WHERE topic_id = topics.id)`, asText},
			{"Due date", "topics.due_date", asDate},
			{"Problem", "topics.problem_statement", asText},
			{"Root cause steps", "(SELECT string_agg(step, chr(10)) FROM jsonb_array_elements_text(nullif(topics.root_cause_steps, 'null')) step)", asText},
			{"Tasks", "(SELECT count(*) FROM topic_tasks WHERE topic_id = topics.id)", asNumber},
			{"Tasks done", "(SELECT count(*) FROM topic_tasks WHERE topic_id = topics.id AND done)", asNumber},
			{"Effective", "topics.is_effective", asLabel},
			{"Closed at", "topics.closed_at", asLocalTime},
		},
	}.buildSheet(request)
}
