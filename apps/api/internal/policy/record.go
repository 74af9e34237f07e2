package policy

import "rondel/internal/model"

// CanReviewRecord reports whether the actor may decide the disposition of the record.
func CanReviewRecord(actor Actor, record model.QualityRecord) bool {
	return actor.CanManageDepartment(record.DepartmentID)
}

// CanVoidRecord reports whether the actor may void the record. A record with a review request is
// voided only by a reviewer, so that its author cannot withdraw it from review. project is the
// template's project, or nil after that project was deleted.
func CanVoidRecord(actor Actor, record model.QualityRecord, project *model.Project) bool {
	if CanReviewRecord(actor, record) {
		return true
	}
	if record.ReviewRequested {
		return false
	}
	isProjectLead := actor.Role == model.RoleLead && project != nil && actor.LeadsProject(*project)
	return record.EnteredBy == actor.UserID || isProjectLead
}

// CanAttachToRecord reports whether the actor may add files to the record.
func CanAttachToRecord(actor Actor, record model.QualityRecord) bool {
	return record.VoidedAt == nil && (record.EnteredBy == actor.UserID || CanReviewRecord(actor, record))
}

// RecordAction is something that a user can do with a quality record.
type RecordAction string

// The record actions.
const (
	RecordReview     RecordAction = "review"
	RecordVoid       RecordAction = "void"
	RecordReenter    RecordAction = "reenter"
	RecordAttachFile RecordAction = "attachFile"
	RecordOpenTopic  RecordAction = "openTopic"
)

// ListRecordActions returns what the actor may do with the record now. isTemplateOffered tells
// whether its template is still in the entry list.
func ListRecordActions(actor Actor, record model.QualityRecord, project *model.Project, isTemplateOffered bool) []RecordAction {
	if record.VoidedAt != nil {
		if isTemplateOffered {
			return []RecordAction{RecordReenter}
		}
		return nil
	}
	var actions []RecordAction
	if record.IsAwaitingReview() && CanReviewRecord(actor, record) {
		actions = append(actions, RecordReview)
	}
	if CanVoidRecord(actor, record, project) {
		actions = append(actions, RecordVoid)
	}
	if CanAttachToRecord(actor, record) {
		actions = append(actions, RecordAttachFile)
	}
	if record.ReviewRequested && actor.CanAccessDepartment(record.DepartmentID) {
		actions = append(actions, RecordOpenTopic)
	}
	return actions
}
