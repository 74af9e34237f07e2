package controlchart

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/spc"
)

const minBaselinePointCount = 2

// BaselineInput selects the points of a baseline: the latest 100 up to To, or with From, the latest
// 500 between the two. ExcludedRecordIDs removes points that have a known special cause.
type BaselineInput struct {
	FieldKey          string
	From, To          *time.Time
	ExcludedRecordIDs []uuid.UUID
}

// FixBaseline fixes the field's control limits, replacing an earlier baseline.
func (s *Service) FixBaseline(ctx context.Context, actor policy.Actor, outputID uuid.UUID, input BaselineInput) (Chart, error) {
	window := Window{From: input.From, To: input.To, PointCount: DefaultPointCount}
	if input.From != nil {
		window.PointCount = maxPointCount
	}
	if err := window.validate(); err != nil {
		return Chart{}, err
	}
	return s.updateSettings(ctx, actor, outputID, input.FieldKey, "baseline", func(tx *gorm.DB, found *subject) error {
		allSeries, err := LoadSeries(tx, window, found.Field)
		if err != nil {
			return err
		}
		series := slices.DeleteFunc(allSeries[0], func(point Point) bool { return slices.Contains(input.ExcludedRecordIDs, point.RecordID) })
		if len(series) < minBaselinePointCount {
			return apperror.Newf(apperror.ValidationFailed, "A baseline needs at least %d points. Choose a longer period.", minBaselinePointCount)
		}
		process := spc.EstimateProcess(series.GetSubgroups())
		if process.MeanRange == 0 {
			return apperror.New(apperror.ValidationFailed, "These readings do not vary, so they give no limits. Choose another period.")
		}
		found.Settings.Baseline = &model.Baseline{
			Mean: process.Mean, MeanRange: process.MeanRange, ReadingCount: len(series) * process.SubgroupSize,
			From: series[0].EnteredAt, To: series[len(series)-1].EnteredAt, FixedBy: actor.UserID, FixedAt: s.Now(),
		}
		limits := process.ComputeLimits()
		summary := fmt.Sprintf("%s, %.10g to %.10g from %d readings", found.Field.Label, limits.Lower, limits.Upper, found.Settings.Baseline.ReadingCount)
		return audit.RecordAddition(tx, actor, found.getRef(), "baseline", summary)
	})
}

// ReleaseBaseline makes the field's control limits follow the shown data again.
func (s *Service) ReleaseBaseline(ctx context.Context, actor policy.Actor, outputID uuid.UUID, fieldKey string) (Chart, error) {
	return s.updateSettings(ctx, actor, outputID, fieldKey, "baseline", func(tx *gorm.DB, found *subject) error {
		if found.Settings.Baseline == nil {
			return nil
		}
		found.Settings.Baseline = nil
		return audit.RecordRemoval(tx, actor, found.getRef(), "baseline", found.Field.Label)
	})
}

// SetRules replaces the Nelson rules that the field's chart applies.
func (s *Service) SetRules(ctx context.Context, actor policy.Actor, outputID uuid.UUID, fieldKey string, rules []spc.Rule) (Chart, error) {
	sortedRules := slices.Clone(rules)
	slices.Sort(sortedRules)
	return s.updateSettings(ctx, actor, outputID, fieldKey, "rules", func(tx *gorm.DB, found *subject) error {
		if slices.Equal(found.Settings.Rules, sortedRules) {
			return nil
		}
		entry := model.AuditEntry{
			Action: model.AuditUpdated, Field: new("chartRules"), Comment: &found.Field.Label,
			Before: new(formatRules(found.Settings.Rules)), After: new(formatRules(sortedRules)),
		}
		found.Settings.Rules = sortedRules
		return audit.Record(tx, actor, found.getRef(), entry)
	})
}

// updateSettings stores only column, so that concurrent changes of rules and baseline both hold.
func (s *Service) updateSettings(ctx context.Context, actor policy.Actor, outputID uuid.UUID, fieldKey, column string, modify func(*gorm.DB, *subject) error) (Chart, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		found, err := findSubject(tx, actor, outputID, &fieldKey)
		if err != nil {
			return err
		}
		if !policy.CanManageOutput(actor, found.Output, found.Project) {
			return apperror.ErrForbidden
		}
		if err := modify(tx, &found); err != nil {
			return err
		}
		onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "output_id"}, {Name: "field_key"}}, DoUpdates: clause.AssignmentColumns([]string{column})}
		if err := tx.Clauses(onConflict).Create(&found.Settings).Error; err != nil {
			return fmt.Errorf("store %s of field %s: %w", column, fieldKey, err)
		}
		return nil
	})
	if err != nil {
		return Chart{}, err
	}
	return s.GetChart(ctx, actor, outputID, &fieldKey, Window{PointCount: DefaultPointCount})
}

func (found subject) getRef() model.Ref {
	return model.Ref{Type: model.RefOutput, ID: found.Output.ID}
}

func formatRules(rules []spc.Rule) string {
	numbers := make([]string, len(rules))
	for index, rule := range rules {
		numbers[index] = strconv.Itoa(int(rule))
	}
	return strings.Join(numbers, ", ")
}
