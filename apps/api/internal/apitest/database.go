package apitest

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/goosemigrator"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rondel/dev/devenv"
	"rondel/migrations"
)

var loadServerURL = sync.OnceValues(func() (*url.URL, error) {
	settings, err := devenv.LoadSettings()
	if err != nil {
		return nil, err
	}
	if err := devenv.CheckServer(context.Background(), settings.DatabaseURL); err != nil {
		return nil, err
	}
	return url.Parse(settings.DatabaseURL)
})

// createDatabase clones a migrated template database, which is dropped when the test passes.
func createDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := loadServerURL()
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	config := pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		Database:   "postgres",
		Options:    serverURL.RawQuery,

		ForceTerminateConnections: true,
		TestRole:                  &pgtestdb.Role{Username: serverURL.User.Username(), Password: password},
	}
	return pgtestdb.Custom(t, config, goosemigrator.New(".", goosemigrator.WithFS(migrations.Files))).URL()
}

// CountQueries returns the number of SELECT and INSERT statements that run during action.
func (s *Server) CountQueries(action func()) int {
	s.t.Helper()
	const callbackName = "apitest:count_queries"
	var queryCount atomic.Int64
	count := func(db *gorm.DB) {
		if !db.DryRun {
			queryCount.Add(1)
		}
	}
	callbacks := s.DB.Callback()
	require.NoError(s.t, errors.Join(callbacks.Query().Register(callbackName, count), callbacks.Row().Register(callbackName, count),
		callbacks.Create().Register(callbackName, count)))
	action()
	require.NoError(s.t, errors.Join(callbacks.Query().Remove(callbackName), callbacks.Row().Remove(callbackName), callbacks.Create().Remove(callbackName)))
	return int(queryCount.Load())
}
