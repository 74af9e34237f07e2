package httpapi

import (
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// convertAll never returns nil, so an empty list is encoded as [].
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func convertOptional[From, To any](item *From, convert func(From) To) *To {
	if item == nil {
		return nil
	}
	return new(convert(*item))
}

// convertEnum converts between the model's and the contract's type for the same values.
func convertEnum[To, From ~string](value From) To {
	return To(value)
}

func convertOptionalEnum[To, From ~string](value *From) *To {
	return convertOptional(value, convertEnum[To, From])
}

func getValueOrZero[T any](value *T) T {
	if value == nil {
		var zero T
		return zero
	}
	return *value
}

func toUserSummary(user model.UserSummary) openapi.UserSummary {
	return openapi.UserSummary{ID: user.ID, DisplayName: user.DisplayName, Active: user.Active}
}

func omitZeroValue[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
