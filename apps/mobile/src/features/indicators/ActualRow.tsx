import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Indicator, IndicatorActual } from "@/api";
import { Chip, Row, Text } from "@/components";
import { appendUnit, formatPeriod, formatQuantity, joinDetails, useDates } from "@/formatting";
import { formatActual } from "./formatActual";
import { openActualForm } from "./openActualForm";
import { getVerdict, verdictStyles } from "./verdict";

type ActualRowProps = { actual: IndicatorActual; indicator: Indicator };

/** Pressing a current actual opens the form that replaces it. */
export function ActualRow({ actual, indicator }: ActualRowProps) {
  const { t } = useTranslation("indicators");
  const dates = useDates();
  const { periodKey, value, target, author, enteredAt, replacedAt } = actual;
  const verdict = getVerdict(actual);
  const canReplace = !replacedAt && indicator.allowedActions.includes("enterActual");
  return (
    <Row
      title={formatPeriod(periodKey)}
      subtitle={joinDetails(
        author.displayName,
        dates.formatRelativeDate(dates.toLocalDate(enteredAt)),
        target !== indicator.target &&
          t("earlierTarget", { target: formatQuantity(target, indicator.unit) }),
      )}
      onPress={canReplace ? () => openActualForm(indicator.id, periodKey) : undefined}
      trailing={
        <View className="shrink flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
          <Text
            weight="semibold"
            color={replacedAt ? "secondary" : "text"}
            className="shrink text-right"
          >
            {appendUnit(formatActual(value, indicator), indicator.unit)}
          </Text>
          {replacedAt ? (
            <Chip label={t("actuals.replaced")} />
          ) : (
            <Chip tone={verdictStyles[verdict].tone} label={t(`verdicts.${verdict}`)} />
          )}
        </View>
      }
    />
  );
}
