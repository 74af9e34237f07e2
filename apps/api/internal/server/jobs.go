package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-co-op/gocron/v2"
	"github.com/google/uuid"

	"rondel/internal/account"
	"rondel/internal/controlchart"
	"rondel/internal/core"
	"rondel/internal/reminder"
)

// RunJobs runs each background job at once and then on its schedule, until ctx ends.
func RunJobs(ctx context.Context, dependencies core.Dependencies) error {
	scheduler, err := gocron.NewScheduler(
		gocron.WithClock(dependencies.Clock),
		gocron.WithLocation(time.UTC),
		gocron.WithGlobalJobOptions(
			gocron.WithStartAt(gocron.WithStartImmediately()),
			gocron.WithSingletonMode(gocron.LimitModeReschedule),
			// gocron recovers a panic only when it has a listener for it.
			gocron.WithEventListeners(gocron.AfterJobRunsWithError(logJobError), gocron.AfterJobRunsWithPanic(logJobPanic)),
		),
	)
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	reminders := &reminder.Service{Dependencies: dependencies}
	accounts := &account.Service{Dependencies: dependencies}
	charts := &controlchart.Service{Dependencies: dependencies}
	jobs := []struct {
		name, crontab string
		run           func(context.Context) error
	}{
		// gocron replays no missed run, and the organisation's time zone can change, so the job
		// checks every minute whether today's run is due.
		{"daily reminders", "* * * * *", reminders.RunDueJobs},
		{"refresh violating fields", "* * * * *", charts.RefreshViolatingFields},
		{"delete expired rows", "0 * * * *", accounts.DeleteExpiredRows},
	}
	for _, job := range jobs {
		_, err := scheduler.NewJob(gocron.CronJob(job.crontab, false), gocron.NewTask(job.run), gocron.WithName(job.name))
		if err != nil {
			return errors.Join(fmt.Errorf("schedule job %q: %w", job.name, err), scheduler.Shutdown())
		}
	}
	scheduler.Start()
	<-ctx.Done()
	return scheduler.Shutdown()
}

func logJobError(_ uuid.UUID, jobName string, err error) {
	if !errors.Is(err, context.Canceled) {
		slog.Error("job failed", "job", jobName, "error", err)
	}
}

func logJobPanic(_ uuid.UUID, jobName string, recovered any) {
	slog.Error("job panicked", "job", jobName, "panic", recovered)
}
