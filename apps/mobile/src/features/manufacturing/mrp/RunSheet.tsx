import { useTranslation } from "react-i18next";
import type { MrpRun } from "@/api";
import { OptionRow, Sheet } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { selectRun } from "./runHooks";

type RunSheetProps = { runs: MrpRun[]; selectedId: string; onClose: () => void };

export function RunSheet({ runs, selectedId, onClose }: RunSheetProps) {
  const { t } = useTranslation("manufacturing");
  const dates = useDates();
  return (
    <Sheet title={t("mrp.runs")} onClose={onClose}>
      {runs.map(({ id, number, createdAt, createdBy, shortageCount }, index) => (
        <OptionRow
          key={id}
          label={joinDetails(t("mrp.runNumber", { number }), index === 0 && t("mrp.latest"))}
          description={joinDetails(
            dates.formatDateTime(createdAt),
            createdBy.displayName,
            t("mrp.shortageCount", { count: shortageCount }),
          )}
          isSelected={id === selectedId}
          onPress={() => {
            onClose();
            selectRun(index === 0 ? undefined : id);
          }}
        />
      ))}
    </Sheet>
  );
}
