package demo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rondel/internal/improvement"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// topicPlan is a topic and its history. Each age is the time since that step; zero omits the step.
type topicPlan struct {
	improvement.TopicInput
	owner, reviewer                                 policy.Actor
	createdAge, startedAge, submittedAge, closedAge time.Duration
	tasks                                           []topicTaskPlan
	closingComment                                  string
	isEffective                                     bool
}

type topicTaskPlan struct {
	title        string
	taskType     model.TaskType
	owner        policy.Actor
	dueDay       int
	completedAge time.Duration
}

type topicSources struct {
	boreRecord, leakChart, scrapRate, downtimeBoard, controlPlanNode improvement.Source
}

func seedTopics(ctx context.Context, p *plant) error {
	sources, err := p.findTopicSources(ctx)
	if err != nil {
		return fmt.Errorf("find the sources of topics: %w", err)
	}
	for _, plan := range p.buildTopicPlans(sources) {
		if err := p.runTopicPlan(ctx, plan); err != nil {
			return fmt.Errorf("seed topic %q: %w", plan.Title, err)
		}
	}
	return p.markOldMessagesRead(ctx, model.RefTopic)
}

func (p *plant) findTopicSources(ctx context.Context) (topicSources, error) {
	db := p.DB.WithContext(ctx)
	var boreRecord, leakRecord model.QualityRecord
	var indicator model.Indicator
	var board model.Board
	var node model.Node
	err := errors.Join(
		db.Order("entered_at DESC").Take(&boreRecord, `out_of_spec_keys @> '["bore_diameter"]'`).Error,
		db.Take(&leakRecord, `out_of_spec_keys @> '["leak_rate"]'`).Error,
		db.Take(&indicator, "name = ?", "Scrap rate").Error,
		db.Take(&board, "name = ?", "Machine downtime").Error,
		db.Order("created_at").Take(&node, "title = ?", "Control plan").Error,
	)
	return topicSources{
		boreRecord:      improvement.Source{Type: model.SourceRecord, ID: boreRecord.ID},
		leakChart:       improvement.Source{Type: model.SourceControlChart, ID: leakRecord.OutputID, Key: new("leak_rate")},
		scrapRate:       improvement.Source{Type: model.SourceIndicator, ID: indicator.ID},
		downtimeBoard:   improvement.Source{Type: model.SourceBoard, ID: board.ID},
		controlPlanNode: improvement.Source{Type: model.SourceNode, ID: node.ID},
	}, err
}

func (p *plant) buildTopicPlans(sources topicSources) []topicPlan {
	return []topicPlan{
		{TopicInput: improvement.TopicInput{
			Title: "Handle cracks in the drop test", Kind: model.TopicRDDesign, DueDate: p.getDate(-40),
			ProblemStatement: "Three of ten prototype handles cracked at the hub in the 1 m drop test.",
			RootCauseSteps:   []string{"The hub wall is stressed beyond its limit", "The rib ends in a sharp corner"},
		}, owner: p.designer, reviewer: p.manager, createdAge: 70 * day, startedAge: 69 * day, submittedAge: 44 * day, closedAge: 42 * day,
			closingComment: "Two of ten still crack. The handle needs a tougher material.",
			tasks:          []topicTaskPlan{{"Add a 2 mm radius to the rib", model.TaskCorrective, p.designer, -50, 52 * day}},
		},
		{TopicInput: improvement.TopicInput{
			Title: "Valves fail the leak test", Kind: model.TopicProcess, DueDate: p.getDate(3), Source: &sources.leakChart,
			ParticipantIDs:   []uuid.UUID{p.assembler.UserID, p.designer.UserID},
			ProblemStatement: "About one valve in ten leaks above the limit at the pressure test bench and has to be reworked.",
			RootCauseSteps: []string{
				"The O-ring is cut", "It is pushed over the thread by hand", "The work instruction names no fitting tool",
			},
		}, owner: p.planner, reviewer: p.assemblyHead, createdAge: 28 * day, startedAge: 27 * day, submittedAge: 3 * day, closedAge: 2 * day,
			isEffective: true, closingComment: "No leak since the guide cone came in.",
			tasks: []topicTaskPlan{
				{"Retest the finished stock", model.TaskContainment, p.assembler, -25, 26 * day},
				{"Fit O-rings with a guide cone", model.TaskCorrective, p.planner, -9, 10 * day},
				{"Train both shifts", model.TaskPreventive, p.assembler, -4, 5 * day},
			},
		},
		{TopicInput: improvement.TopicInput{
			Title: "Scrap rate above target", Kind: model.TopicIndicator, DueDate: p.getDate(-1), Source: &sources.scrapRate,
			ParticipantIDs:   []uuid.UUID{p.member.UserID},
			ProblemStatement: "Most of last month's scrap was porous castings, found only after machining.",
			RootCauseSteps:   []string{"Porous castings reach the line", "Goods inwards checks dimensions only"},
		}, owner: p.inspector, reviewer: p.head, createdAge: 6 * day, startedAge: 5 * day, submittedAge: 5 * time.Hour,
			tasks: []topicTaskPlan{
				{"Quarantine the open casting batch", model.TaskContainment, p.member, -4, 4 * day},
				{"Weigh castings at goods inwards", model.TaskCorrective, p.inspector, 0, 2 * day},
			},
		},
		{TopicInput: improvement.TopicInput{
			Title: "Control plans finish late", Kind: model.TopicRDSchedule, DueDate: p.getDate(21), Source: &sources.controlPlanNode,
			ParticipantIDs:   []uuid.UUID{p.designer.UserID},
			ProblemStatement: "The control plan waits for the FMEA and has been late in the last three projects.",
		}, owner: p.lead, reviewer: p.manager, createdAge: 26 * time.Hour},
		{TopicInput: improvement.TopicInput{
			Title: "Long waits for a setter", Kind: model.TopicProcess, DueDate: p.getDate(9), Source: &sources.downtimeBoard,
			ProblemStatement: "Machines stand for up to 50 minutes while one setter serves both lines.",
		}, owner: p.formerMember, reviewer: p.head, createdAge: 30 * time.Minute, startedAge: 25 * time.Minute,
			tasks: []topicTaskPlan{{"Train a second setter", model.TaskCorrective, p.formerMember, 5, 0}},
		},
		{TopicInput: improvement.TopicInput{
			Title: "Oversize bores on Line 2", Kind: model.TopicInspection, DueDate: p.getDate(17), Source: &sources.boreRecord,
			ParticipantIDs:   []uuid.UUID{p.member.UserID, p.inspector.UserID},
			ProblemStatement: "Bores in lot 2701-B grew over the last shift and reached 12.08 mm, against a limit of 12.05 mm.",
			RootCauseSteps:   []string{"The reamer was worn", "It ran 900 parts past its life", "No tool counter on Line 2"},
		}, owner: p.lead, reviewer: p.head, createdAge: 8 * time.Minute, startedAge: 7 * time.Minute,
			tasks: []topicTaskPlan{
				{"Sort lot 2701-B", model.TaskContainment, p.inspector, 0, 4 * time.Minute},
				{"Fit a tool counter", model.TaskCorrective, p.member, 2, 2 * time.Minute},
				{"Update the control plan", model.TaskPreventive, p.lead, 15, 0},
			},
		},
	}
}

func (p *plant) runTopicPlan(ctx context.Context, plan topicPlan) error {
	plan.ReviewerID = &plan.reviewer.UserID
	topic, _, err := p.buildImprovementService(plan.createdAge).CreateTopic(ctx, plan.owner, plan.TopicInput)
	if err != nil {
		return err
	}
	for _, task := range plan.tasks {
		if err := p.runTopicTaskPlan(ctx, topic.ID, plan, task); err != nil {
			return err
		}
	}
	steps := []struct {
		age        time.Duration
		actor      policy.Actor
		transition improvement.Transition
	}{
		{plan.startedAge, plan.owner, improvement.Transition{State: model.TopicInProgress}},
		{plan.submittedAge, plan.owner, improvement.Transition{State: model.TopicInReview}},
		{plan.closedAge, plan.reviewer, improvement.Transition{State: model.TopicClosed, Comment: plan.closingComment, IsEffective: &plan.isEffective}},
	}
	for _, step := range steps {
		if step.age == 0 {
			break
		}
		step.transition.Version = topic.Version
		if topic, err = p.buildImprovementService(step.age).TransitionTopic(ctx, step.actor, topic.ID, step.transition); err != nil {
			return err
		}
	}
	return nil
}

func (p *plant) runTopicTaskPlan(ctx context.Context, topicID uuid.UUID, topic topicPlan, plan topicTaskPlan) error {
	task, _, err := p.buildImprovementService(topic.createdAge).CreateTask(ctx, topic.owner, topicID, improvement.TaskInput{
		Title: plan.title, Type: &plan.taskType, OwnerID: &plan.owner.UserID, DueDate: new(p.getDate(plan.dueDay)),
	})
	if err != nil || plan.completedAge == 0 {
		return err
	}
	_, err = p.buildImprovementService(plan.completedAge).UpdateTask(ctx, plan.owner, task.ID, improvement.TaskPatch{Version: task.Version, Done: new(true)})
	return err
}

func (p *plant) buildImprovementService(age time.Duration) *improvement.Service {
	return &improvement.Service{Dependencies: p.backdate(age)}
}
