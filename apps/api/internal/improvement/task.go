package improvement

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
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// maxTaskCount bounds a topic's response, which holds all of its tasks.
const maxTaskCount = 100

// TaskInput describes a new task. By default it is corrective, the actor's, and due with its topic.
type TaskInput struct {
	ID      *uuid.UUID
	Title   string
	Type    *model.TaskType
	OwnerID *uuid.UUID
	DueDate *civil.Date
}

// TaskPatch holds the fields to change.
type TaskPatch struct {
	Version int
	Title   *string
	Type    *model.TaskType
	OwnerID *uuid.UUID
	DueDate *civil.Date
	Done    *bool
}

// CreateTask adds a task to a topic. isCreated is false when input.ID was stored before.
func (s *Service) CreateTask(ctx context.Context, actor policy.Actor, topicID uuid.UUID, input TaskInput) (view TaskView, isCreated bool, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		topic, err := lockTopic(tx, actor, topicID)
		if err != nil {
			return err
		}
		if err := checkTaskAccess(topic, policy.CanManageTopic(actor, topic)); err != nil {
			return err
		}
		task := buildTask(actor, topic, input)
		if isCreated, err = s.insertTask(tx, actor, topic, task); err != nil {
			return err
		}
		view, err = s.findTaskView(tx, actor, topic, task.ID)
		return err
	})
	return view, isCreated, err
}

// UpdateTask edits, reassigns, completes or reopens a task.
func (s *Service) UpdateTask(ctx context.Context, actor policy.Actor, id uuid.UUID, input TaskPatch) (view TaskView, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		topic, task, err := lockTask(tx, actor, id)
		if err != nil {
			return err
		}
		updated := s.applyTaskPatch(task, input)
		if err := checkTaskUpdate(tx, actor, topic, task, updated); err != nil {
			return err
		}
		// The comment tells the topic's history which task an entry is about.
		revision := audit.Revision{Ref: toRef(topic), ExpectedVersion: input.Version, FieldPrefix: "task.", Comment: &updated.Title}
		if err := audit.Update(tx, actor, task, updated, revision); err != nil {
			return err
		}
		if updated.Done || updated.DueDate != task.DueDate {
			if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
				return err
			}
		}
		if err := s.notifyTaskChange(tx, actor, topic, task, updated); err != nil {
			return err
		}
		if err := database.SetUpdatedAt(tx, "topics", topic.ID); err != nil {
			return err
		}
		view, err = s.findTaskView(tx, actor, topic, id)
		return err
	})
	return view, err
}

// DeleteTask removes a task from its topic.
func (s *Service) DeleteTask(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		topic, task, err := lockTask(tx, actor, id)
		if err != nil {
			return err
		}
		if err := checkTaskAccess(topic, policy.CanManageTopic(actor, topic)); err != nil {
			return err
		}
		if err := tx.Delete(&task).Error; err != nil {
			return fmt.Errorf("delete task %s: %w", id, err)
		}
		if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
			return err
		}
		if err := audit.RecordRemoval(tx, actor, toRef(topic), "task", task.Title); err != nil {
			return err
		}
		return database.SetUpdatedAt(tx, "topics", topic.ID)
	})
}

func buildTask(actor policy.Actor, topic model.Topic, input TaskInput) model.TopicTask {
	task := model.TopicTask{
		Entity:  model.NewEntity(actor.OrgID, input.ID),
		TopicID: topic.ID,
		Title:   strings.TrimSpace(input.Title),
		Type:    model.TaskCorrective,
		OwnerID: actor.UserID,
		DueDate: topic.DueDate,
	}
	patch.Apply(&task.Type, input.Type)
	patch.Apply(&task.OwnerID, input.OwnerID)
	patch.Apply(&task.DueDate, input.DueDate)
	return task
}

func (s *Service) insertTask(tx *gorm.DB, actor policy.Actor, topic model.Topic, task model.TopicTask) (isInserted bool, err error) {
	if err := reference.ValidateActiveUser(tx, actor.OrgID, task.OwnerID, "ownerId"); err != nil {
		return false, err
	}
	if isInserted, err = database.InsertOnce(tx, &task, "id"); err != nil || !isInserted {
		return false, err
	}
	var taskCount int64
	if err := tx.Model(&model.TopicTask{}).Where("topic_id = ?", topic.ID).Count(&taskCount).Error; err != nil {
		return false, fmt.Errorf("count tasks of topic %s: %w", topic.ID, err)
	}
	if taskCount > maxTaskCount {
		return false, apperror.Newf(apperror.ValidationFailed, "A topic can have at most %d tasks.", maxTaskCount)
	}
	if err := audit.RecordAddition(tx, actor, toRef(topic), "task", task.Title); err != nil {
		return false, err
	}
	if err := s.notifyTaskChange(tx, actor, topic, model.TopicTask{}, task); err != nil {
		return false, err
	}
	return true, database.SetUpdatedAt(tx, "topics", topic.ID)
}

func (s *Service) applyTaskPatch(task model.TopicTask, input TaskPatch) model.TopicTask {
	patch.ApplyText(&task.Title, input.Title)
	patch.Apply(&task.Type, input.Type)
	patch.Apply(&task.OwnerID, input.OwnerID)
	patch.Apply(&task.DueDate, input.DueDate)
	patch.Apply(&task.Done, input.Done)
	if !task.Done {
		task.CompletedAt = nil
	} else if task.CompletedAt == nil {
		task.CompletedAt = new(s.Now())
	}
	return task
}

func checkTaskUpdate(tx *gorm.DB, actor policy.Actor, topic model.Topic, before, after model.TopicTask) error {
	if after.OwnerID == before.OwnerID {
		return checkTaskAccess(topic, policy.CanWorkOnTopicTask(actor, topic, before))
	}
	if err := checkTaskAccess(topic, policy.CanManageTopic(actor, topic)); err != nil {
		return err
	}
	return reference.ValidateActiveUser(tx, actor.OrgID, after.OwnerID, "ownerId")
}

func checkTaskAccess(topic model.Topic, isPermitted bool) error {
	if !isPermitted {
		return apperror.ErrForbidden
	}
	if topic.IsLocked() {
		return errLocked
	}
	return nil
}

// lockTask locks the task's topic and then reads the task again, as of that lock.
func lockTask(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Topic, model.TopicTask, error) {
	task, err := database.FindByID[model.TopicTask](tx.Scopes(database.InOrganisation(actor.OrgID)), id)
	if err != nil {
		return model.Topic{}, task, err
	}
	topic, err := lockTopic(tx, actor, task.TopicID)
	if err != nil {
		return topic, task, err
	}
	task, err = database.FindByID[model.TopicTask](tx, id)
	return topic, task, err
}
