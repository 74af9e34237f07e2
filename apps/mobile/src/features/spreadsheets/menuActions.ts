import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import type { ExportSpreadsheetApiArg, ExportType, ImportType } from "@/api";
import type { MenuAction } from "@/components";
import { useDates } from "@/formatting";
import { useIsAllowed } from "@/session";
import { useWorkbookDownload } from "./useWorkbookDownload";

type ExportFilters = Omit<ExportSpreadsheetApiArg, "resourceType">;

export function useExportAction(resourceType: ExportType, filters?: ExportFilters): MenuAction {
  const { t } = useTranslation("spreadsheets");
  const { today } = useDates();
  const shareWorkbook = useWorkbookDownload();
  return {
    label: t("exportAction"),
    icon: Share2,
    onPress: () =>
      shareWorkbook(`${resourceType}-${today}`, "exportSpreadsheet", { ...filters, resourceType }),
  };
}

/** planType is the type of those plan lines whose row names none. */
export function useImportAction(
  type: ImportType,
  planType?: ExportFilters["type"],
): MenuAction | false {
  const { t } = useTranslation("spreadsheets");
  return (
    useIsAllowed("importSpreadsheet") && {
      label: t("importAction"),
      icon: FileUp,
      onPress: () => router.push(`/import/${type}${planType ? `?planType=${planType}` : ""}`),
    }
  );
}
