package inventory

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/gs1"
	"rondel/internal/model"
	"rondel/internal/policy"
)

const barcodePartKind = "barcode"

// replaceBarcodes makes barcodes the material's list and records the differences. A nil list
// changes nothing.
func replaceBarcodes(tx *gorm.DB, actor policy.Actor, materialID uuid.UUID, barcodes *[]string) error {
	if barcodes == nil {
		return nil
	}
	var previousRows []model.MaterialBarcode
	if err := tx.Clauses(clause.Returning{}).Where("material_id = ?", materialID).Delete(&previousRows).Error; err != nil {
		return fmt.Errorf("delete barcodes of material %s: %w", materialID, err)
	}
	rows := buildBarcodeRows(actor.OrgID, materialID, *barcodes)
	if err := insertBarcodes(tx, actor, rows); err != nil {
		return err
	}
	var entries []model.AuditEntry
	for _, row := range previousRows {
		if !slices.Contains(rows, row) {
			entries = append(entries, model.AuditEntry{Action: model.AuditRemoved, Field: new(barcodePartKind), Before: &row.Barcode})
		}
	}
	for _, row := range rows {
		if !slices.Contains(previousRows, row) {
			entries = append(entries, model.AuditEntry{Action: model.AuditAdded, Field: new(barcodePartKind), After: &row.Barcode})
		}
	}
	return audit.Record(tx, actor, model.Ref{Type: model.RefMaterial, ID: materialID}, entries...)
}

// buildBarcodeRows keeps the first barcode of each lookup key.
func buildBarcodeRows(orgID, materialID uuid.UUID, barcodes []string) []model.MaterialBarcode {
	var rows []model.MaterialBarcode
	seenKeys := map[string]bool{}
	for _, barcode := range barcodes {
		lookupKey := gs1.BuildLookupKey(barcode)
		if lookupKey != "" && !seenKeys[lookupKey] {
			seenKeys[lookupKey] = true
			rows = append(rows, model.MaterialBarcode{OrgID: orgID, MaterialID: materialID, LookupKey: lookupKey, Barcode: strings.TrimSpace(barcode)})
		}
	}
	return rows
}

// insertBarcodes stores the rows of one material, or names the material that already has one of them.
func insertBarcodes(tx *gorm.DB, actor policy.Actor, rows []model.MaterialBarcode) error {
	if len(rows) == 0 {
		return nil
	}
	materialID := rows[0].MaterialID
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows)
	if result.Error != nil {
		return fmt.Errorf("insert barcodes of material %s: %w", materialID, result.Error)
	}
	if int(result.RowsAffected) == len(rows) {
		return nil
	}
	lookupKeys := make([]string, len(rows))
	for index, row := range rows {
		lookupKeys[index] = row.LookupKey
	}
	var conflict struct{ Barcode, Code string }
	err := tx.Table("material_barcodes").Scopes(database.InOrganisation(actor.OrgID)).Select("barcode, code").
		Joins("JOIN materials ON materials.id = material_id").
		Where("lookup_key IN ? AND material_id <> ?", lookupKeys, materialID).Take(&conflict).Error
	if err != nil {
		return fmt.Errorf("find conflicting barcode of material %s: %w", materialID, err)
	}
	return apperror.NewForField(apperror.DuplicateKey, "barcodes", fmt.Sprintf("Barcode %s already belongs to %s.", conflict.Barcode, conflict.Code))
}
