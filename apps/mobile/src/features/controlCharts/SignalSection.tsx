import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, Section } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { formatSignalValue, type ChartAnalysis } from "./chartAnalysis";
import { describeCause, describeSignal, type Signal } from "./signals";
import { ViolationIcon } from "./ViolationIcon";

const previewCount = 4;

function SignalRow({ signal, analysis }: { signal: Signal; analysis: ChartAnalysis }) {
  const { t } = useTranslation("controlCharts");
  const { point, pointIndex, startIndex } = signal;
  const time = useDates().formatDateTime(point.enteredAt);
  const cause = describeCause(signal);
  const count = pointIndex - startIndex + 1;
  return (
    <Row
      title={describeSignal(signal, analysis.chart)}
      subtitle={
        cause
          ? `${t("signals.pointCount", { count, time })}\n${cause}`
          : joinDetails(formatSignalValue(signal, analysis.formatter), time)
      }
      leading={
        signal.isOutOfSpec ? (
          <IconTile icon={TriangleAlert} tone="danger" />
        ) : (
          <ViolationIcon {...signal} />
        )
      }
      onPress={() => router.push(`/records/${point.recordId}`)}
    />
  );
}

export function SignalSection({ analysis }: { analysis: ChartAnalysis }) {
  const { t } = useTranslation(["controlCharts", "common"]);
  const [isExpanded, setIsExpanded] = useState(false);
  const { signals } = analysis;
  if (signals.length === 0) return null;
  return (
    <Section
      title={t("signals.title")}
      action={
        signals.length > previewCount && {
          label: isExpanded
            ? t("signals.showFewer")
            : t("common:seeAllCount", { count: signals.length }),
          onPress: () => setIsExpanded(!isExpanded),
        }
      }
    >
      {(isExpanded ? signals : signals.slice(0, previewCount)).map((signal) => (
        <SignalRow
          key={`${signal.point.recordId}/${signal.violation?.rule}`}
          signal={signal}
          analysis={analysis}
        />
      ))}
    </Section>
  );
}
