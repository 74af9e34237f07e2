import { useTranslation } from "react-i18next";
import type { QualityRecord, UserSummary } from "@/api";
import { Section, Timeline, type TimelineItem } from "@/components";
import { joinDetails, useDates } from "@/formatting";

/** The disposition and the voiding, each with who decided it and why. */
export function RecordOutcome({ record: { review, voiding } }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  const dates = useDates();
  const formatSignature = (user: UserSummary, time: string) =>
    joinDetails(user.displayName, dates.formatDateTime(time));

  const items: TimelineItem[] = [];
  if (voiding) {
    items.push({
      id: "voiding",
      marker: "current",
      title: t("voiding.done"),
      subtitle: formatSignature(voiding.voider, voiding.voidedAt),
      comment: voiding.reason,
    });
  }
  if (review) {
    items.push({
      id: "review",
      marker: "done",
      title: t(`dispositions.${review.disposition}`),
      subtitle: formatSignature(review.reviewer, review.reviewedAt),
      comment: review.comment,
    });
  }
  if (items.length === 0) return null;
  return (
    <Section title={t("detail.decision")}>
      <Timeline items={items} />
    </Section>
  );
}
