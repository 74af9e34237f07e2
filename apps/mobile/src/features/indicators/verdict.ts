import type { IndicatorPoint, TargetDirection } from "@/api";
import type { Tone } from "@/components";
import type { ColorName } from "@/theme/tokens";

export const verdictStyles = {
  met: { tone: "success", chartColor: "primary" },
  missed: { tone: "danger", chartColor: "danger-strong" },
  missing: { tone: "neutral", chartColor: "control-border" },
} as const satisfies Record<string, { tone: Tone; chartColor: ColorName }>;

export function getVerdict(point: Pick<IndicatorPoint, "isTargetMet"> | undefined) {
  if (point?.isTargetMet === undefined) return "missing";
  return point.isTargetMet ? "met" : "missed";
}

/** Previews the verdict while typing. The stored verdict is the server's. */
export function meetsTarget(value: number, target: number, direction: TargetDirection): boolean {
  return direction === "higher" ? value >= target : value <= target;
}
