package tabular

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// storedCell is a worksheet's c element.
type storedCell struct {
	// cellType is the attribute t.
	cellType             string
	value                string
	hasValue, hasFormula bool
}

// storedRow is a worksheet's row element, with the first MaxColumnCount cells by column index.
type storedRow struct {
	number int
	cells  []storedCell
}

// mergedRange is the first column of a range of merged cells.
type mergedRange struct {
	columnIndex, firstRowNumber, lastRowNumber int
}

// scanWorksheet passes each row to emit, and returns the merged ranges. It exists because excelize's
// row iterator exposes no cell types and ends a worksheet at an XML error without reporting it, and
// its other methods load the whole worksheet.
func scanWorksheet(part io.Reader, emit func(storedRow) error) ([]mergedRange, error) {
	decoder := xml.NewDecoder(part)
	var ranges []mergedRange
	lastRowNumber := 0
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return ranges, nil
		}
		if err != nil {
			return nil, err
		}
		switch element, _ := token.(xml.StartElement); element.Name.Local {
		case "row":
			// The attribute r is optional.
			number, _ := strconv.Atoi(getAttribute(element, "r"))
			row := storedRow{number: max(number, lastRowNumber+1)}
			if row.cells, err = scanCells(decoder); err != nil {
				return nil, err
			}
			if err := emit(row); err != nil {
				return nil, err
			}
			lastRowNumber = row.number
		case "mergeCell":
			first, last, _ := strings.Cut(getAttribute(element, "ref"), ":")
			columnNumber, firstRowNumber, firstErr := excelize.CellNameToCoordinates(first)
			_, endRowNumber, lastErr := excelize.CellNameToCoordinates(last)
			if firstErr == nil && lastErr == nil && endRowNumber > firstRowNumber {
				ranges = append(ranges, mergedRange{columnIndex: columnNumber - 1, firstRowNumber: firstRowNumber, lastRowNumber: endRowNumber})
			}
		}
	}
}

// scanCells reads up to the end of the current row element.
func scanCells(decoder *xml.Decoder) ([]storedCell, error) {
	var cells []storedCell
	var cell storedCell
	columnNumber, isInValue := 0, false
	for {
		token, err := decoder.Token()
		if err != nil {
			return nil, err
		}
		switch typed := token.(type) {
		case xml.StartElement:
			switch typed.Name.Local {
			case "c":
				cell, columnNumber = storedCell{cellType: getAttribute(typed, "t")}, columnNumber+1
				if number, _, err := excelize.CellNameToCoordinates(getAttribute(typed, "r")); err == nil {
					columnNumber = number
				}
			case "v":
				cell.hasValue, isInValue = true, true
			case "f":
				cell.hasFormula = true
			}
		case xml.CharData:
			if isInValue {
				cell.value += string(typed)
			}
		case xml.EndElement:
			isInValue = false
			if typed.Name.Local == "row" {
				return cells, nil
			}
			if typed.Name.Local == "c" && cell != (storedCell{}) && columnNumber <= MaxColumnCount {
				cells = extendTo(cells, columnNumber)
				cells[columnNumber-1] = cell
			}
		}
	}
}

func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

// openWorksheet returns the XML of the sheet that has sheetName.
func openWorksheet(archive *zip.Reader, sheetName string) (io.ReadCloser, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var index struct {
		Relationships []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := errors.Join(decodePart(archive, "xl/workbook.xml", &workbook), decodePart(archive, "xl/_rels/workbook.xml.rels", &index)); err != nil {
		return nil, err
	}
	for _, sheet := range workbook.Sheets {
		for _, relationship := range index.Relationships {
			if sheet.Name == sheetName && relationship.ID == sheet.RelationshipID {
				// A target is relative to xl/, or absolute.
				return openPart(archive, path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/")))
			}
		}
	}
	return nil, fmt.Errorf("workbook has no part for sheet %q", sheetName)
}

func decodePart(archive *zip.Reader, name string, target any) error {
	part, err := openPart(archive, name)
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(part).Decode(target), part.Close())
}

// openPart ignores case, as the xlsx format does, and accepts the backslashes of some zip writers.
func openPart(archive *zip.Reader, name string) (io.ReadCloser, error) {
	for _, part := range archive.File {
		if strings.EqualFold(strings.ReplaceAll(part.Name, `\`, "/"), name) {
			return part.Open()
		}
	}
	return nil, fmt.Errorf("workbook has no part %q", name)
}
