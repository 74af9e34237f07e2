package qualityrecord

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"rondel/internal/apperror"
	"rondel/internal/model"
)

// fieldValues maps a field key to its JSON value.
type fieldValues = map[string]json.RawMessage

// fieldValue is a decoded value. At most one member is set, and none for a blank value.
type fieldValue struct {
	readings []decimal.Decimal
	text     string
	answer   *bool
}

func (value fieldValue) isBlank() bool {
	return len(value.readings) == 0 && value.text == "" && value.answer == nil
}

// decodeValue reports isValid false when encoded does not have the field's type. An absent value,
// blank text and an empty array are blank for every type.
func decodeValue(field model.TemplateField, encoded json.RawMessage) (value fieldValue, isValid bool) {
	if len(encoded) == 0 {
		return fieldValue{}, true
	}
	// The first byte gives the JSON type. Decoding straight into a decimal would accept the text "007" as 7.
	switch encoded[0] {
	case '"':
		err := json.Unmarshal(encoded, &value.text)
		value.text = strings.TrimSpace(value.text)
		return value, err == nil && (value.text == "" || field.Type == model.FieldText)
	case 't', 'f':
		return fieldValue{answer: new(encoded[0] == 't')}, field.Type == model.FieldBool
	case '[':
		err := json.Unmarshal(encoded, &value.readings)
		return value, err == nil && (len(value.readings) == 0 || field.SubgroupSize != nil && len(value.readings) == *field.SubgroupSize)
	default:
		reading, err := decimal.NewFromString(string(encoded))
		if err != nil {
			return fieldValue{}, false
		}
		return fieldValue{readings: []decimal.Decimal{reading}}, field.Type == model.FieldNumber && field.SubgroupSize == nil
	}
}

// validateValues returns the values to store, which are those that are not blank.
func validateValues(fields []model.TemplateField, inputs fieldValues) (fieldValues, error) {
	values, fieldErrors := fieldValues{}, apperror.Fields{}
	for _, field := range fields {
		value, isValid := decodeValue(field, inputs[field.Key])
		switch {
		case !isValid:
			fieldErrors["values."+field.Key] = describeExpectedValue(field)
		case !value.isBlank():
			values[field.Key] = inputs[field.Key]
		case field.Required:
			fieldErrors["values."+field.Key] = "This is required."
		}
	}
	fieldsByKey := indexFields(fields)
	for key := range inputs {
		if _, isKnown := fieldsByKey[key]; !isKnown {
			fieldErrors["values."+key] = "This version of the template has no such field."
		}
	}
	if len(fieldErrors) == 0 && len(values) == 0 {
		return nil, apperror.NewInvalidField("values", "Enter at least one value.")
	}
	return values, fieldErrors.Err()
}

func describeExpectedValue(field model.TemplateField) string {
	switch {
	case field.SubgroupSize != nil:
		return fmt.Sprintf("Enter %d readings.", *field.SubgroupSize)
	case field.Type == model.FieldNumber:
		return "Enter a number."
	case field.Type == model.FieldBool:
		return "Choose Yes or No."
	default:
		return "Enter text."
	}
}

// listFailedFields returns the fields whose value is out of spec. A blank value never is.
func listFailedFields(fields []model.TemplateField, values fieldValues) []model.TemplateField {
	var failedFields []model.TemplateField
	for _, field := range fields {
		value, _ := decodeValue(field, values[field.Key])
		isWrongAnswer := value.answer != nil && field.ExpectedAnswer != nil && *value.answer != *field.ExpectedAnswer
		if isWrongAnswer || findFailedReadingIndex(field, value.readings) >= 0 {
			failedFields = append(failedFields, field)
		}
	}
	return failedFields
}

// findFailedReadingIndex returns the index of the first reading outside the inclusive limits, or -1.
func findFailedReadingIndex(field model.TemplateField, readings []decimal.Decimal) int {
	return slices.IndexFunc(readings, func(reading decimal.Decimal) bool {
		return field.Min != nil && reading.LessThan(*field.Min) || field.Max != nil && reading.GreaterThan(*field.Max)
	})
}
