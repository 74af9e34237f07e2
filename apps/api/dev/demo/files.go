package demo

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/attachment"
	"rondel/internal/core"
	"rondel/internal/model"
	"rondel/internal/policy"
)

type textFile struct {
	name, mediaType, content string
}

var nodeFilesByTitle = map[string][]textFile{
	"Gauge R&R study": {
		{"grr-bore-04.csv", "text/csv", "source,percent_of_study_variation\nRepeatability,7.1\nReproducibility,4.5\nGauge R&R,8.4\nPart to part,99.6\n"},
		{"calibration-certificate.txt", "text/plain", "Calibration certificate\n\nInstrument: Bore micrometer 04\nReference: 12.000 mm setting ring\nDeviation: +0.001 mm\nResult: passed\n"},
	},
	"Process FMEA": {
		{"pfmea-housing.csv", "text/csv", "step,failure_mode,severity,occurrence,detection\nReam bore,Bore oversize,8,4,3\nDeburr,Burr at cross hole,7,5,4\n"},
	},
	"Packaging trial": {
		{"drop-test-notes.txt", "text/plain", "Drop test from 0.8 m, 24 housings per carton.\nTwo housings in the corner cells were dented on the sealing face.\n"},
	},
}

var (
	changeRiskFile = textFile{"risk-assessment.csv", "text/csv", "risk,likelihood,measure\nFirst lot out of tolerance,Medium,Inspect every part of the first lot\nOld and new stock mixed,Low,Label the first lot\n"}
	topicNotesFile = textFile{"shop-floor-notes.txt", "text/plain", "Observed with both shifts.\nThe problem is most frequent in the hour after a changeover.\n"}
	recordFile     = textFile{"repeat-measurement.txt", "text/plain", "Measured again with a second gauge after the part had cooled to 20 °C.\nThe reading was confirmed.\n"}
)

const outputFileFormat = `%s
Northgate Valves, controlled copy

1. Check that the drawing revision matches the work order.
2. Use only gauges with a valid calibration label.
3. Record the result in Rondel before the lot moves on.
4. Hold the lot and call the department head if a value is out of spec.
`

// seedFiles attaches a file to every output and to a few records, topics and changes. seedProjects
// attaches those of nodes, before their submission.
func seedFiles(ctx context.Context, p *plant) error {
	db := p.DB.WithContext(ctx)
	var outputs []model.Output
	if err := db.Where("deleted_at IS NULL").Find(&outputs).Error; err != nil {
		return err
	}
	for _, output := range outputs {
		file := textFile{output.Title + ".txt", "text/plain", fmt.Sprintf(outputFileFormat, output.Title)}
		if err := uploadFiles(ctx, p.Dependencies, p.manager, model.Ref{Type: model.RefOutput, ID: output.ID}, file); err != nil {
			return err
		}
	}
	for _, target := range []struct {
		parentType model.RefType
		query      *gorm.DB
		file       textFile
	}{
		{model.RefRecord, db.Table("quality_records").Where("out_of_spec AND voided_at IS NULL").Order("entered_at DESC"), recordFile},
		{model.RefTopic, db.Table("topics").Where("state = ?", model.TopicInProgress).Order("number DESC"), topicNotesFile},
		{model.RefChange, db.Table("changes").Where("state = ?", model.ChangeDraft).Order("number DESC"), changeRiskFile},
	} {
		var parentIDs []uuid.UUID
		if err := target.query.Limit(2).Pluck("id", &parentIDs).Error; err != nil {
			return err
		}
		for _, parentID := range parentIDs {
			if err := uploadFiles(ctx, p.Dependencies, p.manager, model.Ref{Type: target.parentType, ID: parentID}, target.file); err != nil {
				return err
			}
		}
	}
	return nil
}

func uploadFiles(ctx context.Context, dependencies core.Dependencies, uploader policy.Actor, parent model.Ref, files ...textFile) error {
	attachments := attachment.Service{Dependencies: dependencies}
	for _, file := range files {
		upload := attachment.Upload{Parent: parent, Name: file.name, MediaType: file.mediaType, Content: strings.NewReader(file.content)}
		if _, _, err := attachments.UploadFile(ctx, uploader, upload); err != nil {
			return err
		}
	}
	return nil
}
