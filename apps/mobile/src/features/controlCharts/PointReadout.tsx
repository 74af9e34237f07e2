import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Text, TextButton } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import type { ChartAnalysis } from "./chartAnalysis";
import { describeViolation } from "./signals";

type PointReadoutProps = {
  analysis: ChartAnalysis;
  index: number;
  showsRange: boolean;
  onSelect: (index: number) => void;
};

/** The selected point. Its arrows reach points that lie too close together for a finger. */
export function PointReadout({
  analysis: { chart, formatter },
  index,
  showsRange,
  onSelect,
}: PointReadoutProps) {
  const { t } = useTranslation("controlCharts");
  const dates = useDates();
  const point = chart.points[index];
  if (!point) return null;
  const isSubgroup = chart.chartType === "xbar_r";
  const value = formatter.formatValue(point.value);
  const valueText = isSubgroup ? t("point.mean", { value }) : value;
  const rangeText =
    point.range !== undefined && t("point.range", { value: formatter.formatValue(point.range) });
  const findings = joinDetails(
    point.outOfSpec && t("signals.outOfSpec"),
    ...chart.ruleViolations
      .filter((violation) => violation.pointIndex === index)
      .map(describeViolation),
  );

  return (
    <View className="mt-2 rounded-control bg-tint pt-3">
      <View aria-live="polite" className="px-3">
        <Text variant="control" weight="semibold">
          {(showsRange && rangeText) || valueText}
        </Text>
        {isSubgroup && (
          <Text variant="caption" color="neutral">
            {joinDetails(...point.readings.map(formatter.formatBareValue))}
          </Text>
        )}
        <Text variant="caption" color="neutral">
          {joinDetails(
            dates.formatDateTime(point.enteredAt),
            point.lot && t("point.lot", { lot: point.lot }),
            point.templateVersion !== chart.templateVersion &&
              t("point.version", { version: point.templateVersion }),
          )}
        </Text>
        {findings ? (
          <Text variant="caption" weight="medium" color={point.outOfSpec ? "danger" : "warning"}>
            {findings}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center pr-3">
        <IconButton
          icon={ChevronLeft}
          color="primary"
          label={t("point.previous")}
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <IconButton
          icon={ChevronRight}
          color="primary"
          label={t("point.next")}
          isDisabled={index === chart.points.length - 1}
          onPress={() => onSelect(index + 1)}
        />
        <TextButton
          className="flex-1"
          label={t("point.openRecord")}
          onPress={() => router.push(`/records/${point.recordId}`)}
        />
      </View>
    </View>
  );
}
