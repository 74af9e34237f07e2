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

// AwaitsLead reports whether a lead must accept, reject or reassign the node. Owner must be loaded.
func (node Node) AwaitsLead() bool {
	return node.State == NodeSubmitted || node.IsUnassigned()
}

// IsUnassigned reports whether the node is open and its owner is deactivated. Owner must be loaded.
func (node Node) IsUnassigned() bool {
	return node.State != NodeDone && !node.Owner.Active
}

// InactiveUserIDs is an SQL array, so that PostgreSQL evaluates it once and uses the owner indexes.
const InactiveUserIDs = "ARRAY(SELECT id FROM users WHERE NOT active)"

// SQL conditions on nodes. They take the named arguments today and timeZone of the organisation.
const (
	OpenNodeCondition       = "nodes.state <> 'done'"
	OverdueNodeCondition    = OpenNodeCondition + " AND nodes.due_date < @today"
	UnassignedNodeCondition = OpenNodeCondition + " AND nodes.owner_id = ANY (" + InactiveUserIDs + ")"
	DueNodeCondition        = "nodes.due_date < @today OR (nodes.due_date = @today AND nodes.state = 'done')"
	OnTimeNodeCondition     = "nodes.due_date <= @today AND nodes.state = 'done' AND is_completed_on_time(nodes.completed_at, nodes.due_date, @timeZone)"
)

// SQL conditions on projects. A member leads no project, so a demoted owner leaves it as unassigned
// as a deactivated one does. A leaderless project has no lead in its department either.
const (
	UnassignedProjectCondition = "projects.owner_id NOT IN (SELECT id FROM users WHERE active AND role <> 'member')"
	LeaderlessProjectCondition = UnassignedProjectCondition +
		" AND NOT EXISTS (SELECT FROM users WHERE active AND role = 'lead' AND department_id = projects.department_id)"
)
