import { Redirect, useLocalSearchParams } from "expo-router";
import { zImportType, type ImportType } from "@/api";
import { useIsAllowed } from "@/session";
import { ColumnsStep } from "./ColumnsStep";
import { DoneStep } from "./DoneStep";
import { FileStep } from "./FileStep";
import { PreviewStep } from "./PreviewStep";
import { useImport } from "./useImport";

export function ImportScreen() {
  const params = useLocalSearchParams<{ type: string; planType?: string }>();
  const type = zImportType.safeParse(params.type).data;
  const isAllowed = useIsAllowed("importSpreadsheet");
  if (!type || !isAllowed) return <Redirect href="/" />;
  return <ImportSteps type={type} planType={params.planType} />;
}

function ImportSteps({ type, planType }: { type: ImportType; planType?: string }) {
  const flow = useImport(type, planType);
  const { step, result } = flow;
  if (step === "file" || !result) return <FileStep flow={flow} />;
  if (step === "columns") return <ColumnsStep flow={flow} result={result} />;
  if (step === "preview") return <PreviewStep flow={flow} result={result} />;
  return <DoneStep flow={flow} result={result} />;
}
