import { clsx } from "clsx";
import { View } from "react-native";
import { Text } from "./Text";
import { tones, type Tone } from "./tones";

export function Chip({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  const { color, backgroundClass } = tones[tone];
  return (
    <View className={clsx("shrink rounded-full px-2.5 py-0.5", backgroundClass)}>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}
