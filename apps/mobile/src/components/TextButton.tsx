import { clsx } from "clsx";
import { Pressable } from "react-native";
import { Text, type TextProps } from "./Text";

type TextButtonProps = Pick<TextProps, "variant" | "color" | "className"> & {
  label: string;
  /** Replaces label for screen readers when label alone, such as "Edit", is ambiguous. */
  accessibleLabel?: string;
  onPress: () => void;
};

export function TextButton(props: TextButtonProps) {
  const { label, accessibleLabel, onPress, variant, color = "primary", className } = props;
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      onPress={onPress}
      className={clsx("min-h-11 min-w-11 items-end justify-center active:opacity-60", className)}
    >
      <Text variant={variant} weight="semibold" color={color} className="text-right">
        {label}
      </Text>
    </Pressable>
  );
}
