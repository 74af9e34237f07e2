package database_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
)

func TestQueryLogger_OmitsParameterValues(t *testing.T) {
	db := apitest.NewServer(t).DB
	log := apitest.CaptureLog(t)

	require.Error(t, db.Exec("DELETE FROM missing_table WHERE hash = ?", "password-hash").Error)
	require.Error(t, db.Raw("SELECT 1 FROM missing_table WHERE hash = ?", "password-hash").Scan(new(int)).Error)

	assert.Contains(t, log.String(), "missing_table")
	assert.NotContains(t, log.String(), "password-hash")
}

func TestQueryLogger_OmitsAConstraintViolationThatBecomesARefusal(t *testing.T) {
	plant := apitest.NewPlant(t)
	log := apitest.CaptureLog(t)

	require.Equal(t, http.StatusConflict, plant.Admin.Post("/departments", apitest.JSON{"name": plant.Department.Name}).Status)

	assert.NotContains(t, log.String(), "ERROR")
}
