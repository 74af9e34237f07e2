// Package project manages projects, milestones and nodes.
package project

import "rondel/internal/core"

// Service holds the planning rules.
type Service struct {
	core.Dependencies
}
