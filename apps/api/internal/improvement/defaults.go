package improvement

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// maxSubjectLength leaves room for a titleSuffix within the 200 characters of a title.
const maxSubjectLength = 180

// TopicDefaults holds the suggested values of a topic that is not stored yet.
type TopicDefaults struct {
	model.Topic
	DepartmentName      string
	CanChooseDepartment bool
}

// GetTopicDefaults suggests a department and, when source is not nil, a title and a kind.
func (s *Service) GetTopicDefaults(ctx context.Context, actor policy.Actor, source *Source) (TopicDefaults, error) {
	db := s.DB.WithContext(ctx)
	defaults := TopicDefaults{Topic: model.Topic{DepartmentID: actor.DepartmentID}, CanChooseDepartment: actor.HasPlantWideAccess()}
	if source != nil {
		description, err := describeSource(db, actor, *source)
		if err != nil {
			return TopicDefaults{}, err
		}
		attachSource(&defaults.Topic, *source, description)
		kind := sourceKinds[source.Type]
		defaults.Kind = kind.topicKind
		defaults.Title = fmt.Sprintf("%.*s", maxSubjectLength, cmp.Or(description.fieldLabel, description.title))
		if !description.isOnTarget {
			defaults.Title += " " + kind.titleSuffix
		}
		if actor.CanAccessDepartment(description.departmentID) {
			defaults.DepartmentID = description.departmentID
		}
	}
	if defaults.DepartmentID == uuid.Nil {
		return defaults, nil
	}
	department, err := database.FindByID[model.Department](db, defaults.DepartmentID)
	defaults.DepartmentName = department.Name
	return defaults, err
}
