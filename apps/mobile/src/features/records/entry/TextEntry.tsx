import { TextField } from "@/components";
import type { FieldEntryProps } from "./fieldEntryProps";
import { getTextInputName } from "./recordForm";

export function TextEntry({ control, field }: FieldEntryProps) {
  return (
    <TextField
      control={control}
      name={getTextInputName(field)}
      label={field.label}
      isOptional={!field.required}
      multiline
    />
  );
}
