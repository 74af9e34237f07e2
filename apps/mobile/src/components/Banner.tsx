import { clsx } from "clsx";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const backgroundClasses = {
  warning: "border-warning-border bg-warning-soft",
  danger: "border-danger-band bg-danger-soft",
  info: "border-tint-border bg-tint",
};

type BannerProps = {
  icon: IconComponent;
  text: string;
  tone?: keyof typeof backgroundClasses;
  action?: { label: string; onPress: () => void } | false;
};

/** A full-width notice under the header. */
export function Banner({ icon, text, tone = "warning", action }: BannerProps) {
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx("min-h-9 flex-row items-center gap-2 border-b px-4", backgroundClasses[tone])}
    >
      <Icon icon={icon} color={tone} size={16} />
      <Text variant="caption" weight="medium" color={tone} className="flex-1 py-2">
        {text}
      </Text>
      {action && <TextButton className="max-w-[30%]" variant="caption" color={tone} {...action} />}
    </View>
  );
}
