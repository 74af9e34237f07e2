import { clsx } from "clsx";
import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import { findDeviation, hasNumberLimits, type Limits } from "./limits";

/** The share of the bar that lies beyond each limit. */
const outerPercent = 20;
const markerMarginPercent = 2;

function getMarkerPercent({ min, max }: Limits, reading: number): number {
  // A missing limit has no position, so the other limit's magnitude sets the scale.
  const fallbackSpan = Math.abs(min ?? max ?? 0) || 1;
  const lower = min ?? (max ?? 0) - fallbackSpan;
  const upper = max ?? lower + fallbackSpan;
  const percent =
    lower === upper
      ? 50 + 50 * Math.sign(reading - lower)
      : scaleLinear([lower, upper], [outerPercent, 100 - outerPercent])(reading);
  return Math.min(Math.max(percent, markerMarginPercent), 100 - markerMarginPercent);
}

/** Shows where readings lie between the limits. The text beside it carries the same facts. */
export function LimitBar({ limits, readings }: { limits: Limits; readings: number[] }) {
  if (!hasNumberLimits(limits)) return null;
  const outerBand = <View className="bg-danger-band" style={{ width: `${outerPercent}%` }} />;
  return (
    <View aria-hidden className="h-4 justify-center">
      <View className="h-1.5 flex-row overflow-hidden rounded-full">
        {limits.min !== undefined && outerBand}
        <View className="flex-1 bg-success-band" />
        {limits.max !== undefined && outerBand}
      </View>
      {readings.map((reading, index) => (
        <View
          key={index}
          className={clsx(
            "absolute -ml-2 h-4 w-4 rounded-full border-2 border-surface",
            findDeviation(limits, reading) ? "bg-danger-strong" : "bg-success",
          )}
          style={{ left: `${getMarkerPercent(limits, reading)}%` }}
        />
      ))}
    </View>
  );
}
