import { useTranslation } from "react-i18next";
import type { ImportResult } from "@/api";
import { FigureCard } from "@/components";
import { formatNumber } from "@/formatting";

export function RowCounts({ result }: { result: ImportResult }) {
  const { t } = useTranslation("spreadsheets");
  return (
    <FigureCard
      className="mt-3"
      figures={(["new", "changed", "unchanged", "excluded"] as const).map((kind) => ({
        label: t(`counts.${kind}`),
        value: formatNumber(result[`${kind}Count`]),
      }))}
    />
  );
}
