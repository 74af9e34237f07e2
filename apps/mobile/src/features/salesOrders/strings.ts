export const salesOrdersStrings = {
  title: "Sales orders",
  order: "Sales order",
  new: "New order",
  create: "Create order",
  edit: "Edit order",
  empty: {
    open: {
      title: "No open orders",
      message: "Orders that are waiting to be shipped appear here.",
    },
    shipped: {
      title: "No shipped orders",
      message: "Shipped orders stay here until they are closed.",
    },
    closed: { title: "No closed orders", message: "Finished orders are kept here." },
    all: {
      title: "No sales orders",
      message: "Orders say what each customer expects, and by when.",
    },
  },
  statuses: { open: "Open", shipped: "Shipped", closed: "Closed" },
  number: "Order number",
  customer: "Customer",
  item: "Item",
  quantity: "Quantity",
  ordered: "Ordered",
  onHand: "{{quantity}} on hand",
  dueDate: "Due date",
  shortage: "{{quantity}} short",
  bookOut: "Book the goods out of stock",
  ship: {
    label: "Mark as shipped",
    question: "Mark {{number}} as shipped?",
    message: "It can no longer be edited. The stock changes only when the goods are booked out.",
    done: "Order shipped",
  },
  close: {
    label: "Close order",
    question: "Close {{number}}?",
    message: "A closed order cannot be reopened.",
    done: "Order closed",
  },
} as const;
