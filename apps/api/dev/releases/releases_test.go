package releases_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/dev/releases"
	"rondel/dev/requests"
	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

type table struct{ Name, ColumnList string }

func listTables(t *testing.T, server *apitest.Server) (tables []table) {
	require.NoError(t, server.DB.Raw(`
		SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS column_list
		FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'goose_db_version'
		GROUP BY table_name`).Scan(&tables).Error)
	return tables
}

func readRows(t *testing.T, server *apitest.Server, tables []table) map[string][]string {
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT ROW("+table.ColumnList+")::text FROM "+table.Name+" ORDER BY 1").Scan(&rows).Error)
		rowsByTable[table.Name] = rows
	}
	return rowsByTable
}

func runForEachRelease(t *testing.T, test func(t *testing.T, server *apitest.Server)) {
	for _, version := range releases.Versions {
		t.Run(version, func(t *testing.T) { test(t, apitest.RestoreRelease(t, version)) })
	}
}

func TestMigrate_KeepsEveryStoredValue(t *testing.T) {
	runForEachRelease(t, func(t *testing.T, server *apitest.Server) {
		tables := listTables(t, server)
		expected := readRows(t, server, tables)
		require.NotEmpty(t, expected["quality_records"])

		server.Migrate()

		assert.Equal(t, expected, readRows(t, server, tables))
	})
}

func TestMigrate_ServesEveryReadWithoutRequiredParameters(t *testing.T) {
	runForEachRelease(t, func(t *testing.T, server *apitest.Server) {
		server.Migrate()
		credentials := apitest.JSON{"email": "nadia@example.com", "password": "rondel-demo-password"}
		admin := server.NewClient(apitest.Decode[openapi.Session](server.Anonymous.Post("/auth/login", credentials)).AccessToken)

		for _, route := range requests.Routes {
			hasRequiredParameter := slices.ContainsFunc(route.Operation.Parameters, func(parameter *openapi3.ParameterRef) bool {
				return parameter.Value.Required
			})
			if route.Method == http.MethodGet && !hasRequiredParameter {
				assert.Equal(t, http.StatusOK, admin.Get(route.Path).Status, route.Path)
			}
		}
	})
}
