// Package changefilter holds the filter that the change list and its export share.
package changefilter

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// Filter narrows a list. A nil or false field keeps every change.
type Filter struct {
	SearchText   *string
	State        *model.ChangeState
	Type         *model.ChangeType
	ProductRef   *string
	DepartmentID *uuid.UUID
	IsMine       bool
}

// BuildScope returns the scope of a query on changes. It includes the organisation scope.
func (filter Filter) BuildScope(actor policy.Actor) database.Scope {
	return func(query *gorm.DB) *gorm.DB {
		if filter.IsMine {
			query = query.Where("changes.created_by = ?", actor.UserID)
		}
		if filter.ProductRef != nil {
			query = query.Where("lower(changes.product_ref) = lower(?)", strings.TrimSpace(*filter.ProductRef))
		}
		query = database.InOrganisation(actor.OrgID)(query)
		query = database.Search(filter.SearchText, "changes.title", "changes.product_ref", "changes.element", "'CH-' || changes.number::text")(query)
		query = database.FilterEqual("changes.state", filter.State)(query)
		query = database.FilterEqual("changes.type", filter.Type)(query)
		return database.FilterEqual("changes.department_id", filter.DepartmentID)(query)
	}
}
