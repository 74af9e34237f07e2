package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"rondel/internal/apperror"
	"rondel/internal/attachment"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func init() {
	plainHandlers["uploadFile"] = (*server).serveFileUpload
}

func (s *server) ListFiles(ctx context.Context, request openapi.ListFilesRequestObject) (openapi.ListFilesResponseObject, error) {
	params := request.Params
	page, err := s.attachments.ListFiles(ctx, getActor(ctx), model.Ref{Type: model.RefType(params.ParentType), ID: params.ParentID},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	actions := []openapi.FileListAction{}
	if page.CanUpload {
		actions = append(actions, openapi.FileListActionUpload)
	}
	return openapi.ListFiles200JSONResponse{Items: convertAll(page.Items, toFileRecord), NextCursor: page.NextCursor, AllowedActions: actions}, nil
}

func (s *server) UploadFile(context.Context, openapi.UploadFileRequestObject) (openapi.UploadFileResponseObject, error) {
	return nil, errPlainOperation
}

func (s *server) DownloadFile(ctx context.Context, request openapi.DownloadFileRequestObject) (openapi.DownloadFileResponseObject, error) {
	file, content, err := s.attachments.OpenFile(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DownloadFile200AsteriskResponse{
		Body:          content,
		ContentType:   file.Mime,
		ContentLength: file.SizeBytes,
		Headers:       openapi.DownloadFile200ResponseHeaders{ContentDisposition: formatContentDisposition(file.Name), XContentTypeOptions: "nosniff"},
	}, nil
}

func (s *server) DeleteFile(ctx context.Context, request openapi.DeleteFileRequestObject) (openapi.DeleteFileResponseObject, error) {
	return openapi.DeleteFile204Response{}, s.attachments.DeleteFile(ctx, getActor(ctx), request.ID)
}

func (s *server) serveFileUpload(c *echo.Context) error {
	ctx := c.Request().Context()
	return receiveUpload(c, func(received upload) error {
		input, err := parseFileInput(received)
		if err != nil {
			return err
		}
		file, isCreated, err := s.attachments.UploadFile(ctx, getActor(ctx), input)
		if err != nil {
			return err
		}
		if !isCreated {
			return c.JSON(http.StatusOK, toFileRecord(file))
		}
		return c.JSON(http.StatusCreated, toFileRecord(file))
	})
}

func parseFileInput(received upload) (attachment.Upload, error) {
	invalidFields := apperror.Fields{}
	parseID := func(field string) uuid.UUID {
		id, err := uuid.Parse(received.fields.Get(field))
		if err != nil || id == uuid.Nil {
			invalidFields[field] = invalidMessage
		}
		return id
	}
	parentType := openapi.FileParentType(received.fields.Get("parentType"))
	if !parentType.Valid() {
		invalidFields["parentType"] = invalidMessage
	}
	input := attachment.Upload{
		Parent:    model.Ref{Type: model.RefType(parentType), ID: parseID("parentId")},
		Name:      cmp.Or(received.fields.Get("name"), received.fileName),
		MediaType: received.mediaType,
		Content:   received.file,
	}
	if received.fields.Has("id") {
		input.ID = new(parseID("id"))
	}
	return input, invalidFields.Err()
}

func toFileRecord(file attachment.FileView) openapi.FileRecord {
	actions := []openapi.FileAction{}
	if file.CanDelete {
		actions = append(actions, openapi.FileActionDelete)
	}
	return openapi.FileRecord{
		ID:             file.ID,
		ParentType:     openapi.FileParentType(file.ParentType),
		ParentID:       file.ParentID,
		Name:           file.Name,
		Mime:           file.Mime,
		SizeBytes:      int(file.SizeBytes),
		URL:            "/files/" + file.ID.String() + "/content",
		UploadedBy:     file.UploadedBy,
		Uploader:       toUserSummary(*file.Uploader),
		UploadedAt:     file.UploadedAt,
		AllowedActions: actions,
	}
}
