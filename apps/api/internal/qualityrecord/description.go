package qualityrecord

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"rondel/internal/displaytext"
	"rondel/internal/model"
)

// buildHeadline describes the value that matters most: the first out of spec, or else the first
// number, or else the first of any type.
func buildHeadline(fields, failedFields []model.TemplateField, values fieldValues) string {
	numberFields := slices.DeleteFunc(slices.Clone(fields), func(field model.TemplateField) bool { return field.Type != model.FieldNumber })
	for _, field := range slices.Concat(failedFields, numberFields, fields) {
		if value, _ := decodeValue(field, values[field.Key]); !value.isBlank() {
			return describeValue(field, value)
		}
	}
	return ""
}

// describeValue shows a subgroup as its first failed reading, or else as its range.
func describeValue(field model.TemplateField, value fieldValue) string {
	if value.answer != nil {
		return field.Label + ": " + formatAnswer(*value.answer)
	}
	if value.text != "" {
		return field.Label + ": " + displaytext.Truncate(strings.Join(strings.Fields(value.text), " "))
	}
	if index := findFailedReadingIndex(field, value.readings); index >= 0 {
		return field.Label + " " + appendUnit(value.readings[index].String(), field)
	}
	lowest, highest := slices.MinFunc(value.readings, decimal.Decimal.Cmp), slices.MaxFunc(value.readings, decimal.Decimal.Cmp)
	return field.Label + " " + appendUnit(formatRange(lowest, highest), field)
}

// describeField names every editable property, as "Bore diameter, 11.95 to 12.05 mm, required".
func describeField(field model.TemplateField) string {
	parts := []string{field.Label}
	switch {
	case field.Min != nil && field.Max != nil:
		parts = append(parts, appendUnit(formatRange(*field.Min, *field.Max), field))
	case field.Min != nil:
		parts = append(parts, appendUnit("at least "+field.Min.String(), field))
	case field.Max != nil:
		parts = append(parts, appendUnit("at most "+field.Max.String(), field))
	case field.Unit != nil:
		parts = append(parts, "in "+*field.Unit)
	}
	if field.ExpectedAnswer != nil {
		parts = append(parts, "expected "+formatAnswer(*field.ExpectedAnswer))
	}
	if field.Required {
		parts = append(parts, "required")
	}
	return strings.Join(parts, ", ")
}

func formatRange(lowest, highest decimal.Decimal) string {
	if lowest.Equal(highest) {
		return lowest.String()
	}
	return lowest.String() + " to " + highest.String()
}

func formatAnswer(answer bool) string {
	if answer {
		return "Yes"
	}
	return "No"
}

func appendUnit(text string, field model.TemplateField) string {
	if field.Unit == nil {
		return text
	}
	return displaytext.AppendUnit(text, *field.Unit)
}
