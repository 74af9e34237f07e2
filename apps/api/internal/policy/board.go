package policy

import "rondel/internal/model"

// BoardAction is something that a user may do with a board.
type BoardAction string

// The board actions.
const (
	BoardEnterValue BoardAction = "enterValue"
	BoardEdit       BoardAction = "edit"
	BoardDelete     BoardAction = "delete"
	BoardStartTopic BoardAction = "startTopic"
)

// CanEnterBoardValue reports whether the actor may enter a value on the board.
func CanEnterBoardValue(actor Actor, board model.Board) bool {
	return actor.CanAccessDepartment(board.DepartmentID)
}

// ListBoardActions returns the allowedActions of a board. status is nil before its first value.
func ListBoardActions(actor Actor, board model.Board, status *model.BoardStatus) []BoardAction {
	var actions []BoardAction
	if CanEnterBoardValue(actor, board) {
		actions = append(actions, BoardEnterValue)
	}
	if CanManageMeasure(actor, board) {
		actions = append(actions, BoardEdit, BoardDelete)
	}
	if status != nil && *status == model.BoardRed && actor.CanAccessDepartment(board.DepartmentID) {
		actions = append(actions, BoardStartTopic)
	}
	return actions
}
