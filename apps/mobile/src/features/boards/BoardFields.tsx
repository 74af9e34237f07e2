import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { zDecimal } from "@/api";
import { FieldGroup, NumberField, TextField, zOptionalNumberText } from "@/components";
import { DirectionField, MetricDepartmentField, metricSchema, UnitField } from "@/features/metrics";

const zThreshold = zOptionalNumberText.pipe(zDecimal.optional());

export const boardSchema = metricSchema.extend({
  amberThreshold: zThreshold,
  redThreshold: zThreshold,
});

type BoardFieldsProps = {
  control: Control<z.input<typeof boardSchema>, unknown, z.output<typeof boardSchema>>;
};

export function BoardFields({ control }: BoardFieldsProps) {
  const { t } = useTranslation(["boards", "metrics"]);
  const [direction, unit] = useWatch({ control, name: ["direction", "unit"] });
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="name" label={t("metrics:name")} />
        <MetricDepartmentField control={control} name="departmentId" />
        <UnitField control={control} name="unit" placeholder={t("form.unitPlaceholder")} />
      </FieldGroup>
      <FieldGroup>
        <DirectionField control={control} name="direction" />
        <NumberField
          control={control}
          name="amberThreshold"
          label={t(`thresholds.labels.${direction}.amber`)}
          unit={unit}
          allowsNegative
          isOptional
        />
        <NumberField
          control={control}
          name="redThreshold"
          label={t(`thresholds.labels.${direction}.red`)}
          unit={unit}
          hint={t("thresholds.hint")}
          allowsNegative
          isOptional
        />
      </FieldGroup>
    </>
  );
}
