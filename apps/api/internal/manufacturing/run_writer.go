package manufacturing

import (
	"context"
	"fmt"
	"strconv"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"rondel/internal/model"
	"rondel/internal/mrp"
)

const itemBatchSize = 200

// insertItemsSQL takes the run's ID and one array for each column of encodeItem, in that order.
const insertItemsSQL = `
	INSERT INTO mrp_run_items (
		run_id, material_id, code, name, unit, on_hand, lead_time_weeks, safety_stock, lot_multiple, low_level_code,
		total_net_requirement, is_short, is_late, has_releases, first_release_period_key, parents, components,
		master_schedule, gross_requirements, firm_receipts, projected_on_hand, net_requirements,
		planned_receipts, planned_releases, firm_releases)
	SELECT $1, unnest($2::text[])::uuid, unnest($3::text[]), unnest($4::text[]), unnest($5::text[]),
		unnest($6::text[])::bigint, unnest($7::text[])::integer, unnest($8::text[])::numeric, unnest($9::text[])::numeric,
		unnest($10::text[])::integer, unnest($11::text[])::numeric, unnest($12::text[])::boolean,
		unnest($13::text[])::boolean, unnest($14::text[])::boolean, nullif(unnest($15::text[]), ''),
		unnest($16::text[])::json, unnest($17::text[])::json, unnest($18::text[])::json, unnest($19::text[])::json,
		unnest($20::text[])::json, unnest($21::text[])::json, unnest($22::text[])::json, unnest($23::text[])::json,
		unnest($24::text[])::json, unnest($25::text[])::json`

const itemColumnCount = 24

// itemBatch holds encoded items by column.
type itemBatch [itemColumnCount][]string

// calculateAndStoreItems inserts one batch of items while it calculates the next, and counts the
// items in run.
func calculateAndStoreItems(tx *gorm.DB, run *model.MrpRun, input *runInput) error {
	batches := make(chan itemBatch, 2)
	group, ctx := errgroup.WithContext(tx.Statement.Context)
	group.Go(func() error {
		defer close(batches)
		return calculateBatches(ctx, run, input, batches)
	})
	group.Go(func() error {
		for batch := range batches {
			arguments := []any{run.ID}
			for _, column := range batch {
				arguments = append(arguments, column)
			}
			// tx.Exec would expand each slice into one parameter per element.
			if _, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, insertItemsSQL, arguments...); err != nil {
				return fmt.Errorf("insert items of MRP run %s: %w", run.ID, err)
			}
		}
		return nil
	})
	return group.Wait()
}

func calculateBatches(ctx context.Context, run *model.MrpRun, input *runInput, batches chan<- itemBatch) error {
	var batch itemBatch
	sendBatch := func() error {
		select {
		case batches <- batch:
			batch = itemBatch{}
			return nil
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	encoder := itemEncoder{input: input}
	err := mrp.Calculate(input.Input, func(result *mrp.Result) error {
		if !isPlanned(input.Items[result.ItemIndex], result) {
			return nil
		}
		countItem(run, result)
		for columnIndex, value := range encoder.encodeItem(result) {
			batch[columnIndex] = append(batch[columnIndex], value)
		}
		if len(batch[0]) < itemBatchSize {
			return nil
		}
		return sendBatch()
	})
	if err != nil {
		return err
	}
	return sendBatch()
}

// isPlanned is false for a material that is only stocked, which a run omits.
func isPlanned(item mrp.Item, result *mrp.Result) bool {
	lineCount := len(result.ParentLines) + len(result.ComponentLines) + len(item.MasterSchedule) + len(item.FirmOrders)
	return lineCount > 0 || item.SafetyStock.IsPositive()
}

func countItem(run *model.MrpRun, result *mrp.Result) {
	run.ItemCount++
	if result.IsShort {
		run.ShortageCount++
	}
	if result.IsLate {
		run.LateCount++
	}
}

type itemEncoder struct {
	input  *runInput
	buffer []byte
}

func (e *itemEncoder) encodeItem(result *mrp.Result) [itemColumnCount]string {
	material, item := e.input.materials[result.ItemIndex], e.input.Items[result.ItemIndex]
	firstReleaseKey := ""
	if periodIndex := result.PlannedReleases.FindFirstNonZero(); periodIndex >= 0 {
		firstReleaseKey = e.input.startWeek.Add(periodIndex).String()
	}
	hasReleases := firstReleaseKey != "" || len(item.FirmOrders) > 0
	return [...]string{
		material.id, material.code, material.name, material.unit,
		item.OnHand.String(), strconv.Itoa(item.LeadTime), item.SafetyStock.String(), item.LotMultiple.String(),
		strconv.Itoa(result.LowLevelCode), result.NetRequirements.Sum().String(),
		strconv.FormatBool(result.IsShort), strconv.FormatBool(result.IsLate), strconv.FormatBool(hasReleases), firstReleaseKey,
		e.encodeLines(result.ParentLines, func(line *mrp.BomLine) int { return line.ParentIndex }),
		e.encodeLines(result.ComponentLines, func(line *mrp.BomLine) int { return line.ChildIndex }),
		e.encodeSeries(result.MasterSchedule), e.encodeSeries(result.GrossRequirements), e.encodeSeries(result.FirmReceipts),
		e.encodeSeries(result.ProjectedOnHand), e.encodeSeries(result.NetRequirements), e.encodeSeries(result.PlannedReceipts),
		e.encodeSeries(result.PlannedReleases), e.encodeSeries(result.FirmReleases),
	}
}

func (e *itemEncoder) encodeSeries(series mrp.Series) string {
	e.buffer = series.AppendJSON(e.buffer[:0])
	return string(e.buffer)
}

// encodeLines returns a JSON object of QtyPer by material ID. A UUID needs no escaping.
func (e *itemEncoder) encodeLines(lines []*mrp.BomLine, getItemIndex func(*mrp.BomLine) int) string {
	e.buffer = append(e.buffer[:0], '{')
	for index, line := range lines {
		if index > 0 {
			e.buffer = append(e.buffer, ',')
		}
		e.buffer = append(e.buffer, `"`+e.input.materials[getItemIndex(line)].id+`":`...)
		e.buffer = append(e.buffer, line.QtyPer.String()...)
	}
	return string(e.buffer) + "}"
}
