import { useMemo } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zPlanLinePeriodKey, zPlanLineQuantity, type PlanLineType } from "@/api";
import {
  NumberField,
  SelectField,
  zNumberText,
  zOptionalNumberText,
  zRequiredPick,
} from "@/components";
import { formatPeriod, useDates } from "@/formatting";
import { formatWeekDates, listPeriodKeys } from "./planPeriods";
import { planTypes } from "./planTypes";

export const planLineSchema = z.object({
  itemCode: zRequiredPick,
  periodKey: zPlanLinePeriodKey,
  quantity: zNumberText.pipe(zPlanLineQuantity),
  completedQuantity: zOptionalNumberText.pipe(zPlanLineQuantity.optional()),
});

type PlanLineFieldsProps = {
  control: Control<z.input<typeof planLineSchema>, unknown, z.output<typeof planLineSchema>>;
  type: PlanLineType;
  unit: string | undefined;
  savedPeriodKey?: string;
  quantityAside?: string;
};

/** The fields that both creating and editing offer. */
export function PlanLineFields(props: PlanLineFieldsProps) {
  const { control, type, unit, savedPeriodKey, quantityAside } = props;
  const { t } = useTranslation("manufacturing");
  const dates = useDates();
  const { periodKind } = planTypes[type];
  // A restored draft may hold a period that has passed.
  const chosenKey = useWatch({ control, name: "periodKey" });
  const periodOptions = useMemo(
    () =>
      listPeriodKeys(periodKind, dates.today, savedPeriodKey ?? chosenKey).map((periodKey) => ({
        value: periodKey,
        label: formatPeriod(periodKey, dates.today),
        description: formatWeekDates(periodKey, dates),
      })),
    [periodKind, dates, savedPeriodKey, chosenKey],
  );
  return (
    <>
      <SelectField
        control={control}
        name="periodKey"
        label={t(type === "mrp" ? "lines.dueWeek" : `lines.${periodKind}`)}
        hint={formatWeekDates(chosenKey, dates)}
        options={periodOptions}
      />
      <NumberField
        control={control}
        name="quantity"
        label={t("lines.quantity")}
        aside={quantityAside}
        unit={unit}
      />
      {periodKind === "week" && (
        <NumberField
          control={control}
          name="completedQuantity"
          label={t("lines.completed")}
          hint={t("lines.completedHint")}
          unit={unit}
          isOptional
        />
      )}
    </>
  );
}
