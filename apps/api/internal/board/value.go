package board

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// ValueView is a board value with its author.
type ValueView struct {
	model.BoardValue
	Author *model.UserSummary `gorm:"foreignKey:EnteredBy"`
}

// TableName implements GORM's Tabler.
func (ValueView) TableName() string { return "board_values" }

// ValueInput describes a board value. A nil CapturedAt is the time of receipt.
type ValueInput struct {
	ClientID uuid.UUID
	Value    decimal.Decimal
	// ChosenStatus is required for a board without thresholds, and ignored otherwise.
	ChosenStatus *model.BoardStatus
	CapturedAt   *time.Time
}

var valueKeyset = database.Keyset[ValueView, time.Time]{
	Column:        "board_values.entered_at",
	IsDescending:  true,
	UpdatedColumn: "received_at",
	GetPosition:   func(value ValueView) (time.Time, uuid.UUID) { return value.EnteredAt, value.ID },
}

// ListValues returns a board's values, newest first.
func (s *Service) ListValues(ctx context.Context, actor policy.Actor, boardID uuid.UUID, request database.PageRequest) (database.Page[ValueView], error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, actor, model.Ref{Type: model.RefBoard, ID: boardID}); err != nil {
		return database.Page[ValueView]{}, err
	}
	return valueKeyset.FindPage(selectValues(db, actor, boardID), request)
}

// EnterValue adds a value to a board's history. isCreated is false when input.ClientID was stored before.
func (s *Service) EnterValue(ctx context.Context, actor policy.Actor, boardID uuid.UUID, input ValueInput) (view ValueView, isCreated bool, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		board, err := lockBoard(tx, actor, boardID)
		if err != nil {
			return err
		}
		// A retry succeeds even if the thresholds or the author's department have changed since.
		stored := selectValues(tx, actor, boardID).Where("client_id = ?", input.ClientID).Find(&view)
		if stored.Error != nil {
			return fmt.Errorf("find board value with clientId %s: %w", input.ClientID, stored.Error)
		}
		if isCreated = stored.RowsAffected == 0; !isCreated {
			return nil
		}
		view.Author = &model.UserSummary{ID: actor.UserID, DisplayName: actor.DisplayName, Active: true}
		view.BoardValue, err = s.insertValue(tx, actor, board, input)
		return err
	})
	return view, isCreated, err
}

func (s *Service) insertValue(tx *gorm.DB, actor policy.Actor, board model.Board, input ValueInput) (model.BoardValue, error) {
	if !policy.CanEnterBoardValue(actor, board) {
		return model.BoardValue{}, apperror.ErrForbidden
	}
	status, err := determineStatus(board, input)
	if err != nil {
		return model.BoardValue{}, err
	}
	receivedAt := s.Now()
	value := model.BoardValue{
		ID: model.NewID(), OrgID: actor.OrgID, ClientID: input.ClientID, BoardID: board.ID, Value: input.Value, Status: status,
		EnteredBy: actor.UserID, EnteredAt: model.ClampCaptureTime(input.CapturedAt, receivedAt), ReceivedAt: receivedAt,
	}
	isInserted, err := database.InsertOnce(tx, &value, "client_id")
	if err != nil {
		return value, err
	}
	if !isInserted {
		return value, apperror.New(apperror.DuplicateKey, "This entry was already saved on another board.")
	}
	// The version stays, so that an entry never conflicts with an open edit form.
	if err := tx.Model(&board).Update("updated_at", receivedAt).Error; err != nil {
		return value, fmt.Errorf("set updated_at of board %s: %w", board.ID, err)
	}
	return value, nil
}

func determineStatus(board model.Board, input ValueInput) (model.BoardStatus, error) {
	isPast := func(threshold *decimal.Decimal) bool {
		return threshold != nil && board.Direction.IsWorse(input.Value, *threshold)
	}
	switch {
	case isPast(board.RedThreshold):
		return model.BoardRed, nil
	case isPast(board.AmberThreshold):
		return model.BoardAmber, nil
	case board.RedThreshold != nil || board.AmberThreshold != nil:
		return model.BoardGreen, nil
	case input.ChosenStatus == nil:
		return "", apperror.NewInvalidField("status", "Choose a colour.")
	default:
		return *input.ChosenStatus, nil
	}
}

func selectValues(db *gorm.DB, actor policy.Actor, boardID uuid.UUID) *gorm.DB {
	return db.Joins("Author").Scopes(database.InOrganisation(actor.OrgID)).Where("board_id = ?", boardID)
}
