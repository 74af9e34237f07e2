package qualityrecord

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rondel/internal/policy"
)

// GetCatalogueRevision returns the value that triggers renew whenever a result of ListOutputs
// changes. It is uuid.Nil until the first change.
func (s *Service) GetCatalogueRevision(ctx context.Context, actor policy.Actor) (uuid.UUID, error) {
	var row struct{ Revision uuid.UUID }
	err := s.DB.WithContext(ctx).Raw("SELECT revision FROM template_catalogue_revisions WHERE org_id = ?", actor.OrgID).Scan(&row).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("read the template catalogue revision: %w", err)
	}
	return row.Revision, nil
}
