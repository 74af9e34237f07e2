import type { ComponentProps, ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Checkbox } from "./Checkbox";
import { Text } from "./Text";

type CheckRowProps = ComponentProps<typeof Checkbox> & {
  subtitle?: ReactNode;
  isLoading?: boolean;
  /** Called for the text beside the box. */
  onPress?: () => void;
};

/** A row that starts with a checkbox, which is a touch target of its own. */
export function CheckRow({ subtitle, isLoading, onPress, ...checkbox }: CheckRowProps) {
  const className = "min-h-[60px] flex-1 justify-center py-3 pr-4";
  const content = (
    <>
      <Text weight="semibold">{checkbox.label}</Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </>
  );
  return (
    <View className="flex-row items-center border-b border-separator bg-surface pl-1">
      {isLoading ? (
        <View className="w-11">
          <ActivityIndicator color={colors.primary} />
        </View>
      ) : (
        <Checkbox {...checkbox} />
      )}
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={`${className} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
    </View>
  );
}
