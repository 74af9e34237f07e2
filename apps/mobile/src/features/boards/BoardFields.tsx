import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zDecimal, zShortText, zTargetDirection, zTitle } from "@/api";
import {
  FieldGroup,
  NumberField,
  TextField,
  zOptionalNumberText,
  zRequiredPickId,
} from "@/components";
import { DepartmentField } from "@/features/directory";
import { DirectionField } from "@/features/indicators";
import { useHasPlantWideAccess } from "@/session";

const zThreshold = zOptionalNumberText.pipe(zDecimal.optional());

export const boardSchema = z.object({
  name: zTitle,
  departmentId: zRequiredPickId,
  unit: zShortText,
  direction: zTargetDirection,
  amberThreshold: zThreshold,
  redThreshold: zThreshold,
});

type BoardFieldsProps = {
  control: Control<z.input<typeof boardSchema>, unknown, z.output<typeof boardSchema>>;
};

export function BoardFields({ control }: BoardFieldsProps) {
  const { t } = useTranslation("boards");
  const canChooseDepartment = useHasPlantWideAccess();
  const direction = useWatch({ control, name: "direction" });
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="name" label={t("form.name")} />
        {canChooseDepartment && (
          <DepartmentField control={control} name="departmentId" label={t("form.department")} />
        )}
        <TextField
          control={control}
          name="unit"
          label={t("form.unit")}
          placeholder={t("form.unitPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
      </FieldGroup>
      <FieldGroup>
        <DirectionField control={control} name="direction" />
        <NumberField
          control={control}
          name="amberThreshold"
          label={t(`thresholds.labels.${direction}.amber`)}
          allowsNegative
          isOptional
        />
        <NumberField
          control={control}
          name="redThreshold"
          label={t(`thresholds.labels.${direction}.red`)}
          hint={t("thresholds.hint")}
          allowsNegative
          isOptional
        />
      </FieldGroup>
    </>
  );
}
