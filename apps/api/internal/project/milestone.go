package project

import (
	"context"
	"fmt"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

// MilestoneView is a milestone with its derived values.
type MilestoneView struct {
	model.Milestone
	NodeCount      int      `gorm:"->"`
	DoneNodeCount  int      `gorm:"->"`
	IsDone         bool     `gorm:"-"`
	IsOverdue      bool     `gorm:"-"`
	AllowedActions []Action `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (MilestoneView) TableName() string { return "milestones" }

// MilestoneInput describes a new milestone.
type MilestoneInput struct {
	ID      *uuid.UUID
	Title   string
	DueDate civil.Date
}

// MilestonePatch holds the fields of a milestone to change.
type MilestonePatch struct {
	Version int
	Title   *string
	DueDate *civil.Date
}

var milestoneKeyset = database.Keyset[MilestoneView, civil.Date]{
	Column:      "milestones.due_date",
	GetPosition: func(view MilestoneView) (civil.Date, uuid.UUID) { return view.DueDate, view.ID },
}

// ListMilestones returns a project's milestones by due date.
func (s *Service) ListMilestones(ctx context.Context, actor policy.Actor, projectID uuid.UUID, request database.PageRequest) (database.Page[MilestoneView], error) {
	db := s.DB.WithContext(ctx)
	project, err := findProject(db, actor, projectID)
	if err != nil {
		return database.Page[MilestoneView]{}, err
	}
	page, err := milestoneKeyset.FindPage(selectMilestones(db).Where("project_id = ?", projectID), request)
	for index := range page.Items {
		page.Items[index].deriveProgress(s.getToday(actor))
		page.Items[index].AllowedActions = listMilestoneActions(actor, project)
	}
	return page, err
}

// GetMilestone returns a milestone of a project that the actor may view.
func (s *Service) GetMilestone(ctx context.Context, actor policy.Actor, id uuid.UUID) (MilestoneView, error) {
	db := s.DB.WithContext(ctx)
	view, err := database.FindByID[MilestoneView](selectMilestones(db), id)
	if err != nil {
		return MilestoneView{}, err
	}
	project, err := findProject(db, actor, view.ProjectID)
	if err != nil {
		return MilestoneView{}, err
	}
	view.deriveProgress(s.getToday(actor))
	view.AllowedActions = listMilestoneActions(actor, project)
	return view, nil
}

// CreateMilestone stores a milestone. isCreated is false when input.ID was stored before.
func (s *Service) CreateMilestone(ctx context.Context, actor policy.Actor, projectID uuid.UUID, input MilestoneInput) (view MilestoneView, isCreated bool, err error) {
	milestone := model.Milestone{
		Entity: model.NewEntity(actor.OrgID, input.ID), ProjectID: projectID, Title: strings.TrimSpace(input.Title), DueDate: input.DueDate,
	}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if _, err := findManagedProject(tx, actor, projectID); err != nil {
			return err
		}
		isCreated, err = database.InsertOnce(tx, &milestone, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordAddition(tx, actor, buildProjectRef(projectID), "milestone", milestone.Title)
	})
	if err != nil {
		return MilestoneView{}, false, err
	}
	view, err = s.GetMilestone(ctx, actor, milestone.ID)
	return view, isCreated, err
}

// UpdateMilestone renames or moves a milestone.
func (s *Service) UpdateMilestone(ctx context.Context, actor policy.Actor, id uuid.UUID, input MilestonePatch) (MilestoneView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		milestone, err := findManagedMilestone(tx, actor, id)
		if err != nil {
			return err
		}
		if milestone.Version != input.Version {
			return apperror.ErrVersionConflict
		}
		updated := milestone
		patch.ApplyText(&updated.Title, input.Title)
		patch.Apply(&updated.DueDate, input.DueDate)
		// The comment tells the project's history which milestone an entry is about.
		revision := audit.Revision{
			Ref: buildProjectRef(milestone.ProjectID), ExpectedVersion: input.Version, FieldPrefix: "milestone.", Comment: &updated.Title,
		}
		return audit.Update(tx, actor, milestone, updated, revision)
	})
	if err != nil {
		return MilestoneView{}, err
	}
	return s.GetMilestone(ctx, actor, id)
}

// DeleteMilestone deletes a milestone. Its nodes stay in the project without one.
func (s *Service) DeleteMilestone(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		milestone, err := findManagedMilestone(tx, actor, id)
		if err != nil {
			return err
		}
		err = tx.Model(&model.Node{}).Where("milestone_id = ?", id).
			Updates(map[string]any{"milestone_id": nil, "version": gorm.Expr("version + 1")}).Error
		if err != nil {
			return fmt.Errorf("detach nodes of milestone %s: %w", id, err)
		}
		if err := tx.Delete(&milestone).Error; err != nil {
			return fmt.Errorf("delete milestone %s: %w", id, err)
		}
		return audit.RecordRemoval(tx, actor, buildProjectRef(milestone.ProjectID), "milestone", milestone.Title)
	})
}

func (view *MilestoneView) deriveProgress(today civil.Date) {
	view.IsDone = isComplete(view.DoneNodeCount, view.NodeCount)
	view.IsOverdue = !view.IsDone && view.DueDate.Before(today)
}

func selectMilestones(db *gorm.DB) *gorm.DB {
	return db.Table("milestones").Select(`milestones.*,
		(SELECT count(*) FROM nodes WHERE milestone_id = milestones.id) AS node_count,
		(SELECT count(*) FROM nodes WHERE milestone_id = milestones.id AND state = 'done') AS done_node_count`)
}

// findNextMilestones returns the earliest unfinished milestone of each project that has one.
func findNextMilestones(db *gorm.DB, projectIDs []uuid.UUID, today civil.Date) (map[uuid.UUID]*MilestoneView, error) {
	var views []MilestoneView
	if err := selectMilestones(db).Where("project_id IN ?", projectIDs).Order("due_date, id").Find(&views).Error; err != nil {
		return nil, fmt.Errorf("find next milestones: %w", err)
	}
	viewsByProjectID := map[uuid.UUID]*MilestoneView{}
	for _, view := range views {
		view.deriveProgress(today)
		if !view.IsDone && viewsByProjectID[view.ProjectID] == nil {
			viewsByProjectID[view.ProjectID] = &view
		}
	}
	return viewsByProjectID, nil
}

func findManagedMilestone(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Milestone, error) {
	milestone, err := database.FindByID[model.Milestone](tx, id)
	if err != nil {
		return milestone, err
	}
	_, err = findManagedProject(tx, actor, milestone.ProjectID)
	return milestone, err
}
