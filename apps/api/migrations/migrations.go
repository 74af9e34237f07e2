// Package migrations embeds the goose SQL files. Released files are never edited.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
