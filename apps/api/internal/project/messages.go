package project

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/policy"
)

func (s *Service) sendProjectAssignment(tx *gorm.DB, actor policy.Actor, project model.Project) error {
	text := fmt.Sprintf("%s made you the owner of PR-%d %s.", actor.DisplayName, project.Number, project.Title)
	return s.sendMessage(tx, actor, model.MessageAssignment, buildProjectRef(project.ID), text, project.OwnerID)
}

func (s *Service) sendNodeAssignment(tx *gorm.DB, actor policy.Actor, node model.Node, project model.Project) error {
	text := fmt.Sprintf("%s assigned you %s in %s.", actor.DisplayName, node.Title, project.Title)
	return s.sendMessage(tx, actor, model.MessageAssignment, buildNodeRef(node.ID), text, node.OwnerID)
}

// sendTransitionMessage announces the state that node has just entered.
func (s *Service) sendTransitionMessage(tx *gorm.DB, actor policy.Actor, node model.Node, project model.Project) error {
	ref := buildNodeRef(node.ID)
	switch node.State {
	case model.NodeSubmitted:
		reviewerIDs, err := findReviewerIDs(tx, project)
		if err != nil {
			return err
		}
		text := fmt.Sprintf("%s submitted %s in %s for review.", actor.DisplayName, node.Title, project.Title)
		return s.sendMessage(tx, actor, model.MessageReviewRequest, ref, text, reviewerIDs...)
	case model.NodeDone:
		text := fmt.Sprintf("%s accepted %s as done.", actor.DisplayName, node.Title)
		return s.sendMessage(tx, actor, model.MessageStatusChange, ref, text, node.OwnerID)
	case model.NodeRejected:
		text := fmt.Sprintf("%s rejected %s: %s", actor.DisplayName, node.Title, *node.RejectionComment)
		return s.sendMessage(tx, actor, model.MessageStatusChange, ref, text, node.OwnerID)
	default:
		return nil
	}
}

func (s *Service) sendMessage(tx *gorm.DB, actor policy.Actor, kind model.MessageKind, ref model.Ref, text string, recipientIDs ...uuid.UUID) error {
	return message.Send(tx, s.Events, actor, message.Draft{Kind: kind, Module: model.ModuleProject, Ref: ref, Text: text}, recipientIDs...)
}

// findReviewerIDs returns the project's active leads. Without any it returns whoever is responsible
// for its department, who can give the project a new owner.
func findReviewerIDs(tx *gorm.DB, project model.Project) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := tx.Model(&model.User{}).
		Where("active AND (id = ? AND role <> ? OR department_id = ? AND role = ?)", project.OwnerID, model.RoleMember, project.DepartmentID, model.RoleLead).
		Pluck("id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find leads of project %s: %w", project.ID, err)
	}
	if len(userIDs) == 0 {
		return message.FindHeadRecipients(tx, project.OrgID, project.DepartmentID)
	}
	return userIDs, nil
}
