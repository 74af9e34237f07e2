import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { Indicator } from "@/api";
import { Row, Sparkline, Text } from "@/components";
import { appendUnit, formatNumber, formatPeriodName, formatQuantity } from "@/formatting";
import { formatActual } from "./formatActual";
import { getVerdict, verdictStyles } from "./verdict";

const maxSparklineWidth = 88;
const sparklineWidthRatio = 0.2;

export function IndicatorRow({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation("indicators");
  const { width } = useWindowDimensions();
  const { id, name, unit, target, direction, latest, series } = indicator;
  const verdict = getVerdict(latest);
  const values = series.map((point) => point.value).filter((value) => value !== undefined);
  const lastPoint = series.at(-1);

  return (
    <Row
      title={name}
      subtitle={
        <>
          {t(`targets.${direction}`, { target: formatQuantity(target, unit) })}
          {latest && lastPoint && lastPoint.value === undefined && (
            <Text variant="caption" color="warning">
              {`\n${t("missingPeriod", { period: formatPeriodName(lastPoint.periodKey) })}`}
            </Text>
          )}
        </>
      }
      onPress={() => router.push(`/indicators/${id}`)}
      trailing={
        <View className="shrink flex-row flex-wrap items-center justify-end gap-x-2">
          {values.length > 1 && (
            <Sparkline
              values={values}
              label={t("trend", { values: values.map(formatNumber).join("; ") })}
              color={verdictStyles[verdict].chartColor}
              width={Math.min(maxSparklineWidth, width * sparklineWidthRatio)}
            />
          )}
          <View className="min-w-14 shrink items-end">
            <Text weight="semibold" numberOfLines={2} className="text-right">
              {latest?.value === undefined
                ? t("noValue")
                : appendUnit(formatActual(latest.value, indicator), unit)}
            </Text>
            <Text variant="caption" color={verdictStyles[verdict].tone}>
              {t(`verdicts.${verdict}`)}
            </Text>
          </View>
        </View>
      }
    />
  );
}
