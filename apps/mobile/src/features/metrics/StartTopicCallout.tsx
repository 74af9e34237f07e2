import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components";

type TopicSourceParams = {
  sourceType: "board" | "indicator";
  sourceId: string;
  sourceKey?: string;
};

export function StartTopicCallout(params: TopicSourceParams) {
  const { t } = useTranslation("metrics");
  return (
    <Callout
      icon={Lightbulb}
      label={t("startTopic")}
      onPress={() => router.push({ pathname: "/topics/new", params })}
    />
  );
}
