import { router } from "expo-router";
import BookCheck from "lucide-react-native/icons/book-check";
import FileText from "lucide-react-native/icons/file-text";
import Workflow from "lucide-react-native/icons/workflow";
import { useTranslation } from "react-i18next";
import type { Output } from "@/api";
import { Chip, IconTile, Row } from "@/components";
import { joinDetails } from "@/formatting";

const iconsByKind = { standard: BookCheck, document: FileText, dataflow: Workflow };

export function OutputRow({ output, showsProject }: { output: Output; showsProject?: boolean }) {
  const { t } = useTranslation("outputs");
  const { id, kind, title, projectTitle, templateFields, fileCount, archived } = output;
  return (
    <Row
      leading={<IconTile icon={iconsByKind[kind]} tone={archived ? "neutral" : "info"} />}
      title={title}
      subtitle={joinDetails(
        t(`kinds.${kind}`),
        templateFields.length > 0 && t("fieldCount", { count: templateFields.length }),
        fileCount > 0 && t("fileCount", { count: fileCount }),
        showsProject && projectTitle,
      )}
      trailing={archived && <Chip label={t("archived")} />}
      onPress={() => router.push(`/outputs/${id}`)}
    />
  );
}
