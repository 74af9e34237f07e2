import { useController, type FieldValues } from "react-hook-form";
import { SegmentedControl, type SegmentedControlProps } from "../SegmentedControl";
import { FieldFrame, type FieldProps } from "./FieldFrame";

type SegmentedFieldProps<Values extends FieldValues, Output, Value> = FieldProps<
  Values,
  Output,
  Value | null
> &
  Pick<SegmentedControlProps<Value>, "options">;

/** One of two or three options, all in view. Pressing an optional field's choice again clears it. */
export function SegmentedField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  ...frame
}: SegmentedFieldProps<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} errorMessage={fieldState.error?.message} focusRef={field.ref}>
      <SegmentedControl<Value>
        label={frame.label}
        options={options}
        value={field.value}
        onChange={(value) =>
          field.onChange(frame.isOptional && value === field.value ? null : value)
        }
      />
    </FieldFrame>
  );
}
