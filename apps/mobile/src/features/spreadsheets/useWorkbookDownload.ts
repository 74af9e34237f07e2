import axios from "axios";
import { useTranslation } from "react-i18next";
import type { ArgsOf } from "@/api";
import { buildRequest } from "@/api/readApi";
import { useAction, useFeedback } from "@/components";
import { useFileTransfer } from "@/features/files";

const mimeType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** The server may need this long for 100,000 rows. The native transfers allow no more. */
export const responseTimeoutMs = 60_000;

/** Downloads an xlsx file and opens the share sheet. */
export function useWorkbookDownload() {
  const { t } = useTranslation("spreadsheets");
  const { openFile } = useFileTransfer();
  const { showToast } = useFeedback();
  const action = useAction();

  function shareWorkbook<Id extends "exportSpreadsheet" | "getImportSample">(
    fileStem: string,
    operationId: Id,
    args: ArgsOf<Id>,
  ) {
    const { url, params } = buildRequest(operationId, args);
    const path = axios.getUri({ url, params, paramsSerializer: { indexes: null } });
    action.run(() => {
      showToast(t("preparing"));
      return openFile({ name: `${fileStem}.xlsx`, mimeType }, { path, responseTimeoutMs });
    });
  }

  return shareWorkbook;
}
