import limitCases from "../../../../../tests/fixtures/limits.json";
import { findDeviation, isOutOfSpec } from "./limits";

describe("isOutOfSpec", () => {
  it.each(limitCases.cases)("judges $name", ({ field, value, expectedOutOfSpec }) => {
    expect(isOutOfSpec(field, value)).toBe(expectedOutOfSpec);
  });
});

describe("findDeviation", () => {
  it("returns the exact decimal distance above the maximum", () => {
    expect(findDeviation({ max: 12.05 }, 12.08)).toEqual({ side: "above", distance: 0.03 });
  });

  it("returns the distance below a minimum of 0", () => {
    expect(findDeviation({ min: 0 }, -0.1)).toEqual({ side: "below", distance: 0.1 });
  });
});
