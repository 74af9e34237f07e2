// Package spreadsheet imports and exports lists.
package spreadsheet

import (
	"bytes"

	"rondel/internal/core"
)

// Service holds the import and export rules.
type Service struct {
	core.Dependencies
}

// ListType names a list that can be imported or exported.
type ListType string

// File is a generated xlsx file.
type File struct {
	Name    string
	Content *bytes.Buffer
}
