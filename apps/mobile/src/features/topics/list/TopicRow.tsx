import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TopicSummary } from "@/api";
import { Avatar, Chip, Row, Text } from "@/components";
import { joinDetails } from "@/formatting";
import { Assignment } from "../Assignment";

export function TopicRow({ topic }: { topic: TopicSummary }) {
  const { t } = useTranslation("topics");
  const { id, number, kind, state, taskCount, doneTaskCount } = topic;
  return (
    <Row
      leading={<Avatar user={topic.owner} />}
      title={topic.title}
      subtitle={
        <>
          {joinDetails(t("number", { number }), t(`kinds.${kind}`))}
          {"\n"}
          <Assignment item={topic} isFinished={state === "closed"} />
        </>
      }
      trailing={
        <View className="shrink items-end gap-1">
          <StateChip topic={topic} />
          {state !== "closed" && taskCount > 0 && (
            <Text variant="caption" numberOfLines={1}>
              {t("tasks.doneShare", { doneCount: doneTaskCount, count: taskCount })}
            </Text>
          )}
        </View>
      }
      onPress={() => router.push(`/topics/${id}`)}
    />
  );
}

function StateChip({ topic: { state, isYourTurn, isEffective } }: { topic: TopicSummary }) {
  const { t } = useTranslation(["topics", "common"]);
  if (state === "in_review" && isYourTurn) {
    return <Chip tone="action" label={t("common:workflow.yourTurn")} />;
  }
  if (isEffective === true) return <Chip tone="success" label={t("verdict.effective")} />;
  if (isEffective === false) return <Chip tone="danger" label={t("verdict.notEffective")} />;
  const isUnderWay = state === "in_progress" || state === "in_review";
  return <Chip tone={isUnderWay ? "info" : "neutral"} label={t(`states.${state}`)} />;
}
