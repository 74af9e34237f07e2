import { useController, type FieldValues } from "react-hook-form";
import { Pressable, Switch, View } from "react-native";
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
      {/* The platform's switch is under 44 points high, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => field.onChange(!field.value)}
        className="flex-1 justify-center self-stretch active:opacity-60"
      >
        <Text weight="medium">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Pressable>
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
