package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/apperror"
)

// FindByID returns the row of query that has the ID, or apperror.ErrNotFound.
func FindByID[Row any](query *gorm.DB, id uuid.UUID) (Row, error) {
	var row Row
	err := query.Where(clause.Eq{Column: qualifyColumn("id"), Value: id}).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.ErrNotFound
	}
	if err != nil {
		return row, fmt.Errorf("find %T %s: %w", row, id, err)
	}
	return row, nil
}

// LockByID is FindByID for a row of the organisation that the transaction will change.
func LockByID[Row any](tx *gorm.DB, orgID, id uuid.UUID) (Row, error) {
	return FindByID[Row](tx.Scopes(InOrganisation(orgID), LockForUpdate), id)
}

// FindReference is FindByID for an ID in a request body: a missing row is an error of that field.
func FindReference[Row any](query *gorm.DB, id uuid.UUID, field, message string) (Row, error) {
	row, err := FindByID[Row](query, id)
	if errors.Is(err, apperror.ErrNotFound) {
		return row, apperror.NewInvalidField(field, message)
	}
	return row, err
}

// Exists reports whether query, which names its model, selects a row.
func Exists(query *gorm.DB) (bool, error) {
	var matches []int
	if err := query.Select("1").Limit(1).Find(&matches).Error; err != nil {
		return false, fmt.Errorf("test for a row in %s: %w", query.Statement.Table, err)
	}
	return len(matches) > 0, nil
}

// InsertOnce inserts row unless another has the same value in uniqueColumn, which is how a retried
// request is recognised. A concurrent insert of that value is waited for.
func InsertOnce(tx *gorm.DB, row any, uniqueColumn string) (isInserted bool, err error) {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: uniqueColumn}}, DoNothing: true}
	result := tx.Clauses(onConflict).Omit(clause.Associations).Create(row)
	if result.Error != nil {
		return false, fmt.Errorf("insert %T: %w", row, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// SetUpdatedAt makes updatedSince report a row whose parts have changed. The row keeps its version,
// so that an open edit form gets no conflict.
func SetUpdatedAt(tx *gorm.DB, table string, id uuid.UUID) error {
	if err := tx.Table(table).Where("id = ?", id).Update("updated_at", tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("set updated_at of %s %s: %w", table, id, err)
	}
	return nil
}

// AllocateNumber returns the next value of an organisation's counter, starting at 1.
func AllocateNumber(tx *gorm.DB, orgID uuid.UUID, counterName string) (int, error) {
	var number int
	err := tx.Raw(`
		INSERT INTO counters (org_id, name, value) VALUES (?, ?, 1)
		ON CONFLICT (org_id, name) DO UPDATE SET value = counters.value + 1
		RETURNING value`, orgID, counterName).Scan(&number).Error
	if err != nil {
		return 0, fmt.Errorf("allocate %s number: %w", counterName, err)
	}
	return number, nil
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == pgerrcode.UniqueViolation && postgresError.ConstraintName == constraintName
}

// IsForeignKeyViolation reports whether err violates any foreign key.
func IsForeignKeyViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == pgerrcode.ForeignKeyViolation
}
