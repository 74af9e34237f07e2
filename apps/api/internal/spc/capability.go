package spc

import (
	"math"
	"slices"
)

// MinEstablishedReadingCount is the number of readings below which indices are preliminary.
const MinEstablishedReadingCount = 25

// Specification holds the optional tolerance limits of a characteristic.
type Specification struct {
	Lower, Upper *float64
}

// Indices are Cp and Cpk for the within sigma, or Pp and Ppk for the overall sigma.
type Indices struct {
	// Potential needs both specification limits.
	Potential *float64
	// Actual needs at least one.
	Actual *float64
}

// Capability describes a series. A value that the series cannot define is nil.
type Capability struct {
	ReadingCount              int
	IsPreliminary             bool
	Mean                      *float64
	SigmaWithin, SigmaOverall *float64
	Within, Overall           Indices
}

// ComputeCapability compares subgroups with specification.
func ComputeCapability(subgroups [][]float64, specification Specification) Capability {
	readings := slices.Concat(subgroups...)
	capability := Capability{ReadingCount: len(readings), IsPreliminary: len(readings) < MinEstablishedReadingCount}
	if len(readings) == 1 {
		capability.Mean = &readings[0]
	}
	process := EstimateProcess(subgroups)
	if process == nil {
		return capability
	}
	capability.Mean = &process.Mean
	capability.SigmaWithin = new(process.ComputeSigmaWithin())
	capability.SigmaOverall = new(computeStandardDeviation(readings, process.Mean))
	capability.Within = ComputeIndices(process.Mean, *capability.SigmaWithin, specification)
	capability.Overall = ComputeIndices(process.Mean, *capability.SigmaOverall, specification)
	return capability
}

// ComputeIndices returns no indices when sigma is 0.
func ComputeIndices(mean, sigma float64, specification Specification) Indices {
	lower, upper := math.Inf(-1), math.Inf(1)
	if specification.Lower != nil {
		lower = *specification.Lower
	}
	if specification.Upper != nil {
		upper = *specification.Upper
	}
	return Indices{
		Potential: keepFinite((upper - lower) / (6 * sigma)),
		Actual:    keepFinite(min(upper-mean, mean-lower) / (3 * sigma)),
	}
}

func keepFinite(value float64) *float64 {
	if math.IsInf(value, 0) || math.IsNaN(value) {
		return nil
	}
	return &value
}
