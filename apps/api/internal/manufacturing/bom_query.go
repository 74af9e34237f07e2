package manufacturing

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// BomLineView is a BOM line with both of its materials.
type BomLineView struct {
	model.BomLine
	ParentItemCode, ParentItemName          string
	ChildItemCode, ChildItemName, ChildUnit string
	// HasChildren describes the child, and HasParents the parent.
	HasChildren, HasParents     bool
	ParentSortKey, ChildSortKey string
}

// TableName implements GORM's Tabler.
func (BomLineView) TableName() string { return "bom_lines" }

// BomProduct is a material that has components.
type BomProduct struct {
	ID               uuid.UUID
	Code, Name, Unit string
	ComponentCount   int
	HasParents       bool
	SortKey          string
}

// TableName implements GORM's Tabler.
func (BomProduct) TableName() string { return "materials" }

// BomLineFilter narrows a list of BOM lines. A nil field keeps every line.
type BomLineFilter struct {
	ParentMaterialID, ChildMaterialID *uuid.UUID
	SearchText                        *string
}

// The columns use scalar subqueries, because PostgreSQL may answer EXISTS by hashing the whole table.
const (
	bomLineColumns = `bom_lines.*,
		parents.code AS parent_item_code, parents.name AS parent_item_name, lower(parents.code) AS parent_sort_key,
		children.code AS child_item_code, children.name AS child_item_name, lower(children.code) AS child_sort_key,
		children.unit AS child_unit,
		(SELECT true FROM bom_lines below WHERE below.parent_material_id = children.id LIMIT 1) IS NOT NULL AS has_children,
		(SELECT true FROM bom_lines above WHERE above.child_material_id = parents.id LIMIT 1) IS NOT NULL AS has_parents`
	isParentSQL       = "EXISTS (SELECT FROM bom_lines WHERE parent_material_id = materials.id)"
	isChildSQL        = "EXISTS (SELECT FROM bom_lines WHERE child_material_id = materials.id)"
	bomProductColumns = `id, code, name, unit, lower(code) AS sort_key,
		(SELECT true FROM bom_lines WHERE child_material_id = materials.id LIMIT 1) IS NOT NULL AS has_parents,
		(SELECT count(*) FROM bom_lines WHERE parent_material_id = materials.id) AS component_count`
)

var (
	bomProductKeyset = database.Keyset[BomProduct, string]{
		Column:      "lower(materials.code)",
		GetPosition: func(product BomProduct) (string, uuid.UUID) { return product.SortKey, product.ID },
	}
	parentCodeKeyset = database.Keyset[BomLineView, string]{
		Column:      "lower(parents.code)",
		IsJoined:    true,
		GetPosition: func(line BomLineView) (string, uuid.UUID) { return line.ParentSortKey, line.ID },
	}
	childCodeKeyset = database.Keyset[BomLineView, string]{
		Column:      "lower(children.code)",
		GetPosition: func(line BomLineView) (string, uuid.UUID) { return line.ChildSortKey, line.ID },
	}
)

// ListBomProducts returns the roots of the BOM by code. A search also finds subassemblies.
func (s *Service) ListBomProducts(ctx context.Context, actor policy.Actor, searchText *string, request database.PageRequest) (database.Page[BomProduct], error) {
	query := s.DB.WithContext(ctx).Select(bomProductColumns).Where(isParentSQL).
		Scopes(database.InOrganisation(actor.OrgID), database.Search(searchText, "materials.code", "materials.name"))
	if searchText == nil || strings.TrimSpace(*searchText) == "" {
		query = query.Where("NOT " + isChildSQL)
	}
	return bomProductKeyset.FindPage(query, request)
}

// ListBomLines returns the components of one parent by their code, and any other selection by the
// parent's code.
func (s *Service) ListBomLines(ctx context.Context, actor policy.Actor, filter BomLineFilter, request database.PageRequest) (database.Page[BomLineView], error) {
	query := s.selectBomLines(ctx, actor).Scopes(
		database.FilterEqual("bom_lines.parent_material_id", filter.ParentMaterialID),
		database.FilterEqual("bom_lines.child_material_id", filter.ChildMaterialID),
	)
	if filter.ParentMaterialID != nil {
		return childCodeKeyset.FindPage(query.Scopes(database.Search(filter.SearchText, "children.code", "children.name")), request)
	}
	return parentCodeKeyset.FindPage(query.Scopes(database.Search(filter.SearchText, "parents.code", "parents.name")), request)
}

// GetBomLine returns one BOM line.
func (s *Service) GetBomLine(ctx context.Context, actor policy.Actor, id uuid.UUID) (BomLineView, error) {
	return database.FindByID[BomLineView](s.selectBomLines(ctx, actor), id)
}

// selectBomLines repeats org_id in the join so that materials_code_key can serve the order.
func (s *Service) selectBomLines(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Select(bomLineColumns).Scopes(database.InOrganisation(actor.OrgID)).
		Joins("JOIN materials parents ON parents.id = bom_lines.parent_material_id AND parents.org_id = bom_lines.org_id").
		Joins("JOIN materials children ON children.id = bom_lines.child_material_id")
}
