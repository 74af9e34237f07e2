package httpapi

import (
	"cmp"
	"context"

	"rondel/internal/controlchart"
	"rondel/internal/openapi"
	"rondel/internal/spc"
)

func (s *server) GetControlChart(ctx context.Context, request openapi.GetControlChartRequestObject) (openapi.GetControlChartResponseObject, error) {
	params := request.Params
	window := controlchart.Window{From: params.From, To: params.To, PointCount: cmp.Or(getValueOrZero(params.Limit), controlchart.DefaultPointCount)}
	chart, err := s.controlCharts.GetChart(ctx, getActor(ctx), request.ID, params.FieldKey, window)
	if err != nil {
		return nil, err
	}
	return openapi.GetControlChart200JSONResponse(toControlChart(chart)), nil
}

func (s *server) FixControlChartBaseline(ctx context.Context, request openapi.FixControlChartBaselineRequestObject) (openapi.FixControlChartBaselineResponseObject, error) {
	body := request.Body
	chart, err := s.controlCharts.FixBaseline(ctx, getActor(ctx), request.ID,
		controlchart.BaselineInput{FieldKey: body.FieldKey, From: body.From, To: body.To, ExcludedRecordIDs: getValueOrZero(body.ExcludedRecordIds)})
	if err != nil {
		return nil, err
	}
	return openapi.FixControlChartBaseline200JSONResponse(toControlChart(chart)), nil
}

func (s *server) ReleaseControlChartBaseline(ctx context.Context, request openapi.ReleaseControlChartBaselineRequestObject) (openapi.ReleaseControlChartBaselineResponseObject, error) {
	chart, err := s.controlCharts.ReleaseBaseline(ctx, getActor(ctx), request.ID, request.Params.FieldKey)
	if err != nil {
		return nil, err
	}
	return openapi.ReleaseControlChartBaseline200JSONResponse(toControlChart(chart)), nil
}

func (s *server) SetControlChartRules(ctx context.Context, request openapi.SetControlChartRulesRequestObject) (openapi.SetControlChartRulesResponseObject, error) {
	rules := convertAll(request.Body.Rules, func(number int) spc.Rule { return spc.Rule(number) })
	chart, err := s.controlCharts.SetRules(ctx, getActor(ctx), request.ID, request.Body.FieldKey, rules)
	if err != nil {
		return nil, err
	}
	return openapi.SetControlChartRules200JSONResponse(toControlChart(chart)), nil
}

func toControlChart(chart controlchart.Chart) openapi.ControlChart {
	specification := chart.Field.GetSpecification()
	response := openapi.ControlChart{
		OutputID:                chart.Output.ID,
		OutputTitle:             chart.Output.Title,
		ReviewDepartmentID:      chart.Output.ReviewDepartmentID,
		TemplateVersion:         chart.Output.TemplateVersion,
		Field:                   toControlChartField(chart.Field),
		NumberFields:            convertAll(chart.NumberFields, toControlChartField),
		ChartType:               openapi.ControlChartTypeIndividuals,
		SubgroupSize:            chart.Field.GetSubgroupSize(),
		LowerSpecificationLimit: specification.Lower,
		UpperSpecificationLimit: specification.Upper,
		Points:                  toControlChartPoints(chart),
		Histogram: convertAll(chart.Histogram, func(bin spc.Bin) openapi.HistogramBin {
			return openapi.HistogramBin{Lower: bin.Lower, Upper: bin.Upper, Count: bin.Count}
		}),
		Rules: convertAll(chart.Settings.Rules, func(rule spc.Rule) int { return int(rule) }),
		RuleViolations: convertAll(chart.Violations, func(violation spc.Violation) openapi.RuleViolation {
			return openapi.RuleViolation{
				Rule: int(violation.Rule), StartIndex: violation.StartIndex, PointIndex: violation.Index,
				RecordID: chart.Series[violation.Index].RecordID, IsUpward: violation.IsUpward,
			}
		}),
		Capability:     toCapability(chart.Capability),
		AllowedActions: convertAll(chart.AllowedActions, convertEnum[openapi.ControlChartAction]),
	}
	if response.SubgroupSize > 1 {
		response.ChartType = openapi.ControlChartTypeXbarR
	}
	if chart.Project != nil {
		response.ProjectTitle = &chart.Project.Title
	}
	if chart.Process != nil {
		limits, rangeLimits := chart.Process.ComputeLimits(), chart.Process.ComputeRangeLimits()
		response.CenterLine, response.LowerControlLimit, response.UpperControlLimit = &limits.Center, &limits.Lower, &limits.Upper
		response.RangeChart = &openapi.ControlChartRangeLimits{CenterLine: rangeLimits.Center, LowerControlLimit: rangeLimits.Lower, UpperControlLimit: rangeLimits.Upper}
	}
	if baseline := chart.Settings.Baseline; baseline != nil {
		response.Baseline = &openapi.ControlChartBaseline{
			ReadingCount: baseline.ReadingCount, From: baseline.From, To: baseline.To,
			FixedBy: toUserSummary(*chart.BaselineAuthor), FixedAt: baseline.FixedAt,
		}
	}
	return response
}

func toControlChartPoints(chart controlchart.Chart) []openapi.ControlChartPoint {
	points := convertAll(chart.Series, func(point controlchart.Point) openapi.ControlChartPoint {
		return openapi.ControlChartPoint{
			RecordID: point.RecordID, EnteredAt: point.EnteredAt, Lot: point.Lot, TemplateVersion: point.TemplateVersion,
			Value: point.Value, Readings: point.Readings, OutOfSpec: point.IsOutOfSpec, ViolatedRules: []int{},
		}
	})
	pointsWithRange := points[len(points)-len(chart.Ranges):]
	for index, pointRange := range chart.Ranges {
		pointsWithRange[index].Range = &pointRange
		pointsWithRange[index].IsRangeOutOfControl = !chart.Process.ComputeRangeLimits().Contains(pointRange)
	}
	for _, violation := range chart.Violations {
		points[violation.Index].ViolatedRules = append(points[violation.Index].ViolatedRules, int(violation.Rule))
	}
	return points
}

func toControlChartField(field controlchart.Field) openapi.ControlChartField {
	return openapi.ControlChartField{Key: field.Key, Label: field.Label, Unit: field.Unit}
}

func toCapability(capability spc.Capability) openapi.Capability {
	return openapi.Capability{
		ReadingCount:  capability.ReadingCount,
		IsPreliminary: capability.IsPreliminary,
		Mean:          capability.Mean,
		SigmaWithin:   capability.SigmaWithin,
		SigmaOverall:  capability.SigmaOverall,
		Cp:            capability.Within.Potential,
		Cpk:           capability.Within.Actual,
		Pp:            capability.Overall.Potential,
		Ppk:           capability.Overall.Actual,
	}
}
