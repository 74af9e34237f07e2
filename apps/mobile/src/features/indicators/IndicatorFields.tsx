import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zDecimal, zIndicatorPeriod, zShortText, zTargetDirection, zTitle } from "@/api";
import {
  FieldGroup,
  NumberField,
  SegmentedField,
  TextField,
  zNumberText,
  zRequiredPickId,
} from "@/components";
import { DepartmentField } from "@/features/directory";
import { useHasPlantWideAccess } from "@/session";
import { DirectionField } from "./DirectionField";

export const indicatorSchema = z.object({
  name: zTitle,
  departmentId: zRequiredPickId,
  unit: zShortText,
  target: zNumberText.pipe(zDecimal),
  direction: zTargetDirection,
  period: zIndicatorPeriod,
});

type IndicatorFieldsProps = {
  control: Control<z.input<typeof indicatorSchema>, unknown, z.output<typeof indicatorSchema>>;
  hasActuals?: boolean;
};

export function IndicatorFields({ control, hasActuals }: IndicatorFieldsProps) {
  const { t } = useTranslation("indicators");
  const canChooseDepartment = useHasPlantWideAccess();
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="name" label={t("form.name")} />
        {canChooseDepartment && (
          <DepartmentField control={control} name="departmentId" label={t("form.department")} />
        )}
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
        <TextField
          control={control}
          name="unit"
          label={t("form.unit")}
          placeholder={t("form.unitPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
        <DirectionField control={control} name="direction" />
      </FieldGroup>
    </>
  );
}
