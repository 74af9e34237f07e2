package project

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/attachment"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// NodeInput describes a new node.
type NodeInput struct {
	ID, MilestoneID, OwnerID *uuid.UUID
	Title                    string
	DueDate                  *civil.Date
	Data                     map[string]string
}

// NodePatch holds the fields of a node to change. A non-nil Data replaces every data field, and
// DataKeys orders them.
type NodePatch struct {
	Version     int
	Title       *string
	MilestoneID nullable.Nullable[uuid.UUID]
	OwnerID     *uuid.UUID
	DueDate     *civil.Date
	Data        map[string]string
	DataKeys    []string
}

var errNodeLocked = apperror.New(apperror.Forbidden, "The data of a submitted or done node cannot be changed.")

// CreateNode stores a node in state todo. isCreated is false when input.ID was stored before.
func (s *Service) CreateNode(ctx context.Context, actor policy.Actor, projectID uuid.UUID, input NodeInput) (view NodeView, isCreated bool, err error) {
	var node model.Node
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		project, err := findManagedProject(tx, actor, projectID)
		if err != nil {
			return err
		}
		if node, err = buildNode(tx, actor, project, input); err != nil {
			return err
		}
		if isCreated, err = database.InsertOnce(tx, &node, "id"); err != nil || !isCreated {
			return err
		}
		if err := audit.RecordCreation(tx, actor, buildNodeRef(node.ID)); err != nil {
			return err
		}
		if err := audit.RecordAddition(tx, actor, buildProjectRef(projectID), "node", node.Title); err != nil {
			return err
		}
		return s.sendNodeAssignment(tx, actor, node, project)
	})
	if err != nil {
		return NodeView{}, false, err
	}
	view, err = s.GetNode(ctx, actor, node.ID)
	return view, isCreated, err
}

// UpdateNode edits or reassigns a node. Each changed field needs its own permission.
func (s *Service) UpdateNode(ctx context.Context, actor policy.Actor, id uuid.UUID, input NodePatch) (NodeView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		view, err := s.lockNode(tx, actor, id)
		if err != nil {
			return err
		}
		updated, err := applyNodePatch(view.Node, input)
		if err != nil {
			return err
		}
		if err := checkNodeUpdate(actor, view, updated, input.Version); err != nil {
			return err
		}
		if _, err := findNodeMilestone(tx, updated); err != nil {
			return err
		}
		if updated.OwnerID != view.OwnerID {
			if err := reference.ValidateActiveUser(tx, actor.OrgID, updated.OwnerID, "ownerId"); err != nil {
				return err
			}
			if err := s.sendNodeAssignment(tx, actor, updated, view.Project); err != nil {
				return err
			}
		}
		// A submitted node keeps its review request unread.
		if updated.DueDate != view.DueDate && view.State != model.NodeSubmitted {
			if err := message.MarkRequestsRead(tx, s.Events, id); err != nil {
				return err
			}
		}
		if err := audit.Update(tx, actor, view.Node, updated, audit.Revision{Ref: buildNodeRef(id), ExpectedVersion: input.Version}); err != nil {
			return err
		}
		return audit.Record(tx, actor, buildNodeRef(id), describeDataChanges(view.Node, updated)...)
	})
	if err != nil {
		return NodeView{}, err
	}
	// Handing the node over may have ended the actor's right to view it.
	return s.findNodeView(s.DB.WithContext(ctx), actor, id, database.InOrganisation(actor.OrgID))
}

// DeleteNode deletes a node with its files.
func (s *Service) DeleteNode(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		view, err := s.lockNode(tx, actor, id)
		if err != nil {
			return err
		}
		if !policy.CanManageProject(actor, view.Project) {
			return apperror.ErrForbidden
		}
		if err := tx.Delete(&view.Node).Error; err != nil {
			return fmt.Errorf("delete node %s: %w", id, err)
		}
		if err := attachment.DeleteParentFiles(tx, s.FileDirectory, id); err != nil {
			return err
		}
		return audit.RecordRemoval(tx, actor, buildProjectRef(view.ProjectID), "node", view.Title)
	})
}

func buildNode(tx *gorm.DB, actor policy.Actor, project model.Project, input NodeInput) (model.Node, error) {
	node := model.Node{
		Entity: model.NewEntity(actor.OrgID, input.ID), ProjectID: project.ID, MilestoneID: input.MilestoneID,
		Title: strings.TrimSpace(input.Title), OwnerID: actor.UserID, DueDate: project.DueDate, State: model.NodeTodo,
	}
	milestone, err := findNodeMilestone(tx, node)
	if err != nil {
		return node, err
	}
	if milestone != nil {
		node.DueDate = milestone.DueDate
	}
	patch.Apply(&node.DueDate, input.DueDate)
	patch.Apply(&node.OwnerID, input.OwnerID)
	if err := replaceData(&node, input.Data, nil); err != nil {
		return node, err
	}
	return node, reference.ValidateActiveUser(tx, actor.OrgID, node.OwnerID, "ownerId")
}

func applyNodePatch(node model.Node, input NodePatch) (model.Node, error) {
	patch.ApplyText(&node.Title, input.Title)
	patch.ApplyNullable(&node.MilestoneID, input.MilestoneID)
	patch.Apply(&node.OwnerID, input.OwnerID)
	patch.Apply(&node.DueDate, input.DueDate)
	if input.Data == nil {
		return node, nil
	}
	err := replaceData(&node, input.Data, input.DataKeys)
	return node, err
}

// checkNodeUpdate compares the version before the fields, because a stale form differs from the
// stored node in fields that its user never touched.
func checkNodeUpdate(actor policy.Actor, view NodeView, updated model.Node, expectedVersion int) error {
	canManage := policy.CanManageProject(actor, view.Project)
	canEditData := policy.CanEditNodeData(actor, view.Node, view.Project)
	canChangeOwner := canManage || policy.CanReassignInProject(actor, view.Project, view.IsUnassigned())
	isDataChanged := !maps.Equal(view.Data, updated.Data) || !slices.Equal(view.DataKeys, updated.DataKeys)
	isPlanChanged := updated.Title != view.Title || updated.DueDate != view.DueDate || !reflect.DeepEqual(updated.MilestoneID, view.MilestoneID)
	switch {
	case isDataChanged && view.State.IsLocked():
		return errNodeLocked
	case !canEditData && !canChangeOwner:
		return apperror.ErrForbidden
	case view.Version != expectedVersion:
		return apperror.ErrVersionConflict
	case isDataChanged && !canEditData, isPlanChanged && !canManage, updated.OwnerID != view.OwnerID && !canChangeOwner:
		return apperror.ErrForbidden
	}
	return nil
}

// findNodeMilestone returns nil for a node without a milestone, and refuses another project's.
func findNodeMilestone(tx *gorm.DB, node model.Node) (*model.Milestone, error) {
	if node.MilestoneID == nil {
		return nil, nil
	}
	milestones := tx.Where("project_id = ?", node.ProjectID)
	milestone, err := database.FindReference[model.Milestone](milestones, *node.MilestoneID, "milestoneId", "Choose a milestone of this project.")
	return &milestone, err
}
