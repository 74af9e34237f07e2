import { clsx } from "clsx";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Icon } from "./Icon";
import { OptionSheet } from "./overlays/OptionSheet";
import type { Option } from "./Pills";
import { Text } from "./Text";

/** A row of FilterPills under a header, for a list with several independent filters. */
export function FilterBar({ children }: PropsWithChildren) {
  return (
    <View className="border-b border-separator bg-surface">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

type FilterPillProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined selects all. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export function FilterPill<Value>({ label, options, value, onChange }: FilterPillProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const color = selectedLabel ? "primary" : "neutral";
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel ?? t("all")}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center py-1.5 active:opacity-70"
      >
        <View
          className={clsx(
            "flex-row items-center gap-1 rounded-control border py-1.5 pl-2.5 pr-1.5",
            selectedLabel ? "border-tint-border bg-tint" : "border-control-border",
          )}
        >
          <Text
            variant="caption"
            weight="medium"
            color={color}
            numberOfLines={1}
            className="max-w-40"
          >
            {selectedLabel ?? label}
          </Text>
          <Icon icon={ChevronDown} color={color} size={14} />
        </View>
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: t("all") }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
