package demo

import "context"

func seedProjects(context.Context, *plant) error {
	return nil
}
