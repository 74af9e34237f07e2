package reminder

import (
	_ "embed"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/model"
)

const (
	digestHeading   = "Still to do"
	insertBatchSize = 1000
)

//go:embed digests.sql
var digestsSQL string

var labelsByCategory = map[string]struct{ singular, plural string }{
	"node":   {"node", "nodes"},
	"task":   {"improvement task", "improvement tasks"},
	"topic":  {"improvement topic", "improvement topics"},
	"record": {"record to review", "records to review"},
	"change": {"change to approve", "changes to approve"},
}

// digestLine is one row of digests.sql.
type digestLine struct {
	UserID        uuid.UUID
	Category      string
	ItemCount     int
	OverdueCount  int
	Titles        string
	HasMoreTitles bool
}

// sendDigests stores this week's digest for each user who has work and no digest yet, and returns
// their number.
func (s *Service) sendDigests(tx *gorm.DB, orgID uuid.UUID, today civil.Date) (int, error) {
	var lines []digestLine
	if err := tx.Raw(openItemsSQL+digestsSQL, map[string]any{"orgID": orgID, "today": today}).Scan(&lines).Error; err != nil {
		return 0, fmt.Errorf("summarize open items on %s: %w", today, err)
	}
	var digests []model.Message
	for index, line := range lines {
		if index == 0 || lines[index-1].UserID != line.UserID {
			digests = append(digests, newDigest(orgID, line.UserID, getWeekStart(today)))
			s.notifyAfterCommit(tx, line.UserID)
		}
		digests[len(digests)-1].Text += "\n" + formatLine(line)
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(digests, insertBatchSize)
	if result.Error != nil {
		return 0, fmt.Errorf("insert digests of %s: %w", today, result.Error)
	}
	return int(result.RowsAffected), nil
}

func newDigest(orgID, userID uuid.UUID, monday civil.Date) model.Message {
	return model.Message{
		ID: model.NewID(), OrgID: orgID, UserID: userID, Kind: model.MessageTaskDigest, Module: model.ModuleOther,
		RefType: model.RefUser, RefID: userID, Text: digestHeading,
		DeduplicationKey: new(fmt.Sprintf("digest:%s:%s", monday, userID)),
	}
}

// formatLine returns text such as "2 nodes (1 overdue): Gauge study, Pilot run".
func formatLine(line digestLine) string {
	labels := labelsByCategory[line.Category]
	text := "1 " + labels.singular
	if line.ItemCount > 1 {
		text = fmt.Sprintf("%d %s", line.ItemCount, labels.plural)
	}
	if line.OverdueCount > 0 {
		text += fmt.Sprintf(" (%d overdue)", line.OverdueCount)
	}
	text += ": " + line.Titles
	if line.HasMoreTitles {
		text += " and more"
	}
	return text
}
