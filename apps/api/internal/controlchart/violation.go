package controlchart

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/realtime"
	"rondel/internal/spc"
)

// NotifyViolations messages the head when a rule violation ends at record on a chart with a fixed
// baseline, at most once per field and day. Call it after inserting record, with the fields of the
// record's template version.
func NotifyViolations(tx *gorm.DB, events *realtime.Hub, actor policy.Actor, record model.QualityRecord, fields []model.TemplateField) error {
	var allSettings []model.ControlChart
	if err := tx.Where("output_id = ? AND baseline IS NOT NULL", record.OutputID).Order("field_key").Find(&allSettings).Error; err != nil {
		return fmt.Errorf("find baselines of output %s: %w", record.OutputID, err)
	}
	var enteredFields []Field
	var enteredSettings []model.ControlChart
	for _, settings := range allSettings {
		fieldIndex := slices.IndexFunc(fields, func(field model.TemplateField) bool { return field.Key == settings.FieldKey })
		if _, isEntered := record.FieldValues[settings.FieldKey]; isEntered && fieldIndex >= 0 {
			enteredFields = append(enteredFields, Field{OutputID: record.OutputID, TemplateField: fields[fieldIndex]})
			enteredSettings = append(enteredSettings, settings)
		}
	}
	if len(enteredFields) == 0 {
		return nil
	}
	allSeries, err := LoadSeries(tx, Window{To: &record.EnteredAt, lastRecordID: &record.ID, PointCount: spc.MaxWindowLength}, enteredFields...)
	if err != nil {
		return err
	}
	for index, series := range allSeries {
		_, violations := analyzeSeries(enteredFields[index], enteredSettings[index], series)
		violationIndex := slices.IndexFunc(violations, func(violation spc.Violation) bool { return series[violation.Index].RecordID == record.ID })
		if violationIndex < 0 {
			continue
		}
		if err := sendViolation(tx, events, actor, record, enteredFields[index], violations[violationIndex]); err != nil {
			return err
		}
	}
	return nil
}

func sendViolation(tx *gorm.DB, events *realtime.Hub, actor policy.Actor, record model.QualityRecord, field Field, violation spc.Violation) error {
	var output model.Output
	if err := tx.Select("title").Take(&output, "id = ?", record.OutputID).Error; err != nil {
		return fmt.Errorf("find title of output %s: %w", record.OutputID, err)
	}
	recipientIDs, err := message.FindHeadRecipients(tx, actor.OrgID, record.DepartmentID)
	if err != nil {
		return err
	}
	now := tx.NowFunc()
	today := actor.ToLocalDate(now)
	err = tx.Model(&model.ControlChart{OutputID: field.OutputID, FieldKey: field.Key}).
		Where("(last_violation_at IS NULL OR last_violation_at < ?)", today.In(actor.Location)).Update("last_violation_at", now).Error
	if err != nil {
		return fmt.Errorf("store violation time of field %s: %w", field.Key, err)
	}
	return message.Send(tx, events, actor, message.Draft{
		Kind:             model.MessageRuleViolation,
		Module:           model.ModuleQualityImprovement,
		Ref:              model.Ref{Type: model.RefOutput, ID: record.OutputID},
		FieldKey:         &field.Key,
		Text:             fmt.Sprintf("%s in %s: %s.", field.Label, output.Title, describeViolation(violation)),
		DeduplicationKey: fmt.Sprintf("rule_violation:%s:%s:%s", record.OutputID, field.Key, today),
	}, recipientIDs...)
}

// analyzeSeries returns the process of the baseline, or else that of series, and the violations against it.
func analyzeSeries(field Field, settings model.ControlChart, series Series) (*spc.Process, []spc.Violation) {
	var process *spc.Process
	if baseline := settings.Baseline; baseline != nil {
		process = &spc.Process{Mean: baseline.Mean, MeanRange: baseline.MeanRange, SubgroupSize: field.GetSubgroupSize()}
	} else if process = spc.EstimateProcess(series.GetSubgroups()); process == nil {
		return nil, nil
	}
	values := make([]float64, len(series))
	for index, point := range series {
		values[index] = point.Value
	}
	return process, spc.FindViolations(values, process.Mean, process.ComputePointSigma(), settings.Rules)
}

func describeViolation(violation spc.Violation) string {
	side, trend := "below", "falling"
	if violation.IsUpward {
		side, trend = "above", "rising"
	}
	return map[spc.Rule]string{
		spc.RuleBeyondLimit:    "a point is " + side + " the control limit",
		spc.RuleShift:          "9 points in a row are " + side + " the mean",
		spc.RuleTrend:          "6 points in a row are " + trend,
		spc.RuleAlternation:    "14 points in a row go up and down in turn",
		spc.RuleBeyondTwoSigma: "2 of 3 points are far " + side + " the mean",
		spc.RuleBeyondOneSigma: "4 of 5 points are well " + side + " the mean",
		spc.RuleStratification: "15 points in a row are unusually close to the mean",
		spc.RuleMixture:        "8 points in a row stay away from the mean, on both sides",
	}[violation.Rule]
}
