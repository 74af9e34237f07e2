import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { Indicator } from "@/api";
import { Row, Sparkline, Text } from "@/components";
import { formatNumber, formatQuantity, formatShortPeriod, joinDetails } from "@/formatting";
import { getVerdict, verdictStyles } from "./verdict";

const sparklineWidthRatio = 0.2;
/** The sparkline is hidden when the value's length × fontScale exceeds this. */
const maxValueLengthWithSparkline = 9;

export function IndicatorRow({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation("indicators");
  const { width, fontScale } = useWindowDimensions();
  const { id, name, unit, target, direction, latest, series } = indicator;
  const verdict = getVerdict(latest);
  const values = series.map((point) => point.value).filter((value) => value !== undefined);
  const valueText = latest?.value === undefined ? t("noValue") : formatQuantity(latest.value, unit);
  const isLatestOutdated = latest && latest.periodKey !== series.at(-1)?.periodKey;

  return (
    <Row
      title={name}
      subtitle={joinDetails(
        t(`targets.${direction}`, { target: formatQuantity(target, unit) }),
        isLatestOutdated && formatShortPeriod(latest.periodKey, { hasYear: true }),
      )}
      onPress={() => router.push(`/indicators/${id}`)}
      trailing={
        <>
          {values.length > 1 && valueText.length * fontScale <= maxValueLengthWithSparkline && (
            <Sparkline
              values={values}
              label={t("trend", { values: values.map(formatNumber).join("; ") })}
              color={verdictStyles[verdict].chartColor}
              width={Math.min(88, width * sparklineWidthRatio)}
            />
          )}
          <View className="min-w-14 shrink items-end">
            <Text weight="semibold" numberOfLines={2} className="text-right">
              {valueText}
            </Text>
            <Text variant="caption" color={verdictStyles[verdict].tone}>
              {t(`verdicts.${verdict}`)}
            </Text>
          </View>
        </>
      }
    />
  );
}
