import CircleAlert from "lucide-react-native/icons/circle-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

const icons = { danger: CircleAlert, warning: TriangleAlert };

/** An error or warning beside the control that it concerns. */
export function InlineMessage({
  text,
  tone = "danger",
}: {
  text: string;
  tone?: keyof typeof icons;
}) {
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={icons[tone]} color={tone} size={15} />
      <Text variant="caption" weight="medium" color={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
