import { Redirect, router, useLocalSearchParams } from "expo-router";
import ListTree from "lucide-react-native/icons/list-tree";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { skipToken, useApiQuery, type MrpItemDetail, type Query } from "@/api";
import {
  ActionBar,
  FigureCard,
  HeaderButton,
  InlineMessage,
  QueryGate,
  ScrollScreen,
  Text,
} from "@/components";
import { useExportAction } from "@/features/spreadsheets";
import { formatNumber, formatPeriod, joinDetails, useDates } from "@/formatting";
import { Components, Demands } from "./relatedItems";
import { useRunCreation, useSelectedRun } from "./runHooks";
import { StaleBanner } from "./StaleBanner";
import { useFirmOrderAction } from "./useFirmOrderAction";
import { WeeklyTable } from "./WeeklyTable";

export function MrpItemScreen() {
  const { t } = useTranslation("manufacturing");
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  const { runs, run } = useSelectedRun();
  const query = useApiQuery("getMrpItem", run ? { id: run.id, materialId } : skipToken);
  // A stored list of runs may predate the first run, so only a fresh one redirects.
  if (runs.data && !runs.isFetching && !run) return <Redirect href="/mrp" />;
  return (
    <QueryGate query={run ? query : { ...runs, data: undefined }} title={t("mrp.title")}>
      {(detail) => <ItemPlan detail={detail} query={query} />}
    </QueryGate>
  );
}

function ItemPlan({ detail, query }: { detail: MrpItemDetail; query: Query<unknown> }) {
  const { t } = useTranslation("manufacturing");
  const { run, item } = detail;
  const { materialId, unit, firstReleasePeriodKey } = item;
  const { today } = useDates();
  const creation = useRunCreation();
  const exportAction = useExportAction("mrp-results", { runId: run.id, materialId });
  const firmOrderAction = useFirmOrderAction(detail);
  const settingsText = joinDetails(
    t("mrp.unit", { unit }),
    item.safetyStock > 0 && t("mrp.safetyStock", { quantity: formatNumber(item.safetyStock) }),
    item.lotMultiple !== 1 && t("mrp.lotMultiple", { quantity: formatNumber(item.lotMultiple) }),
  );

  return (
    <ScrollScreen
      title={item.itemName}
      subtitle={joinDetails(item.itemCode, t("mrp.leadTime", { count: item.leadTimeWeeks }))}
      query={query}
      actions={<HeaderButton {...exportAction} />}
      menu={[
        {
          label: t("openMaterial"),
          icon: Package,
          onPress: () => router.push(`/materials/${materialId}`),
        },
        { label: t("boms.one"), icon: ListTree, onPress: () => router.push(`/boms/${materialId}`) },
      ]}
      toolbar={<StaleBanner run={run} creation={creation} />}
      footer={firmOrderAction && <ActionBar primary={firmOrderAction} />}
    >
      <View className="gap-2 pt-3">
        <FigureCard
          figures={[
            { label: t("mrp.onHand"), value: formatNumber(item.onHand) },
            {
              label: t("mrp.figures.netRequirement"),
              value: formatNumber(item.totalNetRequirement),
              color: item.isShort ? "danger-strong" : undefined,
            },
            {
              label: t("mrp.firstOrder"),
              value: firstReleasePeriodKey
                ? formatPeriod(firstReleasePeriodKey, today)
                : t("mrp.none"),
            },
          ]}
        />
        <WeeklyTable periods={detail.periods} />
        <View className="gap-1 px-4">
          {item.isLate && <InlineMessage text={t("mrp.lateNote")} />}
          <Text variant="caption">{settingsText}</Text>
        </View>
      </View>
      <Demands detail={detail} />
      <Components detail={detail} />
    </ScrollScreen>
  );
}
