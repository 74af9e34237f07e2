import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api, toApiError, type FileParentType } from "@/api";
import { operations } from "@/api/generated/operations";
import { useFeedback } from "@/components";
import { useDates } from "@/formatting";
import type { FileSource, LocalFile } from "@/services/types";
import { useAppDispatch } from "@/store/hooks";
import { getExtension, toUploadName } from "./fileNames";
import { useFileTransfer } from "./useFileTransfer";

export type FileParent = { parentType: FileParentType; parentId: string };

type Upload = {
  /** Becomes the file's ID, so that a retry makes no duplicate. */
  id: string;
  file: LocalFile;
  controller: AbortController;
  percent: number;
  errorMessage?: string;
};

/** The uploads to one parent that are running or have failed. */
export function useUploads(parent: FileParent, refetchFiles: () => Promise<unknown>) {
  const { t } = useTranslation("files");
  const dates = useDates();
  const dispatch = useAppDispatch();
  const { showErrorToast } = useFeedback();
  const { pickFile, uploadFile } = useFileTransfer();
  const [uploads, setUploads] = useState<Upload[]>([]);

  const updateUpload = (id: string, changes: Partial<Upload>) =>
    setUploads((all) =>
      all.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  const removeUpload = (id: string) => setUploads((all) => all.filter((other) => other.id !== id));

  async function sendUpload({ id, file, controller: { signal } }: Upload) {
    updateUpload(id, { percent: 0, errorMessage: undefined });
    try {
      await uploadFile(
        file,
        { ...parent, id, name: file.name },
        { path: "/files", signal, onProgress: (percent) => updateUpload(id, { percent }) },
      );
    } catch (error) {
      if (signal.aborted) return;
      const { message } = toApiError(error);
      updateUpload(id, { errorMessage: message });
      // The user may have left the screen that shows the row.
      return showErrorToast(t("uploadFailed", { name: file.name }));
    }
    dispatch(api.util.invalidateTags([...operations.uploadFile.tags]));
    // The row stays until the stored file takes its position.
    await refetchFiles();
    removeUpload(id);
  }

  function getName({ name }: LocalFile, source: FileSource): string {
    if (source !== "camera") return toUploadName(name);
    const time = dates.formatTime(Date.now()).replace(":", ".");
    return t("photoName", { date: dates.formatDate(dates.today), time }) + getExtension(name);
  }

  async function addFile(source: FileSource) {
    const pickedFile = await pickFile(source);
    if (!pickedFile) return;
    const file = { ...pickedFile, name: getName(pickedFile, source) };
    const upload = { id: randomUUID(), file, controller: new AbortController(), percent: 0 };
    setUploads((all) => [...all, upload]);
    await sendUpload(upload);
  }

  return {
    uploads,
    addFile: (source: FileSource) => void addFile(source),
    retryUpload: (upload: Upload) => void sendUpload(upload),
    cancelUpload: ({ id, controller }: Upload) => {
      controller.abort();
      removeUpload(id);
    },
  };
}
