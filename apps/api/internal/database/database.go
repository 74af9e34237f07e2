// Package database opens PostgreSQL and holds the query helpers that every service shares.
package database

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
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
	// The default of 4 assumes a spinning disk, and makes a page of 30 rows hash whole tables.
	connectionConfig.RuntimeParams["random_page_cost"] = "1.1"
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: searchAwarePool{pool}}), &gorm.Config{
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
