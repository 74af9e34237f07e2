import { useLocalSearchParams } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import {
  useDeleteTopicTaskMutation,
  useUpdateTopicTaskMutation,
  type Topic,
  type TopicTask,
} from "@/api";
import {
  EmptyState,
  FormScreen,
  goBack,
  NotAllowedScreen,
  ResourceGate,
  Screen,
  useAppForm,
  useDeleteAction,
} from "@/components";
import { toPickedUser } from "@/features/directory";
import { TaskFields, taskSchema } from "./TaskFields";

export function EditTaskScreen() {
  const { t } = useTranslation("topics");
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <ResourceGate operationId="getTopic" title={t("tasks.edit")}>
      {(topic) => {
        const task = topic.tasks.find(({ id }) => id === taskId);
        if (task?.allowedActions.includes("edit"))
          return <EditTaskForm topic={topic} task={task} />;
        if (task) return <NotAllowedScreen title={t("tasks.edit")} />;
        return (
          <Screen title={t("tasks.edit")}>
            <EmptyState
              icon={EyeOff}
              title={t("tasks.deletedTitle")}
              message={t("tasks.deletedMessage")}
            />
          </Screen>
        );
      }}
    </ResourceGate>
  );
}

function EditTaskForm({ topic, task }: { topic: Topic; task: TopicTask }) {
  const { t } = useTranslation(["topics", "common"]);
  const { id, title, type, dueDate, allowedActions } = task;
  const [updateTask] = useUpdateTopicTaskMutation();
  const [deleteTask] = useDeleteTopicTaskMutation();
  const form = useAppForm({
    schema: taskSchema,
    defaultValues: { title, type, ownerId: toPickedUser(task.owner), dueDate },
    version: task.version,
    save: (values, { version }) =>
      updateTask({ id, topicTaskPatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  const deleteAction = useDeleteAction({
    label: t("tasks.delete"),
    question: t("tasks.deleteQuestion"),
    message: title,
    form,
    deleteResource: () => deleteTask({ id }).unwrap(),
  });

  return (
    <FormScreen
      title={t("tasks.edit")}
      subtitle={topic.title}
      menu={[allowedActions.includes("delete") && deleteAction]}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <TaskFields control={form.control} canChooseOwner={allowedActions.includes("reassign")} />
    </FormScreen>
  );
}
