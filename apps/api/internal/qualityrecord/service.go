// Package qualityrecord manages planning outputs, their templates and the records entered on them.
package qualityrecord

import "rondel/internal/core"

// Service holds the template and record rules.
type Service struct {
	core.Dependencies
}
