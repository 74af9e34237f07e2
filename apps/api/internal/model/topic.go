package model

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// TopicKind classifies an improvement topic.
type TopicKind string

// The topic kinds.
const (
	TopicRDSchedule TopicKind = "rd_schedule"
	TopicRDDesign   TopicKind = "rd_design"
	TopicProcess    TopicKind = "process"
	TopicInspection TopicKind = "inspection"
	TopicIndicator  TopicKind = "indicator"
)

// Module returns the module that messages about a topic of this kind belong to.
func (kind TopicKind) Module() Module {
	if kind == TopicRDSchedule || kind == TopicRDDesign {
		return ModuleRDImprovement
	}
	return ModuleQualityImprovement
}

// ListTopicKinds returns the kinds that belong to the module.
func ListTopicKinds(module Module) []TopicKind {
	kinds := []TopicKind{TopicRDSchedule, TopicRDDesign, TopicProcess, TopicInspection, TopicIndicator}
	return slices.DeleteFunc(kinds, func(kind TopicKind) bool { return kind.Module() != module })
}

// TopicState is a step of a topic's workflow.
type TopicState string

// The topic states.
const (
	TopicOpen       TopicState = "open"
	TopicInProgress TopicState = "in_progress"
	TopicInReview   TopicState = "in_review"
	TopicClosed     TopicState = "closed"
)

// TopicTransitions is the workflow of a topic.
var TopicTransitions = StateTable[TopicState]{
	TopicOpen:       {TopicInProgress},
	TopicInProgress: {TopicInReview},
	TopicInReview:   {TopicClosed, TopicInProgress},
}

// SourceType names what a topic was raised from.
type SourceType string

// The source types. The source ID of a control chart is its output's.
const (
	SourceRecord       SourceType = "record"
	SourceControlChart SourceType = "control_chart"
	SourceIndicator    SourceType = "indicator"
	SourceNode         SourceType = "node"
	SourceBoard        SourceType = "board"
)

// Topic is an improvement topic. Number is shown as IT-21.
type Topic struct {
	Entity
	DepartmentID     uuid.UUID
	Number           int
	Kind             TopicKind
	Title            string
	OwnerID          uuid.UUID
	ReviewerID       uuid.UUID
	State            TopicState
	DueDate          civil.Date
	ProblemStatement string
	RootCauseSteps   []string `gorm:"serializer:json"`
	SourceType       *SourceType
	SourceID         *uuid.UUID
	SourceKey        *string
	SourceTitle      string
	SourceDetail     string
	SourceEnteredAt  *time.Time
	ReviewComment    *string      `audit:"-"`
	IsEffective      *bool        `audit:"-"`
	ClosedBy         *uuid.UUID   `audit:"-"`
	ClosedAt         *time.Time   `audit:"-"`
	Owner            *UserSummary `gorm:"foreignKey:OwnerID"`
	Reviewer         *UserSummary `gorm:"foreignKey:ReviewerID"`
	Closer           *UserSummary `gorm:"foreignKey:ClosedBy"`
}

// IsLocked reports whether the topic's content and tasks are read-only, which they are from submission.
func (topic Topic) IsLocked() bool {
	return topic.State == TopicInReview || topic.State == TopicClosed
}

// GetAwaitedUser returns the reviewer during review, nil once closed, and otherwise the owner. That
// user may be deactivated.
func (topic Topic) GetAwaitedUser() *UserSummary {
	switch topic.State {
	case TopicClosed:
		return nil
	case TopicInReview:
		return topic.Reviewer
	default:
		return topic.Owner
	}
}

// TopicParticipant adds a user to a topic's team.
type TopicParticipant struct {
	TopicID uuid.UUID `gorm:"primaryKey"`
	UserID  uuid.UUID `gorm:"primaryKey"`
}

// TaskType is the purpose of an improvement task.
type TaskType string

// The task types.
const (
	TaskContainment TaskType = "containment"
	TaskCorrective  TaskType = "corrective"
	TaskPreventive  TaskType = "preventive"
)

// TopicTask is a task of an improvement topic.
type TopicTask struct {
	Entity
	TopicID     uuid.UUID
	Title       string
	Type        TaskType
	OwnerID     uuid.UUID
	DueDate     civil.Date
	Done        bool
	CompletedAt *time.Time   `audit:"-"`
	Owner       *UserSummary `gorm:"foreignKey:OwnerID"`
}
