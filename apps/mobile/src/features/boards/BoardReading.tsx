import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Board } from "@/api";
import { Text } from "@/components";
import { MetricFigure } from "@/features/metrics";
import { formatNumber, formatQuantity, useDates } from "@/formatting";
import { useWaitingValues } from "./queuedValues";

/** A board's last value and its age, and a newer value that waits on this phone. */
export function BoardReading({ board }: { board: Board }) {
  const { t } = useTranslation("boards");
  const dates = useDates();
  const { id, unit, lastValue, lastEnteredAt } = board;
  const [waitingEntry] = useWaitingValues(id);
  return (
    <View className="shrink">
      <MetricFigure
        numberText={lastValue === undefined ? undefined : formatNumber(lastValue)}
        unit={unit}
      />
      <Text variant="caption">
        {lastEnteredAt ? dates.formatAge(lastEnteredAt) : t("noValueYet")}
      </Text>
      {waitingEntry && (
        <Text variant="caption" weight="medium" color="warning">
          {t("waitingValue", { value: formatQuantity(waitingEntry.body.value, unit) })}
        </Text>
      )}
    </View>
  );
}
