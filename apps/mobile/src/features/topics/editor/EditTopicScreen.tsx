import { useTranslation } from "react-i18next";
import { useUpdateTopicMutation, type Topic } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedUser } from "@/features/directory";
import { TopicFields } from "./TopicFields";
import { topicSchema } from "./topicForm";

export function EditTopicScreen() {
  const { t } = useTranslation("topics");
  return (
    <ResourceGate operationId="getTopic" requiredAction="edit" title={t("edit")}>
      {(topic) => <TopicForm topic={topic} />}
    </ResourceGate>
  );
}

function TopicForm({ topic }: { topic: Topic }) {
  const { t } = useTranslation(["topics", "common"]);
  const { id, title, kind, problemStatement, dueDate } = topic;
  const [updateTopic] = useUpdateTopicMutation();
  const form = useAppForm({
    schema: topicSchema,
    defaultValues: {
      title,
      kind,
      problemStatement,
      dueDate,
      departmentId: null,
      ownerId: toPickedUser(topic.owner),
      reviewerId: toPickedUser(topic.reviewer),
      participantIds: topic.participants.map(toPickedUser),
    },
    version: topic.version,
    save: (values, { version }) => updateTopic({ id, topicPatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("edit")}
      subtitle={title}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <TopicFields control={form.control} />
    </FormScreen>
  );
}
