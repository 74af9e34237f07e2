import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { useCompleteList, type QualityRecord } from "@/api";
import { Callout, IconTile, Row, Section } from "@/components";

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
            <Row
              key={topic.id}
              leading={<IconTile icon={Lightbulb} />}
              title={topic.title}
              subtitle={topic.owner.displayName}
              onPress={() => router.push(`/topics/${topic.id}`)}
            />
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
