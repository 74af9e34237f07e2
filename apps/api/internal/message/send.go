// Package message writes messages inside a feature's transaction and serves the inbox.
package message

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/realtime"
)

// Draft is a message before it is addressed.
type Draft struct {
	Kind   model.MessageKind
	Module model.Module
	Ref    model.Ref
	Text   string
	// FieldKey names the template field when Ref is an output.
	FieldKey *string
	// IncludesActor also delivers to the actor, who is otherwise not told of their own action.
	IncludesActor bool
	// DeduplicationKey, when set, limits each recipient to one message with this key.
	DeduplicationKey string
}

// Send stores one message per distinct recipient and notifies their phones after the commit.
func Send(tx *gorm.DB, events *realtime.Hub, actor policy.Actor, draft Draft, recipientIDs ...uuid.UUID) error {
	isSkipped := map[uuid.UUID]bool{actor.UserID: !draft.IncludesActor}
	var messages []model.Message
	for _, recipientID := range recipientIDs {
		if isSkipped[recipientID] {
			continue
		}
		isSkipped[recipientID] = true
		message := model.Message{
			ID: model.NewID(), OrgID: actor.OrgID, UserID: recipientID,
			Kind: draft.Kind, Module: draft.Module, RefType: draft.Ref.Type, RefID: draft.Ref.ID, FieldKey: draft.FieldKey, Text: draft.Text,
		}
		if draft.DeduplicationKey != "" {
			message.DeduplicationKey = new(draft.DeduplicationKey + ":" + recipientID.String())
		}
		messages = append(messages, message)
	}
	if len(messages) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&messages).Error; err != nil {
		return fmt.Errorf("insert %s messages: %w", draft.Kind, err)
	}
	database.AfterCommit(tx, func() {
		for _, message := range messages {
			events.Publish(message.UserID, realtime.MessagesTag)
		}
	})
	return nil
}
