package mrp_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"os"
	"slices"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rondel/internal/mrp"
)

// TestMain fixes the seed of the property tests. -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "2027"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

type table struct {
	lowLevelCode                                                                  int
	master, gross, net, projected, receipts, releases, firmReceipts, firmReleases []decimal.Decimal
}

// calculateTables returns the tables by item index, decoded from their JSON form.
func calculateTables(t *rapid.T, input mrp.Input) []table {
	decodeSeries := func(series mrp.Series) (values []decimal.Decimal) {
		require.NoError(t, json.Unmarshal(series.AppendJSON(nil), &values))
		require.True(t, series.Sum().Equal(decimal.Sum(decimal.Zero, values...)))
		return values
	}
	tables := make([]table, len(input.Items))
	require.NoError(t, mrp.Calculate(input, func(result *mrp.Result) error {
		tables[result.ItemIndex] = table{
			lowLevelCode: result.LowLevelCode,
			master:       decodeSeries(result.MasterSchedule),
			gross:        decodeSeries(result.GrossRequirements),
			net:          decodeSeries(result.NetRequirements),
			projected:    decodeSeries(result.ProjectedOnHand),
			receipts:     decodeSeries(result.PlannedReceipts),
			releases:     decodeSeries(result.PlannedReleases),
			firmReceipts: decodeSeries(result.FirmReceipts),
			firmReleases: decodeSeries(result.FirmReleases),
		}
		return nil
	}))
	return tables
}

func drawQuantity(t *rapid.T, minCoefficient int64) decimal.Decimal {
	exponent := rapid.SampledFrom([]int32{0, 0, -1, -3, -20}).Draw(t, "exponent")
	return decimal.New(rapid.Int64Range(minCoefficient, 200).Draw(t, "coefficient"), exponent)
}

// drawInput returns an acyclic input: every parent has a lower index than its components.
func drawInput(t *rapid.T) mrp.Input {
	input := mrp.Input{PeriodCount: rapid.IntRange(1, 8).Draw(t, "periodCount")}
	orders := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) mrp.Order {
		return mrp.Order{PeriodIndex: rapid.IntRange(-2, input.PeriodCount-1).Draw(t, "periodIndex"), Quantity: drawQuantity(t, 1)}
	}), 0, 3)
	for childIndex := range rapid.IntRange(1, 8).Draw(t, "itemCount") {
		input.Items = append(input.Items, mrp.Item{
			LeadTime:       rapid.IntRange(0, 3).Draw(t, "leadTime"),
			OnHand:         drawQuantity(t, 0),
			SafetyStock:    drawQuantity(t, 0),
			LotMultiple:    drawQuantity(t, 1),
			MasterSchedule: orders.Draw(t, "masterSchedule"),
			FirmOrders:     orders.Draw(t, "firmOrders"),
		})
		for parentIndex := range childIndex {
			if rapid.Bool().Draw(t, "hasLine") {
				input.BomLines = append(input.BomLines, mrp.BomLine{ParentIndex: parentIndex, ChildIndex: childIndex, QtyPer: drawQuantity(t, 1)})
			}
		}
	}
	return input
}

func TestCalculate_SupplyCoversDemandWithTheFewestLots(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t)
		for itemIndex, actual := range calculateTables(t, input) {
			item := input.Items[itemIndex]
			balance := item.OnHand
			for index := range input.PeriodCount {
				balance = balance.Add(actual.firmReceipts[index]).Add(actual.receipts[index]).Sub(actual.gross[index])
				require.Equal(t, balance.String(), actual.projected[index].String())
				require.True(t, balance.GreaterThanOrEqual(item.SafetyStock))
				lotQuantity := actual.receipts[index].Sub(actual.master[index])
				require.True(t, lotQuantity.Mod(item.LotMultiple).IsZero())
				require.True(t, lotQuantity.IsZero() || balance.Sub(item.LotMultiple).LessThan(item.SafetyStock))
			}
			require.Equal(t, decimal.Sum(decimal.Zero, actual.receipts...).String(), decimal.Sum(decimal.Zero, actual.releases...).String())
		}
	})
}

func TestCalculate_GrossRequirementIsTheSumOfParentReleases(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t)
		tables := calculateTables(t, input)
		for itemIndex, actual := range tables {
			expected := slices.Clone(actual.master)
			for _, line := range input.BomLines {
				if line.ChildIndex != itemIndex {
					continue
				}
				parent := tables[line.ParentIndex]
				require.Greater(t, actual.lowLevelCode, parent.lowLevelCode)
				for index := range expected {
					expected[index] = expected[index].Add(parent.releases[index].Add(parent.firmReleases[index]).Mul(line.QtyPer))
				}
			}
			require.Equal(t, fmt.Sprint(expected), fmt.Sprint(actual.gross))
		}
	})
}

func TestCalculate_DoesNotDependOnRowOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t)
		indexes := make([]int, len(input.Items))
		for index := range indexes {
			indexes[index] = index
		}
		newIndexes := rapid.Permutation(indexes).Draw(t, "newIndexes")
		shuffled := mrp.Input{PeriodCount: input.PeriodCount, Items: make([]mrp.Item, len(input.Items))}
		for index, item := range input.Items {
			item.MasterSchedule = rapid.Permutation(item.MasterSchedule).Draw(t, "masterSchedule")
			item.FirmOrders = rapid.Permutation(item.FirmOrders).Draw(t, "firmOrders")
			shuffled.Items[newIndexes[index]] = item
		}
		for _, line := range rapid.Permutation(input.BomLines).Draw(t, "bomLines") {
			line.ParentIndex, line.ChildIndex = newIndexes[line.ParentIndex], newIndexes[line.ChildIndex]
			shuffled.BomLines = append(shuffled.BomLines, line)
		}

		actual := calculateTables(t, shuffled)

		for index, expected := range calculateTables(t, input) {
			require.Equal(t, expected, actual[newIndexes[index]])
		}
	})
}

func TestCalculate_RejectsCycle(t *testing.T) {
	input := mrp.Input{PeriodCount: 1, Items: make([]mrp.Item, 2), BomLines: []mrp.BomLine{{ChildIndex: 1}, {ParentIndex: 1}}}

	assert.ErrorIs(t, mrp.Calculate(input, func(*mrp.Result) error { return nil }), mrp.ErrCycle)
}
