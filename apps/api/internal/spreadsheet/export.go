package spreadsheet

import (
	"context"
	"database/sql"
	"fmt"
	"iter"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/changefilter"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/recordfilter"
	"rondel/internal/spreadsheet/tabular"
	"rondel/internal/topicfilter"
)

// maxExportRowCount equals the import limit, so that every exported list can be imported.
const maxExportRowCount = tabular.MaxRowCount

var errExportTooLarge = apperror.New(apperror.ValidationFailed, "This list has more than the limit of 100,000 rows for one export. Narrow it with a filter.")

// ExportFilter narrows an export. Each list reads the fields that apply to it, also from Filter.
type ExportFilter struct {
	recordfilter.Filter
	Changes     changefilter.Filter
	Topics      topicfilter.Filter
	PlanType    *model.PlanType
	OrderStatus *model.OrderStatus
	IndicatorID *uuid.UUID
	RunID       *uuid.UUID
}

type exportRequest struct {
	db     *gorm.DB
	actor  policy.Actor
	filter ExportFilter
}

var exporters = map[ListType]func(exportRequest) (tabular.Sheet, error){
	"materials":       exportMaterials,
	"bom-lines":       exportBomLines,
	"sales-orders":    exportSalesOrders,
	"plan-lines":      exportPlanLines,
	"stock-moves":     exportStockMoves,
	"actuals":         exportActuals,
	"changes":         exportChanges,
	"topics":          exportTopics,
	"quality-records": exportRecords,
	"mrp-results":     exportMrpResults,
}

// Export returns the rows of a list that the actor may view.
func (s *Service) Export(ctx context.Context, actor policy.Actor, listType ListType, filter ExportFilter) (File, error) {
	buildSheet, isKnown := exporters[listType]
	if !isKnown {
		return File{}, apperror.ErrNotFound
	}
	sheet, err := buildSheet(exportRequest{db: s.DB.WithContext(ctx), actor: actor, filter: filter})
	if err != nil {
		return File{}, err
	}
	content, err := tabular.WriteSheet(sheet)
	if err != nil {
		return File{}, fmt.Errorf("export %s: %w", listType, err)
	}
	return File{Name: fmt.Sprintf("%s-%s.xlsx", listType, actor.ToLocalDate(s.Now())), Content: content}, nil
}

// cellFormat decides how the value of an SQL expression is written.
type cellFormat int

const (
	asText cellFormat = iota
	asNumber
	asDate
	// asLocalTime writes an instant in the organisation's time zone.
	asLocalTime
	// asLabel writes a boolean or an enumeration value in the user's words.
	asLabel
)

// labels holds the enumeration values whose label is not their own words.
var labels = map[string]string{
	"sop": "S&OP", "mps": "MPS", "mrp": "MRP",
	"rd_schedule": "R&D schedule", "rd_design": "R&D design", "opening": "Opening stock", "count": "Stock count",
}

type exportColumn struct {
	header     string
	expression string
	format     cellFormat
}

// listExport is a list that one query produces.
type listExport struct {
	title string
	// rows selects the list's rows, without the joins that only columns need.
	rows    *gorm.DB
	joins   string
	order   string
	columns []exportColumn
}

// buildSheet refuses an oversized list before it reads any row.
func (list listExport) buildSheet(request exportRequest) (tabular.Sheet, error) {
	query := list.rows.Session(&gorm.Session{})
	var excessRows []int
	if err := query.Select("1").Offset(maxExportRowCount).Limit(1).Find(&excessRows).Error; err != nil {
		return tabular.Sheet{}, fmt.Errorf("count rows of %s: %w", list.title, err)
	}
	if len(excessRows) > 0 {
		return tabular.Sheet{}, errExportTooLarge
	}
	sheet := tabular.Sheet{Name: list.title}
	var expressions []string
	for _, column := range list.columns {
		sheet.Headers, expressions = append(sheet.Headers, column.header), append(expressions, column.expression)
	}
	query = query.Select(strings.Join(expressions, ", ")).Order(list.order)
	if list.joins != "" {
		query = query.Joins(list.joins)
	}
	sheet.Rows = streamRows(query, func(rows *sql.Rows) ([][]any, error) {
		cells, err := list.scanCells(rows, request.actor.Location)
		return [][]any{cells}, err
	})
	return sheet, nil
}

func (list listExport) scanCells(rows *sql.Rows, location *time.Location) ([]any, error) {
	cells, targets := make([]any, len(list.columns)), make([]any, len(list.columns))
	for index := range cells {
		targets[index] = &cells[index]
	}
	if err := rows.Scan(targets...); err != nil {
		return nil, err
	}
	for index, column := range list.columns {
		switch value := cells[index].(type) {
		case time.Time:
			cells[index] = value.In(location)
			if column.format == asDate {
				cells[index] = civil.DateOf(value)
			}
		case bool:
			cells[index] = formatBoolean(value)
		case string:
			switch column.format {
			case asLabel:
				cells[index] = formatLabel(value)
			case asNumber:
				number, err := decimal.NewFromString(value)
				if err != nil {
					return nil, fmt.Errorf("parse column %q: %w", column.header, err)
				}
				cells[index] = number
			}
		}
	}
	return cells, nil
}

// streamRows runs query when the sequence is iterated. convertRow returns the sheet rows of one result row.
func streamRows(query *gorm.DB, convertRow func(rows *sql.Rows) ([][]any, error)) iter.Seq2[[]any, error] {
	return func(yield func([]any, error) bool) {
		rows, err := query.Rows()
		if err != nil {
			yield(nil, err)
			return
		}
		defer rows.Close()
		for rows.Next() {
			sheetRows, err := convertRow(rows)
			if err != nil {
				yield(nil, err)
				return
			}
			for _, cells := range sheetRows {
				if !yield(cells, nil) {
					return
				}
			}
		}
		if err := rows.Err(); err != nil {
			yield(nil, err)
		}
	}
}

// formatLabel turns under_review into "Under review".
func formatLabel(value string) string {
	if label, isListed := labels[value]; isListed || value == "" {
		return label
	}
	return strings.ToUpper(value[:1]) + strings.ReplaceAll(value[1:], "_", " ")
}

func formatBoolean(value bool) string {
	if value {
		return "Yes"
	}
	return "No"
}
