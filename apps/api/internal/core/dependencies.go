// Package core defines what every service is built from.
package core

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/mail"
	"rondel/internal/realtime"
)

// Dependencies is embedded in every service.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Events        *realtime.Hub
	Mailer        mail.Mailer
	FileDirectory string
}

// Now returns the current time as PostgreSQL stores it.
func (d Dependencies) Now() time.Time {
	return d.DB.NowFunc()
}

// Transact runs work in one transaction.
func (d Dependencies) Transact(ctx context.Context, work func(tx *gorm.DB) error) error {
	return database.Transact(ctx, d.DB, work)
}
