import FileUp from "lucide-react-native/icons/file-up";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import type { ImportResult } from "@/api";
import { ContentEnd, IconTile, Row, Screen, WorkflowSteps } from "@/components";
import { formatFileSize, getFileTile, TransferRow } from "@/features/files";
import { joinDetails } from "@/formatting";
import type { ImportFlow } from "./useImport";

const steps = ["file", "columns", "preview", "done"] as const;

export type StepProps = { flow: ImportFlow; result: ImportResult };

/** The frame that the steps of an import share. */
export function StepScreen({
  flow,
  footer,
  children,
}: PropsWithChildren<{ flow: ImportFlow; footer: ReactNode }>) {
  const { t } = useTranslation("spreadsheets");
  return (
    <Screen
      title={t(`types.${flow.type}.title`)}
      menu={[
        flow.step !== "file" &&
          !flow.isCommitting && {
            label: t("file.replace"),
            icon: FileUp,
            onPress: flow.chooseFile,
          },
      ]}
      headerContent={
        <WorkflowSteps
          steps={steps.map((value) => ({ value, label: t(`steps.${value}`) }))}
          current={flow.step}
        />
      }
      toolbar={<ChosenFile flow={flow} />}
      footer={footer}
    >
      <ScrollView>
        {children}
        <ContentEnd footer={footer} />
      </ScrollView>
    </Screen>
  );
}

function ChosenFile({ flow }: { flow: ImportFlow }) {
  const { request, result, uploadPercent, isCommitting } = flow;
  const { t } = useTranslation("spreadsheets");
  if (!request) return null;
  const { name, sizeBytes } = request.file;
  if (uploadPercent !== undefined) {
    const serverActivity = isCommitting ? "importing" : "checking";
    const activity = t(`activity.${uploadPercent < 100 ? "sending" : serverActivity}`);
    return <TransferRow name={name} activity={activity} percent={uploadPercent} />;
  }
  return (
    <Row
      leading={<IconTile {...getFileTile(name)} />}
      title={name}
      subtitle={joinDetails(
        formatFileSize(sizeBytes),
        !!result?.rowCount && t("rowCount", { count: result.rowCount }),
      )}
    />
  );
}
