package policy

import "rondel/internal/model"

// TopicAction is something that an actor may do to a topic.
type TopicAction string

// The topic actions. TopicEdit covers its content, people and files.
const (
	TopicEdit     TopicAction = "edit"
	TopicReassign TopicAction = "reassign"
	TopicAddTask  TopicAction = "add_task"
	TopicStart    TopicAction = "start"
	TopicSubmit   TopicAction = "submit"
	TopicClose    TopicAction = "close"
	TopicReturn   TopicAction = "return"
)

// TopicTaskAction is something that an actor may do to a task of a topic.
type TopicTaskAction string

// The task actions.
const (
	TopicTaskEdit     TopicTaskAction = "edit"
	TopicTaskReassign TopicTaskAction = "reassign"
	TopicTaskComplete TopicTaskAction = "complete"
	TopicTaskReopen   TopicTaskAction = "reopen"
	TopicTaskDelete   TopicTaskAction = "delete"
)

// CanManageTopic reports whether the actor owns the topic or manages its department.
func CanManageTopic(actor Actor, topic model.Topic) bool {
	return topic.OwnerID == actor.UserID || actor.CanManageDepartment(topic.DepartmentID)
}

// CanEditTopic reports whether the actor may change the topic's content, tasks and files now.
func CanEditTopic(actor Actor, topic model.Topic) bool {
	return CanManageTopic(actor, topic) && !topic.IsLocked()
}

// CanReassignTopic reports whether the actor may replace a deactivated owner or reviewer, which is
// also possible during review. topic.Owner and topic.Reviewer must be loaded.
func CanReassignTopic(actor Actor, topic model.Topic) bool {
	hasInactiveUser := !topic.Owner.Active || !topic.Reviewer.Active
	return CanManageTopic(actor, topic) && topic.State != model.TopicClosed && hasInactiveUser
}

// CanReviewTopic reports whether the actor may close or return the topic once it is submitted.
func CanReviewTopic(actor Actor, topic model.Topic) bool {
	return topic.OwnerID != actor.UserID && (topic.ReviewerID == actor.UserID || actor.Role == model.RoleManager)
}

// CanTransitionTopic reports whether the actor may move the topic to the target state now.
func CanTransitionTopic(actor Actor, topic model.Topic, target model.TopicState) bool {
	if !model.TopicTransitions.Allows(topic.State, target) {
		return false
	}
	if topic.State == model.TopicInReview {
		return CanReviewTopic(actor, topic)
	}
	return CanManageTopic(actor, topic)
}

// IsTopicTurn reports whether the topic waits for the actor. Whoever is responsible for its
// department replaces a deactivated owner or reviewer, and a manager may review instead of the
// latter. topic.Owner and topic.Reviewer must be loaded.
func IsTopicTurn(actor Actor, topic model.Topic, isResponsible bool) bool {
	awaitedUser := topic.GetAwaitedUser()
	switch {
	case awaitedUser == nil:
		return false
	case awaitedUser.Active:
		return awaitedUser.ID == actor.UserID
	default:
		return isResponsible || topic.State == model.TopicInReview && CanReviewTopic(actor, topic)
	}
}

// CanWorkOnTopicTask reports whether the actor may edit, complete and reopen the task while its
// topic is not locked.
func CanWorkOnTopicTask(actor Actor, topic model.Topic, task model.TopicTask) bool {
	return task.OwnerID == actor.UserID || CanManageTopic(actor, topic)
}

// ListTopicActions returns what the actor may do now. topic.Owner and topic.Reviewer must be loaded.
func ListTopicActions(actor Actor, topic model.Topic) []TopicAction {
	var actions []TopicAction
	if CanEditTopic(actor, topic) {
		actions = append(actions, TopicEdit, TopicAddTask)
	}
	if CanReassignTopic(actor, topic) {
		actions = append(actions, TopicReassign)
	}
	if CanTransitionTopic(actor, topic, model.TopicInReview) {
		actions = append(actions, TopicSubmit)
	}
	if CanTransitionTopic(actor, topic, model.TopicClosed) {
		actions = append(actions, TopicClose, TopicReturn)
	}
	if topic.State == model.TopicOpen && CanTransitionTopic(actor, topic, model.TopicInProgress) {
		actions = append(actions, TopicStart)
	}
	return actions
}

// ListTopicTaskActions returns what the actor may do to the task now.
func ListTopicTaskActions(actor Actor, topic model.Topic, task model.TopicTask) []TopicTaskAction {
	if topic.IsLocked() || !CanWorkOnTopicTask(actor, topic, task) {
		return nil
	}
	actions := []TopicTaskAction{TopicTaskEdit}
	if task.Done {
		actions = append(actions, TopicTaskReopen)
	} else {
		actions = append(actions, TopicTaskComplete)
	}
	if CanManageTopic(actor, topic) {
		actions = append(actions, TopicTaskReassign, TopicTaskDelete)
	}
	return actions
}
