// Package board manages production boards and their values.
package board

import "rondel/internal/core"

// Service holds the board rules.
type Service struct {
	core.Dependencies
}
