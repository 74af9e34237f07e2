import type { ColorName } from "@/theme/tokens";
import type { ReferenceLine } from "./references";

/** A chart as data, so that a screen and a printed report can draw the same one. */
export type Plot = {
  mark: "line" | "bars";
  values: (number | undefined)[];
  colors: (ColorName | undefined)[];
  referenceLines: ReferenceLine[];
  verticalLines: { index: number; label: string; color?: ColorName; isDashed?: boolean }[];
  band?: { from: number; to: number };
  /** The labels of the first and last slot, or one label when they are equal. */
  axisLabels: string[];
  /** For values that are only codes, such as 1 for a pass and 0 for a failure. */
  hidesValueAxis?: boolean;
};

/** Bars touch, as in any histogram, except the single bar of constant readings. */
export function getBarWidthRatio(plot: Plot): number {
  return plot.values.length === 1 ? 0.2 : 0.92;
}
