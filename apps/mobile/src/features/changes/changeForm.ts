import type { Control } from "react-hook-form";
import { z } from "zod";
import {
  zChangeChecklistTitles,
  zChangeType,
  zLongText,
  zShortText,
  zTitle,
  type Change,
} from "@/api";
import { zRequiredPickId, zTextList } from "@/components";
import { toPickedDepartment } from "@/features/directory";

export const changePointSchema = z.object({
  effectiveDate: z.iso.date().nullable(),
  firstLot: zShortText,
  productStatus: zShortText,
});

export const changeSchema = changePointSchema.extend({
  title: zTitle,
  type: zChangeType.nullable().pipe(zChangeType),
  productRef: zTitle,
  element: zTitle,
  departmentId: zRequiredPickId,
  description: zLongText,
  checklistTitles: zTextList.pipe(zChangeChecklistTitles),
});

type ChangeValues = z.input<typeof changeSchema>;

export type ChangeFieldsProps = {
  control: Control<ChangeValues, unknown, z.output<typeof changeSchema>>;
};

export function toChangeValues(change: Change): ChangeValues {
  const { title, type, productRef, element, description, firstLot, productStatus } = change;
  return {
    title,
    type,
    productRef,
    element,
    description,
    effectiveDate: change.effectiveDate ?? null,
    firstLot,
    productStatus,
    departmentId: toPickedDepartment(change),
    checklistTitles: change.checklist.map((item) => item.title),
  };
}
