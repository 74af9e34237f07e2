// Package topicfilter holds the filter that the topic list and its export share.
package topicfilter

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// Role is a user's part in a topic.
type Role string

// The roles in a topic.
const (
	RoleOwner       Role = "owner"
	RoleParticipant Role = "participant"
	RoleReviewer    Role = "reviewer"
)

var conditionByRole = map[Role]string{
	RoleOwner:    "topics.owner_id = @userID",
	RoleReviewer: "topics.reviewer_id = @userID",
	RoleParticipant: `topics.id IN (SELECT topic_id FROM topic_participants WHERE user_id = @userID
		UNION SELECT topic_id FROM topic_tasks WHERE owner_id = @userID)`,
}

// Filter narrows a list. A nil or false field keeps every topic.
type Filter struct {
	SearchText   *string
	Module       *model.Module
	Kind         *model.TopicKind
	State        *model.TopicState
	IsUnclosed   bool
	Role         *Role
	DepartmentID *uuid.UUID
	SourceType   *model.SourceType
	SourceID     *uuid.UUID
	SourceKey    *string
}

// BuildScope returns the scope of a query on topics. It keeps only topics that the actor may view.
func (filter Filter) BuildScope(actor policy.Actor) database.Scope {
	return func(query *gorm.DB) *gorm.DB {
		if filter.IsUnclosed {
			query = query.Where("topics.state <> 'closed'")
		}
		if filter.Module != nil {
			query = query.Where("topics.kind IN ?", model.ListTopicKinds(*filter.Module))
		}
		if filter.Role != nil {
			query = query.Where(conditionByRole[*filter.Role], map[string]any{"userID": actor.UserID})
		}
		query = visibility.FilterTopics(actor)(query)
		query = database.Search(filter.SearchText, "topics.title", "'IT-' || topics.number::text")(query)
		query = database.FilterEqual("topics.kind", filter.Kind)(query)
		query = database.FilterEqual("topics.state", filter.State)(query)
		query = database.FilterEqual("topics.department_id", filter.DepartmentID)(query)
		query = database.FilterEqual("topics.source_type", filter.SourceType)(query)
		query = database.FilterEqual("topics.source_id", filter.SourceID)(query)
		return database.FilterEqual("topics.source_key", filter.SourceKey)(query)
	}
}
