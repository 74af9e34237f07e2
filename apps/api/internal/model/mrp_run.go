package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// MrpRun is one stored MRP calculation. The latest run has the highest Number.
type MrpRun struct {
	ID             uuid.UUID
	OrgID          uuid.UUID
	Number         int
	StartPeriodKey string
	PeriodCount    int
	ItemCount      int
	ShortageCount  int
	LateCount      int
	CreatedBy      uuid.UUID
	CreatedAt      time.Time
}

// MrpRunItem is the result of a run for one material, with the inputs as the run read them. Each
// series has one value per week, starting at the run's StartPeriodKey.
type MrpRunItem struct {
	RunID               uuid.UUID `gorm:"primaryKey"`
	MaterialID          uuid.UUID `gorm:"primaryKey"`
	Code                string
	Name                string
	Unit                string
	OnHand              int64
	LeadTimeWeeks       int
	SafetyStock         decimal.Decimal
	LotMultiple         decimal.Decimal
	LowLevelCode        int
	TotalNetRequirement decimal.Decimal
	// IsShort is true when parent demand or safety stock, not only the MPS, needs a planned order.
	IsShort               bool
	IsLate                bool
	HasReleases           bool
	FirstReleasePeriodKey *string
	// SortKey orders items by their first release and then by code.
	SortKey string `gorm:"->"`

	MasterSchedule    []decimal.Decimal `gorm:"serializer:json"`
	GrossRequirements []decimal.Decimal `gorm:"serializer:json"`
	FirmReceipts      []decimal.Decimal `gorm:"serializer:json"`
	ProjectedOnHand   []decimal.Decimal `gorm:"serializer:json"`
	NetRequirements   []decimal.Decimal `gorm:"serializer:json"`
	PlannedReceipts   []decimal.Decimal `gorm:"serializer:json"`
	PlannedReleases   []decimal.Decimal `gorm:"serializer:json"`
	FirmReleases      []decimal.Decimal `gorm:"serializer:json"`

	// Parents and Components map a material ID to the qtyPer of the BOM line.
	Parents    map[uuid.UUID]decimal.Decimal `gorm:"serializer:json"`
	Components map[uuid.UUID]decimal.Decimal `gorm:"serializer:json"`
}
