package report

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/controlchart"
	"rondel/internal/database"
	"rondel/internal/policy"
)

const (
	defaultOverviewDayCount    = 30
	defaultViolatingFieldLimit = 10
	maxParetoLength            = 10
)

// OverviewRequest selects the last DayCount days, today included. A nil DepartmentID selects every
// department, and a count or limit of 0 is the default.
type OverviewRequest struct {
	DepartmentID                  *uuid.UUID
	DayCount, ViolatingFieldLimit int
}

// QualityOverview holds the figures of the Check/Act tab.
type QualityOverview struct {
	Yield
	// Days has one element per local day, oldest first.
	Days   []DailyYield
	Pareto []ParetoItem
	// AwaitingReview is not limited to the period.
	AwaitingReview  PendingActionPage
	ViolatingFields []controlchart.ViolatingFieldView
	// ViolatingFieldCount includes the fields that ViolatingFields omits.
	ViolatingFieldCount int
}

// Yield counts records that are not voided.
type Yield struct {
	RecordCount, OutOfSpecCount int
}

// DailyYield is the yield of one day.
type DailyYield struct {
	Date civil.Date
	Yield
}

// ParetoItem counts the records in which one field is out of spec. CumulativePercent includes the
// items before it, and is relative to all fields, listed or not.
type ParetoItem struct {
	OutputID          uuid.UUID
	OutputTitle       string
	FieldKey          string
	FieldLabel        string
	HasControlChart   bool
	OutOfSpecCount    int
	CumulativePercent float64
}

// ComputeFirstPassPercent returns the share of records in spec, or nil without records.
func (yield Yield) ComputeFirstPassPercent() *float64 {
	return ComputePercent(yield.RecordCount-yield.OutOfSpecCount, yield.RecordCount)
}

// GetQualityOverview returns the figures of the Check/Act tab.
func (s *Service) GetQualityOverview(ctx context.Context, actor policy.Actor, request OverviewRequest) (overview QualityOverview, err error) {
	db := s.DB.WithContext(ctx)
	dayCount := cmp.Or(request.DayCount, defaultOverviewDayCount)
	firstDate := actor.ToLocalDate(s.Now()).AddDays(1 - dayCount)
	since := firstDate.In(actor.Location)
	inDepartment := database.FilterEqual("department_id", request.DepartmentID)

	if overview.Days, err = listDailyYields(db, actor, inDepartment, firstDate, dayCount); err != nil {
		return overview, err
	}
	for _, day := range overview.Days {
		overview.RecordCount += day.RecordCount
		overview.OutOfSpecCount += day.OutOfSpecCount
	}
	if overview.Pareto, err = listParetoItems(db, actor, inDepartment, since); err != nil {
		return overview, err
	}
	awaitingReview := selectRecordsAwaitingReview(db, actor).Scopes(inDepartment)
	if overview.AwaitingReview, err = findPendingActions(db, awaitingReview, database.PageRequest{Limit: new(previewLength)}); err != nil {
		return overview, err
	}
	overview.ViolatingFields, err = controlchart.ListViolatingFields(db, actor.OrgID, request.DepartmentID, since, cmp.Or(request.ViolatingFieldLimit, defaultViolatingFieldLimit))
	if len(overview.ViolatingFields) > 0 {
		overview.ViolatingFieldCount = overview.ViolatingFields[0].TotalCount
	}
	return overview, err
}

// listDailyYields reads the trigger-maintained counts, so its cost depends on dayCount and not on
// the number of records.
func listDailyYields(db *gorm.DB, actor policy.Actor, inDepartment database.Scope, firstDate civil.Date, dayCount int) ([]DailyYield, error) {
	midnights := make([]string, dayCount+1)
	for index := range midnights {
		midnights[index] = firstDate.AddDays(index).In(actor.Location).Format(time.RFC3339)
	}
	sums := db.Table("quality_record_counts").
		Select("coalesce(sum(record_count), 0) AS record_count, coalesce(sum(out_of_spec_count), 0) AS out_of_spec_count").
		Scopes(database.InOrganisation(actor.OrgID), inDepartment).Where("interval_start >= day_start AND interval_start < day_end")
	var yields []Yield
	err := db.Raw(`
		SELECT sums.* FROM unnest(CAST(string_to_array(?, ',') AS timestamptz[]), CAST(string_to_array(?, ',') AS timestamptz[])) days(day_start, day_end)
		CROSS JOIN LATERAL (?) sums ORDER BY day_start`,
		strings.Join(midnights[:dayCount], ","), strings.Join(midnights[1:], ","), sums).Find(&yields).Error
	if err != nil {
		return nil, fmt.Errorf("sum record counts since %s: %w", firstDate, err)
	}
	days := make([]DailyYield, len(yields))
	for index, yield := range yields {
		days[index] = DailyYield{Date: firstDate.AddDays(index), Yield: yield}
	}
	return days, nil
}

func listParetoItems(db *gorm.DB, actor policy.Actor, inDepartment database.Scope, since time.Time) ([]ParetoItem, error) {
	// Grouping first expands each distinct array of keys once, instead of once per record.
	keyCounts := db.Table("quality_records").Select("output_id, jsonb_array_elements_text(out_of_spec_keys) AS field_key, count(*) AS record_count").
		Scopes(database.InOrganisation(actor.OrgID), inDepartment).
		Where("out_of_spec AND voided_at IS NULL AND entered_at >= ?", since).Group("output_id, out_of_spec_keys")
	counts := db.Table("(?) key_counts", keyCounts).
		Select("output_id, field_key, CAST(sum(record_count) AS integer) AS out_of_spec_count").Group("output_id, field_key")
	var items []ParetoItem
	err := db.Raw(`
		SELECT ranked.*, outputs.title AS output_title,
			100.0 * sum(out_of_spec_count) OVER (ORDER BY out_of_spec_count DESC, output_id, field_key) / total_count AS cumulative_percent,
			field ->> 'label' AS field_label, field ->> 'type' = 'number' AS has_control_chart
		FROM (
			SELECT *, sum(out_of_spec_count) OVER () AS total_count FROM (?) counts
			ORDER BY out_of_spec_count DESC, output_id, field_key LIMIT ?
		) ranked
		JOIN outputs ON outputs.id = ranked.output_id
		CROSS JOIN LATERAL (
			SELECT field FROM template_versions, jsonb_array_elements(fields) field
			WHERE output_id = ranked.output_id AND field ->> 'key' = ranked.field_key ORDER BY number DESC LIMIT 1
		) definition
		ORDER BY cumulative_percent`, counts, maxParetoLength).Find(&items).Error
	if err != nil {
		return nil, fmt.Errorf("rank out-of-spec fields since %s: %w", since, err)
	}
	return items, nil
}
