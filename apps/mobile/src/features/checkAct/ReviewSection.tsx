import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { QualityOverview } from "@/api";
import { Section } from "@/components";
import { PendingActionRow } from "@/features/home";

type ReviewSectionProps = { overview: QualityOverview; departmentId: string | undefined };

export function ReviewSection({ overview, departmentId }: ReviewSectionProps) {
  const { t } = useTranslation(["checkAct", "common"]);
  const { awaitingReview, awaitingReviewCount } = overview;
  if (awaitingReviewCount === 0) return null;
  return (
    <Section
      title={t("review.title")}
      action={
        awaitingReviewCount > awaitingReview.length && {
          label: t("common:seeAllCount", { count: awaitingReviewCount }),
          accessibleLabel: t("review.seeAll"),
          onPress: () =>
            router.push({ pathname: "/records", params: { awaitingReview: "true", departmentId } }),
        }
      }
    >
      {awaitingReview.map((action) => (
        <PendingActionRow key={action.refId} action={action} />
      ))}
    </Section>
  );
}
