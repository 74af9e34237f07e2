package reminder

import (
	_ "embed"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// noticeDays is how long before its due date an item is first reminded of.
const noticeDays = 2

var (
	//go:embed open_items.sql
	openItemsSQL string
	//go:embed reminders.sql
	remindersSQL string
)

// sendReminders stores one reminder per due item that has none for today, and returns their number.
func (s *Service) sendReminders(tx *gorm.DB, orgID uuid.UUID, today civil.Date) (reminderCount int, err error) {
	var recipients []struct {
		UserID        uuid.UUID
		ReminderCount int
	}
	parameters := map[string]any{"orgID": orgID, "today": today, "lastDueDate": today.AddDays(noticeDays), "now": s.Now()}
	if err := tx.Raw(openItemsSQL+remindersSQL, parameters).Scan(&recipients).Error; err != nil {
		return 0, fmt.Errorf("insert reminders of %s: %w", today, err)
	}
	for _, recipient := range recipients {
		reminderCount += recipient.ReminderCount
		s.notifyAfterCommit(tx, recipient.UserID)
	}
	return reminderCount, nil
}
