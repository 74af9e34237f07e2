import { router, type Href } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Gauge from "lucide-react-native/icons/gauge";
import Target from "lucide-react-native/icons/target";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import type { TopicSource } from "@/api";
import { IconTile, Row } from "@/components";
import { joinDetails, useDates } from "@/formatting";

const tiles = {
  record: { icon: TriangleAlert, tone: "danger" },
  control_chart: { icon: ChartLine, tone: "info" },
  indicator: { icon: Target, tone: "info" },
  node: { icon: ClipboardList, tone: "info" },
  board: { icon: Gauge, tone: "info" },
} as const;

function getSourceHref({ type, id, key }: TopicSource): Href {
  if (type !== "control_chart") return `/${type}s/${id}`;
  return { pathname: `/outputs/${id}/chart`, params: { fieldKey: key } };
}

export function SourceRow({ source }: { source: TopicSource }) {
  const { t } = useTranslation("topics");
  const dates = useDates();
  const { type, title, detail, enteredAt } = source;
  const isRecord = type === "record";
  return (
    <Row
      leading={<IconTile {...tiles[type]} />}
      title={t(`sources.${type}`)}
      subtitle={joinDetails(
        !(isRecord && detail) && title,
        detail,
        type !== "indicator" && enteredAt && dates.formatDate(dates.toLocalDate(enteredAt)),
      )}
      onPress={source.canOpen ? () => router.push(getSourceHref(source)) : undefined}
    />
  );
}
