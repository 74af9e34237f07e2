package improvement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

// Transition moves a topic to State. IsEffective applies to closing only.
type Transition struct {
	State       model.TopicState
	Version     int
	Comment     string
	IsEffective *bool
}

// TransitionTopic starts, submits, closes or returns a topic.
func (s *Service) TransitionTopic(ctx context.Context, actor policy.Actor, id uuid.UUID, input Transition) (TopicDetail, error) {
	comment := patch.TrimOptional(&input.Comment)
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		topic, err := lockTopic(tx, actor, id)
		if err != nil {
			return err
		}
		if err := checkTransition(tx, actor, topic, input, comment); err != nil {
			return err
		}
		updated := topic
		updated.State, updated.ReviewComment = input.State, nil
		if topic.State == model.TopicInReview {
			updated.ReviewComment = comment
		}
		if input.State == model.TopicClosed {
			updated.IsEffective, updated.ClosedBy, updated.ClosedAt = input.IsEffective, &actor.UserID, new(s.Now())
		}
		revision := audit.Revision{Ref: toRef(topic), ExpectedVersion: input.Version, Comment: comment}
		if err := audit.Update(tx, actor, topic, updated, revision); err != nil {
			return err
		}
		if topic.State != model.TopicOpen {
			if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
				return err
			}
		}
		return s.notifyTransition(tx, actor, topic, updated)
	})
	if err != nil {
		return TopicDetail{}, err
	}
	return s.GetTopic(ctx, actor, id)
}

func checkTransition(tx *gorm.DB, actor policy.Actor, topic model.Topic, input Transition, comment *string) error {
	switch {
	case input.Version != topic.Version:
		return apperror.ErrVersionConflict
	case !model.TopicTransitions.Allows(topic.State, input.State):
		return apperror.ErrInvalidTransition
	case !policy.CanTransitionTopic(actor, topic, input.State):
		return apperror.ErrForbidden
	case topic.State == model.TopicInReview && input.State == model.TopicInProgress && comment == nil:
		return apperror.NewInvalidField("comment", "Say what still has to be done.")
	case input.State == model.TopicInReview:
		return checkSubmission(tx, topic)
	default:
		return nil
	}
}

func checkSubmission(tx *gorm.DB, topic model.Topic) error {
	var openTaskCount int64
	if err := tx.Model(&model.TopicTask{}).Where("topic_id = ? AND NOT done", topic.ID).Count(&openTaskCount).Error; err != nil {
		return fmt.Errorf("count open tasks of topic %s: %w", topic.ID, err)
	}
	reviewer, err := database.FindByID[model.UserSummary](tx, topic.ReviewerID)
	if err != nil {
		return err
	}
	if reason := findSubmissionBlocker(int(openTaskCount), reviewer); reason != nil {
		return apperror.Newf(apperror.InvalidTransition, "This topic cannot be submitted yet: %s.", *reason)
	}
	return nil
}

// findSubmissionBlocker returns why a topic in progress cannot be submitted, or nil.
func findSubmissionBlocker(openTaskCount int, reviewer model.UserSummary) *string {
	switch {
	case openTaskCount == 1:
		return new("1 task still open")
	case openTaskCount > 1:
		return new(fmt.Sprintf("%d tasks still open", openTaskCount))
	case !reviewer.Active:
		return new(reviewer.DisplayName + " is deactivated, so choose another reviewer")
	default:
		return nil
	}
}
