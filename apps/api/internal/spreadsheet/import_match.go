package spreadsheet

import (
	"cmp"
	"database/sql"
	"fmt"
	"strings"

	"rondel/internal/model"
	"rondel/internal/reference"
)

// resolveItemCodes replaces the value of each item code field with the material's ID.
func (job *importJob) resolveItemCodes() error {
	job.isArchivedByID = map[string]bool{}
	for fieldIndex, field := range job.fields {
		if !field.isItemCode() {
			continue
		}
		idByCode := map[string]string{}
		err := job.queryRows(`
			SELECT input.code, materials.id::text, materials.archived FROM (SELECT DISTINCT unnest($2::text[]) AS code) input
			JOIN materials ON materials.org_id = $1 AND lower(materials.code) = lower(input.code)`,
			[]any{job.actor.OrgID, collectValues(job.records, fieldIndex)},
			func(rows *sql.Rows) error {
				var code, id string
				var isArchived bool
				err := rows.Scan(&code, &id, &isArchived)
				idByCode[code], job.isArchivedByID[id] = id, isArchived
				return err
			})
		if err != nil {
			return fmt.Errorf("find materials of field %s: %w", field.key, err)
		}
		for _, record := range job.records {
			id, isFound := idByCode[record.values[fieldIndex]]
			if !isFound {
				job.rejectCell(record, fieldIndex, "No material has this code. Add or import the material first.")
			}
			record.values[fieldIndex] = id
		}
	}
	return nil
}

// rejectArchivedItems refuses new references to archived materials. Stored references remain valid.
func (job *importJob) rejectArchivedItems() error {
	for fieldIndex, field := range job.fields {
		for _, record := range job.records {
			if field.isItemCode() && record.hasNewValue(fieldIndex) && job.isArchivedByID[record.values[fieldIndex]] {
				job.rejectCell(record, fieldIndex, reference.ArchivedMaterialMessage)
			}
		}
	}
	return nil
}

// mergeStoredRows matches records to stored rows by key, and fills their blank values.
func (job *importJob) mergeStoredRows() error {
	query, arguments := job.buildStoredRowQuery()
	err := job.queryRows(query, arguments, func(rows *sql.Rows) error {
		var ordinal, version int
		var id string
		stored := make([]string, len(job.fields))
		targets := []any{&ordinal, &id, &version}
		for index := range stored {
			targets = append(targets, &stored[index])
		}
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		record := job.records[ordinal-1]
		record.id, record.version, record.stored = id, version, stored
		return nil
	})
	if err != nil {
		return fmt.Errorf("read stored %s: %w", job.table, err)
	}
	for _, record := range job.records {
		if record.isNew() {
			record.id = model.NewID().String()
		}
		for index, field := range job.fields {
			if record.isNew() {
				record.values[index] = cmp.Or(record.values[index], field.defaultValue)
			} else if field.isKey || record.values[index] == "" || isSameText(record.values[index], record.stored[index]) {
				record.values[index] = record.stored[index]
			}
		}
	}
	return nil
}

func (job *importJob) buildStoredRowQuery() (query string, arguments []any) {
	arguments = []any{job.actor.OrgID}
	var expressions, arrays, keyColumns, conditions []string
	for index, field := range job.fields {
		expressions = append(expressions, field.getStoredExpression())
		if !field.isKey {
			continue
		}
		arguments = append(arguments, collectValues(job.records, index))
		arrays = append(arrays, formatArrayParameter(len(arguments), field.valueType.sqlType))
		keyColumns = append(keyColumns, field.column)
		condition := "stored.%[1]s = input.%[1]s"
		if field.valueType.isIdentifier && !field.isItemCode() {
			condition = "lower(stored.%[1]s) = lower(input.%[1]s)"
		}
		conditions = append(conditions, fmt.Sprintf(condition, field.column))
	}
	return fmt.Sprintf(`
		SELECT input.ordinal, stored.id::text, stored.version, %s
		FROM unnest(%s) WITH ORDINALITY input(%s, ordinal) JOIN %s stored ON stored.org_id = $1 AND %s`,
		strings.Join(expressions, ", "), strings.Join(arrays, ", "), strings.Join(keyColumns, ", "),
		job.table, strings.Join(conditions, " AND ")), arguments
}

// queryRows bypasses GORM's builder, which would expand each array into one parameter per element.
func (job *importJob) queryRows(query string, arguments []any, scanRow func(rows *sql.Rows) error) error {
	rows, err := job.tx.Statement.ConnPool.QueryContext(job.tx.Statement.Context, query, arguments...)
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := scanRow(rows); err != nil {
			return err
		}
	}
	return rows.Err()
}

func formatArrayParameter(number int, sqlType string) string {
	return fmt.Sprintf("$%d::text[]::%s[]", number, sqlType)
}

func collectValues(records []*record, fieldIndex int) []string {
	return collectTexts(records, func(record *record) string { return record.values[fieldIndex] })
}

func collectIDs(records []*record) []string {
	return collectTexts(records, func(record *record) string { return record.id })
}

func collectTexts(records []*record, getText func(*record) string) []string {
	texts := make([]string, len(records))
	for index, record := range records {
		texts[index] = getText(record)
	}
	return texts
}
