package demo

import (
	"context"
	"fmt"
	"time"

	"rondel/internal/change"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// changePlan is a change that is created ageDays ago and takes one transition a day.
type changePlan struct {
	change.Input
	author, approver policy.Actor
	ageDays          int
	transitions      []model.ChangeState
	decisionComment  string
	tickedItemCount  int
}

func seedChanges(ctx context.Context, p *plant) error {
	for _, plan := range p.buildChangePlans() {
		if err := p.runChangePlan(ctx, plan); err != nil {
			return fmt.Errorf("seed change %q: %w", plan.Title, err)
		}
	}
	return p.markOldMessagesRead(ctx, model.RefChange)
}

func (p *plant) buildChangePlans() []changePlan {
	closed := []model.ChangeState{model.ChangeUnderReview, model.ChangeApproved, model.ChangeImplemented, model.ChangeClosed}
	submitted, approved, implemented := closed[:1], closed[:2], closed[:3]
	return []changePlan{
		{author: p.lead, approver: p.head, ageDays: 48, transitions: closed, tickedItemCount: 3, Input: change.Input{
			Title: "Ream the bore in one pass", Type: model.ChangeProcess, ProductRef: "Valve housing V2", Element: "Reaming, operation 30",
			Description:   "A six-flute carbide reamer holds the bore in one pass and saves 14 seconds a part.",
			EffectiveDate: new(p.getDate(-45)), FirstLot: "2647-A", ProductStatus: "Earlier lots remain usable",
			ChecklistTitles: []string{"CNC program 4410", "Setup sheet", "Process FMEA"},
		}, decisionComment: "The trial lot gave a Cpk of 1.6."},
		{
			author: p.member, approver: p.head, ageDays: 20, transitions: []model.ChangeState{model.ChangeUnderReview, model.ChangeRejected},
			decisionComment: "Not before the process has run a month without a signal.", Input: change.Input{
				Title: "Gauge every tenth housing", Type: model.ChangeDocument, ProductRef: "Valve housing V2", Element: "Control plan",
				Description: "Gauging every fifth part holds up the line at shift change.",
			},
		},
		{author: p.planner, approver: p.assemblyHead, ageDays: 12, transitions: implemented, tickedItemCount: 2, Input: change.Input{
			Title: "Fit O-rings with a guide cone", Type: model.ChangeProcess, ProductRef: "Ball valve DN15", Element: "Seal assembly",
			Description:   "The cone keeps the O-ring off the thread, where it was being pinched.",
			EffectiveDate: new(p.getDate(-9)), FirstLot: "V-886", ProductStatus: "Stock retested and released",
			ChecklistTitles: []string{"Work instruction WI-22", "Operator training", "Process FMEA"},
		}},
		{author: p.designer, approver: p.manager, ageDays: 7, transitions: approved, tickedItemCount: 1, Input: change.Input{
			Title: "Deepen the seal groove by 0.1 mm", Type: model.ChangeProduct, ProductRef: "Valve housing V2", Element: "Seal groove",
			Description:   "Brings the O-ring squeeze from 28% to 22%, as its maker recommends.",
			EffectiveDate: new(p.getDate(14)), ProductStatus: "Use up revision B stock",
			ChecklistTitles: []string{"Drawing, revision C", "CNC program 4410", "Inspection template", "Customer notification"},
		}},
		{author: p.assembler, ageDays: 3, transitions: submitted, Input: change.Input{
			Title: "Add the torque value to the packing list", Type: model.ChangeDocument, ProductRef: "Ball valve DN15", Element: "Packing",
			ChecklistTitles: []string{"Packing list template"},
		}},
		{author: p.member, ageDays: 2, Input: change.Input{
			Title: "Deburr shafts in the tumbler", Type: model.ChangeProcess, ProductRef: "Shaft", Element: "Deburring",
		}},
		{author: p.lead, ageDays: 1, transitions: submitted, Input: change.Input{
			Title: "New coolant supplier", Type: model.ChangeMaterial, ProductRef: "Valve housing V2", Element: "Coolant, Lines 1 and 2",
			Description:   "Our coolant is discontinued. In a two-week trial on Line 1 the replacement gave the same finish and tool life.",
			EffectiveDate: new(p.getDate(10)), ProductStatus: "No effect on finished stock",
			ChecklistTitles: []string{"Approved supplier list", "Safety data sheet", "Coolant check instruction"},
		}},
	}
}

func (p *plant) runChangePlan(ctx context.Context, plan changePlan) error {
	buildService := func(elapsedDays int) *change.Service {
		return &change.Service{Dependencies: p.backdate(getDayDuration(plan.ageDays-elapsedDays) + 3*time.Hour)}
	}
	detail, _, err := buildService(0).CreateChange(ctx, plan.author, plan.Input)
	if err != nil {
		return err
	}
	for index, state := range plan.transitions {
		service := buildService(index + 1)
		actor, transition := plan.author, change.Transition{State: state, Version: detail.Version}
		if detail.State == model.ChangeUnderReview {
			actor, transition.Comment = plan.approver, plan.decisionComment
		}
		if detail, err = service.TransitionChange(ctx, actor, detail.ID, transition); err != nil {
			return err
		}
		if state != model.ChangeApproved {
			continue
		}
		for _, item := range detail.Checklist[:plan.tickedItemCount] {
			if _, err := service.TickChecklistItem(ctx, plan.author, detail.ID, item.ID, true); err != nil {
				return err
			}
		}
	}
	return nil
}
