import { View } from "react-native";
import { Text } from "@/components";

/** A long number takes a smaller size, so that it does not break across lines in a board's tile. */
function getFigureVariant({ length }: string) {
  if (length <= 7) return "figure";
  return length <= 11 ? "title" : "body";
}

type MetricFigureProps = { numberText: string | undefined; unit: string };

/** A large number with a small unit, or a dash when numberText is undefined. */
export function MetricFigure({ numberText, unit }: MetricFigureProps) {
  if (numberText === undefined) {
    return (
      <Text variant="figure" color="secondary">
        –
      </Text>
    );
  }
  const isPercentage = unit === "%";
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <Text variant={getFigureVariant(numberText)} weight="bold" className="shrink">
        {isPercentage ? `${numberText}%` : numberText}
      </Text>
      {unit && !isPercentage ? (
        <Text variant="caption" numberOfLines={2} className="shrink">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
