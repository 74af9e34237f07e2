import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { zImportType, type ImportType } from "@/api";
import { PermissionGate } from "@/components";
import { ColumnsStep } from "./ColumnsStep";
import { DoneStep } from "./DoneStep";
import { FileStep } from "./FileStep";
import { PreviewStep } from "./PreviewStep";
import { useImport } from "./useImport";

export function ImportScreen() {
  const { t } = useTranslation("spreadsheets");
  const params = useLocalSearchParams<{ type: string; planType?: string }>();
  const type = zImportType.safeParse(params.type).data;
  if (!type) return <Redirect href="/" />;
  return (
    <PermissionGate operationId="importSpreadsheet" title={t(`types.${type}.title`)}>
      <ImportSteps type={type} planType={params.planType} />
    </PermissionGate>
  );
}

function ImportSteps({ type, planType }: { type: ImportType; planType?: string }) {
  const flow = useImport(type, planType);
  const { step, result } = flow;
  if (step === "file" || !result) return <FileStep flow={flow} />;
  if (step === "columns") return <ColumnsStep flow={flow} result={result} />;
  if (step === "preview") return <PreviewStep flow={flow} result={result} />;
  return <DoneStep flow={flow} result={result} />;
}
