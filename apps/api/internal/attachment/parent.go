package attachment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// parentKind describes a type of resource that takes files.
type parentKind struct {
	table     string
	canAttach func(db *gorm.DB, actor policy.Actor, id uuid.UUID) (bool, error)
}

var parentKinds = map[model.RefType]parentKind{
	model.RefNode:   {"nodes", canAttachToNode},
	model.RefOutput: {"outputs", canAttachToOutput},
	model.RefRecord: {"quality_records", adaptPolicy(policy.CanAttachToRecord)},
	model.RefTopic:  {"topics", adaptPolicy(policy.CanEditTopic)},
	model.RefChange: {"changes", adaptPolicy(policy.CanEditChange)},
}

// checkParent returns apperror.ErrNotFound unless the actor may view the parent.
func checkParent(db *gorm.DB, actor policy.Actor, parent model.Ref) (canAttach bool, err error) {
	kind, isKnown := parentKinds[parent.Type]
	if !isKnown {
		return false, apperror.ErrNotFound
	}
	if err := visibility.Require(db, actor, parent); err != nil {
		return false, err
	}
	return kind.canAttach(db, actor, parent.ID)
}

// lockParent is checkParent for a write: the parent cannot be submitted or deleted until the commit.
func lockParent(tx *gorm.DB, actor policy.Actor, parent model.Ref) (canAttach bool, err error) {
	if kind, isKnown := parentKinds[parent.Type]; isKnown {
		if err := tx.Exec("SELECT FROM "+kind.table+" WHERE id = ? FOR SHARE", parent.ID).Error; err != nil {
			return false, fmt.Errorf("lock %s %s: %w", parent.Type, parent.ID, err)
		}
	}
	return checkParent(tx, actor, parent)
}

func canAttachToNode(db *gorm.DB, actor policy.Actor, id uuid.UUID) (bool, error) {
	node, err := database.FindByID[model.Node](db, id)
	if err != nil {
		return false, err
	}
	project, err := database.FindByID[model.Project](db, node.ProjectID)
	return err == nil && policy.CanEditNodeData(actor, node, project), err
}

func canAttachToOutput(db *gorm.DB, actor policy.Actor, id uuid.UUID) (bool, error) {
	output, err := database.FindByID[model.Output](db, id)
	if err != nil || output.ProjectID == nil {
		return false, err
	}
	project, err := database.FindByID[model.Project](db, *output.ProjectID)
	return err == nil && policy.CanManageOutput(actor, output, &project), err
}

// adaptPolicy turns a policy that needs only the parent's row into a parentKind.canAttach.
func adaptPolicy[Row any](isAllowed func(policy.Actor, Row) bool) func(*gorm.DB, policy.Actor, uuid.UUID) (bool, error) {
	return func(db *gorm.DB, actor policy.Actor, id uuid.UUID) (bool, error) {
		row, err := database.FindByID[Row](db, id)
		return err == nil && isAllowed(actor, row), err
	}
}

func getParent(file model.File) model.Ref {
	return model.Ref{Type: file.ParentType, ID: file.ParentID}
}
