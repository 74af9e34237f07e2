// Package manufacturing manages plan lines, bills of materials and MRP runs.
package manufacturing

import "rondel/internal/core"

// Service holds the manufacturing planning rules.
type Service struct {
	core.Dependencies
}
