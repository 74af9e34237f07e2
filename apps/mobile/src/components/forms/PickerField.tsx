import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { FieldProps } from "./FieldFrame";
import { PickerSheet, type PickerSource } from "./PickerSheet";
import type { PickedItem } from "./schemas";
import { SelectBox } from "./SelectBox";

export type PickerFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  PickedItem | null
>;

/** One item of a searchable list. The value holds its ID and label, or is null. */
export function PickerField<Values extends FieldValues, Output, Item>({
  control,
  name,
  source,
  ...frame
}: PickerFieldProps<Values, Output> & { source: PickerSource<Item> }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const picked: PickedItem | null = field.value;
  return (
    <>
      <SelectBox
        {...frame}
        valueLabel={picked?.label}
        errorMessage={fieldState.error?.message}
        focusRef={field.ref}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <PickerSheet
          {...source}
          title={frame.label}
          selectedIds={picked ? [picked.id] : []}
          onClose={() => setIsOpen(false)}
          onPick={(item) => {
            field.onChange(item);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
