package board

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// View is a board with the value that was captured last. Its pointers are nil before the first value.
type View struct {
	model.Board
	DepartmentName string             `gorm:"->"`
	Status         *model.BoardStatus `gorm:"->"`
	LastValue      *decimal.Decimal   `gorm:"->"`
	LastEnteredAt  *time.Time         `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (View) TableName() string { return "boards" }

// Filter narrows the board list.
type Filter struct {
	SearchText   *string
	DepartmentID *uuid.UUID
}

// Fields holds the editable fields. An absent field keeps its stored or default value.
type Fields struct {
	DepartmentID                 *uuid.UUID
	Name, Unit                   *string
	Direction                    *model.Direction
	AmberThreshold, RedThreshold nullable.Nullable[decimal.Decimal]
}

var boardKeyset = database.Keyset[View, string]{
	Column:      "boards.name",
	GetPosition: func(board View) (string, uuid.UUID) { return board.Name, board.ID },
}

// ListBoards returns the organisation's boards by name.
func (s *Service) ListBoards(ctx context.Context, actor policy.Actor, filter Filter, request database.PageRequest) (database.Page[View], error) {
	query := s.selectBoards(ctx, actor).Scopes(
		database.Search(filter.SearchText, "boards.name"),
		database.FilterEqual("boards.department_id", filter.DepartmentID))
	return boardKeyset.FindPage(query, request)
}

// GetBoard returns one board.
func (s *Service) GetBoard(ctx context.Context, actor policy.Actor, id uuid.UUID) (View, error) {
	return database.FindByID[View](s.selectBoards(ctx, actor), id)
}

// CreateBoard stores a board. isCreated is false when id was stored before.
func (s *Service) CreateBoard(ctx context.Context, actor policy.Actor, id *uuid.UUID, fields Fields) (view View, isCreated bool, err error) {
	board := fields.applyTo(model.Board{Entity: model.NewEntity(actor.OrgID, id), DepartmentID: actor.DepartmentID, Direction: model.DirectionHigher})
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if err := validateBoard(tx, actor, board); err != nil {
			return err
		}
		isCreated, err = database.InsertOnce(tx, &board, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordCreation(tx, actor, model.Ref{Type: model.RefBoard, ID: board.ID})
	})
	if err != nil {
		return View{}, false, err
	}
	view, err = s.GetBoard(ctx, actor, board.ID)
	return view, isCreated, err
}

// UpdateBoard edits a board. Stored values keep their status.
func (s *Service) UpdateBoard(ctx context.Context, actor policy.Actor, id uuid.UUID, version int, fields Fields) (View, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		board, err := lockManagedBoard(tx, actor, id)
		if err != nil {
			return err
		}
		updated := fields.applyTo(board)
		if err := validateBoard(tx, actor, updated); err != nil {
			return err
		}
		return audit.Update(tx, actor, board, updated, audit.Revision{Ref: model.Ref{Type: model.RefBoard, ID: id}, ExpectedVersion: version})
	})
	if err != nil {
		return View{}, err
	}
	return s.GetBoard(ctx, actor, id)
}

// DeleteBoard deletes a board and its values.
func (s *Service) DeleteBoard(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		board, err := lockManagedBoard(tx, actor, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&board).Error; err != nil {
			return fmt.Errorf("delete board %s: %w", id, err)
		}
		return audit.RecordDeletion(tx, actor, model.Ref{Type: model.RefBoard, ID: id}, board.Name)
	})
}

func (fields Fields) applyTo(board model.Board) model.Board {
	patch.Apply(&board.DepartmentID, fields.DepartmentID)
	patch.ApplyText(&board.Name, fields.Name)
	patch.ApplyText(&board.Unit, fields.Unit)
	patch.Apply(&board.Direction, fields.Direction)
	patch.ApplyNullable(&board.AmberThreshold, fields.AmberThreshold)
	patch.ApplyNullable(&board.RedThreshold, fields.RedThreshold)
	return board
}

func (s *Service) selectBoards(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Scopes(database.InOrganisation(actor.OrgID)).
		Joins("JOIN departments ON departments.id = boards.department_id").
		Joins(`LEFT JOIN LATERAL (
			SELECT value, status, entered_at FROM board_values WHERE board_id = boards.id
			ORDER BY entered_at DESC, id DESC LIMIT 1) latest ON true`).
		Select("boards.*, departments.name AS department_name, latest.status, latest.value AS last_value, latest.entered_at AS last_entered_at")
}

func lockBoard(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Board, error) {
	return database.LockByID[model.Board](tx, actor.OrgID, id)
}

func lockManagedBoard(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (model.Board, error) {
	board, err := lockBoard(tx, actor, id)
	if err == nil && !policy.CanManageBoard(actor, board) {
		return board, apperror.ErrForbidden
	}
	return board, err
}

func validateBoard(tx *gorm.DB, actor policy.Actor, board model.Board) error {
	if err := reference.ValidateDepartment(tx, actor.OrgID, board.DepartmentID, "departmentId"); err != nil {
		return err
	}
	if !policy.CanManageBoard(actor, board) {
		return apperror.ErrForbidden
	}
	if board.AmberThreshold == nil || board.RedThreshold == nil || board.Direction.IsWorse(*board.RedThreshold, *board.AmberThreshold) {
		return nil
	}
	if board.Direction == model.DirectionLower {
		return apperror.NewInvalidField("redThreshold", "Lower is better, so red must be above amber.")
	}
	return apperror.NewInvalidField("redThreshold", "Higher is better, so red must be below amber.")
}
