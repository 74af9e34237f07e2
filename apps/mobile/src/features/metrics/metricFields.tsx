import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zShortText, zTargetDirection, zTitle, type TargetDirection } from "@/api";
import {
  SegmentedField,
  TextField,
  zRequiredPickId,
  type FieldProps,
  type PickerFieldProps,
  type TextFieldProps,
} from "@/components";
import { DepartmentField } from "@/features/directory";
import { useHasPlantWideAccess } from "@/session";

export const metricSchema = z.object({
  name: zTitle,
  departmentId: zRequiredPickId,
  unit: zShortText,
  direction: zTargetDirection,
});

/** Renders nothing for a user who can choose only their own department. */
export function MetricDepartmentField<Values extends FieldValues, Output>(
  field: Omit<PickerFieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("metrics");
  return (
    useHasPlantWideAccess() && (
      <DepartmentField<Values, Output> {...field} label={t("department")} />
    )
  );
}

export function UnitField<Values extends FieldValues, Output>(
  field: Pick<TextFieldProps<Values, Output>, "control" | "name" | "placeholder">,
) {
  const { t } = useTranslation("metrics");
  return (
    <TextField {...field} label={t("unit")} autoCapitalize="none" autoCorrect={false} isOptional />
  );
}

export function DirectionField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output, TargetDirection | null>, "label">,
) {
  const { t } = useTranslation("metrics");
  return (
    <SegmentedField<Values, Output, TargetDirection>
      {...field}
      label={t("direction")}
      options={[
        { value: "higher", label: t("directions.higher"), icon: ArrowUp },
        { value: "lower", label: t("directions.lower"), icon: ArrowDown },
      ]}
    />
  );
}
