// Package materialfilter holds the search that the material list and its export share.
package materialfilter

import (
	"strings"

	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/gs1"
	"rondel/internal/policy"
)

// Search keeps the materials that have text in their code, name or location, or as a barcode in any
// GTIN notation. A nil or blank text keeps every material.
func Search(actor policy.Actor, text *string) database.Scope {
	return func(query *gorm.DB) *gorm.DB {
		if text == nil || strings.TrimSpace(*text) == "" {
			return query
		}
		condition := database.Search(text, "materials.code", "materials.name", "materials.location")(query.Session(&gorm.Session{NewDB: true}))
		return query.Where(condition.Or("materials.id = (SELECT material_id FROM material_barcodes WHERE org_id = ? AND lookup_key = ?)",
			actor.OrgID, gs1.BuildLookupKey(*text)))
	}
}
