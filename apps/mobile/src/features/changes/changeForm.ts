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

export type ChangePointValues = z.input<typeof changePointSchema>;
export type ChangeValues = z.input<typeof changeSchema>;
export type ChangeOutput = z.output<typeof changeSchema>;

export function toChangePointValues(change: Change): ChangePointValues {
  const { effectiveDate = null, firstLot, productStatus } = change;
  return { effectiveDate, firstLot, productStatus };
}

export function toChangeValues(change: Change): ChangeValues {
  const { title, type, productRef, element, description } = change;
  return {
    ...toChangePointValues(change),
    title,
    type,
    productRef,
    element,
    description,
    departmentId: toPickedDepartment(change),
    checklistTitles: change.checklist.map((item) => item.title),
  };
}
