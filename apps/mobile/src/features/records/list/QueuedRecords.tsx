import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import type { QualityRecordSummary } from "@/api";
import { Chip, IconTile, Row } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { useQueueEntries, type QueueEntry } from "@/offline";

/** Returns the queue's records, newest first, without those that `storedRecords` already holds. */
export function useQueuedRecords(
  outputId: string | undefined,
  storedRecords: QualityRecordSummary[] = [],
): QueueEntry[] {
  return useQueueEntries()
    .filter(({ kind, targetId }) => kind === "record" && (!outputId || targetId === outputId))
    .filter(({ clientId }) => !storedRecords.some((record) => record.clientId === clientId))
    .reverse();
}

export function QueuedRecordRow({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation("records");
  const dates = useDates();
  const isWaiting = entry.status === "waiting";
  const tone = isWaiting ? "neutral" : "danger";
  return (
    <Row
      leading={<IconTile icon={CloudUpload} tone={tone} />}
      title={entry.summary}
      subtitle={joinDetails(dates.formatAge(entry.capturedAt), entry.title)}
      trailing={<Chip tone={tone} label={t(isWaiting ? "list.waiting" : "list.needsAttention")} />}
      onPress={() => router.push("/queue")}
    />
  );
}
