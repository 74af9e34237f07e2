package reminder

import (
	"context"
	"errors"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/realtime"
)

// scheduledHour is the local hour from which the day's run is due.
const scheduledHour = 6

// Result counts the messages that one run stored.
type Result struct {
	ReminderCount int
	DigestCount   int
}

// RunNow runs the daily job at any hour. It does not replace the scheduled run.
func (s *Service) RunNow(ctx context.Context, actor policy.Actor) (result Result, err error) {
	today := actor.ToLocalDate(s.Now())
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		result, err = s.sendMessages(tx, actor.OrgID, today, today.Weekday() == time.Monday)
		return err
	})
	return result, err
}

// RunDueJobs runs the daily job of each organisation where it is 06:00 or later and today's run has
// not completed. Any number of replicas may call it at any time.
func (s *Service) RunDueJobs(ctx context.Context) error {
	var organisations []model.Organisation
	if err := s.DB.WithContext(ctx).Find(&organisations).Error; err != nil {
		return fmt.Errorf("list organisations: %w", err)
	}
	var errs []error
	for _, organisation := range organisations {
		errs = append(errs, s.runIfDue(ctx, organisation))
	}
	return errors.Join(errs...)
}

func (s *Service) runIfDue(ctx context.Context, organisation model.Organisation) error {
	location, err := time.LoadLocation(organisation.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone %q: %w", organisation.TimeZone, err)
	}
	localTime := s.Now().In(location)
	if localTime.Hour() < scheduledHour {
		return nil
	}
	run := model.DailyRun{OrgID: organisation.ID, RunDate: civil.DateOf(localTime)}
	return s.Transact(ctx, func(tx *gorm.DB) error {
		// The row commits with the messages, so a failed run is repeated and a second replica waits.
		claim := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&run)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		includesDigest, err := isDigestDue(tx, run)
		if err != nil {
			return err
		}
		_, err = s.sendMessages(tx, run.OrgID, run.RunDate, includesDigest)
		return err
	})
}

// isDigestDue is true on Monday, and for the week's first run when downtime covered Monday.
func isDigestDue(tx *gorm.DB, run model.DailyRun) (bool, error) {
	monday := getWeekStart(run.RunDate)
	if run.RunDate == monday {
		return true, nil
	}
	var wasMondayMissed bool
	err := tx.Raw("SELECT coalesce(max(run_date) < ?, false) FROM daily_runs WHERE org_id = ? AND run_date < ?", monday, run.OrgID, run.RunDate).
		Scan(&wasMondayMissed).Error
	if err != nil {
		return false, fmt.Errorf("find the run before %s: %w", run.RunDate, err)
	}
	return wasMondayMissed, nil
}

func (s *Service) sendMessages(tx *gorm.DB, orgID uuid.UUID, today civil.Date, includesDigest bool) (result Result, err error) {
	// Concurrent runs could insert the same keys in different orders, and deadlock.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('daily_job'))").Error; err != nil {
		return Result{}, fmt.Errorf("lock daily job: %w", err)
	}
	if result.ReminderCount, err = s.sendReminders(tx, orgID, today); err != nil || !includesDigest {
		return result, err
	}
	result.DigestCount, err = s.sendDigests(tx, orgID, today)
	return result, err
}

func (s *Service) notifyAfterCommit(tx *gorm.DB, userID uuid.UUID) {
	database.AfterCommit(tx, func() { s.Events.Publish(userID, realtime.MessagesTag) })
}

func getWeekStart(date civil.Date) civil.Date {
	const daysPerWeek = 7
	return date.AddDays(-int(date.Weekday()-time.Monday+daysPerWeek) % daysPerWeek)
}
