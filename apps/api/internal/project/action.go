package project

import (
	"rondel/internal/model"
	"rondel/internal/policy"
)

// Action is an entry of the allowedActions of a project, milestone or node.
type Action string

type permission struct {
	action    Action
	isAllowed bool
}

func listProjectActions(actor policy.Actor, view View) []Action {
	canManage := policy.CanManageProject(actor, view.Project)
	return collectActions([]permission{
		{"edit", canManage},
		{"delete", canManage},
		{"reassign", policy.CanReassignInProject(actor, view.Project, view.IsUnassigned)},
		{"createMilestone", canManage},
		{"createNode", canManage},
		{"createOutput", policy.CanCreateOutput(actor, view.Project)},
	})
}

func listMilestoneActions(actor policy.Actor, project model.Project) []Action {
	canManage := policy.CanManageProject(actor, project)
	return collectActions([]permission{{"edit", canManage}, {"delete", canManage}})
}

func listNodeActions(actor policy.Actor, view NodeView) []Action {
	canManage := policy.CanManageProject(actor, view.Project)
	canMoveTo := func(target model.NodeState) bool {
		return policy.CanTransitionNode(actor, view.Node, view.Project, target)
	}
	return collectActions([]permission{
		{"edit", canManage},
		{"editData", policy.CanEditNodeData(actor, view.Node, view.Project)},
		{"delete", canManage},
		{"reassign", policy.CanReassignInProject(actor, view.Project, view.IsUnassigned())},
		{"start", view.State == model.NodeTodo && canMoveTo(model.NodeInProgress)},
		{"submit", canMoveTo(model.NodeSubmitted)},
		{"resume", view.State == model.NodeRejected && canMoveTo(model.NodeInProgress)},
		{"accept", canMoveTo(model.NodeDone)},
		{"reject", canMoveTo(model.NodeRejected)},
	})
}

func collectActions(permissions []permission) []Action {
	var actions []Action
	for _, permission := range permissions {
		if permission.isAllowed {
			actions = append(actions, permission.action)
		}
	}
	return actions
}
