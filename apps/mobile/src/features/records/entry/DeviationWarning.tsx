import { InlineMessage } from "@/components";
import { describeDeviations, type PartialValue } from "../fieldFormatting";
import type { FieldEntryProps } from "./fieldEntryProps";

type DeviationWarningProps = Omit<FieldEntryProps, "control"> & { value: PartialValue };

export function DeviationWarning({ field, value, reviewNotice }: DeviationWarningProps) {
  const deviations = describeDeviations(field, value);
  return deviations ? (
    <InlineMessage tone="warning" text={`${deviations} ${reviewNotice}`} />
  ) : null;
}
