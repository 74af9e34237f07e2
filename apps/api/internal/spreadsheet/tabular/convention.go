package tabular

import "slices"

// Convention is a regional way to write numbers or dates.
type Convention string

// The conventions. anyConvention marks a spelling that has one meaning everywhere.
const (
	DecimalPoint Convention = "point"
	DecimalComma Convention = "comma"
	DayFirst     Convention = "dmy"
	MonthFirst   Convention = "mdy"
	YearFirst    Convention = "ymd"

	anyConvention Convention = ""
)

// Candidate is the canonical value that a cell has under one convention.
type Candidate struct {
	Convention Convention
	Value      string
}

// ResolveColumn narrows the candidates of each cell of one column, in place. A cell ends with none
// when it is invalid, with one when its value is certain, and with several when it is ambiguous.
// Without a chosen convention, the cells that only some conventions can read decide for the others.
func ResolveColumn(column [][]Candidate, chosen Convention) {
	if chosen != anyConvention {
		for index, candidates := range column {
			column[index] = keepConventions(candidates, []Convention{chosen, anyConvention})
		}
		return
	}
	possible := []Convention{DecimalPoint, DecimalComma, DayFirst, MonthFirst, YearFirst}
	for _, candidates := range column {
		if len(candidates) > 0 && candidates[0].Convention != anyConvention {
			possible = slices.DeleteFunc(possible, func(convention Convention) bool {
				return !slices.ContainsFunc(candidates, func(candidate Candidate) bool { return candidate.Convention == convention })
			})
		}
	}
	for index, candidates := range column {
		if len(candidates) < 2 {
			continue
		}
		if len(possible) > 0 {
			candidates = keepConventions(candidates, possible)
		}
		if !slices.ContainsFunc(candidates, func(candidate Candidate) bool { return candidate.Value != candidates[0].Value }) {
			candidates = candidates[:1]
		}
		column[index] = candidates
	}
}

func keepConventions(candidates []Candidate, conventions []Convention) []Candidate {
	return slices.DeleteFunc(candidates, func(candidate Candidate) bool { return !slices.Contains(conventions, candidate.Convention) })
}

func newCertainCandidate(value string) []Candidate {
	return []Candidate{{Convention: anyConvention, Value: value}}
}
