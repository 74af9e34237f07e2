package policy

import "rondel/internal/model"

// ControlChartAction is something that an actor may do to a control chart.
type ControlChartAction string

// The control chart actions.
const (
	ControlChartFixBaseline     ControlChartAction = "fix_baseline"
	ControlChartReleaseBaseline ControlChartAction = "release_baseline"
	ControlChartChooseRules     ControlChartAction = "choose_rules"
)

// ListControlChartActions returns what the actor may do now. hasVariation tells whether the shown
// points can serve as a baseline.
func ListControlChartActions(actor Actor, output model.Output, project *model.Project, chart model.ControlChart, hasVariation bool) []ControlChartAction {
	if !CanManageOutput(actor, output, project) {
		return nil
	}
	actions := []ControlChartAction{ControlChartChooseRules}
	if hasVariation {
		actions = append(actions, ControlChartFixBaseline)
	}
	if chart.Baseline != nil {
		actions = append(actions, ControlChartReleaseBaseline)
	}
	return actions
}
