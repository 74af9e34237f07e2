package message

import "rondel/internal/core"

// Service serves the inbox.
type Service struct {
	core.Dependencies
}
