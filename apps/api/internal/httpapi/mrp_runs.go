package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/manufacturing"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListMrpRuns(ctx context.Context, _ openapi.ListMrpRunsRequestObject) (openapi.ListMrpRunsResponseObject, error) {
	runs, err := s.manufacturing.ListRuns(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListMrpRuns200JSONResponse{Items: convertAll(runs, toMrpRun)}, nil
}

func (s *server) CreateMrpRun(ctx context.Context, _ openapi.CreateMrpRunRequestObject) (openapi.CreateMrpRunResponseObject, error) {
	run, err := s.manufacturing.CreateRun(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.CreateMrpRun201JSONResponse(toMrpRun(run)), nil
}

func (s *server) GetMrpRun(ctx context.Context, request openapi.GetMrpRunRequestObject) (openapi.GetMrpRunResponseObject, error) {
	run, err := s.manufacturing.GetRun(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMrpRun200JSONResponse(toMrpRun(run)), nil
}

func (s *server) ListMrpItems(ctx context.Context, request openapi.ListMrpItemsRequestObject) (openapi.ListMrpItemsResponseObject, error) {
	params := request.Params
	filter := manufacturing.RunItemFilter{IsShort: params.IsShort, IsLate: params.IsLate, SearchText: params.Query}
	page, err := s.manufacturing.ListRunItems(ctx, getActor(ctx), request.ID, filter, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListMrpItems200JSONResponse{Items: convertAll(page.Items, toMrpItem), NextCursor: page.NextCursor}, nil
}

func (s *server) GetMrpItem(ctx context.Context, request openapi.GetMrpItemRequestObject) (openapi.GetMrpItemResponseObject, error) {
	detail, err := s.manufacturing.GetRunItem(ctx, getActor(ctx), request.ID, request.MaterialID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMrpItem200JSONResponse{
		Run:     toMrpRun(detail.Run),
		Item:    toMrpItem(detail.Item),
		Periods: toMrpPeriods(detail.Item, detail.PeriodKeys),
		Demands: toMrpDemandPage(detail.Demands),
		Components: convertAll(detail.Components, func(component model.MrpRunItem) openapi.MrpComponent {
			return openapi.MrpComponent{Item: toMrpItem(component), QtyPer: detail.Item.Components[component.MaterialID]}
		}),
	}, nil
}

func (s *server) ListMrpDemands(ctx context.Context, request openapi.ListMrpDemandsRequestObject) (openapi.ListMrpDemandsResponseObject, error) {
	page, err := s.manufacturing.ListDemands(ctx, getActor(ctx), request.ID, request.MaterialID,
		database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListMrpDemands200JSONResponse(toMrpDemandPage(page)), nil
}

func toMrpRun(run manufacturing.RunView) openapi.MrpRun {
	return openapi.MrpRun{
		ID:             run.ID,
		Number:         run.Number,
		StartPeriodKey: run.StartPeriodKey,
		PeriodCount:    run.PeriodCount,
		ItemCount:      run.ItemCount,
		ShortageCount:  run.ShortageCount,
		LateCount:      run.LateCount,
		IsStale:        run.StaleReason != nil,
		StaleReason:    convertOptionalEnum[openapi.MrpStaleReason](run.StaleReason),
		CreatedBy:      toUserSummary(run.Author),
		CreatedAt:      run.CreatedAt,
	}
}

func toMrpItem(item model.MrpRunItem) openapi.MrpItem {
	return openapi.MrpItem{
		MaterialID:            item.MaterialID,
		ItemCode:              item.Code,
		ItemName:              item.Name,
		Unit:                  item.Unit,
		OnHand:                int(item.OnHand),
		LeadTimeWeeks:         item.LeadTimeWeeks,
		SafetyStock:           item.SafetyStock,
		LotMultiple:           item.LotMultiple,
		LowLevelCode:          item.LowLevelCode,
		TotalNetRequirement:   item.TotalNetRequirement,
		FirstReleasePeriodKey: item.FirstReleasePeriodKey,
		IsShort:               item.IsShort,
		IsLate:                item.IsLate,
	}
}

func toMrpPeriods(item model.MrpRunItem, periodKeys []string) []openapi.MrpPeriod {
	periods := make([]openapi.MrpPeriod, len(periodKeys))
	for index, periodKey := range periodKeys {
		periods[index] = openapi.MrpPeriod{
			PeriodKey:        periodKey,
			MasterSchedule:   item.MasterSchedule[index],
			GrossRequirement: item.GrossRequirements[index],
			FirmReceipt:      item.FirmReceipts[index],
			ProjectedOnHand:  item.ProjectedOnHand[index],
			NetRequirement:   item.NetRequirements[index],
			PlannedReceipt:   item.PlannedReceipts[index],
			PlannedRelease:   item.PlannedReleases[index],
			IsLate:           item.IsLate && index == 0,
		}
	}
	return periods
}

func toMrpDemandPage(page database.Page[manufacturing.Demand]) openapi.MrpDemandPage {
	return openapi.MrpDemandPage{Items: convertAll(page.Items, toMrpDemand), NextCursor: page.NextCursor}
}

func toMrpDemand(demand manufacturing.Demand) openapi.MrpDemand {
	return openapi.MrpDemand{
		Parent:        toMrpItem(demand.Parent),
		QtyPer:        demand.QtyPer,
		TotalQuantity: demand.TotalQuantity,
		Periods: convertAll(demand.Periods, func(week manufacturing.DemandPeriod) openapi.MrpDemandPeriod {
			return openapi.MrpDemandPeriod{PeriodKey: week.PeriodKey, ParentQuantity: week.ParentQuantity, Quantity: week.Quantity}
		}),
	}
}
