import { clsx } from "clsx";
import { View } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";

export type Figure = { label: string; value: string; color?: ColorName };

/** A card of labelled figures side by side. */
export function FigureCard({ figures, className }: { figures: Figure[]; className?: string }) {
  return (
    <Card className={clsx("flex-row flex-wrap gap-3", className)}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible className="grow">
          <Text variant="caption">{label}</Text>
          <Text variant="title" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
