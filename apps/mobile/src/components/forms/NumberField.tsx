import { clsx } from "clsx";
import Diff from "lucide-react-native/icons/diff";
import { useTranslation } from "react-i18next";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { TextField, type TextFieldProps } from "./TextField";

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  unit?: string;
  isInteger?: boolean;
  /** Adds a sign key, which iOS's decimal pad lacks. */
  allowsNegative?: boolean;
};

/** Keeps the typed text. Its schema parses it once, with zNumberText or zOptionalNumberText. */
export function NumberField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
) {
  const { unit, isInteger, allowsNegative, trailing, ...textFieldProps } = props;
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value;
  const toggleSign = () => field.onChange(text.startsWith("-") ? text.slice(1) : `-${text}`);
  return (
    <TextField
      inputMode={isInteger ? "numeric" : "decimal"}
      // iOS would add its own accessory bar for any other type, above the form's keyboard toolbar.
      returnKeyType="default"
      trailing={
        <View className={clsx("flex-row items-center gap-2", !allowsNegative && "pr-3")}>
          {unit ? (
            <Text color="secondary" numberOfLines={1} className="max-w-24">
              {unit}
            </Text>
          ) : null}
          {trailing}
          {allowsNegative && (
            <IconButton icon={Diff} label={t("form.changeSign")} onPress={toggleSign} />
          )}
        </View>
      }
      {...textFieldProps}
    />
  );
}
