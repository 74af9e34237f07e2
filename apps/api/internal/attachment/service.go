// Package attachment stores and serves the files of other resources.
package attachment

import "rondel/internal/core"

// Service holds the file rules.
type Service struct {
	core.Dependencies
}
