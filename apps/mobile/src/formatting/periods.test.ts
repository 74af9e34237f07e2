import { setUpI18n } from "@/i18n/setUpI18n";
import {
  addPeriods,
  formatPeriod,
  formatShortPeriod,
  getPeriodKey,
  getPeriodStart,
  isPeriodKey,
} from "./periods";

beforeAll(setUpI18n);

it.each([
  ["2026-12", "December 2026", "Dec"],
  ["2027-Q1", "Q1 2027", "Q1"],
  ["2027-W09", "Week 9", "W9"],
])("labels %s as %s and %s", (periodKey, expectedLabel, expectedShortLabel) => {
  expect(formatPeriod(periodKey)).toBe(expectedLabel);
  expect(formatShortPeriod(periodKey)).toBe(expectedShortLabel);
});

it("names the year of a week in another ISO year", () => {
  expect(formatPeriod("2027-W01", "2027-01-01")).toBe("Week 1, 2027");
});

it.each([
  ["2027-01", -1, "2026-12"],
  ["2026-Q4", 1, "2027-Q1"],
  ["2026-W52", 1, "2026-W53"],
  ["2027-W52", 1, "2028-W01"],
])("steps %s by %d to %s", (periodKey, periodCount, expectedKey) => {
  expect(addPeriods(periodKey, periodCount)).toBe(expectedKey);
});

it("assigns 1 January 2027 to the last ISO week of 2026", () => {
  expect(getPeriodKey("week", "2027-01-01")).toBe("2026-W53");
  expect(getPeriodStart("2026-W53")).toBe("2026-12-28");
});

it.each(["2027-13", "2027-Q1", "March", undefined])("rejects %s as a month key", (text) => {
  expect(isPeriodKey(text, "month")).toBe(false);
});
