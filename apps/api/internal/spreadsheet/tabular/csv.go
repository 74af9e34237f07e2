package tabular

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"fmt"
	"iter"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// delimiters is ordered by preference: the earlier ones are rarer inside values.
var delimiters = []string{"\t", ";", ","}

var (
	lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	quotedCell        = regexp.MustCompile(`^ *"((?:[^"]|"")*)" *`)
)

func readCSV(content []byte, options Options) (Table, error) {
	text, err := decodeText(content, options.Encoding)
	if err != nil {
		return Table{}, err
	}
	text = lineEndNormalizer.Replace(text)
	delimiter := chooseDelimiter(text, options)
	// Counted before parsing, because csv.Reader allocates for every cell of a line.
	if strings.Count(text, delimiter) > maxCellCount {
		return Table{}, errTooManyCells
	}
	var collector rowCollector
	for row := range parseRows(text, delimiter) {
		if err := collector.addRow(row); err != nil {
			return Table{}, err
		}
	}
	table, err := splitAtHeader(collector.rows, options)
	if table.Header.Number > 0 {
		markOverlongRows(table)
	}
	return table, err
}

// markOverlongRows finds the rows in which an unquoted delimiter has shifted the later values. Extra
// blank cells are accepted only where every row has them.
func markOverlongRows(table Table) {
	headerLength, shortestLength := len(table.Header.Texts), MaxColumnCount
	for _, row := range table.Rows {
		shortestLength = min(shortestLength, len(row.Texts))
	}
	for index, row := range table.Rows {
		if len(dropTrailingBlanks(row.Texts)) > headerLength || len(row.Texts) > max(headerLength, shortestLength) {
			table.Rows[index].Defect = "This row has more cells than the header. Put quotation marks around values that contain the separator."
		}
	}
}

func decodeText(content []byte, encodingName string) (string, error) {
	// The UTF-8 decoder would replace invalid bytes with U+FFFD.
	var decoder transform.Transformer = transform.Nop
	if encodingName != "" && encodingName != "utf-8" {
		encoding, err := htmlindex.Get(encodingName)
		if err != nil {
			return "", fmt.Errorf("find encoding %q: %w", encodingName, err)
		}
		decoder = encoding.NewDecoder()
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(decoder), content)
	if err != nil || !utf8.Valid(decoded) || bytes.IndexByte(decoded, 0) >= 0 {
		return "", ErrWrongEncoding
	}
	return string(decoded), nil
}

// chooseDelimiter returns the delimiter that reveals the most known column names and, among equals,
// splits the most leading rows.
func chooseDelimiter(text string, options Options) string {
	const sampleBytes = 64 << 10
	bestDelimiter, bestScore := "", -1
	for _, delimiter := range delimiters {
		var rows []Row
		splitRowCount := 0
		for row := range parseRows(text[:min(len(text), sampleBytes)], delimiter) {
			if countFilledCells(row) > 1 {
				splitRowCount++
			}
			if rows = append(rows, row); len(rows) == headerCandidateCount {
				break
			}
		}
		_, headerScore := findHeader(rows, options)
		if score := headerScore*(headerCandidateCount+1) + splitRowCount; score > bestScore {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

// parseRows reads RFC 4180 records. A line that breaks its quoting rules is split on its own,
// because csv.Reader.LazyQuotes would read every later row into one cell.
func parseRows(text, delimiter string) iter.Seq[Row] {
	return func(yield func(Row) bool) {
		buffer := bufio.NewReader(nil)
		var reader *csv.Reader
		for rowNumber := 1; text != ""; rowNumber++ {
			line, remainder, _ := strings.Cut(text, "\n")
			if line == "" {
				text, reader = remainder, nil
				continue
			}
			if reader == nil {
				buffer.Reset(strings.NewReader(text))
				reader = csv.NewReader(buffer)
				reader.Comma, reader.FieldsPerRecord = rune(delimiter[0]), -1
			}
			offset := reader.InputOffset()
			texts, err := reader.Read()
			if err != nil {
				texts, text, reader = splitLine(line, delimiter), remainder, nil
			} else {
				text = text[reader.InputOffset()-offset:]
			}
			row := Row{Number: rowNumber, Texts: texts}
			if hasMergedRows(texts, delimiter) {
				row.Defect = "A quotation mark in this row is not closed, so the next rows are read as part of it. Remove or close it."
			}
			if !yield(row) {
				return
			}
		}
	}
}

// hasMergedRows reports whether a multi-line cell has the shape of whole rows, which happens when
// one row has a stray opening quotation mark and a later row ends the same column with an inch mark.
// A delimiter that a space follows is taken for punctuation.
func hasMergedRows(texts []string, delimiter string) bool {
	delimitersPerRow := len(texts) - 1
	countDelimiters := func(text string) int { return strings.Count(text, delimiter) - strings.Count(text, delimiter+" ") }
	for index, text := range texts {
		firstLine, _, isMultiline := strings.Cut(text, "\n")
		if isMultiline && delimitersPerRow > 0 && countDelimiters(firstLine) >= delimitersPerRow-index && countDelimiters(text) >= delimitersPerRow {
			return true
		}
	}
	return false
}

// splitLine keeps quotation marks as text unless they enclose a whole cell.
func splitLine(line, delimiter string) []string {
	var texts []string
	for hasMore := true; hasMore && len(texts) <= MaxColumnCount; {
		var text string
		match := quotedCell.FindStringSubmatch(line)
		if match != nil && (len(match[0]) == len(line) || strings.HasPrefix(line[len(match[0]):], delimiter)) {
			text = strings.ReplaceAll(match[1], `""`, `"`)
			line, hasMore = strings.CutPrefix(line[len(match[0]):], delimiter)
		} else {
			text, line, hasMore = strings.Cut(line, delimiter)
		}
		texts = append(texts, text)
	}
	return texts
}
