package demo

import (
	"context"
	"time"

	"rondel/internal/reminder"
)

// seedReminders runs the job for the latest Monday, which sends the digests, and for today.
func seedReminders(ctx context.Context, p *plant) error {
	const daysPerWeek = 7
	daysSinceMonday := int(p.getDate(0).Weekday()-time.Monday+daysPerWeek) % daysPerWeek
	for _, age := range []time.Duration{getDayDuration(daysSinceMonday), 0} {
		reminders := reminder.Service{Dependencies: p.backdate(age)}
		if _, err := reminders.RunNow(ctx, p.admin); err != nil {
			return err
		}
	}
	return nil
}
