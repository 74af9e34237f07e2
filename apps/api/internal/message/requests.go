package message

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/realtime"
)

// A locked message is already being marked read, and waiting for it could deadlock.
const markRequestsReadStatement = `
	UPDATE messages SET read = true, updated_at = ?
	WHERE id = ANY (ARRAY(
		SELECT id FROM messages
		WHERE coalesce(reminder_item_id, ref_id) = ?
			AND NOT read AND kind IN ('review_request', 'pending_approval', 'reminder')
		FOR NO KEY UPDATE SKIP LOCKED
	))
	RETURNING user_id`

// MarkRequestsRead marks every user's review requests, pending approvals and reminders for itemID
// read. Call it once they are outdated, and before sending the item's next request.
func MarkRequestsRead(tx *gorm.DB, events *realtime.Hub, itemID uuid.UUID) error {
	var userIDs []uuid.UUID
	if err := tx.Raw(markRequestsReadStatement, tx.NowFunc(), itemID).Scan(&userIDs).Error; err != nil {
		return fmt.Errorf("mark requests for item %s read: %w", itemID, err)
	}
	database.AfterCommit(tx, func() {
		for _, userID := range userIDs {
			events.Publish(userID, realtime.MessagesTag)
		}
	})
	return nil
}
