// Package database opens PostgreSQL and holds the query helpers that every service shares.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"github.com/shopspring/decimal"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

const poolSize = 20

func init() {
	// Decimals are JSON numbers, in responses and in jsonb columns.
	decimal.MarshalJSONWithoutQuotes = true
}

// Open connects to databaseURL. GORM takes its timestamps from clock.
func Open(databaseURL string, clock clockwork.Clock) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// JIT compilation costs more than any query of this server gains from it.
	connectionConfig.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerUTCTimestamps))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                func() time.Time { return clock.Now().UTC().Truncate(time.Microsecond) },
		Logger:                 newQueryLogger(),
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// registerUTCTimestamps makes the connection read timestamptz in UTC, whatever the machine's zone.
func registerUTCTimestamps(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
