package qualityrecord

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

var (
	errAlreadyVoided   = apperror.New(apperror.InvalidTransition, "This record has been voided.")
	errAlreadyReviewed = apperror.New(apperror.InvalidTransition, "This record has already been reviewed.")
	errNoReviewNeeded  = apperror.New(apperror.InvalidTransition, "This record is in spec and needs no review.")
)

var dispositionLabels = map[model.Disposition]string{
	model.DispositionUseAsIs:          "use as is",
	model.DispositionRework:           "rework",
	model.DispositionScrap:            "scrap",
	model.DispositionMeasurementError: "measurement error",
}

// ReviewRecord stores the disposition of a record that awaits review, and tells its author.
func (s *Service) ReviewRecord(ctx context.Context, actor policy.Actor, id uuid.UUID, disposition model.Disposition, comment string) (RecordView, error) {
	return s.changeRecord(ctx, actor, id, func(tx *gorm.DB, view RecordView) error {
		switch {
		case !policy.CanReviewRecord(actor, view.QualityRecord):
			return apperror.ErrForbidden
		case view.VoidedAt != nil:
			return errAlreadyVoided
		case view.ReviewedAt != nil:
			return errAlreadyReviewed
		case !view.ReviewRequested:
			return errNoReviewNeeded
		}
		return s.storeDecision(tx, actor, view, decision{
			columns: map[string]any{
				"disposition": disposition, "review_comment": strings.TrimSpace(comment), "reviewed_by": actor.UserID, "reviewed_at": s.Now(),
			},
			auditEntry:  model.AuditEntry{Field: new("disposition"), After: new(string(disposition)), Comment: patch.TrimOptional(&comment)},
			messageText: fmt.Sprintf("%s reviewed %s: %s", actor.DisplayName, describeRecord(view), dispositionLabels[disposition]),
		})
	})
}

// VoidRecord withdraws a record from charts, counts and review, and tells its author.
func (s *Service) VoidRecord(ctx context.Context, actor policy.Actor, id uuid.UUID, reason string) (RecordView, error) {
	return s.changeRecord(ctx, actor, id, func(tx *gorm.DB, view RecordView) error {
		if !policy.CanVoidRecord(actor, view.QualityRecord, view.getProject()) {
			return apperror.ErrForbidden
		}
		if view.VoidedAt != nil {
			return errAlreadyVoided
		}
		return s.storeDecision(tx, actor, view, decision{
			columns: map[string]any{"void_reason": strings.TrimSpace(reason), "voided_by": actor.UserID, "voided_at": s.Now()},
			auditEntry: model.AuditEntry{
				Field: new("verdict"), Before: new(string(view.GetVerdict())), After: new(string(model.VerdictVoided)), Comment: patch.TrimOptional(&reason),
			},
			messageText: fmt.Sprintf("%s voided %s", actor.DisplayName, describeRecord(view)),
		})
	})
}

// changeRecord runs change on the locked record and returns the result.
func (s *Service) changeRecord(ctx context.Context, actor policy.Actor, id uuid.UUID, change func(tx *gorm.DB, view RecordView) error) (RecordView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		view, err := database.FindByID[RecordView](selectRecordViews(tx, actor).Scopes(database.LockForUpdate), id)
		if err != nil {
			return err
		}
		view.fillDerivedValues(actor)
		return change(tx, view)
	})
	if err != nil {
		return RecordView{}, err
	}
	return s.GetRecord(ctx, actor, id)
}

// decision is a review or a voiding.
type decision struct {
	columns     map[string]any
	auditEntry  model.AuditEntry
	messageText string
}

func (s *Service) storeDecision(tx *gorm.DB, actor policy.Actor, view RecordView, decided decision) error {
	if err := tx.Model(&model.QualityRecord{ID: view.ID}).Updates(decided.columns).Error; err != nil {
		return fmt.Errorf("update record %s: %w", view.ID, err)
	}
	decided.auditEntry.Action = model.AuditUpdated
	ref := model.Ref{Type: model.RefRecord, ID: view.ID}
	if err := audit.Record(tx, actor, ref, decided.auditEntry); err != nil {
		return err
	}
	if err := message.MarkRequestsRead(tx, s.Events, view.ID); err != nil {
		return err
	}
	draft := message.Draft{Kind: model.MessageStatusChange, Module: model.ModuleQualityImprovement, Ref: ref, Text: decided.messageText}
	return message.Send(tx, s.Events, actor, draft, view.EnteredBy)
}

// requestReview messages the reviewers of a new record that needs a review, even its own author.
func (s *Service) requestReview(tx *gorm.DB, actor policy.Actor, view *RecordView) error {
	if !view.ReviewRequested {
		return nil
	}
	if err := fillWaitingFor(tx, actor, view); err != nil {
		return err
	}
	recipientIDs := make([]uuid.UUID, len(view.WaitingFor))
	for index, reviewer := range view.WaitingFor {
		recipientIDs[index] = reviewer.ID
	}
	cause := "Outside the current limits"
	if view.OutOfSpec {
		cause = "Out of spec"
	}
	return message.Send(tx, s.Events, actor, message.Draft{
		Kind: model.MessageReviewRequest, Module: model.ModuleQualityImprovement, IncludesActor: true,
		Ref: model.Ref{Type: model.RefRecord, ID: view.ID}, Text: cause + ": " + describeRecord(*view),
	}, recipientIDs...)
}

func describeRecord(view RecordView) string {
	if view.Lot == "" {
		return fmt.Sprintf("%s (%s)", view.Headline, view.OutputTitle)
	}
	return fmt.Sprintf("%s (%s, lot %s)", view.Headline, view.OutputTitle, view.Lot)
}
