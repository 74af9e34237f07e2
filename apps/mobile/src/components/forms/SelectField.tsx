import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Sheet } from "../overlays/Sheet";
import type { Option } from "../Pills";
import type { FieldFrameProps, FieldProps } from "./FieldFrame";
import { OptionRow } from "./OptionRow";
import { SelectBox } from "./SelectBox";

type SelectOptions<Value> = { options: readonly (Option<Value> & { description?: string })[] };

type SelectProps<Value> = FieldFrameProps &
  SelectOptions<Value> & {
    value: Value | null;
    errorMessage?: string;
    onChange: (value: Value | null) => void;
  };

/** One of a few fixed options, chosen in a sheet. No choice is null. */
export function Select<Value>({ options, value, onChange, ...frame }: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectBox
        {...frame}
        valueLabel={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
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
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** A Select that is bound to a form value. */
export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...select
}: FieldProps<Values, Output, Value | null> & SelectOptions<Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<Value>
      {...select}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
