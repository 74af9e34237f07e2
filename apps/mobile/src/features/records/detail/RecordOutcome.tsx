import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { QualityRecord, UserSummary } from "@/api";
import { VerdictCard } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { tilesByDisposition } from "./dispositionTiles";

/** The voiding and the disposition, each with who decided it and why. */
export function RecordOutcome({ record: { review, voiding } }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  const dates = useDates();
  const formatSignature = (user: UserSummary, time: string) =>
    joinDetails(user.displayName, dates.formatDateTime(time));

  return (
    <>
      {voiding && (
        <View className={review && "-mb-3"}>
          <VerdictCard
            icon={Ban}
            tone="neutral"
            title={t("voiding.done")}
            subtitle={formatSignature(voiding.voider, voiding.voidedAt)}
            comment={voiding.reason}
          />
        </View>
      )}
      {review && (
        <VerdictCard
          {...tilesByDisposition[review.disposition]}
          title={t(`dispositions.${review.disposition}`)}
          subtitle={formatSignature(review.reviewer, review.reviewedAt)}
          comment={review.comment}
        />
      )}
    </>
  );
}
