import { Text } from "../Text";

/** The line under a chart: its selected value, or a hint while nothing is selected. */
export function ChartCaption({ hint, value }: { hint: string; value?: string }) {
  return (
    <Text
      aria-live="polite"
      variant="caption"
      weight={value ? "semibold" : "regular"}
      color={value ? "text" : "secondary"}
      className="mt-1 text-center"
    >
      {value ?? hint}
    </Text>
  );
}
