import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Board } from "@/api";
import { Text } from "@/components";
import { formatNumber, formatQuantity, useDates } from "@/formatting";
import { useWaitingValues } from "./queuedValues";

/** A long number takes a smaller size, so that a tile does not break it across lines. */
function getFigureVariant({ length }: string) {
  if (length <= 7) return "figure";
  return length <= 11 ? "title" : "body";
}

/** A board's last value and its age, and a newer value that waits on this phone. */
export function BoardReading({ board }: { board: Board }) {
  const { t } = useTranslation("boards");
  const dates = useDates();
  const { id, unit, lastValue, lastEnteredAt } = board;
  const [waitingEntry] = useWaitingValues(id);
  const figure = lastValue === undefined ? t("noValue") : formatNumber(lastValue);
  return (
    <View className="shrink">
      <Text
        variant={getFigureVariant(figure)}
        weight="bold"
        color={lastValue === undefined ? "secondary" : "text"}
        numberOfLines={2}
      >
        {figure}
        {unit && lastValue !== undefined ? <Text variant="caption">{` ${unit}`}</Text> : null}
      </Text>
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
