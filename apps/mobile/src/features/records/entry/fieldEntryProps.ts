import type { Control } from "react-hook-form";
import type { TemplateField } from "@/api";
import type { RecordContent, RecordFormValues } from "./recordForm";

export type FieldEntryProps = {
  control: Control<RecordFormValues, unknown, RecordContent>;
  field: TemplateField;
  /** The sentence that names who will review an out-of-spec value. */
  reviewNotice: string;
};
