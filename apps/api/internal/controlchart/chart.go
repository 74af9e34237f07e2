package controlchart

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/spc"
)

// Chart is the analysis of one number field.
type Chart struct {
	subject
	Series Series
	// Ranges belong to the last len(Ranges) points of Series.
	Ranges []float64
	// Process is nil when there is no baseline and too few readings to estimate it.
	Process        *spc.Process
	Violations     []spc.Violation
	Histogram      []spc.Bin
	Capability     spc.Capability
	BaselineAuthor *model.UserSummary
	AllowedActions []policy.ControlChartAction
}

// GetChart returns the chart of a number field. Capability always describes the shown points; a
// baseline fixes only the control limits.
func (s *Service) GetChart(ctx context.Context, actor policy.Actor, outputID uuid.UUID, fieldKey *string, window Window) (Chart, error) {
	if err := window.validate(); err != nil {
		return Chart{}, err
	}
	db := s.DB.WithContext(ctx)
	found, err := findSubject(db, actor, outputID, fieldKey)
	if err != nil {
		return Chart{}, err
	}
	allSeries, err := LoadSeries(db, window, found.Field)
	if err != nil {
		return Chart{}, err
	}
	subgroups := allSeries[0].GetSubgroups()
	chart := Chart{
		subject:    found,
		Series:     allSeries[0],
		Ranges:     spc.ComputeRanges(subgroups),
		Histogram:  spc.BuildHistogram(slices.Concat(subgroups...)),
		Capability: spc.ComputeCapability(subgroups, found.Field.GetSpecification()),
	}
	chart.Process, chart.Violations = analyzeSeries(found.Field, found.Settings, chart.Series)
	hasVariation := len(chart.Series) >= minBaselinePointCount && slices.Max(chart.Ranges) > 0
	chart.AllowedActions = policy.ListControlChartActions(actor, found.Output, found.Project, found.Settings, hasVariation)
	if baseline := found.Settings.Baseline; baseline != nil {
		author, err := database.FindByID[model.UserSummary](db, baseline.FixedBy)
		if err != nil {
			return Chart{}, err
		}
		chart.BaselineAuthor = &author
	}
	return chart, nil
}

func (window Window) validate() error {
	if window.From != nil && window.To != nil && window.To.Before(*window.From) {
		return apperror.NewInvalidField("to", "Choose an end that is not before the start.")
	}
	return nil
}
