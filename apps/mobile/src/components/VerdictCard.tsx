import { View } from "react-native";
import { Card } from "./Card";
import { IconTile, type IconComponent } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./tones";

type VerdictCardProps = {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle?: string;
  comment?: string;
};

/** A reviewer's decision with its comment, at the top of a detail screen. */
export function VerdictCard({ icon, tone, title, subtitle, comment }: VerdictCardProps) {
  return (
    <Card className="my-3 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
      </View>
      {comment ? (
        <Text color="neutral" selectable>
          {comment}
        </Text>
      ) : null}
    </Card>
  );
}
