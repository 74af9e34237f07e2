import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zDecimal, type Indicator } from "@/api";
import { InlineMessage, NumberField, SelectField, zNumberText } from "@/components";
import { addPeriods, formatPeriod, formatQuantity, parseNumberText } from "@/formatting";
import { useKnownValues } from "./queuedActuals";
import { meetsTarget } from "./verdict";

/** The current period and the 36 that the chart can show. */
const periodOptionCount = 37;

export const actualSchema = z.object({
  periodKey: z.string().nullable().pipe(z.string()),
  value: zNumberText.pipe(zDecimal),
});

type ActualFieldProps = {
  control: Control<z.input<typeof actualSchema>, unknown, z.output<typeof actualSchema>>;
  indicator: Indicator;
};

export function PeriodField(props: ActualFieldProps & { currentKey: string }) {
  const { control, indicator, currentKey } = props;
  const { t } = useTranslation("indicators");
  const knownValues = useKnownValues(indicator);
  const chosenKey = useWatch({ control, name: "periodKey" }) ?? currentKey;
  const recentKeys = Array.from({ length: periodOptionCount }, (_, index) =>
    addPeriods(currentKey, -index),
  );

  function describePeriod(periodKey: string) {
    const value = knownValues.get(periodKey);
    if (value === undefined) return periodKey === currentKey ? t("actuals.running") : undefined;
    return t("actuals.existing", { value: formatQuantity(value, indicator.unit) });
  }

  return (
    <SelectField
      control={control}
      name="periodKey"
      label={t("actuals.period")}
      hint={describePeriod(chosenKey)}
      options={[...new Set([...recentKeys, chosenKey])].map((periodKey) => ({
        value: periodKey,
        label: formatPeriod(periodKey),
        description: describePeriod(periodKey),
      }))}
    />
  );
}

export function ValueField(props: ActualFieldProps & { onSubmit: () => void }) {
  const { control, indicator, onSubmit } = props;
  const { t } = useTranslation("indicators");
  const { unit, target, direction } = indicator;
  const value = parseNumberText(useWatch({ control, name: "value" }));
  const isMissed = value !== undefined && !meetsTarget(value, target, direction);
  return (
    <NumberField
      control={control}
      name="value"
      label={t("actuals.value")}
      aside={t(`targets.${direction}`, { target: formatQuantity(target, unit) })}
      unit={unit}
      isLarge
      allowsNegative
      autoFocus
      status={isMissed ? "warning" : undefined}
      below={isMissed && <InlineMessage tone="warning" text={t("actuals.missesTarget")} />}
      onSubmitEditing={onSubmit}
    />
  );
}
