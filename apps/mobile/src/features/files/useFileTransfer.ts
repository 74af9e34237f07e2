import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { toApiError } from "@/api";
import { useFeedback } from "@/components";
import { useServices } from "@/services/ServicesContext";
import type { FileSource, LocalFile } from "@/services/types";
import { getCurrentClient } from "@/session";
import { useAppDispatch } from "@/store/hooks";
import { sanitiseFileName } from "./fileNames";
import { runTransfer, type TransferOptions } from "./runTransfer";

const maxFileSizeBytes = 20 * 1024 * 1024;

export function useFileTransfer() {
  const { t } = useTranslation("files");
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const { confirm, showErrorToast } = useFeedback();

  /** Resolves to undefined when there is no file to send, after telling the user why. */
  async function pickFile(source: FileSource): Promise<LocalFile | undefined> {
    try {
      const file = await files.pick(source);
      if (file === "denied") {
        if (await confirm(t("cameraDenied", { returnObjects: true }))) await Linking.openSettings();
      } else if (file !== "cancelled") {
        if (file.sizeBytes <= maxFileSizeBytes) return file;
        showErrorToast(t("tooLarge", { name: file.name }));
      }
    } catch (error) {
      showErrorToast(toApiError(error).message);
    }
    return undefined;
  }

  function uploadFile(file: LocalFile, parts: Record<string, string>, options: TransferOptions) {
    return runTransfer(dispatch(getCurrentClient()), "upload", options, (request) =>
      files.upload(file, parts, request),
    );
  }

  /** Downloads a file and opens the share sheet. */
  async function openFile(file: Pick<LocalFile, "name" | "mimeType">, options: TransferOptions) {
    const name = sanitiseFileName(file.name);
    const uri = await runTransfer(dispatch(getCurrentClient()), "download", options, (request) =>
      files.download(name, request),
    );
    await files.share({ uri, name, mimeType: file.mimeType });
  }

  return { pickFile, uploadFile, openFile };
}
