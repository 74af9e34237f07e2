import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import type { Topic } from "@/api";
import { VerdictCard } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { getVerdict } from "../verdict";

export function ReviewVerdict({ topic }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const dates = useDates();
  const { state, reviewComment, closedBy, closedAt } = topic;
  if (state === "in_progress" && reviewComment) {
    return (
      <VerdictCard
        icon={Undo2}
        tone="warning"
        title={t("verdict.returned")}
        comment={reviewComment}
      />
    );
  }
  if (state !== "closed") return null;
  const { titleKey, ...tile } = getVerdict(topic.isEffective);
  return (
    <VerdictCard
      {...tile}
      title={t(titleKey)}
      subtitle={joinDetails(
        closedBy && t("verdict.closedBy", { name: closedBy.displayName }),
        closedAt && dates.formatDateTime(closedAt),
      )}
      comment={reviewComment}
    />
  );
}
