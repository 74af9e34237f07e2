package report

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/controlchart"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/policy"
	"rondel/internal/spc"
)

const (
	effectPointCount  = controlchart.DefaultPointCount
	effectPeriodCount = 6
)

// compareRecordSource resolves a nil fieldKey to the record's first out-of-spec field.
func compareRecordSource(db *gorm.DB, recordID uuid.UUID, fieldKey *string, sides split) (*Comparison, error) {
	record, err := database.FindByID[model.QualityRecord](db, recordID)
	if err != nil {
		return nil, err
	}
	if fieldKey == nil && len(record.OutOfSpecKeys) > 0 {
		fieldKey = &record.OutOfSpecKeys[0]
	}
	return compareTemplate(db, record.OutputID, fieldKey, sides)
}

// compareTemplate compares the readings of a number field, the verdicts of another field's values, or
// without a field the verdicts of the template's records.
func compareTemplate(db *gorm.DB, outputID uuid.UUID, fieldKey *string, sides split) (*Comparison, error) {
	fields, err := controlchart.ListFields(db, outputID)
	if err != nil {
		return nil, err
	}
	fieldIndex := slices.IndexFunc(fields, func(field controlchart.Field) bool { return fieldKey != nil && field.Key == *fieldKey })
	if fieldIndex >= 0 && fields[fieldIndex].Type == model.FieldNumber {
		return compareNumberField(db, fields[fieldIndex], sides)
	}
	comparison := &Comparison{Metric: MetricPassPercent, Direction: model.DirectionHigher}
	records := db.Table("quality_records").Where("output_id = ? AND voided_at IS NULL", outputID)
	isPassing := gorm.Expr("NOT out_of_spec")
	if fieldIndex >= 0 {
		records = records.Where("jsonb_exists(field_values, ?)", *fieldKey)
		comparison.Label, isPassing = fields[fieldIndex].Label, gorm.Expr("NOT jsonb_exists(out_of_spec_keys, ?)", *fieldKey)
	} else {
		output, err := database.FindByID[model.Output](db, outputID)
		if err != nil {
			return nil, err
		}
		comparison.Label = output.Title
	}
	points := records.Select("id AS record_id, entered_at, ? AS is_passing, CAST(? AS integer) AS value", isPassing, isPassing).Session(&gorm.Session{})
	return comparison, comparison.loadSamples(sides, func(bounds interval) (EffectSample, error) { return findSample(points, bounds) })
}

// compareNumberField falls back from Ppk to the pass percentage when the readings give no Ppk.
func compareNumberField(db *gorm.DB, field controlchart.Field, sides split) (*Comparison, error) {
	comparison := &Comparison{Label: field.Label, Unit: field.Unit, Metric: MetricPpk, Direction: model.DirectionHigher, Specification: field.GetSpecification()}
	return comparison, comparison.loadSamples(sides, func(bounds interval) (EffectSample, error) {
		allSeries, err := controlchart.LoadSeries(db, controlchart.Window{From: bounds.from, To: bounds.to, PointCount: effectPointCount}, field)
		if err != nil {
			return EffectSample{}, err
		}
		sample := EffectSample{Capability: new(spc.ComputeCapability(allSeries[0].GetSubgroups(), comparison.Specification))}
		for _, point := range allSeries[0] {
			sample.Points = append(sample.Points, EffectPoint{EnteredAt: point.EnteredAt, Value: point.Value, IsPassing: !point.IsOutOfSpec, RecordID: &point.RecordID})
		}
		if len(sample.Points) > 0 && sample.Capability.Overall.Actual == nil {
			comparison.Metric = MetricPassPercent
		}
		return sample, nil
	})
}

func compareBoard(db *gorm.DB, boardID uuid.UUID, sides split) (*Comparison, error) {
	board, err := database.FindByID[model.Board](db, boardID)
	if err != nil {
		return nil, err
	}
	comparison := &Comparison{Label: board.Name, Unit: &board.Unit, Metric: MetricMean, Direction: board.Direction}
	return comparison, comparison.loadSamples(sides, func(bounds interval) (EffectSample, error) {
		return findSample(db.Table("board_values").Select("entered_at, value, status = 'green' AS is_passing").Where("board_id = ?", boardID), bounds)
	})
}

// compareIndicator divides actuals by period, because an actual is often entered weeks later. The
// period of the correction itself counts as after only when its actual was entered afterwards.
func compareIndicator(db *gorm.DB, actor policy.Actor, indicatorID uuid.UUID, sides split) (*Comparison, error) {
	indicator, err := database.FindByID[model.Indicator](db, indicatorID)
	if err != nil {
		return nil, err
	}
	query := db.Table("indicator_actuals").Select("entered_at, value, is_target_met AS is_passing, period_key").
		Where("indicator_id = ?", indicatorID).Order("period_key")
	if sides.closedAt == nil {
		query = query.Where("replaced_at IS NULL")
	} else {
		query = query.Where("received_at <= ? AND (replaced_at IS NULL OR replaced_at > ?)", sides.closedAt, sides.closedAt)
	}
	var points []EffectPoint
	if err := query.Find(&points).Error; err != nil {
		return nil, fmt.Errorf("find actuals of indicator %s: %w", indicatorID, err)
	}
	beforeCount := len(points)
	if sides.correctedAt != nil {
		correctionKey := period.FromDate(period.Kind(indicator.Period), actor.ToLocalDate(*sides.correctedAt)).String()
		isAfter := func(point EffectPoint) bool {
			return *point.PeriodKey >= correctionKey && point.EnteredAt.After(*sides.correctedAt)
		}
		if index := slices.IndexFunc(points, isAfter); index >= 0 {
			beforeCount = index
		}
	}
	return &Comparison{
		Label: indicator.Name, Unit: &indicator.Unit, Metric: MetricMean, Direction: indicator.Direction, Target: new(indicator.Target.InexactFloat64()),
		Before: EffectSample{Points: points[max(0, beforeCount-effectPeriodCount):beforeCount]},
		After:  EffectSample{Points: points[max(beforeCount, len(points)-effectPeriodCount):]},
	}, nil
}

func findSample(query *gorm.DB, bounds interval) (EffectSample, error) {
	var points []EffectPoint
	if err := query.Scopes(bounds.filterEntries).Order("entered_at DESC, id DESC").Limit(effectPointCount).Find(&points).Error; err != nil {
		return EffectSample{}, fmt.Errorf("find effect points in %s: %w", query.Statement.Table, err)
	}
	slices.Reverse(points)
	return EffectSample{Points: points}, nil
}

func (bounds interval) filterEntries(db *gorm.DB) *gorm.DB {
	if bounds.from != nil {
		db = db.Where("entered_at >= ?", *bounds.from)
	}
	if bounds.to != nil {
		db = db.Where("entered_at <= ?", *bounds.to)
	}
	return db
}
