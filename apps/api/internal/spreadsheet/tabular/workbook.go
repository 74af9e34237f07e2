package tabular

import (
	"archive/zip"
	"bytes"
	"slices"

	"github.com/xuri/excelize/v2"

	"rondel/internal/apperror"
)

const maxUnzippedBytes = 200 << 20

var (
	errUnzippedTooLarge = apperror.New(apperror.PayloadTooLarge, "The file unpacks to more than the limit of 200 MB. Split it.")
	errDamagedWorkbook  = apperror.NewInvalidField("file", "This file is damaged or incomplete. Save it again as .xlsx or CSV.")
)

func readWorkbook(content []byte, options Options) (Table, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return Table{}, errDamagedWorkbook
	}
	var unzippedBytes uint64
	for _, part := range archive.File {
		if unzippedBytes += min(part.UncompressedSize64, maxUnzippedBytes+1); unzippedBytes > maxUnzippedBytes {
			return Table{}, errUnzippedTooLarge
		}
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return Table{}, errOtherFormat
	}
	defer workbook.Close()
	return readBestSheet(workbook, archive, options)
}

func readBestSheet(workbook *excelize.File, archive *zip.Reader, options Options) (Table, error) {
	sheetNames := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if len(sheetNames) == 0 {
		return Table{}, errOtherFormat
	}
	candidates := sheetNames
	if options.Sheet != "" {
		if !slices.Contains(sheetNames, options.Sheet) {
			return Table{}, apperror.NewInvalidField("sheet", "The file has no sheet with this name.")
		}
		candidates = []string{options.Sheet}
	}
	var best worksheet
	for _, name := range candidates {
		sheet, err := readWorksheet(workbook, archive, name)
		if err != nil {
			return Table{}, err
		}
		_, headerScore := findHeader(sheet.rows, options)
		if headerScore > 0 || len(sheet.rows) > len(best.rows) {
			best = sheet
		}
		if headerScore > 0 {
			break
		}
	}
	table, err := splitAtHeader(best.rows, options)
	if err != nil {
		return Table{}, err
	}
	table.Sheet, table.SheetNames = best.name, sheetNames
	return table, repeatMergedCells(table.Rows, best.mergedRanges)
}
