package change

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// TickChecklistItem marks a related element as updated, or clears the mark. The change keeps its
// version, so that several people can tick at once.
func (s *Service) TickChecklistItem(ctx context.Context, actor policy.Actor, changeID, itemID uuid.UUID, isDone bool) (Detail, error) {
	return s.modifyChange(ctx, actor, changeID, func(tx *gorm.DB, change model.Change) error {
		if !policy.CanManageChange(actor, change) {
			return apperror.ErrForbidden
		}
		if !policy.CanTrackChange(actor, change) {
			return apperror.New(apperror.InvalidTransition, "Related elements can be ticked only after approval and before closing.")
		}
		item, err := database.FindByID[model.ChangeChecklistItem](tx.Where("change_id = ?", changeID), itemID)
		if err != nil || item.IsDone() == isDone {
			return err
		}
		columns := map[string]any{"completed_by": nil, "completed_at": nil}
		if isDone {
			columns = map[string]any{"completed_by": actor.UserID, "completed_at": s.Now()}
		}
		if err := tx.Model(&item).Updates(columns).Error; err != nil {
			return fmt.Errorf("update checklist item %s: %w", itemID, err)
		}
		if err := database.SetUpdatedAt(tx, "changes", changeID); err != nil {
			return err
		}
		return audit.Record(tx, actor, toRef(change), model.AuditEntry{
			Action:  model.AuditUpdated,
			Field:   new("checklistItem.done"),
			Before:  new(strconv.FormatBool(!isDone)),
			After:   new(strconv.FormatBool(isDone)),
			Comment: &item.Title,
		})
	})
}

// replaceChecklist loses no ticks, because only a draft is edited and a draft has none.
func replaceChecklist(tx *gorm.DB, actor policy.Actor, change model.Change, titles []string) error {
	before, err := findChecklist(tx, change.ID)
	if err != nil {
		return err
	}
	after := buildChecklist(change.ID, titles)
	if err := tx.Where("change_id = ?", change.ID).Delete(&model.ChangeChecklistItem{}).Error; err != nil {
		return fmt.Errorf("delete checklist of change %s: %w", change.ID, err)
	}
	if err := insertChecklist(tx, after); err != nil {
		return err
	}
	var entries []model.AuditEntry
	for _, title := range subtractTitles(before, after) {
		entries = append(entries, model.AuditEntry{Action: model.AuditRemoved, Field: new("checklistItem"), Before: &title})
	}
	for _, title := range subtractTitles(after, before) {
		entries = append(entries, model.AuditEntry{Action: model.AuditAdded, Field: new("checklistItem"), After: &title})
	}
	return audit.Record(tx, actor, toRef(change), entries...)
}

// subtractTitles returns the titles in items that are absent from excluded.
func subtractTitles(items, excluded []model.ChangeChecklistItem) []string {
	var titles []string
	for _, item := range items {
		if !slices.ContainsFunc(excluded, func(other model.ChangeChecklistItem) bool { return other.Title == item.Title }) {
			titles = append(titles, item.Title)
		}
	}
	return titles
}

func buildChecklist(changeID uuid.UUID, titles []string) []model.ChangeChecklistItem {
	items := make([]model.ChangeChecklistItem, len(titles))
	for index, title := range titles {
		items[index] = model.ChangeChecklistItem{ID: model.NewID(), ChangeID: changeID, Position: index, Title: strings.TrimSpace(title)}
	}
	return items
}

func insertChecklist(tx *gorm.DB, items []model.ChangeChecklistItem) error {
	if len(items) == 0 {
		return nil
	}
	if err := tx.Create(&items).Error; err != nil {
		return fmt.Errorf("insert checklist of change %s: %w", items[0].ChangeID, err)
	}
	return nil
}

func findChecklist(db *gorm.DB, changeID uuid.UUID) ([]model.ChangeChecklistItem, error) {
	var items []model.ChangeChecklistItem
	if err := db.Joins("Completer").Where("change_id = ?", changeID).Order("position").Find(&items).Error; err != nil {
		return nil, fmt.Errorf("find checklist of change %s: %w", changeID, err)
	}
	return items, nil
}

// findClosingBlocker returns why an implemented change cannot be closed, or nil.
func findClosingBlocker(checklist []model.ChangeChecklistItem) *string {
	openItemCount := len(slices.DeleteFunc(slices.Clone(checklist), model.ChangeChecklistItem.IsDone))
	switch openItemCount {
	case 0:
		return nil
	case 1:
		return new("1 related element still to update")
	default:
		return new(fmt.Sprintf("%d related elements still to update", openItemCount))
	}
}
