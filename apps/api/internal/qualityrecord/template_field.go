package qualityrecord

import (
	"cmp"
	"fmt"
	"maps"
	"reflect"
	"regexp"
	"strings"

	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/patch"
)

// maxKeyStemLength leaves room for a numeric suffix within the contract's limit on a key.
const maxKeyStemLength = 50

var keySeparators = regexp.MustCompile(`[^a-z0-9]+`)

// isUnsafeKey holds the object keys that JavaScript clients, axios included, drop from a request
// body to prevent prototype pollution. A value under such a key would be lost without an error.
var isUnsafeKey = map[string]bool{"__proto__": true, "constructor": true, "prototype": true}

// prepareFields returns the trimmed and validated inputs, each with a key. earlierFields holds the
// fields of every stored version by key, because a chart reads one key across all of them.
func prepareFields(inputs []model.TemplateField, earlierFields map[string]model.TemplateField) ([]model.TemplateField, error) {
	reservedFields := indexFields(inputs)
	maps.Copy(reservedFields, earlierFields)

	fields := make([]model.TemplateField, len(inputs))
	fieldErrors, isKeyUsed := apperror.Fields{}, map[string]bool{}
	for index, field := range inputs {
		field.Label = strings.TrimSpace(field.Label)
		field.Unit = patch.TrimOptional(field.Unit)
		if field.Key == "" {
			field.Key = deriveKey(field.Label, reservedFields)
			reservedFields[field.Key] = field
		}
		propertyErrors := validateField(field)
		if earlier, existed := earlierFields[field.Key]; existed {
			maps.Copy(propertyErrors, validateFixedProperties(earlier, field))
		}
		if isKeyUsed[field.Key] {
			propertyErrors["key"] = "Another field has the same key."
		}
		if isUnsafeKey[field.Key] {
			propertyErrors["key"] = "This key is reserved. Choose another."
		}
		isKeyUsed[field.Key] = true
		for property, text := range propertyErrors {
			fieldErrors[fmt.Sprintf("templateFields.%d.%s", index, property)] = text
		}
		fields[index] = field
	}
	return fields, fieldErrors.Err()
}

func validateField(field model.TemplateField) apperror.Fields {
	propertyErrors := apperror.Fields{}
	if field.Min != nil && field.Max != nil && field.Min.GreaterThan(*field.Max) {
		propertyErrors["max"] = "The maximum must not be below the minimum."
	}
	numberProperties := map[string]bool{"min": field.Min != nil, "max": field.Max != nil, "subgroupSize": field.SubgroupSize != nil}
	for property, isSet := range numberProperties {
		if isSet && field.Type != model.FieldNumber {
			propertyErrors[property] = "Only a number field can have this."
		}
	}
	if field.ExpectedAnswer != nil && field.Type != model.FieldBool {
		propertyErrors["expectedAnswer"] = "Only a yes/no field can have an expected answer."
	}
	return propertyErrors
}

func validateFixedProperties(earlier, field model.TemplateField) apperror.Fields {
	if field.Type != earlier.Type {
		return apperror.Fields{"type": "A saved field keeps its type. Add a new field instead."}
	}
	if !reflect.DeepEqual(field.SubgroupSize, earlier.SubgroupSize) {
		return apperror.Fields{"subgroupSize": "A saved field keeps its number of readings. Add a new field instead."}
	}
	return nil
}

// deriveKey turns "Bore diameter" into bore_diameter, or bore_diameter_2 when that is reserved.
func deriveKey(label string, reservedFields map[string]model.TemplateField) string {
	stem := strings.Trim(keySeparators.ReplaceAllString(strings.ToLower(label), "_"), "_")
	stem = cmp.Or(stem[:min(len(stem), maxKeyStemLength)], "field")
	key := stem
	for suffix := 2; ; suffix++ {
		if _, isReserved := reservedFields[key]; !isReserved && !isUnsafeKey[key] {
			return key
		}
		key = fmt.Sprintf("%s_%d", stem, suffix)
	}
}
