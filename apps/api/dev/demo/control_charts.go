package demo

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"rondel/internal/controlchart"
	"rondel/internal/model"
)

// stableBoreReadingCount is the number of readings from before the reamer wore.
const stableBoreReadingCount = 40

func seedControlCharts(ctx context.Context, p *plant) error {
	db := p.DB.WithContext(ctx)
	var output model.Output
	if err := db.Take(&output, "title = ?", "Housing final inspection").Error; err != nil {
		return fmt.Errorf("find the housing template: %w", err)
	}
	var version model.TemplateVersion
	if err := db.Take(&version, "output_id = ? AND number = ?", output.ID, output.TemplateVersion).Error; err != nil {
		return fmt.Errorf("find the housing template's fields: %w", err)
	}
	var records []model.QualityRecord
	if err := db.Order("entered_at").Find(&records, "output_id = ? AND voided_at IS NULL", output.ID).Error; err != nil {
		return fmt.Errorf("find the housing records: %w", err)
	}
	baselineEnd := records[stableBoreReadingCount-1].EnteredAt
	service := controlchart.Service{Dependencies: p.backdate(p.Now().Sub(baselineEnd))}
	if _, err := service.FixBaseline(ctx, p.lead, output.ID, controlchart.BaselineInput{FieldKey: "bore_diameter", To: &baselineEnd}); err != nil {
		return fmt.Errorf("fix the bore diameter baseline: %w", err)
	}
	// The later records were stored before the baseline existed, so their entry checked no rules.
	for _, record := range records[stableBoreReadingCount:] {
		err := p.backdate(p.Now().Sub(record.EnteredAt)).Transact(ctx, func(tx *gorm.DB) error {
			return controlchart.NotifyViolations(tx, p.Events, p.inspector, record, version.Fields)
		})
		if err != nil {
			return fmt.Errorf("check the rules at record %s: %w", record.ID, err)
		}
	}
	return nil
}
