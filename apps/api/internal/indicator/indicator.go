package indicator

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/measure"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// View is an indicator with its recent results.
type View struct {
	model.Indicator
	DepartmentName string `gorm:"->"`
	// RecentActuals holds the latest periods that have an actual, latest first.
	RecentActuals    []Point `gorm:"->;serializer:json"`
	CurrentPeriodKey string  `gorm:"-"`
	Series           []Point `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (View) TableName() string { return "indicators" }

// Filter narrows the indicator list.
type Filter struct {
	SearchText   *string
	DepartmentID *uuid.UUID
}

// Fields holds the editable fields. A nil field keeps its stored or default value.
type Fields struct {
	DepartmentID *uuid.UUID
	Name, Unit   *string
	Target       *decimal.Decimal
	Direction    *model.Direction
	Period       *model.IndicatorPeriod
}

var indicatorKeyset = database.Keyset[View, string]{
	Column:      "indicators.name",
	GetPosition: func(indicator View) (string, uuid.UUID) { return indicator.Name, indicator.ID },
}

var indicatorEditor = measure.Editor[model.Indicator]{Lock: lockIndicator, Validate: validatePeriodChange}

// ListIndicators returns the indicators that the actor may view, by name.
func (s *Service) ListIndicators(ctx context.Context, actor policy.Actor, filter Filter, request database.PageRequest) (database.Page[View], error) {
	query := s.selectIndicators(ctx, actor, listPeriodCount).Scopes(
		database.Search(filter.SearchText, "indicators.name"),
		database.FilterEqual("indicators.department_id", filter.DepartmentID))
	page, err := indicatorKeyset.FindPage(query, request)
	today := actor.ToLocalDate(s.Now())
	for index := range page.Items {
		page.Items[index].fillSeries(today, listPeriodCount)
	}
	return page, err
}

// GetIndicator returns one indicator with its long series.
func (s *Service) GetIndicator(ctx context.Context, actor policy.Actor, id uuid.UUID) (View, error) {
	view, err := database.FindByID[View](s.selectIndicators(ctx, actor, detailPeriodCount), id)
	if err != nil {
		return View{}, err
	}
	view.fillSeries(actor.ToLocalDate(s.Now()), detailPeriodCount)
	return view, nil
}

// CreateIndicator stores an indicator. isCreated is false when id was stored before.
func (s *Service) CreateIndicator(ctx context.Context, actor policy.Actor, id *uuid.UUID, fields Fields) (view View, isCreated bool, err error) {
	indicator := fields.applyTo(model.Indicator{Entity: model.NewEntity(actor.OrgID, id), DepartmentID: actor.DepartmentID, Period: model.PeriodMonth})
	if isCreated, err = indicatorEditor.Create(ctx, s.DB, actor, indicator); err != nil {
		return View{}, false, err
	}
	view, err = s.GetIndicator(ctx, actor, indicator.ID)
	return view, isCreated, err
}

// UpdateIndicator edits an indicator. Stored actuals keep their target and verdict.
func (s *Service) UpdateIndicator(ctx context.Context, actor policy.Actor, id uuid.UUID, version int, fields Fields) (View, error) {
	if err := indicatorEditor.Update(ctx, s.DB, actor, id, version, fields.applyTo); err != nil {
		return View{}, err
	}
	return s.GetIndicator(ctx, actor, id)
}

// DeleteIndicator deletes an indicator and its actuals.
func (s *Service) DeleteIndicator(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return indicatorEditor.Delete(ctx, s.DB, actor, id)
}

func (fields Fields) applyTo(indicator model.Indicator) model.Indicator {
	patch.Apply(&indicator.DepartmentID, fields.DepartmentID)
	patch.ApplyText(&indicator.Name, fields.Name)
	patch.ApplyText(&indicator.Unit, fields.Unit)
	patch.Apply(&indicator.Target, fields.Target)
	patch.Apply(&indicator.Direction, fields.Direction)
	patch.Apply(&indicator.Period, fields.Period)
	return indicator
}

func (s *Service) selectIndicators(ctx context.Context, actor policy.Actor, periodCount int) *gorm.DB {
	return s.DB.WithContext(ctx).Scopes(visibility.FilterIndicators(actor)).
		Joins("JOIN departments ON departments.id = indicators.department_id").
		Select(`indicators.*, departments.name AS department_name, to_json(ARRAY(
			SELECT json_build_object('periodKey', period_key, 'target', target, 'value', value, 'isTargetMet', is_target_met)
			FROM indicator_actuals WHERE indicator_id = indicators.id AND replaced_at IS NULL
			ORDER BY period_key DESC LIMIT ?)) AS recent_actuals`, periodCount)
}

func lockIndicator(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Indicator, error) {
	return database.FindByID[model.Indicator](tx.Scopes(visibility.FilterIndicators(actor), database.LockForUpdate), id)
}

func validatePeriodChange(tx *gorm.DB, stored, updated model.Indicator) error {
	if updated.Period == stored.Period {
		return nil
	}
	hasActuals, err := database.Exists(tx.Model(&model.IndicatorActual{}).Where("indicator_id = ?", stored.ID))
	if hasActuals {
		return apperror.NewInvalidField("period", "The period cannot change once actuals exist. Create a new indicator instead.")
	}
	return err
}
