package model

import (
	"time"

	"github.com/google/uuid"

	"rondel/internal/spc"
)

// ControlChart holds the settings of one number field's chart.
type ControlChart struct {
	OrgID    uuid.UUID
	OutputID uuid.UUID  `gorm:"primaryKey"`
	FieldKey string     `gorm:"primaryKey"`
	Rules    []spc.Rule `gorm:"serializer:json"`
	// Baseline is nil while the limits come from the shown data.
	Baseline *Baseline `gorm:"serializer:json"`
	// LastViolationAt is when the latest rule violation message was sent.
	LastViolationAt *time.Time
}

// Baseline holds the estimates that control limits were fixed from. From and To are the entry times
// of its first and last point.
type Baseline struct {
	Mean         float64   `json:"mean"`
	MeanRange    float64   `json:"meanRange"`
	ReadingCount int       `json:"readingCount"`
	From         time.Time `json:"from"`
	To           time.Time `json:"to"`
	FixedBy      uuid.UUID `json:"fixedBy"`
	FixedAt      time.Time `json:"fixedAt"`
}

// ViolatingField is the stored result of a field whose default chart shows a rule violation. Rule,
// IsUpward, Value and EnteredAt describe the latest violating point and its lowest-numbered rule.
type ViolatingField struct {
	OutputID    uuid.UUID `gorm:"primaryKey"`
	FieldKey    string    `gorm:"primaryKey"`
	Label       string
	Unit        *string
	HasBaseline bool
	Rule        spc.Rule
	IsUpward    bool
	Value       float64
	EnteredAt   time.Time
	// PointTimes holds the entry time of each violating point, oldest first.
	PointTimes []time.Time `gorm:"serializer:json"`
}
