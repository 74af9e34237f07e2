package tabular_test

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"rondel/internal/spreadsheet/tabular"
)

// buildWorkbook returns an xlsx file with the header code, name and the cells that fill sets.
func buildWorkbook(t *testing.T, fill func(workbook *excelize.File)) string {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]string{"code", "name"}))
	fill(workbook)
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func readFormattedCell(t *testing.T, value any, format string) tabular.Cell {
	return readTable(t, buildWorkbook(t, func(workbook *excelize.File) {
		styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue("Sheet1", "A2", value))
		require.NoError(t, workbook.SetCellStyle("Sheet1", "A2", "A2", styleID))
	})).Rows[0].GetCell(0)
}

// rewriteWorksheet returns a workbook with one data row, whose worksheet XML has passed through edit.
func rewriteWorksheet(t *testing.T, edit func(worksheet []byte) []byte) []byte {
	content := buildWorkbook(t, func(workbook *excelize.File) { require.NoError(t, workbook.SetCellValue("Sheet1", "A2", "A")) })
	source, err := zip.NewReader(strings.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var rewritten bytes.Buffer
	target := zip.NewWriter(&rewritten)
	for _, part := range source.File {
		reader, err := part.Open()
		require.NoError(t, err)
		partContent, err := io.ReadAll(reader)
		require.NoError(t, err)
		if part.Name == "xl/worksheets/sheet1.xml" {
			partContent = edit(partContent)
		}
		writer, err := target.Create(part.Name)
		require.NoError(t, err)
		_, err = writer.Write(partContent)
		require.NoError(t, err)
	}
	require.NoError(t, target.Close())
	return rewritten.Bytes()
}

func TestRead_RecoversValuesBehindNumberFormats(t *testing.T) {
	assert.Equal(t, "1250.456", tabular.ParseNumber(readFormattedCell(t, 1250.456, "#,##0"))[0].Value)
	assert.Equal(t, "0012", readFormattedCell(t, 12, "0000").GetText())
	assert.Equal(t, "4006381333931", readFormattedCell(t, 4006381333931, "0.00E+00").GetText())
	assert.Equal(t, []tabular.Candidate{{Value: "1.125"}}, tabular.ParseNumber(readFormattedCell(t, 1.125, "General")))
	assert.Equal(t, "0.3", tabular.ParseNumber(readFormattedCell(t, 0.30000000000000004, "0.0"))[0].Value)
}

func TestRead_TreatsDateCellAsDateAndNotAsNumber(t *testing.T) {
	cell := readFormattedCell(t, time.Date(2027, time.April, 3, 0, 0, 0, 0, time.UTC), "mm/dd/yy")
	assert.Equal(t, []tabular.Candidate{{Value: "2027-04-03"}}, tabular.ParseDate(cell))
	assert.Empty(t, tabular.ParseNumber(cell))
}

func TestRead_TreatsNumberInTextCellAsAmbiguous(t *testing.T) {
	table := readTable(t, buildWorkbook(t, func(workbook *excelize.File) {
		_, err := workbook.NewSheet("Cover")
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue("Cover", "B3", "Parts list"))
		require.NoError(t, workbook.MoveSheet("Cover", "Sheet1"))
		require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{"1.125", 1.125}))
	}))
	expected := []tabular.Candidate{{Convention: tabular.DecimalPoint, Value: "1.125"}, {Convention: tabular.DecimalComma, Value: "1125"}}
	assert.Equal(t, expected, tabular.ParseNumber(table.Rows[0].GetCell(0)))
	assert.Equal(t, []tabular.Candidate{{Value: "1.125"}}, tabular.ParseNumber(table.Rows[0].GetCell(1)))
}

func TestRead_SkipsCoverSheet(t *testing.T) {
	table := readTable(t, buildWorkbook(t, func(workbook *excelize.File) {
		_, err := workbook.NewSheet("Cover")
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue("Cover", "A1", "Parts list"))
		require.NoError(t, workbook.MoveSheet("Cover", "Sheet1"))
	}))
	assert.Equal(t, "Sheet1", table.Sheet)
}

func TestRead_IgnoresCellInLastColumn(t *testing.T) {
	table := readTable(t, buildWorkbook(t, func(workbook *excelize.File) {
		require.NoError(t, workbook.SetCellValue("Sheet1", "A2", "A"))
		require.NoError(t, workbook.SetCellValue("Sheet1", "XFD2", "stray"))
	}))
	assert.Equal(t, []string{"A"}, table.Rows[0].Texts)
}

// readRowXML returns the data row of a worksheet whose second row has the given cells.
func readRowXML(t *testing.T, cellsXML string) tabular.Row {
	return readTable(t, string(rewriteWorksheet(t, func(worksheet []byte) []byte {
		header := worksheet[:bytes.LastIndex(worksheet, []byte("<row"))]
		return []byte(string(header) + "<row>" + cellsXML + "</row></sheetData></worksheet>")
	}))).Rows[0]
}

func TestRead_ReadsCellsWithoutReferences(t *testing.T) {
	row := readRowXML(t, `<c t="inlineStr"><is><t>A</t></is></c><c><v>1.125</v></c>`)

	assert.Equal(t, []tabular.Candidate{{Value: "1.125"}}, tabular.ParseNumber(row.GetCell(1)))
}

func TestRead_ReadsDateStoredInISOFormat(t *testing.T) {
	row := readRowXML(t, `<c r="A2" t="d"><v>2027-04-03T00:00:00Z</v></c>`)

	assert.Equal(t, []tabular.Candidate{{Value: "2027-04-03"}}, tabular.ParseDate(row.GetCell(0)))
}

func TestRead_ReadsStoredResultOfFormula(t *testing.T) {
	row := readRowXML(t, `<c r="A2" t="str"><f>""</f><v></v></c><c r="B2"><f>9/8</f><v>1.125</v></c><c r="C2" t="e"><f>1/0</f><v>#DIV/0!</v></c>`)

	assert.Empty(t, row.GetCell(0).Text)
	assert.Equal(t, []tabular.Candidate{{Value: "1.125"}}, tabular.ParseNumber(row.GetCell(1)))
	assert.Contains(t, row.GetCell(2).DescribeDefect(), "formula error")
}

func TestRead_ReadsNumberThatItsFormatHides(t *testing.T) {
	assert.Equal(t, "12", readFormattedCell(t, 12, ";;;").GetText())
}

func TestRead_RepeatsMergedCellInEachOfItsRows(t *testing.T) {
	table := readTable(t, buildWorkbook(t, func(workbook *excelize.File) {
		require.NoError(t, workbook.SetSheetCol("Sheet1", "A2", &[]string{"A", "B", "C"}))
		require.NoError(t, workbook.SetCellValue("Sheet1", "B2", "Bolt"))
		require.NoError(t, workbook.MergeCell("Sheet1", "B2", "B3"))
	}))

	assert.Equal(t, [][]string{{"A", "Bolt"}, {"B", "Bolt"}, {"C", ""}}, listTexts(table))
}

func TestParsePeriod_ReadsDateCellThatShowsOnlyItsMonthAsMonth(t *testing.T) {
	firstOfMarch := time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
	for format, expected := range map[string]string{"mmm-yy": "2027-03", "yyyy-mm": "2027-03", "mmm d": "2027-03-01", "dd/mm/yyyy": "2027-03-01"} {
		assert.Equal(t, []tabular.Candidate{{Value: expected}}, tabular.ParsePeriod(readFormattedCell(t, firstOfMarch, format)), format)
	}
}
