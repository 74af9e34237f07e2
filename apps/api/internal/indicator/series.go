package indicator

import (
	"cloud.google.com/go/civil"
	"github.com/shopspring/decimal"

	"rondel/internal/period"
)

const (
	minPeriodCount    = 6
	listPeriodCount   = 12
	detailPeriodCount = 36
)

// Point is the result of one period. Value and IsTargetMet are nil when the period has no actual.
type Point struct {
	PeriodKey   string           `json:"periodKey"`
	Target      decimal.Decimal  `json:"target"`
	Value       *decimal.Decimal `json:"value"`
	IsTargetMet *bool            `json:"isTargetMet"`
}

// GetLatest returns the latest period that has an actual, or nil.
func (view *View) GetLatest() *Point {
	if len(view.RecentActuals) == 0 {
		return nil
	}
	return &view.RecentActuals[0]
}

// fillSeries derives consecutive periods from RecentActuals, oldest first. The running period is
// not missing yet, so it is included only once it has an actual.
func (view *View) fillSeries(today civil.Date, maxPeriodCount int) {
	last := period.FromDate(period.Kind(view.Period), today)
	view.CurrentPeriodKey = last.String()
	actualsByKey := make(map[string]Point, len(view.RecentActuals))
	for _, actual := range view.RecentActuals {
		actualsByKey[actual.PeriodKey] = actual
	}
	if _, hasActual := actualsByKey[view.CurrentPeriodKey]; !hasActual {
		last = last.Add(-1)
	}
	for offset := maxPeriodCount - 1; offset >= 0; offset-- {
		key := last.Add(-offset).String()
		if actual, hasActual := actualsByKey[key]; hasActual {
			view.Series = append(view.Series, actual)
		} else if len(view.Series) > 0 || offset < minPeriodCount {
			view.Series = append(view.Series, Point{PeriodKey: key, Target: view.Target})
		}
	}
}
