package demo

import "context"

func seedReminders(context.Context, *plant) error {
	return nil
}
