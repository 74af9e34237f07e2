import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import type { Topic } from "@/api";
import { Callout } from "@/components";
import { useIsAllowed } from "@/session";

/** A closed topic cannot be reopened, so an ineffective fix leads to a new topic on its source. */
export function FollowUpCallout({ topic: { isEffective, module, source } }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const canCreate = useIsAllowed("createTopic");
  if (isEffective !== false || !canCreate) return null;
  const params = source?.canOpen
    ? { module, sourceType: source.type, sourceId: source.id, sourceKey: source.key }
    : { module };
  return (
    <Callout
      icon={Lightbulb}
      className="mb-3"
      label={t("actions.followUp")}
      onPress={() => router.push({ pathname: "/topics/new", params })}
    />
  );
}
