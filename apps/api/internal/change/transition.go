package change

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

// Transition moves a change to State.
type Transition struct {
	State   model.ChangeState
	Version int
	Comment string
}

var messagePhraseByState = map[model.ChangeState]string{
	model.ChangeUnderReview: "asks you to approve",
	model.ChangeApproved:    "approved",
	model.ChangeRejected:    "rejected",
	model.ChangeImplemented: "implemented",
	model.ChangeClosed:      "closed",
	model.ChangeDraft:       "is revising",
}

// TransitionChange submits, approves, rejects, implements, closes or revises a change.
func (s *Service) TransitionChange(ctx context.Context, actor policy.Actor, id uuid.UUID, input Transition) (Detail, error) {
	comment := patch.TrimOptional(&input.Comment)
	return s.modifyChange(ctx, actor, id, func(tx *gorm.DB, change model.Change) error {
		candidates, err := findApproverCandidates(tx, actor.OrgID)
		if err != nil {
			return err
		}
		approvers := selectApprovers(candidates, change)
		switch {
		case input.Version != change.Version:
			return apperror.ErrVersionConflict
		case !model.ChangeTransitions.Allows(change.State, input.State):
			return apperror.ErrInvalidTransition
		case !policy.CanTransitionChange(actor, change, input.State, hasOtherApprover(approvers, change)):
			return apperror.ErrForbidden
		case input.State == model.ChangeRejected && comment == nil:
			return apperror.NewInvalidField("comment", "Say why you reject this change.")
		case input.State == model.ChangeClosed:
			if err := checkChecklistComplete(tx, id); err != nil {
				return err
			}
		}
		updated := s.applyTransition(actor, change, input.State, comment)
		revision := audit.Revision{Ref: toRef(change), ExpectedVersion: input.Version, Comment: comment}
		if err := audit.Update(tx, actor, change, updated, revision); err != nil {
			return err
		}
		if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
			return err
		}
		return s.notifyTransition(tx, actor, updated, approvers)
	})
}

func checkChecklistComplete(tx *gorm.DB, changeID uuid.UUID) error {
	checklist, err := findChecklist(tx, changeID)
	if err != nil {
		return err
	}
	if reason := findClosingBlocker(checklist); reason != nil {
		return apperror.Newf(apperror.InvalidTransition, "This change cannot be closed yet: %s.", *reason)
	}
	return nil
}

func (s *Service) applyTransition(actor policy.Actor, change model.Change, target model.ChangeState, comment *string) model.Change {
	change.State = target
	switch target {
	case model.ChangeUnderReview:
		change.DecidedBy, change.DecidedAt, change.DecisionComment = nil, nil, nil
	case model.ChangeApproved, model.ChangeRejected:
		change.DecidedBy, change.DecidedAt, change.DecisionComment = &actor.UserID, new(s.Now()), comment
	}
	return change
}

// notifyTransition tells the approvers of a submission, and the author and approver of the rest.
func (s *Service) notifyTransition(tx *gorm.DB, actor policy.Actor, change model.Change, approvers []model.UserSummary) error {
	send := func(kind model.MessageKind, phrase string, recipientIDs []uuid.UUID) error {
		text := fmt.Sprintf("%s %s CH-%d “%s”.", actor.DisplayName, phrase, change.Number, change.Title)
		draft := message.Draft{Kind: kind, Module: model.ModuleChange, Ref: toRef(change), Text: text}
		return message.Send(tx, s.Events, actor, draft, recipientIDs...)
	}
	phrase := messagePhraseByState[change.State]
	if change.State != model.ChangeUnderReview {
		recipientIDs := []uuid.UUID{change.CreatedBy}
		if change.IsApproved() && change.DecidedBy != nil {
			recipientIDs = append(recipientIDs, *change.DecidedBy)
		}
		return send(model.MessageStatusChange, phrase, recipientIDs)
	}
	if len(approvers) == 0 {
		administratorIDs, err := message.FindHeadRecipients(tx, actor.OrgID, change.DepartmentID)
		if err != nil {
			return err
		}
		return send(model.MessagePendingApproval, "needs a department head or a manager to approve", administratorIDs)
	}
	approverIDs := make([]uuid.UUID, len(approvers))
	for index, user := range approvers {
		approverIDs[index] = user.ID
	}
	return send(model.MessagePendingApproval, phrase, approverIDs)
}
