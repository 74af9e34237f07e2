package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
)

// InsertEntry inserts a row from the offline queue. When its client_id exists, the
// apperror.ErrNotFound rolls the transaction back. FindRepeatedEntry then returns the stored row,
// unless that belongs to another organisation.
func InsertEntry(tx *gorm.DB, row any) error {
	isInserted, err := InsertOnce(tx, row, "client_id")
	if err == nil && !isInserted {
		return apperror.ErrNotFound
	}
	return err
}

// FindRepeatedEntry returns the row of query that has clientID, because a stored entry is never
// refused. It returns insertErr when there is no such row, or when insertErr is not a refusal.
func FindRepeatedEntry[Row any](query *gorm.DB, clientID uuid.UUID, insertErr error) (Row, error) {
	var row Row
	if _, isRefusal := errors.AsType[*apperror.Error](insertErr); !isRefusal {
		return row, insertErr
	}
	result := query.Where("client_id = ?", clientID).Find(&row)
	if result.Error != nil {
		return row, fmt.Errorf("find %T with clientId %s: %w", row, clientID, result.Error)
	}
	if result.RowsAffected == 0 {
		return row, insertErr
	}
	return row, nil
}
