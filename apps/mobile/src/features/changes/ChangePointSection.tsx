import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Change } from "@/api";
import { NoteRow, Section, ValueRow } from "@/components";
import { useDates } from "@/formatting";
import { canEditChangePoint } from "./workflow";

export function ChangePointSection({ change }: { change: Change }) {
  const { t } = useTranslation(["changes", "common"]);
  const dates = useDates();
  const { id, effectiveDate, firstLot, productStatus } = change;
  const notSet = t("changePoint.notSet");
  return (
    <Section
      title={t("changePoint.title")}
      action={
        canEditChangePoint(change) && {
          label: t("common:edit"),
          accessibleLabel: t("changePoint.edit"),
          onPress: () => router.push(`/changes/${id}/change-point`),
        }
      }
    >
      {effectiveDate || firstLot || productStatus ? (
        <>
          <ValueRow
            label={t("fields.effectiveDate")}
            value={effectiveDate ? dates.formatLongDate(effectiveDate) : notSet}
          />
          <ValueRow label={t("fields.firstLot")} value={firstLot || notSet} />
          <ValueRow label={t("fields.productStatus")} value={productStatus || notSet} />
        </>
      ) : (
        <NoteRow text={t("changePoint.none")} />
      )}
    </Section>
  );
}
