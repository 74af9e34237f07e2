import { useController, type FieldValues } from "react-hook-form";
import { Switch, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Text } from "../Text";
import type { FieldProps } from "./FieldFrame";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output, boolean>) {
  const { field } = useController({ control, name });
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ true: colors.primary, false: colors["control-border"] }}
        thumbColor={colors.surface}
      />
    </View>
  );
}
