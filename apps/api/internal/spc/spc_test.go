package spc_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rondel/internal/spc"
)

func TestComputeCapability_KeepsPrecisionNearOneMillion(t *testing.T) {
	actual := spc.ComputeCapability(toIndividuals(1_000_000.001, 1_000_000.002, 1_000_000.003), spc.Specification{})

	assert.Equal(t, 1_000_000.002, *actual.Mean)
	assert.InEpsilon(t, 0.001/1.128, *actual.SigmaWithin, 1e-12)
	assert.InEpsilon(t, 0.001, *actual.SigmaOverall, 1e-6)
}

func TestComputeCapability_OmitsIndicesOfConstantReadings(t *testing.T) {
	actual := spc.ComputeCapability(toIndividuals(0.1, 0.1, 0.1), spc.Specification{Lower: new(0.1), Upper: new(1.0)})

	assert.Zero(t, *actual.SigmaOverall)
	assert.Equal(t, spc.Indices{}, actual.Within)
	assert.Equal(t, spc.Indices{}, actual.Overall)
}

func TestComputeCapability_IsPreliminaryUnder25Readings(t *testing.T) {
	subgroups := toIndividuals(slices.Repeat([]float64{1}, 25)...)

	assert.True(t, spc.ComputeCapability(subgroups[:24], spc.Specification{}).IsPreliminary)
	assert.False(t, spc.ComputeCapability(subgroups, spc.Specification{}).IsPreliminary)
}

func TestComputeMean_IgnoresTheOrderOfReadings(t *testing.T) {
	assert.Equal(t, spc.ComputeMean([]float64{0.1, 0.2, 0.3}), spc.ComputeMean([]float64{0.3, 0.2, 0.1}))
}

func TestFindViolations_SkipsZoneRulesWhenSigmaIsZero(t *testing.T) {
	assert.Empty(t, spc.FindViolations([]float64{1, 2, 2}, 0, 0, []spc.Rule{spc.RuleBeyondLimit, spc.RuleBeyondTwoSigma}))
}

func TestFindViolations_ReportsTheDirectionOfATrend(t *testing.T) {
	actual := spc.FindViolations([]float64{9, 8, 7, 6, 5, 4}, 0, 10, []spc.Rule{spc.RuleTrend})

	assert.Equal(t, []spc.Violation{{Rule: spc.RuleTrend, StartIndex: 0, Index: 5, IsUpward: false}}, actual)
}

func TestBuildHistogram_UsesNoBinNarrowerThanTheResolution(t *testing.T) {
	actual := spc.BuildHistogram(slices.Repeat([]float64{12.01, 12.02}, 50))

	assert.Equal(t, []spc.Bin{{Lower: 12.01, Upper: 12.02, Count: 50}, {Lower: 12.02, Upper: 12.03, Count: 50}}, actual)
}

func TestBuildHistogram_CountsEveryReadingInABoundedNumberOfBins(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		readings := rapid.SliceOfN(rapid.Float64Range(-1e15, 1e15), 1, 300).Draw(t, "readings")
		bins := spc.BuildHistogram(readings)

		readingCount := 0
		for _, bin := range bins {
			readingCount += bin.Count
		}
		require.Equal(t, len(readings), readingCount)
		require.LessOrEqual(t, len(bins), 25)
	})
}
