package policy

import "rondel/internal/model"

// CanEditNodeData reports whether the actor may change the node's data fields and files.
func CanEditNodeData(actor Actor, node model.Node, project model.Project) bool {
	return !node.State.IsLocked() && (node.OwnerID == actor.UserID || actor.LeadsProject(project))
}

// CanTransitionNode reports whether the actor may move the node from its state to target.
func CanTransitionNode(actor Actor, node model.Node, project model.Project, target model.NodeState) bool {
	if !model.NodeTransitions.Allows(node.State, target) {
		return false
	}
	if node.State == model.NodeSubmitted {
		return actor.LeadsProject(project)
	}
	return node.OwnerID == actor.UserID
}

// IsNodeTurn reports whether the node waits for the actor. isEscalated tells whether the project is
// leaderless and the actor is responsible for its department. node.Owner must be loaded.
func IsNodeTurn(actor Actor, node model.Node, project model.Project, isEscalated bool) bool {
	if node.AwaitsLead() {
		return actor.LeadsProject(project) || isEscalated
	}
	return node.State != model.NodeDone && node.OwnerID == actor.UserID
}
