import { router } from "expo-router";
import ChartScatter from "lucide-react-native/icons/chart-scatter";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, OptionSheet, Row, Section } from "@/components";
import { useDates } from "@/formatting";
import { BaselineSheet } from "./BaselineSheet";
import type { ChartAnalysis } from "./chartAnalysis";
import { RulesSheet } from "./RulesSheet";
import { describeRules } from "./signals";

export const defaultPointLimit = 100;
const pointLimits = [25, 50, defaultPointLimit, 250, 500];

type ChartSettingsProps = {
  analysis: ChartAnalysis;
  selectedIndex: number | undefined;
  pointLimit: number;
  onPointLimitChange: (pointLimit: number) => void;
};

export function ChartSettings({
  analysis,
  selectedIndex,
  pointLimit,
  onPointLimitChange,
}: ChartSettingsProps) {
  const { t } = useTranslation("controlCharts");
  const { formatDate, toLocalDate } = useDates();
  const [openSheet, setOpenSheet] = useState<"pointLimit" | "baseline" | "rules">();
  const closeSheet = () => setOpenSheet(undefined);
  const { chart } = analysis;
  const { baseline, allowedActions } = chart;
  const canChangeBaseline =
    allowedActions.includes("fix_baseline") || allowedActions.includes("release_baseline");

  return (
    <Section title={t("settings.title")}>
      <Row
        title={t("settings.pointLimit")}
        subtitle={t("settings.latest", { count: pointLimit })}
        leading={<IconTile icon={ChartScatter} />}
        onPress={() => setOpenSheet("pointLimit")}
      />
      <Row
        title={t("baseline.title")}
        subtitle={
          baseline
            ? t("baseline.fixedBy", {
                name: baseline.fixedBy.displayName,
                date: formatDate(toLocalDate(baseline.fixedAt)),
              })
            : t("baseline.floating")
        }
        leading={<IconTile icon={baseline ? Lock : LockOpen} />}
        onPress={canChangeBaseline ? () => setOpenSheet("baseline") : undefined}
      />
      <Row
        title={t("rules.title")}
        subtitle={describeRules(chart.rules)}
        leading={<IconTile icon={ListChecks} />}
        onPress={() => setOpenSheet("rules")}
      />
      <Row
        title={t("settings.records")}
        subtitle={t("settings.recordsHint")}
        leading={<IconTile icon={ClipboardList} />}
        onPress={() => router.push({ pathname: "/records", params: { outputId: chart.outputId } })}
      />
      {openSheet === "pointLimit" && (
        <OptionSheet
          title={t("settings.pointLimit")}
          options={pointLimits.map((count) => ({
            value: count,
            label: t("settings.latest", { count }),
          }))}
          value={pointLimit}
          onChange={onPointLimitChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === "baseline" && (
        <BaselineSheet analysis={analysis} selectedIndex={selectedIndex} onClose={closeSheet} />
      )}
      {openSheet === "rules" && <RulesSheet chart={chart} onClose={closeSheet} />}
    </Section>
  );
}
