import i18next from "i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";
import {
  zDecimal,
  zOutputKind,
  zTemplateFieldInput,
  zTemplateFieldType,
  zTitle,
  type Output,
  type OutputInput,
  type TemplateField,
  type TemplateFieldInput,
} from "@/api";
import { zOptionalNumberText, zPickedItem, zRequiredPick } from "@/components";
import { parseNumberText, toNumberText } from "@/formatting";

export const maxFieldCount = 100;
export const maxSubgroupSize = 10;

const zFieldValues = z.object({
  /** Empty until the server has derived it. */
  key: z.string(),
  label: zTitle,
  type: zTemplateFieldType,
  required: z.boolean(),
  unit: zTemplateFieldInput.shape.unit.unwrap(),
  min: z.string(),
  max: z.string(),
  expectedAnswer: z.enum(["yes", "no", "either"]),
  /** 1 stands for a single reading. */
  subgroupSize: z.number(),
});

export type TemplateFieldValues = z.infer<typeof zFieldValues>;

/** Drops the properties that the field's type lacks, since the editor keeps them while hidden. */
export function toFieldInput(field: TemplateFieldValues): TemplateFieldInput {
  const { key, label, type, required, expectedAnswer } = field;
  const common = { key: key || undefined, label: label.trim(), type, required };
  if (type === "text") return common;
  if (type === "bool") {
    return {
      ...common,
      expectedAnswer: { yes: true, no: false, either: undefined }[expectedAnswer],
    };
  }
  return {
    ...common,
    unit: field.unit.trim() || undefined,
    min: parseNumberText(field.min),
    max: parseNumberText(field.max),
    subgroupSize: field.subgroupSize > 1 ? field.subgroupSize : undefined,
  };
}

const zLimitText = zOptionalNumberText.pipe(zDecimal.optional());

function validateLimits(field: TemplateFieldValues, context: z.RefinementCtx) {
  if (field.type !== "number") return;
  const [min, max] = (["min", "max"] as const).map((name) => {
    const { data, error } = zLimitText.safeParse(field[name]);
    error?.issues.forEach(({ message }) =>
      context.addIssue({ code: "custom", path: [name], message }),
    );
    return data;
  });
  if (min !== undefined && max !== undefined && min > max) {
    const message = i18next.t("outputs:editor.maxBelowMin");
    context.addIssue({ code: "custom", path: ["max"], message });
  }
}

export const outputSchema = z.object({
  projectId: zRequiredPick,
  kind: zOutputKind,
  title: zTitle,
  reviewDepartmentId: zPickedItem.nullable(),
  templateFields: z.array(zFieldValues.superRefine(validateLimits)),
});

export type OutputFormValues = z.input<typeof outputSchema>;
export type OutputControl = Control<OutputFormValues, unknown, z.output<typeof outputSchema>>;

export const newFieldValues: TemplateFieldValues = {
  key: "",
  label: "",
  type: "number",
  required: true,
  unit: "",
  min: "",
  max: "",
  expectedAnswer: "yes",
  subgroupSize: 1,
};

function toFieldValues(field: TemplateField): TemplateFieldValues {
  const answer = field.expectedAnswer ? "yes" : "no";
  return {
    ...field,
    unit: field.unit ?? "",
    min: toNumberText(field.min),
    max: toNumberText(field.max),
    expectedAnswer: field.expectedAnswer === undefined ? "either" : answer,
    subgroupSize: field.subgroupSize ?? 1,
  };
}

export function toFormValues(output: Output): OutputFormValues {
  return {
    projectId: { id: output.projectId, label: output.projectTitle },
    kind: output.kind,
    title: output.title,
    reviewDepartmentId: { id: output.reviewDepartmentId, label: output.reviewDepartmentName },
    templateFields: output.templateFields.map(toFieldValues),
  };
}

export function toOutputInput(values: OutputFormValues): OutputInput {
  return {
    kind: values.kind,
    title: values.title,
    reviewDepartmentId: values.reviewDepartmentId?.id,
    templateFields: values.templateFields.map(toFieldInput),
  };
}

/** Returns only the edited properties, so that a save keeps another user's edits of the others. */
export function getChanges(initial: OutputFormValues, edited: OutputFormValues) {
  const before: Record<string, unknown> = toOutputInput(initial);
  const changes = Object.entries(toOutputInput(edited)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  return Object.fromEntries(changes) as Partial<OutputInput>;
}
