import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { ListScreen, Pills, Section, useSearch } from "@/components";
import { useExportAction, useImportAction } from "@/features/spreadsheets";
import { formatPeriod, getPeriodKey, joinDetails, useDates } from "@/formatting";
import { useIsAllowed } from "@/session";
import { PlanLineRow } from "./PlanLineRow";
import { formatWeekDates } from "./planPeriods";
import { planTypes, usePlanTypeParam } from "./planTypes";

export function PlanListScreen() {
  const { t } = useTranslation(["manufacturing", "common"]);
  const type = usePlanTypeParam();
  const { icon, periodKind } = planTypes[type];
  const dates = useDates();
  const search = useSearch();
  const [showsAll, setShowsAll] = useState(false);
  const isWeekly = periodKind === "week";
  const currentFilter = isWeekly
    ? { isOpen: true }
    : { fromPeriodKey: getPeriodKey(periodKind, dates.today) };
  const lines = usePagedList("listPlanLines", {
    type,
    query: search.query,
    ...(!showsAll && currentFilter),
  });
  const canCreate = useIsAllowed("createPlanLine");
  const importAction = useImportAction("plan-lines", type);
  const exportAction = useExportAction("plan-lines", { type, query: search.query });

  return (
    <ListScreen
      title={t(`plans.${type}.title`)}
      subtitle={t("title")}
      query={lines}
      search={search}
      menu={[importAction, exportAction]}
      toolbar={
        <Pills
          options={[
            { value: false, label: t(isWeekly ? "lines.open" : "lines.upcoming") },
            { value: true, label: t("common:all") },
          ]}
          value={showsAll}
          onChange={setShowsAll}
        />
      }
      create={
        canCreate && {
          label: t(`plans.${type}.new`),
          onPress: () => router.push(`/plans/${type}/new`),
        }
      }
      empty={{
        icon,
        title: t(`plans.${type}.emptyTitle`),
        message: t(`plans.${type}.emptyMessage`),
      }}
      renderItem={(line, index) => (
        <>
          {line.periodKey !== lines.data?.[index - 1]?.periodKey && (
            <Section
              title={joinDetails(
                formatPeriod(line.periodKey),
                formatWeekDates(line.periodKey, dates),
              )}
            />
          )}
          <PlanLineRow line={line} />
        </>
      )}
    />
  );
}
