package inventory

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/displaytext"
	"rondel/internal/materialfilter"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

const defaultUnit = "pcs"

// MaterialView is a material with its stock and barcodes.
type MaterialView struct {
	model.Material
	OnHand   int64    `gorm:"->"`
	Barcodes []string `gorm:"->;serializer:json"`
	// SortKey is the code in PostgreSQL's lower case, which can differ from Go's.
	SortKey string `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (MaterialView) TableName() string { return "materials" }

// MaterialFilter narrows the material list.
type MaterialFilter struct {
	SearchText *string
	IsArchived bool
}

// MaterialFields holds the editable fields. A nil field keeps its stored or default value.
type MaterialFields struct {
	Code, Name, Unit, Location *string
	Barcodes                   *[]string
	LeadTimeWeeks              *int
	SafetyStock, LotMultiple   *decimal.Decimal
	Archived                   *bool
}

// MaterialInput describes a new material. Code and Name are required.
type MaterialInput struct {
	MaterialFields
	ID           *uuid.UUID
	OpeningStock int64
}

var materialKeyset = database.Keyset[MaterialView, string]{
	Column:      "lower(materials.code)",
	GetPosition: func(material MaterialView) (string, uuid.UUID) { return material.SortKey, material.ID },
}

// ListMaterials returns the active or the archived materials by code.
func (s *Service) ListMaterials(ctx context.Context, actor policy.Actor, filter MaterialFilter, request database.PageRequest) (database.Page[MaterialView], error) {
	query := s.selectMaterials(ctx, actor).Where("materials.archived = ?", filter.IsArchived).Scopes(materialfilter.Search(actor, filter.SearchText))
	return materialKeyset.FindPage(query, request)
}

// GetMaterial returns one material.
func (s *Service) GetMaterial(ctx context.Context, actor policy.Actor, id uuid.UUID) (MaterialView, error) {
	return database.FindByID[MaterialView](s.selectMaterials(ctx, actor), id)
}

// CreateMaterial stores a material and books its opening stock. isCreated is false when input.ID
// was stored before.
func (s *Service) CreateMaterial(ctx context.Context, actor policy.Actor, input MaterialInput) (view MaterialView, isCreated bool, err error) {
	material := input.applyTo(model.Material{Entity: model.NewEntity(actor.OrgID, input.ID), LotMultiple: decimal.NewFromInt(1)})
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		isCreated, err = database.InsertOnce(tx, &material, "id")
		if err != nil || !isCreated {
			return err
		}
		if err := audit.RecordCreation(tx, actor, model.Ref{Type: model.RefMaterial, ID: material.ID}); err != nil {
			return err
		}
		if err := replaceBarcodes(tx, actor, material.ID, input.Barcodes); err != nil {
			return err
		}
		return s.openStockLevel(tx, actor, material.ID, input.OpeningStock)
	})
	if err != nil {
		return MaterialView{}, false, translateDuplicateCode(err)
	}
	view, err = s.GetMaterial(ctx, actor, material.ID)
	return view, isCreated, err
}

// UpdateMaterial edits, archives or restores a material.
func (s *Service) UpdateMaterial(ctx context.Context, actor policy.Actor, id uuid.UUID, version int, fields MaterialFields) (MaterialView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		material, err := database.LockByID[model.Material](tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		// The update also stamps the row with this transaction, which puts changed barcodes in the catalogue.
		revision := audit.Revision{Ref: model.Ref{Type: model.RefMaterial, ID: id}, ExpectedVersion: version}
		if err := audit.Update(tx, actor, material, fields.applyTo(material), revision); err != nil {
			return err
		}
		return replaceBarcodes(tx, actor, id, fields.Barcodes)
	})
	if err != nil {
		return MaterialView{}, translateDuplicateCode(err)
	}
	return s.GetMaterial(ctx, actor, id)
}

func (fields MaterialFields) applyTo(material model.Material) model.Material {
	applyCode(&material.Code, fields.Code)
	patch.ApplyText(&material.Name, fields.Name)
	patch.ApplyText(&material.Unit, fields.Unit)
	patch.ApplyText(&material.Location, fields.Location)
	patch.Apply(&material.LeadTimeWeeks, fields.LeadTimeWeeks)
	patch.Apply(&material.SafetyStock, fields.SafetyStock)
	patch.Apply(&material.LotMultiple, fields.LotMultiple)
	patch.Apply(&material.Archived, fields.Archived)
	material.Unit = cmp.Or(material.Unit, defaultUnit)
	return material
}

// applyCode stores a pasted code as an import would read it, so that both name the same row.
func applyCode(target, code *string) {
	if code != nil {
		*target = cmp.Or(displaytext.Normalize(*code), *code)
	}
}

func (s *Service) openStockLevel(tx *gorm.DB, actor policy.Actor, materialID uuid.UUID, openingStock int64) error {
	if err := tx.Create(&model.StockLevel{MaterialID: materialID}).Error; err != nil {
		return fmt.Errorf("create stock level of material %s: %w", materialID, err)
	}
	if openingStock == 0 {
		return nil
	}
	input := MoveInput{ClientID: model.NewID(), MaterialID: materialID, Direction: model.MoveIn, Quantity: openingStock}
	_, _, err := s.applyMove(tx, actor, input, model.MoveOpening)
	return err
}

func (s *Service) selectMaterials(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Scopes(database.InOrganisation(actor.OrgID)).
		Select("materials.*, lower(materials.code) AS sort_key, " + stockAndBarcodeColumns)
}

// stockAndBarcodeColumns are subqueries, so that PostgreSQL evaluates them only for the rows of a page.
const stockAndBarcodeColumns = `
	(SELECT on_hand FROM stock_levels WHERE material_id = materials.id) AS on_hand,
	to_json(ARRAY(SELECT barcode FROM material_barcodes WHERE material_id = materials.id ORDER BY barcode)) AS barcodes`

func translateDuplicateCode(err error) error {
	if database.IsUniqueViolation(err, "materials_code_key") {
		return apperror.NewForField(apperror.DuplicateKey, "code", "A material with this code already exists. It may be archived.")
	}
	return err
}
