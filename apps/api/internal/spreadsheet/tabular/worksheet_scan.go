package tabular

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// textCells holds the sorted getCellKey values of the cells that a worksheet stores as text.
type textCells []int

func getCellKey(rowNumber, columnIndex int) int {
	return rowNumber*MaxColumnCount + columnIndex
}

// clearNumbers removes the stored number of each text cell, so that the text 1.125 is as ambiguous
// as it is in a CSV file.
func (cells textCells) clearNumbers(rows []Row) {
	for _, row := range rows {
		for columnIndex := range row.numbers {
			if _, isText := slices.BinarySearch(cells, getCellKey(row.Number, columnIndex)); isText {
				row.numbers[columnIndex] = ""
			}
		}
	}
}

// scanWorksheets returns the text cells by sheet name. It exists because excelize's row iterator
// exposes no cell types, and ends a worksheet at an XML error without reporting it.
func scanWorksheets(archive *zip.Reader) (map[string]textCells, error) {
	sheetNames := readSheetNames(archive)
	cellsBySheet := map[string]textCells{}
	for _, part := range archive.File {
		partName := strings.ToLower(part.Name)
		if isWorksheet, _ := path.Match("xl/worksheets/*.xml", partName); !isWorksheet {
			continue
		}
		reader, err := part.Open()
		if err != nil {
			return nil, errDamagedWorkbook
		}
		cells, err := findTextCells(xml.NewDecoder(reader))
		if reader.Close() != nil || err != nil {
			return nil, errDamagedWorkbook
		}
		cellsBySheet[sheetNames[path.Base(partName)]] = cells
	}
	return cellsBySheet, nil
}

// findTextCells counts rows and cells itself where they omit the optional attribute r.
func findTextCells(decoder *xml.Decoder) (textCells, error) {
	var cells textCells
	var rowNumber, columnNumber int
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			slices.Sort(cells)
			return cells, nil
		}
		if err != nil {
			return nil, err
		}
		element, _ := token.(xml.StartElement)
		switch element.Name.Local {
		case "row":
			rowNumber, columnNumber = rowNumber+1, 0
			if number, err := strconv.Atoi(getAttribute(element, "r")); err == nil {
				rowNumber = number
			}
		case "c":
			columnNumber++
			if number, _, err := excelize.CellNameToCoordinates(getAttribute(element, "r")); err == nil {
				columnNumber = number
			}
			cellType := getAttribute(element, "t")
			if columnNumber <= MaxColumnCount && (cellType == "s" || cellType == "str" || cellType == "inlineStr") {
				cells = append(cells, getCellKey(rowNumber, columnNumber-1))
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

// readSheetNames returns the sheet names by the lower-case base name of their worksheet part. It is
// empty for a workbook whose index is not at the conventional path.
func readSheetNames(archive *zip.Reader) map[string]string {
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
	if decodePart(archive, "xl/workbook.xml", &workbook) != nil || decodePart(archive, "xl/_rels/workbook.xml.rels", &index) != nil {
		return nil
	}
	partNames := map[string]string{}
	for _, relationship := range index.Relationships {
		partNames[relationship.ID] = strings.ToLower(path.Base(relationship.Target))
	}
	sheetNames := map[string]string{}
	for _, sheet := range workbook.Sheets {
		sheetNames[partNames[sheet.RelationshipID]] = sheet.Name
	}
	return sheetNames
}

func decodePart(archive *zip.Reader, name string, target any) error {
	part, err := archive.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(part).Decode(target), part.Close())
}
