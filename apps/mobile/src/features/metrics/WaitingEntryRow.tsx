import { useTranslation } from "react-i18next";
import { Chip, Row } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import type { QueueEntry } from "@/offline";

type WaitingEntryRowProps = { title: string; entry: Pick<QueueEntry, "authorName" | "capturedAt"> };

/** A board value or an actual that is still in the offline queue. */
export function WaitingEntryRow({ title, entry }: WaitingEntryRowProps) {
  const { t } = useTranslation("metrics");
  const dates = useDates();
  return (
    <Row
      title={title}
      subtitle={joinDetails(entry.authorName, dates.formatDateTime(entry.capturedAt))}
      trailing={<Chip label={t("waiting")} />}
    />
  );
}
