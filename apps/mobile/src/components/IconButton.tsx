import { clsx } from "clsx";
import { Pressable } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { Icon, type IconComponent } from "./Icon";

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isDisabled && "opacity-40",
        className,
      )}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
