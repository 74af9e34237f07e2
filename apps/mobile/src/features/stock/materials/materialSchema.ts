import type { Control } from "react-hook-form";
import { z } from "zod";
import { zMaterialInput, zShortText, zTitle, type Material } from "@/api";
import { zNumberText, zOptionalNumberText } from "@/components";
import { toNumberText } from "@/formatting";

const rules = zMaterialInput.shape;

export const materialSchema = z.object({
  code: zTitle,
  name: zTitle,
  unit: zTitle,
  location: zShortText,
  openingStock: zOptionalNumberText.pipe(rules.openingStock),
  barcodes: z
    .array(z.object({ text: zShortText }))
    .transform((rows) => rows.map((row) => row.text.trim()).filter(Boolean))
    .pipe(rules.barcodes.unwrap()),
  leadTimeWeeks: zNumberText.pipe(rules.leadTimeWeeks.unwrap()),
  safetyStock: zNumberText.pipe(rules.safetyStock.unwrap()),
  lotMultiple: zNumberText.pipe(rules.lotMultiple.unwrap()),
});

type MaterialValues = z.input<typeof materialSchema>;
export type MaterialControl = Control<MaterialValues, unknown, z.output<typeof materialSchema>>;

/** Returns the form values of a material, or the defaults of a new one. */
export function toMaterialValues(material: Partial<Material>): MaterialValues {
  return {
    code: material.code ?? "",
    name: material.name ?? "",
    unit: material.unit ?? "pcs",
    location: material.location ?? "",
    openingStock: "",
    barcodes: material.barcodes?.map((text) => ({ text })) ?? [],
    leadTimeWeeks: toNumberText(material.leadTimeWeeks ?? 0),
    safetyStock: toNumberText(material.safetyStock ?? 0),
    lotMultiple: toNumberText(material.lotMultiple ?? 1),
  };
}
