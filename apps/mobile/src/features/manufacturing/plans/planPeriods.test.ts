import { listPeriodKeys } from "./planPeriods";

it("offers the 104 weeks of the horizon, from the ISO week of today", () => {
  const keys = listPeriodKeys("week", "2027-01-01");

  expect([keys[0], keys[1], keys.length]).toEqual(["2026-W53", "2027-W01", 104]);
});

it("keeps the past period of a saved line selectable", () => {
  expect(listPeriodKeys("month", "2027-03-10", "2026-11").slice(0, 2)).toEqual([
    "2026-11",
    "2027-03",
  ]);
});
