package httpapi

import (
	"context"

	"github.com/google/uuid"

	"rondel/internal/database"
	"rondel/internal/improvement"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/topicfilter"
)

func (s *server) ListTopics(ctx context.Context, request openapi.ListTopicsRequestObject) (openapi.ListTopicsResponseObject, error) {
	params := request.Params
	filter := topicfilter.Filter{
		SearchText:   params.Query,
		Module:       convertOptionalEnum[model.Module](params.Module),
		Kind:         convertOptionalEnum[model.TopicKind](params.Kind),
		State:        convertOptionalEnum[model.TopicState](params.State),
		IsUnclosed:   getValueOrZero(params.Unclosed),
		Role:         convertOptionalEnum[topicfilter.Role](params.Role),
		DepartmentID: params.DepartmentID,
		SourceType:   convertOptionalEnum[model.SourceType](params.SourceType),
		SourceID:     params.SourceID,
		SourceKey:    params.SourceKey,
	}
	page, err := s.improvements.ListTopics(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListTopics200JSONResponse{Items: convertAll(page.Items, toTopicSummary), NextCursor: page.NextCursor}, nil
}

func (s *server) GetTopicDefaults(ctx context.Context, request openapi.GetTopicDefaultsRequestObject) (openapi.GetTopicDefaultsResponseObject, error) {
	var source *improvement.Source
	if params := request.Params; params.SourceType != nil && params.SourceID != nil {
		source = &improvement.Source{Type: model.SourceType(*params.SourceType), ID: *params.SourceID, Key: params.SourceKey}
	}
	defaults, err := s.improvements.GetTopicDefaults(ctx, getActor(ctx), source)
	if err != nil {
		return nil, err
	}
	return openapi.GetTopicDefaults200JSONResponse{
		Title:               omitZeroValue(defaults.Title),
		Kind:                omitZeroValue(openapi.TopicKind(defaults.Kind)),
		Source:              toTopicSource(defaults.Topic, true),
		DepartmentID:        omitZeroValue(defaults.DepartmentID),
		DepartmentName:      omitZeroValue(defaults.DepartmentName),
		CanChooseDepartment: defaults.CanChooseDepartment,
	}, nil
}

func (s *server) GetTopic(ctx context.Context, request openapi.GetTopicRequestObject) (openapi.GetTopicResponseObject, error) {
	topic, err := s.improvements.GetTopic(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTopic200JSONResponse(toTopic(topic)), nil
}

func (s *server) CreateTopic(ctx context.Context, request openapi.CreateTopicRequestObject) (openapi.CreateTopicResponseObject, error) {
	body := request.Body
	topic, isCreated, err := s.improvements.CreateTopic(ctx, getActor(ctx), improvement.TopicInput{
		ID:               body.ID,
		Title:            body.Title,
		Kind:             model.TopicKind(body.Kind),
		DueDate:          body.DueDate,
		DepartmentID:     body.DepartmentID,
		OwnerID:          body.OwnerID,
		ReviewerID:       body.ReviewerID,
		ParticipantIDs:   getValueOrZero(body.ParticipantIds),
		ProblemStatement: getValueOrZero(body.ProblemStatement),
		RootCauseSteps:   getValueOrZero(body.RootCauseSteps),
		Source:           convertOptional(body.Source, fromTopicSourceInput),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateTopic200JSONResponse(toTopic(topic)), nil
	}
	return openapi.CreateTopic201JSONResponse(toTopic(topic)), nil
}

func (s *server) UpdateTopic(ctx context.Context, request openapi.UpdateTopicRequestObject) (openapi.UpdateTopicResponseObject, error) {
	body := request.Body
	topic, err := s.improvements.UpdateTopic(ctx, getActor(ctx), request.ID, improvement.TopicPatch{
		Version:    body.Version,
		OwnerID:    body.OwnerID,
		ReviewerID: body.ReviewerID,
		Content: improvement.ContentPatch{
			Title:            body.Title,
			Kind:             convertOptionalEnum[model.TopicKind](body.Kind),
			DueDate:          body.DueDate,
			ParticipantIDs:   body.ParticipantIds,
			ProblemStatement: body.ProblemStatement,
			RootCauseSteps:   body.RootCauseSteps,
		},
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTopic200JSONResponse(toTopic(topic)), nil
}

func (s *server) TransitionTopic(ctx context.Context, request openapi.TransitionTopicRequestObject) (openapi.TransitionTopicResponseObject, error) {
	body := request.Body
	topic, err := s.improvements.TransitionTopic(ctx, getActor(ctx), request.ID, improvement.Transition{
		State: model.TopicState(body.State), Version: body.Version, Comment: getValueOrZero(body.Comment), IsEffective: body.IsEffective,
	})
	if err != nil {
		return nil, err
	}
	return openapi.TransitionTopic200JSONResponse(toTopic(topic)), nil
}

func fromTopicSourceInput(source openapi.TopicSourceInput) improvement.Source {
	return improvement.Source{Type: model.SourceType(source.Type), ID: source.ID, Key: source.Key}
}

func toTopicSummary(topic improvement.TopicView) openapi.TopicSummary {
	return openapi.TopicSummary{
		ID:             topic.ID,
		Number:         topic.Number,
		Title:          topic.Title,
		Kind:           openapi.TopicKind(topic.Kind),
		Module:         openapi.TopicModule(topic.Kind.Module()),
		State:          openapi.TopicState(topic.State),
		DepartmentID:   topic.DepartmentID,
		DepartmentName: topic.DepartmentName,
		OwnerID:        topic.OwnerID,
		Owner:          toUserSummary(*topic.Owner),
		ReviewerID:     topic.ReviewerID,
		Reviewer:       toUserSummary(*topic.Reviewer),
		DueDate:        topic.DueDate,
		IsOverdue:      topic.IsOverdue,
		IsUnassigned:   topic.IsUnassigned,
		IsYourTurn:     topic.IsYourTurn,
		IsEffective:    topic.IsEffective,
		TaskCount:      topic.TaskCount,
		DoneTaskCount:  topic.DoneTaskCount,
		AllowedActions: convertAll(topic.AllowedActions, convertEnum[openapi.TopicAction]),
		Version:        topic.Version,
		UpdatedAt:      topic.UpdatedAt,
	}
}

func toTopic(topic improvement.TopicDetail) openapi.Topic {
	return openapi.Topic{TopicSummary: toTopicSummary(topic.TopicView), TopicDetail: openapi.TopicDetail{
		ParticipantIds:   convertAll(topic.Participants, func(user model.UserSummary) uuid.UUID { return user.ID }),
		Participants:     convertAll(topic.Participants, toUserSummary),
		WaitingFor:       convertOptional(topic.WaitingFor, toUserSummary),
		BlockedReason:    topic.BlockedReason,
		ProblemStatement: topic.ProblemStatement,
		RootCauseSteps:   topic.RootCauseSteps,
		Source:           toTopicSource(topic.Topic, topic.CanOpenSource),
		Tasks:            convertAll(topic.Tasks, toTopicTask),
		ReviewComment:    topic.ReviewComment,
		ClosedBy:         convertOptional(topic.Closer, toUserSummary),
		ClosedAt:         topic.ClosedAt,
		CreatedAt:        topic.CreatedAt,
	}}
}

func toTopicSource(topic model.Topic, canOpen bool) *openapi.TopicSource {
	if topic.SourceType == nil {
		return nil
	}
	return &openapi.TopicSource{
		Type:      openapi.TopicSourceType(*topic.SourceType),
		ID:        *topic.SourceID,
		Key:       topic.SourceKey,
		Title:     topic.SourceTitle,
		Detail:    topic.SourceDetail,
		EnteredAt: topic.SourceEnteredAt,
		CanOpen:   canOpen,
	}
}
