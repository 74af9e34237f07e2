package report_test

import (
	"time"

	"github.com/shopspring/decimal"

	"rondel/internal/apitest"
	"rondel/internal/model"
)

func insertNode(plant *apitest.Plant, owner *apitest.Client, state model.NodeState, dueDayOffset int, completedAt *time.Time) {
	project := model.Project{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: plant.CountRows(&model.Project{}) + 1,
		Title: "Valve housing", OwnerID: plant.Lead.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	node := model.Node{
		Entity: plant.NewEntity(), ProjectID: project.ID, Title: "Gauge study", OwnerID: owner.User.ID,
		DueDate: apitest.Today.AddDays(dueDayOffset), State: state, Data: map[string]string{}, CompletedAt: completedAt,
	}
	plant.Insert(&project, &node)
}

func insertSubmittedChange(plant *apitest.Plant, author *apitest.Client) {
	plant.Insert(&model.Change{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: plant.CountRows(&model.Change{}) + 1,
		Title: "New coolant", Type: model.ChangeMaterial, State: model.ChangeUnderReview, CreatedBy: author.User.ID,
	})
}

// buildTopic returns a topic that Member owns and Head reviews.
func buildTopic(plant *apitest.Plant, state model.TopicState) model.Topic {
	return model.Topic{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: plant.CountRows(&model.Topic{}) + 1,
		Kind: model.TopicProcess, Title: "Oversize bores", OwnerID: plant.Member.User.ID, ReviewerID: plant.Head.User.ID,
		State: state, DueDate: apitest.Today, RootCauseSteps: []string{},
	}
}

func insertIndicator(plant *apitest.Plant, department model.Department, period model.IndicatorPeriod) model.Indicator {
	indicator := model.Indicator{
		Entity: plant.NewEntity(), DepartmentID: department.ID, Name: "Scrap rate per " + string(period), Unit: "%",
		Target: decimal.NewFromInt(5), Direction: model.DirectionLower, Period: period,
	}
	plant.Insert(&indicator)
	return indicator
}

func insertActual(plant *apitest.Plant, indicator model.Indicator, periodKey string, value int64, enteredAt time.Time) {
	plant.Insert(&model.IndicatorActual{
		ID: model.NewID(), OrgID: indicator.OrgID, ClientID: model.NewID(), IndicatorID: indicator.ID, PeriodKey: periodKey,
		Value: decimal.NewFromInt(value), Target: indicator.Target, IsTargetMet: value <= indicator.Target.IntPart(),
		EnteredBy: plant.Member.User.ID, EnteredAt: enteredAt, ReceivedAt: enteredAt,
	})
}

func insertBoard(plant *apitest.Plant) model.Board {
	board := model.Board{Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Name: "Line 1", Unit: "pcs", Direction: model.DirectionHigher}
	plant.Insert(&board)
	return board
}

func insertBoardValue(plant *apitest.Plant, board model.Board, value int64, enteredAt time.Time) {
	plant.Insert(&model.BoardValue{
		ID: model.NewID(), OrgID: board.OrgID, ClientID: model.NewID(), BoardID: board.ID, Value: decimal.NewFromInt(value),
		Status: model.BoardGreen, EnteredBy: plant.Member.User.ID, EnteredAt: enteredAt, ReceivedAt: enteredAt,
	})
}

func insertFailedRecord(plant *apitest.Plant, output model.Output, enteredAt time.Time) model.QualityRecord {
	return plant.InsertRecord(output, enteredAt, apitest.JSON{"bore": 12.08}, "bore")
}

func addHours(hourCount int) time.Time {
	return apitest.StartTime.Add(time.Duration(hourCount) * time.Hour)
}
