package spc

import (
	"math"
	"slices"

	"github.com/shopspring/decimal"
)

const maxTargetBinCount = 15

// Bin counts the readings from Lower, inclusive, to Upper, exclusive.
type Bin struct {
	Lower, Upper float64
	Count        int
}

// BuildHistogram returns adjacent bins of one width, about √n of them. Constant readings give one
// bin whose bounds are equal.
func BuildHistogram(readings []float64) []Bin {
	if len(readings) == 0 {
		return nil
	}
	minimum, maximum := slices.Min(readings), slices.Max(readings)
	if minimum == maximum {
		return []Bin{{Lower: minimum, Upper: maximum, Count: len(readings)}}
	}
	width := chooseBinWidth(readings, subtract(maximum, minimum))
	origin := decimal.NewFromFloat(minimum).DivRound(width, 0).Mul(width)
	if origin.GreaterThan(decimal.NewFromFloat(minimum)) {
		origin = origin.Sub(width)
	}
	var bins []Bin
	for _, reading := range slices.Sorted(slices.Values(readings)) {
		for decimal.NewFromFloat(reading).GreaterThanOrEqual(origin) {
			bins = append(bins, Bin{Lower: origin.InexactFloat64(), Upper: origin.Add(width).InexactFloat64()})
			origin = origin.Add(width)
		}
		bins[len(bins)-1].Count++
	}
	return bins
}

// chooseBinWidth returns 1, 2 or 5 times a power of ten. The width is at least the readings'
// resolution, because narrower bins would be empty between the values that a gauge can show.
func chooseBinWidth(readings []float64, span float64) decimal.Decimal {
	resolutionExponent := int32(math.MaxInt32)
	for _, reading := range readings {
		resolutionExponent = min(resolutionExponent, decimal.NewFromFloat(reading).Exponent())
	}
	targetBinCount := min(math.Ceil(math.Sqrt(float64(len(readings)))), maxTargetBinCount)
	targetWidth := max(span/targetBinCount, math.SmallestNonzeroFloat64)
	exponent := max(int32(math.Floor(math.Log10(targetWidth))), resolutionExponent)
	for _, factor := range []int64{1, 2, 5} {
		// A width up to √2 below the target is nearer to it than the next step.
		if width := decimal.New(factor, exponent); width.InexactFloat64()*math.Sqrt2 >= targetWidth {
			return width
		}
	}
	return decimal.New(10, exponent)
}
