import { router, useLocalSearchParams } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery, type ControlChart, type Query } from "@/api";
import {
  ActionBar,
  EmptyState,
  Pills,
  QueryGate,
  ScrollScreen,
  Section,
  ValueRow,
} from "@/components";
import { SourceTopics } from "@/features/topics";
import { joinDetails } from "@/formatting";
import { useIsAllowed } from "@/session";
import { describeSpecification, listStatistics } from "./capability";
import { CapabilityCard } from "./CapabilityCard";
import { analyseChart } from "./chartAnalysis";
import { HistogramCard, SeriesCard } from "./ChartCards";
import { ChartSettings, defaultPointLimit } from "./ChartSettings";
import { FieldSwitch } from "./FieldSwitch";
import { chartViews, type ChartView } from "./plots";
import { ShareReportButton } from "./report/ShareReportButton";
import { SignalSection } from "./SignalSection";

export function ControlChartScreen() {
  const { t } = useTranslation("controlCharts");
  const { id, fieldKey } = useLocalSearchParams<{ id: string; fieldKey?: string }>();
  const [view, setView] = useState<ChartView>("values");
  const [pointLimit, setPointLimit] = useState(defaultPointLimit);
  const query = useApiQuery("getControlChart", { id, fieldKey, limit: pointLimit });
  const display = { view, onViewChange: setView, pointLimit, onPointLimitChange: setPointLimit };
  return (
    <QueryGate query={query} title={t("title")}>
      {(chart) => <ChartDetail chart={chart} query={query} {...display} />}
    </QueryGate>
  );
}

type ChartDetailProps = {
  chart: ControlChart;
  query: Query<ControlChart>;
  view: ChartView;
  onViewChange: (view: ChartView) => void;
  pointLimit: number;
  onPointLimitChange: (pointLimit: number) => void;
};

function ChartDetail({ chart, query, view, onViewChange, ...pointLimitProps }: ChartDetailProps) {
  const { t } = useTranslation("controlCharts");
  const canCreateTopic = useIsAllowed("createTopic");
  const analysis = useMemo(() => analyseChart(chart), [chart]);
  // A record's ID, because a new reading shifts every index of a full chart.
  const [selectedRecordId, setSelectedRecordId] = useState<string>();
  const foundIndex = chart.points.findIndex((point) => point.recordId === selectedRecordId);
  const selectedIndex = foundIndex < 0 ? undefined : foundIndex;
  const topicSource = {
    sourceType: "control_chart",
    sourceId: chart.outputId,
    sourceKey: chart.field.key,
  } as const;
  const header = {
    query,
    title: chart.field.label,
    subtitle: joinDetails(chart.outputTitle, chart.field.unit),
  };

  if (chart.points.length === 0) {
    return (
      <ScrollScreen {...header} actions={<FieldSwitch chart={chart} />}>
        <EmptyState
          icon={ChartLine}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{
            label: t("enterRecord"),
            onPress: () => router.push(`/outputs/${chart.outputId}/record`),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      {...header}
      actions={
        <>
          <FieldSwitch chart={chart} />
          <ShareReportButton analysis={analysis} />
        </>
      }
      toolbar={
        <Pills
          options={chartViews.map((value) => ({
            value,
            label: t(`views.${chart.chartType}.${value}`),
          }))}
          value={view}
          onChange={onViewChange}
        />
      }
      footer={
        canCreateTopic && (
          <ActionBar
            primary={{
              label: t("startTopic"),
              onPress: () => router.push({ pathname: "/topics/new", params: topicSource }),
            }}
          />
        )
      }
    >
      {view === "histogram" ? (
        <HistogramCard analysis={analysis} />
      ) : (
        <SeriesCard
          view={view}
          analysis={analysis}
          selectedIndex={selectedIndex}
          onSelect={(index) => setSelectedRecordId(chart.points[index]?.recordId)}
        />
      )}
      <CapabilityCard chart={chart} />
      <SignalSection analysis={analysis} />
      <SourceTopics source={topicSource} />
      <ChartSettings analysis={analysis} selectedIndex={selectedIndex} {...pointLimitProps} />
      <Section title={t("statistics.title")}>
        <ValueRow label={t("specification.label")} value={describeSpecification(chart)} />
        {listStatistics(chart, analysis.formatter).map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
