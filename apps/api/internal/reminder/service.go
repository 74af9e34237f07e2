// Package reminder makes the daily reminders and the Monday digest.
package reminder

import "rondel/internal/core"

// Service runs the daily job.
type Service struct {
	core.Dependencies
}
