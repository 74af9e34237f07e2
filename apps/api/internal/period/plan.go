package period

import "rondel/internal/model"

// GetPlanKind returns the kind of key that lines of the plan type take.
func GetPlanKind(planType model.PlanType) Kind {
	if planType == model.PlanMPS || planType == model.PlanMRP {
		return Week
	}
	return Month
}

// DescribeFormat returns the message that tells a user how to write a key of the kind.
func DescribeFormat(kind Kind) string {
	switch kind {
	case Week:
		return "Enter a week, such as 2027-W09."
	case Quarter:
		return "Enter a quarter, such as 2027-Q1."
	default:
		return "Enter a month, such as 2027-03."
	}
}
