import { useTranslation } from "react-i18next";
import type { BoardStatus } from "@/api";
import { Chip } from "@/components";
import { statusStyles } from "./status";

export function StatusChip({ status }: { status: BoardStatus | undefined }) {
  const { t } = useTranslation("boards");
  return status && <Chip tone={statusStyles[status].tone} label={t(`statuses.${status}`)} />;
}
