package database

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

func init() {
	// Scan logs through a recorder that has its own filter.
	logger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

// queryLogger logs slow and failed statements, without their parameter values.
type queryLogger struct {
	logger.Interface
}

func newQueryLogger() queryLogger {
	config := logger.Config{LogLevel: logger.Warn, SlowThreshold: slowQueryThreshold, IgnoreRecordNotFoundError: true}
	return queryLogger{logger.NewSlogLogger(slog.Default(), config)}
}

// ParamsFilter implements GORM's ParamsFilter. Parameters include password hashes and user text.
func (queryLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}

// Trace omits the errors that a request's input or cancellation causes. They are still returned,
// and the HTTP layer logs any that no service turns into a refusal.
func (l queryLogger) Trace(ctx context.Context, begin time.Time, getStatement func() (string, int64), err error) {
	// GORM's slog logger renders the statement even when it logs nothing.
	if err == nil && time.Since(begin) < slowQueryThreshold {
		return
	}
	if !isCausedByRequest(err) {
		l.Interface.Trace(ctx, begin, getStatement, err)
	}
}

func isCausedByRequest(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if !isPostgresError {
		return errors.Is(err, context.Canceled)
	}
	code := postgresError.Code
	return pgerrcode.IsIntegrityConstraintViolation(code) || pgerrcode.IsDataException(code) || code == pgerrcode.LockNotAvailable
}
