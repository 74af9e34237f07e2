// Package inventory manages materials, stock moves and sales orders.
package inventory

import "rondel/internal/core"

// Service holds the inventory rules.
type Service struct {
	core.Dependencies
}
