// Package measure holds the write rules that boards and indicators share. Both are measures that one
// department owns.
package measure

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// Editor creates, updates and deletes one kind of measure, each in a transaction with its history.
type Editor[Row model.Measure] struct {
	// Lock returns a row that the actor may view, locked for update.
	Lock func(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (Row, error)
	// Validate holds the rules of the kind. For a new row, stored equals updated.
	Validate func(tx *gorm.DB, stored, updated Row) error
}

// Create stores row. isCreated is false when its ID was stored before.
func (editor Editor[Row]) Create(ctx context.Context, db *gorm.DB, actor policy.Actor, row Row) (isCreated bool, err error) {
	err = database.Transact(ctx, db, func(tx *gorm.DB) error {
		if err := editor.validateChange(tx, actor, row, row); err != nil {
			return err
		}
		isCreated, err = database.InsertOnce(tx, &row, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordCreation(tx, actor, row.GetRef())
	})
	return isCreated, err
}

// Update stores the result of apply. A move to another department needs the right to manage both.
func (editor Editor[Row]) Update(ctx context.Context, db *gorm.DB, actor policy.Actor, id uuid.UUID, version int, apply func(Row) Row) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		stored, err := editor.lockManagedRow(tx, actor, id)
		if err != nil {
			return err
		}
		updated := apply(stored)
		if err := editor.validateChange(tx, actor, stored, updated); err != nil {
			return err
		}
		return audit.Update(tx, actor, stored, updated, audit.Revision{Ref: stored.GetRef(), ExpectedVersion: version})
	})
}

// Delete deletes a row and its entries.
func (editor Editor[Row]) Delete(ctx context.Context, db *gorm.DB, actor policy.Actor, id uuid.UUID) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		row, err := editor.lockManagedRow(tx, actor, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&row).Error; err != nil {
			return fmt.Errorf("delete %s %s: %w", row.GetRef().Type, id, err)
		}
		return audit.RecordDeletion(tx, actor, row.GetRef(), row.GetName())
	})
}

func (editor Editor[Row]) lockManagedRow(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (Row, error) {
	row, err := editor.Lock(tx, actor, id)
	if err == nil && !policy.CanManageMeasure(actor, row) {
		return row, apperror.ErrForbidden
	}
	return row, err
}

func (editor Editor[Row]) validateChange(tx *gorm.DB, actor policy.Actor, stored, updated Row) error {
	if err := reference.ValidateDepartment(tx, actor.OrgID, updated.GetDepartmentID(), "departmentId"); err != nil {
		return err
	}
	if !policy.CanManageMeasure(actor, updated) {
		return apperror.ErrForbidden
	}
	return editor.Validate(tx, stored, updated)
}
