package period

import (
	"fmt"

	"rondel/internal/apperror"
	"rondel/internal/model"
)

// MaxHorizonWeeks is the number of weeks that an MRP run can cover, the current week included.
const MaxHorizonWeeks = 104

// GetPlanKind returns the kind of key that lines of the plan type take.
func GetPlanKind(planType model.PlanType) Kind {
	if planType == model.PlanMPS || planType == model.PlanMRP {
		return Week
	}
	return Month
}

// ValidatePlanLine refuses a period, or a completed quantity, that the line's plan type cannot have.
func ValidatePlanLine(line model.PlanLine, currentWeek Period) error {
	kind := GetPlanKind(line.Type)
	linePeriod, err := ParseAs(kind, line.PeriodKey)
	switch {
	case err != nil:
		return apperror.NewInvalidField("periodKey", DescribeFormat(kind))
	case kind == Week && linePeriod.Sub(currentWeek) >= MaxHorizonWeeks:
		return apperror.NewInvalidField("periodKey", fmt.Sprintf(
			"Planning covers %d weeks. Choose %s or earlier.", MaxHorizonWeeks, currentWeek.Add(MaxHorizonWeeks-1)))
	case kind != Week && !line.CompletedQuantity.IsZero():
		return apperror.NewInvalidField("completedQuantity", "Only MPS and MRP lines have a completed quantity.")
	}
	return nil
}
