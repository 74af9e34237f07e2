package audit

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/schema"

	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// Revision describes an update of a versioned row.
type Revision struct {
	// Ref is the resource whose history receives the entries.
	Ref model.Ref
	// ExpectedVersion is the version that the client last read.
	ExpectedVersion int
	// FieldPrefix, such as "task.", marks the fields of a row that is a part of Ref.
	FieldPrefix string
	Comment     *string
}

// Update stores the columns in which after differs from before, increments the row's version, and
// records one entry per column that is not tagged `audit:"-"`. A row whose version is not
// revision.ExpectedVersion gives apperror.ErrVersionConflict.
func Update[Row any](tx *gorm.DB, actor policy.Actor, before, after Row, revision Revision) error {
	statement := gorm.Statement{DB: tx}
	if err := statement.Parse(&before); err != nil {
		return fmt.Errorf("parse schema of %T: %w", before, err)
	}
	columns := map[string]any{"version": gorm.Expr("version + 1"), "updated_at": tx.NowFunc()}
	var entries []model.AuditEntry
	for _, column := range statement.Schema.DBNames {
		field := statement.Schema.FieldsByDBName[column]
		beforeText, err := formatField(tx, field, &before)
		if err != nil {
			return err
		}
		afterText, err := formatField(tx, field, &after)
		if err != nil {
			return err
		}
		if reflect.DeepEqual(beforeText, afterText) {
			continue
		}
		columns[column], _ = field.ValueOf(tx.Statement.Context, reflect.ValueOf(&after))
		if field.Tag.Get("audit") != "-" {
			entries = append(entries, model.AuditEntry{
				Action:  model.AuditUpdated,
				Field:   new(revision.FieldPrefix + toJSONName(field.Name)),
				Before:  beforeText,
				After:   afterText,
				Comment: revision.Comment,
			})
		}
	}

	id, _ := statement.Schema.PrioritizedPrimaryField.ValueOf(tx.Statement.Context, reflect.ValueOf(&before))
	result := tx.Table(statement.Schema.Table).Where("id = ? AND version = ?", id, revision.ExpectedVersion).Updates(columns)
	if result.Error != nil {
		return fmt.Errorf("update %s %s: %w", statement.Schema.Table, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrVersionConflict
	}
	return Record(tx, actor, revision.Ref, entries...)
}

// formatField returns the field's value as text: a string as it is, null as nil, the rest as JSON.
func formatField(tx *gorm.DB, field *schema.Field, row any) (*string, error) {
	encoded, err := json.Marshal(field.ReflectValueOf(tx.Statement.Context, reflect.ValueOf(row)).Interface())
	if err != nil {
		return nil, fmt.Errorf("encode field %s: %w", field.Name, err)
	}
	var text *string
	if isString := json.Unmarshal(encoded, &text) == nil; isString {
		return text, nil
	}
	return new(string(encoded)), nil
}

// toJSONName turns the Go field name OwnerID into ownerId.
func toJSONName(fieldName string) string {
	return strings.ToLower(fieldName[:1]) + strings.ReplaceAll(fieldName[1:], "ID", "Id")
}
