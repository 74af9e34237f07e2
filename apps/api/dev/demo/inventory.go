package demo

import "context"

func seedInventory(context.Context, *plant) error {
	return nil
}
