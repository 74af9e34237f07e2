package apitest

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"rondel/dev/releases"
	"rondel/internal/database"
)

// RestoreRelease starts the API on the demo plant as a release stored it. The database keeps that
// release's schema until Migrate is called. The clock stands at its last audit entry.
func RestoreRelease(t testing.TB, version string) *Server {
	t.Helper()
	databaseURL := cloneDatabase(t, pgtestdb.NoopMigrator{})
	require.NoError(t, releases.Restore(t.Context(), databaseURL, version))
	server := openServer(t, databaseURL, clockwork.NewFakeClockAt(StartTime), t.TempDir())
	var dumpedAt time.Time
	require.NoError(t, server.DB.Raw("SELECT max(created_at) FROM audit_entries").Scan(&dumpedAt).Error)
	server.SetTime(dumpedAt)
	return server
}

// Migrate applies the pending migrations.
func (s *Server) Migrate() {
	s.t.Helper()
	require.NoError(s.t, database.Migrate(s.t.Context(), s.DB))
}
