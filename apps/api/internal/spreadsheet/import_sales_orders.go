package spreadsheet

import (
	"fmt"
	"slices"
	"time"

	"cloud.google.com/go/civil"

	"rondel/internal/model"
	"rondel/internal/policy"
)

// The indexes of salesOrderImporter.fields.
const (
	orderNumber = iota
	orderCustomer
	orderItem
	orderQuantity
	orderDueDate
	orderStatus
)

var salesOrderImporter = importer{
	title:   "Sales orders",
	table:   "sales_orders",
	refType: model.RefSalesOrder,
	fields: []field{
		orderNumber: {
			key: "number", label: "Order number", valueType: codeType, column: "number", isKey: true, isRequired: true,
			aliases: []string{"sales order number", "order no", "sales order", "order id", "order", "so", "no"},
		},
		orderCustomer: {
			key: "customer", label: "Customer", valueType: textType, column: "customer", isRequired: true,
			aliases: []string{"customer name", "client"},
		},
		orderItem: {key: "itemCode", label: "Item code", aliases: itemCodeAliases, valueType: itemCodeType, column: "material_id", isRequired: true},
		orderQuantity: {
			key: "quantity", label: "Quantity", valueType: newPositiveQuantityType(maxStockQuantity), column: "quantity", isRequired: true,
			aliases: []string{"order quantity", "order qty", "qty"},
		},
		orderDueDate: {
			key: "dueDate", label: "Due date", valueType: dateType, column: "due_date", isRequired: true,
			aliases: []string{"due", "delivery date", "ship date", "date"},
		},
		orderStatus: {
			key: "status", label: "Status", column: "status", defaultValue: "open", aliases: []string{"order status"},
			valueType: newChoiceType("text", "Enter Open, Shipped or Closed.", map[string][]string{"open": nil, "shipped": nil, "closed": nil}),
		},
	},
	sampleRows: [][]any{
		{"EX-SO-1", "Example Pumps Ltd", "EX-100", 120, civil.Date{Year: 2027, Month: time.March, Day: 15}, "Open"},
		{"EX-SO-2", "Example Water Works", "EX-100", 40, civil.Date{Year: 2027, Month: time.April, Day: 1}, "Open"},
	},
	check: checkOrderChanges,
}

// checkOrderChanges lets an order skip steps, because a file may be several steps ahead.
func checkOrderChanges(job *importJob) error {
	for _, record := range job.filterRecords((*record).isChanged) {
		storedStatus := record.stored[orderStatus]
		order := model.SalesOrder{Status: model.OrderStatus(storedStatus)}
		if !isStatusReachable(order.Status, model.OrderStatus(record.values[orderStatus])) {
			job.rejectCell(record, orderStatus, fmt.Sprintf("This order is already %s and cannot go back.", storedStatus))
			continue
		}
		for fieldIndex := range job.fields {
			if fieldIndex != orderStatus && record.hasNewValue(fieldIndex) && !policy.CanEditSalesOrder(job.actor, order) {
				job.rejectCell(record, fieldIndex, fmt.Sprintf("This order is %s. Only open orders can be edited.", storedStatus))
			}
		}
	}
	return nil
}

func isStatusReachable(from, to model.OrderStatus) bool {
	return from == to || slices.ContainsFunc(model.OrderTransitions[from], func(next model.OrderStatus) bool { return isStatusReachable(next, to) })
}
