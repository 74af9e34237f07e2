import { useTranslation } from "react-i18next";
import type { Board, BoardValue } from "@/api";
import { Chart, LineSeries } from "@/components/charts";
import { formatQuantity, joinDetails, useDates } from "@/formatting";
import { listThresholds, statusStyles } from "./status";

/** `entries` are newest first, as the server lists them. */
export function BoardChart({ board, entries }: { board: Board; entries: BoardValue[] }) {
  const { t } = useTranslation("boards");
  const dates = useDates();
  const points = [...entries].reverse();
  const values = points.map((point) => point.value);
  const formatValue = (value: number) => formatQuantity(value, board.unit);

  function describePoint(index: number) {
    const point = points[index];
    if (!point) return "";
    const time = dates.formatDateTime(point.enteredAt);
    return joinDetails(formatValue(point.value), t(`statuses.${point.status}`), time);
  }

  return (
    <Chart
      label={t("chart.label", {
        count: points.length,
        min: formatValue(Math.min(...values)),
        max: formatValue(Math.max(...values)),
        latest: describePoint(points.length - 1),
      })}
      pointCount={points.length}
      values={values}
      axisLabels={points.map((point) => dates.formatDateTime(point.enteredAt))}
      axisLabelMode="ends"
      describePoint={describePoint}
      referenceLines={listThresholds(board).map(({ status, value }) => ({
        value,
        label: t(`statuses.${status}`),
        color: statusStyles[status].color,
        labelColor: statusStyles[status].tone,
        isDashed: true,
      }))}
    >
      <LineSeries
        values={values}
        getColor={(index) => points[index] && statusStyles[points[index].status].color}
      />
    </Chart>
  );
}
