import { useTranslation } from "react-i18next";
import type { MrpRun } from "@/api";
import { OptionSheet } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { selectRun } from "./runHooks";

type RunSheetProps = { runs: MrpRun[]; selectedId: string; onClose: () => void };

export function RunSheet({ runs, selectedId, onClose }: RunSheetProps) {
  const { t } = useTranslation("manufacturing");
  const dates = useDates();
  const options = runs.map(({ id, number, createdAt, createdBy, shortageCount }, index) => ({
    value: id,
    label: joinDetails(t("mrp.runNumber", { number }), index === 0 && t("mrp.latest")),
    description: joinDetails(
      dates.formatDateTime(createdAt),
      createdBy.displayName,
      t("mrp.shortageCount", { count: shortageCount }),
    ),
  }));
  return (
    <OptionSheet
      title={t("mrp.runs")}
      options={options}
      value={selectedId}
      onChange={(id) => selectRun(id === runs[0]?.id ? undefined : id)}
      onClose={onClose}
    />
  );
}
