import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteFileMutation, type FileRecord } from "@/api";
import { Icon, IconButton, IconTile, Row, useAction } from "@/components";
import { getFirstName, joinDetails, useDates } from "@/formatting";
import { formatFileSize, getFileTile } from "./fileDisplay";
import { TransferRow } from "./TransferRow";
import { useFileTransfer } from "./useFileTransfer";

export function FileRow({ file }: { file: FileRecord }) {
  const { t } = useTranslation(["files", "common"]);
  const { id, name, uploader } = file;
  const dates = useDates();
  const { openFile } = useFileTransfer();
  const [deleteFile] = useDeleteFileMutation();
  const download = useAction();
  const deletion = useAction();
  const [percent, setPercent] = useState(0);
  const [controller, setController] = useState<AbortController>();

  // A share sheet must not open over whichever screen the user has gone to.
  useEffect(() => () => controller?.abort(), [controller]);

  async function downloadFile() {
    const newController = new AbortController();
    const { signal } = newController;
    setController(newController);
    setPercent(0);
    try {
      await openFile(
        { name, mimeType: file.mime },
        { path: file.url, signal, onProgress: setPercent },
      );
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  const confirmDeletion = () =>
    deletion.run(() => deleteFile({ id }).unwrap(), {
      confirmation: {
        title: t("deleteQuestion", { name }),
        message: t("deleteMessage"),
        confirmLabel: t("common:delete"),
        isDestructive: true,
      },
      successMessage: t("deleted"),
    });

  if (download.isRunning && percent < 100) {
    return (
      <TransferRow
        name={name}
        activity={t("downloading")}
        percent={percent}
        onCancel={() => controller?.abort()}
      />
    );
  }
  return (
    <Row
      leading={<IconTile {...getFileTile(name)} />}
      title={name}
      subtitle={joinDetails(
        formatFileSize(file.sizeBytes),
        getFirstName(uploader.displayName),
        dates.formatRelativeDate(dates.toLocalDate(file.uploadedAt)),
      )}
      trailing={<Icon icon={Download} size={22} />}
      accessory={
        file.allowedActions.includes("delete") && (
          <IconButton
            icon={Trash}
            label={t("delete", { name })}
            isDisabled={deletion.isRunning}
            onPress={confirmDeletion}
          />
        )
      }
      onPress={() => download.run(downloadFile)}
    />
  );
}
