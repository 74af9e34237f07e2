package manufacturing

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/mrp"
	"rondel/internal/policy"
)

const retainedRunCount = 5

// CreateRun calculates and stores a plan from one snapshot of its inputs, and deletes the runs
// before the last five. It blocks no stock move and no edit.
func (s *Service) CreateRun(ctx context.Context, actor policy.Actor) (RunView, error) {
	startWeek := s.getCurrentWeek(actor)
	run := model.MrpRun{ID: model.NewID(), OrgID: actor.OrgID, StartPeriodKey: startWeek.String(), CreatedBy: actor.UserID}
	err := s.transactAsPlanner(ctx, actor, func(tx *gorm.DB) error {
		if err := lockRuns(tx); err != nil {
			return err
		}
		input, err := readRunInput(tx, actor.OrgID, startWeek)
		if err != nil {
			return err
		}
		run.PeriodCount = input.PeriodCount
		if run.Number, err = database.AllocateNumber(tx, actor.OrgID, "mrp_run"); err != nil {
			return err
		}
		if err := tx.Create(&run).Error; err != nil {
			return fmt.Errorf("insert MRP run: %w", err)
		}
		err = calculateAndStoreItems(tx, &run, input)
		if limitError, ok := errors.AsType[*mrp.QuantityLimitError](err); ok {
			return apperror.Newf(apperror.ValidationFailed, "The need for %s has more than %d digits. Check the quantities in its bill of materials.",
				input.materials[limitError.ItemIndex].code, mrp.MaxQuantityDigits)
		}
		if err != nil {
			return err
		}
		return completeRun(tx, run)
	})
	if err != nil {
		return RunView{}, err
	}
	return s.GetRun(ctx, actor, run.ID)
}

// lockRuns waits for the run in progress. Unlike an advisory lock, LOCK TABLE is granted before the
// transaction takes its snapshot, so this run sees the previous one. The mode admits readers.
func lockRuns(tx *gorm.DB) error {
	err := tx.Exec(`
		SET TRANSACTION ISOLATION LEVEL REPEATABLE READ;
		SET LOCAL lock_timeout = '5s';
		LOCK TABLE mrp_runs IN SHARE ROW EXCLUSIVE MODE`).Error
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == pgerrcode.LockNotAvailable {
		return apperror.New(apperror.ResourceInUse, "MRP is already running. Try again in a moment.")
	}
	if err != nil {
		return fmt.Errorf("lock mrp_runs: %w", err)
	}
	return nil
}

func completeRun(tx *gorm.DB, run model.MrpRun) error {
	err := tx.Exec(`
		WITH expired AS (DELETE FROM mrp_runs WHERE org_id = @OrgID AND number <= @LastExpiredNumber),
			consumed AS (DELETE FROM mrp_input_changes WHERE org_id = @OrgID)
		UPDATE mrp_runs SET item_count = @ItemCount, shortage_count = @ShortageCount, late_count = @LateCount WHERE id = @ID`,
		run, map[string]any{"LastExpiredNumber": run.Number - retainedRunCount}).Error
	if err != nil {
		return fmt.Errorf("complete MRP run %s: %w", run.ID, err)
	}
	return nil
}
