package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"rondel/internal/model"
	"rondel/internal/qualityrecord"
)

// templateIDs identifies the templates that receive records.
type templateIDs struct {
	housing, shaft, leakTest uuid.UUID
}

func seedOutputs(ctx context.Context, p *plant) (templateIDs, error) {
	var project model.Project
	if err := p.DB.WithContext(ctx).Take(&project, "title = ?", "Valve housing V2").Error; err != nil {
		return templateIDs{}, fmt.Errorf("find the project of the outputs: %w", err)
	}
	ids, archivedID := templateIDs{housing: model.NewID(), shaft: model.NewID(), leakTest: model.NewID()}, model.NewID()
	bore := buildNumberField("bore_diameter", "Bore diameter", "mm", "11.95", "12.05")
	roughness := buildNumberField("surface_roughness", "Surface roughness", "µm", "0.4", "1.6")
	burrs := buildAnswerField("free_of_burrs", "Free of burrs")
	shaftDiameter := buildNumberField("shaft_diameter", "Shaft diameter", "mm", "7.97", "8.03")
	shaftDiameter.SubgroupSize = new(shaftSubgroupSize)
	leakRate := buildNumberField("leak_rate", "Leak rate", "ml/min", "0", "0.5")
	leakRate.Min = nil

	inputs := []qualityrecord.OutputInput{
		{ID: &ids.housing, Kind: model.OutputDataflow, Title: "Housing final inspection", Fields: []model.TemplateField{
			buildNumberField(bore.Key, bore.Label, "mm", "11.9", "12.1"), roughness,
		}},
		{ID: &ids.shaft, Kind: model.OutputDataflow, Title: "Shaft turning check", Fields: []model.TemplateField{
			shaftDiameter, buildAnswerField("thread_gauge", "Thread gauge passes"),
		}},
		{ID: &ids.leakTest, Kind: model.OutputStandard, Title: "Valve leak test", ReviewDepartmentID: &p.assembly.ID, Fields: []model.TemplateField{
			leakRate, buildNumberField("operating_torque", "Operating torque", "Nm", "2.4", "3.6"),
			buildAnswerField("seal_seated", "Seal seated"), {Key: "remarks", Label: "Remarks", Type: model.FieldText},
		}},
		{Kind: model.OutputStandard, Title: "Housing control plan"},
		{Kind: model.OutputDocument, Title: "Housing drawing, revision C"},
		{ID: &archivedID, Kind: model.OutputDataflow, Title: "Prototype first article", Fields: []model.TemplateField{bore}},
	}
	for _, input := range inputs {
		if _, _, err := p.buildRecordService(getDayDuration(60)).CreateOutput(ctx, p.lead, project.ID, input); err != nil {
			return ids, fmt.Errorf("create output %q: %w", input.Title, err)
		}
	}
	revisions := []struct {
		id      uuid.UUID
		ageDays int
		patch   qualityrecord.OutputPatch
	}{
		{archivedID, 45, qualityrecord.OutputPatch{Version: 1, Archived: new(true)}},
		{ids.housing, 30, qualityrecord.OutputPatch{Version: 1, Fields: &[]model.TemplateField{bore, roughness}}},
		{ids.housing, 14, qualityrecord.OutputPatch{Version: 2, Fields: &[]model.TemplateField{bore, roughness, burrs}}},
	}
	for _, revision := range revisions {
		if _, err := p.buildRecordService(getDayDuration(revision.ageDays)).UpdateOutput(ctx, p.lead, revision.id, revision.patch); err != nil {
			return ids, fmt.Errorf("update output %s: %w", revision.id, err)
		}
	}
	return ids, nil
}

func (p *plant) buildRecordService(age time.Duration) *qualityrecord.Service {
	return &qualityrecord.Service{Dependencies: p.backdate(age)}
}

func buildNumberField(key, label, unit, minimum, maximum string) model.TemplateField {
	return model.TemplateField{
		Key: key, Label: label, Type: model.FieldNumber, Required: true, Unit: &unit,
		Min: new(decimal.RequireFromString(minimum)), Max: new(decimal.RequireFromString(maximum)),
	}
}

func buildAnswerField(key, label string) model.TemplateField {
	return model.TemplateField{Key: key, Label: label, Type: model.FieldBool, Required: true, ExpectedAnswer: new(true)}
}
