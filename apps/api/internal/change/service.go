// Package change manages changes and their approval.
package change

import "rondel/internal/core"

// Service holds the change rules.
type Service struct {
	core.Dependencies
}
