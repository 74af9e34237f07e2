import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { Chip, IconTile, Row } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import type { QueueEntry } from "@/offline";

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
