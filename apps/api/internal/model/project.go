package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// Project is a planning project. Number is shown as PR-8.
type Project struct {
	Entity
	DepartmentID uuid.UUID
	Number       int
	Title        string
	OwnerID      uuid.UUID
	StartDate    civil.Date
	DueDate      civil.Date
	Owner        *UserSummary `gorm:"foreignKey:OwnerID"`
}

// Milestone groups the nodes of a project that are due together.
type Milestone struct {
	Entity
	ProjectID uuid.UUID
	Title     string
	DueDate   civil.Date
}

// NodeState is a step of a node's workflow.
type NodeState string

// The node states.
const (
	NodeTodo       NodeState = "todo"
	NodeInProgress NodeState = "in_progress"
	NodeSubmitted  NodeState = "submitted"
	NodeDone       NodeState = "done"
	NodeRejected   NodeState = "rejected"
)

// NodeTransitions is the workflow of a node.
var NodeTransitions = StateTable[NodeState]{
	NodeTodo:       {NodeInProgress},
	NodeInProgress: {NodeSubmitted},
	NodeSubmitted:  {NodeDone, NodeRejected},
	NodeRejected:   {NodeInProgress},
}

// NodeStates lists the states in workflow order.
var NodeStates = []NodeState{NodeTodo, NodeInProgress, NodeRejected, NodeSubmitted, NodeDone}

// IsLocked reports whether a node in this state refuses changes to its data and files.
func (state NodeState) IsLocked() bool {
	return state == NodeSubmitted || state == NodeDone
}

// Node is a task of a project.
type Node struct {
	Entity
	ProjectID   uuid.UUID
	MilestoneID *uuid.UUID
	Title       string
	OwnerID     uuid.UUID
	DueDate     civil.Date
	State       NodeState
	Data        map[string]string `gorm:"serializer:json" audit:"-"`
	// DataKeys holds the order in which the keys of Data were entered.
	DataKeys         []string     `gorm:"serializer:json" audit:"-"`
	RejectionComment *string      `audit:"-"`
	CompletedAt      *time.Time   `audit:"-"`
	Owner            *UserSummary `gorm:"foreignKey:OwnerID"`
}

// SQL conditions that define a department's performance, shared by its figures and the node lists
// behind them. They take the named arguments today and timeZone of the organisation.
const (
	DueNodeCondition    = "nodes.due_date < @today OR (nodes.due_date = @today AND nodes.state = 'done')"
	OnTimeNodeCondition = `nodes.due_date <= @today AND nodes.state = 'done'
		AND CAST(timezone(@timeZone, nodes.completed_at) AS date) <= nodes.due_date`
)
