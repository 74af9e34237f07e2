package board

import (
	"context"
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
	return valueKeyset.FindPage(selectValues(db, actor).Where("board_id = ?", boardID), request)
}

// EnterValue adds a value to a board's history. isCreated is false when input.ClientID was stored
// before, whoever sends it now and whatever has changed since.
func (s *Service) EnterValue(ctx context.Context, actor policy.Actor, boardID uuid.UUID, input ValueInput) (view ValueView, isCreated bool, err error) {
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		view.BoardValue, err = s.insertValue(tx, actor, boardID, input)
		return err
	})
	if err != nil {
		view, err = database.FindRepeatedEntry[ValueView](selectValues(s.DB.WithContext(ctx), actor), input.ClientID, err)
		return view, false, err
	}
	view.Author = actor.ToUserSummary()
	return view, true, nil
}

func (s *Service) insertValue(tx *gorm.DB, actor policy.Actor, boardID uuid.UUID, input ValueInput) (model.BoardValue, error) {
	board, err := lockBoard(tx, actor, boardID)
	if err != nil {
		return model.BoardValue{}, err
	}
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
	if err := database.InsertEntry(tx, &value); err != nil {
		return value, err
	}
	return value, database.SetUpdatedAt(tx, "boards", board.ID)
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

func selectValues(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Joins("Author").Scopes(database.InOrganisation(actor.OrgID))
}
