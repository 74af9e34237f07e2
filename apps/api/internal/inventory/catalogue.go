package inventory

import (
	"cmp"
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/policy"
)

const defaultCataloguePageSize = 2500

// CatalogueRow is what a phone stores of a material.
type CatalogueRow struct {
	ID                         uuid.UUID
	Code, Name, Unit, Location string
	Barcodes                   []string `gorm:"serializer:json"`
	Archived                   bool
	OnHand                     int64
}

// CataloguePage is one step of a synchronisation.
type CataloguePage struct {
	Items      []CatalogueRow
	NextCursor string
	HasMore    bool
	// IsReset marks the first page of a full download.
	IsReset bool
}

// snapshot identifies the transactions that had not ended at one instant: those from Xmax on, and
// those in InProgress. The zero value covers every transaction.
type snapshot struct {
	Xmax       uint64   `json:"xmax"`
	InProgress []uint64 `json:"inProgress"`
}

// catalogueCursor is a position in a pass over the rows written since a snapshot, in ID order.
type catalogueCursor struct {
	OrgID uuid.UUID `json:"orgId"`
	// Epoch changes with every restore of a backup, after which Since says nothing about the rows.
	Epoch string   `json:"epoch"`
	Since snapshot `json:"since"`
	// PassStart was taken before the first page of the pass, and becomes Since after its last page.
	// So a row that changes behind AfterID is in the next pass. It is nil between passes.
	PassStart *snapshot `json:"passStart,omitempty"`
	AfterID   uuid.UUID `json:"afterId"`
}

// The upper bound excludes only the transaction IDs that a restore brought from another cluster. The
// array makes PostgreSQL start from the few changed rows, not from the order of all materials.
const (
	isWrittenSinceCondition = `transaction_id >= CAST(@xmax AS xid8) AND transaction_id < pg_snapshot_xmax(pg_current_snapshot())
		OR transaction_id = ANY(CAST(@inProgress AS xid8[]))`
	isChangedCondition = `id = ANY(ARRAY(
		SELECT id FROM materials WHERE ` + isWrittenSinceCondition + `
		UNION ALL
		SELECT material_id FROM stock_levels WHERE ` + isWrittenSinceCondition + `))`
)

// ListMaterialChanges returns the materials whose data or stock changed after encodedCursor. A cursor
// that is empty, unreadable or from another epoch starts a full download. A pageSize of 0 is the
// default.
func (s *Service) ListMaterialChanges(ctx context.Context, actor policy.Actor, encodedCursor string, pageSize int) (CataloguePage, error) {
	db := s.DB.WithContext(ctx)
	pageSize = cmp.Or(pageSize, defaultCataloguePageSize)
	current, epoch, err := takeSnapshot(db)
	if err != nil {
		return CataloguePage{}, err
	}
	var page CataloguePage
	cursor, err := decodeCatalogueCursor(encodedCursor)
	if err != nil || cursor.OrgID != actor.OrgID || cursor.Epoch != epoch {
		cursor, page.IsReset = catalogueCursor{OrgID: actor.OrgID, Epoch: epoch}, true
	}
	cursor.PassStart = cmp.Or(cursor.PassStart, &current)

	if page.Items, err = findChangedMaterials(db, cursor, pageSize+1); err != nil {
		return CataloguePage{}, err
	}
	if page.HasMore = len(page.Items) > pageSize; page.HasMore {
		page.Items = page.Items[:pageSize]
		cursor.AfterID = page.Items[pageSize-1].ID
	} else {
		cursor = catalogueCursor{OrgID: actor.OrgID, Epoch: epoch, Since: *cursor.PassStart}
	}
	page.NextCursor, err = encodeCatalogueCursor(cursor)
	return page, err
}

func findChangedMaterials(db *gorm.DB, cursor catalogueCursor, limit int) ([]CatalogueRow, error) {
	query := db.Table("materials").Select("id, code, name, unit, location, archived, "+stockAndBarcodeColumns).
		Where("org_id = ? AND id > ?", cursor.OrgID, cursor.AfterID)
	if cursor.Since.Xmax > 0 {
		query = query.Where(isChangedCondition, map[string]any{
			"xmax": strconv.FormatUint(cursor.Since.Xmax, 10), "inProgress": formatArrayLiteral(cursor.Since.InProgress),
		})
	}
	var rows []CatalogueRow
	if err := query.Order("id").Limit(limit).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find changed materials: %w", err)
	}
	return rows, nil
}

// takeSnapshot also returns the epoch. Restoring a dump gives the table a new OID, and any other
// restore, or a move to another cluster, gives a new start time.
func takeSnapshot(db *gorm.DB) (current snapshot, epoch string, err error) {
	var row struct {
		Snapshot snapshot `gorm:"serializer:json"`
		Epoch    string
	}
	err = db.Raw(`
		SELECT concat('materials'::regclass::oid, ':', extract(epoch FROM pg_postmaster_start_time())) AS epoch,
			json_build_object(
				'xmax', pg_snapshot_xmax(taken)::text::bigint,
				'inProgress', ARRAY(SELECT pg_snapshot_xip(taken)::text::bigint)) AS snapshot
		FROM pg_current_snapshot() taken`).Scan(&row).Error
	if err != nil {
		return snapshot{}, "", fmt.Errorf("take transaction snapshot: %w", err)
	}
	return row.Snapshot, row.Epoch, nil
}

func formatArrayLiteral(transactionIDs []uint64) string {
	elements := make([]string, len(transactionIDs))
	for index, transactionID := range transactionIDs {
		elements[index] = strconv.FormatUint(transactionID, 10)
	}
	return "{" + strings.Join(elements, ",") + "}"
}

func encodeCatalogueCursor(cursor catalogueCursor) (string, error) {
	content, err := json.Marshal(cursor)
	if err != nil {
		return "", fmt.Errorf("encode catalogue cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(content), nil
}

func decodeCatalogueCursor(encodedCursor string) (catalogueCursor, error) {
	var cursor catalogueCursor
	content, err := base64.RawURLEncoding.DecodeString(encodedCursor)
	if err != nil {
		return cursor, err
	}
	err = json.Unmarshal(content, &cursor)
	return cursor, err
}
