import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteIndicatorMutation, type Indicator, type Query } from "@/api";
import { ActionBar, QueryGate, ScrollScreen, useDeleteAction } from "@/components";
import { History } from "@/features/history";
import { useExportAction } from "@/features/spreadsheets";
import { joinDetails } from "@/formatting";
import { IndicatorTrend } from "./IndicatorTrend";
import { openActualForm } from "./openActualForm";
import { RecentActuals } from "./RecentActuals";
import { useIndicator } from "./useIndicator";

export function IndicatorScreen() {
  const { t } = useTranslation("indicators");
  const query = useIndicator();
  return (
    <QueryGate query={query} title={t("indicator")}>
      {(indicator) => <IndicatorDetail indicator={indicator} query={query} />}
    </QueryGate>
  );
}

function IndicatorDetail({ indicator, query }: { indicator: Indicator; query: Query<Indicator> }) {
  const { t } = useTranslation(["indicators", "metrics"]);
  const { id, name, departmentName, period, direction, series, allowedActions } = indicator;
  const [selectedKey, setSelectedKey] = useState<string>();
  const [deleteIndicator] = useDeleteIndicatorMutation();
  const exportAction = useExportAction("actuals", { indicatorId: id });
  const selectedGap = series.find(
    (point) => point.periodKey === selectedKey && point.value === undefined,
  );

  const deleteAction = useDeleteAction({
    label: t("delete"),
    question: t("deleteQuestion", { name }),
    message: t("deleteMessage"),
    successMessage: t("deleted"),
    deleteResource: () => deleteIndicator({ id }).unwrap(),
  });

  return (
    <ScrollScreen
      title={name}
      subtitle={joinDetails(
        departmentName,
        t(`periods.${period}`),
        t(`metrics:directionRules.${direction}`),
      )}
      query={query}
      menu={[
        allowedActions.includes("edit") && {
          label: t("edit"),
          icon: Pencil,
          onPress: () => router.push(`/indicators/${id}/edit`),
        },
        exportAction,
        allowedActions.includes("delete") && deleteAction,
      ]}
      footer={
        allowedActions.includes("enterActual") && (
          <ActionBar
            primary={{
              label: t("actuals.add"),
              icon: Plus,
              onPress: () => openActualForm(id, selectedGap?.periodKey),
            }}
          />
        )
      }
    >
      <IndicatorTrend indicator={indicator} selectedKey={selectedKey} onSelect={setSelectedKey} />
      <RecentActuals indicator={indicator} />
      <History refType="indicator" refId={id} />
    </ScrollScreen>
  );
}
