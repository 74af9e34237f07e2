import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { useCompleteList, type QualityRecord } from "@/api";
import { Callout, Section } from "@/components";
import { TopicRow } from "@/features/topics";

/** The topics that were raised from a record, and the way to raise one. */
export function RecordTopics({ record }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  const source = { sourceType: "record", sourceId: record.id } as const;
  const topics = useCompleteList("listTopics", source).data ?? [];
  return (
    <>
      {topics.length > 0 && (
        <Section title={t("detail.topics")}>
          {topics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
        </Section>
      )}
      {record.allowedActions.includes("openTopic") && (
        <Callout
          icon={Lightbulb}
          className="mt-3"
          label={t("detail.startTopic")}
          onPress={() => router.push({ pathname: "/topics/new", params: source })}
        />
      )}
    </>
  );
}
