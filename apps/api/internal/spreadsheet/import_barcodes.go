package spreadsheet

import (
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"rondel/internal/gs1"
	"rondel/internal/model"
	"rondel/internal/spreadsheet/tabular"
)

var barcodesType = valueType{
	parse: parseText,
	isValid: func(value string) bool {
		barcodes := splitBarcodes(value)
		return len(barcodes) <= maxBarcodeCount && !slices.ContainsFunc(barcodes, func(barcode string) bool { return !isStorableText(barcode) })
	},
	hint:           "Enter at most 50 barcodes of at most 200 characters, separated by semicolons.",
	isIdentifier:   true,
	describeDefect: describeShortenedUPC,
}

// describeShortenedUPC recognises a 12-digit UPC that has been stored as a number. No scan would match it.
func describeShortenedUPC(cell tabular.Cell) string {
	const shortenedLength = 11
	text := cell.GetText()
	if len(text) != shortenedLength || cell.IsMarkedAsText() {
		return ""
	}
	if _, isGTIN := gs1.FindGTIN("0" + text); !isGTIN {
		return ""
	}
	return fmt.Sprintf("This looks like the barcode 0%s without its first zero. Correct it or, to keep it, import it from a text cell of an xlsx file.", text)
}

// keepNewBarcodes reduces each cell to the barcodes that its material lacks. An import removes none.
func keepNewBarcodes(job *importJob) error {
	records := job.filterRecords(func(record *record) bool { return record.hasNewValue(materialBarcodes) })
	var lookupKeys []string
	lookupKeysByRecord := make([][]string, len(records))
	for index, record := range records {
		for _, barcode := range splitBarcodes(record.values[materialBarcodes]) {
			lookupKeysByRecord[index] = append(lookupKeysByRecord[index], gs1.BuildLookupKey(barcode))
		}
		lookupKeys = append(lookupKeys, lookupKeysByRecord[index]...)
	}
	ownerCodes, err := findBarcodeOwners(job, lookupKeys)
	if err != nil {
		return err
	}
	for index, record := range records {
		var added []string
		for barcodeIndex, barcode := range splitBarcodes(record.values[materialBarcodes]) {
			lookupKey := lookupKeysByRecord[index][barcodeIndex]
			switch ownerCode, isTaken := ownerCodes[lookupKey]; {
			case !isTaken:
				ownerCodes[lookupKey], added = record.values[materialCode], append(added, barcode)
			case ownerCode != record.values[materialCode]:
				job.rejectCell(record, materialBarcodes, fmt.Sprintf("Barcode %s already belongs to %s.", barcode, ownerCode))
			}
		}
		if !record.isNew() && added != nil && len(splitBarcodes(record.stored[materialBarcodes]))+len(added) > maxBarcodeCount {
			job.rejectCell(record, materialBarcodes, "A material can have at most 50 barcodes, its stored ones included.")
		}
		record.values[materialBarcodes] = strings.Join(added, barcodeSeparator)
		if added == nil && !record.isNew() {
			record.values[materialBarcodes] = record.stored[materialBarcodes]
		}
	}
	return nil
}

// findBarcodeOwners maps each stored lookup key to the code of its material.
func findBarcodeOwners(job *importJob, lookupKeys []string) (map[string]string, error) {
	ownerCodes := make(map[string]string, len(lookupKeys))
	err := job.queryRows(`
		SELECT lookup_key, materials.code FROM unnest($2::text[]) input(lookup_key)
		JOIN material_barcodes USING (lookup_key) JOIN materials ON materials.id = material_id
		WHERE material_barcodes.org_id = $1`,
		[]any{job.actor.OrgID, lookupKeys},
		func(rows *sql.Rows) error {
			var lookupKey, code string
			err := rows.Scan(&lookupKey, &code)
			ownerCodes[lookupKey] = code
			return err
		})
	if err != nil {
		return nil, fmt.Errorf("find owners of barcodes: %w", err)
	}
	return ownerCodes, nil
}

func writeBarcodes(job *importJob) error {
	var materialIDs, barcodes, lookupKeys []string
	var history historyBatch
	for _, record := range job.filterRecords(func(record *record) bool { return record.hasNewValue(materialBarcodes) }) {
		for _, barcode := range splitBarcodes(record.values[materialBarcodes]) {
			materialIDs, barcodes = append(materialIDs, record.id), append(barcodes, barcode)
			lookupKeys = append(lookupKeys, gs1.BuildLookupKey(barcode))
			if !record.isNew() {
				history.addEntry(record.id, "barcode", "", barcode)
			}
		}
	}
	_, err := job.execute(`
		INSERT INTO material_barcodes (org_id, material_id, barcode, lookup_key)
		SELECT $1, * FROM unnest($2::text[]::uuid[], $3::text[], $4::text[])`, job.actor.OrgID, materialIDs, barcodes, lookupKeys)
	if err != nil {
		return fmt.Errorf("insert barcodes: %w", err)
	}
	return job.writeHistory(model.AuditAdded, history)
}

func splitBarcodes(text string) []string {
	var barcodes []string
	for part := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune(";,|\n", character) }) {
		if barcode := strings.TrimSpace(part); barcode != "" {
			barcodes = append(barcodes, barcode)
		}
	}
	return barcodes
}
