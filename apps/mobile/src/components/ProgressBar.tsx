import { clsx } from "clsx";
import { View } from "react-native";

type ProgressBarProps = { label: string; percent: number; isOnHeader?: boolean };

export function ProgressBar({ label, percent, isOnHeader }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={clsx(
        "h-1.5 overflow-hidden rounded-full",
        isOnHeader ? "bg-surface/25" : "bg-border",
      )}
    >
      <View
        className={clsx("h-full rounded-full", isOnHeader ? "bg-surface" : "bg-primary")}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
