import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import type { QualityOverview } from "@/api";
import { IconTile, Row, Section } from "@/components";
import { joinDetails, useDates } from "@/formatting";

type ReviewSectionProps = { overview: QualityOverview; departmentId: string | undefined };

export function ReviewSection({ overview, departmentId }: ReviewSectionProps) {
  const { t } = useTranslation(["checkAct", "common"]);
  const dates = useDates();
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
      {awaitingReview.map(({ refId, title, failedField, requester, waitingSince }) => (
        <Row
          key={refId}
          title={joinDetails(failedField?.label, title)}
          subtitle={joinDetails(requester.displayName, dates.formatDateTime(waitingSince))}
          leading={<IconTile icon={TriangleAlert} tone="danger" />}
          onPress={() => router.push(`/records/${refId}`)}
        />
      ))}
    </Section>
  );
}
