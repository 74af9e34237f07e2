import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useController, type FieldValues } from "react-hook-form";
import { IconButton } from "../IconButton";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { Input, type InputProps } from "./Input";

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> &
  Omit<InputProps, "value" | "onChangeText"> & {
    /** Shown between the box and the error. */
    below?: ReactNode;
  };

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, aside, hint, isOptional, below, status, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...{ label, aside, hint, isOptional }} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        status={fieldState.error ? "error" : status}
        {...inputProps}
      />
      {below}
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? "form.hideText" : "form.showText")}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
