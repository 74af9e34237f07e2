package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/inventory"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListMaterials(ctx context.Context, request openapi.ListMaterialsRequestObject) (openapi.ListMaterialsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := s.inventory.ListMaterials(ctx, actor,
		inventory.MaterialFilter{SearchText: params.Query, IsArchived: getValueOrZero(params.Archived)},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(material inventory.MaterialView) openapi.Material { return toMaterial(actor, material) })
	return openapi.ListMaterials200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *server) GetMaterial(ctx context.Context, request openapi.GetMaterialRequestObject) (openapi.GetMaterialResponseObject, error) {
	actor := getActor(ctx)
	material, err := s.inventory.GetMaterial(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMaterial200JSONResponse(toMaterial(actor, material)), nil
}

func (s *server) CreateMaterial(ctx context.Context, request openapi.CreateMaterialRequestObject) (openapi.CreateMaterialResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	material, isCreated, err := s.inventory.CreateMaterial(ctx, actor, inventory.MaterialInput{
		ID:           body.ID,
		OpeningStock: int64(getValueOrZero(body.OpeningStock)),
		MaterialFields: inventory.MaterialFields{
			Code: &body.Code, Name: &body.Name, Unit: body.Unit, Location: body.Location, Barcodes: body.Barcodes,
			LeadTimeWeeks: body.LeadTimeWeeks, SafetyStock: body.SafetyStock, LotMultiple: body.LotMultiple,
		},
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateMaterial200JSONResponse(toMaterial(actor, material)), nil
	}
	return openapi.CreateMaterial201JSONResponse(toMaterial(actor, material)), nil
}

func (s *server) UpdateMaterial(ctx context.Context, request openapi.UpdateMaterialRequestObject) (openapi.UpdateMaterialResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	material, err := s.inventory.UpdateMaterial(ctx, actor, request.ID, body.Version, inventory.MaterialFields{
		Code: body.Code, Name: body.Name, Unit: body.Unit, Location: body.Location, Barcodes: body.Barcodes,
		LeadTimeWeeks: body.LeadTimeWeeks, SafetyStock: body.SafetyStock, LotMultiple: body.LotMultiple, Archived: body.Archived,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateMaterial200JSONResponse(toMaterial(actor, material)), nil
}

func (s *server) ListMaterialChanges(ctx context.Context, request openapi.ListMaterialChangesRequestObject) (openapi.ListMaterialChangesResponseObject, error) {
	page, err := s.inventory.ListMaterialChanges(ctx, getActor(ctx), getValueOrZero(request.Params.Cursor), getValueOrZero(request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListMaterialChanges200JSONResponse{
		Items: convertAll(page.Items, toMaterialChange), NextCursor: page.NextCursor, HasMore: page.HasMore, IsReset: page.IsReset,
	}, nil
}

func toMaterial(actor policy.Actor, material inventory.MaterialView) openapi.Material {
	return openapi.Material{
		ID:             material.ID,
		Code:           material.Code,
		Name:           material.Name,
		Unit:           material.Unit,
		Location:       omitZeroValue(material.Location),
		Barcodes:       material.Barcodes,
		OnHand:         int(material.OnHand),
		LeadTimeWeeks:  material.LeadTimeWeeks,
		SafetyStock:    material.SafetyStock,
		LotMultiple:    material.LotMultiple,
		Archived:       material.Archived,
		Version:        material.Version,
		UpdatedAt:      material.UpdatedAt,
		AllowedActions: convertAll(policy.ListMaterialActions(actor, material.Material), convertEnum[openapi.MaterialAction]),
	}
}

func toMaterialChange(row inventory.CatalogueRow) openapi.MaterialChange {
	return openapi.MaterialChange{
		ID:       row.ID,
		Code:     row.Code,
		Name:     row.Name,
		Unit:     row.Unit,
		Location: omitZeroValue(row.Location),
		Barcodes: row.Barcodes,
		Archived: row.Archived,
		OnHand:   int(row.OnHand),
	}
}
