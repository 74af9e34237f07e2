package demo

import "context"

func seedQualityRecords(context.Context, *plant) error {
	return nil
}
