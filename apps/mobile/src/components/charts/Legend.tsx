import { View } from "react-native";
import { colors, type ColorName } from "@/theme/tokens";
import { Text } from "../Text";

export function Legend({ items }: { items: { label: string; color: ColorName }[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: colors[color] }} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
