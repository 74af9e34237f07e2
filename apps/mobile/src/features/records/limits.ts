import Big from "big.js";
import type { QualityRecordValue, TemplateField } from "@/api";

export type Limits = Pick<TemplateField, "min" | "max" | "expectedAnswer">;

type Deviation = { side: "above" | "below"; distance: number };

/** Returns how far `reading` lies outside the inclusive limits, or undefined within them. */
export function findDeviation({ min, max }: Limits, reading: number): Deviation | undefined {
  if (min !== undefined && reading < min) {
    return { side: "below", distance: new Big(min).minus(reading).toNumber() };
  }
  if (max !== undefined && reading > max) {
    return { side: "above", distance: new Big(reading).minus(max).toNumber() };
  }
  return undefined;
}

/** Returns the readings of a number or subgroup, and none for any other value. */
export function listReadings(value: QualityRecordValue | undefined): number[] {
  if (Array.isArray(value)) return value;
  return typeof value === "number" ? [value] : [];
}

/** A blank value is never out of spec. One reading of a subgroup outside the limits is enough. */
export function isOutOfSpec(limits: Limits, value: QualityRecordValue | undefined): boolean {
  if (typeof value === "boolean") {
    return limits.expectedAnswer !== undefined && value !== limits.expectedAnswer;
  }
  return listReadings(value).some((reading) => findDeviation(limits, reading));
}

export function hasNumberLimits({ min, max }: Limits): boolean {
  return min !== undefined || max !== undefined;
}
