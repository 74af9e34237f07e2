import { useTranslation } from "react-i18next";
import { usePagedList, type ControlChart } from "@/api";
import { Section } from "@/components";
import { TopicRow } from "@/features/topics";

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
        <TopicRow key={topic.id} topic={topic} />
      ))}
    </Section>
  );
}
