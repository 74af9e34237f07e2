package improvement

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/displaytext"
	"rondel/internal/model"
)

func describeRecord(db *gorm.DB, source Source) (sourceDescription, error) {
	record, err := database.FindByID[model.QualityRecord](db, source.ID)
	if err != nil {
		return sourceDescription{}, err
	}
	output, err := database.FindByID[model.Output](db, record.OutputID)
	if err != nil {
		return sourceDescription{}, err
	}
	description := sourceDescription{
		key: source.Key, title: output.Title, enteredAt: &record.EnteredAt, isOnTarget: !record.OutOfSpec, departmentID: record.DepartmentID,
	}
	if description.key == nil && len(record.OutOfSpecKeys) > 0 {
		description.key = &record.OutOfSpecKeys[0]
	}
	if description.key != nil {
		field, err := findField(db, output.ID, record.TemplateVersion, *description.key)
		if err != nil {
			return sourceDescription{}, err
		}
		description.fieldLabel = field.Label
		description.details = []string{strings.TrimSpace(field.Label + " " + formatFieldValue(field, record.FieldValues[field.Key]))}
	}
	if record.Lot != "" {
		description.details = append(description.details, "Lot "+record.Lot)
	}
	return description, nil
}

func describeControlChart(db *gorm.DB, source Source) (sourceDescription, error) {
	errNotNumeric := apperror.NewInvalidField("source.key", "Choose a number field of this template.")
	if source.Key == nil {
		return sourceDescription{}, errNotNumeric
	}
	output, err := database.FindByID[model.Output](db, source.ID)
	if err != nil {
		return sourceDescription{}, err
	}
	field, err := findField(db, output.ID, output.TemplateVersion, *source.Key)
	if err != nil {
		return sourceDescription{}, err
	}
	if field.Type != model.FieldNumber {
		return sourceDescription{}, errNotNumeric
	}
	return sourceDescription{
		key: source.Key, title: output.Title, details: []string{field.Label}, fieldLabel: field.Label, departmentID: output.ReviewDepartmentID,
	}, nil
}

func describeIndicator(db *gorm.DB, source Source) (sourceDescription, error) {
	indicator, err := database.FindByID[model.Indicator](db, source.ID)
	if err != nil {
		return sourceDescription{}, err
	}
	var actual model.IndicatorActual
	err = db.Where("indicator_id = ? AND replaced_at IS NULL", source.ID).
		Scopes(database.FilterEqual("period_key", source.Key)).Order("period_key DESC").Take(&actual).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		if source.Key != nil {
			return sourceDescription{}, apperror.NewInvalidField("source.key", "Choose a period that has an actual.")
		}
		return sourceDescription{title: indicator.Name, departmentID: indicator.DepartmentID}, nil
	}
	result := displaytext.AppendUnit(actual.Value.String(), indicator.Unit) + " against a target of " + displaytext.AppendUnit(actual.Target.String(), indicator.Unit)
	details := []string{formatPeriod(actual.PeriodKey), result}
	return sourceDescription{
		key: &actual.PeriodKey, title: indicator.Name, details: details, enteredAt: &actual.EnteredAt,
		isOnTarget: actual.IsTargetMet, departmentID: indicator.DepartmentID,
	}, err
}

func describeNode(db *gorm.DB, source Source) (sourceDescription, error) {
	node, err := database.FindByID[model.Node](db, source.ID)
	if err != nil {
		return sourceDescription{}, err
	}
	project, err := database.FindByID[model.Project](db, node.ProjectID)
	return sourceDescription{title: node.Title, details: []string{project.Title}, departmentID: project.DepartmentID}, err
}

func describeBoard(db *gorm.DB, source Source) (sourceDescription, error) {
	board, err := database.FindByID[model.Board](db, source.ID)
	if err != nil {
		return sourceDescription{}, err
	}
	var latest model.BoardValue
	err = db.Where("board_id = ?", source.ID).Order("entered_at DESC, id DESC").Take(&latest).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return sourceDescription{title: board.Name, departmentID: board.DepartmentID}, nil
	}
	detail := fmt.Sprintf("%s (%s)", displaytext.AppendUnit(latest.Value.String(), board.Unit), latest.Status)
	return sourceDescription{
		title: board.Name, details: []string{detail}, enteredAt: &latest.EnteredAt,
		isOnTarget: latest.Status == model.BoardGreen, departmentID: board.DepartmentID,
	}, err
}

func findField(db *gorm.DB, outputID uuid.UUID, versionNumber int, key string) (model.TemplateField, error) {
	var version model.TemplateVersion
	if err := db.Where("output_id = ? AND number = ?", outputID, versionNumber).Take(&version).Error; err != nil {
		return model.TemplateField{}, fmt.Errorf("find version %d of output %s: %w", versionNumber, outputID, err)
	}
	index := slices.IndexFunc(version.Fields, func(field model.TemplateField) bool { return field.Key == key })
	if index < 0 {
		return model.TemplateField{}, apperror.NewInvalidField("source.key", "Choose a field of this template.")
	}
	return version.Fields[index], nil
}

// formatFieldValue returns empty text for a blank field and for a text field, which may be long.
func formatFieldValue(field model.TemplateField, value json.RawMessage) string {
	if field.Type == model.FieldBool {
		return map[string]string{"true": "(yes)", "false": "(no)"}[string(value)]
	}
	readings := make([]decimal.Decimal, 1)
	isNumeric := json.Unmarshal(value, &readings[0]) == nil || json.Unmarshal(value, &readings) == nil
	if field.Type != model.FieldNumber || !isNumeric {
		return ""
	}
	texts := make([]string, len(readings))
	for index, reading := range readings {
		texts[index] = reading.String()
	}
	if field.Unit == nil {
		return strings.Join(texts, ", ")
	}
	return displaytext.AppendUnit(strings.Join(texts, ", "), *field.Unit)
}

// formatPeriod turns 2027-03 into March 2027, and 2027-Q1 into Q1 2027.
func formatPeriod(periodKey string) string {
	if month, err := time.Parse("2006-01", periodKey); err == nil {
		return month.Format("January 2006")
	}
	year, quarter, _ := strings.Cut(periodKey, "-")
	return quarter + " " + year
}
