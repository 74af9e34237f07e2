import { useTranslation } from "react-i18next";
import type { QualityRecord } from "@/api";
import { WorkflowSteps } from "@/components";

const steps = ["entered", "inReview", "reviewed"] as const;

export function ReviewSteps({ record }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  return (
    <WorkflowSteps
      steps={steps.map((value) => ({ value, label: t(`detail.steps.${value}`) }))}
      current={record.awaitingReview ? "inReview" : "reviewed"}
      waitingFor={
        !record.isYourTurn &&
        record.waitingFor.map((user) => user.displayName).join(t("nameSeparator"))
      }
    />
  );
}
