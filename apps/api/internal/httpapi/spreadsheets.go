package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"rondel/internal/changefilter"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/recordfilter"
	"rondel/internal/spreadsheet"
	"rondel/internal/topicfilter"
)

func init() {
	plainHandlers["importSpreadsheet"] = (*server).importSpreadsheet
}

func (s *server) ImportSpreadsheet(context.Context, openapi.ImportSpreadsheetRequestObject) (openapi.ImportSpreadsheetResponseObject, error) {
	return nil, errPlainOperation
}

func (s *server) importSpreadsheet(c *echo.Context) error {
	return receiveUpload(c, func(upload upload) error {
		options, err := spreadsheet.ParseImportOptions(upload.fields)
		if err != nil {
			return err
		}
		if c.QueryParams().Has("dryRun") {
			if options.IsDryRun, err = strconv.ParseBool(c.QueryParam("dryRun")); err != nil {
				return errMalformedRequest
			}
		}
		content, err := io.ReadAll(upload.file)
		if err != nil {
			return fmt.Errorf("read uploaded file: %w", err)
		}
		ctx := c.Request().Context()
		result, err := s.spreadsheets.Import(ctx, getActor(ctx), spreadsheet.ListType(c.Param("importType")), content, options)
		if err != nil {
			return err
		}
		if !result.IsCommitted {
			skipPublication(c)
		}
		return c.JSON(http.StatusOK, toImportResult(result))
	})
}

func (s *server) GetImportSample(_ context.Context, request openapi.GetImportSampleRequestObject) (openapi.GetImportSampleResponseObject, error) {
	file, err := spreadsheet.BuildSample(spreadsheet.ListType(request.ImportType))
	if err != nil {
		return nil, err
	}
	return openapi.GetImportSample200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body:          file.Content,
		ContentLength: int64(file.Content.Len()),
		Headers:       openapi.GetImportSample200ResponseHeaders{ContentDisposition: formatContentDisposition(file.Name)},
	}, nil
}

func (s *server) ExportSpreadsheet(ctx context.Context, request openapi.ExportSpreadsheetRequestObject) (openapi.ExportSpreadsheetResponseObject, error) {
	params := request.Params
	file, err := s.spreadsheets.Export(ctx, getActor(ctx), spreadsheet.ListType(request.ResourceType), spreadsheet.ExportFilter{
		Filter: recordfilter.Filter{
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
		},
		Changes: changefilter.Filter{
			SearchText:   params.Query,
			State:        convertOptionalEnum[model.ChangeState](params.ChangeState),
			Type:         convertOptionalEnum[model.ChangeType](params.ChangeType),
			ProductRef:   params.ProductRef,
			DepartmentID: params.DepartmentID,
			IsMine:       getValueOrZero(params.Mine),
		},
		Topics: topicfilter.Filter{
			SearchText:   params.Query,
			Module:       convertOptionalEnum[model.Module](params.Module),
			Kind:         convertOptionalEnum[model.TopicKind](params.Kind),
			State:        convertOptionalEnum[model.TopicState](params.TopicState),
			IsUnclosed:   getValueOrZero(params.Unclosed),
			Role:         convertOptionalEnum[topicfilter.Role](params.Role),
			DepartmentID: params.DepartmentID,
		},
		PlanType:    convertOptionalEnum[model.PlanType](params.Type),
		OrderStatus: convertOptionalEnum[model.OrderStatus](params.Status),
		IndicatorID: params.IndicatorID,
		RunID:       params.RunID,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ExportSpreadsheet200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body:          file.Content,
		ContentLength: int64(file.Content.Len()),
		Headers:       openapi.ExportSpreadsheet200ResponseHeaders{ContentDisposition: formatContentDisposition(file.Name)},
	}, nil
}

func toImportResult(result spreadsheet.ImportResult) openapi.ImportResult {
	return openapi.ImportResult{
		CanCommit:      result.CanCommit(),
		IsCommitted:    result.IsCommitted,
		Sheet:          omitZeroValue(result.Sheet),
		SheetNames:     append([]string{}, result.SheetNames...),
		HeaderRow:      result.HeaderRow,
		Columns:        convertAll(result.Columns, toImportColumn),
		Fields:         convertAll(result.Fields, toImportField),
		Ambiguities:    convertAll(result.Ambiguities, toImportAmbiguity),
		Issues:         convertAll(result.Issues, toImportIssue),
		IssueCount:     result.IssueCount,
		IssueRows:      append([]int{}, result.IssueRows...),
		Notices:        append([]string{}, result.Notices...),
		RowCount:       result.RowCount,
		NewCount:       result.NewCount,
		ChangedCount:   result.ChangedCount,
		UnchangedCount: result.UnchangedCount,
		DuplicateCount: result.DuplicateCount,
		ExcludedCount:  result.ExcludedCount,
	}
}

func toImportColumn(column spreadsheet.Column) openapi.ImportColumn {
	return openapi.ImportColumn{Index: column.Index, Header: column.Header, Samples: append([]string{}, column.Samples...)}
}

func toImportField(field spreadsheet.MappedField) openapi.ImportField {
	return openapi.ImportField{Key: field.Key, Label: field.Label, Required: field.IsRequired, ColumnIndex: field.ColumnIndex}
}

func toImportAmbiguity(ambiguity spreadsheet.Ambiguity) openapi.ImportAmbiguity {
	return openapi.ImportAmbiguity{
		Option:  openapi.ImportAmbiguityOption(ambiguity.Option),
		Message: ambiguity.Message,
		Choices: convertAll(ambiguity.Choices, func(choice spreadsheet.Choice) openapi.ImportChoice {
			return openapi.ImportChoice{Value: choice.Value, Label: choice.Label}
		}),
	}
}

func toImportIssue(issue spreadsheet.Issue) openapi.ImportIssue {
	return openapi.ImportIssue{
		Row:     omitZeroValue(issue.Row),
		Field:   omitZeroValue(issue.Field),
		Column:  omitZeroValue(issue.Column),
		Value:   omitZeroValue(issue.Value),
		Message: issue.Message,
	}
}
