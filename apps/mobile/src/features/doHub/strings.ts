export const doHubStrings = {
  searchStock: "Search stock",
  scan: "Scan",
  scanHint: "Book stock in or out",
  dailyWork: "Daily work",
  records: {
    title: "Quality data",
    hint: "Enter and look up records",
    today_zero: "No entries today",
    today_one: "1 entry today",
    today_other: "{{count}} entries today",
    awaitingReview: "{{count}} out of spec",
  },
  indicators: {
    title: "Indicators",
    hint: "Actuals against their targets",
    met: "{{metCount}} of {{reportedCount}} met in {{period}}",
    unreported: "{{count}} to enter",
    noneReported: "Nothing entered for {{period}} yet",
  },
  changes: {
    title: "Changes",
    hint: "Product and process changes",
    underReview: "{{count}} under review",
  },
  stock: { title: "Stock", hint: "Search materials and moves" },
  orders: { title: "Sales orders", hint: "Look up customer orders", open: "{{count}} open" },
  outputs: { title: "Standards and documents", hint: "Planning outputs to work from" },
} as const;
