import Check from "lucide-react-native/icons/check";
import { useWatch } from "react-hook-form";
import { SegmentedField } from "@/components";
import { formatAnswer } from "../fieldFormatting";
import { DeviationWarning } from "./DeviationWarning";
import type { FieldEntryProps } from "./fieldEntryProps";
import { getAnswerInputName } from "./recordForm";

export function AnswerEntry({ control, field, reviewNotice }: FieldEntryProps) {
  const name = getAnswerInputName(field);
  const answer = useWatch({ control, name }) ?? undefined;
  return (
    <>
      <SegmentedField
        control={control}
        name={name}
        label={field.label}
        isOptional={!field.required}
        options={[true, false].map((value) => ({
          value,
          label: formatAnswer(value),
          icon: value === answer ? Check : undefined,
        }))}
      />
      <DeviationWarning field={field} value={answer} reviewNotice={reviewNotice} />
    </>
  );
}
