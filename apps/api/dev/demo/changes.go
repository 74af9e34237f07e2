package demo

import "context"

func seedChanges(context.Context, *plant) error {
	return nil
}
