package demo

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/qualityrecord"
)

const shaftSubgroupSize = 5

// boreOffsets are micrometres above 12 mm: a stable process, then a reamer that wears.
var boreOffsets = []int64{
	2, -9, 7, 12, -4, -14, 3, -2, 16, 5, -11, -6, 9, -1, -17, 6, 13, -5, 1, -12,
	8, 18, -3, -8, 4, -15, -2, 11, 6, -7, 14, 0, -10, -4, 9, -13, 3, 7, -6, 10,
	-3, -11, 5, 12, -8, 2, -5, 15, 4, -9, -1, 8, -6, 3, 11, -4, 13, 7, 19, 24, 41, 80,
}

// recordEntry is one record and what became of it.
type recordEntry struct {
	outputID     uuid.UUID
	materialName string
	lot          string
	author       policy.Actor
	age          time.Duration
	values       map[string]any
	recordOutcome
}

// recordOutcome is a review, or a voiding when disposition is empty. It is zero for neither.
type recordOutcome struct {
	actor       policy.Actor
	disposition model.Disposition
	comment     string
}

// recordDefect replaces values of a generated record with out-of-spec ones.
type recordDefect struct {
	values      map[string]any
	disposition model.Disposition
	comment     string
}

func seedQualityRecords(ctx context.Context, p *plant) error {
	ids, err := seedOutputs(ctx, p)
	if err != nil {
		return err
	}
	var materials []model.Material
	if err := p.DB.WithContext(ctx).Find(&materials, "name IN ?", []string{"Housing", "Shaft"}).Error; err != nil {
		return fmt.Errorf("find the inspected materials: %w", err)
	}
	materialIDs := map[string]*uuid.UUID{}
	for _, material := range materials {
		materialIDs[material.Name] = &material.ID
	}
	random := rand.New(rand.NewPCG(27, 1))
	entries := slices.Concat(
		p.buildLeakTestEntries(ids.leakTest, random), p.buildShaftEntries(ids.shaft, random), p.buildHousingEntries(ids.housing, random),
	)
	for _, entry := range entries {
		if err := p.enterRecord(ctx, entry, materialIDs[entry.materialName]); err != nil {
			return fmt.Errorf("enter a record in lot %s: %w", entry.lot, err)
		}
	}
	return nil
}

func (p *plant) buildHousingEntries(outputID uuid.UUID, random *rand.Rand) []recordEntry {
	const interval, lotSize = 155 * time.Minute, 16
	lots := []string{"2652-C", "2652-D", "2701-A", "2701-B"}
	entries := make([]recordEntry, len(boreOffsets))
	for index, offset := range boreOffsets {
		entries[index] = recordEntry{
			outputID: outputID, materialName: "Housing", lot: lots[index/lotSize], author: []policy.Actor{p.inspector, p.member}[index%2],
			age: 9*time.Minute + time.Duration(len(boreOffsets)-1-index)*interval,
			values: map[string]any{
				"bore_diameter": decimal.New(12000+offset, -3), "surface_roughness": sampleReading(random, 0.95, 0.12, 2), "free_of_burrs": true,
			},
		}
	}
	mistyped := entries[30]
	mistyped.age += 10 * time.Minute
	mistyped.lot = "2625-D"
	mistyped.recordOutcome = recordOutcome{actor: mistyped.author, comment: "Wrong lot number. Entered again under 2652-D."}
	return append(entries, mistyped)
}

func (p *plant) buildShaftEntries(outputID uuid.UUID, random *rand.Rand) []recordEntry {
	entries := make([]recordEntry, 40)
	for index := range entries {
		readings := make([]decimal.Decimal, shaftSubgroupSize)
		for readingIndex := range readings {
			readings[readingIndex] = sampleReading(random, 8, 0.006, 3)
		}
		entries[index] = recordEntry{
			outputID: outputID, materialName: "Shaft", lot: fmt.Sprintf("S-%d", 410+index/5), author: []policy.Actor{p.member, p.inspector}[index%2],
			age:    getDayDuration(len(entries)-1-index)*7/5 + 70*time.Minute,
			values: map[string]any{"shaft_diameter": readings, "thread_gauge": true},
		}
	}
	return applyDefects(entries, p.head, map[int]recordDefect{
		4:  {map[string]any{"thread_gauge": false}, model.DispositionRework, "Chased the threads on the whole tray."},
		9:  {map[string]any{"shaft_diameter": []float64{8.004, 7.996, 7.962, 8.001, 7.993}}, model.DispositionScrap, "First part after the insert change."},
		21: {map[string]any{"thread_gauge": false}, model.DispositionMeasurementError, "Swarf in the ring gauge. Passed after cleaning."},
	})
}

func (p *plant) buildLeakTestEntries(outputID uuid.UUID, random *rand.Rand) []recordEntry {
	entries := make([]recordEntry, 56)
	for index := range entries {
		entries[index] = recordEntry{
			outputID: outputID, lot: fmt.Sprintf("V-%d", 880+index/7), author: p.assembler,
			age:    getDayDuration(len(entries)-1-index) + 40*time.Minute,
			values: sampleLeakTestValues(random),
		}
	}
	entries = applyDefects(entries, p.assemblyHead, map[int]recordDefect{
		2:  {map[string]any{"leak_rate": 0.71}, model.DispositionRework, "Replaced the O-ring and retested."},
		6:  {map[string]any{"leak_rate": 0.94, "seal_seated": false, "remarks": "O-ring pinched"}, model.DispositionRework, "Refitted the seal."},
		11: {map[string]any{"operating_torque": 3.72}, model.DispositionUseAsIs, "Within the customer's limit of 4 Nm."},
		17: {map[string]any{"leak_rate": 0.66}, model.DispositionScrap, "Porous casting."},
		26: {map[string]any{"leak_rate": 0.58}, model.DispositionMeasurementError, "The test hose leaked."},
		33: {map[string]any{"operating_torque": 2.31}, model.DispositionRework, "Tightened the gland nut."},
		44: {map[string]any{"leak_rate": 0.55}, model.DispositionRework, "Replaced the O-ring and retested."},
	})
	entries[38].values["operating_torque"] = 31
	entries[38].recordOutcome = recordOutcome{actor: p.assemblyHead, comment: "Typing error: 31 instead of 3.1."}
	return insertVerificationEntries(entries)
}

// insertVerificationEntries raises the daily leak test to four for the week after the guide cone
// came in, so that its topic closes on more than the 25 readings that a Ppk needs.
func insertVerificationEntries(dailyEntries []recordEntry) []recordEntry {
	random := rand.New(rand.NewPCG(27, 2))
	var entries []recordEntry
	for _, daily := range dailyEntries {
		entries = append(entries, daily)
		if daily.age > getDayDuration(10) || daily.age < getDayDuration(3) {
			continue
		}
		for range 3 {
			daily.age -= 2 * time.Hour
			daily.values = sampleLeakTestValues(random)
			entries = append(entries, daily)
		}
	}
	return entries
}

func sampleLeakTestValues(random *rand.Rand) map[string]any {
	return map[string]any{
		"leak_rate": sampleReading(random, 0.22, 0.05, 2), "operating_torque": sampleReading(random, 3, 0.13, 2), "seal_seated": true,
	}
}

func applyDefects(entries []recordEntry, reviewer policy.Actor, defects map[int]recordDefect) []recordEntry {
	for index, defect := range defects {
		maps.Copy(entries[index].values, defect.values)
		entries[index].recordOutcome = recordOutcome{actor: reviewer, disposition: defect.disposition, comment: defect.comment}
	}
	return entries
}

func sampleReading(random *rand.Rand, mean, standardDeviation float64, decimalPlaces int32) decimal.Decimal {
	return decimal.NewFromFloat(mean + random.NormFloat64()*standardDeviation).Round(decimalPlaces)
}

func (p *plant) enterRecord(ctx context.Context, entry recordEntry, materialID *uuid.UUID) error {
	values := map[string]json.RawMessage{}
	for key, value := range entry.values {
		encoded, err := json.Marshal(value)
		if err != nil {
			return fmt.Errorf("encode value %s: %w", key, err)
		}
		values[key] = encoded
	}
	record, _, err := p.buildRecordService(entry.age).CreateRecord(ctx, entry.author, qualityrecord.RecordInput{
		ClientID: uuid.New(), OutputID: entry.outputID, Values: values, Lot: entry.lot, MaterialID: materialID,
	})
	if err != nil || entry.comment == "" {
		return err
	}
	service := p.buildRecordService(entry.age - 5*time.Minute)
	if entry.disposition == "" {
		_, err = service.VoidRecord(ctx, entry.actor, record.ID, entry.comment)
	} else {
		_, err = service.ReviewRecord(ctx, entry.actor, record.ID, entry.disposition, entry.comment)
	}
	if err != nil {
		return err
	}
	// The recipients of a reviewed or voided record's messages have read them by now.
	return p.DB.WithContext(ctx).Model(&model.Message{}).Where("ref_id = ?", record.ID).Update("read", true).Error
}
