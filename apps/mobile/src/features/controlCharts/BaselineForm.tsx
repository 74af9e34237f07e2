import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { useFixControlChartBaselineMutation, type ControlChart } from "@/api";
import {
  Button,
  InlineMessage,
  OptionRow,
  SwitchField,
  useAppForm,
  useFeedback,
} from "@/components";
import { joinDetails, useDates } from "@/formatting";
import {
  baselinePeriodNames,
  recommendedReadingCount,
  type BaselinePeriod,
} from "./baselinePeriods";
import { formatInterval } from "./chartNumbers";
import { isOutlier } from "./signals";

const schema = z.object({ periodName: z.enum(baselinePeriodNames), excludesOutliers: z.boolean() });

type BaselineFormProps = { chart: ControlChart; periods: BaselinePeriod[]; onSaved: () => void };

export function BaselineForm({ chart, periods, onSaved }: BaselineFormProps) {
  const { t } = useTranslation("controlCharts");
  const { formatDate, toLocalDate } = useDates();
  const { showToast } = useFeedback();
  const [fixBaseline] = useFixControlChartBaselineMutation();
  const findPeriod = (name: string) => periods.find((period) => period.name === name) ?? periods[0];
  const listOutlierIds = (period: BaselinePeriod | undefined) =>
    (period?.points ?? []).filter(isOutlier).map((point) => point.recordId);
  const countReadings = (period: BaselinePeriod) => period.points.length * chart.subgroupSize;
  const stablePeriod = periods.find(
    (period) => period.name === "beforeSignal" && countReadings(period) >= recommendedReadingCount,
  );

  const form = useAppForm({
    schema,
    defaultValues: { periodName: stablePeriod?.name ?? "all", excludesOutliers: false },
    save: ({ periodName, excludesOutliers }) => {
      const period = findPeriod(periodName);
      return fixBaseline({
        id: chart.outputId,
        controlChartBaselineInput: {
          fieldKey: chart.field.key,
          from: period?.from,
          to: period?.to,
          excludedRecordIds: excludesOutliers ? listOutlierIds(period) : [],
        },
      }).unwrap();
    },
    onSaved: () => {
      showToast(t("baseline.fixed"));
      onSaved();
    },
  });
  const selectedPeriod = findPeriod(useWatch({ control: form.control, name: "periodName" }));
  const outlierCount = listOutlierIds(selectedPeriod).length;

  return (
    <>
      {periods.map((period) => (
        <OptionRow
          key={period.name}
          label={t(`baseline.periods.${period.name}`)}
          description={joinDetails(
            t("readingCount", { count: countReadings(period) }),
            formatInterval(
              formatDate(toLocalDate(period.from)),
              formatDate(toLocalDate(period.to)),
            ),
          )}
          isSelected={period === selectedPeriod}
          onPress={() => form.setValue("periodName", period.name, { shouldDirty: true })}
        />
      ))}
      <View className="gap-3 px-4 pt-3">
        {outlierCount > 0 && (
          <SwitchField
            control={form.control}
            name="excludesOutliers"
            label={t("baseline.exclude", { count: outlierCount })}
            hint={t("baseline.excludeHint")}
          />
        )}
        {selectedPeriod && countReadings(selectedPeriod) < recommendedReadingCount && (
          <InlineMessage tone="warning" text={t("baseline.fewReadings")} />
        )}
        {form.errorMessage ? <InlineMessage text={form.errorMessage} /> : null}
        <Button
          label={t(chart.baseline ? "baseline.replace" : "baseline.fix")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </>
  );
}
