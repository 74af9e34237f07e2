package improvement

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// Source identifies what a topic is raised from. Key is a field key or a period key.
type Source struct {
	Type model.SourceType
	ID   uuid.UUID
	Key  *string
}

// sourceDescription is stored with the topic, because the source may change or be deleted.
type sourceDescription struct {
	key       *string
	title     string
	details   []string
	enteredAt *time.Time
	// The remaining fields only serve the defaults of a new topic.
	isOnTarget   bool
	fieldLabel   string
	departmentID uuid.UUID
}

var sourceKinds = map[model.SourceType]struct {
	refType     model.RefType
	topicKind   model.TopicKind
	titleSuffix string
	describe    func(db *gorm.DB, source Source) (sourceDescription, error)
}{
	model.SourceRecord:       {model.RefRecord, model.TopicInspection, "out of spec", describeRecord},
	model.SourceControlChart: {model.RefOutput, model.TopicProcess, "variation", describeControlChart},
	model.SourceIndicator:    {model.RefIndicator, model.TopicIndicator, "off target", describeIndicator},
	model.SourceNode:         {model.RefNode, model.TopicRDSchedule, "behind plan", describeNode},
	model.SourceBoard:        {model.RefBoard, model.TopicProcess, "off target", describeBoard},
}

func describeSource(db *gorm.DB, actor policy.Actor, source Source) (sourceDescription, error) {
	kind := sourceKinds[source.Type]
	err := visibility.Require(db, actor, model.Ref{Type: kind.refType, ID: source.ID})
	if errors.Is(err, apperror.ErrNotFound) {
		return sourceDescription{}, apperror.NewInvalidField("source.id", "The source was deleted, or you are not allowed to see it.")
	}
	if err != nil {
		return sourceDescription{}, err
	}
	description, err := kind.describe(db, source)
	if err != nil {
		return sourceDescription{}, fmt.Errorf("describe source %s %s: %w", source.Type, source.ID, err)
	}
	return description, nil
}

func attachSource(topic *model.Topic, source Source, description sourceDescription) {
	topic.SourceType, topic.SourceID, topic.SourceKey = &source.Type, &source.ID, description.key
	topic.SourceTitle, topic.SourceEnteredAt = description.title, description.enteredAt
	topic.SourceDetail = strings.Join(description.details, " · ")
}
