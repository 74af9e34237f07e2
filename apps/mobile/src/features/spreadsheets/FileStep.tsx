import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";
import { ActionBar, Callout, EmptyState, Section, ValueRow } from "@/components";
import { StepScreen } from "./StepScreen";
import type { ImportFlow } from "./useImport";
import { useWorkbookDownload } from "./useWorkbookDownload";

export function FileStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation("spreadsheets");
  const { type } = flow;
  const shareWorkbook = useWorkbookDownload();
  return (
    <StepScreen
      flow={flow}
      footer={
        <ActionBar
          primary={{
            label: t("file.choose"),
            icon: FileUp,
            isLoading: flow.isBusy,
            onPress: flow.chooseFile,
          }}
          errorMessage={flow.errorMessage}
        />
      }
    >
      <EmptyState icon={FileSpreadsheet} title={t("file.title")} message={t("file.message")} />
      <Callout
        className="-mt-10"
        icon={Download}
        label={t("file.sample")}
        onPress={() => shareWorkbook(`${type}-sample`, "getImportSample", { importType: type })}
      />
      <Section title={t("file.columns")}>
        <ValueRow label={t("file.required")} value={t(`types.${type}.required`)} />
        <ValueRow label={t("file.optional")} value={t(`types.${type}.optional`)} />
      </Section>
    </StepScreen>
  );
}
