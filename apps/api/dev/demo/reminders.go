package demo

import (
	"context"
	"time"

	"rondel/internal/reminder"
)

// seedReminders runs the job for the latest Monday, which sends the digests, and for today.
func seedReminders(ctx context.Context, p *plant) error {
	const day = 24 * time.Hour
	daysSinceMonday := time.Duration(p.getDate(-1).Weekday())
	for _, age := range []time.Duration{daysSinceMonday * day, 0} {
		reminders := reminder.Service{Dependencies: p.backdate(age)}
		if _, err := reminders.RunNow(ctx, p.admin); err != nil {
			return err
		}
	}
	return nil
}
