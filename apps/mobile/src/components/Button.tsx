import { clsx } from "clsx";
import { ActivityIndicator, Pressable } from "react-native";
import { colors } from "@/theme/tokens";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

const variants = {
  primary: { className: "bg-primary active:bg-primary-pressed", color: "surface" },
  secondary: {
    className: "border border-control-border bg-surface active:bg-separator",
    color: "neutral",
  },
  danger: { className: "bg-danger active:opacity-80", color: "surface" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: keyof typeof variants;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = "primary", isLoading, isDisabled } = props;
  const { className, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
        className,
        isDisabled && "opacity-50",
        props.className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="control" weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
