import Big from "big.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Indicator, IndicatorPoint } from "@/api";
import { Card, Chip, SegmentedControl, Text } from "@/components";
import { MetricFigure, StartTopicCallout } from "@/features/metrics";
import { formatPeriod, formatQuantity, joinDetails } from "@/formatting";
import { formatActual } from "./formatActual";
import { IndicatorChart } from "./IndicatorChart";
import { getVerdict, verdictStyles } from "./verdict";

const recentPeriodCount = 12;

type IndicatorTrendProps = {
  indicator: Indicator;
  /** The touched period. Without it the card shows the latest actual. */
  selectedKey: string | undefined;
  onSelect: (periodKey: string | undefined) => void;
};

/** The chart under the figures of one period, and the next step when that period was missed. */
export function IndicatorTrend({ indicator, selectedKey, onSelect }: IndicatorTrendProps) {
  const { t } = useTranslation("indicators");
  const { id, unit, period, series, latest, allowedActions } = indicator;
  const [showsAll, setShowsAll] = useState(false);
  const points = showsAll ? series : series.slice(-recentPeriodCount);
  const selectedIndex = points.findIndex((point) => point.periodKey === selectedKey);
  const shownPoint = points[selectedIndex] ?? latest ?? points.at(-1);
  const canStartTopic =
    getVerdict(shownPoint) === "missed" && allowedActions.includes("startTopic");

  return (
    <View className="gap-2 pt-3">
      <Card className="gap-2">
        {shownPoint && <PeriodFigure point={shownPoint} indicator={indicator} />}
        <IndicatorChart
          points={points}
          unit={unit}
          selectedIndex={selectedIndex}
          onSelect={(index) => onSelect(points[index]?.periodKey)}
        />
        {series.length > recentPeriodCount && (
          <SegmentedControl
            label={t("chart.range")}
            value={showsAll}
            onChange={setShowsAll}
            options={[
              { value: false, label: t(`chart.counts.${period}`, { count: recentPeriodCount }) },
              { value: true, label: t(`chart.counts.${period}`, { count: series.length }) },
            ]}
          />
        )}
      </Card>
      {canStartTopic && (
        <StartTopicCallout sourceType="indicator" sourceId={id} sourceKey={shownPoint?.periodKey} />
      )}
    </View>
  );
}

function PeriodFigure({ point, indicator }: { point: IndicatorPoint; indicator: Indicator }) {
  const { t } = useTranslation("indicators");
  const { periodKey, value, target } = point;
  const verdict = getVerdict(point);
  const difference = formatActual(new Big(value ?? 0).minus(target).abs().toNumber(), indicator);
  const hasEarlierTarget = target !== indicator.target;
  return (
    <View
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
    >
      <View className="shrink">
        <Text variant="caption">
          {joinDetails(
            formatPeriod(periodKey),
            hasEarlierTarget &&
              t("earlierTarget", { target: formatQuantity(target, indicator.unit) }),
          )}
        </Text>
        <MetricFigure
          numberText={value === undefined ? undefined : formatActual(value, indicator)}
          unit={indicator.unit}
        />
      </View>
      <Chip
        tone={verdictStyles[verdict].tone}
        label={verdict === "missed" ? t("missedBy", { difference }) : t(`verdicts.${verdict}`)}
      />
    </View>
  );
}
