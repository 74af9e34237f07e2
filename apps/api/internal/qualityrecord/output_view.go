package qualityrecord

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// OutputView is an output with its current fields and derived values.
type OutputView struct {
	model.Output
	Project              *model.Project        `gorm:"foreignKey:ProjectID"`
	Fields               []model.TemplateField `gorm:"->;serializer:json"`
	ReviewDepartmentName string                `gorm:"->"`
	FileID               *uuid.UUID            `gorm:"->"`
	FileName             *string               `gorm:"->"`
	FileCount            int                   `gorm:"->"`
	Reviewers            []model.UserSummary   `gorm:"-"`
	AllowedActions       []policy.OutputAction `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (OutputView) TableName() string { return "outputs" }

// OutputFilter selects outputs. A nil or false field selects all.
type OutputFilter struct {
	ProjectID     *uuid.UUID
	Kind          *model.OutputKind
	Archived      *bool
	TemplatesOnly bool
	Query         *string
}

const (
	currentFieldsQuery = `(SELECT fields FROM template_versions
		WHERE output_id = outputs.id AND number = outputs.template_version)`
	outputFiles = "FROM files WHERE parent_type = 'output' AND parent_id = outputs.id"
	newestFile  = outputFiles + " ORDER BY uploaded_at DESC, id DESC LIMIT 1"

	outputColumns = `outputs.*, ` + currentFieldsQuery + ` AS fields,
		(SELECT name FROM departments WHERE id = outputs.review_department_id) AS review_department_name,
		(SELECT id ` + newestFile + `) AS file_id,
		(SELECT name ` + newestFile + `) AS file_name,
		(SELECT count(*) ` + outputFiles + `) AS file_count`
)

var outputKeyset = database.Keyset[OutputView, string]{
	Column:      "outputs.title",
	GetPosition: func(output OutputView) (string, uuid.UUID) { return output.Title, output.ID },
}

// ListOutputs returns outputs by title. Every role may view the outputs of every project.
func (s *Service) ListOutputs(ctx context.Context, actor policy.Actor, filter OutputFilter, request database.PageRequest) (database.Page[OutputView], error) {
	db := s.DB.WithContext(ctx)
	if filter.ProjectID != nil {
		if _, err := findProject(db, actor, *filter.ProjectID); err != nil {
			return database.Page[OutputView]{}, err
		}
	}
	page, err := findOutputPage(db, actor, filter, request)
	if err != nil || len(page.Items) == 0 {
		return page, err
	}
	return page, completeOutputViews(db, actor, page.Items)
}

// findOutputPage selects the page of a search before joining, because titles that contain a word
// often sort together, far from the first page.
func findOutputPage(db *gorm.DB, actor policy.Actor, filter OutputFilter, request database.PageRequest) (database.Page[OutputView], error) {
	if filter.Query == nil || strings.TrimSpace(*filter.Query) == "" {
		return outputKeyset.FindPage(selectOutputViews(db, actor).Scopes(filter.applyWithoutQuery), request)
	}
	titles := selectOutputs(db, actor).Select("id", "title").Scopes(filter.applyWithoutQuery)
	page, err := outputKeyset.FindMatches(titles, "outputs", database.Search(filter.Query, "outputs.title")(db), request)
	if err != nil || len(page.Items) == 0 {
		return page, err
	}
	ids := make([]uuid.UUID, len(page.Items))
	for index, output := range page.Items {
		ids[index] = output.ID
	}
	if err := selectOutputViews(db, actor).Where("outputs.id IN ?", ids).Order("outputs.title, outputs.id").Find(&page.Items).Error; err != nil {
		return page, fmt.Errorf("find outputs of the page: %w", err)
	}
	return page, nil
}

func (filter OutputFilter) applyWithoutQuery(db *gorm.DB) *gorm.DB {
	db = database.FilterEqual("outputs.project_id", filter.ProjectID)(db)
	db = database.FilterEqual("outputs.kind", filter.Kind)(db)
	db = database.FilterEqual("outputs.archived", filter.Archived)(db)
	if filter.TemplatesOnly {
		db = db.Where(currentFieldsQuery + " <> '[]'")
	}
	return db
}

// GetOutput returns one output.
func (s *Service) GetOutput(ctx context.Context, actor policy.Actor, id uuid.UUID) (OutputView, error) {
	db := s.DB.WithContext(ctx)
	view, err := database.FindByID[OutputView](selectOutputViews(db, actor), id)
	if err != nil {
		return view, err
	}
	views := []OutputView{view}
	err = completeOutputViews(db, actor, views)
	return views[0], err
}

// GetTemplateVersion returns one version of an output's fields. Like records, versions outlive the
// project.
func (s *Service) GetTemplateVersion(ctx context.Context, actor policy.Actor, outputID uuid.UUID, number int) (model.TemplateVersion, error) {
	var versions []model.TemplateVersion
	err := s.DB.WithContext(ctx).Joins("JOIN outputs ON outputs.id = template_versions.output_id").
		Where("outputs.org_id = ? AND output_id = ? AND number = ?", actor.OrgID, outputID, number).Find(&versions).Error
	if err != nil {
		return model.TemplateVersion{}, fmt.Errorf("find version %d of output %s: %w", number, outputID, err)
	}
	if len(versions) == 0 {
		return model.TemplateVersion{}, apperror.ErrNotFound
	}
	return versions[0], nil
}

func selectOutputs(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Scopes(database.InOrganisation(actor.OrgID)).Where("outputs.deleted_at IS NULL AND outputs.project_id IS NOT NULL")
}

func selectOutputViews(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return selectOutputs(db, actor).Joins("Project").Select(outputColumns)
}

func completeOutputViews(db *gorm.DB, actor policy.Actor, views []OutputView) error {
	departmentIDs := make([]uuid.UUID, len(views))
	for index, view := range views {
		departmentIDs[index] = view.ReviewDepartmentID
	}
	reviewers, err := findReviewers(db, actor.OrgID, departmentIDs...)
	if err != nil {
		return err
	}
	for index := range views {
		view := &views[index]
		view.Reviewers = reviewers[view.ReviewDepartmentID]
		view.AllowedActions = policy.ListOutputActions(actor, view.Output, view.Project, len(view.Fields) > 0)
	}
	return nil
}

func findProject(db *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Project, error) {
	return database.FindByID[model.Project](db.Scopes(database.InOrganisation(actor.OrgID)), id)
}
