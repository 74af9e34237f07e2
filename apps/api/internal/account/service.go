// Package account manages sessions, the organisation, its departments and its users.
package account

import "rondel/internal/core"

// Service holds the account rules.
type Service struct {
	core.Dependencies
	Tokens Tokens
}
