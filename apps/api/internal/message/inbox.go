package message

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// inboxColumns uses scalar subqueries, because PostgreSQL may answer EXISTS by hashing a whole table.
const inboxColumns = `messages.*, CASE ref_type
	WHEN 'project' THEN (SELECT true FROM projects WHERE id = messages.ref_id)
	WHEN 'node' THEN (SELECT true FROM nodes WHERE id = messages.ref_id)
	WHEN 'output' THEN (SELECT true FROM outputs WHERE id = messages.ref_id AND deleted_at IS NULL)
	WHEN 'board' THEN (SELECT true FROM boards WHERE id = messages.ref_id)
	WHEN 'indicator' THEN (SELECT true FROM indicators WHERE id = messages.ref_id)
	WHEN 'change' THEN (SELECT true FROM changes WHERE id = messages.ref_id)
	WHEN 'topic' THEN (SELECT true FROM topics WHERE id = messages.ref_id)
	ELSE true
END IS NULL AS is_item_deleted`

// View is a message with its derived values.
type View struct {
	model.Message
	IsItemDeleted bool `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (View) TableName() string { return "messages" }

// Filter narrows the actor's messages. A nil field keeps every message.
type Filter struct {
	IDs      *[]uuid.UUID
	Module   *model.Module
	Kind     *model.MessageKind
	IsUnread *bool
}

// ModuleCount counts the unread messages of one module.
type ModuleCount struct {
	Module              model.Module
	UnreadCount         int
	UnreadReminderCount int
}

var inboxKeyset = database.Keyset[View, time.Time]{
	Column:       "messages.created_at",
	IsDescending: true,
	GetPosition:  func(view View) (time.Time, uuid.UUID) { return view.CreatedAt, view.ID },
}

// ListMessages returns the actor's messages, newest first.
func (s *Service) ListMessages(ctx context.Context, actor policy.Actor, filter Filter, request database.PageRequest) (database.Page[View], error) {
	return inboxKeyset.FindPage(s.selectMessages(ctx, actor, filter).Select(inboxColumns), request)
}

// CountUnread returns the actor's total and one count for each of model.Modules.
func (s *Service) CountUnread(ctx context.Context, actor policy.Actor) (total int, counts []ModuleCount, err error) {
	var storedCounts []ModuleCount
	err = s.selectMessages(ctx, actor, Filter{IsUnread: new(true)}).
		Select("module, count(*) AS unread_count, count(*) FILTER (WHERE kind = 'reminder') AS unread_reminder_count").
		Group("module").Find(&storedCounts).Error
	if err != nil {
		return 0, nil, fmt.Errorf("count unread messages of user %s: %w", actor.UserID, err)
	}
	for _, module := range model.Modules {
		count := ModuleCount{Module: module}
		if index := slices.IndexFunc(storedCounts, func(stored ModuleCount) bool { return stored.Module == module }); index >= 0 {
			count = storedCounts[index]
		}
		total, counts = total+count.UnreadCount, append(counts, count)
	}
	return total, counts, nil
}

// MarkRead marks the actor's messages that match filter. IDs of other messages are ignored.
func (s *Service) MarkRead(ctx context.Context, actor policy.Actor, filter Filter) error {
	filter.IsUnread = new(true)
	if err := s.selectMessages(ctx, actor, filter).Updates(map[string]any{"read": true, "updated_at": s.Now()}).Error; err != nil {
		return fmt.Errorf("mark messages of user %s read: %w", actor.UserID, err)
	}
	return nil
}

// selectMessages needs no organisation scope, because a user has one organisation. Without it, the
// unread count reads only its index.
func (s *Service) selectMessages(ctx context.Context, actor policy.Actor, filter Filter) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("messages").Where("user_id = ?", actor.UserID).
		Scopes(database.FilterEqual("module", filter.Module), database.FilterEqual("kind", filter.Kind))
	if filter.IDs != nil {
		query = query.Where("id IN ?", *filter.IDs)
	}
	// A literal condition lets a prepared statement use the partial index.
	switch {
	case filter.IsUnread == nil:
		return query
	case *filter.IsUnread:
		return query.Where("NOT read")
	default:
		return query.Where("read")
	}
}
