package qualityrecord

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/recordfilter"
)

// RecordContext holds what a record shows from other tables.
type RecordContext struct {
	OutputTitle            string
	CurrentTemplateVersion int
	// IsTemplateOffered tells whether the template is in the entry list.
	IsTemplateOffered bool
	// Fields belong to the version that the record was entered on.
	Fields []model.TemplateField `gorm:"serializer:json"`
	// NewerFields belong to the version that was current on receipt, when that was a later one.
	NewerFields         []model.TemplateField `gorm:"serializer:json"`
	DepartmentName      string
	ProjectTitle        *string
	ProjectOwnerID      *uuid.UUID
	ProjectDepartmentID *uuid.UUID
	MaterialCode        *string
	MaterialName        *string
}

// contextColumns fills a RecordContext from a query on outputs and the tables that it names.
const contextColumns = `outputs.title AS output_title, outputs.template_version AS current_template_version,
	NOT outputs.archived AND outputs.deleted_at IS NULL AND ` + currentFieldsQuery + ` <> '[]' AS is_template_offered,
	entered_version.fields, newer_version.fields AS newer_fields, departments.name AS department_name,
	projects.title AS project_title, projects.owner_id AS project_owner_id, projects.department_id AS project_department_id,
	materials.code AS material_code, materials.name AS material_name`

const recordJoins = `JOIN outputs ON outputs.id = quality_records.output_id
	JOIN departments ON departments.id = quality_records.department_id
	JOIN template_versions entered_version
		ON (entered_version.output_id, entered_version.number) = (outputs.id, quality_records.template_version)
	LEFT JOIN template_versions newer_version
		ON (newer_version.output_id, newer_version.number) = (outputs.id, quality_records.failed_template_version)
	LEFT JOIN projects ON projects.id = outputs.project_id
	LEFT JOIN materials ON materials.id = quality_records.material_id`

// getProject returns as much of the template's project as the policies read, or nil once deleted.
func (c RecordContext) getProject() *model.Project {
	if c.ProjectOwnerID == nil {
		return nil
	}
	return &model.Project{OwnerID: *c.ProjectOwnerID, DepartmentID: *c.ProjectDepartmentID}
}

// RecordView is a record with its context and derived values.
type RecordView struct {
	model.QualityRecord
	RecordContext
	Author   *model.UserSummary `gorm:"foreignKey:EnteredBy"`
	Reviewer *model.UserSummary `gorm:"foreignKey:ReviewedBy"`
	Voider   *model.UserSummary `gorm:"foreignKey:VoidedBy"`

	Headline          string                `gorm:"-"`
	FailedNewerFields []model.TemplateField `gorm:"-"`
	AllowedActions    []policy.RecordAction `gorm:"-"`
	WaitingFor        []model.UserSummary   `gorm:"-"`
	IsYourTurn        bool                  `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (RecordView) TableName() string { return "quality_records" }

func (view *RecordView) fillDerivedValues(actor policy.Actor) {
	view.FailedNewerFields = listFailedFields(view.NewerFields, view.FieldValues)
	failedFields := append(listFailedFields(view.Fields, view.FieldValues), view.FailedNewerFields...)
	view.Headline = buildHeadline(view.Fields, failedFields, view.FieldValues)
	view.AllowedActions = policy.ListRecordActions(actor, view.QualityRecord, view.getProject(), view.IsTemplateOffered)
}

// fillWaitingFor names the reviewers of each record that awaits review. A manager may review any
// record, but it is their turn only while its department has no active head.
func fillWaitingFor(db *gorm.DB, actor policy.Actor, views ...*RecordView) error {
	var awaitingViews []*RecordView
	var departmentIDs []uuid.UUID
	for _, view := range views {
		if view.IsAwaitingReview() {
			awaitingViews, departmentIDs = append(awaitingViews, view), append(departmentIDs, view.DepartmentID)
		}
	}
	if len(awaitingViews) == 0 {
		return nil
	}
	reviewers, err := findReviewers(db, actor.OrgID, departmentIDs...)
	for _, view := range awaitingViews {
		view.WaitingFor = reviewers[view.DepartmentID]
		isReviewer := slices.ContainsFunc(view.WaitingFor, func(user model.UserSummary) bool { return user.ID == actor.UserID })
		view.IsYourTurn = isReviewer || actor.IsHeadOf(view.DepartmentID)
	}
	return err
}

var recordKeyset = database.Keyset[model.QualityRecord, time.Time]{
	Column:       "quality_records.entered_at",
	IsDescending: true,
	GetPosition:  func(record model.QualityRecord) (time.Time, uuid.UUID) { return record.EnteredAt, record.ID },
}

// ListRecords returns records by capture time, newest first. It selects the page before joining, so
// that a filter with many matches joins only the rows that are returned.
func (s *Service) ListRecords(ctx context.Context, actor policy.Actor, filter recordfilter.Filter, request database.PageRequest) (database.Page[RecordView], error) {
	db := s.DB.WithContext(ctx)
	positions, err := findRecordPositions(db, actor, filter, request)
	if err != nil || len(positions.Items) == 0 {
		return database.Page[RecordView]{}, err
	}
	ids := make([]uuid.UUID, len(positions.Items))
	for index, record := range positions.Items {
		ids[index] = record.ID
	}
	page := database.Page[RecordView]{NextCursor: positions.NextCursor}
	err = selectRecordViews(db, actor).Where("quality_records.id IN ?", ids).
		Order("quality_records.entered_at DESC, quality_records.id DESC").Find(&page.Items).Error
	if err != nil {
		return page, fmt.Errorf("find records of the page: %w", err)
	}
	views := make([]*RecordView, len(page.Items))
	for index := range page.Items {
		views[index] = &page.Items[index]
		views[index].fillDerivedValues(actor)
	}
	return page, fillWaitingFor(db, actor, views...)
}

// findRecordPositions first searches the newest records, where a common text fills the page at once.
func findRecordPositions(db *gorm.DB, actor policy.Actor, filter recordfilter.Filter, request database.PageRequest) (database.Page[model.QualityRecord], error) {
	const positionColumns = "quality_records.id, quality_records.entered_at"
	if !filter.HasSearch() {
		return recordKeyset.FindPage(db.Select(positionColumns).Scopes(filter.BuildScope(actor)), request)
	}
	search, err := filter.PrepareSearch(db, actor)
	if err != nil {
		return database.Page[model.QualityRecord]{}, err
	}
	filter.Query = nil
	records := db.Scopes(filter.BuildScope(actor)).Session(&gorm.Session{})
	page, isFinal, err := recordKeyset.ProbePage(records.Select("id, entered_at, lot, output_id"), "quality_records", search.BuildCondition(db, "quality_records"), request)
	if err != nil || isFinal {
		return page, err
	}
	return recordKeyset.FindBucketedPage(records.Select(positionColumns).Scopes(search.Apply), recordfilter.SearchDayColumn, request)
}

// GetRecord returns one record.
func (s *Service) GetRecord(ctx context.Context, actor policy.Actor, id uuid.UUID) (RecordView, error) {
	db := s.DB.WithContext(ctx)
	view, err := database.FindByID[RecordView](selectRecordViews(db, actor), id)
	if err != nil {
		return view, err
	}
	view.fillDerivedValues(actor)
	err = fillWaitingFor(db, actor, &view)
	return view, err
}

func selectRecordViews(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Scopes(database.InOrganisation(actor.OrgID)).Select("quality_records.*, " + contextColumns).
		Joins(recordJoins).Joins("Author").Joins("Reviewer").Joins("Voider")
}
