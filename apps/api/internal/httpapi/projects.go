package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/openapi"
	"rondel/internal/project"
)

func (s *server) ListProjects(ctx context.Context, request openapi.ListProjectsRequestObject) (openapi.ListProjectsResponseObject, error) {
	params := request.Params
	filter := project.Filter{
		SearchText: params.Query, IsMine: getValueOrZero(params.Scope) == openapi.ProjectScopeMine,
		DepartmentID: params.DepartmentID, OwnerID: params.OwnerID, IsUnassigned: params.Unassigned,
	}
	page, err := s.projects.ListProjects(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListProjects200JSONResponse{Items: convertAll(page.Items, toProject), NextCursor: page.NextCursor}, nil
}

func (s *server) GetProject(ctx context.Context, request openapi.GetProjectRequestObject) (openapi.GetProjectResponseObject, error) {
	view, err := s.projects.GetProject(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetProject200JSONResponse(toProject(view)), nil
}

func (s *server) CreateProject(ctx context.Context, request openapi.CreateProjectRequestObject) (openapi.CreateProjectResponseObject, error) {
	body := request.Body
	view, isCreated, err := s.projects.CreateProject(ctx, getActor(ctx), project.Input{
		ID: body.ID, Title: body.Title, DepartmentID: body.DepartmentID, OwnerID: body.OwnerID, StartDate: body.StartDate, DueDate: body.DueDate,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateProject200JSONResponse(toProject(view)), nil
	}
	return openapi.CreateProject201JSONResponse(toProject(view)), nil
}

func (s *server) UpdateProject(ctx context.Context, request openapi.UpdateProjectRequestObject) (openapi.UpdateProjectResponseObject, error) {
	body := request.Body
	view, err := s.projects.UpdateProject(ctx, getActor(ctx), request.ID, project.Patch{
		Version: body.Version, Title: body.Title, DepartmentID: body.DepartmentID, OwnerID: body.OwnerID, StartDate: body.StartDate, DueDate: body.DueDate,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProject200JSONResponse(toProject(view)), nil
}

func (s *server) PreviewProjectDeletion(ctx context.Context, request openapi.PreviewProjectDeletionRequestObject) (openapi.PreviewProjectDeletionResponseObject, error) {
	preview, err := s.projects.PreviewDeletion(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.PreviewProjectDeletion200JSONResponse{
		MilestoneCount: preview.MilestoneCount, NodeCount: preview.NodeCount, OutputCount: preview.OutputCount, FileCount: preview.FileCount,
	}, nil
}

func (s *server) DeleteProject(ctx context.Context, request openapi.DeleteProjectRequestObject) (openapi.DeleteProjectResponseObject, error) {
	return openapi.DeleteProject204Response{}, s.projects.DeleteProject(ctx, getActor(ctx), request.ID)
}

func toProject(view project.View) openapi.Project {
	return openapi.Project{
		ID:               view.ID,
		OrgID:            view.OrgID,
		Number:           view.Number,
		Title:            view.Title,
		DepartmentID:     view.DepartmentID,
		DepartmentName:   view.DepartmentName,
		OwnerID:          view.OwnerID,
		Owner:            toUserSummary(*view.Owner),
		Unassigned:       view.IsUnassigned,
		StartDate:        view.StartDate,
		DueDate:          view.DueDate,
		Overdue:          view.IsOverdue,
		PercentComplete:  view.CalculatePercentComplete(),
		NodeCount:        view.NodeCount,
		DoneNodeCount:    view.DoneNodeCount,
		OverdueNodeCount: view.OverdueNodeCount,
		OutputCount:      view.OutputCount,
		NextMilestone:    convertOptional(view.NextMilestone, toMilestoneSummary),
		AllowedActions:   convertAll(view.AllowedActions, convertEnum[openapi.ProjectAction]),
		Version:          view.Version,
		UpdatedAt:        view.UpdatedAt,
	}
}
