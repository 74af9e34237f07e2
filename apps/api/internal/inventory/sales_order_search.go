package inventory

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/policy"
)

const (
	maxListedItemCount = 50
	// isOrderedCondition is a scalar subquery, because PostgreSQL may answer EXISTS by reading every order.
	isOrderedCondition = "(SELECT true FROM sales_orders WHERE material_id = materials.id LIMIT 1)"
)

// buildOrderSearchCondition matches an order's number, customer or joined material. No index serves
// a condition on two tables, so it lists the ordered items that match when they are few. When they
// are many, reading the orders in turn soon fills a page.
func buildOrderSearchCondition(db *gorm.DB, actor policy.Actor, text *string) (*gorm.DB, error) {
	var itemIDs []uuid.UUID
	err := db.Table("materials").Where(isOrderedCondition).
		Scopes(database.InOrganisation(actor.OrgID), database.Search(text, "materials.code", "materials.name")).
		Limit(maxListedItemCount+1).Pluck("id", &itemIDs).Error
	if err != nil {
		return nil, fmt.Errorf("search materials of orders: %w", err)
	}
	if len(itemIDs) > maxListedItemCount {
		return database.Search(text, "sales_orders.number", "sales_orders.customer", "materials.code", "materials.name")(db), nil
	}
	condition := database.Search(text, "sales_orders.number", "sales_orders.customer")(db)
	if len(itemIDs) > 0 {
		condition = condition.Or("sales_orders.material_id IN ?", itemIDs)
	}
	return condition, nil
}
