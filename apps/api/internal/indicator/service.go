// Package indicator manages indicators and their actuals.
package indicator

import "rondel/internal/core"

// Service holds the indicator rules.
type Service struct {
	core.Dependencies
}
