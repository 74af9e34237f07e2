package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"rondel/internal/inventory"
	"rondel/internal/model"
	"rondel/internal/policy"
)

var stockedMaterials = []struct {
	code, name, unit, location string
	openingStock               int64
	leadTimeWeeks              int
	barcodes                   []string
}{
	{"MAT-0012", "O-ring 12 × 2 NBR", "pcs", "Rack B-04", 40, 2, []string{"036000291452"}},
	{"MAT-0013", "O-ring 18 × 2.5 FKM", "pcs", "Rack B-04", 860, 2, nil},
	{"MAT-0021", "Hex bolt M8 × 30 A2", "pcs", "Rack A-01", 2400, 1, []string{"2112345678900"}},
	{"MAT-0022", "Washer M8 A2", "pcs", "Rack A-01", 5200, 1, nil},
	{"MAT-0035", "PTFE seat DN25", "pcs", "Rack B-07", 310, 3, []string{"SEAL-4471-25"}},
	{"MAT-0048", "Brass bar Ø 32 CW617N", "m", "Bar store", 96, 4, nil},
	{"MAT-0060", "Coolant concentrate", "l", "Chemical store", 180, 1, nil},
	{"MAT-0071", "Reamer Ø 12 H7", "pcs", "Tool crib", 6, 2, nil},
	{"MAT-0090", "Fibre gasket DN25", "pcs", "", 0, 0, nil},
	{"MAT-0101", "Ball valve DN25", "pcs", "Dispatch 1", 140, 1, nil},
	{"MAT-0102", "Gate valve DN40", "pcs", "Dispatch 2", 35, 2, nil},
	{"MAT-0204", "Bracket", "pcs", "Dispatch 3", 0, 1, nil},
	{"MAT-0205", "Base", "pcs", "Rack C-01", 0, 1, nil},
	{"MAT-0206", "Spring", "pcs", "Rack C-02", 60, 1, nil},
	{"MAT-0207", "Clamp", "pcs", "Rack C-03", 125, 1, nil},
	{"MAT-0208", "Housing", "pcs", "Rack C-04", 20, 2, nil},
	{"MAT-0209", "Handle", "pcs", "Rack C-05", 40, 1, nil},
	{"MAT-0210", "Casting", "pcs", "Yard 2", 0, 3, nil},
	{"MAT-0211", "Bearing", "pcs", "Rack C-06", 80, 1, nil},
	{"MAT-0212", "Shaft", "pcs", "Rack C-07", 30, 1, nil},
}

func seedInventory(ctx context.Context, p *plant) error {
	service := inventory.Service{Dependencies: p.backdate(60 * day)}
	idsByCode := map[string]uuid.UUID{}
	for _, row := range stockedMaterials {
		material, _, err := service.CreateMaterial(ctx, p.planner, inventory.MaterialInput{
			OpeningStock: row.openingStock,
			MaterialFields: inventory.MaterialFields{
				Code: &row.code, Name: &row.name, Unit: &row.unit, Location: &row.location, Barcodes: &row.barcodes, LeadTimeWeeks: &row.leadTimeWeeks,
			},
		})
		if err != nil {
			return err
		}
		idsByCode[row.code] = material.ID
	}
	service.Dependencies = p.backdate(6 * day)
	if _, err := service.UpdateMaterial(ctx, p.planner, idsByCode["MAT-0090"], 1, inventory.MaterialFields{Archived: new(true)}); err != nil {
		return err
	}
	count := inventory.CountInput{CountedQuantity: 38, ShownOnHand: 40, Comment: "Monthly count"}
	if _, _, err := service.CountStock(ctx, p.lead, idsByCode["MAT-0012"], count); err != nil {
		return err
	}
	if err := seedStockMoves(ctx, p, idsByCode); err != nil {
		return err
	}
	return seedSalesOrders(ctx, p)
}

func seedStockMoves(ctx context.Context, p *plant, idsByCode map[string]uuid.UUID) error {
	moves := []struct {
		ageHours  int
		author    policy.Actor
		code      string
		direction model.MoveDirection
		quantity  int64
		comment   string
	}{
		{120, p.assembler, "MAT-0012", model.MoveOut, 20, "Line 1"},
		{98, p.member, "MAT-0048", model.MoveOut, 12, ""},
		{75, p.planner, "MAT-0021", model.MoveIn, 1000, "Delivery note 88213"},
		{52, p.assembler, "MAT-0035", model.MoveOut, 80, ""},
		{49, p.assembler, "MAT-0101", model.MoveIn, 40, "From assembly"},
		{27, p.assembler, "MAT-0012", model.MoveOut, 10, "Line 2"},
		{25, p.inspector, "MAT-0060", model.MoveOut, 20, ""},
		{3, p.member, "MAT-0071", model.MoveOut, 1, "Worn reamer on Line 2"},
		{1, p.member, "MAT-0012", model.MoveOut, 5, ""},
	}
	for _, move := range moves {
		service := inventory.Service{Dependencies: p.backdate(time.Duration(move.ageHours) * time.Hour)}
		input := inventory.MoveInput{ClientID: model.NewID(), MaterialID: idsByCode[move.code], Direction: move.direction, Quantity: move.quantity, Comment: move.comment}
		if _, _, err := service.BookMove(ctx, move.author, input); err != nil {
			return err
		}
	}
	return nil
}

func seedSalesOrders(ctx context.Context, p *plant) error {
	customers := []string{"Harbour Marine", "Alder Water Works", "Kestrel Process", "Norvik Heating", "Brandt Pumps"}
	itemCodes := []string{"MAT-0101", "MAT-0102", "MAT-0204"}
	transitionsByIndex := map[int][]model.OrderStatus{
		0: {model.OrderShipped, model.OrderClosed},
		1: {model.OrderShipped, model.OrderClosed},
		2: {model.OrderShipped},
		3: {model.OrderShipped},
	}
	service := inventory.Service{Dependencies: p.backdate(2 * day)}
	for index := range 22 {
		order, _, err := service.CreateOrder(ctx, p.planner, nil, inventory.OrderFields{
			Number:   new(fmt.Sprintf("SO-%d", 1041+index)),
			Customer: &customers[index%len(customers)],
			ItemCode: &itemCodes[index%len(itemCodes)],
			Quantity: new(decimal.NewFromInt(int64(10 + index*7%5*5))),
			DueDate:  new(p.getDate(index*3 - 13)),
		})
		if err != nil {
			return err
		}
		for _, status := range transitionsByIndex[index] {
			order, err = service.TransitionOrder(ctx, p.planner, order.ID, inventory.OrderTransition{Status: status, Version: order.Version})
			if err != nil {
				return err
			}
		}
	}
	return nil
}
