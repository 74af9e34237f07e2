import { clsx } from "clsx";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { Icon, type IconComponent } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { FieldFrame, type FieldFrameProps, type FieldStateProps } from "./FieldFrame";

type SelectBoxProps = FieldFrameProps &
  FieldStateProps & {
    valueLabel: string | undefined;
    icon?: IconComponent;
    onPress: () => void;
    /** Offered when the field is optional and has a value. */
    onClear?: () => void;
  };

/** A field whose value is picked, never typed. */
export function SelectBox({
  valueLabel,
  icon = ChevronDown,
  onPress,
  onClear,
  ...frame
}: SelectBoxProps) {
  const { t } = useTranslation();
  const shownText = valueLabel ?? t("form.choose");
  const isClearable = frame.isOptional && valueLabel !== undefined && onClear;
  return (
    <FieldFrame {...frame}>
      <View
        className={clsx(
          "flex-row items-center rounded-control border bg-surface",
          frame.errorMessage ? "border-danger-strong" : "border-control-border",
        )}
      >
        <Pressable
          role="button"
          aria-label={`${frame.label}: ${shownText}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
        >
          <Text
            variant="control"
            color={valueLabel ? "text" : "secondary"}
            numberOfLines={2}
            className="flex-1"
          >
            {shownText}
          </Text>
          {!isClearable && <Icon icon={icon} />}
        </Pressable>
        {isClearable && (
          <IconButton icon={X} label={t("form.clear", { label: frame.label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}
