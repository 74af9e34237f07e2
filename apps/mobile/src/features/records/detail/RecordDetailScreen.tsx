import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import BookCheck from "lucide-react-native/icons/book-check";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Layers from "lucide-react-native/icons/layers";
import Package from "lucide-react-native/icons/package";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVoidQualityRecordMutation, type QualityRecord, type Query } from "@/api";
import {
  ActionBar,
  CommentSheet,
  ResourceGate,
  ScrollScreen,
  useFeedback,
  YourTurnChip,
} from "@/components";
import { Attachments } from "@/features/files";
import { joinDetails } from "@/formatting";
import { RecordOutcome } from "./RecordOutcome";
import { RecordReadings } from "./RecordReadings";
import { RecordSummary } from "./RecordSummary";
import { RecordTopics } from "./RecordTopics";
import { ReviewSheet } from "./ReviewSheet";
import { ReviewSteps } from "./ReviewSteps";

export function RecordDetailScreen() {
  const { t } = useTranslation("records");
  return (
    <ResourceGate operationId="getQualityRecord" title={t("detail.title")}>
      {(record, query) => <RecordDetail record={record} query={query} />}
    </ResourceGate>
  );
}

function RecordDetail({ record, query }: { record: QualityRecord; query: Query<unknown> }) {
  const { t } = useTranslation("records");
  const { id, outputId, projectTitle, lot, material, allowedActions } = record;
  const { showToast } = useFeedback();
  const [voidRecord] = useVoidQualityRecordMutation();
  const [openSheet, setOpenSheet] = useState<"review" | "void">();
  const closeSheet = () => setOpenSheet(undefined);

  async function submitVoiding(reason: string) {
    await voidRecord({ id, qualityRecordVoidInput: { reason } }).unwrap();
    // Until the refetch, the screen would offer to review or void the record again.
    await query.refetch();
    showToast(t("voiding.saved"));
  }

  const mainAction = [
    allowedActions.includes("review") && {
      label: t("review.open"),
      icon: ClipboardCheck,
      onPress: () => setOpenSheet("review"),
    },
    allowedActions.includes("reenter") && {
      label: t("detail.reenter"),
      icon: RotateCcw,
      onPress: () => router.push(`/outputs/${outputId}/record?voidedRecord=${id}`),
    },
  ].find(Boolean);
  const hasReviewSteps = record.awaitingReview || (record.review && !record.voiding);

  return (
    <ScrollScreen
      title={record.outputTitle}
      subtitle={joinDetails(t("version", { number: record.templateVersion }), projectTitle)}
      query={query}
      actions={record.isYourTurn && <YourTurnChip />}
      headerContent={hasReviewSteps && <ReviewSteps record={record} />}
      menu={[
        projectTitle !== undefined && {
          label: t("detail.openTemplate"),
          icon: BookCheck,
          onPress: () => router.push(`/outputs/${outputId}`),
        },
        !!lot && {
          label: t("detail.showLot"),
          icon: Layers,
          onPress: () => router.push({ pathname: "/records", params: { lot } }),
        },
        material && {
          label: t("detail.openMaterial"),
          icon: Package,
          onPress: () => router.push(`/materials/${material.id}`),
        },
        allowedActions.includes("void") && {
          label: t("voiding.open"),
          icon: Ban,
          isDestructive: true,
          onPress: () => setOpenSheet("void"),
        },
      ]}
      footer={mainAction && <ActionBar primary={mainAction} />}
    >
      <RecordOutcome record={record} />
      <RecordSummary record={record} />
      <RecordReadings record={record} />
      <RecordTopics record={record} />
      <Attachments parentType="record" parentId={id} />
      {openSheet === "review" && <ReviewSheet record={record} onClose={closeSheet} />}
      {openSheet === "void" && (
        <CommentSheet
          title={t("voiding.title")}
          message={t("voiding.message")}
          fieldLabel={t("voiding.reason")}
          submitLabel={t("voiding.open")}
          isDestructive
          onSubmit={submitVoiding}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}
