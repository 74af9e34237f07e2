package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

// NodeTransition moves a node to State. Comment may be empty unless State is rejected.
type NodeTransition struct {
	State   model.NodeState
	Version int
	Comment string
}

// TransitionNode moves a node along its workflow and tells whoever is affected.
func (s *Service) TransitionNode(ctx context.Context, actor policy.Actor, id uuid.UUID, transition NodeTransition) (NodeView, error) {
	comment := patch.TrimOptional(&transition.Comment)
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		view, err := s.lockNode(tx, actor, id)
		switch {
		case err != nil:
			return err
		case !model.NodeTransitions.Allows(view.State, transition.State):
			return apperror.ErrInvalidTransition
		case !policy.CanTransitionNode(actor, view.Node, view.Project, transition.State):
			return apperror.ErrForbidden
		case transition.State == model.NodeRejected && comment == nil:
			return apperror.NewInvalidField("comment", "Say what needs to change.")
		}
		updated := view.Node
		updated.State = transition.State
		switch transition.State {
		case model.NodeSubmitted:
			updated.RejectionComment = nil
		case model.NodeRejected:
			updated.RejectionComment = comment
		case model.NodeDone:
			updated.CompletedAt = new(s.Now())
		}
		revision := audit.Revision{Ref: buildNodeRef(id), ExpectedVersion: transition.Version, Comment: comment}
		if err := audit.Update(tx, actor, view.Node, updated, revision); err != nil {
			return err
		}
		if updated.State != model.NodeInProgress {
			if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
				return err
			}
		}
		return s.sendTransitionMessage(tx, actor, updated, view.Project)
	})
	if err != nil {
		return NodeView{}, err
	}
	return s.GetNode(ctx, actor, id)
}
