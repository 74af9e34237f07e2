package demo

import "context"

func seedControlCharts(context.Context, *plant) error {
	return nil
}
