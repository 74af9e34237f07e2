package apitest

import (
	"encoding/json"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"rondel/internal/model"
)

// BoreField is a number field with the limits 11.95 and 12.05 mm.
var BoreField = model.TemplateField{
	Key: "bore", Label: "Bore diameter", Type: model.FieldNumber, Unit: new("mm"),
	Min: new(decimal.RequireFromString("11.95")), Max: new(decimal.RequireFromString("12.05")),
}

// InsertTemplate stores the template "Final inspection" in a new project that Lead owns. Department
// reviews its records.
func (p *Plant) InsertTemplate(fields ...model.TemplateField) model.Output {
	project := model.Project{
		Entity: p.NewEntity(), DepartmentID: p.Department.ID, Number: p.CountRows(&model.Project{}) + 1,
		Title: "Valve housing", OwnerID: p.Lead.User.ID, StartDate: Today, DueDate: Today,
	}
	output := model.Output{
		Entity: p.NewEntity(), ProjectID: &project.ID, ReviewDepartmentID: p.Department.ID,
		Kind: model.OutputStandard, Title: "Final inspection", TemplateVersion: 1,
	}
	p.Insert(&project, &output, &model.TemplateVersion{OutputID: output.ID, Number: 1, Fields: fields})
	return output
}

// InsertRecord stores a record by Member. With outOfSpecKeys it awaits review.
func (p *Plant) InsertRecord(output model.Output, enteredAt time.Time, values JSON, outOfSpecKeys ...string) model.QualityRecord {
	record := model.QualityRecord{
		ID: model.NewID(), OrgID: output.OrgID, ClientID: model.NewID(), OutputID: output.ID,
		TemplateVersion: output.TemplateVersion, DepartmentID: output.ReviewDepartmentID,
		OutOfSpec: len(outOfSpecKeys) > 0, ReviewRequested: len(outOfSpecKeys) > 0, OutOfSpecKeys: append([]string{}, outOfSpecKeys...),
		EnteredBy: p.Member.User.ID, EnteredAt: enteredAt, ReceivedAt: enteredAt,
	}
	encoded, err := json.Marshal(values)
	require.NoError(p.t, err)
	require.NoError(p.t, json.Unmarshal(encoded, &record.FieldValues))
	p.Insert(&record)
	return record
}

// InsertBoreReadings stores one in-spec record per reading, a minute apart, the last at lastEnteredAt.
func (p *Plant) InsertBoreReadings(output model.Output, lastEnteredAt time.Time, readings ...float64) []model.QualityRecord {
	records := make([]model.QualityRecord, len(readings))
	for index, reading := range readings {
		records[index] = p.InsertRecord(output, lastEnteredAt.Add(time.Duration(index+1-len(readings))*time.Minute), JSON{BoreField.Key: reading})
	}
	return records
}

// VoidRecord marks the record voided, directly in the database.
func (p *Plant) VoidRecord(record model.QualityRecord) {
	require.NoError(p.t, p.DB.Model(&record).Update("voided_at", p.Now()).Error)
}

// InsertRecordHistory stores recordCount bore readings over the 365 days before StartTime, for
// benchmarks. One in a hundred is out of spec and reviewed.
func (p *Plant) InsertRecordHistory(output model.Output, recordCount int) {
	require.NoError(p.t, p.DB.Session(&gorm.Session{Logger: logger.Discard}).Exec(`
		INSERT INTO quality_records (id, org_id, client_id, output_id, template_version, department_id, field_values,
			out_of_spec, out_of_spec_keys, review_requested, reviewed_at, entered_by, entered_at, received_at)
		SELECT id, @orgID, id, @outputID, 1, @departmentID, jsonb_build_object('bore', CASE WHEN is_failed THEN 12.08 ELSE 11.99 + n % 7 * 0.003 END),
			is_failed, CAST(CASE WHEN is_failed THEN '["bore"]' ELSE '[]' END AS jsonb), is_failed, CASE WHEN is_failed THEN instant END, @userID, instant, instant
		FROM generate_series(1, CAST(@recordCount AS integer)) n,
			LATERAL (SELECT CAST(lpad(to_hex(n), 32, '0') AS uuid) AS id, n % 100 = 0 AS is_failed,
				CAST(@end AS timestamptz) - interval '365 days' * (1 - CAST(n AS float8) / @recordCount) AS instant) derived`,
		JSON{"orgID": output.OrgID, "outputID": output.ID, "departmentID": output.ReviewDepartmentID, "userID": p.Member.User.ID, "recordCount": recordCount, "end": StartTime}).Error)
	require.NoError(p.t, p.DB.Session(&gorm.Session{Logger: logger.Discard}).Exec("ANALYZE").Error)
}
