// Package spc holds the calculations of statistical process control. Its input is a series of
// subgroups of one size; an individuals chart has subgroups of size 1.
package spc

import (
	"math"
	"math/big"
	"slices"

	"github.com/shopspring/decimal"
)

// ComputeMean returns the mean of one or more values. It sums exact decimals, because a rounding
// error would turn a tie into a trend and give constant readings a variation.
func ComputeMean(values []float64) float64 {
	if len(values) == 1 {
		return values[0]
	}
	sum := decimal.Zero
	for _, value := range values {
		sum = sum.Add(decimal.NewFromFloat(value))
	}
	mean, _ := new(big.Rat).Quo(sum.Rat(), big.NewRat(int64(len(values)), 1)).Float64()
	return mean
}

// ComputeRanges returns the range of each subgroup. For subgroups of size 1 it returns the moving
// ranges, of which the first belongs to the second subgroup.
func ComputeRanges(subgroups [][]float64) []float64 {
	var ranges []float64
	for index, subgroup := range subgroups {
		if len(subgroup) > 1 {
			ranges = append(ranges, subtract(slices.Max(subgroup), slices.Min(subgroup)))
		} else if index > 0 {
			ranges = append(ranges, math.Abs(subtract(subgroup[0], subgroups[index-1][0])))
		}
	}
	return ranges
}

// computeStandardDeviation returns the sample standard deviation (n − 1) of two or more values.
func computeStandardDeviation(values []float64, mean float64) float64 {
	sumOfSquares := 0.0
	for _, value := range values {
		sumOfSquares += (value - mean) * (value - mean)
	}
	return math.Sqrt(sumOfSquares / float64(len(values)-1))
}

// subtract keeps the decimal digits that float subtraction loses between large, close values.
func subtract(minuend, subtrahend float64) float64 {
	return decimal.NewFromFloat(minuend).Sub(decimal.NewFromFloat(subtrahend)).InexactFloat64()
}
