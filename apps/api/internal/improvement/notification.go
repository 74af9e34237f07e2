package improvement

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// sendMessage sends "<actor> <phrase> IT-21 <title>".
func (s *Service) sendMessage(tx *gorm.DB, actor policy.Actor, topic model.Topic, kind model.MessageKind, phrase string, recipientIDs ...uuid.UUID) error {
	draft := message.Draft{
		Kind:   kind,
		Module: topic.Kind.Module(),
		Ref:    toRef(topic),
		Text:   fmt.Sprintf("%s %s IT-%d “%s”.", actor.DisplayName, phrase, topic.Number, topic.Title),
	}
	return message.Send(tx, s.Events, actor, draft, recipientIDs...)
}

// notifyAssignees tells the owner and the reviewer of after, where they differ from before.
func (s *Service) notifyAssignees(tx *gorm.DB, actor policy.Actor, before, after model.Topic) error {
	if after.OwnerID != before.OwnerID {
		if err := s.sendMessage(tx, actor, after, model.MessageAssignment, "made you the owner of", after.OwnerID); err != nil {
			return err
		}
	}
	switch {
	case after.ReviewerID == before.ReviewerID:
		return nil
	case after.State == model.TopicInReview:
		return s.requestReview(tx, actor, after)
	default:
		return s.sendMessage(tx, actor, after, model.MessageAssignment, "made you the reviewer of", after.ReviewerID)
	}
}

// notifyTransition tells the reviewer of a submission, and the team of a review's result.
func (s *Service) notifyTransition(tx *gorm.DB, actor policy.Actor, before, after model.Topic) error {
	if after.State == model.TopicInReview {
		return s.requestReview(tx, actor, after)
	}
	if before.State != model.TopicInReview {
		return nil
	}
	teamIDs, err := findTeamIDs(tx, after)
	if err != nil {
		return err
	}
	phrase := "asked for more work on"
	if after.State == model.TopicClosed {
		phrase = "closed"
	}
	return s.sendMessage(tx, actor, after, model.MessageStatusChange, phrase, teamIDs...)
}

// notifyTaskChange tells a task's new owner, and the topic's owner of a completion.
func (s *Service) notifyTaskChange(tx *gorm.DB, actor policy.Actor, topic model.Topic, before, after model.TopicTask) error {
	if after.OwnerID != before.OwnerID {
		if err := s.sendMessage(tx, actor, topic, model.MessageAssignment, "assigned you “"+after.Title+"” in", after.OwnerID); err != nil {
			return err
		}
	}
	if after.Done && !before.Done {
		return s.sendMessage(tx, actor, topic, model.MessageStatusChange, "completed “"+after.Title+"” in", topic.OwnerID)
	}
	return nil
}

func (s *Service) requestReview(tx *gorm.DB, actor policy.Actor, topic model.Topic) error {
	return s.sendMessage(tx, actor, topic, model.MessageReviewRequest, "asks you to review", topic.ReviewerID)
}
