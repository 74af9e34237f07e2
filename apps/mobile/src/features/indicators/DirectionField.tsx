import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TargetDirection } from "@/api";
import { SegmentedField, type FieldProps } from "@/components";

export function DirectionField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output, TargetDirection | null>, "label">,
) {
  const { t } = useTranslation("indicators");
  return (
    <SegmentedField<Values, Output, TargetDirection>
      {...field}
      label={t("form.direction")}
      options={[
        { value: "higher", label: t("form.directions.higher"), icon: ArrowUp },
        { value: "lower", label: t("form.directions.lower"), icon: ArrowDown },
      ]}
    />
  );
}
