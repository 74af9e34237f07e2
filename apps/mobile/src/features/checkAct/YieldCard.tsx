import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DailyYield, QualityOverview } from "@/api";
import { Button, Card, Chip, Text } from "@/components";
import { Chart, ChartCaption, LineSeries } from "@/components/charts";
import { joinDetails, useDates } from "@/formatting";
import { formatPercent } from "./formatPercent";
import { groupYieldPeriods, type YieldPeriod } from "./yieldPeriods";

/** The axis always spans these, so that a perfect period is a line along the top. */
const minAxisPercents = [90, 100];

function NoRecordsCard({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation("checkAct", { keyPrefix: "yield" });
  return (
    <Card className="mt-3 gap-1">
      <Text weight="semibold">{t("emptyTitle", { count: dayCount })}</Text>
      <Text color="secondary">{t("emptyMessage")}</Text>
      <Button
        className="mt-2"
        variant="secondary"
        label={t("enterRecord")}
        onPress={() => router.push("/records/new")}
      />
    </Card>
  );
}

export function YieldCard({ overview }: { overview: QualityOverview }) {
  const { t } = useTranslation("checkAct", { keyPrefix: "yield" });
  const dates = useDates();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { days, firstPassYieldPercent, outOfSpecCount } = overview;
  if (firstPassYieldPercent === undefined) return <NoRecordsCard dayCount={days.length} />;
  const { unit, periods } = groupYieldPeriods(days);
  const percents = periods.map((period) => period.firstPassYieldPercent);
  const selectedPeriod = periods[selectedIndex];

  const describeCounts = ({ recordCount: count, outOfSpecCount }: Omit<DailyYield, "date">) =>
    count === 0 ? t("noRecords") : t("inSpec", { count, passedCount: count - outOfSpecCount });

  function describePeriod(period: YieldPeriod) {
    const percent = period.firstPassYieldPercent;
    return joinDetails(
      t(`${unit}.period`, { date: dates.formatDate(period.lastDate) }),
      percent !== undefined && formatPercent(percent),
      describeCounts(period),
    );
  }

  return (
    <Card className="mt-3 pb-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" weight="semibold" className="flex-1">
          {t("title")}
        </Text>
        {outOfSpecCount > 0 && (
          <Chip tone="danger" label={t("outOfSpec", { count: outOfSpecCount })} />
        )}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="figure">{formatPercent(firstPassYieldPercent)}</Text>
        <Text variant="caption">{describeCounts(overview)}</Text>
      </View>
      <Chart
        label={t("summary", { count: days.length, percent: formatPercent(firstPassYieldPercent) })}
        height={130}
        pointCount={periods.length}
        values={[...percents, ...minAxisPercents]}
        maxValue={100}
        formatTick={formatPercent}
        axisLabels={days.map((day) => dates.formatRelativeDate(day.date))}
        axisLabelMode="ends"
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      >
        <LineSeries values={percents} />
      </Chart>
      <ChartCaption
        hint={t(`${unit}.hint`)}
        value={selectedPeriod && describePeriod(selectedPeriod)}
      />
    </Card>
  );
}
