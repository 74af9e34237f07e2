// Package recordfilter holds the filter that the record list and its export share.
package recordfilter

import (
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// Filter selects quality records. A nil or false field selects all.
type Filter struct {
	OutputID     *uuid.UUID
	MaterialID   *uuid.UUID
	DepartmentID *uuid.UUID
	// Lot matches the whole lot, ignoring case.
	Lot *string
	// From and To are inclusive dates of capture in the organisation's time zone.
	From, To       *civil.Date
	Verdict        *model.Verdict
	AwaitingReview bool
	// Mine selects the records that the actor entered.
	Mine bool
	// Query matches part of the lot or of the template's title.
	Query *string
}

// The conditions are literals, so that the planner can match them to partial indexes.
const awaitingReviewCondition = `quality_records.review_requested
	AND quality_records.reviewed_at IS NULL AND quality_records.voided_at IS NULL`

var verdictConditions = map[model.Verdict]string{
	model.VerdictInSpec:    "NOT quality_records.out_of_spec AND quality_records.voided_at IS NULL",
	model.VerdictOutOfSpec: "quality_records.out_of_spec AND quality_records.voided_at IS NULL",
	model.VerdictVoided:    "quality_records.voided_at IS NOT NULL",
}

// BuildScope returns the scope of a query on quality_records. It includes the organisation scope.
func (filter Filter) BuildScope(actor policy.Actor) database.Scope {
	return func(db *gorm.DB) *gorm.DB {
		db = database.InOrganisation(actor.OrgID)(db)
		db = database.FilterEqual("quality_records.output_id", filter.OutputID)(db)
		db = database.FilterEqual("quality_records.material_id", filter.MaterialID)(db)
		db = database.FilterEqual("quality_records.department_id", filter.DepartmentID)(db)
		if !isBlank(filter.Lot) {
			db = db.Where("lower(quality_records.lot) = lower(?)", strings.TrimSpace(*filter.Lot))
		}
		if filter.From != nil {
			db = db.Where("quality_records.entered_at >= ?", filter.From.In(actor.Location))
		}
		if filter.To != nil {
			db = db.Where("quality_records.entered_at < ?", filter.To.AddDays(1).In(actor.Location))
		}
		if filter.Verdict != nil {
			db = db.Where(verdictConditions[*filter.Verdict])
		}
		if filter.AwaitingReview {
			db = db.Where(awaitingReviewCondition)
		}
		if filter.Mine {
			db = db.Where("quality_records.entered_by = ?", actor.UserID)
		}
		if filter.HasSearch() {
			search, err := filter.PrepareSearch(db, actor)
			if err != nil {
				_ = db.AddError(err)
				return db
			}
			db = search.Apply(db)
		}
		return db
	}
}

// HasSearch reports whether Query holds text.
func (filter Filter) HasSearch() bool {
	return !isBlank(filter.Query)
}

func isBlank(text *string) bool {
	return text == nil || strings.TrimSpace(*text) == ""
}
