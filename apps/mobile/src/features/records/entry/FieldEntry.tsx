import { Card } from "@/components";
import { AnswerEntry } from "./AnswerEntry";
import type { FieldEntryProps } from "./fieldEntryProps";
import { NumberEntry } from "./NumberEntry";
import { SubgroupEntry } from "./SubgroupEntry";
import { TextEntry } from "./TextEntry";

const entriesByType = { number: NumberEntry, text: TextEntry, bool: AnswerEntry };

/** The card of one template field, with the input that its type needs. */
export function FieldEntry(props: FieldEntryProps) {
  const Entry = props.field.subgroupSize ? SubgroupEntry : entriesByType[props.field.type];
  return (
    <Card className="gap-1.5">
      <Entry {...props} />
    </Card>
  );
}
