package policy

import "rondel/internal/model"

// IndicatorAction is something that a user may do with an indicator.
type IndicatorAction string

// The indicator actions.
const (
	IndicatorEnterActual IndicatorAction = "enterActual"
	IndicatorEdit        IndicatorAction = "edit"
	IndicatorDelete      IndicatorAction = "delete"
	IndicatorStartTopic  IndicatorAction = "startTopic"
)

// ListIndicatorActions returns the allowedActions of an indicator that the actor may view. Whoever
// may view it may enter its actuals and start a topic from it.
func ListIndicatorActions(actor Actor, indicator model.Indicator) []IndicatorAction {
	actions := []IndicatorAction{IndicatorEnterActual, IndicatorStartTopic}
	if CanManageMeasure(actor, indicator) {
		actions = append(actions, IndicatorEdit, IndicatorDelete)
	}
	return actions
}
