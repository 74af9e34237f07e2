import i18next from "i18next";
import FileIcon from "lucide-react-native/icons/file";
import FileImage from "lucide-react-native/icons/file-image";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import type { IconComponent, Tone } from "@/components";
import { formatNumber } from "@/formatting";
import { getExtension } from "./fileNames";

type FileTile = { icon: IconComponent; tone: Tone };

const tilesByExtension: [RegExp, FileTile][] = [
  [/^\.pdf$/, { icon: FileText, tone: "danger" }],
  [/^\.(xls[xm]?|ods|csv|tsv)$/, { icon: FileSpreadsheet, tone: "success" }],
  [/^\.(jpe?g|png|gif|webp|heic|svg)$/, { icon: FileImage, tone: "info" }],
  [/^\.(docx?|odt|txt|md)$/, { icon: FileText, tone: "info" }],
];

export function getFileTile(name: string): FileTile {
  const extension = getExtension(name);
  const match = tilesByExtension.find(([pattern]) => pattern.test(extension));
  return match?.[1] ?? { icon: FileIcon, tone: "neutral" };
}

/** "48 KB" or "1.2 MB" */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.round(sizeBytes / 1024);
  if (sizeBytes < 1024) return i18next.t("files:size.bytes", { size: sizeBytes });
  if (kilobytes < 1000) return i18next.t("files:size.kilobytes", { size: kilobytes });
  const megabytes = Math.round((kilobytes / 1024) * 10) / 10;
  return i18next.t("files:size.megabytes", { size: formatNumber(megabytes) });
}
