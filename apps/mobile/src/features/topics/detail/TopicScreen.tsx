import { useTranslation } from "react-i18next";
import { useApiQuery, zTopicState, type Query, type Topic } from "@/api";
import { ResourceGate, ScrollScreen, WorkflowSteps, YourTurnChip } from "@/components";
import { Attachments } from "@/features/files";
import { History } from "@/features/history";
import { joinDetails, useDates } from "@/formatting";
import { ShareReportButton } from "../report/ShareReportButton";
import { SourceRow } from "../SourceRow";
import { EffectSection } from "./EffectSection";
import { FollowUpCallout } from "./FollowUpCallout";
import { ProblemSection } from "./ProblemSection";
import { ReassignmentBanner } from "./ReassignmentBanner";
import { ReviewVerdict } from "./ReviewVerdict";
import { RootCauseSection } from "./RootCauseSection";
import { TaskSection } from "./TaskSection";
import { TeamSection } from "./TeamSection";
import { useTopicActions } from "./useTopicActions";

export function TopicScreen() {
  const { t } = useTranslation("topics");
  return (
    <ResourceGate operationId="getTopic" title={t("topic")}>
      {(topic, query) => <TopicDetail topic={topic} query={query} />}
    </ResourceGate>
  );
}

function TopicDetail({ topic, query }: { topic: Topic; query: Query<Topic> }) {
  const { t } = useTranslation("topics");
  const dates = useDates();
  const { id, number, kind, state, isYourTurn } = topic;
  const effectQuery = useApiQuery("getTopicEffect", { id });
  const { footer, sheet } = useTopicActions(topic, query, effectQuery.data);

  return (
    <ScrollScreen
      title={topic.title}
      subtitle={joinDetails(
        t("number", { number }),
        t(`kinds.${kind}`),
        state !== "closed" && dates.formatDueDate(topic.dueDate),
      )}
      query={query}
      actions={
        <>
          {isYourTurn && state !== "in_progress" && <YourTurnChip />}
          <ShareReportButton topic={topic} effectQuery={effectQuery} />
        </>
      }
      headerContent={
        <WorkflowSteps
          steps={zTopicState.options.map((value) => ({ value, label: t(`states.${value}`) }))}
          current={state}
          waitingFor={!isYourTurn && topic.waitingFor?.displayName}
        />
      }
      toolbar={topic.allowedActions.includes("reassign") && <ReassignmentBanner topic={topic} />}
      footer={footer}
    >
      <ReviewVerdict topic={topic} />
      <FollowUpCallout topic={topic} />
      {topic.source && <SourceRow source={topic.source} />}
      <ProblemSection topic={topic} />
      <RootCauseSection topic={topic} />
      <TaskSection topic={topic} query={query} />
      {topic.source && <EffectSection query={effectQuery} />}
      <TeamSection topic={topic} />
      <Attachments parentType="topic" parentId={id} />
      <History refType="topic" refId={id} />
      {sheet}
    </ScrollScreen>
  );
}
