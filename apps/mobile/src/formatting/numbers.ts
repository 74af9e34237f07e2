import Big from "big.js";

const numberFormat = new Intl.NumberFormat("en-GB", { maximumFractionDigits: 10 });
/** By decimal count. Hermes creates each formatter through the platform, which is slow. */
const fixedFormats: Record<number, Intl.NumberFormat> = {};

/** "1,250.5" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "12.080" */
export function formatFixedNumber(value: number, decimalCount: number): string {
  const digits = { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount };
  fixedFormats[decimalCount] ??= new Intl.NumberFormat("en-GB", digits);
  return fixedFormats[decimalCount].format(value);
}

export function appendUnit(numberText: string, unit: string | undefined): string {
  if (!unit) return numberText;
  return unit === "%" ? `${numberText}%` : `${numberText} ${unit}`;
}

/** "12.08 mm" or "98.6%" */
export function formatQuantity(value: number, unit: string | undefined): string {
  return appendUnit(formatNumber(value), unit);
}

/** Returns the text of a number field, which has no grouping and no exponent. */
export function toNumberText(value: number | undefined | null): string {
  return value === undefined || value === null ? "" : new Big(value).toFixed();
}

/**
 * Parses typed text, in which a comma or a point is the decimal separator. It returns undefined for
 * anything else, and for digits that a JavaScript number would change.
 */
export function parseNumberText(text: string): number | undefined {
  const normalized = text.trim().replace(",", ".").replace("−", "-");
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(normalized)) return undefined;
  const value = Number(normalized);
  return Number.isFinite(value) && new Big(normalized).eq(value) ? value : undefined;
}
