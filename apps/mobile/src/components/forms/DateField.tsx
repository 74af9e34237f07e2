import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useDates } from "@/formatting";
import { useServices } from "@/services/ServicesContext";
import type { FieldProps } from "./FieldFrame";
import { SelectBox } from "./SelectBox";

/** A YYYY-MM-DD date, or null for none. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Values, Output, string | null>) {
  const { DatePicker } = useServices();
  const dates = useDates();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string | null = field.value;
  return (
    <>
      <SelectBox
        {...frame}
        icon={Calendar}
        valueLabel={date ? dates.formatWeekdayDate(date) : undefined}
        errorMessage={fieldState.error?.message}
        focusRef={field.ref}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <DatePicker
          title={frame.label}
          value={date || dates.today}
          onCancel={() => setIsOpen(false)}
          onPick={(pickedDate) => {
            setIsOpen(false);
            field.onChange(pickedDate);
          }}
        />
      )}
    </>
  );
}
