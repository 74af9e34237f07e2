import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateNodeMutation, type Project } from "@/api";
import { FormScreen, ResourceGate, useAddAnother, useAppForm, useFeedback } from "@/components";
import { toPickedUser } from "@/features/directory";
import { useCurrentUser } from "@/session";
import { NodeFields, nodeSchema } from "./NodeFields";

export function NewNodeScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getProject" requiredAction="createNode" title={t("node.new")}>
      {(project) => <NewNodeForm project={project} />}
    </ResourceGate>
  );
}

function NewNodeForm({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  const user = useCurrentUser();
  const { showToast } = useFeedback();
  const [createNode] = useCreateNodeMutation();
  const addAnother = useAddAnother();
  const form = useAppForm({
    schema: nodeSchema,
    defaultValues: {
      title: "",
      ownerId: toPickedUser(user),
      milestoneId: project.nextMilestone?.id ?? null,
      dueDate: null,
    },
    draftKey: `newNode/${project.id}`,
    save: ({ milestoneId, ...values }, { id }) =>
      createNode({
        id: project.id,
        nodeInput: { ...values, id, milestoneId: milestoneId ?? undefined },
      }).unwrap(),
    onSaved: ({ id, title }): void => {
      if (!addAnother.getIsRequested()) return router.replace(`/nodes/${id}`);
      showToast(t("created", { title }));
      form.startOver({ ...form.getValues(), title: "" });
      form.setFocus("title");
    },
  });

  return (
    <FormScreen
      title={t("node.new")}
      subtitle={project.title}
      {...addAnother.getScreenProps(form)}
      submitLabel={t("node.create")}
    >
      <NodeFields isNew control={form.control} projectId={project.id} />
    </FormScreen>
  );
}
