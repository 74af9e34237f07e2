package demo

import "context"

func seedTopics(context.Context, *plant) error {
	return nil
}
