package spc_test

import (
	"encoding/json"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/spc"
)

type publishedCase struct {
	ID    string
	Input struct {
		Values              []float64
		Subgroups           [][]float64
		Mean, Center, Sigma float64
		Lsl, Usl            *float64
		Rule                string
	}
	Expected, Published map[string]any
}

func runCases(t *testing.T, fileName string, computeFigures func(publishedCase) map[string]any) {
	content, err := os.ReadFile("testdata/" + fileName)
	require.NoError(t, err)
	var file struct{ Cases []publishedCase }
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)
	for _, testCase := range file.Cases {
		t.Run(testCase.ID, func(t *testing.T) {
			encoded, err := json.Marshal(computeFigures(testCase))
			require.NoError(t, err)
			var actual map[string]any
			require.NoError(t, json.Unmarshal(encoded, &actual))
			for key, expected := range testCase.Expected {
				require.Contains(t, actual, key)
				if _, isNumber := expected.(float64); isNumber {
					assert.InDelta(t, expected, actual[key], 1e-8, key)
				} else {
					assert.Equal(t, expected, actual[key], key)
				}
			}
			for key, published := range testCase.Published {
				if text, isFigure := published.(string); isFigure {
					_, fraction, _ := strings.Cut(text, ".")
					figure, _ := actual[key].(float64)
					assert.Equal(t, text, strconv.FormatFloat(figure, 'f', len(fraction), 64), key)
				}
			}
		})
	}
}

func toIndividuals(values ...float64) [][]float64 {
	subgroups := make([][]float64, len(values))
	for index, value := range values {
		subgroups[index] = []float64{value}
	}
	return subgroups
}

func listIndicesOutside(limits spc.Limits, values []float64, firstIndex int) []int {
	indices := []int{}
	for index, value := range values {
		if !limits.Contains(value) {
			indices = append(indices, firstIndex+index)
		}
	}
	return indices
}

func TestEstimateProcess_MatchesPublishedCharts(t *testing.T) {
	runCases(t, "control-charts.json", func(testCase publishedCase) map[string]any {
		subgroups := toIndividuals(testCase.Input.Values...)
		process := spc.EstimateProcess(subgroups)
		limits, rangeLimits := process.ComputeLimits(), process.ComputeRangeLimits()
		return map[string]any{
			"mean": process.Mean, "mean_moving_range": process.MeanRange, "sigma_within": process.ComputeSigmaWithin(),
			"sigma_overall": spc.ComputeCapability(subgroups, spc.Specification{}).SigmaOverall,
			"lcl":           limits.Lower, "ucl": limits.Upper, "moving_range_ucl": rangeLimits.Upper,
			"beyond_limit_indices":              listIndicesOutside(limits, testCase.Input.Values, 1),
			"moving_range_beyond_limit_indices": listIndicesOutside(rangeLimits, spc.ComputeRanges(subgroups), 2),
		}
	})
}

func TestComputeCapability_MatchesPublishedIndices(t *testing.T) {
	runCases(t, "capability.json", func(testCase publishedCase) map[string]any {
		input := testCase.Input
		figures := map[string]any{}
		addIndices := func(prefix string, compute func(spc.Specification) spc.Indices) {
			twoSided := compute(spc.Specification{Lower: input.Lsl, Upper: input.Usl})
			figures[prefix], figures[prefix+"k"] = twoSided.Potential, twoSided.Actual
			figures[prefix+"l"] = compute(spc.Specification{Lower: input.Lsl}).Actual
			figures[prefix+"u"] = compute(spc.Specification{Upper: input.Usl}).Actual
		}
		if input.Subgroups == nil {
			addIndices("cp", func(limits spc.Specification) spc.Indices { return spc.ComputeIndices(input.Mean, input.Sigma, limits) })
			return figures
		}
		addIndices("cp", func(limits spc.Specification) spc.Indices {
			return spc.ComputeCapability(input.Subgroups, limits).Within
		})
		addIndices("pp", func(limits spc.Specification) spc.Indices {
			return spc.ComputeCapability(input.Subgroups, limits).Overall
		})
		capability, limits := spc.ComputeCapability(input.Subgroups, spc.Specification{}), spc.EstimateProcess(input.Subgroups).ComputeLimits()
		figures["mean"], figures["sigma_within"], figures["sigma_overall"] = capability.Mean, capability.SigmaWithin, capability.SigmaOverall
		figures["lcl"], figures["ucl"] = limits.Lower, limits.Upper
		return figures
	})
}

func TestFindViolations_MatchesPublishedIndices(t *testing.T) {
	runCases(t, "nelson-rules.json", func(testCase publishedCase) map[string]any {
		input := testCase.Input
		ruleNumber, err := strconv.Atoi(strings.TrimPrefix(input.Rule, "nelson_"))
		require.NoError(t, err)
		indices := []int{}
		for _, violation := range spc.FindViolations(input.Values, input.Center, input.Sigma, []spc.Rule{spc.Rule(ruleNumber)}) {
			indices = append(indices, violation.Index+1)
		}
		return map[string]any{"violation_indices": indices}
	})
}
