package demo

import "context"

func seedFiles(context.Context, *plant) error {
	return nil
}
