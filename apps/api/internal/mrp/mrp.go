// Package mrp calculates a time-phased, multi-level material requirements plan with exact
// quantities. It uses no database and no HTTP.
package mrp

import (
	"errors"
	"fmt"

	"github.com/shopspring/decimal"
)

// MaxQuantityDigits bounds the integer digits of a requirement, which multiplies at every level.
const MaxQuantityDigits = 30

// ErrCycle is returned for a BOM in which an item contains itself.
var ErrCycle = errors.New("mrp: Input.BomLines contains a cycle")

// QuantityLimitError names an item whose gross requirement has more than MaxQuantityDigits digits.
type QuantityLimitError struct {
	ItemIndex int
}

func (e *QuantityLimitError) Error() string {
	return fmt.Sprintf("mrp: gross requirement of item %d exceeds %d digits", e.ItemIndex, MaxQuantityDigits)
}

// Order is a positive quantity due in a period below Input.PeriodCount. A negative PeriodIndex is
// overdue.
type Order struct {
	PeriodIndex int
	Quantity    decimal.Decimal
}

// Item holds the planning inputs of one material.
type Item struct {
	LeadTime    int
	OnHand      decimal.Decimal
	SafetyStock decimal.Decimal
	// LotMultiple is positive.
	LotMultiple decimal.Decimal
	// MasterSchedule is built in full: it is neither netted against stock nor rounded to lots.
	MasterSchedule []Order
	// FirmOrders are receipts of the item and, one lead time earlier, demand for its components.
	FirmOrders []Order
}

// BomLine refers to items by their index in Input.Items.
type BomLine struct {
	ParentIndex, ChildIndex int
	QtyPer                  decimal.Decimal
}

// Input is everything that a plan depends on. PeriodCount is at least 1.
type Input struct {
	PeriodCount int
	Items       []Item
	BomLines    []BomLine
}

// Result is the plan of one item.
type Result struct {
	ItemIndex    int
	LowLevelCode int
	// IsShort is true when parent demand or safety stock needs a planned order.
	IsShort bool
	// IsLate is true when period 0 holds an overdue order or a planned release that was due earlier.
	IsLate bool
	// ParentLines and ComponentLines are the BOM lines in which the item is the child and the parent.
	ParentLines, ComponentLines []*BomLine

	MasterSchedule Series
	// GrossRequirements, NetRequirements, PlannedReceipts and PlannedReleases include MasterSchedule.
	GrossRequirements, NetRequirements, PlannedReceipts, PlannedReleases Series
	FirmReceipts, FirmReleases                                           Series
	ProjectedOnHand                                                      Series
}

// Calculate passes the result of every item to emit, parents before their components. The result
// is overwritten after emit returns, so memory does not grow with the size of the output.
func Calculate(input Input, emit func(*Result) error) error {
	graph, err := buildGraph(input)
	if err != nil {
		return err
	}
	planner := newPlanner(input)
	for _, itemIndex := range graph.topologicalOrder {
		result, err := planner.planItem(itemIndex, graph.vertices[itemIndex])
		if err != nil {
			return err
		}
		if err := emit(result); err != nil {
			return err
		}
	}
	return nil
}
