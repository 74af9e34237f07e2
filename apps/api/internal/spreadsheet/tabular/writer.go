package tabular

import (
	"bytes"
	"errors"
	"fmt"
	"iter"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

const columnWidth = 20

// Sheet is the content of an xlsx file to write.
type Sheet struct {
	Name    string
	Headers []string
	// Rows yields cells of type string, int, int64, decimal.Decimal, civil.Date, time.Time or nil.
	// A string is always a text cell, never a formula. A time is written in its own location.
	Rows iter.Seq2[[]any, error]
}

type styleIDs struct {
	header, text, date, dateTime int
}

// WriteSheet returns a workbook with one worksheet. Rows stream to a temporary file, so only the
// compressed result is held in memory.
func WriteSheet(sheet Sheet) (*bytes.Buffer, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	styles, stylesErr := createStyles(workbook)
	if err := errors.Join(stylesErr, workbook.SetSheetName(workbook.GetSheetName(0), sheet.Name)); err != nil {
		return nil, fmt.Errorf("prepare worksheet %q: %w", sheet.Name, err)
	}
	stream, err := workbook.NewStreamWriter(sheet.Name)
	if err != nil {
		return nil, fmt.Errorf("open worksheet %q: %w", sheet.Name, err)
	}
	if err := writeHeader(stream, sheet.Headers, styles); err != nil {
		return nil, fmt.Errorf("write header of worksheet %q: %w", sheet.Name, err)
	}
	rowNumber := 1
	for values, err := range sheet.Rows {
		if err != nil {
			return nil, err
		}
		rowNumber++
		cells := make([]any, len(values))
		for index, value := range values {
			cells[index] = styles.buildCell(value)
		}
		if err := stream.SetRow(fmt.Sprintf("A%d", rowNumber), cells); err != nil {
			return nil, fmt.Errorf("write row %d of worksheet %q: %w", rowNumber, sheet.Name, err)
		}
	}
	if err := stream.Flush(); err != nil {
		return nil, fmt.Errorf("finish worksheet %q: %w", sheet.Name, err)
	}
	return workbook.WriteToBuffer()
}

// ReplaceForbiddenCharacters returns text as WriteSheet stores it: with U+FFFD for each control
// character that XML forbids.
func ReplaceForbiddenCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if character < ' ' && !strings.ContainsRune("\t\n\r", character) {
			return '\ufffd'
		}
		return character
	}, text)
}

func createStyles(workbook *excelize.File) (styleIDs, error) {
	const textFormatID = 49
	header, headerErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	text, textErr := workbook.NewStyle(&excelize.Style{NumFmt: textFormatID})
	date, dateErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")})
	dateTime, dateTimeErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm:ss")})
	return styleIDs{header: header, text: text, date: date, dateTime: dateTime}, errors.Join(headerErr, textErr, dateErr, dateTimeErr)
}

func writeHeader(stream *excelize.StreamWriter, headers []string, styles styleIDs) error {
	cells := make([]any, len(headers))
	for index, header := range headers {
		cells[index] = excelize.Cell{StyleID: styles.header, Value: header}
	}
	return errors.Join(
		stream.SetColWidth(1, len(headers), columnWidth),
		stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		stream.SetRow("A1", cells),
	)
}

func (styles styleIDs) buildCell(value any) any {
	switch typed := value.(type) {
	case string:
		if typed == "" {
			return nil
		}
		// The text format keeps the cell from becoming a formula or a number when it is edited.
		return excelize.Cell{StyleID: styles.text, Value: typed}
	case decimal.Decimal:
		number := typed.InexactFloat64()
		if formatFloat(number) != typed.String() {
			// A number cell would round the value.
			return styles.buildCell(typed.String())
		}
		return number
	case civil.Date:
		return excelize.Cell{StyleID: styles.date, Value: typed.In(time.UTC)}
	case time.Time:
		return excelize.Cell{StyleID: styles.dateTime, Value: civil.DateTimeOf(typed).In(time.UTC)}
	default:
		return value
	}
}
