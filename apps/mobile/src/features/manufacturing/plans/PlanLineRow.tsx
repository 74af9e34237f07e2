import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PlanLine } from "@/api";
import { Row } from "@/components";
import { QuantityColumn } from "@/features/stock";
import { formatNumber, formatQuantity, formatShortPeriod, joinDetails } from "@/formatting";

export function PlanLineRow({ line }: { line: PlanLine }) {
  const { t } = useTranslation("manufacturing");
  const { forecastPeriodKey, forecastQuantity, completedQuantity, remainingQuantity } = line;
  const canEdit = line.allowedActions.includes("edit");
  const isDone = completedQuantity > 0 && remainingQuantity === 0;
  const demandText =
    forecastPeriodKey &&
    joinDetails(
      forecastQuantity === undefined
        ? t("lines.noForecast")
        : t("lines.forecast", {
            month: formatShortPeriod(forecastPeriodKey),
            quantity: formatNumber(forecastQuantity),
          }),
      t("lines.orders", { quantity: formatNumber(line.openOrderQuantity ?? 0) }),
    );

  function describeProgress() {
    const quantity = formatNumber(remainingQuantity);
    if (line.isOverdue)
      return { caption: t("lines.overdue", { quantity }), captionColor: "danger" } as const;
    if (isDone) return { caption: t("lines.done"), captionColor: "success" } as const;
    return { caption: completedQuantity > 0 && t("lines.remaining", { quantity }) };
  }

  return (
    <Row
      title={line.itemName}
      subtitle={demandText ? `${line.itemCode}\n${demandText}` : line.itemCode}
      trailing={
        <QuantityColumn
          quantity={formatQuantity(line.quantity, line.unit)}
          {...describeProgress()}
        />
      }
      hasChevron={canEdit}
      onPress={canEdit ? () => router.push(`/plans/${line.type}/${line.id}`) : undefined}
    />
  );
}
