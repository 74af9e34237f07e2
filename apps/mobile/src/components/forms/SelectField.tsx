import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { OptionSheet, type DescribedOption } from "../overlays/OptionSheet";
import type { FieldFrameProps, FieldProps, FieldStateProps } from "./FieldFrame";
import { SelectBox } from "./SelectBox";

type SelectOptions<Value> = { options: readonly DescribedOption<Value>[] };

type SelectProps<Value> = FieldFrameProps &
  FieldStateProps &
  SelectOptions<Value> & {
    value: Value | null;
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
        <OptionSheet
          title={frame.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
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
      focusRef={field.ref}
      onChange={field.onChange}
    />
  );
}
