package indicator

import (
	"context"
	"fmt"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// ActualView is an actual with its author.
type ActualView struct {
	model.IndicatorActual
	Author *model.UserSummary `gorm:"foreignKey:EnteredBy"`
}

// TableName implements GORM's Tabler.
func (ActualView) TableName() string { return "indicator_actuals" }

// ActualInput describes an actual. A nil CapturedAt is the time of receipt.
type ActualInput struct {
	ClientID        uuid.UUID
	PeriodKey       string
	Value           decimal.Decimal
	ReplaceExisting bool
	CapturedAt      *time.Time
}

var actualKeyset = database.Keyset[ActualView, string]{
	Column:        "indicator_actuals.period_key",
	IsDescending:  true,
	UpdatedColumn: "received_at",
	GetPosition:   func(actual ActualView) (string, uuid.UUID) { return actual.PeriodKey, actual.ID },
}

// ListActuals returns an indicator's actuals, latest period first.
func (s *Service) ListActuals(ctx context.Context, actor policy.Actor, indicatorID uuid.UUID, includeReplaced bool, request database.PageRequest) (database.Page[ActualView], error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, actor, model.Ref{Type: model.RefIndicator, ID: indicatorID}); err != nil {
		return database.Page[ActualView]{}, err
	}
	query := selectActuals(db, actor, indicatorID)
	if !includeReplaced {
		query = query.Where("replaced_at IS NULL")
	}
	return actualKeyset.FindPage(query, request)
}

// EnterActual stores the actual of a period. isCreated is false when input.ClientID was stored
// before, also if that actual has since been replaced.
func (s *Service) EnterActual(ctx context.Context, actor policy.Actor, indicatorID uuid.UUID, input ActualInput) (view ActualView, isCreated bool, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		// The lock serialises the entries of one indicator.
		indicator, lockErr := lockIndicator(tx, actor, indicatorID)
		if lockErr != nil && !apperror.HasCode(lockErr, apperror.NotFound) {
			return lockErr
		}
		// A retry succeeds even if its author can no longer view the indicator.
		stored := selectActuals(tx, actor, indicatorID).Where("client_id = ? AND entered_by = ?", input.ClientID, actor.UserID).Find(&view)
		if stored.Error != nil {
			return fmt.Errorf("find actual with clientId %s: %w", input.ClientID, stored.Error)
		}
		if isCreated = stored.RowsAffected == 0; !isCreated {
			return nil
		}
		if lockErr != nil {
			return lockErr
		}
		view.Author = &model.UserSummary{ID: actor.UserID, DisplayName: actor.DisplayName, Active: true}
		view.IndicatorActual, err = s.insertActual(tx, actor, indicator, input)
		return err
	})
	return view, isCreated, err
}

func (s *Service) insertActual(tx *gorm.DB, actor policy.Actor, indicator model.Indicator, input ActualInput) (model.IndicatorActual, error) {
	receivedAt := s.Now()
	if err := validatePeriodKey(indicator, input.PeriodKey, actor.ToLocalDate(receivedAt)); err != nil {
		return model.IndicatorActual{}, err
	}
	if err := replaceExistingActual(tx, indicator, input, receivedAt); err != nil {
		return model.IndicatorActual{}, err
	}
	actual := model.IndicatorActual{
		ID: model.NewID(), OrgID: actor.OrgID, ClientID: input.ClientID, IndicatorID: indicator.ID, PeriodKey: input.PeriodKey,
		Value: input.Value, Target: indicator.Target, IsTargetMet: !indicator.Direction.IsWorse(input.Value, indicator.Target),
		EnteredBy: actor.UserID, EnteredAt: model.ClampCaptureTime(input.CapturedAt, receivedAt), ReceivedAt: receivedAt,
	}
	isInserted, err := database.InsertOnce(tx, &actual, "client_id")
	if err != nil {
		return actual, err
	}
	if !isInserted {
		return actual, apperror.New(apperror.DuplicateKey, "This entry was already saved elsewhere.")
	}
	// The version stays, so that an entry never conflicts with an open edit form.
	if err := tx.Model(&indicator).Update("updated_at", receivedAt).Error; err != nil {
		return actual, fmt.Errorf("set updated_at of indicator %s: %w", indicator.ID, err)
	}
	return actual, nil
}

func validatePeriodKey(indicator model.Indicator, periodKey string, today civil.Date) error {
	kind := period.Kind(indicator.Period)
	parsed, err := period.ParseAs(kind, periodKey)
	if err != nil {
		return apperror.NewInvalidField("periodKey", period.DescribeFormat(kind))
	}
	if parsed.Start().After(today) {
		return apperror.NewInvalidField("periodKey", "This period has not started yet.")
	}
	return nil
}

// replaceExistingActual marks the period's actual, if any, as replaced. Without input.ReplaceExisting
// it returns actual_exists instead.
func replaceExistingActual(tx *gorm.DB, indicator model.Indicator, input ActualInput, replacedAt time.Time) error {
	var existing model.IndicatorActual
	result := tx.Where("indicator_id = ? AND period_key = ? AND replaced_at IS NULL", indicator.ID, input.PeriodKey).Find(&existing)
	if result.Error != nil {
		return fmt.Errorf("find actual of period %s: %w", input.PeriodKey, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if !input.ReplaceExisting {
		amount := strings.TrimSpace(existing.Value.String() + " " + indicator.Unit)
		if indicator.Unit == "%" {
			amount = existing.Value.String() + "%"
		}
		return apperror.Newf(apperror.ActualExists, "This period already has an actual of %s.", amount)
	}
	if err := tx.Model(&existing).Update("replaced_at", replacedAt).Error; err != nil {
		return fmt.Errorf("replace actual %s: %w", existing.ID, err)
	}
	return nil
}

func selectActuals(db *gorm.DB, actor policy.Actor, indicatorID uuid.UUID) *gorm.DB {
	return db.Joins("Author").Scopes(database.InOrganisation(actor.OrgID)).Where("indicator_id = ?", indicatorID)
}
