package mrp

import (
	"math/big"
	"slices"
	"strconv"

	"github.com/shopspring/decimal"
)

// Series holds one non-negative quantity per period, as an integer multiple of 10^-scale. Unlike
// decimal.Decimal, a big.Int is updated in place, so a plan's millions of operations do not allocate.
type Series struct {
	values []big.Int
	scale  int32
}

// Sum returns the total of all periods.
func (s Series) Sum() decimal.Decimal {
	var sum big.Int
	for index := range s.values {
		sum.Add(&sum, &s.values[index])
	}
	return decimal.NewFromBigInt(&sum, -s.scale)
}

// FindFirstNonZero returns the index of the first period with a quantity, or -1.
func (s Series) FindFirstNonZero() int {
	return slices.IndexFunc(s.values, func(value big.Int) bool { return value.Sign() != 0 })
}

// AppendJSON appends the series to buffer as an array of numbers without trailing zeros.
func (s Series) AppendJSON(buffer []byte) []byte {
	buffer = append(buffer, '[')
	for index := range s.values {
		if index > 0 {
			buffer = append(buffer, ',')
		}
		buffer = appendNumber(buffer, &s.values[index], int(s.scale))
	}
	return append(buffer, ']')
}

func (s Series) reset() {
	for index := range s.values {
		s.values[index].SetUint64(0)
	}
}

// add places a quantity that is due before period 0 in period 0.
func (s Series) add(periodIndex int, quantity *big.Int) {
	value := &s.values[max(0, periodIndex)]
	value.Add(value, quantity)
}

func appendNumber(buffer []byte, value *big.Int, scale int) []byte {
	start := len(buffer)
	switch {
	case value.Sign() == 0:
		return append(buffer, '0')
	case value.IsUint64():
		buffer = strconv.AppendUint(buffer, value.Uint64(), 10)
	default:
		buffer = value.Append(buffer, 10)
	}
	for scale > 0 && buffer[len(buffer)-1] == '0' {
		buffer, scale = buffer[:len(buffer)-1], scale-1
	}
	if scale == 0 {
		return buffer
	}
	for len(buffer)-start <= scale {
		buffer = slices.Insert(buffer, start, '0')
	}
	return slices.Insert(buffer, len(buffer)-scale, '.')
}

// toFixedPoint returns quantity × 10^scale. quantity has at most scale decimal places.
func toFixedPoint(quantity decimal.Decimal, scale int32) *big.Int {
	return quantity.Shift(scale).BigInt()
}

// findScales returns the most decimal places of any quantity and of any QtyPer in input.
func findScales(input Input) (quantityScale, qtyPerScale int32) {
	for _, item := range input.Items {
		quantityScale = max(quantityScale, -item.OnHand.Exponent(), -item.SafetyStock.Exponent(), -item.LotMultiple.Exponent())
		for _, order := range slices.Concat(item.MasterSchedule, item.FirmOrders) {
			quantityScale = max(quantityScale, -order.Quantity.Exponent())
		}
	}
	for _, line := range input.BomLines {
		qtyPerScale = max(qtyPerScale, -line.QtyPer.Exponent())
	}
	return quantityScale, qtyPerScale
}
