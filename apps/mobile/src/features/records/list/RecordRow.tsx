import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Ruler from "lucide-react-native/icons/ruler";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { QualityRecordSummary } from "@/api";
import { Chip, IconTile, Row, Text } from "@/components";
import { getFirstName, joinDetails, useDates } from "@/formatting";
import { VerdictChip } from "../VerdictChip";

const tilesByVerdict = {
  in_spec: { icon: Ruler, tone: "info" },
  out_of_spec: { icon: TriangleAlert, tone: "danger" },
  voided: { icon: Ban, tone: "neutral" },
} as const;

type RecordRowProps = { record: QualityRecordSummary; showsTemplate?: boolean };

export function RecordRow({ record, showsTemplate }: RecordRowProps) {
  const { t } = useTranslation(["records", "common"]);
  const dates = useDates();
  const { id, headline, outputTitle, lot, author, enteredAt, verdict, disposition } = record;
  const reviewState = record.awaitingReview
    ? t("awaitingReview")
    : disposition && t(`dispositions.${disposition}`);
  const signature = joinDetails(dates.formatAge(enteredAt), getFirstName(author.displayName));
  const lotText = lot && t("lotNamed", { lot });
  return (
    <Row
      leading={<IconTile {...tilesByVerdict[verdict]} />}
      title={headline}
      subtitle={
        showsTemplate
          ? `${signature}\n${joinDetails(lotText, outputTitle)}`
          : joinDetails(signature, lotText)
      }
      trailing={
        <View className="shrink items-end gap-1">
          <VerdictChip verdict={verdict} />
          {record.isYourTurn ? (
            <Chip tone="action" label={t("common:workflow.yourTurn")} />
          ) : (
            reviewState && (
              <Text variant="caption" numberOfLines={2} className="text-right">
                {reviewState}
              </Text>
            )
          )}
        </View>
      }
      onPress={() => router.push(`/records/${id}`)}
    />
  );
}
