package indicator

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/displaytext"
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
	query := selectActuals(db, actor).Where("indicator_id = ?", indicatorID)
	if !includeReplaced {
		query = query.Where("replaced_at IS NULL")
	}
	return actualKeyset.FindPage(query, request)
}

// EnterActual stores the actual of a period. isCreated is false when input.ClientID was stored
// before, whoever sends it now and also if that actual has since been replaced.
func (s *Service) EnterActual(ctx context.Context, actor policy.Actor, indicatorID uuid.UUID, input ActualInput) (view ActualView, isCreated bool, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		view.IndicatorActual, err = s.insertActual(tx, actor, indicatorID, input)
		return err
	})
	if err != nil {
		view, err = database.FindRepeatedEntry[ActualView](selectActuals(s.DB.WithContext(ctx), actor), input.ClientID, err)
		return view, false, err
	}
	view.Author = actor.ToUserSummary()
	return view, true, nil
}

func (s *Service) insertActual(tx *gorm.DB, actor policy.Actor, indicatorID uuid.UUID, input ActualInput) (model.IndicatorActual, error) {
	// The lock serialises the entries of one indicator.
	indicator, err := lockIndicator(tx, actor, indicatorID)
	if err != nil {
		return model.IndicatorActual{}, err
	}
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
	if err := database.InsertEntry(tx, &actual); err != nil {
		return actual, err
	}
	return actual, database.SetUpdatedAt(tx, "indicators", indicator.ID)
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
		amount := displaytext.AppendUnit(existing.Value.String(), indicator.Unit)
		return apperror.Newf(apperror.ActualExists, "This period already has an actual of %s.", amount)
	}
	if err := tx.Model(&existing).Update("replaced_at", replacedAt).Error; err != nil {
		return fmt.Errorf("replace actual %s: %w", existing.ID, err)
	}
	return nil
}

func selectActuals(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Joins("Author").Scopes(database.InOrganisation(actor.OrgID))
}
