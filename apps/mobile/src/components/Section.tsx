import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

type SectionProps = PropsWithChildren<{
  title: string;
  action?: { label: string; accessibleLabel?: string; onPress: () => void } | false;
}>;

/** A heading over rows or a card. Without children it is a heading inside a list. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View className="mt-1 min-h-11 flex-row items-center gap-3 px-4">
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          numberOfLines={2}
          className="my-1.5 flex-1 uppercase tracking-wide"
        >
          {title}
        </Text>
        {action && <TextButton variant="caption" {...action} />}
      </View>
      {children}
    </View>
  );
}
