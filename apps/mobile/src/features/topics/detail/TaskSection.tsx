import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useUpdateTopicTaskMutation, type Query, type Topic, type TopicTask } from "@/api";
import { CheckRow, NoteRow, Section, useAction } from "@/components";
import { Assignment } from "../Assignment";

export function TaskSection({ topic, query }: { topic: Topic; query: Query<Topic> }) {
  const { t } = useTranslation(["topics", "common"]);
  const { id, tasks, taskCount, doneTaskCount: doneCount } = topic;
  const canAdd = topic.allowedActions.includes("add_task");
  return (
    <Section
      title={taskCount > 0 ? t("tasks.progress", { doneCount, taskCount }) : t("tasks.title")}
      action={
        canAdd && {
          label: t("common:add"),
          accessibleLabel: t("tasks.add"),
          onPress: () => router.push(`/topics/${id}/tasks/new`),
        }
      }
    >
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} query={query} />
      ))}
      {taskCount === 0 && <NoteRow text={t(canAdd ? "tasks.prompt" : "tasks.none")} />}
    </Section>
  );
}

function TaskRow({ task, query }: { task: TopicTask; query: Query<Topic> }) {
  const { t } = useTranslation("topics");
  const [updateTask] = useUpdateTopicTaskMutation();
  const { run, isRunning } = useAction();
  const { id, topicId, done, version, allowedActions } = task;
  const canToggle = allowedActions.includes(done ? "reopen" : "complete");

  async function toggleDone() {
    await updateTask({ id, topicTaskPatch: { done: !done, version } }).unwrap();
    // Until the refetch, the checkbox would show its previous value and send a stale version.
    await query.refetch();
  }

  return (
    <CheckRow
      label={task.title}
      subtitle={
        <>
          {t(`tasks.types.${task.type}`)}
          {" · "}
          <Assignment item={task} isFinished={done} />
        </>
      }
      isChecked={done}
      isLoading={isRunning}
      onChange={canToggle ? () => run(toggleDone) : undefined}
      onPress={
        allowedActions.includes("edit")
          ? () => router.push(`/topics/${topicId}/tasks/${id}`)
          : undefined
      }
    />
  );
}
