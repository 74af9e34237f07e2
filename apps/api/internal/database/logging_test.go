package database_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
)

func TestOpen_LogsAFailedQueryWithoutItsParameterValues(t *testing.T) {
	var log bytes.Buffer
	previousLogger := slog.Default()
	slog.SetDefault(slog.New(slog.NewTextHandler(&log, nil)))
	t.Cleanup(func() { slog.SetDefault(previousLogger) })
	db := apitest.NewServer(t).DB

	require.Error(t, db.Exec("DELETE FROM missing_table WHERE hash = ?", "password-hash").Error)
	require.Error(t, db.Raw("SELECT 1 FROM missing_table WHERE hash = ?", "password-hash").Scan(new(int)).Error)

	assert.Contains(t, log.String(), "missing_table")
	assert.NotContains(t, log.String(), "password-hash")
}
