import { addCalendarDays } from "@/formatting";
import { formatPercent } from "./formatPercent";
import { groupYieldPeriods } from "./yieldPeriods";

function createDays(dayCount: number, recordCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addCalendarDays("2027-01-01", index),
    recordCount,
    outOfSpecCount: 0,
  }));
}

describe("groupYieldPeriods", () => {
  it.each([
    [7, 1, "day"],
    [28, 10, "day"],
    [28, 9, "week"],
    [91, 500, "week"],
  ])("groups %d days of %d records by %s", (dayCount, recordCount, expected) => {
    expect(groupYieldPeriods(createDays(dayCount, recordCount)).unit).toBe(expected);
  });

  it("weights a week by its records, and gives a week without records no yield", () => {
    const days = [
      ...createDays(12, 0),
      { date: "2027-01-13", recordCount: 9, outOfSpecCount: 0 },
      { date: "2027-01-14", recordCount: 1, outOfSpecCount: 1 },
    ];

    expect(groupYieldPeriods(days).periods.map((period) => period.firstPassYieldPercent)).toEqual([
      undefined,
      90,
    ]);
  });
});

it("never rounds a partial yield up to 100%", () => {
  expect([99.99, 100].map(formatPercent)).toEqual(["99.9%", "100%"]);
});
