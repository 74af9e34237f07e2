import { useTranslation } from "react-i18next";
import type { QualityRecord } from "@/api";
import { Avatar, Row, ValueRow } from "@/components";
import { toPickedMaterial } from "@/features/stock";
import { useDates } from "@/formatting";
import { VerdictChip } from "../VerdictChip";

/** A longer delay means that the record waited on a phone. */
const notableDelayMs = 5 * 60_000;

export function RecordSummary({ record }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  const dates = useDates();
  const { author, enteredAt, receivedAt, lot, material } = record;
  const arrivedLate = Date.parse(receivedAt) - Date.parse(enteredAt) > notableDelayMs;
  return (
    <>
      <Row
        leading={<Avatar user={author} />}
        title={author.displayName}
        subtitle={dates.formatDateTime(enteredAt)}
        trailing={<VerdictChip verdict={record.verdict} />}
      />
      {lot ? <ValueRow label={t("lot")} value={lot} /> : null}
      {material && <ValueRow label={t("material")} value={toPickedMaterial(material).label} />}
      {arrivedLate && (
        <ValueRow label={t("detail.received")} value={dates.formatDateTime(receivedAt)} />
      )}
    </>
  );
}
