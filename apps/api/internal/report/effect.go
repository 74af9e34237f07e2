package report

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/spc"
	"rondel/internal/visibility"
)

// EffectMetric names the figure that is compared before and after a fix.
type EffectMetric string

// The metrics.
const (
	MetricPpk         EffectMetric = "ppk"
	MetricMean        EffectMetric = "mean"
	MetricPassPercent EffectMetric = "pass_percent"
)

// Effect compares a topic's source before and after its last corrective task.
type Effect struct {
	// CorrectedAt is nil until a corrective task is done; until then all data is in Before.
	CorrectedAt *time.Time
	// Comparison is nil when the topic has no source with data.
	Comparison *Comparison
}

// Comparison holds the data of a source on both sides of the correction.
type Comparison struct {
	Label  string
	Unit   *string
	Metric EffectMetric
	// Direction tells whether a higher or a lower Metric is better.
	Direction     model.Direction
	Specification spc.Specification
	Target        *float64
	Before, After EffectSample
}

// EffectSample holds the points of one side, oldest first.
type EffectSample struct {
	Points []EffectPoint
	// Capability is set for a number field of a template.
	Capability *spc.Capability
}

// EffectPoint is a record, actual or board value. IsPassing means in spec, target met or green.
type EffectPoint struct {
	EnteredAt time.Time
	Value     float64
	IsPassing bool
	RecordID  *uuid.UUID
	PeriodKey *string
}

// interval holds inclusive bounds of entry times. A nil bound is open.
type interval struct {
	from, to *time.Time
}

// split divides the data of a source at correctedAt, and ends it at closedAt. Either may be nil.
type split struct {
	correctedAt, closedAt *time.Time
}

// GetTopicEffect returns the evidence for a topic. A closed topic shows no data entered after it closed.
func (s *Service) GetTopicEffect(ctx context.Context, actor policy.Actor, topicID uuid.UUID) (Effect, error) {
	db := s.DB.WithContext(ctx)
	topic, err := database.FindByID[model.Topic](db.Scopes(visibility.FilterTopics(actor)), topicID)
	if err != nil {
		return Effect{}, err
	}
	var correction struct{ CompletedAt *time.Time }
	err = db.Table("topic_tasks").Select("max(completed_at) AS completed_at").
		Where("topic_id = ? AND type = ? AND done", topicID, model.TaskCorrective).Scan(&correction).Error
	if err != nil {
		return Effect{}, fmt.Errorf("find last corrective task of topic %s: %w", topicID, err)
	}
	effect := Effect{CorrectedAt: correction.CompletedAt}
	if topic.SourceType == nil || topic.SourceID == nil {
		return effect, nil
	}
	sides := split{correctedAt: effect.CorrectedAt, closedAt: topic.ClosedAt}
	switch *topic.SourceType {
	case model.SourceRecord:
		effect.Comparison, err = compareRecordSource(db, *topic.SourceID, topic.SourceKey, sides)
	case model.SourceControlChart:
		effect.Comparison, err = compareTemplate(db, *topic.SourceID, topic.SourceKey, sides)
	case model.SourceIndicator:
		effect.Comparison, err = compareIndicator(db, actor, *topic.SourceID, sides)
	case model.SourceBoard:
		effect.Comparison, err = compareBoard(db, *topic.SourceID, sides)
	}
	if apperror.HasCode(err, apperror.NotFound) {
		return effect, nil
	}
	return effect, err
}

// ComputeMetric returns nil when the sample cannot define the metric.
func (sample EffectSample) ComputeMetric(metric EffectMetric) *float64 {
	if len(sample.Points) == 0 {
		return nil
	}
	if metric == MetricPpk {
		return sample.Capability.Overall.Actual
	}
	values := make([]float64, len(sample.Points))
	passCount := 0
	for index, point := range sample.Points {
		values[index] = point.Value
		if point.IsPassing {
			passCount++
		}
	}
	if metric == MetricMean {
		return new(spc.ComputeMean(values))
	}
	return ComputePercent(passCount, len(values))
}

// IsImproved returns nil unless both sides define the metric.
func (comparison Comparison) IsImproved() *bool {
	before, after := comparison.Before.ComputeMetric(comparison.Metric), comparison.After.ComputeMetric(comparison.Metric)
	if before == nil || after == nil {
		return nil
	}
	if comparison.Direction == model.DirectionLower {
		return new(*after < *before)
	}
	return new(*after > *before)
}

func (comparison *Comparison) loadSamples(sides split, load func(interval) (EffectSample, error)) (err error) {
	if comparison.Before, err = load(interval{to: cmp.Or(sides.correctedAt, sides.closedAt)}); err != nil || sides.correctedAt == nil {
		return err
	}
	// PostgreSQL stores microseconds, so the two intervals are adjacent.
	comparison.After, err = load(interval{from: new(sides.correctedAt.Add(time.Microsecond)), to: sides.closedAt})
	return err
}
