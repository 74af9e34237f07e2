import { clsx } from "clsx";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const markers = {
  done: { icon: CircleCheck, color: "success" },
  current: { icon: CircleDot, color: "primary" },
  plain: { icon: Circle, color: "faint" },
} as const;

export type TimelineItem = {
  id: string;
  marker: keyof typeof markers;
  title: string;
  /** A string, or nested <Text variant="caption"> elements for coloured parts. */
  subtitle: ReactNode;
  comment?: string;
};

export function Timeline({ items }: { items: TimelineItem[] }) {
  return (
    <Card>
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={item.id} accessible className="flex-row gap-3">
            <View className="items-center">
              <Icon {...markers[item.marker]} />
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={clsx("flex-1", !isLast && "pb-3")}>
              <Text weight="semibold" numberOfLines={3}>
                {item.title}
              </Text>
              <Text variant="caption">{item.subtitle}</Text>
              {item.comment ? (
                <View className="mt-1.5 rounded-control bg-screen px-3 py-2">
                  <Text color="neutral">{item.comment}</Text>
                </View>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
