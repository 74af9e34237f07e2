package manufacturing

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/bom"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// BomLineInput describes a new BOM line.
type BomLineInput struct {
	ID                            *uuid.UUID
	ParentItemCode, ChildItemCode string
	QtyPer                        decimal.Decimal
}

// BomLinePatch holds the fields to change.
type BomLinePatch struct {
	Version int
	QtyPer  *decimal.Decimal
}

// CreateBomLine stores a BOM line. isCreated is false when input.ID was stored before.
func (s *Service) CreateBomLine(ctx context.Context, actor policy.Actor, input BomLineInput) (view BomLineView, isCreated bool, err error) {
	line := model.BomLine{Entity: model.NewEntity(actor.OrgID, input.ID), QtyPer: input.QtyPer}
	err = s.transactAsPlanner(ctx, actor, func(tx *gorm.DB) error {
		edge, err := findValidEdge(tx, actor, input)
		if err != nil {
			return err
		}
		line.ParentMaterialID, line.ChildMaterialID = edge.ParentID, edge.ChildID
		isCreated, err = database.InsertOnce(tx, &line, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordCreation(tx, actor, model.Ref{Type: model.RefBomLine, ID: line.ID})
	})
	if database.IsUniqueViolation(err, "bom_lines_pair_key") {
		err = apperror.NewForField(apperror.DuplicateKey, "childItemCode", "This item already has this component. Edit its quantity instead.")
	}
	if err != nil {
		return BomLineView{}, false, err
	}
	view, err = s.GetBomLine(ctx, actor, line.ID)
	return view, isCreated, err
}

// UpdateBomLine changes a line's quantity.
func (s *Service) UpdateBomLine(ctx context.Context, actor policy.Actor, id uuid.UUID, input BomLinePatch) (BomLineView, error) {
	err := s.transactAsPlanner(ctx, actor, func(tx *gorm.DB) error {
		line, err := database.LockByID[model.BomLine](tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		updated := line
		patch.Apply(&updated.QtyPer, input.QtyPer)
		ref := model.Ref{Type: model.RefBomLine, ID: id}
		return audit.Update(tx, actor, line, updated, audit.Revision{Ref: ref, ExpectedVersion: input.Version})
	})
	if err != nil {
		return BomLineView{}, err
	}
	return s.GetBomLine(ctx, actor, id)
}

// DeleteBomLine removes a component from its parent.
func (s *Service) DeleteBomLine(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	line, err := s.GetBomLine(ctx, actor, id)
	if err != nil {
		return err
	}
	return s.deleteRow(ctx, actor, &line.BomLine, model.Ref{Type: model.RefBomLine, ID: id}, line.ParentItemCode+" → "+line.ChildItemCode)
}

// findValidEdge resolves the item codes of input. It locks the BOM, so the edge stays valid until
// the transaction ends.
func findValidEdge(tx *gorm.DB, actor policy.Actor, input BomLineInput) (bom.Edge, error) {
	parentID, err := reference.FindMaterialID(tx, actor.OrgID, input.ParentItemCode, "parentItemCode", uuid.Nil)
	if err != nil {
		return bom.Edge{}, err
	}
	childID, err := reference.FindMaterialID(tx, actor.OrgID, input.ChildItemCode, "childItemCode", uuid.Nil)
	if err != nil {
		return bom.Edge{}, err
	}
	if err := bom.Lock(tx, actor.OrgID); err != nil {
		return bom.Edge{}, err
	}
	edge := bom.Edge{ParentID: parentID, ChildID: childID}
	violations, err := bom.FindViolations(tx, actor.OrgID, []bom.Edge{edge})
	if len(violations) > 0 {
		return bom.Edge{}, violations[0].Err
	}
	return edge, err
}
