package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/improvement"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListTopicTasks(ctx context.Context, request openapi.ListTopicTasksRequestObject) (openapi.ListTopicTasksResponseObject, error) {
	params := request.Params
	page, err := s.improvements.ListTasks(ctx, getActor(ctx), request.ID,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListTopicTasks200JSONResponse{Items: convertAll(page.Items, toTopicTask), NextCursor: page.NextCursor}, nil
}

func (s *server) CreateTopicTask(ctx context.Context, request openapi.CreateTopicTaskRequestObject) (openapi.CreateTopicTaskResponseObject, error) {
	body := request.Body
	task, isCreated, err := s.improvements.CreateTask(ctx, getActor(ctx), request.ID, improvement.TaskInput{
		ID: body.ID, Title: body.Title, Type: convertOptionalEnum[model.TaskType](body.Type), OwnerID: body.OwnerID, DueDate: body.DueDate,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateTopicTask200JSONResponse(toTopicTask(task)), nil
	}
	return openapi.CreateTopicTask201JSONResponse(toTopicTask(task)), nil
}

func (s *server) UpdateTopicTask(ctx context.Context, request openapi.UpdateTopicTaskRequestObject) (openapi.UpdateTopicTaskResponseObject, error) {
	body := request.Body
	task, err := s.improvements.UpdateTask(ctx, getActor(ctx), request.ID, improvement.TaskPatch{
		Version: body.Version,
		Title:   body.Title,
		Type:    convertOptionalEnum[model.TaskType](body.Type),
		OwnerID: body.OwnerID,
		DueDate: body.DueDate,
		Done:    body.Done,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTopicTask200JSONResponse(toTopicTask(task)), nil
}

func (s *server) DeleteTopicTask(ctx context.Context, request openapi.DeleteTopicTaskRequestObject) (openapi.DeleteTopicTaskResponseObject, error) {
	return openapi.DeleteTopicTask204Response{}, s.improvements.DeleteTask(ctx, getActor(ctx), request.ID)
}

func toTopicTask(task improvement.TaskView) openapi.TopicTask {
	return openapi.TopicTask{
		ID:             task.ID,
		TopicID:        task.TopicID,
		Title:          task.Title,
		Type:           openapi.TopicTaskType(task.Type),
		OwnerID:        task.OwnerID,
		Owner:          toUserSummary(*task.Owner),
		DueDate:        task.DueDate,
		Done:           task.Done,
		CompletedAt:    task.CompletedAt,
		IsOverdue:      task.IsOverdue,
		IsUnassigned:   task.IsUnassigned,
		AllowedActions: convertAll(task.AllowedActions, convertEnum[openapi.TopicTaskAction]),
		Version:        task.Version,
		UpdatedAt:      task.UpdatedAt,
	}
}
