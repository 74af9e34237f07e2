import { useTranslation } from "react-i18next";
import { useCompleteList, type ListTopicsApiArg } from "@/api";
import { Section } from "@/components";
import { TopicRow } from "./TopicRow";

type SourceFilter = Pick<ListTopicsApiArg, "sourceType" | "sourceId" | "sourceKey">;

/** The topics raised from one source, so that nobody starts a second one for the same problem. */
export function SourceTopics({ source }: { source: SourceFilter }) {
  const { t } = useTranslation("topics");
  const topics = useCompleteList("listTopics", source).data;
  if (!topics?.length) return null;
  return (
    <Section title={t("sourceTopics")}>
      {topics.map((topic) => (
        <TopicRow key={topic.id} topic={topic} />
      ))}
    </Section>
  );
}
