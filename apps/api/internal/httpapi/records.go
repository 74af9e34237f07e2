package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/qualityrecord"
	"rondel/internal/recordfilter"
)

func (s *server) ListQualityRecords(ctx context.Context, request openapi.ListQualityRecordsRequestObject) (openapi.ListQualityRecordsResponseObject, error) {
	params := request.Params
	filter := recordfilter.Filter{
		OutputID:       params.OutputID,
		MaterialID:     params.MaterialID,
		DepartmentID:   params.DepartmentID,
		Lot:            params.Lot,
		From:           params.From,
		To:             params.To,
		Verdict:        convertOptionalEnum[model.Verdict](params.Verdict),
		AwaitingReview: getValueOrZero(params.AwaitingReview),
		Mine:           getValueOrZero(params.Mine),
		Query:          params.Query,
	}
	page, err := s.records.ListRecords(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListQualityRecords200JSONResponse{Items: convertAll(page.Items, toQualityRecordSummary), NextCursor: page.NextCursor}, nil
}

func (s *server) GetQualityRecord(ctx context.Context, request openapi.GetQualityRecordRequestObject) (openapi.GetQualityRecordResponseObject, error) {
	record, err := s.records.GetRecord(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetQualityRecord200JSONResponse(toQualityRecord(record)), nil
}

func (s *server) CreateQualityRecord(ctx context.Context, request openapi.CreateQualityRecordRequestObject) (openapi.CreateQualityRecordResponseObject, error) {
	body := request.Body
	record, isCreated, err := s.records.CreateRecord(ctx, getActor(ctx), qualityrecord.RecordInput{
		ClientID:        body.ClientID,
		OutputID:        body.OutputID,
		TemplateVersion: body.TemplateVersion,
		Values:          body.Values,
		Lot:             getValueOrZero(body.Lot),
		MaterialID:      body.MaterialID,
		EnteredAt:       body.EnteredAt,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateQualityRecord200JSONResponse(toQualityRecord(record)), nil
	}
	return openapi.CreateQualityRecord201JSONResponse(toQualityRecord(record)), nil
}

func (s *server) ReviewQualityRecord(ctx context.Context, request openapi.ReviewQualityRecordRequestObject) (openapi.ReviewQualityRecordResponseObject, error) {
	body := request.Body
	record, err := s.records.ReviewRecord(ctx, getActor(ctx), request.ID, model.Disposition(body.Disposition), getValueOrZero(body.Comment))
	if err != nil {
		return nil, err
	}
	return openapi.ReviewQualityRecord200JSONResponse(toQualityRecord(record)), nil
}

func (s *server) VoidQualityRecord(ctx context.Context, request openapi.VoidQualityRecordRequestObject) (openapi.VoidQualityRecordResponseObject, error) {
	record, err := s.records.VoidRecord(ctx, getActor(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.VoidQualityRecord200JSONResponse(toQualityRecord(record)), nil
}

func toQualityRecordSummary(record qualityrecord.RecordView) openapi.QualityRecordSummary {
	return openapi.QualityRecordSummary{
		ID:              record.ID,
		ClientID:        record.ClientID,
		OutputID:        record.OutputID,
		OutputTitle:     record.OutputTitle,
		TemplateVersion: record.TemplateVersion,
		Headline:        record.Headline,
		Lot:             omitZeroValue(record.Lot),
		Material:        toQualityRecordMaterial(record),
		OutOfSpec:       record.OutOfSpec,
		Verdict:         openapi.QualityRecordVerdict(record.GetVerdict()),
		AwaitingReview:  record.IsAwaitingReview(),
		IsYourTurn:      record.IsYourTurn,
		Disposition:     convertOptionalEnum[openapi.QualityRecordDisposition](record.Disposition),
		EnteredBy:       record.EnteredBy,
		Author:          toUserSummary(*record.Author),
		EnteredAt:       record.EnteredAt,
	}
}

func toQualityRecord(record qualityrecord.RecordView) openapi.QualityRecord {
	return openapi.QualityRecord{
		ID:                     record.ID,
		ClientID:               record.ClientID,
		OutputID:               record.OutputID,
		OutputTitle:            record.OutputTitle,
		ProjectTitle:           record.ProjectTitle,
		TemplateVersion:        record.TemplateVersion,
		CurrentTemplateVersion: record.CurrentTemplateVersion,
		TemplateFields:         convertAll(record.Fields, toTemplateField),
		DepartmentID:           record.DepartmentID,
		DepartmentName:         record.DepartmentName,
		Values:                 record.FieldValues,
		Headline:               record.Headline,
		Lot:                    omitZeroValue(record.Lot),
		Material:               toQualityRecordMaterial(record),
		OutOfSpec:              record.OutOfSpec,
		OutOfSpecKeys:          record.OutOfSpecKeys,
		FailedCurrentFields:    convertAll(record.FailedNewerFields, toTemplateField),
		Verdict:                openapi.QualityRecordVerdict(record.GetVerdict()),
		AwaitingReview:         record.IsAwaitingReview(),
		IsYourTurn:             record.IsYourTurn,
		WaitingFor:             convertAll(record.WaitingFor, toUserSummary),
		Review:                 toQualityRecordReview(record),
		Voiding:                toQualityRecordVoiding(record),
		EnteredBy:              record.EnteredBy,
		Author:                 toUserSummary(*record.Author),
		EnteredAt:              record.EnteredAt,
		ReceivedAt:             record.ReceivedAt,
		AllowedActions:         convertAll(record.AllowedActions, convertEnum[openapi.QualityRecordAction]),
		UpdatedAt:              record.UpdatedAt,
	}
}

func toQualityRecordMaterial(record qualityrecord.RecordView) *openapi.QualityRecordMaterial {
	if record.MaterialID == nil {
		return nil
	}
	return &openapi.QualityRecordMaterial{ID: *record.MaterialID, Code: *record.MaterialCode, Name: *record.MaterialName}
}

func toQualityRecordReview(record qualityrecord.RecordView) *openapi.QualityRecordReview {
	if record.Reviewer == nil {
		return nil
	}
	return &openapi.QualityRecordReview{
		Disposition: openapi.QualityRecordDisposition(*record.Disposition),
		Comment:     omitZeroValue(record.ReviewComment),
		Reviewer:    toUserSummary(*record.Reviewer),
		ReviewedAt:  *record.ReviewedAt,
	}
}

func toQualityRecordVoiding(record qualityrecord.RecordView) *openapi.QualityRecordVoiding {
	if record.Voider == nil {
		return nil
	}
	return &openapi.QualityRecordVoiding{Reason: record.VoidReason, Voider: toUserSummary(*record.Voider), VoidedAt: *record.VoidedAt}
}
