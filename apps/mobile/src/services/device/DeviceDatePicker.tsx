import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button, Sheet } from "@/components";
import { parseCalendarDate, toCalendarDate } from "@/formatting";
import { colors } from "@/theme/tokens";
import type { DatePickerProps } from "../types";

/** Android shows its own dialog; iOS shows its inline calendar in a sheet. */
export function DeviceDatePicker({ title, value, onPick, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(() => parseCalendarDate(value));

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        value={selection}
        onValueChange={(_event, date) => onPick(toCalendarDate(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <View className="gap-3 px-4">
        <DateTimePicker
          value={selection}
          display="inline"
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
        <Button label={t("done")} onPress={() => onPick(toCalendarDate(selection))} />
      </View>
    </Sheet>
  );
}
