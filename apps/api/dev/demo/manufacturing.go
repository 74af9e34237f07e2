package demo

import "context"

func seedManufacturing(context.Context, *plant) error {
	return nil
}
