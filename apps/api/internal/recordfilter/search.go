package recordfilter

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// SearchDayColumn is the start of a record's UTC day in a query that Search.Apply has narrowed.
const SearchDayColumn = "matching_days.day_start"

// Search matches the records whose lot or template title contains a text.
type Search struct {
	text      *string
	outputIDs []uuid.UUID
}

// PrepareSearch reads the templates whose title matches Query. With a subquery instead, the planner
// cannot estimate the matches, and scans every record when there are none.
func (filter Filter) PrepareSearch(db *gorm.DB, actor policy.Actor) (Search, error) {
	search := Search{text: filter.Query}
	err := db.Session(&gorm.Session{NewDB: true}).Model(&model.Output{}).
		Scopes(database.InOrganisation(actor.OrgID), database.Search(filter.Query, "outputs.title")).
		Where("EXISTS (SELECT 1 FROM template_versions WHERE output_id = outputs.id AND fields <> '[]')").
		Pluck("id", &search.outputIDs).Error
	if err != nil {
		return Search{}, fmt.Errorf("search template titles: %w", err)
	}
	return search, nil
}

// BuildCondition returns the condition on the columns lot and output_id of table.
func (search Search) BuildCondition(db *gorm.DB, table string) *gorm.DB {
	condition := database.Search(search.text, table+".lot")(db.Session(&gorm.Session{NewDB: true}))
	if len(search.outputIDs) == 0 {
		return condition
	}
	return condition.Or(table+".output_id IN ?", search.outputIDs)
}

// Apply narrows a query on quality_records. Records have no text index, so it reads only the
// templates and days that have a match in record_lots.
func (search Search) Apply(db *gorm.DB) *gorm.DB {
	matchingDays := db.Session(&gorm.Session{NewDB: true}).Table("record_lots").Distinct("day_start", "output_id").
		Where(search.BuildCondition(db, "record_lots")).Order("day_start DESC")
	return db.Joins(`JOIN (?) matching_days ON matching_days.output_id = quality_records.output_id
		AND quality_records.entered_at >= matching_days.day_start
		AND quality_records.entered_at < matching_days.day_start + interval '24 hours'`, matchingDays).
		Where(search.BuildCondition(db, "quality_records"))
}
