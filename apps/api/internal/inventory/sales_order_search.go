package inventory

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/policy"
)

const maxListedItemCount = 50

// buildOrderSearchCondition matches an order's number, customer or item. It lists the matching items
// when they are few, because the planner cannot estimate a subquery and would read every order.
func buildOrderSearchCondition(db *gorm.DB, actor policy.Actor, text *string) (*gorm.DB, error) {
	items := db.Table("materials").Select("id").
		Scopes(database.InOrganisation(actor.OrgID), database.Search(text, "materials.code", "materials.name")).Session(&gorm.Session{})
	var itemIDs []uuid.UUID
	if err := items.Limit(maxListedItemCount+1).Pluck("id", &itemIDs).Error; err != nil {
		return nil, fmt.Errorf("search materials of orders: %w", err)
	}
	condition := database.Search(text, "sales_orders.number", "sales_orders.customer")(db)
	switch {
	case len(itemIDs) == 0:
		return condition, nil
	case len(itemIDs) <= maxListedItemCount:
		return condition.Or("sales_orders.material_id IN ?", itemIDs), nil
	default:
		return condition.Or("sales_orders.material_id IN (?)", items), nil
	}
}
