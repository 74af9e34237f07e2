package tabular_test

import (
	"archive/zip"
	"bytes"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"rondel/internal/spreadsheet/tabular"
)

var defaultOptions = tabular.Options{ScoreHeader: func(texts []string) int {
	return len(slices.DeleteFunc(slices.Clone(texts), func(text string) bool { return text != "code" && text != "name" }))
}}

func readTable(t *testing.T, content string) tabular.Table {
	t.Helper()
	table, err := tabular.Read([]byte(content), defaultOptions)
	require.NoError(t, err)
	return table
}

func listTexts(table tabular.Table) (texts [][]string) {
	for _, row := range table.Rows {
		texts = append(texts, []string{row.GetCell(0).GetText(), row.GetCell(1).GetText()})
	}
	return texts
}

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

func TestRead_GivesCleanResultForEveryCSVForm(t *testing.T) {
	const clean = "code,name\n0012,Bolt\nA,Mütter\n"
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	require.NoError(t, err)
	for name, content := range map[string]string{
		"clean":           clean,
		"semicolon":       strings.ReplaceAll(clean, ",", ";"),
		"tab":             strings.ReplaceAll(clean, ",", "\t"),
		"byte order mark": "\ufeff" + clean,
		"UTF-16":          utf16Content,
		"CRLF":            strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":              strings.ReplaceAll(clean, "\n", "\r"),
		"title rows":      "Parts; March, 2027\nname\n\n" + clean,
		"separator line":  "sep=,\n" + clean,
		"blank rows":      "\n,\ncode,name\n\n0012,Bolt\n , \nA,Mütter",
		"padding":         " code , name \n0012\u00a0, \"Bolt\"\nA,Mütter\u200b\n",
		"repeated header": "code,name\n0012,Bolt\ncode,name\nA,Mütter\n",
		"text formula":    "code,name\n=\"0012\",Bolt\nA,Mütter\n",
		"unknown headers": "Teileliste\nNummer;Bezeichnung\n0012;Bolt\nA;Mütter\n",
	} {
		assert.Equal(t, [][]string{{"0012", "Bolt"}, {"A", "Mütter"}}, listTexts(readTable(t, content)), name)
	}
}

func TestRead_KeepsRowsAfterStrayQuotationMarks(t *testing.T) {
	table := readTable(t, "code,name\nA,Pipe 1/2\"\nB,\"Big\" bolt\nC,\"Open\nE,\"Nut, \"\"M4\"\"\"\n")
	expected := [][]string{{"A", `Pipe 1/2"`}, {"B", `"Big" bolt`}, {"C", `"Open`}, {"E", `Nut, "M4"`}}
	assert.Equal(t, expected, listTexts(table))
}

func TestRead_MarksRowWhoseQuotationMarkEnclosesLaterRows(t *testing.T) {
	assert.NotEmpty(t, readTable(t, "code,name\nA,\"Big bolt\nB,Pipe 1/2\"\n").Rows[0].Defect)
}

func TestRead_CountsMultilineRecordAsOneRow(t *testing.T) {
	table := readTable(t, "code,name\nA,\"Bolt\nzinc, plated\"\n\nB,Nut")
	assert.Equal(t, "Bolt\nzinc, plated", table.Rows[0].GetCell(1).Text)
	assert.Equal(t, 4, table.Rows[1].Number)
}

func TestRead_KeepsEmptyTabSeparatedCell(t *testing.T) {
	assert.Equal(t, [][]string{{"", "Bolt"}}, listTexts(readTable(t, "code\tname\n\tBolt")))
}

func TestRead_MarksRowWithMoreCellsThanHeader(t *testing.T) {
	assert.NotEmpty(t, readTable(t, "code,name,qty\nA,Bolt,4,25").Rows[0].Defect)
}

func TestRead_RefusesBytesThatAreNotUTF8(t *testing.T) {
	for _, content := range []string{"code,name\nA,M\xfctter", "\ufeffcode,name\nA,M\xfctter", "c\x00o\x00d\x00e\x00"} {
		_, err := tabular.Read([]byte(content), defaultOptions)
		assert.ErrorIs(t, err, tabular.ErrWrongEncoding)
	}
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

func TestRead_NamesCauseOfRefusal(t *testing.T) {
	for expectedMessage, content := range map[string][]byte{
		"empty":           []byte("\n \n"),
		"Save it as":      []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"),
		"100,000 rows":    []byte("code,name\n" + strings.Repeat("A,Bolt\n", tabular.MaxRowCount+1)),
		"5,000,000 cells": []byte("code,name\nA" + strings.Repeat(",", 5_000_001)),
		"damaged":         rewriteWorksheet(t, func(worksheet []byte) []byte { return worksheet[:bytes.LastIndex(worksheet, []byte("<row"))] }),
		"200 MB":          rewriteWorksheet(t, func([]byte) []byte { return make([]byte, 200<<20) }),
	} {
		_, err := tabular.Read(content, defaultOptions)
		assert.ErrorContains(t, err, expectedMessage)
	}
}
