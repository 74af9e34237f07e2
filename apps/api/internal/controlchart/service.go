// Package controlchart builds control charts from quality records and stores their baselines.
package controlchart

import "rondel/internal/core"

// Service holds the control chart rules.
type Service struct {
	core.Dependencies
}
