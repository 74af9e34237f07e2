import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Topic } from "@/api";
import { Card, Section, Text } from "@/components";

/** The header may cut off a longer title, so the problem card repeats it. */
const maxHeaderTitleLength = 36;

export function ProblemSection({ topic }: { topic: Topic }) {
  const { t } = useTranslation(["topics", "common"]);
  const { id, title, problemStatement } = topic;
  return (
    <Section
      title={t("fields.problem")}
      action={
        topic.allowedActions.includes("edit") && {
          label: t("common:edit"),
          accessibleLabel: t("edit"),
          onPress: () => router.push(`/topics/${id}/edit`),
        }
      }
    >
      <Card className="gap-1">
        {title.length > maxHeaderTitleLength && <Text weight="semibold">{title}</Text>}
        <Text color={problemStatement ? "text" : "secondary"} selectable>
          {problemStatement || t("noProblem")}
        </Text>
      </Card>
    </Section>
  );
}
