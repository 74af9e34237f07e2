import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import type { QualityRecord } from "@/api";
import { Callout } from "@/components";
import { SourceTopics } from "@/features/topics";

/** The topics that were raised from a record, and the way to raise one. */
export function RecordTopics({ record }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  const source = { sourceType: "record", sourceId: record.id } as const;
  return (
    <>
      <SourceTopics source={source} />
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
