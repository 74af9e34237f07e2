// Package bom keeps an organisation's bill of materials free of cycles and within its depth limit.
// A writer calls Lock, then FindViolations, then inserts its lines, all in one transaction.
package bom

import (
	"database/sql"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
)

// MaxDepth is the largest number of lines between a product and one of its components.
const MaxDepth = 50

// maxTraversalEdgeCount is the number of new edges above which reading the whole BOM is cheaper
// than traversing it from each of them.
const maxTraversalEdgeCount = 20

// Edge is a BOM line without its quantity.
type Edge struct {
	ParentID uuid.UUID
	ChildID  uuid.UUID
}

// Violation is the refusal of one new edge.
type Violation struct {
	// EdgeIndex is the index of the refused edge in newEdges.
	EdgeIndex int
	// Err has the code bom_cycle, or validation_failed for the depth limit.
	Err *apperror.Error
}

// Lock blocks other writers of the organisation's BOM until the transaction ends.
func Lock(tx *gorm.DB, orgID uuid.UUID) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "bom:"+orgID.String()).Error; err != nil {
		return fmt.Errorf("lock BOM of organisation %s: %w", orgID, err)
	}
	return nil
}

// FindViolations returns the cycles that newEdges would form with the stored lines (at most 20,
// ordered by EdgeIndex) or, without cycles, one path deeper than MaxDepth. newEdges may repeat
// stored lines.
func FindViolations(tx *gorm.DB, orgID uuid.UUID, newEdges []Edge) ([]Violation, error) {
	if len(newEdges) == 0 {
		return nil, nil
	}
	storedEdges, err := findStoredEdges(tx, orgID, newEdges)
	if err != nil {
		return nil, fmt.Errorf("read BOM of organisation %s: %w", orgID, err)
	}
	var violations []Violation
	for _, path := range findInvalidPaths(storedEdges, newEdges) {
		refusal, err := describePath(tx, path)
		if err != nil {
			return nil, err
		}
		violations = append(violations, Violation{EdgeIndex: path.edgeIndex, Err: refusal})
	}
	return violations, nil
}

// findStoredEdges returns at least every stored edge that shares a path with one of newEdges.
func findStoredEdges(tx *gorm.DB, orgID uuid.UUID, newEdges []Edge) ([]Edge, error) {
	query := tx.Raw("SELECT parent_material_id, child_material_id FROM bom_lines WHERE org_id = ?", orgID)
	if len(newEdges) <= maxTraversalEdgeCount {
		var parentIDs, childIDs []uuid.UUID
		for _, edge := range newEdges {
			parentIDs, childIDs = append(parentIDs, edge.ParentID), append(childIDs, edge.ChildID)
		}
		query = tx.Raw(`
			WITH RECURSIVE ancestors AS (
				SELECT id FROM materials WHERE id IN ?
				UNION SELECT parent_material_id FROM bom_lines JOIN ancestors ON child_material_id = ancestors.id
			), descendants AS (
				SELECT id FROM materials WHERE id IN ?
				UNION SELECT child_material_id FROM bom_lines JOIN descendants ON parent_material_id = descendants.id
			)
			SELECT parent_material_id, child_material_id FROM bom_lines
			WHERE child_material_id = ANY (ARRAY(TABLE ancestors)) OR parent_material_id = ANY (ARRAY(TABLE descendants))`,
			parentIDs, childIDs)
	}
	var edges []Edge
	err := database.ScanRows(query, func(rows *sql.Rows) error {
		var edge Edge
		err := rows.Scan(&edge.ParentID, &edge.ChildID)
		edges = append(edges, edge)
		return err
	})
	return edges, err
}

func describePath(tx *gorm.DB, path invalidPath) (*apperror.Error, error) {
	lastID := path.materialIDs[len(path.materialIDs)-1]
	shownIDs := append([]uuid.UUID{}, path.materialIDs[:min(len(path.materialIDs)-1, MaxDepth+1)]...)
	shownIDs = append(shownIDs, lastID)
	var materials []model.Material
	if err := tx.Select("id", "code").Where("id IN ?", shownIDs).Find(&materials).Error; err != nil {
		return nil, fmt.Errorf("read item codes of BOM path: %w", err)
	}
	codeByID := make(map[uuid.UUID]string, len(materials))
	for _, material := range materials {
		codeByID[material.ID] = material.Code
	}
	if !path.isCycle {
		return apperror.NewInvalidField("childItemCode", fmt.Sprintf(
			"A bill of materials can have at most %d levels. From %s to %s it would have %d.",
			MaxDepth, codeByID[shownIDs[0]], codeByID[lastID], len(path.materialIDs)-1)), nil
	}
	codes := make([]string, len(shownIDs))
	for index, id := range shownIDs {
		codes[index] = codeByID[id]
	}
	if len(shownIDs) < len(path.materialIDs) {
		codes[len(codes)-2] = "…"
	}
	return apperror.NewForField(apperror.BomCycle, "childItemCode",
		"An item cannot contain itself: "+strings.Join(codes, " → ")+"."), nil
}
