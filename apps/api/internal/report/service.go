// Package report computes the figures that span features.
package report

import "rondel/internal/core"

// Service reads figures and writes nothing.
type Service struct {
	core.Dependencies
}
