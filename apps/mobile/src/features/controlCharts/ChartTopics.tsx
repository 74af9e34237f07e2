import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { usePagedList, type ControlChart } from "@/api";
import { IconTile, Row, Section } from "@/components";

export function getTopicSource({ outputId, field }: ControlChart) {
  return { sourceType: "control_chart", sourceId: outputId, sourceKey: field.key } as const;
}

/** The topics raised from this chart, so that nobody starts a second one for the same signal. */
export function ChartTopics({ chart }: { chart: ControlChart }) {
  const { t } = useTranslation("controlCharts");
  const topics = usePagedList("listTopics", getTopicSource(chart)).data;
  if (!topics?.length) return null;
  return (
    <Section title={t("topics")}>
      {topics.map((topic) => (
        <Row
          key={topic.id}
          title={topic.title}
          leading={<IconTile icon={Lightbulb} />}
          onPress={() => router.push(`/topics/${topic.id}`)}
        />
      ))}
    </Section>
  );
}
