package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListMessages(ctx context.Context, request openapi.ListMessagesRequestObject) (openapi.ListMessagesResponseObject, error) {
	params := request.Params
	filter := message.Filter{
		Module: convertOptionalEnum[model.Module](params.Module), Kind: convertOptionalEnum[model.MessageKind](params.Kind), IsUnread: params.Unread,
	}
	page, err := s.messages.ListMessages(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListMessages200JSONResponse{Items: convertAll(page.Items, toMessage), NextCursor: page.NextCursor}, nil
}

func (s *server) GetUnreadMessageCount(ctx context.Context, _ openapi.GetUnreadMessageCountRequestObject) (openapi.GetUnreadMessageCountResponseObject, error) {
	total, counts, err := s.messages.CountUnread(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetUnreadMessageCount200JSONResponse{Total: total, Modules: convertAll(counts, toMessageModuleCount)}, nil
}

func (s *server) MarkMessagesRead(ctx context.Context, request openapi.MarkMessagesReadRequestObject) (openapi.MarkMessagesReadResponseObject, error) {
	body := request.Body
	filter := message.Filter{IDs: body.Ids, Module: convertOptionalEnum[model.Module](body.Module), Kind: convertOptionalEnum[model.MessageKind](body.Kind)}
	return openapi.MarkMessagesRead204Response{}, s.messages.MarkRead(ctx, getActor(ctx), filter)
}

func (s *server) RunDailyJob(ctx context.Context, _ openapi.RunDailyJobRequestObject) (openapi.RunDailyJobResponseObject, error) {
	result, err := s.reminders.RunNow(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.RunDailyJob200JSONResponse{ReminderCount: result.ReminderCount, DigestCount: result.DigestCount}, nil
}

func toMessage(view message.View) openapi.Message {
	return openapi.Message{
		ID:            view.ID,
		UserID:        view.UserID,
		Kind:          openapi.MessageKind(view.Kind),
		Module:        openapi.MessageModule(view.Module),
		RefType:       openapi.RefType(view.RefType),
		RefID:         view.RefID,
		FieldKey:      view.FieldKey,
		Text:          view.Text,
		Read:          view.Read,
		IsItemDeleted: view.IsItemDeleted,
		CreatedAt:     view.CreatedAt,
		UpdatedAt:     view.UpdatedAt,
	}
}

func toMessageModuleCount(count message.ModuleCount) openapi.MessageModuleCount {
	return openapi.MessageModuleCount{
		Module: openapi.MessageModule(count.Module), UnreadCount: count.UnreadCount, UnreadReminderCount: count.UnreadReminderCount,
	}
}
