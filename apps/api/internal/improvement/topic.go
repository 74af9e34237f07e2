package improvement

import (
	"context"
	"errors"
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
	"rondel/internal/visibility"
)

var errLocked = apperror.New(apperror.InvalidTransition, "This topic has been submitted, so it can no longer be edited.")

// TopicInput describes a new topic. DepartmentID and OwnerID default to the actor's.
type TopicInput struct {
	ID               *uuid.UUID
	Title            string
	Kind             model.TopicKind
	DueDate          civil.Date
	DepartmentID     *uuid.UUID
	OwnerID          *uuid.UUID
	ReviewerID       *uuid.UUID
	ParticipantIDs   []uuid.UUID
	ProblemStatement string
	RootCauseSteps   []string
	Source           *Source
}

// TopicPatch holds the fields to change.
type TopicPatch struct {
	Version    int
	OwnerID    *uuid.UUID
	ReviewerID *uuid.UUID
	Content    ContentPatch
}

// ContentPatch holds the fields that lock on submission.
type ContentPatch struct {
	Title            *string
	Kind             *model.TopicKind
	DueDate          *civil.Date
	ParticipantIDs   *[]uuid.UUID
	ProblemStatement *string
	RootCauseSteps   *[]string
}

// CreateTopic stores an open topic. isCreated is false when input.ID was stored before.
func (s *Service) CreateTopic(ctx context.Context, actor policy.Actor, input TopicInput) (detail TopicDetail, isCreated bool, err error) {
	// A retry must succeed even if the source or a user of the first attempt is no longer valid.
	if input.ID != nil {
		if detail, err = s.GetTopic(ctx, actor, *input.ID); !errors.Is(err, apperror.ErrNotFound) {
			return detail, false, err
		}
	}
	topic, err := buildTopic(s.DB.WithContext(ctx), actor, input)
	if err != nil {
		return TopicDetail{}, false, err
	}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if err := database.InsertNumbered(tx, actor.OrgID, "topic", &topic, &topic.Number); err != nil {
			return err
		}
		if err := audit.RecordCreation(tx, actor, toRef(topic)); err != nil {
			return err
		}
		if err := s.notifyAssignees(tx, actor, model.Topic{}, topic); err != nil {
			return err
		}
		return s.replaceParticipants(tx, actor, topic, input.ParticipantIDs)
	})
	isCreated = err == nil
	if !isCreated && !errors.Is(err, database.ErrAlreadyStored) {
		return TopicDetail{}, false, err
	}
	detail, err = s.GetTopic(ctx, actor, topic.ID)
	return detail, isCreated, err
}

// UpdateTopic edits a topic. During review it only replaces a deactivated owner or reviewer.
func (s *Service) UpdateTopic(ctx context.Context, actor policy.Actor, id uuid.UUID, input TopicPatch) (TopicDetail, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		// Preloaded, not joined: a join is not repeated after waiting for the lock.
		topic, err := lockTopic(tx.Preload("Owner").Preload("Reviewer"), actor, id)
		if err != nil {
			return err
		}
		if !policy.CanManageTopic(actor, topic) {
			return apperror.ErrForbidden
		}
		updated := applyTopicPatch(topic, input)
		isReassignment := policy.CanReassignTopic(actor, topic) && input.Content == ContentPatch{} && keepsActiveUsers(topic, updated)
		if !policy.CanEditTopic(actor, topic) && !isReassignment {
			return errLocked
		}
		if err := validateAssignees(tx, topic, updated); err != nil {
			return err
		}
		if err := audit.Update(tx, actor, topic, updated, audit.Revision{Ref: toRef(topic), ExpectedVersion: input.Version}); err != nil {
			return err
		}
		if updated.DueDate != topic.DueDate {
			if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
				return err
			}
		}
		if err := s.notifyAssignees(tx, actor, topic, updated); err != nil || input.Content.ParticipantIDs == nil {
			return err
		}
		return s.replaceParticipants(tx, actor, updated, *input.Content.ParticipantIDs)
	})
	if err != nil {
		return TopicDetail{}, err
	}
	// Reassigning the topic may have ended the actor's right to view it.
	return s.findDetail(ctx, actor, id, database.InOrganisation(actor.OrgID))
}

func buildTopic(db *gorm.DB, actor policy.Actor, input TopicInput) (model.Topic, error) {
	topic := model.Topic{
		Entity:           model.NewEntity(actor.OrgID, input.ID),
		DepartmentID:     actor.DepartmentID,
		Kind:             input.Kind,
		Title:            strings.TrimSpace(input.Title),
		OwnerID:          actor.UserID,
		State:            model.TopicOpen,
		DueDate:          input.DueDate,
		ProblemStatement: strings.TrimSpace(input.ProblemStatement),
		RootCauseSteps:   trimAll(input.RootCauseSteps),
	}
	patch.Apply(&topic.DepartmentID, input.DepartmentID)
	patch.Apply(&topic.OwnerID, input.OwnerID)
	patch.Apply(&topic.ReviewerID, input.ReviewerID)

	err := reference.ValidateDepartment(db, actor.OrgID, topic.DepartmentID, "departmentId")
	if err != nil {
		return topic, err
	}
	if !actor.CanAccessDepartment(topic.DepartmentID) {
		return topic, apperror.NewForField(apperror.Forbidden, "departmentId", "You can start topics only for your own department.")
	}
	if input.ReviewerID == nil {
		if topic.ReviewerID, err = findDefaultReviewer(db, topic); err != nil {
			return topic, err
		}
	}
	if err := validateAssignees(db, model.Topic{}, topic); err != nil || input.Source == nil {
		return topic, err
	}
	description, err := describeSource(db, actor, *input.Source)
	attachSource(&topic, *input.Source, description)
	return topic, err
}

func applyTopicPatch(topic model.Topic, input TopicPatch) model.Topic {
	patch.Apply(&topic.OwnerID, input.OwnerID)
	patch.Apply(&topic.ReviewerID, input.ReviewerID)
	content := input.Content
	patch.ApplyText(&topic.Title, content.Title)
	patch.Apply(&topic.Kind, content.Kind)
	patch.Apply(&topic.DueDate, content.DueDate)
	patch.ApplyText(&topic.ProblemStatement, content.ProblemStatement)
	if content.RootCauseSteps != nil {
		topic.RootCauseSteps = trimAll(*content.RootCauseSteps)
	}
	return topic
}

// lockTopic serialises every write to a topic and its tasks.
func lockTopic(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Topic, error) {
	return database.FindByID[model.Topic](tx.Scopes(visibility.FilterTopics(actor), database.LockForUpdate), id)
}

func toRef(topic model.Topic) model.Ref {
	return model.Ref{Type: model.RefTopic, ID: topic.ID}
}

// trimAll never returns nil, which would be stored as NULL.
func trimAll(texts []string) []string {
	trimmed := make([]string, len(texts))
	for index, text := range texts {
		trimmed[index] = strings.TrimSpace(text)
	}
	return trimmed
}
