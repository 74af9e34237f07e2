import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DailyYield, QualityOverview } from "@/api";
import { Button, Card, Chip, Text } from "@/components";
import { Chart, LineSeries } from "@/components/charts";
import { joinDetails, useDates } from "@/formatting";
import { formatPercent } from "./formatPercent";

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
  const { days, firstPassYieldPercent, outOfSpecCount } = overview;
  if (firstPassYieldPercent === undefined) return <NoRecordsCard dayCount={days.length} />;
  const percents = days.map((day) => day.firstPassYieldPercent);

  const describeCounts = ({ recordCount: count, outOfSpecCount }: Omit<DailyYield, "date">) =>
    count === 0 ? t("noRecords") : t("inSpec", { count, passedCount: count - outOfSpecCount });

  function describeDay(index: number) {
    const day = days[index];
    if (!day) return "";
    const percent = day.firstPassYieldPercent;
    return joinDetails(
      dates.formatRelativeDate(day.date),
      percent !== undefined && formatPercent(percent),
      describeCounts(day),
    );
  }

  return (
    <Card className="mt-3 pb-2">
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
        pointCount={days.length}
        values={[...percents, ...minAxisPercents]}
        maxValue={100}
        formatTick={formatPercent}
        axisLabels={days.map((day) => dates.formatRelativeDate(day.date))}
        axisLabelMode="ends"
        describePoint={describeDay}
      >
        <LineSeries
          values={percents}
          getColor={(index) => (days[index]?.outOfSpecCount ? "danger-strong" : undefined)}
        />
      </Chart>
    </Card>
  );
}
