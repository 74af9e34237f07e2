import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

type RowProps = {
  title: string;
  /** A string, or nested <Text variant="caption"> elements for coloured parts. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button beside the row's own press area. */
  accessory?: ReactNode;
  /** Defaults to true for a pressable row that has no trailing element and no accessory. */
  hasChevron?: boolean;
  onPress?: () => void;
};

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  hasChevron,
  onPress,
}: RowProps) {
  const className = "min-h-[60px] flex-1 flex-row items-center gap-3 px-4 py-3";
  const content = (
    <>
      {leading}
      <View className="min-w-[36%] flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? (
        <View className="max-w-[45%] shrink flex-row items-center gap-2">{trailing}</View>
      ) : null}
      {(hasChevron ?? (onPress && !trailing && !accessory)) && (
        <Icon icon={ChevronRight} color="faint" size={18} />
      )}
    </>
  );
  return (
    <View className="flex-row items-center border-b border-separator bg-surface">
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={clsx(className, "active:bg-tint")}>
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {accessory ? <View className="-ml-2 pr-2">{accessory}</View> : null}
    </View>
  );
}

/** A label on the left and its value on the right. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="min-h-11 flex-row items-center gap-4 border-b border-separator bg-surface px-4 py-3">
      <Text color="secondary" className="max-w-[50%]">
        {label}
      </Text>
      <Text weight="medium" selectable className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

/** One sentence where a section has no rows. */
export function NoteRow({ text }: { text: string }) {
  return (
    <View className="border-b border-separator bg-surface p-4">
      <Text color="secondary">{text}</Text>
    </View>
  );
}
