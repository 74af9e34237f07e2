package improvement

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// findDefaultReviewer returns the first active user other than the owner among the department's
// head, the managers and the administrators.
func findDefaultReviewer(db *gorm.DB, topic model.Topic) (uuid.UUID, error) {
	isHead := gorm.Expr("id IN (SELECT head_user_id FROM departments WHERE id = ? AND head_user_id IS NOT NULL)", topic.DepartmentID)
	var userIDs []uuid.UUID
	err := reference.SelectActiveUsers(db, topic.OrgID).
		Where("id <> ? AND (? OR role IN ?)", topic.OwnerID, isHead, []model.Role{model.RoleManager, model.RoleAdmin}).
		Order(clause.OrderBy{Expression: gorm.Expr("? DESC, role = ? DESC, created_at, id", isHead, model.RoleManager)}).
		Limit(1).Pluck("id", &userIDs).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("find default reviewer in department %s: %w", topic.DepartmentID, err)
	}
	if len(userIDs) == 0 {
		return uuid.Nil, apperror.NewInvalidField("reviewerId", "Choose a reviewer.")
	}
	return userIDs[0], nil
}

// validateAssignees checks only users who differ from before, so that an unassigned topic stays
// editable. before is the zero value for a new topic.
func validateAssignees(db *gorm.DB, before, after model.Topic) error {
	isNew := before.Version == 0
	if isNew || after.OwnerID != before.OwnerID {
		if err := reference.ValidateActiveUser(db, after.OrgID, after.OwnerID, "ownerId"); err != nil {
			return err
		}
	}
	if after.ReviewerID == after.OwnerID {
		return apperror.NewInvalidField("reviewerId", "Choose a reviewer who is not the owner.")
	}
	if isNew || after.ReviewerID != before.ReviewerID {
		return reference.ValidateActiveUser(db, after.OrgID, after.ReviewerID, "reviewerId")
	}
	return nil
}

// keepsActiveUsers reports whether after replaces only deactivated users of before.
func keepsActiveUsers(before, after model.Topic) bool {
	return (after.OwnerID == before.OwnerID || !before.Owner.Active) &&
		(after.ReviewerID == before.ReviewerID || !before.Reviewer.Active)
}

func (s *Service) replaceParticipants(tx *gorm.DB, actor policy.Actor, topic model.Topic, userIDs []uuid.UUID) error {
	current, err := findParticipants(tx, topic.ID)
	if err != nil {
		return err
	}
	isAdded := map[uuid.UUID]bool{}
	for _, userID := range userIDs {
		isAdded[userID] = true
	}
	var removed []model.UserSummary
	for _, user := range current {
		if !isAdded[user.ID] {
			removed = append(removed, user)
		}
		delete(isAdded, user.ID)
	}
	if err := removeParticipants(tx, actor, topic, removed); err != nil {
		return err
	}
	return s.addParticipants(tx, actor, topic, slices.Collect(maps.Keys(isAdded)))
}

// addParticipants takes distinct IDs of users who are not participants yet.
func (s *Service) addParticipants(tx *gorm.DB, actor policy.Actor, topic model.Topic, userIDs []uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	var users []model.UserSummary
	if err := reference.SelectActiveUsers(tx, topic.OrgID).Where("id IN ?", userIDs).Order("display_name").Find(&users).Error; err != nil {
		return fmt.Errorf("find new participants of topic %s: %w", topic.ID, err)
	}
	if len(users) < len(userIDs) {
		return apperror.NewInvalidField("participantIds", "Choose active users only.")
	}
	var rows []model.TopicParticipant
	var entries []model.AuditEntry
	for _, user := range users {
		rows = append(rows, model.TopicParticipant{TopicID: topic.ID, UserID: user.ID})
		entries = append(entries, model.AuditEntry{Action: model.AuditAdded, Field: new("participant"), After: &user.DisplayName})
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert participants of topic %s: %w", topic.ID, err)
	}
	if err := audit.Record(tx, actor, toRef(topic), entries...); err != nil {
		return err
	}
	return s.sendMessage(tx, actor, topic, model.MessageAssignment, "added you to", userIDs...)
}

func removeParticipants(tx *gorm.DB, actor policy.Actor, topic model.Topic, users []model.UserSummary) error {
	if len(users) == 0 {
		return nil
	}
	var userIDs []uuid.UUID
	var entries []model.AuditEntry
	for _, user := range users {
		userIDs = append(userIDs, user.ID)
		entries = append(entries, model.AuditEntry{Action: model.AuditRemoved, Field: new("participant"), Before: &user.DisplayName})
	}
	if err := tx.Where("topic_id = ? AND user_id IN ?", topic.ID, userIDs).Delete(&model.TopicParticipant{}).Error; err != nil {
		return fmt.Errorf("delete participants of topic %s: %w", topic.ID, err)
	}
	return audit.Record(tx, actor, toRef(topic), entries...)
}

func findParticipants(db *gorm.DB, topicID uuid.UUID) ([]model.UserSummary, error) {
	var users []model.UserSummary
	err := db.Where("id IN (SELECT user_id FROM topic_participants WHERE topic_id = ?)", topicID).Order("display_name, id").Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("find participants of topic %s: %w", topicID, err)
	}
	return users, nil
}

// findTeamIDs returns the active users among the owner, the participants and the task owners.
func findTeamIDs(db *gorm.DB, topic model.Topic) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := reference.SelectActiveUsers(db, topic.OrgID).Where(`id IN (SELECT owner_id FROM topics WHERE id = @topicID
		UNION SELECT user_id FROM topic_participants WHERE topic_id = @topicID
		UNION SELECT owner_id FROM topic_tasks WHERE topic_id = @topicID)`, map[string]any{"topicID": topic.ID}).Pluck("id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find team of topic %s: %w", topic.ID, err)
	}
	return userIDs, nil
}
