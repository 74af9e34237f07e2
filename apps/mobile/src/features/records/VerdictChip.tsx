import { useTranslation } from "react-i18next";
import type { QualityRecordVerdict } from "@/api";
import { Chip } from "@/components";

const tonesByVerdict = { in_spec: "success", out_of_spec: "danger", voided: "neutral" } as const;

export function VerdictChip({ verdict }: { verdict: QualityRecordVerdict }) {
  const { t } = useTranslation("records");
  return <Chip tone={tonesByVerdict[verdict]} label={t(`verdicts.${verdict}`)} />;
}
