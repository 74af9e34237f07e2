import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { ActionBar, EmptyState, goBack } from "@/components";
import { RowCounts } from "./RowCounts";
import { StepScreen, type StepProps } from "./StepScreen";

export function DoneStep({ flow, result }: StepProps) {
  const { t } = useTranslation(["spreadsheets", "common"]);
  return (
    <StepScreen
      flow={flow}
      footer={<ActionBar primary={{ label: t("common:done"), onPress: goBack }} />}
    >
      <RowCounts result={result} />
      <EmptyState
        icon={CircleCheck}
        title={t("done.title", { count: result.newCount + result.changedCount })}
        message={t("done.message")}
      />
    </StepScreen>
  );
}
