package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/core"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// Service lists history.
type Service struct {
	core.Dependencies
}

var entryKeyset = database.Keyset[model.AuditEntry, time.Time]{
	Column:       "audit_entries.created_at",
	IsDescending: true,
	GetPosition:  func(entry model.AuditEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID },
}

// ListEntries returns the history of a resource that the actor may view, newest first, with names
// in place of IDs.
func (s *Service) ListEntries(ctx context.Context, actor policy.Actor, ref model.Ref, request database.PageRequest) (database.Page[model.AuditEntry], error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, actor, ref); err != nil {
		return database.Page[model.AuditEntry]{}, err
	}
	query := db.Joins("Actor").Scopes(database.InOrganisation(actor.OrgID)).Where("ref_id = ? AND ref_type = ?", ref.ID, ref.Type)
	page, err := entryKeyset.FindPage(query, request)
	if err != nil {
		return page, err
	}
	return page, replaceIDsWithNames(db, page.Items)
}

// replaceIDsWithNames rewrites the values of fields that end in "Id". The ID of a deleted row
// becomes empty text.
func replaceIDsWithNames(db *gorm.DB, entries []model.AuditEntry) error {
	var ids []*string
	for _, entry := range entries {
		if entry.Field == nil || !strings.HasSuffix(*entry.Field, "Id") {
			continue
		}
		for _, id := range []*string{entry.Before, entry.After} {
			if id != nil {
				ids = append(ids, id)
			}
		}
	}
	if len(ids) == 0 {
		return nil
	}
	var rows []struct{ ID, Name string }
	err := db.Raw(`
		SELECT id, name FROM (
			SELECT id, display_name AS name FROM users
			UNION ALL SELECT id, name FROM departments
			UNION ALL SELECT id, title FROM milestones
			UNION ALL SELECT id, code FROM materials
		) names WHERE id IN ?`, ids).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("find names of referenced rows: %w", err)
	}
	namesByID := map[string]string{}
	for _, row := range rows {
		namesByID[row.ID] = row.Name
	}
	for _, id := range ids {
		*id = namesByID[*id]
	}
	return nil
}
