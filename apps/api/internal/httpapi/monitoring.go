package httpapi

import (
	"context"

	"rondel/internal/controlchart"
	"rondel/internal/database"
	"rondel/internal/openapi"
	"rondel/internal/report"
)

func (s *server) ListMemberWorkloads(ctx context.Context, request openapi.ListMemberWorkloadsRequestObject) (openapi.ListMemberWorkloadsResponseObject, error) {
	params := request.Params
	page, err := s.reports.ListMemberWorkloads(ctx, getActor(ctx), params.DepartmentID, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListMemberWorkloads200JSONResponse{Items: convertAll(page.Items, toMemberWorkload), NextCursor: page.NextCursor}, nil
}

func (s *server) ListDepartmentPerformance(ctx context.Context, request openapi.ListDepartmentPerformanceRequestObject) (openapi.ListDepartmentPerformanceResponseObject, error) {
	page, err := s.reports.ListDepartmentPerformance(ctx, getActor(ctx), database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListDepartmentPerformance200JSONResponse{Items: convertAll(page.Items, toDepartmentPerformance), NextCursor: page.NextCursor}, nil
}

func (s *server) GetQualityOverview(ctx context.Context, request openapi.GetQualityOverviewRequestObject) (openapi.GetQualityOverviewResponseObject, error) {
	params := request.Params
	overview, err := s.reports.GetQualityOverview(ctx, getActor(ctx), report.OverviewRequest{
		DepartmentID: params.DepartmentID, DayCount: getValueOrZero(params.DayCount), ViolatingFieldLimit: getValueOrZero(params.ViolatingFieldLimit),
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetQualityOverview200JSONResponse{
		RecordCount:           overview.RecordCount,
		OutOfSpecCount:        overview.OutOfSpecCount,
		FirstPassYieldPercent: overview.ComputeFirstPassPercent(),
		Days:                  convertAll(overview.Days, toDailyYield),
		Pareto:                convertAll(overview.Pareto, toParetoItem),
		AwaitingReviewCount:   overview.AwaitingReview.TotalCount,
		AwaitingReview:        convertAll(overview.AwaitingReview.Items, toPendingAction),
		ViolatingFieldCount:   overview.ViolatingFieldCount,
		ViolatingFields:       convertAll(overview.ViolatingFields, toViolatingField),
	}, nil
}

func toMemberWorkload(member report.MemberWorkload) openapi.MemberWorkload {
	return openapi.MemberWorkload{
		User:           toUserSummary(member.UserSummary),
		Role:           openapi.Role(member.Role),
		AssignedCount:  member.AssignedCount,
		CompletedCount: member.CompletedCount,
		OverdueCount:   member.OverdueCount,
	}
}

func toDepartmentPerformance(department report.DepartmentPerformance) openapi.DepartmentPerformance {
	return openapi.DepartmentPerformance{
		DepartmentID:         department.ID,
		DepartmentName:       department.Name,
		MemberCount:          department.MemberCount,
		ParticipantCount:     department.ParticipantCount,
		ParticipationPercent: report.ComputePercent(department.ParticipantCount, department.MemberCount),
		AssignedCount:        department.AssignedCount,
		CompletedCount:       department.CompletedCount,
		OverdueCount:         department.OverdueCount,
		DueCount:             department.DueCount,
		OnTimeCount:          department.OnTimeCount,
		PerformancePercent:   report.ComputePercent(department.OnTimeCount, department.DueCount),
	}
}

func toDailyYield(day report.DailyYield) openapi.DailyYield {
	return openapi.DailyYield{Date: day.Date, RecordCount: day.RecordCount, OutOfSpecCount: day.OutOfSpecCount, FirstPassYieldPercent: day.ComputeFirstPassPercent()}
}

func toParetoItem(item report.ParetoItem) openapi.ParetoItem {
	return openapi.ParetoItem{
		OutputID:          item.OutputID,
		OutputTitle:       item.OutputTitle,
		FieldKey:          item.FieldKey,
		FieldLabel:        item.FieldLabel,
		HasControlChart:   item.HasControlChart,
		OutOfSpecCount:    item.OutOfSpecCount,
		CumulativePercent: item.CumulativePercent,
	}
}

func toViolatingField(field controlchart.ViolatingFieldView) openapi.ViolatingField {
	return openapi.ViolatingField{
		OutputID:    field.OutputID,
		OutputTitle: field.OutputTitle,
		Field:       openapi.ControlChartField{Key: field.FieldKey, Label: field.Label, Unit: field.Unit},
		HasBaseline: field.HasBaseline,
		PointCount:  field.PointCount,
		Rule:        int(field.Rule),
		IsUpward:    field.IsUpward,
		Value:       field.Value,
		EnteredAt:   field.EnteredAt,
	}
}
