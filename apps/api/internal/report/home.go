package report

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// previewLength is the number of pending actions that Home and the overview list.
const previewLength = 5

// Home holds the figures of the Home tab.
type Home struct {
	HomeCounts
	Today          civil.Date
	PendingActions PendingActionPage
	// SetupChecklist is empty for other roles than administrator, and once every step is done.
	SetupChecklist []SetupStep
}

// HomeCounts are the four tiles.
type HomeCounts struct {
	OpenNodeCount, TodayEntryCount, OpenTopicCount, UnreadMessageCount int
}

// SetupStep is one line of a new organisation's checklist.
type SetupStep struct {
	Key    string
	IsDone bool
}

// GetHome returns the actor's counts, pending actions and set-up checklist.
func (s *Service) GetHome(ctx context.Context, actor policy.Actor) (Home, error) {
	db := s.DB.WithContext(ctx)
	home := Home{Today: actor.ToLocalDate(s.Now())}
	err := db.Raw(`
		SELECT (SELECT count(*) FROM nodes WHERE owner_id = @userID AND state <> 'done') AS open_node_count,
			(SELECT count(*) FROM quality_records WHERE entered_by = @userID AND entered_at >= @midnight AND voided_at IS NULL)
			+ (SELECT count(*) FROM board_values WHERE entered_by = @userID AND entered_at >= @midnight)
			+ (SELECT count(*) FROM indicator_actuals WHERE entered_by = @userID AND entered_at >= @midnight AND replaced_at IS NULL)
			+ (SELECT count(*) FROM stock_moves WHERE booked_by = @userID AND booked_at >= @midnight AND reason <> 'opening') AS today_entry_count,
			(@openTopics) AS open_topic_count,
			(SELECT count(*) FROM messages WHERE user_id = @userID AND NOT read) AS unread_message_count`,
		map[string]any{
			"userID":     actor.UserID,
			"midnight":   home.Today.In(actor.Location),
			"openTopics": db.Table("topics").Select("count(*)").Scopes(visibility.FilterTopics(actor)).Where("state <> 'closed'"),
		}).Scan(&home.HomeCounts).Error
	if err != nil {
		return Home{}, fmt.Errorf("compute home counts: %w", err)
	}
	if home.PendingActions, err = s.ListPendingActions(ctx, actor, database.PageRequest{Limit: new(previewLength)}); err != nil {
		return Home{}, err
	}
	if actor.Role == model.RoleAdmin {
		home.SetupChecklist, err = listSetupSteps(db, actor)
	}
	return home, err
}

func listSetupSteps(db *gorm.DB, actor policy.Actor) ([]SetupStep, error) {
	var steps []SetupStep
	err := db.Raw(`
		WITH steps (position, key, is_done) AS (VALUES
			(1, 'create_department', EXISTS (SELECT 1 FROM departments WHERE org_id = @orgID)),
			(2, 'invite_people', EXISTS (SELECT 1 FROM users WHERE org_id = @orgID AND id <> @userID)
				OR EXISTS (SELECT 1 FROM invitations WHERE org_id = @orgID)),
			(3, 'set_support_contact', EXISTS (SELECT 1 FROM organisations WHERE id = @orgID AND support_contact <> '')),
			(4, 'create_project', EXISTS (SELECT 1 FROM projects WHERE org_id = @orgID)),
			(5, 'create_template', EXISTS (
				SELECT 1 FROM outputs JOIN template_versions ON output_id = outputs.id WHERE org_id = @orgID AND fields -> 0 IS NOT NULL))
		)
		SELECT key, is_done FROM steps WHERE EXISTS (SELECT 1 FROM steps WHERE NOT is_done) ORDER BY position`,
		map[string]any{"orgID": actor.OrgID, "userID": actor.UserID}).Scan(&steps).Error
	if err != nil {
		return nil, fmt.Errorf("compute set-up checklist: %w", err)
	}
	return steps, nil
}
