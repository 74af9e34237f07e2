import { useTranslation } from "react-i18next";
import { useReleaseControlChartBaselineMutation } from "@/api";
import { Button, Sheet, Text, useAction } from "@/components";
import { BaselineForm } from "./BaselineForm";
import { listBaselinePeriods } from "./baselinePeriods";
import type { ChartAnalysis } from "./chartAnalysis";

type BaselineSheetProps = {
  analysis: ChartAnalysis;
  selectedIndex: number | undefined;
  onClose: () => void;
};

export function BaselineSheet({
  analysis: { chart, signals },
  selectedIndex,
  onClose,
}: BaselineSheetProps) {
  const { t } = useTranslation("controlCharts", { keyPrefix: "baseline" });
  const [releaseBaseline] = useReleaseControlChartBaselineMutation();
  const release = useAction();

  function confirmRelease() {
    release.run(
      () =>
        releaseBaseline({ id: chart.outputId, fieldKey: chart.field.key }).unwrap().then(onClose),
      {
        confirmation: {
          title: t("releaseTitle"),
          message: t("releaseMessage"),
          confirmLabel: t("release"),
        },
        successMessage: t("released"),
      },
    );
  }

  return (
    <Sheet title={t("title")} onClose={onClose}>
      <Text color="neutral" className="px-4 pb-2">
        {t("introduction")}
      </Text>
      {chart.allowedActions.includes("fix_baseline") && (
        <BaselineForm
          chart={chart}
          periods={listBaselinePeriods(chart.points, signals, selectedIndex)}
          onSaved={onClose}
        />
      )}
      {chart.allowedActions.includes("release_baseline") && (
        <Button
          className="mx-4 mt-3"
          variant="secondary"
          label={t("release")}
          isLoading={release.isRunning}
          onPress={confirmRelease}
        />
      )}
    </Sheet>
  );
}
