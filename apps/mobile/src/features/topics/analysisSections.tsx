import { router } from "expo-router";
import SearchCheck from "lucide-react-native/icons/search-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Topic } from "@/api";
import { Callout, Card, NoteRow, Section, Text, VerdictCard } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { getVerdict } from "./verdict";

/** The header may cut off a longer title, so the problem card repeats it. */
const maxHeaderTitleLength = 36;

export function ReviewVerdict({ topic }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const dates = useDates();
  const { state, reviewComment, closedBy, closedAt } = topic;
  if (state === "in_progress" && reviewComment) {
    return (
      <VerdictCard
        icon={Undo2}
        tone="warning"
        title={t("verdict.returned")}
        comment={reviewComment}
      />
    );
  }
  if (state !== "closed") return null;
  const { titleKey, ...tile } = getVerdict(topic.isEffective);
  return (
    <VerdictCard
      {...tile}
      title={t(titleKey)}
      subtitle={joinDetails(
        closedBy && t("verdict.closedBy", { name: closedBy.displayName }),
        closedAt && dates.formatDateTime(closedAt),
      )}
      comment={reviewComment}
    />
  );
}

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

export function RootCauseSection({ topic }: { topic: Topic }) {
  const { t } = useTranslation(["topics", "common"]);
  const steps = topic.rootCauseSteps;
  const canEdit = topic.allowedActions.includes("edit");
  const openEditor = () => router.push(`/topics/${topic.id}/root-cause`);

  if (steps.length === 0) {
    return (
      <Section title={t("rootCause.title")}>
        {canEdit ? (
          <Callout icon={SearchCheck} label={t("rootCause.start")} onPress={openEditor} />
        ) : (
          <NoteRow text={t("rootCause.none")} />
        )}
      </Section>
    );
  }
  return (
    <Section
      title={t("rootCause.title")}
      action={
        canEdit && {
          label: t("common:edit"),
          accessibleLabel: t("rootCause.edit"),
          onPress: openEditor,
        }
      }
    >
      <Card className="gap-2">
        {steps.map((step, index) => (
          <View key={index} accessible className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-info-soft">
              <Text variant="caption" weight="semibold" color="info">
                {index + 1}
              </Text>
            </View>
            <Text
              weight={index === steps.length - 1 ? "semibold" : "regular"}
              className="flex-1 pt-0.5"
            >
              {step}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
