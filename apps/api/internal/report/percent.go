package report

// ComputePercent returns part as a percentage of total, or nil when total is 0.
func ComputePercent(part, total int) *float64 {
	if total == 0 {
		return nil
	}
	return new(100 * float64(part) / float64(total))
}
