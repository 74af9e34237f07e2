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
