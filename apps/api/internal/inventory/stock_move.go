package inventory

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// MoveView is a move with its author and the current state of its material.
type MoveView struct {
	model.StockMove
	MaterialCode string             `gorm:"->"`
	MaterialName string             `gorm:"->"`
	Unit         string             `gorm:"->"`
	OnHand       int64              `gorm:"->"`
	Author       *model.UserSummary `gorm:"foreignKey:BookedBy"`
}

// TableName implements GORM's Tabler.
func (MoveView) TableName() string { return "stock_moves" }

// MoveFilter narrows the move list.
type MoveFilter struct {
	MaterialID, BookedBy *uuid.UUID
	Comment              *string
}

// MoveInput describes a move. A nil CapturedAt is the time of receipt.
type MoveInput struct {
	ClientID   uuid.UUID
	MaterialID uuid.UUID
	Direction  model.MoveDirection
	Quantity   int64
	CapturedAt *time.Time
	Comment    string
}

var moveKeyset = database.Keyset[MoveView, time.Time]{
	Column:        "stock_moves.booked_at",
	IsDescending:  true,
	UpdatedColumn: "received_at",
	GetPosition:   func(move MoveView) (time.Time, uuid.UUID) { return move.BookedAt, move.ID },
}

// applyMoveStatement inserts the move and, only if its client_id is new, updates the stock level. An
// Out above the stock violates stock_levels_on_hand_check, which undoes both. Outside a transaction,
// the level's row lock is never held across a round trip.
const applyMoveStatement = `
	WITH move AS (
		INSERT INTO stock_moves
			(id, org_id, client_id, material_id, direction, quantity, reason, comment, booked_by, booked_at, received_at)
		SELECT @ID, org_id, @ClientID, id, @Direction, @Quantity, @Reason, @Comment, @BookedBy, @BookedAt, @ReceivedAt
		FROM materials WHERE id = @MaterialID AND org_id = @OrgID
		ON CONFLICT (client_id) DO NOTHING
		RETURNING material_id, CASE direction WHEN 'in' THEN quantity ELSE -quantity END AS difference
	)
	UPDATE stock_levels SET on_hand = on_hand + move.difference
	FROM move JOIN materials ON materials.id = move.material_id
	WHERE stock_levels.material_id = move.material_id
	RETURNING materials.code AS material_code, materials.name AS material_name, materials.unit, on_hand`

// ListMoves returns moves, newest first.
func (s *Service) ListMoves(ctx context.Context, actor policy.Actor, filter MoveFilter, request database.PageRequest) (database.Page[MoveView], error) {
	// Comments have no index, which would slow every booking.
	if filter.Comment != nil && filter.MaterialID == nil {
		return database.Page[MoveView]{}, apperror.NewInvalidField("materialId", "Choose a material to filter by comment.")
	}
	query := selectMoves(s.DB.WithContext(ctx), actor).Scopes(
		database.FilterEqual("stock_moves.material_id", filter.MaterialID),
		database.FilterEqual("stock_moves.booked_by", filter.BookedBy),
		database.FilterEqual("stock_moves.comment", filter.Comment))
	return moveKeyset.FindPage(query, request)
}

// BookMove books stock in or out. isCreated is false when input.ClientID was booked before.
func (s *Service) BookMove(ctx context.Context, actor policy.Actor, input MoveInput) (move MoveView, isCreated bool, err error) {
	db := s.DB.WithContext(ctx)
	for {
		move, isCreated, err = s.applyMove(db, actor, input, model.MoveBooking)
		if !isNegativeStockViolation(err) {
			break
		}
		onHand, err := findOnHand(db, actor, input.MaterialID)
		if err != nil {
			return MoveView{}, false, err
		}
		if onHand < input.Quantity {
			return MoveView{}, false, apperror.NewForField(apperror.InsufficientStock, "quantity", fmt.Sprintf("Only %d in stock", onHand))
		}
		// A concurrent In has covered the quantity since the violation.
	}
	if err != nil || isCreated {
		return move, isCreated, err
	}
	move, isFound, err := findMoveByClientID(db, actor, input.ClientID)
	if err == nil && !isFound {
		err = apperror.NewInvalidField("materialId", "Material not found")
	}
	return move, false, err
}

// applyMove books input in one round trip. isApplied is false when input.ClientID was booked before
// or the material does not exist.
func (s *Service) applyMove(db *gorm.DB, actor policy.Actor, input MoveInput, reason model.MoveReason) (view MoveView, isApplied bool, err error) {
	receivedAt := s.Now()
	move := model.StockMove{
		ID: model.NewID(), OrgID: actor.OrgID, ClientID: input.ClientID, MaterialID: input.MaterialID,
		Direction: input.Direction, Quantity: input.Quantity, Reason: reason, Comment: strings.TrimSpace(input.Comment),
		BookedBy: actor.UserID, BookedAt: model.ClampCaptureTime(input.CapturedAt, receivedAt), ReceivedAt: receivedAt,
	}
	result := db.Raw(applyMoveStatement, move).Find(&view)
	if result.Error != nil {
		return MoveView{}, false, fmt.Errorf("apply stock move with clientId %s: %w", input.ClientID, result.Error)
	}
	view.StockMove = move
	view.Author = actor.ToUserSummary()
	return view, result.RowsAffected > 0, nil
}

func selectMoves(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Joins("Author").Scopes(database.InOrganisation(actor.OrgID)).
		Joins("JOIN materials ON materials.id = stock_moves.material_id").
		Joins("JOIN stock_levels ON stock_levels.material_id = stock_moves.material_id").
		Select("stock_moves.*, materials.code AS material_code, materials.name AS material_name, materials.unit, stock_levels.on_hand")
}

func findMoveByClientID(db *gorm.DB, actor policy.Actor, clientID uuid.UUID) (move MoveView, isFound bool, err error) {
	result := selectMoves(db, actor).Where("stock_moves.client_id = ?", clientID).Find(&move)
	if result.Error != nil {
		return MoveView{}, false, fmt.Errorf("find stock move with clientId %s: %w", clientID, result.Error)
	}
	return move, result.RowsAffected > 0, nil
}

func findOnHand(db *gorm.DB, actor policy.Actor, materialID uuid.UUID) (int64, error) {
	var level model.StockLevel
	err := db.Where("material_id = (SELECT id FROM materials WHERE id = ? AND org_id = ?)", materialID, actor.OrgID).Take(&level).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, apperror.ErrNotFound
	}
	if err != nil {
		return 0, fmt.Errorf("find stock level of material %s: %w", materialID, err)
	}
	return level.OnHand, nil
}

func isNegativeStockViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == "stock_levels_on_hand_check"
}
