// Package improvement manages improvement topics and their tasks.
package improvement

import "rondel/internal/core"

// Service holds the improvement rules.
type Service struct {
	core.Dependencies
}
