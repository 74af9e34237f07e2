package demo

import (
	"context"
	"slices"

	"rondel/internal/core"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/project"
)

// Every day in these types is an offset from today.
type (
	projectPlan struct {
		title            string
		owner            policy.Actor
		startDay, dueDay int
		milestones       []milestonePlan
	}
	milestonePlan struct {
		title  string
		dueDay int
		nodes  []nodePlan
	}
	nodePlan struct {
		title  string
		owner  policy.Actor
		dueDay int
		state  model.NodeState
		// stateDay is when the node entered state.
		stateDay int
	}
)

var nodeDataByTitle = map[string][][2]string{
	"Gauge R&R study":   {{"Gauge", "Bore micrometer 04"}, {"%GRR", "8.4"}, {"Distinct categories", "16"}},
	"Process FMEA":      {{"Revision", "C"}, {"High-priority actions", "3"}},
	"Control plan":      {{"Phase", "Pre-launch"}, {"Special characteristics", "Bore diameter, surface roughness"}},
	"Packaging trial":   {{"Drop height", "0.8 m"}, {"Damaged parts", "2 of 24"}},
	"Burst test":        {{"Rated pressure", "40 bar"}, {"Burst pressure", "172 bar"}},
	"Leak test fixture": {{"Test pressure", "6 bar"}},
}

const rejectionComment = "Two housings were dented in the drop test. Add dividers and repeat it."

func listProjectPlans(p *plant) []projectPlan {
	const todo, started, submitted, done, rejected = model.NodeTodo, model.NodeInProgress, model.NodeSubmitted, model.NodeDone, model.NodeRejected
	return []projectPlan{
		{"Coolant filtration upgrade", p.lead, -150, -45, []milestonePlan{{"Commissioning", -45, []nodePlan{
			{"Select filter unit", p.lead, -110, done, -114},
			{"Install on Line 1", p.formerMember, -70, done, -66},
			{"Verify particle count", p.inspector, -48, done, -50},
		}}}},
		{"Leak test automation", p.planner, -90, 30, []milestonePlan{
			{"Fixture ready", -5, []nodePlan{
				{"Test specification", p.planner, -60, done, -62},
				{"Master leak calibration", p.assembler, -20, done, -15},
				{"Leak test fixture", p.assembler, -6, started, -14},
			}},
			{"Line release", 30, []nodePlan{{"Operator training", p.assemblyHead, 24, todo, 0}}},
		}},
		{"High-pressure seal design", p.designer, -80, 55, []milestonePlan{
			{"Prototype", -12, []nodePlan{
				{"Seal material selection", p.designer, -45, done, -47},
				{"Groove tolerance analysis", p.designer, -25, done, -26},
				{"Machine prototype grooves", p.member, -14, done, -16},
			}},
			{"Design validation", 55, []nodePlan{{"Thermal cycling test", p.designer, 20, started, -4}}},
		}},
		{"ISO 9001 surveillance audit", p.manager, -40, 40, []milestonePlan{{"Internal audits", 21, []nodePlan{
			{"Audit schedule", p.manager, -25, done, -28},
			{"Audit Assembly", p.head, 9, started, -2},
			{"Audit Machining", p.assemblyHead, 2, submitted, -1},
			{"Review calibration register", p.head, 18, todo, 0},
		}}}},
		{"Handle assembly error-proofing", p.planner, -30, 45, []milestonePlan{{"Pilot station", 25, []nodePlan{
			{"Map assembly errors", p.assembler, -12, done, -13},
			{"Torque tool interlock", p.planner, 12, started, -6},
		}}}},
		{"Casting supplier approval", p.head, -35, 60, []milestonePlan{{"First article", 28, []nodePlan{
			{"Supplier audit", p.head, -10, done, -11},
			{"First article inspection", p.inspector, 1, started, -3},
			{"Review material certificates", p.head, 2, started, -5},
			{"Sign part submission warrant", p.head, 28, todo, 0},
		}}}},
		{"Shaft grinding cell", p.lead, -8, 120, []milestonePlan{{"Machine order", 35, []nodePlan{
			{"Capacity study", p.head, 14, todo, 0},
			{"Cell layout", p.lead, 22, todo, 0},
			{"Approve investment", p.head, 33, todo, 0},
		}}}},
		{"Valve housing V2", p.head, -75, 73, []milestonePlan{
			{"Design freeze", -25, []nodePlan{
				{"Customer requirements", p.head, -58, done, -60},
				{"Design FMEA", p.designer, -42, done, -43},
				{"Burst test", p.inspector, -33, done, -31},
				{"Release drawings", p.lead, -26, done, -27},
			}},
			{"Process validation", 17, []nodePlan{
				{"Gauge R&R study", p.member, 1, submitted, 0},
				{"Control plan", p.lead, -2, started, -9},
				{"Process FMEA", p.member, -3, done, -4},
				{"Packaging trial", p.inspector, 10, rejected, -1},
				{"Run at rate", p.formerMember, 16, todo, 0},
			}},
			{"Start of production", 73, []nodePlan{
				{"Work instructions", p.lead, 45, todo, 0},
				{"Operator qualification", p.member, 60, todo, 0},
				{"Customer approval", p.head, 70, todo, 0},
			}},
		}},
	}
}

func seedProjects(ctx context.Context, p *plant) error {
	for _, plan := range listProjectPlans(p) {
		if err := seedProject(ctx, p, plan); err != nil {
			return err
		}
	}
	return nil
}

func seedProject(ctx context.Context, p *plant, plan projectPlan) error {
	projects := p.buildProjectService(plan.startDay)
	created, _, err := projects.CreateProject(ctx, plan.owner, project.Input{Title: plan.title, DueDate: p.getDate(plan.dueDay)})
	if err != nil {
		return err
	}
	for _, milestonePlan := range plan.milestones {
		input := project.MilestoneInput{Title: milestonePlan.title, DueDate: p.getDate(milestonePlan.dueDay)}
		milestone, _, err := projects.CreateMilestone(ctx, plan.owner, created.ID, input)
		if err != nil {
			return err
		}
		for _, nodePlan := range milestonePlan.nodes {
			input := project.NodeInput{Title: nodePlan.title, MilestoneID: &milestone.ID, OwnerID: &nodePlan.owner.UserID, DueDate: new(p.getDate(nodePlan.dueDay))}
			node, _, err := projects.CreateNode(ctx, plan.owner, created.ID, input)
			if err != nil {
				return err
			}
			if err := advanceNode(ctx, p, plan.owner, node, nodePlan); err != nil {
				return err
			}
		}
	}
	return nil
}

// advanceNode takes a new node through its workflow as far as plan.state, one step a day.
func advanceNode(ctx context.Context, p *plant, lead policy.Actor, node project.NodeView, plan nodePlan) (err error) {
	steps := []model.NodeState{model.NodeTodo, model.NodeInProgress, model.NodeSubmitted, plan.state}
	steps = steps[1 : slices.Index(steps, plan.state)+1]
	for index, state := range steps {
		dayOffset := plan.stateDay - (len(steps) - 1 - index)
		actor, transition := plan.owner, project.NodeTransition{State: state, Version: node.Version}
		if node.State == model.NodeSubmitted {
			actor = lead
		}
		if state == model.NodeRejected {
			transition.Comment = rejectionComment
		}
		if node, err = p.buildProjectService(dayOffset).TransitionNode(ctx, actor, node.ID, transition); err != nil {
			return err
		}
		if state == model.NodeInProgress {
			if node, err = enterNodeContent(ctx, p.backdateToDay(dayOffset), plan.owner, node); err != nil {
				return err
			}
		}
	}
	return nil
}

// enterNodeContent enters the node's data fields and files, which its submission will lock.
func enterNodeContent(ctx context.Context, dependencies core.Dependencies, owner policy.Actor, node project.NodeView) (_ project.NodeView, err error) {
	projects := project.Service{Dependencies: dependencies}
	for _, field := range nodeDataByTitle[node.Title] {
		node.Data[field[0]] = field[1]
		if node, err = projects.UpdateNode(ctx, owner, node.ID, project.NodePatch{Version: node.Version, Data: node.Data}); err != nil {
			return node, err
		}
	}
	return node, uploadFiles(ctx, dependencies, owner, model.Ref{Type: model.RefNode, ID: node.ID}, nodeFilesByTitle[node.Title]...)
}

func (p *plant) buildProjectService(dayOffset int) *project.Service {
	return &project.Service{Dependencies: p.backdateToDay(dayOffset)}
}

func (p *plant) backdateToDay(dayOffset int) core.Dependencies {
	return p.backdate(getDayDuration(-dayOffset))
}
