package controlchart

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/model"
	"rondel/internal/spc"
)

const (
	// DefaultPointCount is the length of a chart whose request has no limit.
	DefaultPointCount = 100
	maxPointCount     = 500
	// maxScannedRecordCount bounds the search for a field that few records have, such as a new one.
	maxScannedRecordCount = 10_000
)

// Point is one record's readings of a field. IsOutOfSpec is the verdict of the record's own version.
type Point struct {
	RecordID        uuid.UUID
	EnteredAt       time.Time
	Lot             *string
	TemplateVersion int
	IsOutOfSpec     bool
	Readings        []float64
	// Value is the mean of Readings.
	Value float64
}

// Series holds points, oldest first.
type Series []Point

// Window selects the latest PointCount points between From and To, which are inclusive.
type Window struct {
	From, To   *time.Time
	PointCount int
	// lastRecordID excludes the points entered at To whose record ID is greater.
	lastRecordID *uuid.UUID
}

// Field is a field of one output's template.
type Field struct {
	OutputID uuid.UUID
	model.TemplateField
}

type fieldReference struct {
	Index    int       `json:"index"`
	OutputID uuid.UUID `json:"output_id"`
	Key      string    `json:"key"`
}

// LoadSeries returns the series of each number field, in one query. It omits voided records.
func LoadSeries(db *gorm.DB, window Window, fields ...Field) ([]Series, error) {
	references := make([]fieldReference, len(fields))
	for index, field := range fields {
		references[index] = fieldReference{Index: index, OutputID: field.OutputID, Key: field.Key}
	}
	encodedReferences, err := json.Marshal(references)
	if err != nil {
		return nil, fmt.Errorf("encode field references: %w", err)
	}
	rows, err := db.Raw(`
		SELECT field.index AS field_index, point.id, point.entered_at, nullif(point.lot, '') AS lot, point.template_version,
			jsonb_exists(point.out_of_spec_keys, field.key) AS is_out_of_spec,
			'[]'::jsonb || (point.field_values -> field.key) AS readings
		FROM jsonb_to_recordset(CAST(? AS jsonb)) AS field(index integer, output_id uuid, key text)
		CROSS JOIN LATERAL (
			SELECT * FROM (?) recent
			WHERE voided_at IS NULL AND jsonb_typeof(field_values -> field.key) IN ('number', 'array')
			ORDER BY entered_at DESC, id DESC LIMIT ?
		) point
		ORDER BY point.entered_at, point.id`,
		string(encodedReferences), window.selectRecords(db), window.PointCount).Rows()
	if err != nil {
		return nil, fmt.Errorf("load the series of %d fields: %w", len(fields), err)
	}
	defer rows.Close()
	return scanSeries(rows, len(fields))
}

// scanSeries avoids GORM's reflection, because a refresh of violating fields reads 10,000 points per batch.
func scanSeries(rows *sql.Rows, fieldCount int) ([]Series, error) {
	allSeries := make([]Series, fieldCount)
	for rows.Next() {
		var fieldIndex int
		var point Point
		var readings []byte
		err := rows.Scan(&fieldIndex, &point.RecordID, &point.EnteredAt, &point.Lot, &point.TemplateVersion, &point.IsOutOfSpec, &readings)
		if err != nil {
			return nil, fmt.Errorf("scan point: %w", err)
		}
		if err := json.Unmarshal(readings, &point.Readings); err != nil {
			return nil, fmt.Errorf("decode readings of record %s: %w", point.RecordID, err)
		}
		point.Value = spc.ComputeMean(point.Readings)
		allSeries[fieldIndex] = append(allSeries[fieldIndex], point)
	}
	return allSeries, rows.Err()
}

func (window Window) selectRecords(db *gorm.DB) *gorm.DB {
	query := db.Table("quality_records").Where("output_id = field.output_id")
	if window.From != nil {
		query = query.Where("entered_at >= ?", *window.From)
	}
	if window.lastRecordID != nil {
		query = query.Where("(entered_at, id) <= (?, ?)", *window.To, *window.lastRecordID)
	} else if window.To != nil {
		query = query.Where("entered_at <= ?", *window.To)
	}
	return query.Order("entered_at DESC, id DESC").Limit(maxScannedRecordCount)
}

// GetSubgroups returns the readings of each point.
func (series Series) GetSubgroups() [][]float64 {
	subgroups := make([][]float64, len(series))
	for index, point := range series {
		subgroups[index] = point.Readings
	}
	return subgroups
}

// GetSpecification returns the field's limits.
func (field Field) GetSpecification() spc.Specification {
	var specification spc.Specification
	if field.Min != nil {
		specification.Lower = new(field.Min.InexactFloat64())
	}
	if field.Max != nil {
		specification.Upper = new(field.Max.InexactFloat64())
	}
	return specification
}

// GetSubgroupSize returns 1 for a field that takes a single reading.
func (field Field) GetSubgroupSize() int {
	if field.SubgroupSize == nil {
		return 1
	}
	return *field.SubgroupSize
}
