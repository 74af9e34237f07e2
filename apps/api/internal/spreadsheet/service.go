// Package spreadsheet imports and exports lists.
package spreadsheet

import "rondel/internal/core"

// Service holds the import and export rules.
type Service struct {
	core.Dependencies
}
