package apitest

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"sync"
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
	return cloneDatabase(t, goosemigrator.New(".", goosemigrator.WithFS(migrations.Files)))
}

func cloneDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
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
	return pgtestdb.Custom(t, config, migrator).URL()
}

// CountQueries returns the number of SELECT and INSERT statements that run during action.
func (s *Server) CountQueries(action func()) int {
	initialCount := s.queryCount.Load()
	action()
	return int(s.queryCount.Load() - initialCount)
}

func (s *Server) registerQueryCounter() error {
	const callbackName = "apitest:count_queries"
	countQuery := func(db *gorm.DB) {
		if !db.DryRun {
			s.queryCount.Add(1)
		}
	}
	callbacks := s.DB.Callback()
	return errors.Join(
		callbacks.Query().Register(callbackName, countQuery),
		callbacks.Row().Register(callbackName, countQuery),
		callbacks.Create().Register(callbackName, countQuery),
	)
}
