import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { zDecimal, zIndicatorPeriod } from "@/api";
import { FieldGroup, NumberField, SegmentedField, TextField, zNumberText } from "@/components";
import { DirectionField, MetricDepartmentField, metricSchema, UnitField } from "@/features/metrics";

export const indicatorSchema = metricSchema.extend({
  target: zNumberText.pipe(zDecimal),
  period: zIndicatorPeriod,
});

type IndicatorFieldsProps = {
  control: Control<z.input<typeof indicatorSchema>, unknown, z.output<typeof indicatorSchema>>;
  hasActuals?: boolean;
};

export function IndicatorFields({ control, hasActuals }: IndicatorFieldsProps) {
  const { t } = useTranslation(["indicators", "metrics"]);
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="name" label={t("metrics:name")} />
        <MetricDepartmentField control={control} name="departmentId" />
        {!hasActuals && (
          <SegmentedField
            control={control}
            name="period"
            label={t("form.period")}
            hint={t("form.periodHint")}
            options={zIndicatorPeriod.options.map((value) => ({
              value,
              label: t(`periods.${value}`),
            }))}
          />
        )}
      </FieldGroup>
      <FieldGroup>
        <NumberField
          control={control}
          name="target"
          label={t("form.target")}
          hint={hasActuals ? t("form.targetHint") : undefined}
          allowsNegative
        />
        <UnitField control={control} name="unit" placeholder={t("form.unitPlaceholder")} />
        <DirectionField control={control} name="direction" />
      </FieldGroup>
    </>
  );
}
