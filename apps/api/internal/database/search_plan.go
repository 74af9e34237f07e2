package database

import (
	"context"
	"database/sql"
	"strings"

	"github.com/jackc/pgx/v5"
)

// searchAwarePool has PostgreSQL plan each search for its own text. A cached plan that suits a
// common text reads the whole table for a rare one, and the reverse.
type searchAwarePool struct {
	*sql.DB
}

// QueryContext implements gorm.ConnPool.
func (p searchAwarePool) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	if strings.Contains(query, searchOperator) {
		args = append([]any{pgx.QueryExecModeCacheDescribe}, args...)
	}
	return p.DB.QueryContext(ctx, query, args...)
}

// GetDBConn implements gorm.GetDBConnector.
func (p searchAwarePool) GetDBConn() (*sql.DB, error) {
	return p.DB, nil
}
