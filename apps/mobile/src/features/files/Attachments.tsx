import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api";
import { ActionSheet, NoteRow, QueryContent, Section } from "@/components";
import { FileRow } from "./FileRow";
import { TransferRow } from "./TransferRow";
import { useUploads, type FileParent } from "./useUploads";

const sources = [
  { source: "document", icon: Paperclip },
  { source: "camera", icon: Camera },
  { source: "photoLibrary", icon: Images },
] as const;

/** The Files section of a node, output, record, topic or change. */
export function Attachments({ parentType, parentId }: FileParent) {
  const { t } = useTranslation(["files", "common"]);
  const query = useApiQuery("listFiles", { parentType, parentId, limit: 500 });
  const { uploads, addFile, retryUpload, cancelUpload } = useUploads(
    { parentType, parentId },
    query.refetch,
  );
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const canUpload = !!query.data?.allowedActions.includes("upload");
  const unstoredUploads = uploads.filter(
    (upload) => !query.data?.items.some((file) => file.id === upload.id),
  );

  return (
    <Section
      title={t("title")}
      action={
        canUpload && {
          label: t("common:add"),
          accessibleLabel: t("add"),
          onPress: () => setIsChoosingSource(true),
        }
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length + uploads.length === 0 ? (
            <NoteRow text={t(canUpload ? "noneYet" : "none")} />
          ) : (
            items.map((file) => <FileRow key={file.id} file={file} />)
          )
        }
      </QueryContent>
      {unstoredUploads.map((upload) => (
        <TransferRow
          key={upload.id}
          name={upload.file.name}
          activity={t("uploading")}
          percent={upload.percent}
          failure={
            upload.errorMessage
              ? { message: upload.errorMessage, onRetry: () => retryUpload(upload) }
              : undefined
          }
          onCancel={() => cancelUpload(upload)}
        />
      ))}
      {isChoosingSource && (
        <ActionSheet
          title={t("add")}
          actions={sources.map(({ source, icon }) => ({
            label: t(`sources.${source}`),
            icon,
            onPress: () => addFile(source),
          }))}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Section>
  );
}
