package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/openapi"
	"rondel/internal/project"
)

func (s *server) ListMilestones(ctx context.Context, request openapi.ListMilestonesRequestObject) (openapi.ListMilestonesResponseObject, error) {
	params := request.Params
	page, err := s.projects.ListMilestones(ctx, getActor(ctx), request.ID,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListMilestones200JSONResponse{Items: convertAll(page.Items, toMilestone), NextCursor: page.NextCursor}, nil
}

func (s *server) GetMilestone(ctx context.Context, request openapi.GetMilestoneRequestObject) (openapi.GetMilestoneResponseObject, error) {
	view, err := s.projects.GetMilestone(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMilestone200JSONResponse(toMilestone(view)), nil
}

func (s *server) CreateMilestone(ctx context.Context, request openapi.CreateMilestoneRequestObject) (openapi.CreateMilestoneResponseObject, error) {
	body := request.Body
	view, isCreated, err := s.projects.CreateMilestone(ctx, getActor(ctx), request.ID,
		project.MilestoneInput{ID: body.ID, Title: body.Title, DueDate: body.DueDate})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateMilestone200JSONResponse(toMilestone(view)), nil
	}
	return openapi.CreateMilestone201JSONResponse(toMilestone(view)), nil
}

func (s *server) UpdateMilestone(ctx context.Context, request openapi.UpdateMilestoneRequestObject) (openapi.UpdateMilestoneResponseObject, error) {
	body := request.Body
	view, err := s.projects.UpdateMilestone(ctx, getActor(ctx), request.ID,
		project.MilestonePatch{Version: body.Version, Title: body.Title, DueDate: body.DueDate})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateMilestone200JSONResponse(toMilestone(view)), nil
}

func (s *server) DeleteMilestone(ctx context.Context, request openapi.DeleteMilestoneRequestObject) (openapi.DeleteMilestoneResponseObject, error) {
	return openapi.DeleteMilestone204Response{}, s.projects.DeleteMilestone(ctx, getActor(ctx), request.ID)
}

func toMilestone(view project.MilestoneView) openapi.Milestone {
	return openapi.Milestone{
		ID:             view.ID,
		ProjectID:      view.ProjectID,
		Title:          view.Title,
		DueDate:        view.DueDate,
		Done:           view.IsDone,
		Overdue:        view.IsOverdue,
		NodeCount:      view.NodeCount,
		DoneNodeCount:  view.DoneNodeCount,
		AllowedActions: convertAll(view.AllowedActions, convertEnum[openapi.MilestoneAction]),
		Version:        view.Version,
		UpdatedAt:      view.UpdatedAt,
	}
}

func toMilestoneSummary(view project.MilestoneView) openapi.MilestoneSummary {
	return openapi.MilestoneSummary{
		ID:      view.ID,
		Title:   view.Title,
		DueDate: view.DueDate,
		Overdue: view.IsOverdue,
	}
}
