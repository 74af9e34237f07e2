import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useUpdateTopicTaskMutation, type Topic, type TopicTask } from "@/api";
import { CheckRow, NoteRow, Section, useAction } from "@/components";
import { Assignment } from "./Assignment";

export function TaskSection({ topic }: { topic: Topic }) {
  const { t } = useTranslation(["topics", "common"]);
  const { id, tasks, taskCount, doneTaskCount: doneCount } = topic;
  return (
    <Section
      title={taskCount > 0 ? t("tasks.progress", { doneCount, taskCount }) : t("tasks.title")}
      action={
        topic.allowedActions.includes("add_task") && {
          label: t("common:add"),
          accessibleLabel: t("tasks.add"),
          onPress: () => router.push(`/topics/${id}/tasks/new`),
        }
      }
    >
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {taskCount === 0 && <NoteRow text={t("tasks.none")} />}
    </Section>
  );
}

function TaskRow({ task }: { task: TopicTask }) {
  const { t } = useTranslation("topics");
  const [updateTask] = useUpdateTopicTaskMutation();
  const { run, isRunning } = useAction();
  const { id, topicId, done, version, allowedActions } = task;
  const setDone = (done: boolean) =>
    run(() => updateTask({ id, topicTaskPatch: { done, version } }).unwrap());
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
      onChange={allowedActions.includes(done ? "reopen" : "complete") ? setDone : undefined}
      onPress={
        allowedActions.includes("edit")
          ? () => router.push(`/topics/${topicId}/tasks/${id}`)
          : undefined
      }
    />
  );
}
