package demo

import "context"

func seedBoardsAndIndicators(context.Context, *plant) error {
	return nil
}
