package board

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/measure"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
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

var boardEditor = measure.Editor[model.Board]{Lock: lockBoard, Validate: validateThresholds}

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
	if isCreated, err = boardEditor.Create(ctx, s.DB, actor, board); err != nil {
		return View{}, false, err
	}
	view, err = s.GetBoard(ctx, actor, board.ID)
	return view, isCreated, err
}

// UpdateBoard edits a board. Stored values keep their status.
func (s *Service) UpdateBoard(ctx context.Context, actor policy.Actor, id uuid.UUID, version int, fields Fields) (View, error) {
	if err := boardEditor.Update(ctx, s.DB, actor, id, version, fields.applyTo); err != nil {
		return View{}, err
	}
	return s.GetBoard(ctx, actor, id)
}

// DeleteBoard deletes a board and its values.
func (s *Service) DeleteBoard(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return boardEditor.Delete(ctx, s.DB, actor, id)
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

func validateThresholds(_ *gorm.DB, _, board model.Board) error {
	if board.AmberThreshold == nil || board.RedThreshold == nil || board.Direction.IsWorse(*board.RedThreshold, *board.AmberThreshold) {
		return nil
	}
	if board.Direction == model.DirectionLower {
		return apperror.NewInvalidField("redThreshold", "Lower is better, so red must be above amber.")
	}
	return apperror.NewInvalidField("redThreshold", "Higher is better, so red must be below amber.")
}
