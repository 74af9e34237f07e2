package database

import (
	"context"

	"gorm.io/gorm"
)

type commitHooksKey struct{}

// Transact runs work in one transaction and, once it has committed, the hooks that work registered.
func Transact(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	var hooks []func()
	if err := db.WithContext(context.WithValue(ctx, commitHooksKey{}, &hooks)).Transaction(work); err != nil {
		return err
	}
	for _, hook := range hooks {
		hook()
	}
	return nil
}

// AfterCommit registers hook on a transaction of Transact. A rollback discards it.
func AfterCommit(tx *gorm.DB, hook func()) {
	hooks, ok := tx.Statement.Context.Value(commitHooksKey{}).(*[]func())
	if !ok {
		panic("database.AfterCommit: tx was not started by database.Transact")
	}
	*hooks = append(*hooks, hook)
}
