import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Sheet } from "../overlays/Sheet";
import type { Option } from "../Pills";
import type { FieldProps } from "./FieldFrame";
import { OptionRow } from "./OptionRow";
import { SelectBox } from "./SelectBox";

type SelectFieldProps<Values extends FieldValues, Output, Value> = FieldProps<
  Values,
  Output,
  Value | null
> & {
  options: readonly (Option<Value> & { description?: string })[];
};

/** One of a few fixed options, chosen in a sheet. No choice is null. */
export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  ...frame
}: SelectFieldProps<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  return (
    <>
      <SelectBox
        {...frame}
        valueLabel={selectedOption?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              description={option.description}
              isSelected={option === selectedOption}
              onPress={() => {
                field.onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
