package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/qualityrecord"
)

func (s *server) ListOutputs(ctx context.Context, request openapi.ListOutputsRequestObject) (openapi.ListOutputsResponseObject, error) {
	params := request.Params
	filter := qualityrecord.OutputFilter{
		Kind:          convertOptionalEnum[model.OutputKind](params.Kind),
		Archived:      new(getValueOrZero(params.Archived)),
		TemplatesOnly: getValueOrZero(params.TemplatesOnly),
		Query:         params.Query,
	}
	page, err := s.records.ListOutputs(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListOutputs200JSONResponse{Items: convertAll(page.Items, toOutput), NextCursor: page.NextCursor}, nil
}

func (s *server) ListProjectOutputs(ctx context.Context, request openapi.ListProjectOutputsRequestObject) (openapi.ListProjectOutputsResponseObject, error) {
	params := request.Params
	filter := qualityrecord.OutputFilter{ProjectID: &request.ID, Kind: convertOptionalEnum[model.OutputKind](params.Kind), Query: params.Query}
	page, err := s.records.ListOutputs(ctx, getActor(ctx), filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListProjectOutputs200JSONResponse{Items: convertAll(page.Items, toOutput), NextCursor: page.NextCursor}, nil
}

func (s *server) GetOutput(ctx context.Context, request openapi.GetOutputRequestObject) (openapi.GetOutputResponseObject, error) {
	output, err := s.records.GetOutput(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOutput200JSONResponse(toOutput(output)), nil
}

func (s *server) CreateOutput(ctx context.Context, request openapi.CreateOutputRequestObject) (openapi.CreateOutputResponseObject, error) {
	body := request.Body
	output, isCreated, err := s.records.CreateOutput(ctx, getActor(ctx), request.ID, qualityrecord.OutputInput{
		ID:                 body.ID,
		Kind:               model.OutputKind(body.Kind),
		Title:              body.Title,
		ReviewDepartmentID: body.ReviewDepartmentID,
		Fields:             fromTemplateFieldInputs(getValueOrZero(body.TemplateFields)),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateOutput200JSONResponse(toOutput(output)), nil
	}
	return openapi.CreateOutput201JSONResponse(toOutput(output)), nil
}

func (s *server) UpdateOutput(ctx context.Context, request openapi.UpdateOutputRequestObject) (openapi.UpdateOutputResponseObject, error) {
	body := request.Body
	output, err := s.records.UpdateOutput(ctx, getActor(ctx), request.ID, qualityrecord.OutputPatch{
		Version:            body.Version,
		Kind:               convertOptionalEnum[model.OutputKind](body.Kind),
		Title:              body.Title,
		ReviewDepartmentID: body.ReviewDepartmentID,
		Archived:           body.Archived,
		Fields:             convertOptional(body.TemplateFields, fromTemplateFieldInputs),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateOutput200JSONResponse(toOutput(output)), nil
}

func (s *server) GetTemplateVersion(ctx context.Context, request openapi.GetTemplateVersionRequestObject) (openapi.GetTemplateVersionResponseObject, error) {
	version, err := s.records.GetTemplateVersion(ctx, getActor(ctx), request.ID, request.Number)
	if err != nil {
		return nil, err
	}
	return openapi.GetTemplateVersion200JSONResponse{
		OutputID:       version.OutputID,
		Number:         version.Number,
		TemplateFields: convertAll(version.Fields, toTemplateField),
		CreatedAt:      version.CreatedAt,
	}, nil
}

func toOutput(output qualityrecord.OutputView) openapi.Output {
	return openapi.Output{
		ID:                   output.ID,
		ProjectID:            output.Project.ID,
		ProjectTitle:         output.Project.Title,
		Kind:                 openapi.OutputKind(output.Kind),
		Title:                output.Title,
		TemplateVersion:      output.TemplateVersion,
		TemplateFields:       convertAll(output.Fields, toTemplateField),
		ReviewDepartmentID:   output.ReviewDepartmentID,
		ReviewDepartmentName: output.ReviewDepartmentName,
		Reviewers:            convertAll(output.Reviewers, toUserSummary),
		FileID:               output.FileID,
		FileName:             output.FileName,
		FileCount:            output.FileCount,
		Archived:             output.Archived,
		AllowedActions:       convertAll(output.AllowedActions, convertEnum[openapi.OutputAction]),
		Version:              output.Version,
		UpdatedAt:            output.UpdatedAt,
	}
}

func toTemplateField(field model.TemplateField) openapi.TemplateField {
	return openapi.TemplateField{
		Key:            field.Key,
		Label:          field.Label,
		Type:           openapi.TemplateFieldType(field.Type),
		Required:       field.Required,
		Unit:           field.Unit,
		Min:            field.Min,
		Max:            field.Max,
		ExpectedAnswer: field.ExpectedAnswer,
		SubgroupSize:   field.SubgroupSize,
	}
}

func fromTemplateFieldInputs(inputs []openapi.TemplateFieldInput) []model.TemplateField {
	return convertAll(inputs, func(input openapi.TemplateFieldInput) model.TemplateField {
		return model.TemplateField{
			Key:            getValueOrZero(input.Key),
			Label:          input.Label,
			Type:           model.FieldType(input.Type),
			Required:       getValueOrZero(input.Required),
			Unit:           input.Unit,
			Min:            input.Min,
			Max:            input.Max,
			ExpectedAnswer: input.ExpectedAnswer,
			SubgroupSize:   input.SubgroupSize,
		}
	})
}
