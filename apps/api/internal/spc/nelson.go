package spc

import (
	"cmp"
	"math"
)

// Rule is the number of a Nelson rule.
type Rule int

// The Nelson rules.
const (
	RuleBeyondLimit Rule = iota + 1
	RuleShift
	RuleTrend
	RuleAlternation
	RuleBeyondTwoSigma
	RuleBeyondOneSigma
	RuleStratification
	RuleMixture
)

// MaxWindowLength is the largest number of points that a rule examines.
const MaxWindowLength = 15

// Violation is a pattern over the points from StartIndex to Index, which are 0-based and inclusive.
type Violation struct {
	Rule              Rule
	StartIndex, Index int
	// IsUpward tells whether the last point rises (RuleTrend) or is above the centre (other rules).
	IsUpward bool
}

type ruleDefinition struct {
	windowLength int
	needsSigma   bool
	// matches receives each point's distance from the centre line.
	matches func(deviations []float64, sigma float64) bool
}

var ruleDefinitions = map[Rule]ruleDefinition{
	RuleBeyondLimit:    {1, true, matchBeyond(3, 1)},
	RuleShift:          {9, false, matchBeyond(0, 9)},
	RuleTrend:          {6, false, matchSteps(1)},
	RuleAlternation:    {14, false, matchSteps(-1)},
	RuleBeyondTwoSigma: {3, true, matchBeyond(2, 2)},
	RuleBeyondOneSigma: {5, true, matchBeyond(1, 4)},
	RuleStratification: {MaxWindowLength, true, isStratified},
	RuleMixture:        {8, true, isMixture},
}

// FindViolations returns one violation per rule and full window that matches it, ordered by Index
// and then as in rules. Comparisons are strict. When sigma is 0, only rules 2, 3 and 4 apply.
func FindViolations(values []float64, center, sigma float64, rules []Rule) []Violation {
	deviations := make([]float64, len(values))
	var violations []Violation
	for index, value := range values {
		deviations[index] = value - center
		for _, rule := range rules {
			definition := ruleDefinitions[rule]
			startIndex := index + 1 - definition.windowLength
			if startIndex < 0 || (definition.needsSigma && sigma == 0) || !definition.matches(deviations[startIndex:index+1], sigma) {
				continue
			}
			isUpward := value > center
			if rule == RuleTrend {
				isUpward = value > values[index-1]
			}
			violations = append(violations, Violation{Rule: rule, StartIndex: startIndex, Index: index, IsUpward: isUpward})
		}
	}
	return violations
}

// matchBeyond matches when minCount points, the last included, are beyond sigmaCount on one side.
func matchBeyond(sigmaCount float64, minCount int) func([]float64, float64) bool {
	return func(deviations []float64, sigma float64) bool {
		last, threshold := deviations[len(deviations)-1], sigmaCount*sigma
		side := math.Copysign(1, last)
		return side*last > threshold && countMatches(deviations, func(deviation float64) bool { return side*deviation > threshold }) >= minCount
	}
}

// matchSteps matches when each step keeps (signProduct 1) or reverses (−1) the previous direction.
func matchSteps(signProduct int) func([]float64, float64) bool {
	return func(deviations []float64, _ float64) bool {
		for index := 2; index < len(deviations); index++ {
			if cmp.Compare(deviations[index], deviations[index-1])*cmp.Compare(deviations[index-1], deviations[index-2]) != signProduct {
				return false
			}
		}
		return true
	}
}

func isStratified(deviations []float64, sigma float64) bool {
	return countMatches(deviations, func(deviation float64) bool { return math.Abs(deviation) < sigma }) == len(deviations)
}

func isMixture(deviations []float64, sigma float64) bool {
	aboveCount := countMatches(deviations, func(deviation float64) bool { return deviation > sigma })
	belowCount := countMatches(deviations, func(deviation float64) bool { return deviation < -sigma })
	return aboveCount > 0 && belowCount > 0 && aboveCount+belowCount == len(deviations)
}

func countMatches(values []float64, matches func(float64) bool) int {
	matchCount := 0
	for _, value := range values {
		if matches(value) {
			matchCount++
		}
	}
	return matchCount
}
