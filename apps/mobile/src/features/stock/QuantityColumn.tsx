import { View } from "react-native";
import { Text } from "@/components";
import type { ColorName } from "@/theme/tokens";

type QuantityColumnProps = {
  quantity: string;
  color?: ColorName;
  caption?: string | false;
  captionColor?: ColorName;
};

/** The figure at the end of a row. */
export function QuantityColumn({ quantity, color, caption, captionColor }: QuantityColumnProps) {
  return (
    <View className="shrink items-end">
      <Text weight="semibold" color={color} className="text-right">
        {quantity}
      </Text>
      {caption ? (
        <Text variant="caption" color={captionColor} className="text-right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
