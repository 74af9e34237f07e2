import { use, useImperativeHandle, useRef, type PropsWithChildren, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { View } from "react-native";
import { InlineMessage } from "../InlineMessage";
import { Text } from "../Text";
import { ScrollToFieldContext } from "./KeyboardForm";

export type FieldFrameProps = {
  label: string;
  /** Shown opposite the label, such as a number's limits. */
  aside?: string;
  hint?: string;
  isOptional?: boolean;
};

/** Binds a field to the form value of type Value at `name`. */
export type FieldProps<Values extends FieldValues, Output, Value> = FieldFrameProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
};

export type FieldStateProps = {
  errorMessage?: string;
  /** The controller's `ref` of a field without a text input, so that a failed submit scrolls to it. */
  focusRef?: Ref<{ focus: () => void }>;
};

/** The label, hint and error that every type of field shares. */
export function FieldFrame({
  label,
  aside,
  hint,
  isOptional,
  errorMessage,
  focusRef,
  children,
}: PropsWithChildren<FieldFrameProps & FieldStateProps>) {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(focusRef, () => ({
    focus: () => frame.current && scrollToField(frame.current),
  }));
  const asideText = aside ?? (isOptional ? t("form.optional") : undefined);
  return (
    <View ref={frame} className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <Text weight="medium" className="flex-1">
          {label}
        </Text>
        {asideText ? (
          <Text variant="caption" className="max-w-[50%] text-right">
            {asideText}
          </Text>
        ) : null}
      </View>
      {children}
      {errorMessage ? <InlineMessage text={errorMessage} /> : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
