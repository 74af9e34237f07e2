package model

import "slices"

// StateTable maps each state to the states that may follow it.
type StateTable[State comparable] map[State][]State

// Allows reports whether the transition is in the table.
func (table StateTable[State]) Allows(from, to State) bool {
	return slices.Contains(table[from], to)
}
