package improvement

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// TaskView is a task with the values derived for one actor.
type TaskView struct {
	model.TopicTask
	IsOverdue      bool
	IsUnassigned   bool
	AllowedActions []policy.TopicTaskAction
}

var taskKeyset = database.Keyset[model.TopicTask, time.Time]{
	Column:      "topic_tasks.created_at",
	GetPosition: func(task model.TopicTask) (time.Time, uuid.UUID) { return task.CreatedAt, task.ID },
}

// ListTasks returns the tasks of a topic that the actor may view, oldest first.
func (s *Service) ListTasks(ctx context.Context, actor policy.Actor, topicID uuid.UUID, request database.PageRequest) (database.Page[TaskView], error) {
	db := s.DB.WithContext(ctx)
	topic, err := database.FindByID[model.Topic](db.Scopes(visibility.FilterTopics(actor)), topicID)
	if err != nil {
		return database.Page[TaskView]{}, err
	}
	page, err := taskKeyset.FindPage(selectTasks(db, topicID), request)
	return database.Page[TaskView]{Items: s.buildTaskViews(actor, topic, page.Items), NextCursor: page.NextCursor}, err
}

func (s *Service) findTaskView(db *gorm.DB, actor policy.Actor, topic model.Topic, id uuid.UUID) (TaskView, error) {
	task, err := database.FindByID[model.TopicTask](selectTasks(db, topic.ID), id)
	if err != nil {
		return TaskView{}, err
	}
	return s.buildTaskViews(actor, topic, []model.TopicTask{task})[0], nil
}

func (s *Service) buildTaskViews(actor policy.Actor, topic model.Topic, tasks []model.TopicTask) []TaskView {
	today := actor.ToLocalDate(s.Now())
	views := make([]TaskView, len(tasks))
	for index, task := range tasks {
		views[index] = TaskView{
			TopicTask:      task,
			IsOverdue:      !task.Done && task.DueDate.Before(today),
			IsUnassigned:   !task.Done && !task.Owner.Active,
			AllowedActions: policy.ListTopicTaskActions(actor, topic, task),
		}
	}
	return views
}

func selectTasks(db *gorm.DB, topicID uuid.UUID) *gorm.DB {
	return db.Joins("Owner").Where("topic_tasks.topic_id = ?", topicID)
}
