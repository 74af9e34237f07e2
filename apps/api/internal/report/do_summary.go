package report

import (
	"context"
	"fmt"

	"rondel/internal/period"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// DoSummary holds the figures of the Do tab. Each counts what the actor may view. The indicator
// counts refer to the month PeriodKey or, for a quarterly indicator, to the previous quarter.
type DoSummary struct {
	TodayRecordCount, AwaitingReviewCount                     int
	BoardCount, ChangeUnderReviewCount, OpenOrderCount        int
	IndicatorCount, ReportedIndicatorCount, MetIndicatorCount int
	PeriodKey                                                 string
}

// GetDoSummary returns the figures of the Do tab.
func (s *Service) GetDoSummary(ctx context.Context, actor policy.Actor) (DoSummary, error) {
	db := s.DB.WithContext(ctx)
	today := actor.ToLocalDate(s.Now())
	monthKey := period.FromDate(period.Month, today).Add(-1).String()
	quarterKey := period.FromDate(period.Quarter, today).Add(-1).String()
	indicatorCounts := db.Table("indicators").Scopes(visibility.FilterIndicators(actor)).
		Select("count(*) AS indicator_count, count(actuals.id) AS reported_indicator_count, count(*) FILTER (WHERE actuals.is_target_met) AS met_indicator_count").
		Joins(`LEFT JOIN indicator_actuals actuals ON actuals.indicator_id = indicators.id AND actuals.replaced_at IS NULL
			AND actuals.period_key = CASE indicators.period WHEN 'month' THEN ? ELSE ? END`, monthKey, quarterKey)

	var summary DoSummary
	err := db.Raw(`
		SELECT indicator_counts.*,
			(SELECT coalesce(sum(record_count), 0) FROM quality_record_counts WHERE org_id = @orgID AND interval_start >= @midnight) AS today_record_count,
			(SELECT count(*) FROM quality_records WHERE org_id = @orgID AND `+awaitingReviewCondition+`) AS awaiting_review_count,
			(SELECT count(*) FROM boards WHERE org_id = @orgID) AS board_count,
			(SELECT count(*) FROM changes WHERE org_id = @orgID AND state = 'under_review') AS change_under_review_count,
			(SELECT count(*) FROM sales_orders WHERE org_id = @orgID AND status = 'open') AS open_order_count
		FROM (@indicatorCounts) indicator_counts`,
		map[string]any{"orgID": actor.OrgID, "midnight": today.In(actor.Location), "indicatorCounts": indicatorCounts}).Find(&summary).Error
	if err != nil {
		return DoSummary{}, fmt.Errorf("compute Do summary: %w", err)
	}
	summary.PeriodKey = monthKey
	return summary, nil
}
