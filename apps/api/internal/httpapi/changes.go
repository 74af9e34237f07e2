package httpapi

import (
	"context"

	"rondel/internal/change"
	"rondel/internal/changefilter"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListChanges(ctx context.Context, request openapi.ListChangesRequestObject) (openapi.ListChangesResponseObject, error) {
	params := request.Params
	filter := changefilter.Filter{
		SearchText:   params.Query,
		State:        convertOptionalEnum[model.ChangeState](params.State),
		Type:         convertOptionalEnum[model.ChangeType](params.Type),
		ProductRef:   params.ProductRef,
		DepartmentID: params.DepartmentID,
		IsMine:       getValueOrZero(params.Mine),
	}
	page, err := s.changes.ListChanges(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	underReviewCount, err := s.changes.CountUnderReview(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListChanges200JSONResponse{
		Items: convertAll(page.Items, toChangeSummary), NextCursor: page.NextCursor, UnderReviewCount: underReviewCount,
	}, nil
}

func (s *server) GetChange(ctx context.Context, request openapi.GetChangeRequestObject) (openapi.GetChangeResponseObject, error) {
	detail, err := s.changes.GetChange(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetChange200JSONResponse(toChange(detail)), nil
}

func (s *server) CreateChange(ctx context.Context, request openapi.CreateChangeRequestObject) (openapi.CreateChangeResponseObject, error) {
	body := request.Body
	detail, isCreated, err := s.changes.CreateChange(ctx, getActor(ctx), change.Input{
		ID:              body.ID,
		DepartmentID:    body.DepartmentID,
		Title:           body.Title,
		Type:            model.ChangeType(body.Type),
		ProductRef:      body.ProductRef,
		Element:         body.Element,
		Description:     getValueOrZero(body.Description),
		EffectiveDate:   body.EffectiveDate,
		FirstLot:        getValueOrZero(body.FirstLot),
		ProductStatus:   getValueOrZero(body.ProductStatus),
		ChecklistTitles: getValueOrZero(body.ChecklistTitles),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateChange200JSONResponse(toChange(detail)), nil
	}
	return openapi.CreateChange201JSONResponse(toChange(detail)), nil
}

func (s *server) UpdateChange(ctx context.Context, request openapi.UpdateChangeRequestObject) (openapi.UpdateChangeResponseObject, error) {
	body := request.Body
	detail, err := s.changes.UpdateChange(ctx, getActor(ctx), request.ID, change.Patch{
		Version:       body.Version,
		EffectiveDate: body.EffectiveDate,
		FirstLot:      body.FirstLot,
		ProductStatus: body.ProductStatus,
		Content: change.ContentPatch{
			DepartmentID:    body.DepartmentID,
			Title:           body.Title,
			Type:            convertOptionalEnum[model.ChangeType](body.Type),
			ProductRef:      body.ProductRef,
			Element:         body.Element,
			Description:     body.Description,
			ChecklistTitles: body.ChecklistTitles,
		},
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateChange200JSONResponse(toChange(detail)), nil
}

func (s *server) TransitionChange(ctx context.Context, request openapi.TransitionChangeRequestObject) (openapi.TransitionChangeResponseObject, error) {
	body := request.Body
	detail, err := s.changes.TransitionChange(ctx, getActor(ctx), request.ID,
		change.Transition{State: model.ChangeState(body.State), Version: body.Version, Comment: getValueOrZero(body.Comment)})
	if err != nil {
		return nil, err
	}
	return openapi.TransitionChange200JSONResponse(toChange(detail)), nil
}

func (s *server) TickChangeChecklistItem(ctx context.Context, request openapi.TickChangeChecklistItemRequestObject) (openapi.TickChangeChecklistItemResponseObject, error) {
	detail, err := s.changes.TickChecklistItem(ctx, getActor(ctx), request.ID, request.ItemID, request.Body.Done)
	if err != nil {
		return nil, err
	}
	return openapi.TickChangeChecklistItem200JSONResponse(toChange(detail)), nil
}

func toChangeSummary(view change.View) openapi.ChangeSummary {
	return openapi.ChangeSummary{
		ID:             view.ID,
		Number:         view.Number,
		Title:          view.Title,
		Type:           openapi.ChangeType(view.Type),
		ProductRef:     view.ProductRef,
		Element:        view.Element,
		State:          openapi.ChangeState(view.State),
		DepartmentID:   view.DepartmentID,
		DepartmentName: view.DepartmentName,
		EffectiveDate:  view.EffectiveDate,
		CreatedBy:      view.CreatedBy,
		Author:         toUserSummary(*view.Author),
		IsYourTurn:     view.IsYourTurn,
		AllowedActions: convertAll(view.AllowedActions, convertEnum[openapi.ChangeAction]),
		Version:        view.Version,
		CreatedAt:      view.CreatedAt,
		UpdatedAt:      view.UpdatedAt,
	}
}

func toChange(detail change.Detail) openapi.Change {
	return openapi.Change{ChangeSummary: toChangeSummary(detail.View), ChangeDetail: openapi.ChangeDetail{
		Description:   detail.Description,
		FirstLot:      detail.FirstLot,
		ProductStatus: detail.ProductStatus,
		Checklist:     convertAll(detail.Checklist, toChangeChecklistItem),
		Decision:      toChangeDecision(detail.Change),
		WaitingFor:    convertAll(detail.WaitingFor, toUserSummary),
		BlockedReason: detail.BlockedReason,
	}}
}

func toChangeDecision(row model.Change) *openapi.ChangeDecision {
	if row.DecidedAt == nil {
		return nil
	}
	return &openapi.ChangeDecision{
		IsApproved: row.IsApproved(), DecidedBy: toUserSummary(*row.Decider), DecidedAt: *row.DecidedAt, Comment: row.DecisionComment,
	}
}

func toChangeChecklistItem(item model.ChangeChecklistItem) openapi.ChangeChecklistItem {
	return openapi.ChangeChecklistItem{
		ID:          item.ID,
		Title:       item.Title,
		Done:        item.IsDone(),
		CompletedBy: convertOptional(item.Completer, toUserSummary),
		CompletedAt: item.CompletedAt,
	}
}
