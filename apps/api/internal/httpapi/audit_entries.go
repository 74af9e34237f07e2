package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListAuditEntries(ctx context.Context, request openapi.ListAuditEntriesRequestObject) (openapi.ListAuditEntriesResponseObject, error) {
	params := request.Params
	ref := model.Ref{Type: model.RefType(params.RefType), ID: params.RefID}
	page, err := s.history.ListEntries(ctx, getActor(ctx), ref, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListAuditEntries200JSONResponse{Items: convertAll(page.Items, toAuditEntry), NextCursor: page.NextCursor}, nil
}

func toAuditEntry(entry model.AuditEntry) openapi.AuditEntry {
	return openapi.AuditEntry{
		ID:        entry.ID,
		Action:    openapi.AuditEntryAction(entry.Action),
		Actor:     toUserSummary(*entry.Actor),
		Field:     entry.Field,
		Before:    entry.Before,
		After:     entry.After,
		Comment:   entry.Comment,
		CreatedAt: entry.CreatedAt,
	}
}
