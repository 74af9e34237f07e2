package httpapi

import (
	"context"

	"rondel/internal/openapi"
	"rondel/internal/report"
)

func (s *server) GetTopicEffect(ctx context.Context, request openapi.GetTopicEffectRequestObject) (openapi.GetTopicEffectResponseObject, error) {
	effect, err := s.reports.GetTopicEffect(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTopicEffect200JSONResponse{CorrectedAt: effect.CorrectedAt, Comparison: convertOptional(effect.Comparison, toEffectComparison)}, nil
}

func toEffectComparison(comparison report.Comparison) openapi.EffectComparison {
	return openapi.EffectComparison{
		Label:                   comparison.Label,
		Unit:                    comparison.Unit,
		Metric:                  openapi.EffectMetric(comparison.Metric),
		LowerSpecificationLimit: comparison.Specification.Lower,
		UpperSpecificationLimit: comparison.Specification.Upper,
		Target:                  comparison.Target,
		Before:                  toEffectSample(comparison.Before, comparison.Metric),
		After:                   toEffectSample(comparison.After, comparison.Metric),
		IsImproved:              comparison.IsImproved(),
	}
}

func toEffectSample(sample report.EffectSample, metric report.EffectMetric) openapi.EffectSample {
	return openapi.EffectSample{
		Value:       sample.ComputeMetric(metric),
		Mean:        sample.ComputeMetric(report.MetricMean),
		PassPercent: sample.ComputeMetric(report.MetricPassPercent),
		Capability:  convertOptional(sample.Capability, toCapability),
		Points: convertAll(sample.Points, func(point report.EffectPoint) openapi.EffectPoint {
			return openapi.EffectPoint{EnteredAt: point.EnteredAt, Value: point.Value, IsPassing: point.IsPassing, RecordID: point.RecordID, PeriodKey: point.PeriodKey}
		}),
	}
}
