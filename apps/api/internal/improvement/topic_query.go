package improvement

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/topicfilter"
	"rondel/internal/visibility"
)

// TopicView is a topic with the values derived for one actor.
type TopicView struct {
	model.Topic
	DepartmentName string               `gorm:"->"`
	TaskCount      int                  `gorm:"->"`
	DoneTaskCount  int                  `gorm:"->"`
	IsOverdue      bool                 `gorm:"-"`
	IsUnassigned   bool                 `gorm:"-"`
	IsYourTurn     bool                 `gorm:"-"`
	WaitingFor     *model.UserSummary   `gorm:"-"`
	AllowedActions []policy.TopicAction `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (TopicView) TableName() string { return "topics" }

// TopicDetail is a topic with its parts.
type TopicDetail struct {
	TopicView
	Participants  []model.UserSummary
	Tasks         []TaskView
	CanOpenSource bool
	BlockedReason *string
}

var topicKeyset = database.Keyset[TopicView, int32]{
	Column:       "topics.number",
	IsDescending: true,
	GetPosition:  func(topic TopicView) (int32, uuid.UUID) { return int32(topic.Number), topic.ID },
}

// ListTopics returns the topics that the actor may view, newest first.
func (s *Service) ListTopics(ctx context.Context, actor policy.Actor, filter topicfilter.Filter, request database.PageRequest) (database.Page[TopicView], error) {
	db := s.DB.WithContext(ctx)
	page, err := topicKeyset.FindPage(selectTopicViews(db).Scopes(filter.BuildScope(actor)), request)
	if err != nil {
		return page, err
	}
	return page, s.deriveValues(db, actor, page.Items)
}

// GetTopic returns one topic that the actor may view.
func (s *Service) GetTopic(ctx context.Context, actor policy.Actor, id uuid.UUID) (TopicDetail, error) {
	return s.findDetail(ctx, actor, id, visibility.FilterTopics(actor))
}

func (s *Service) findDetail(ctx context.Context, actor policy.Actor, id uuid.UUID, scope database.Scope) (TopicDetail, error) {
	db := s.DB.WithContext(ctx)
	view, err := database.FindByID[TopicView](selectTopicViews(db).Joins("Closer").Scopes(scope), id)
	if err != nil {
		return TopicDetail{}, err
	}
	views := []TopicView{view}
	if err := s.deriveValues(db, actor, views); err != nil {
		return TopicDetail{}, err
	}
	detail := TopicDetail{TopicView: views[0]}
	if view.State == model.TopicInProgress {
		detail.BlockedReason = findSubmissionBlocker(view.TaskCount-view.DoneTaskCount, *view.Reviewer)
	}
	if detail.Participants, err = findParticipants(db, id); err != nil {
		return TopicDetail{}, err
	}
	var tasks []model.TopicTask
	if err := selectTasks(db, id).Order("topic_tasks.created_at, topic_tasks.id").Find(&tasks).Error; err != nil {
		return TopicDetail{}, fmt.Errorf("find tasks of topic %s: %w", id, err)
	}
	detail.Tasks = s.buildTaskViews(actor, view.Topic, tasks)
	detail.CanOpenSource, err = canOpenSource(db, actor, view.Topic)
	return detail, err
}

func (s *Service) deriveValues(db *gorm.DB, actor policy.Actor, views []TopicView) (err error) {
	var responsibleDepartmentIDs []uuid.UUID
	if slices.ContainsFunc(views, TopicView.awaitsInactiveUser) {
		if responsibleDepartmentIDs, err = message.FindResponsibleDepartmentIDs(db, actor); err != nil {
			return err
		}
	}
	today := actor.ToLocalDate(s.Now())
	for index := range views {
		view := &views[index]
		isUnclosed := view.State != model.TopicClosed
		view.AllowedActions = policy.ListTopicActions(actor, view.Topic)
		view.IsOverdue = isUnclosed && view.DueDate.Before(today)
		view.IsUnassigned = isUnclosed && !view.Owner.Active
		view.IsYourTurn = policy.IsTopicTurn(actor, view.Topic, slices.Contains(responsibleDepartmentIDs, view.DepartmentID))
		if !view.awaitsInactiveUser() {
			view.WaitingFor = view.GetAwaitedUser()
		}
	}
	return nil
}

func (view TopicView) awaitsInactiveUser() bool {
	user := view.GetAwaitedUser()
	return user != nil && !user.Active
}

func selectTopicViews(db *gorm.DB) *gorm.DB {
	return db.Joins("Owner").Joins("Reviewer").Select(`topics.*,
		(SELECT name FROM departments WHERE id = topics.department_id) AS department_name,
		(SELECT count(*) FROM topic_tasks WHERE topic_id = topics.id) AS task_count,
		(SELECT count(*) FROM topic_tasks WHERE topic_id = topics.id AND done) AS done_task_count`)
}

func canOpenSource(db *gorm.DB, actor policy.Actor, topic model.Topic) (bool, error) {
	if topic.SourceType == nil {
		return false, nil
	}
	err := visibility.Require(db, actor, model.Ref{Type: sourceKinds[*topic.SourceType].refType, ID: *topic.SourceID})
	if errors.Is(err, apperror.ErrNotFound) {
		return false, nil
	}
	return err == nil, err
}
