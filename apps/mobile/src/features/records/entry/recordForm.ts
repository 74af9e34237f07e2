import i18next from "i18next";
import { z } from "zod";
import {
  zDecimal,
  zLongText,
  zShortText,
  type QualityRecordValue,
  type QualityRecordValues,
  type TemplateField,
} from "@/api";
import { zNumberText, type PickedItem } from "@/components";
import { toNumberText } from "@/formatting";
import { isOutOfSpec, listReadings } from "../limits";

type TextInputName = `text_${string}`;
type AnswerInputName = `answer_${string}`;
export type InputName = TextInputName | AnswerInputName;

/**
 * One flat entry per input, so that a draft of an earlier template version merges by field key. The
 * prefixes keep a field key such as "lot" apart from the form's own inputs.
 */
export type RecordFormValues = {
  lot: string;
  materialId: PickedItem | null;
  [name: TextInputName]: string;
  [name: AnswerInputName]: boolean | null;
};

export type RecordContent = {
  lot?: string;
  material?: PickedItem;
  values: QualityRecordValues;
};

export function getDraftKey(templateId: string): string {
  return `record/${templateId}`;
}

export function getTextInputName({ key }: TemplateField, readingIndex = 0): TextInputName {
  return `text_${readingIndex}_${key}`;
}

export function getAnswerInputName({ key }: TemplateField): AnswerInputName {
  return `answer_${key}`;
}

export function listTextInputNames(field: TemplateField): TextInputName[] {
  return Array.from({ length: field.subgroupSize ?? 1 }, (_, index) =>
    getTextInputName(field, index),
  );
}

export function getFirstInputName(field: TemplateField): InputName {
  return field.type === "bool" ? getAnswerInputName(field) : getTextInputName(field);
}

/** Returns the input of an out-of-spec value: for a subgroup, that of its first failed reading. */
export function getFailedInputName(field: TemplateField, value: QualityRecordValue): InputName {
  if (!Array.isArray(value)) return getFirstInputName(field);
  const readingIndex = value.findIndex((reading) => isOutOfSpec(field, reading));
  return getTextInputName(field, readingIndex);
}

export function toFormValues(fields: TemplateField[], content: RecordContent): RecordFormValues {
  const formValues: RecordFormValues = {
    lot: content.lot ?? "",
    materialId: content.material ?? null,
  };
  for (const field of fields) {
    const value = content.values[field.key];
    if (field.type === "bool") {
      formValues[getAnswerInputName(field)] = typeof value === "boolean" ? value : null;
    } else {
      listTextInputNames(field).forEach((name, index) => {
        formValues[name] =
          typeof value === "string" ? value : toNumberText(listReadings(value)[index]);
      });
    }
  }
  return formValues;
}

type ReportIssue = (name: string, message: string) => void;

const zReadingText = zNumberText.pipe(zDecimal);

/** Parses the typed text once. Blank fields have no key in the resulting `values`. */
export function createRecordSchema(fields: TemplateField[]) {
  return z.custom<RecordFormValues>().transform((formValues, context): RecordContent => {
    const reportIssue: ReportIssue = (name, message) =>
      context.addIssue({ code: "custom", path: [name], message });

    const lot = parseInput(zShortText, "lot", formValues.lot, reportIssue);
    const values: QualityRecordValues = {};
    for (const field of fields) {
      const value = parseField(field, formValues, reportIssue);
      if (value !== undefined) values[field.key] = value;
    }
    if (fields[0] && context.issues.length === 0 && Object.keys(values).length === 0) {
      reportIssue(getFirstInputName(fields[0]), i18next.t("records:entry.nothingEntered"));
    }
    return { lot: lot || undefined, material: formValues.materialId ?? undefined, values };
  });
}

function parseField(
  field: TemplateField,
  formValues: RecordFormValues,
  reportIssue: ReportIssue,
): QualityRecordValue | undefined {
  const answer = formValues[getAnswerInputName(field)];
  if (typeof answer === "boolean") return answer;

  const inputs = listTextInputNames(field).map((name) => ({ name, text: formValues[name] ?? "" }));
  if (inputs.every(({ text }) => text.trim() === "")) {
    if (field.required) reportIssue(getFirstInputName(field), i18next.t("form.required"));
    return undefined;
  }
  if (field.subgroupSize) {
    return inputs.flatMap(({ name, text }) => {
      if (text.trim()) return parseInput(zReadingText, name, text, reportIssue) ?? [];
      reportIssue(name, i18next.t("records:entry.readingMissing", { count: inputs.length }));
      return [];
    });
  }
  const name = getTextInputName(field);
  const schema = field.type === "number" ? zReadingText : zLongText;
  return parseInput<number | string>(schema, name, formValues[name] ?? "", reportIssue);
}

function parseInput<Value>(
  schema: z.ZodType<Value, string>,
  name: string,
  text: string,
  reportIssue: ReportIssue,
): Value | undefined {
  const { data, error } = schema.safeParse(text.trim());
  error?.issues.forEach(({ message }) => reportIssue(name, message));
  return data;
}
