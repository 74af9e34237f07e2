import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  useApiQuery,
  useCreateTopicMutation,
  type TopicDefaults,
  type TopicModule,
  type TopicSourceType,
} from "@/api";
import { FormScreen, QueryGate, useAppForm } from "@/components";
import { toPickedDepartment, toPickedUser, useDefaultDepartment } from "@/features/directory";
import { addCalendarDays, useDates } from "@/formatting";
import { useCurrentUser } from "@/session";
import { SourceRow } from "../SourceRow";
import { TopicFields } from "./TopicFields";
import { topicSchema } from "./topicForm";

const defaultDurationDays = 30;

type NewTopicParams = {
  module?: TopicModule;
  sourceType?: TopicSourceType;
  sourceId?: string;
  sourceKey?: string;
};

export function NewTopicScreen() {
  const { t } = useTranslation("topics");
  const { module, sourceType, sourceId, sourceKey } = useLocalSearchParams<NewTopicParams>();
  const query = useApiQuery("getTopicDefaults", { sourceType, sourceId, sourceKey });
  const kind = module === "rd_improvement" ? "rd_design" : "process";
  return (
    <QueryGate query={query} title={t("new")}>
      {(defaults) => <NewTopicForm defaults={{ kind, ...defaults }} />}
    </QueryGate>
  );
}

function NewTopicForm({ defaults }: { defaults: TopicDefaults }) {
  const { t } = useTranslation("topics");
  const user = useCurrentUser();
  const defaultDepartment = useDefaultDepartment();
  const { today } = useDates();
  const [createTopic] = useCreateTopicMutation();
  const { title = "", kind = null } = defaults;
  const source = defaults.source && {
    type: defaults.source.type,
    id: defaults.source.id,
    key: defaults.source.key,
  };
  const form = useAppForm({
    schema: topicSchema,
    defaultValues: {
      title,
      kind,
      problemStatement: "",
      dueDate: addCalendarDays(today, defaultDurationDays),
      departmentId: toPickedDepartment(defaults) ?? defaultDepartment,
      ownerId: toPickedUser(user),
      reviewerId: null,
      participantIds: [],
    },
    draftKey: ["newTopic", source?.id, source?.key].join("/"),
    save: (values, { id }) => createTopic({ topicInput: { ...values, id, source } }).unwrap(),
    onSaved: ({ id }) => router.replace(`/topics/${id}`),
  });

  return (
    <FormScreen title={t("new")} form={form} submitLabel={t("create")}>
      {defaults.source && (
        <View className="-mt-3 mb-1">
          <SourceRow source={defaults.source} />
        </View>
      )}
      <TopicFields
        control={form.control}
        canChooseDepartment={defaults.canChooseDepartment}
        isNew
      />
    </FormScreen>
  );
}
