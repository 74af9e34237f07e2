package inventory

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// CountInput describes a stock count.
type CountInput struct {
	ID              *uuid.UUID
	CountedQuantity int64
	// ShownOnHand is the stock that the user saw while counting.
	ShownOnHand int64
	Comment     string
}

// Count is the result of a stock count. Move is nil when there was no difference.
type Count struct {
	OnHand int64
	Move   *MoveView
}

// CountStock books the difference between the counted quantity and the stock. isCreated is false
// when input.ID was booked before.
func (s *Service) CountStock(ctx context.Context, actor policy.Actor, materialID uuid.UUID, input CountInput) (count Count, isCreated bool, err error) {
	clientID := *cmp.Or(input.ID, new(model.NewID()))
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		onHand, err := findOnHand(tx.Scopes(database.LockForUpdate), actor, materialID)
		if err != nil {
			return err
		}
		storedMove, isRepeated, err := findMoveByClientID(tx, actor, clientID)
		if err != nil || isRepeated {
			count = Count{OnHand: onHand, Move: &storedMove}
			return err
		}
		if onHand != input.ShownOnHand {
			return apperror.Newf(apperror.VersionConflict, "The stock changed to %d while you were counting. Check your count and confirm again.", onHand)
		}
		count, isCreated = Count{OnHand: input.CountedQuantity}, true
		difference := input.CountedQuantity - onHand
		if difference == 0 {
			return nil
		}
		moveInput := MoveInput{ClientID: clientID, MaterialID: materialID, Direction: model.MoveIn, Quantity: difference, Comment: input.Comment}
		if difference < 0 {
			moveInput.Direction, moveInput.Quantity = model.MoveOut, -difference
		}
		move, isApplied, err := s.applyMove(tx, actor, moveInput, model.MoveCount)
		if err == nil && !isApplied {
			return apperror.ErrVersionConflict
		}
		count.Move = &move
		return err
	})
	return count, isCreated, err
}
