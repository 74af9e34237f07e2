import { clsx } from "clsx";
import { Pressable, ScrollView, View } from "react-native";
import { Text } from "./Text";

export type Option<Value> = { value: Value; label: string };

type PillsProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The row of filters or tabs under a header. */
export function Pills<Value>({ options, value, onChange }: PillsProps<Value>) {
  return (
    <View role="tablist" className="border-b border-separator bg-surface">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-11 justify-center active:opacity-70"
            >
              <View
                className={clsx(
                  "rounded-full px-4 py-2",
                  isSelected ? "bg-primary" : "bg-separator",
                )}
              >
                <Text weight="medium" color={isSelected ? "surface" : "neutral"}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
