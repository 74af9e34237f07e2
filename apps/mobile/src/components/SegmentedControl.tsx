import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import type { Option } from "./Pills";
import { Text } from "./Text";

export type SegmentedControlProps<Value> = {
  label: string;
  options: readonly (Option<Value> & { icon?: IconComponent })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-separator p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "surface" : "neutral";
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            // Options are equally wide while their labels fit, and wrap onto further rows when not.
            style={{ minWidth: `${90 / options.length}%` }}
            className={clsx(
              "min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-md px-1 active:opacity-70",
              isSelected && "bg-primary",
            )}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={16} />}
            <Text weight="semibold" color={color} className="shrink text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
