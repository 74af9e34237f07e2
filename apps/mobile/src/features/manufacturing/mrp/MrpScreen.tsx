import Calculator from "lucide-react-native/icons/calculator";
import CircleCheck from "lucide-react-native/icons/circle-check";
import History from "lucide-react-native/icons/history";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, type MrpRun } from "@/api";
import {
  EmptyState,
  FigureCard,
  ListScreen,
  Pills,
  QueryGate,
  ScrollScreen,
  useSearch,
} from "@/components";
import { useExportAction } from "@/features/spreadsheets";
import { formatNumber, joinDetails, useDates } from "@/formatting";
import { MrpItemRow } from "./MrpItemRow";
import { useRunCreation, useSelectedRun, type RunCreation } from "./runHooks";
import { RunSheet } from "./RunSheet";
import { StaleBanner } from "./StaleBanner";

const filters = { short: { isShort: true }, late: { isLate: true }, all: {} };
const filterNames = ["short", "late", "all"] as const;

export function MrpScreen() {
  const { t } = useTranslation("manufacturing");
  const { runs, run } = useSelectedRun();
  const creation = useRunCreation();
  return (
    <QueryGate query={runs} title={t("mrp.title")}>
      {({ items }) =>
        run ? (
          <RunItems run={run} runs={items} creation={creation} />
        ) : (
          <ScrollScreen title={t("mrp.title")} subtitle={t("title")} query={runs}>
            <EmptyState
              icon={Calculator}
              title={t("mrp.neverRunTitle")}
              message={t("mrp.neverRunMessage")}
              action={
                creation.isAllowed && {
                  label: t("mrp.run"),
                  isLoading: creation.isRunning,
                  onPress: creation.startRun,
                }
              }
            />
          </ScrollScreen>
        )
      }
    </QueryGate>
  );
}

function RunItems({ run, runs, creation }: { run: MrpRun; runs: MrpRun[]; creation: RunCreation }) {
  const { t } = useTranslation("manufacturing");
  const dates = useDates();
  const search = useSearch();
  const [filterName, setFilterName] = useState<keyof typeof filters>("short");
  const [isChoosingRun, setIsChoosingRun] = useState(false);
  const items = usePagedList("listMrpItems", {
    id: run.id,
    query: search.query,
    ...filters[filterName],
  });
  const exportAction = useExportAction("mrp-results", { runId: run.id });
  const toFigure = (label: string, count: number, isProblem = false) => ({
    label,
    value: formatNumber(count),
    color: isProblem && count > 0 ? ("danger-strong" as const) : undefined,
  });

  return (
    <>
      <ListScreen
        title={t("mrp.title")}
        subtitle={joinDetails(
          t("mrp.runNumber", { number: run.number }),
          dates.formatDateTime(run.createdAt),
        )}
        query={items}
        search={search}
        menu={[
          creation.isAllowed &&
            run.staleReason !== "superseded" && {
              label: t("mrp.recompute"),
              icon: RefreshCw,
              onPress: creation.startRun,
            },
          runs.length > 1 && {
            label: t("mrp.runs"),
            icon: History,
            onPress: () => setIsChoosingRun(true),
          },
          exportAction,
        ]}
        toolbar={
          <>
            <StaleBanner run={run} creation={creation} />
            <Pills
              options={filterNames.map((value) => ({ value, label: t(`mrp.filters.${value}`) }))}
              value={filterName}
              onChange={setFilterName}
            />
          </>
        }
        listHeader={
          !search.query && (
            <FigureCard
              className="my-3"
              figures={[
                toFigure(t("mrp.filters.short"), run.shortageCount, true),
                toFigure(t("mrp.late"), run.lateCount, true),
                toFigure(t("mrp.items"), run.itemCount),
                toFigure(t("mrp.weeks"), run.periodCount),
              ]}
            />
          )
        }
        empty={{
          icon: filterName === "all" ? Calculator : CircleCheck,
          ...t(`mrp.empty.${filterName}`, { returnObjects: true }),
        }}
        getKey={(item) => item.materialId}
        renderItem={(item) => <MrpItemRow run={run} item={item} />}
      />
      {isChoosingRun && (
        <RunSheet runs={runs} selectedId={run.id} onClose={() => setIsChoosingRun(false)} />
      )}
    </>
  );
}
