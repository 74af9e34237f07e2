import { clsx } from "clsx";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { colors } from "@/theme/tokens";

const borderClasses = { error: "border-danger-strong", warning: "border-board-amber" };

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  status?: keyof typeof borderClasses;
  /** The 56-point size for the shop floor. */
  isLarge?: boolean;
  /** Starts a multiline box at the height of one line. It grows with its text. */
  isCompact?: boolean;
  leading?: ReactNode;
  /** A unit, icon or IconButton inside the box. */
  trailing?: ReactNode;
};

/** The text box of every typed field. Return moves to the next field unless onSubmitEditing is set. */
export function Input({
  status,
  isLarge,
  isCompact,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? "border-primary" : "border-control-border";
  const returnKeyProps: TextInputProps = props.onSubmitEditing
    ? { returnKeyType: "done" }
    : {
        returnKeyType: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => KeyboardController.setFocusTo("next"),
      };
  return (
    <View
      className={clsx(
        "flex-row items-center rounded-control border",
        props.editable === false ? "bg-separator" : "bg-surface",
        status ? borderClasses[status] : restingBorderClass,
      )}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={clsx(
          "min-w-0 flex-1 px-3 text-text outline-none",
          isLarge ? "min-h-14 font-semibold text-[22px]" : "font-regular text-[16px]",
          props.multiline && "py-3",
          !isLarge && (props.multiline && !isCompact ? "min-h-24" : "min-h-12"),
          className,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...(props.multiline ? {} : returnKeyProps)}
        {...props}
      />
      {trailing}
    </View>
  );
}
