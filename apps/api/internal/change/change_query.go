package change

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/changefilter"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// View is a change with the values derived for one actor.
type View struct {
	model.Change
	DepartmentName string                `gorm:"->"`
	IsYourTurn     bool                  `gorm:"-"`
	WaitingFor     []model.UserSummary   `gorm:"-"`
	AllowedActions []policy.ChangeAction `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (View) TableName() string { return "changes" }

// Detail is a change with its checklist.
type Detail struct {
	View
	Checklist     []model.ChangeChecklistItem
	BlockedReason *string
}

var changeKeyset = database.Keyset[View, int32]{
	Column:       "changes.number",
	IsDescending: true,
	GetPosition:  func(change View) (int32, uuid.UUID) { return int32(change.Number), change.ID },
}

// ListChanges returns the organisation's changes, newest first.
func (s *Service) ListChanges(ctx context.Context, actor policy.Actor, filter changefilter.Filter, request database.PageRequest) (database.Page[View], error) {
	db := s.DB.WithContext(ctx)
	page, err := changeKeyset.FindPage(selectViews(db).Scopes(filter.BuildScope(actor)), request)
	if err != nil {
		return page, err
	}
	candidates, err := findApproverCandidates(db, actor.OrgID)
	for index := range page.Items {
		deriveValues(actor, &page.Items[index], candidates)
	}
	return page, err
}

// CountUnderReview returns how many of the organisation's changes await a decision.
func (s *Service) CountUnderReview(ctx context.Context, actor policy.Actor) (int, error) {
	var changeCount int64
	err := s.DB.WithContext(ctx).Model(&model.Change{}).Scopes(database.InOrganisation(actor.OrgID)).
		Where("state = ?", model.ChangeUnderReview).Count(&changeCount).Error
	if err != nil {
		return 0, fmt.Errorf("count changes under review: %w", err)
	}
	return int(changeCount), nil
}

// GetChange returns one change.
func (s *Service) GetChange(ctx context.Context, actor policy.Actor, id uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	view, err := database.FindByID[View](selectViews(db).Joins("Decider").Scopes(database.InOrganisation(actor.OrgID)), id)
	if err != nil {
		return Detail{}, err
	}
	candidates, err := findApproverCandidates(db, actor.OrgID)
	if err != nil {
		return Detail{}, err
	}
	deriveValues(actor, &view, candidates)
	checklist, err := findChecklist(db, id)
	detail := Detail{View: view, Checklist: checklist}
	if view.State == model.ChangeImplemented {
		detail.BlockedReason = findClosingBlocker(checklist)
	}
	if view.State == model.ChangeUnderReview && len(view.WaitingFor) == 0 {
		detail.BlockedReason = new("Nobody can approve this. Ask your administrator to appoint a department head or a manager.")
	}
	return detail, err
}

func deriveValues(actor policy.Actor, view *View, candidates []approver) {
	approvers := selectApprovers(candidates, view.Change)
	view.AllowedActions = policy.ListChangeActions(actor, view.Change, hasOtherApprover(approvers, view.Change))
	switch {
	case view.State == model.ChangeUnderReview:
		view.WaitingFor = approvers
	case view.State != model.ChangeClosed && view.Author.Active:
		view.WaitingFor = []model.UserSummary{*view.Author}
	}
	view.IsYourTurn = slices.ContainsFunc(view.WaitingFor, func(user model.UserSummary) bool { return user.ID == actor.UserID })
}

func selectViews(db *gorm.DB) *gorm.DB {
	return db.Joins("Author").
		Select("changes.*, (SELECT name FROM departments WHERE id = changes.department_id) AS department_name")
}
