package spc

import (
	"math"
	"slices"
)

// rangeConstants holds d2, D3 and D4 by the number of readings in a range.
var rangeConstants = map[int]struct{ d2, lowerFactor, upperFactor float64 }{
	2:  {1.128, 0, 3.267},
	3:  {1.693, 0, 2.574},
	4:  {2.059, 0, 2.282},
	5:  {2.326, 0, 2.114},
	6:  {2.534, 0, 2.004},
	7:  {2.704, 0.076, 1.924},
	8:  {2.847, 0.136, 1.864},
	9:  {2.970, 0.184, 1.816},
	10: {3.078, 0.223, 1.777},
}

// movingRangeSpan is the number of readings in a moving range.
const movingRangeSpan = 2

// Process holds the estimates that control limits derive from. SubgroupSize is 1 to 10.
type Process struct {
	Mean         float64
	MeanRange    float64
	SubgroupSize int
}

// Limits are the three lines of a chart.
type Limits struct {
	Center, Lower, Upper float64
}

// EstimateProcess returns nil when subgroups has no range: it is empty, or holds a single reading.
func EstimateProcess(subgroups [][]float64) *Process {
	ranges := ComputeRanges(subgroups)
	if len(ranges) == 0 {
		return nil
	}
	return &Process{Mean: ComputeMean(slices.Concat(subgroups...)), MeanRange: ComputeMean(ranges), SubgroupSize: len(subgroups[0])}
}

// ComputeSigmaWithin returns the short-term standard deviation of one reading.
func (process Process) ComputeSigmaWithin() float64 {
	return process.MeanRange / rangeConstants[max(process.SubgroupSize, movingRangeSpan)].d2
}

// ComputePointSigma returns the standard deviation of a subgroup's mean.
func (process Process) ComputePointSigma() float64 {
	return process.ComputeSigmaWithin() / math.Sqrt(float64(process.SubgroupSize))
}

// ComputeLimits returns the lines of the individuals or X-bar chart.
func (process Process) ComputeLimits() Limits {
	distance := 3 * process.ComputePointSigma()
	return Limits{Center: process.Mean, Lower: process.Mean - distance, Upper: process.Mean + distance}
}

// ComputeRangeLimits returns the lines of the moving range or R chart.
func (process Process) ComputeRangeLimits() Limits {
	constants := rangeConstants[max(process.SubgroupSize, movingRangeSpan)]
	return Limits{Center: process.MeanRange, Lower: constants.lowerFactor * process.MeanRange, Upper: constants.upperFactor * process.MeanRange}
}

// Contains reports whether value is on or between the lower and upper limit.
func (limits Limits) Contains(value float64) bool {
	return limits.Lower <= value && value <= limits.Upper
}
