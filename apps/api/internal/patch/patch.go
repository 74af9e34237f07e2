// Package patch applies the optional fields of a request to a row.
package patch

import (
	"strings"

	"github.com/oapi-codegen/nullable"
)

// Apply sets target when value is present.
func Apply[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

// ApplyText sets target to the trimmed value when it is present.
func ApplyText(target, value *string) {
	if value != nil {
		*target = strings.TrimSpace(*value)
	}
}

// ApplyNullable sets target when value is present, and clears it when value is null.
func ApplyNullable[T any](target **T, value nullable.Nullable[T]) {
	switch {
	case value.IsNull():
		*target = nil
	case value.IsSpecified():
		*target = new(value.MustGet())
	}
}

// TrimOptional returns the trimmed text, or nil when it is absent or blank.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}
