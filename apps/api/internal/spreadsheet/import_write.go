package spreadsheet

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"rondel/internal/apperror"
	"rondel/internal/model"
)

const importComment = "Imported from a file"

var errConcurrentChange = apperror.New(apperror.VersionConflict, "Someone changed this list during the import, so nothing was imported. Try again.")

// writeRecords runs one statement per table and kind of change, whatever the number of rows.
func (job *importJob) writeRecords() error {
	for _, step := range []func(*importJob) error{(*importJob).insertNewRows, (*importJob).updateChangedRows, job.writeRelated} {
		if step == nil {
			continue
		}
		if err := step(job); err != nil {
			return err
		}
	}
	return nil
}

func (job *importJob) insertNewRows() error {
	records := job.filterRecords((*record).isNew)
	if len(records) == 0 {
		return nil
	}
	columns, arrays, arguments := job.buildColumnArrays(records, job.actor.OrgID, job.tx.NowFunc(), collectIDs(records))
	_, err := job.execute(fmt.Sprintf(`
		INSERT INTO %s (org_id, created_at, updated_at, id, %s)
		SELECT $1, $2, $2, * FROM unnest($3::text[]::uuid[], %s)`, job.table, columns, arrays), arguments...)
	if err != nil {
		return fmt.Errorf("insert %s: %w", job.table, err)
	}
	var history historyBatch
	for _, record := range records {
		history.addEntry(record.id, "", "", "")
	}
	return job.writeHistory(model.AuditCreated, history)
}

func (job *importJob) updateChangedRows() error {
	records := job.filterRecords((*record).isChanged)
	if len(records) == 0 {
		return nil
	}
	versions := collectTexts(records, func(record *record) string { return strconv.Itoa(record.version) })
	columns, arrays, arguments := job.buildColumnArrays(records, job.tx.NowFunc(), collectIDs(records), versions)
	var assignments []string
	var history historyBatch
	for index, field := range job.fields {
		// Assigning a key column would lock the row against inserts that reference it.
		if field.isKey || field.column == "" {
			continue
		}
		assignments = append(assignments, field.column+" = input."+field.column)
		historyField := field.key
		if field.isItemCode() {
			historyField = "materialId"
		}
		for _, record := range records {
			if record.hasNewValue(index) {
				history.addEntry(record.id, historyField, record.stored[index], record.values[index])
			}
		}
	}
	updatedCount, err := job.execute(fmt.Sprintf(`
		UPDATE %s stored SET version = stored.version + 1, updated_at = $1, %s
		FROM unnest($2::text[]::uuid[], $3::text[]::integer[], %s) input(id, version, %s)
		WHERE stored.id = input.id AND stored.version = input.version`,
		job.table, strings.Join(assignments, ", "), arrays, columns), arguments...)
	if err != nil {
		return fmt.Errorf("update %s: %w", job.table, err)
	}
	if updatedCount != int64(len(records)) {
		return errConcurrentChange
	}
	return job.writeHistory(model.AuditUpdated, history)
}

// buildColumnArrays returns the table's imported columns, a parameter for each, and
// leadingArguments followed by an array of each column's values.
func (job *importJob) buildColumnArrays(records []*record, leadingArguments ...any) (columnList, parameterList string, arguments []any) {
	arguments = leadingArguments
	var columns, parameters []string
	for index, field := range job.fields {
		if field.column != "" {
			arguments = append(arguments, collectValues(records, index))
			columns = append(columns, field.column)
			parameters = append(parameters, formatArrayParameter(len(arguments), field.valueType.sqlType))
		}
	}
	return strings.Join(columns, ", "), strings.Join(parameters, ", "), arguments
}

// historyBatch holds audit entries by column. An empty text is stored as null.
type historyBatch struct {
	ids, refIDs, fields, befores, afters []string
}

func (batch *historyBatch) addEntry(refID, field, before, after string) {
	batch.ids, batch.refIDs = append(batch.ids, model.NewID().String()), append(batch.refIDs, refID)
	batch.fields = append(batch.fields, field)
	batch.befores, batch.afters = append(batch.befores, before), append(batch.afters, after)
}

func (job *importJob) writeHistory(action model.AuditAction, batch historyBatch) error {
	if len(batch.ids) == 0 {
		return nil
	}
	_, err := job.execute(`
		INSERT INTO audit_entries (org_id, actor_id, ref_type, action, comment, created_at, id, ref_id, field, before, after)
		SELECT $1, $2, $3, $4, $5, $6, id::uuid, ref_id::uuid, nullif(field, ''), nullif(before, ''), nullif(after, '')
		FROM unnest($7::text[], $8::text[], $9::text[], $10::text[], $11::text[]) input(id, ref_id, field, before, after)`,
		job.actor.OrgID, job.actor.UserID, job.refType, action, importComment, job.tx.NowFunc(),
		batch.ids, batch.refIDs, batch.fields, batch.befores, batch.afters)
	if err != nil {
		return fmt.Errorf("record history of imported %s: %w", job.table, err)
	}
	return nil
}

// execute is queryRows for a write. It returns the number of affected rows.
func (job *importJob) execute(statement string, arguments ...any) (int64, error) {
	result, err := job.tx.Statement.ConnPool.ExecContext(job.tx.Statement.Context, statement, arguments...)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(postgresError.Code == pgerrcode.UniqueViolation || postgresError.Code == pgerrcode.DeadlockDetected) {
		return 0, errConcurrentChange
	}
	if err != nil {
		return 0, err
	}
	return result.RowsAffected()
}
