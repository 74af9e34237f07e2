import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUpdateTopicMutation, zTopicRootCauseSteps, type Topic } from "@/api";
import {
  Card,
  FieldGroup,
  FormScreen,
  goBack,
  ResourceGate,
  Text,
  TextListField,
  useAppForm,
  zTextList,
} from "@/components";

const schema = z.object({ rootCauseSteps: zTextList.pipe(zTopicRootCauseSteps) });

export function RootCauseScreen() {
  const { t } = useTranslation("topics");
  return (
    <ResourceGate operationId="getTopic" requiredAction="edit" title={t("rootCause.title")}>
      {(topic) => <RootCauseForm topic={topic} />}
    </ResourceGate>
  );
}

function RootCauseForm({ topic }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const { id, title, problemStatement, rootCauseSteps } = topic;
  const [updateTopic] = useUpdateTopicMutation();
  const form = useAppForm({
    schema,
    defaultValues: { rootCauseSteps: rootCauseSteps.length > 0 ? rootCauseSteps : [""] },
    version: topic.version,
    save: (values, { version }) => updateTopic({ id, topicPatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("rootCause.title")}
      subtitle={title}
      form={form}
      submitLabel={t("rootCause.save")}
    >
      <Card className="gap-1">
        <Text variant="caption">{t("fields.problem")}</Text>
        <Text numberOfLines={6}>{problemStatement || title}</Text>
      </Card>
      <FieldGroup>
        <TextListField
          control={form.control}
          name="rootCauseSteps"
          label={t("rootCause.label")}
          hint={t("rootCause.hint")}
          getItemLabel={(index) => t("rootCause.step", { number: index + 1 })}
          getPlaceholder={(index) =>
            t(index === 0 ? "rootCause.firstQuestion" : "rootCause.nextQuestion")
          }
          addLabel={t("rootCause.add")}
          maxItemCount={10}
          maxLength={1000}
          multiline
        />
      </FieldGroup>
    </FormScreen>
  );
}
