package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/openapi"
	"rondel/internal/report"
)

func (s *server) GetHome(ctx context.Context, _ openapi.GetHomeRequestObject) (openapi.GetHomeResponseObject, error) {
	home, err := s.reports.GetHome(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	response := openapi.GetHome200JSONResponse{
		Today:              home.Today,
		OpenNodeCount:      home.OpenNodeCount,
		TodayEntryCount:    home.TodayEntryCount,
		OpenTopicCount:     home.OpenTopicCount,
		UnreadMessageCount: home.UnreadMessageCount,
		PendingActions:     convertAll(home.PendingActions.Items, toPendingAction),
		PendingActionCount: home.PendingActions.TotalCount,
	}
	if len(home.SetupChecklist) > 0 {
		response.SetupChecklist = new(convertAll(home.SetupChecklist, func(step report.SetupStep) openapi.SetupStep {
			return openapi.SetupStep{Key: openapi.SetupStepKey(step.Key), IsDone: step.IsDone}
		}))
	}
	return response, nil
}

func (s *server) ListPendingActions(ctx context.Context, request openapi.ListPendingActionsRequestObject) (openapi.ListPendingActionsResponseObject, error) {
	page, err := s.reports.ListPendingActions(ctx, getActor(ctx), database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListPendingActions200JSONResponse{Items: convertAll(page.Items, toPendingAction), TotalCount: page.TotalCount, NextCursor: page.NextCursor}, nil
}

func (s *server) GetDoSummary(ctx context.Context, _ openapi.GetDoSummaryRequestObject) (openapi.GetDoSummaryResponseObject, error) {
	summary, err := s.reports.GetDoSummary(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetDoSummary200JSONResponse{
		TodayRecordCount:       summary.TodayRecordCount,
		AwaitingReviewCount:    summary.AwaitingReviewCount,
		BoardCount:             summary.BoardCount,
		PeriodKey:              summary.PeriodKey,
		IndicatorCount:         summary.IndicatorCount,
		ReportedIndicatorCount: summary.ReportedIndicatorCount,
		MetIndicatorCount:      summary.MetIndicatorCount,
		ChangeUnderReviewCount: summary.ChangeUnderReviewCount,
		OpenOrderCount:         summary.OpenOrderCount,
	}, nil
}

func toPendingAction(action report.PendingAction) openapi.PendingAction {
	response := openapi.PendingAction{
		RefType:      openapi.PendingActionRefType(action.RefType),
		RefID:        action.ID,
		Title:        action.Title,
		WaitingSince: action.WaitingSince,
		Requester:    toUserSummary(action.Requester),
		Number:       action.Number,
		ProjectTitle: action.ProjectTitle,
		ChangeType:   action.ChangeType,
		TopicKind:    action.TopicKind,
		Lot:          action.Lot,
	}
	if action.NeedsNewOwner {
		response.NeedsNewOwner = new(true)
	}
	if field := action.FailedField; field != nil {
		response.FailedField = &openapi.PendingActionField{Key: field.Key, Label: field.Label, Unit: field.Unit, Readings: append([]float64{}, action.Readings...)}
	}
	return response
}
