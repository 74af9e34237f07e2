package mrp

import (
	"math/big"

	"github.com/shopspring/decimal"
)

// planner nets one item at a time. A release is a sum of lots and orders, so it has no more decimal
// places than the input quantities, and a requirement is a release times one QtyPer. One scale,
// the sum of those two, is therefore exact at every level.
type planner struct {
	items              []Item
	scale, qtyPerScale int32
	qtyPerUnit         *big.Int
	quantityLimit      *big.Int
	// releasesByItem holds the planned and firm releases of each parent, divided by qtyPerUnit.
	releasesByItem [][]big.Int

	result    Result
	allSeries []*Series
	// operand and remainder are scratch values.
	operand, remainder big.Int
}

func newPlanner(input Input) *planner {
	quantityScale, qtyPerScale := findScales(input)
	scale := quantityScale + qtyPerScale
	p := &planner{
		items:          input.Items,
		scale:          scale,
		qtyPerScale:    qtyPerScale,
		qtyPerUnit:     toFixedPoint(decimal.New(1, 0), qtyPerScale),
		quantityLimit:  toFixedPoint(decimal.New(1, MaxQuantityDigits), scale),
		releasesByItem: make([][]big.Int, len(input.Items)),
	}
	result := &p.result
	p.allSeries = []*Series{
		&result.MasterSchedule, &result.GrossRequirements, &result.NetRequirements, &result.PlannedReceipts,
		&result.PlannedReleases, &result.FirmReceipts, &result.FirmReleases, &result.ProjectedOnHand,
	}
	for _, series := range p.allSeries {
		*series = Series{values: make([]big.Int, input.PeriodCount), scale: scale}
	}
	return p
}

func (p *planner) planItem(itemIndex int, links vertex) (*Result, error) {
	result, item := &p.result, p.items[itemIndex]
	result.ItemIndex, result.LowLevelCode, result.IsShort, result.IsLate = itemIndex, links.lowLevelCode, false, false
	result.ParentLines, result.ComponentLines = links.parentLines, links.componentLines
	for _, series := range p.allSeries {
		series.reset()
	}
	if err := p.sumParentDemand(); err != nil {
		return nil, err
	}
	p.addFirmOrders(item)
	p.netRequirements(item)
	// The master schedule is added after netting, because stock does not reduce it.
	p.addMasterSchedule(item)
	if len(links.componentLines) > 0 {
		p.storeReleases()
	}
	return result, nil
}

func (p *planner) sumParentDemand() error {
	gross := p.result.GrossRequirements
	for _, line := range p.result.ParentLines {
		qtyPer, releases := toFixedPoint(line.QtyPer, p.qtyPerScale), p.releasesByItem[line.ParentIndex]
		for periodIndex := range releases {
			if release := &releases[periodIndex]; release.Sign() != 0 {
				gross.add(periodIndex, p.operand.Mul(release, qtyPer))
			}
		}
	}
	for periodIndex := range gross.values {
		if gross.values[periodIndex].Cmp(p.quantityLimit) >= 0 {
			return &QuantityLimitError{ItemIndex: p.result.ItemIndex}
		}
	}
	return nil
}

func (p *planner) addFirmOrders(item Item) {
	result := &p.result
	for _, order := range item.FirmOrders {
		quantity := toFixedPoint(order.Quantity, p.scale)
		result.FirmReceipts.add(order.PeriodIndex, quantity)
		result.FirmReleases.add(order.PeriodIndex-item.LeadTime, quantity)
		result.IsLate = result.IsLate || order.PeriodIndex < 0
	}
}

func (p *planner) netRequirements(item Item) {
	result := &p.result
	balance := toFixedPoint(item.OnHand, p.scale)
	safetyStock, lotMultiple := toFixedPoint(item.SafetyStock, p.scale), toFixedPoint(item.LotMultiple, p.scale)
	for periodIndex := range result.GrossRequirements.values {
		balance.Add(balance, &result.FirmReceipts.values[periodIndex])
		balance.Sub(balance, &result.GrossRequirements.values[periodIndex])
		if balance.Cmp(safetyStock) < 0 {
			net := result.NetRequirements.values[periodIndex].Sub(safetyStock, balance)
			receipt := p.roundUp(net, lotMultiple)
			balance.Add(balance, receipt)
			p.addPlannedOrder(periodIndex, item.LeadTime, receipt)
			result.IsShort = true
		}
		result.ProjectedOnHand.values[periodIndex].Set(balance)
	}
}

// roundUp returns the least multiple of lotMultiple that covers quantity, in p.operand.
func (p *planner) roundUp(quantity, lotMultiple *big.Int) *big.Int {
	p.operand.QuoRem(quantity, lotMultiple, &p.remainder)
	p.operand.Sub(quantity, &p.remainder)
	if p.remainder.Sign() != 0 {
		p.operand.Add(&p.operand, lotMultiple)
	}
	return &p.operand
}

func (p *planner) addMasterSchedule(item Item) {
	result := &p.result
	for _, order := range item.MasterSchedule {
		quantity := toFixedPoint(order.Quantity, p.scale)
		result.MasterSchedule.add(order.PeriodIndex, quantity)
		result.GrossRequirements.add(order.PeriodIndex, quantity)
		result.NetRequirements.add(order.PeriodIndex, quantity)
		p.addPlannedOrder(order.PeriodIndex, item.LeadTime, quantity)
	}
}

func (p *planner) addPlannedOrder(periodIndex, leadTime int, quantity *big.Int) {
	result := &p.result
	result.PlannedReceipts.add(periodIndex, quantity)
	result.PlannedReleases.add(periodIndex-leadTime, quantity)
	result.IsLate = result.IsLate || periodIndex < leadTime
}

func (p *planner) storeReleases() {
	result := &p.result
	releases := make([]big.Int, len(result.PlannedReleases.values))
	for periodIndex := range releases {
		p.operand.Add(&result.PlannedReleases.values[periodIndex], &result.FirmReleases.values[periodIndex])
		p.operand.QuoRem(&p.operand, p.qtyPerUnit, &p.remainder)
		releases[periodIndex].Set(&p.operand)
	}
	p.releasesByItem[result.ItemIndex] = releases
}
