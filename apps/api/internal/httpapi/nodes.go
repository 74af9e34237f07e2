package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/project"
)

func (s *server) ListNodes(ctx context.Context, request openapi.ListNodesRequestObject) (openapi.ListNodesResponseObject, error) {
	params := request.Params
	filter := project.NodeFilter{
		SearchText: params.Query, State: convertOptionalEnum[model.NodeState](params.State),
		OwnerID: params.OwnerID, DepartmentID: params.DepartmentID, ProjectID: params.ProjectID, MilestoneID: params.MilestoneID,
		IsOpen: params.Open, IsOverdue: params.Overdue, IsUnassigned: params.Unassigned, IsDue: params.Due, IsOnTime: params.OnTime,
	}
	page, err := s.projects.ListNodes(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListNodes200JSONResponse{Items: convertAll(page.Items, toNode), NextCursor: page.NextCursor}, nil
}

func (s *server) ListProjectNodes(ctx context.Context, request openapi.ListProjectNodesRequestObject) (openapi.ListProjectNodesResponseObject, error) {
	params := request.Params
	page, err := s.projects.ListProjectNodes(ctx, getActor(ctx), request.ID,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListProjectNodes200JSONResponse{Items: convertAll(page.Items, toNode), NextCursor: page.NextCursor}, nil
}

func (s *server) GetNode(ctx context.Context, request openapi.GetNodeRequestObject) (openapi.GetNodeResponseObject, error) {
	view, err := s.projects.GetNode(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetNode200JSONResponse(toNode(view)), nil
}

func (s *server) CreateNode(ctx context.Context, request openapi.CreateNodeRequestObject) (openapi.CreateNodeResponseObject, error) {
	body := request.Body
	view, isCreated, err := s.projects.CreateNode(ctx, getActor(ctx), request.ID, project.NodeInput{
		ID: body.ID, Title: body.Title, MilestoneID: body.MilestoneID, OwnerID: body.OwnerID, DueDate: body.DueDate, Data: getValueOrZero(body.Data),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateNode200JSONResponse(toNode(view)), nil
	}
	return openapi.CreateNode201JSONResponse(toNode(view)), nil
}

func (s *server) UpdateNode(ctx context.Context, request openapi.UpdateNodeRequestObject) (openapi.UpdateNodeResponseObject, error) {
	body := request.Body
	view, err := s.projects.UpdateNode(ctx, getActor(ctx), request.ID, project.NodePatch{
		Version: body.Version, Title: body.Title, MilestoneID: body.MilestoneID, OwnerID: body.OwnerID, DueDate: body.DueDate,
		Data: getValueOrZero(body.Data), DataKeys: getValueOrZero(body.DataKeys),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateNode200JSONResponse(toNode(view)), nil
}

func (s *server) TransitionNode(ctx context.Context, request openapi.TransitionNodeRequestObject) (openapi.TransitionNodeResponseObject, error) {
	body := request.Body
	view, err := s.projects.TransitionNode(ctx, getActor(ctx), request.ID,
		project.NodeTransition{State: model.NodeState(body.State), Version: body.Version, Comment: getValueOrZero(body.Comment)})
	if err != nil {
		return nil, err
	}
	return openapi.TransitionNode200JSONResponse(toNode(view)), nil
}

func (s *server) DeleteNode(ctx context.Context, request openapi.DeleteNodeRequestObject) (openapi.DeleteNodeResponseObject, error) {
	return openapi.DeleteNode204Response{}, s.projects.DeleteNode(ctx, getActor(ctx), request.ID)
}

func (s *server) GetTeamBoard(ctx context.Context, request openapi.GetTeamBoardRequestObject) (openapi.GetTeamBoardResponseObject, error) {
	params := request.Params
	page, err := s.projects.GetTeamBoard(ctx, getActor(ctx), project.TeamFilter{DepartmentID: params.DepartmentID, ProjectID: params.ProjectID},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.GetTeamBoard200JSONResponse{Items: convertAll(page.Items, toTeamBoardMember), NextCursor: page.NextCursor}, nil
}

func toNode(view project.NodeView) openapi.Node {
	return openapi.Node{
		ID:                view.ID,
		ProjectID:         view.ProjectID,
		ProjectNumber:     view.Project.Number,
		ProjectTitle:      view.Project.Title,
		MilestoneID:       view.MilestoneID,
		MilestoneTitle:    view.MilestoneTitle,
		Title:             view.Title,
		OwnerID:           view.OwnerID,
		Owner:             toUserSummary(*view.Owner),
		Unassigned:        view.IsUnassigned(),
		DueDate:           view.DueDate,
		DaysUntilDue:      view.Deadline.DaysUntilDue,
		Overdue:           view.Deadline.IsOverdue,
		State:             openapi.NodeState(view.State),
		Data:              view.Data,
		DataKeys:          view.DataKeys,
		RejectionComment:  view.RejectionComment,
		CompletedAt:       view.CompletedAt,
		WaitingFor:        convertOptional(view.GetAwaitedUser(), toUserSummary),
		NeedsProjectOwner: omitZeroValue(view.NeedsProjectOwner()),
		IsYourTurn:        view.IsYourTurn,
		AllowedActions:    convertAll(view.AllowedActions, convertEnum[openapi.NodeAction]),
		Version:           view.Version,
		UpdatedAt:         view.UpdatedAt,
	}
}

func toTeamBoardMember(member project.TeamMember) openapi.TeamBoardMember {
	return openapi.TeamBoardMember{
		User:             toUserSummary(member.User),
		NodeCount:        member.NodeCount,
		DoneNodeCount:    member.DoneNodeCount,
		OverdueNodeCount: member.OverdueNodeCount,
		Groups:           convertAll(member.Groups, toTeamBoardGroup),
	}
}

func toTeamBoardGroup(group project.TeamGroup) openapi.TeamBoardGroup {
	return openapi.TeamBoardGroup{
		State:     openapi.NodeState(group.State),
		NodeCount: group.NodeCount,
		Nodes:     convertAll(group.Nodes, toTeamBoardNode),
	}
}

func toTeamBoardNode(node project.TeamNode) openapi.TeamBoardNode {
	return openapi.TeamBoardNode{
		ID:           node.ID,
		ProjectID:    node.ProjectID,
		ProjectTitle: node.ProjectTitle,
		Title:        node.Title,
		DueDate:      node.DueDate,
		DaysUntilDue: node.Deadline.DaysUntilDue,
		Overdue:      node.Deadline.IsOverdue,
		CompletedAt:  node.CompletedAt,
	}
}
