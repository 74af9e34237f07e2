package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrAlreadyStored reports a retried create. Return it from the transaction: the rollback releases
// the allocated number.
var ErrAlreadyStored = errors.New("a row with this ID is already stored")

// InsertNumbered sets number, a field of row, to the counter's next value and inserts row. It
// returns ErrAlreadyStored when the row's ID exists.
func InsertNumbered(tx *gorm.DB, orgID uuid.UUID, counterName string, row any, number *int) (err error) {
	if *number, err = AllocateNumber(tx, orgID, counterName); err != nil {
		return err
	}
	isInserted, err := InsertOnce(tx, row, "id")
	if err == nil && !isInserted {
		return ErrAlreadyStored
	}
	return err
}
