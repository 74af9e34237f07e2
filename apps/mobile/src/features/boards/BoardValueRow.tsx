import type { BoardValue } from "@/api";
import { Row } from "@/components";
import { formatQuantity, joinDetails, useDates } from "@/formatting";
import { StatusChip } from "./StatusChip";

export function BoardValueRow({ entry, unit }: { entry: BoardValue; unit: string }) {
  const dates = useDates();
  return (
    <Row
      title={formatQuantity(entry.value, unit)}
      subtitle={joinDetails(entry.author.displayName, dates.formatDateTime(entry.enteredAt))}
      trailing={<StatusChip status={entry.status} />}
    />
  );
}
