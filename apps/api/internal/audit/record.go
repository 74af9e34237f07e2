// Package audit writes and lists the history of resources. Entries commit with the write that they
// describe.
package audit

import (
	"fmt"

	"gorm.io/gorm"

	"rondel/internal/model"
	"rondel/internal/policy"
)

// RecordCreation notes that the actor created the resource.
func RecordCreation(tx *gorm.DB, actor policy.Actor, ref model.Ref) error {
	return Record(tx, actor, ref, model.AuditEntry{Action: model.AuditCreated})
}

// RecordDeletion notes that the actor deleted the resource that had the title.
func RecordDeletion(tx *gorm.DB, actor policy.Actor, ref model.Ref, title string) error {
	return Record(tx, actor, ref, model.AuditEntry{Action: model.AuditDeleted, Before: &title})
}

// RecordAddition notes that the actor added a part, such as a "task" or "file", to the resource.
func RecordAddition(tx *gorm.DB, actor policy.Actor, ref model.Ref, partKind, title string) error {
	return Record(tx, actor, ref, model.AuditEntry{Action: model.AuditAdded, Field: &partKind, After: &title})
}

// RecordRemoval notes that the actor removed a part from the resource.
func RecordRemoval(tx *gorm.DB, actor policy.Actor, ref model.Ref, partKind, title string) error {
	return Record(tx, actor, ref, model.AuditEntry{Action: model.AuditRemoved, Field: &partKind, Before: &title})
}

// Record appends entries to the resource's history. It fills their ID, reference and actor.
func Record(tx *gorm.DB, actor policy.Actor, ref model.Ref, entries ...model.AuditEntry) error {
	if len(entries) == 0 {
		return nil
	}
	for index := range entries {
		entry := &entries[index]
		entry.ID, entry.OrgID, entry.ActorID = model.NewID(), actor.OrgID, actor.UserID
		entry.RefType, entry.RefID = ref.Type, ref.ID
	}
	if err := tx.Create(&entries).Error; err != nil {
		return fmt.Errorf("record history of %s %s: %w", ref.Type, ref.ID, err)
	}
	return nil
}
