package spreadsheet

import (
	"fmt"
	"slices"
	"strings"

	"rondel/internal/model"
	"rondel/internal/spreadsheet/tabular"
)

// valueSummaryExpression lists a record's values with the labels and units of its own template version.
const valueSummaryExpression = `(
	SELECT string_agg(concat(field->>'label', ': ', CASE jsonb_typeof(value)
			WHEN 'boolean' THEN CASE WHEN value::boolean THEN 'Yes' ELSE 'No' END
			WHEN 'array' THEN btrim(value::text, '[]')
			ELSE value #>> '{}' END, ' ' || (field->>'unit')), '; ' ORDER BY ordinal)
	FROM jsonb_array_elements(template_versions.fields) WITH ORDINALITY fields(field, ordinal),
		LATERAL (SELECT quality_records.field_values -> (field->>'key')) entered(value)
	WHERE value IS NOT NULL)`

const outOfSpecLabelsExpression = `(
	SELECT string_agg(field->>'label', ', ') FROM jsonb_array_elements(template_versions.fields) field
	WHERE quality_records.out_of_spec_keys @> (field->'key'))`

const verdictExpression = `CASE WHEN quality_records.voided_at IS NOT NULL THEN 'voided'
	WHEN quality_records.out_of_spec THEN 'out_of_spec' ELSE 'in_spec' END`

func exportRecords(request exportRequest) (tabular.Sheet, error) {
	valueColumns := []exportColumn{{"Values", valueSummaryExpression, asText}}
	if request.filter.OutputID != nil {
		var err error
		if valueColumns, err = buildFieldColumns(request); err != nil {
			return tabular.Sheet{}, err
		}
	}
	return listExport{
		title: "Quality records",
		rows:  request.db.Table("quality_records").Scopes(request.filter.BuildScope(request.actor)),
		joins: `JOIN outputs ON outputs.id = quality_records.output_id
			JOIN template_versions ON template_versions.output_id = outputs.id AND template_versions.number = quality_records.template_version
			JOIN users author ON author.id = quality_records.entered_by
			LEFT JOIN users reviewer ON reviewer.id = quality_records.reviewed_by
			LEFT JOIN materials ON materials.id = quality_records.material_id`,
		order: "quality_records.entered_at DESC, quality_records.id DESC",
		columns: slices.Concat([]exportColumn{
			{"Entered at", "quality_records.entered_at", asLocalTime},
			{"Template", "outputs.title", asText},
			{"Version", "quality_records.template_version", asNumber},
			{"Lot", "quality_records.lot", asText},
			{"Item code", "materials.code", asText},
		}, valueColumns, []exportColumn{
			{"Verdict", verdictExpression, asLabel},
			{"Out-of-spec fields", outOfSpecLabelsExpression, asText},
			{"Entered by", "author.display_name", asText},
			{"Disposition", "quality_records.disposition", asLabel},
			{"Review comment", "quality_records.review_comment", asText},
			{"Reviewed by", "reviewer.display_name", asText},
			{"Void reason", "quality_records.void_reason", asText},
		}),
	}.buildSheet(request)
}

// buildFieldColumns returns a column for each field of any version of the filter's template, and
// for each reading of a subgroup. The newest version supplies order and labels.
func buildFieldColumns(request exportRequest) ([]exportColumn, error) {
	var versions []model.TemplateVersion
	err := request.db.Where("output_id IN (SELECT id FROM outputs WHERE id = ? AND org_id = ?)", request.filter.OutputID, request.actor.OrgID).
		Order("number DESC").Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("read versions of template %s: %w", request.filter.OutputID, err)
	}
	var columns []exportColumn
	isListed := map[string]bool{}
	for _, version := range versions {
		for _, field := range version.Fields {
			if !isListed[field.Key] {
				isListed[field.Key], columns = true, append(columns, buildValueColumns(field)...)
			}
		}
	}
	return columns, nil
}

func buildValueColumns(field model.TemplateField) []exportColumn {
	// The key is user text, so it enters the statement in hexadecimal.
	key := fmt.Sprintf("convert_from(decode('%x', 'hex'), 'UTF8')", field.Key)
	unitSuffix := ""
	if field.Unit != nil && strings.TrimSpace(*field.Unit) != "" {
		unitSuffix = " (" + *field.Unit + ")"
	}
	header, text := field.Label+unitSuffix, "quality_records.field_values ->> "+key
	switch {
	case field.Type == model.FieldText:
		return []exportColumn{{header, text, asText}}
	case field.Type == model.FieldBool:
		return []exportColumn{{header, "(" + text + ")::boolean", asLabel}}
	case field.SubgroupSize == nil:
		return []exportColumn{{header, text, asNumber}}
	}
	columns := make([]exportColumn, *field.SubgroupSize)
	for index := range columns {
		columns[index] = exportColumn{
			fmt.Sprintf("%s %d%s", field.Label, index+1, unitSuffix),
			fmt.Sprintf("quality_records.field_values -> %s ->> %d", key, index),
			asNumber,
		}
	}
	return columns
}
