import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type CalloutProps = { icon: IconComponent; label: string; onPress: () => void; className?: string };

/** A tinted card that suggests the next step. */
export function Callout({ icon, label, onPress, className }: CalloutProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        "mx-3 min-h-12 flex-row items-center gap-3 rounded-card border border-tint-border bg-tint px-4 py-3 active:bg-info-soft",
        className,
      )}
    >
      <Icon icon={icon} color="primary" />
      <Text weight="semibold" color="primary" numberOfLines={3} className="flex-1">
        {label}
      </Text>
      <Icon icon={ChevronRight} color="primary" size={18} />
    </Pressable>
  );
}
