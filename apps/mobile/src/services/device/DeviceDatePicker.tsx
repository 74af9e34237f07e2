import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button, Sheet } from "@/components";
import { parseCalendarDate, toCalendarDate } from "@/formatting";
import { colors } from "@/theme/tokens";
import type { DatePickerProps } from "../types";

export function DeviceDatePicker(props: DatePickerProps) {
  return Platform.OS === "android" ? <DateDialog {...props} /> : <CalendarSheet {...props} />;
}

/** Opens the dialog once. <DateTimePicker> would reopen it, and reset its selection, on each render. */
function DateDialog({ value, onPick, onCancel }: DatePickerProps) {
  const [initialDate] = useState(() => parseCalendarDate(value));
  const pickDate = useEffectEvent((date: Date) => onPick(toCalendarDate(date)));
  const cancelDialog = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: initialDate,
      onValueChange: (_event, date) => pickDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [initialDate]);
  return null;
}

function CalendarSheet({ title, value, onPick, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(() => parseCalendarDate(value));
  return (
    <Sheet title={title} onClose={onCancel}>
      <View className="gap-3 px-4">
        <DateTimePicker
          value={selection}
          display="inline"
          style={{ alignSelf: "center" }}
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
        <Button label={t("done")} onPress={() => onPick(toCalendarDate(selection))} />
      </View>
    </Sheet>
  );
}
