import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "../Icon";
import { Text } from "../Text";

type OptionRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({ label, description, leading, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 border-b border-separator px-4 py-2.5 active:bg-tint"
    >
      {leading}
      <View className="flex-1">
        <Text variant="control" weight={isSelected ? "semibold" : "regular"} numberOfLines={2}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}
