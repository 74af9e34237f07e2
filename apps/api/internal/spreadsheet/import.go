package spreadsheet

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/spreadsheet/tabular"
)

// importer describes how one list is imported. Its steps are optional.
type importer struct {
	title   string
	table   string
	refType model.RefType
	fields  []field
	// sampleRows holds one value per field.
	sampleRows [][]any

	// prepare runs before records are matched by key.
	prepare func(job *importJob) error
	// check runs on merged records. It may reset a value to the stored one to leave it unchanged.
	check func(job *importJob) error
	// writeRelated stores the fields that have no column in table.
	writeRelated func(job *importJob) error
}

var importers = map[ListType]importer{
	"materials":    materialImporter,
	"bom-lines":    bomLineImporter,
	"sales-orders": salesOrderImporter,
	"plan-lines":   planLineImporter,
}

// record is one file row with a canonical text value per field. A blank cell is "".
type record struct {
	row    tabular.Row
	values []string
	// isRejected is set by an issue or an ambiguity, and takes the record out of later steps.
	isRejected bool

	id      string
	version int
	// stored holds the current values of the row with the same key, or nil when there is none.
	stored []string
}

func (r *record) isNew() bool { return r.stored == nil }

func (r *record) isChanged() bool { return !r.isNew() && !slices.Equal(r.values, r.stored) }

// hasNewValue reports whether the import writes the field.
func (r *record) hasNewValue(fieldIndex int) bool {
	return r.isNew() || r.values[fieldIndex] != r.stored[fieldIndex]
}

// importJob is the state of one request.
type importJob struct {
	importer
	tx      *gorm.DB
	actor   policy.Actor
	options ImportOptions
	records []*record
	result  ImportResult
	// isArchivedByID covers the materials that the item codes name.
	isArchivedByID map[string]bool
}

// Import validates a CSV or xlsx file against the stored list and, unless options.IsDryRun, stores
// all of its rows or none.
func (s *Service) Import(ctx context.Context, actor policy.Actor, listType ListType, content []byte, options ImportOptions) (ImportResult, error) {
	listImporter, isKnown := importers[listType]
	if !isKnown {
		return ImportResult{}, apperror.ErrNotFound
	}
	job := &importJob{importer: listImporter, actor: actor, options: options}
	if err := job.readFile(content); err != nil {
		return ImportResult{}, err
	}
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		job.tx = tx
		if err := job.compareWithStored(); err != nil {
			return err
		}
		job.result.summarizeIssues()
		if options.IsDryRun {
			return nil
		}
		if !job.result.CanCommit() {
			return job.result.buildRefusal()
		}
		return job.writeRecords()
	})
	job.result.IsCommitted = err == nil && !options.IsDryRun
	return job.result, err
}

func (job *importJob) readFile(content []byte) error {
	for _, field := range job.fields {
		job.result.Fields = append(job.result.Fields,
			MappedField{Key: field.key, Label: field.label, IsRequired: field.isRequired && job.getFallback(field) == ""})
	}
	names := indexFieldNames(job.fields)
	table, err := tabular.Read(content, tabular.Options{
		Encoding:    job.options.Encoding,
		Sheet:       job.options.Sheet,
		HeaderRow:   job.options.HeaderRow,
		ScoreHeader: names.countMatchedFields,
	})
	if errors.Is(err, tabular.ErrWrongEncoding) {
		job.result.Ambiguities = []Ambiguity{encodingAmbiguity}
		return nil
	}
	if err != nil {
		return err
	}
	job.result.Sheet, job.result.SheetNames = table.Sheet, table.SheetNames
	job.result.HeaderRow, job.result.RowCount = table.Header.Number, len(table.Rows)
	job.result.Columns = describeColumns(table)
	if err := job.mapColumns(names); err != nil {
		return err
	}
	if len(table.Rows) == 0 {
		job.result.Notices = append(job.result.Notices, "The file has no rows below its header.")
	}
	if len(job.result.Issues) == 0 {
		job.parseRows(table.Rows)
	}
	return nil
}

// getFallback returns the request's value for the cells of a required field that are blank or absent.
func (job *importJob) getFallback(field field) string {
	if field.getFallback == nil {
		return ""
	}
	return field.getFallback(job.options)
}

func (job *importJob) compareWithStored() error {
	steps := []func(*importJob) error{
		(*importJob).lockList, (*importJob).resolveItemCodes, job.prepare,
		(*importJob).removeDuplicates, (*importJob).mergeStoredRows, (*importJob).rejectArchivedItems, job.check,
	}
	for _, step := range steps {
		if step == nil || len(job.records) == 0 {
			continue
		}
		if err := step(job); err != nil {
			return err
		}
		job.records = slices.DeleteFunc(job.records, func(record *record) bool { return record.isRejected })
	}
	job.result.NewCount = len(job.filterRecords((*record).isNew))
	job.result.ChangedCount = len(job.filterRecords((*record).isChanged))
	job.result.UnchangedCount = len(job.records) - job.result.NewCount - job.result.ChangedCount
	return nil
}

// lockList makes a retried import wait for its first attempt and then find every row unchanged.
func (job *importJob) lockList() error {
	if job.options.IsDryRun {
		return nil
	}
	lockName := "import:" + job.table + ":" + job.actor.OrgID.String()
	if err := job.tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", lockName).Error; err != nil {
		return fmt.Errorf("lock %s for import: %w", job.table, err)
	}
	return nil
}

func (job *importJob) filterRecords(isKept func(*record) bool) []*record {
	var kept []*record
	for _, record := range job.records {
		if isKept(record) {
			kept = append(kept, record)
		}
	}
	return kept
}
