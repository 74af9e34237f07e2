package tabular_test

import (
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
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
		"trailing comma":  "code,name\n0012,Bolt,\nA,Mütter,\n",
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

func TestRead_MarksRowThatShiftsIntoBlankLastColumn(t *testing.T) {
	rows := readTable(t, "code,name,qty,location\nA,Bolt,4,25,\nB,Nut,3,").Rows

	assert.NotEmpty(t, rows[0].Defect)
	assert.Empty(t, rows[1].Defect)
}

func TestRead_AcceptsDelimiterAtTheEndOfEveryRow(t *testing.T) {
	assert.Empty(t, readTable(t, "code,name\nA,Bolt,\nB,Nut,").Rows[0].Defect)
}

func TestRead_RefusesBytesThatAreNotUTF8(t *testing.T) {
	for _, content := range []string{"code,name\nA,M\xfctter", "\ufeffcode,name\nA,M\xfctter", "c\x00o\x00d\x00e\x00"} {
		_, err := tabular.Read([]byte(content), defaultOptions)
		assert.ErrorIs(t, err, tabular.ErrWrongEncoding)
	}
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
