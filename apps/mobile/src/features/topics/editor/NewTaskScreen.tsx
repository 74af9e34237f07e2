import { useTranslation } from "react-i18next";
import { useCreateTopicTaskMutation, type Topic } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedUser } from "@/features/directory";
import { useDates } from "@/formatting";
import { useCurrentUser } from "@/session";
import { TaskFields, taskSchema } from "./TaskFields";

export function NewTaskScreen() {
  const { t } = useTranslation("topics");
  return (
    <ResourceGate operationId="getTopic" requiredAction="add_task" title={t("tasks.new")}>
      {(topic) => <NewTaskForm topic={topic} />}
    </ResourceGate>
  );
}

function NewTaskForm({ topic }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const user = useCurrentUser();
  const { today } = useDates();
  const [createTask] = useCreateTopicTaskMutation();
  const form = useAppForm({
    schema: taskSchema,
    defaultValues: {
      title: "",
      type: "corrective",
      ownerId: toPickedUser(user),
      dueDate: topic.dueDate < today ? today : topic.dueDate,
    },
    draftKey: `newTopicTask/${topic.id}`,
    save: (values, { id }) =>
      createTask({ id: topic.id, topicTaskInput: { ...values, id } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("tasks.new")}
      subtitle={topic.title}
      form={form}
      submitLabel={t("tasks.add")}
    >
      <TaskFields control={form.control} canChooseOwner />
    </FormScreen>
  );
}
