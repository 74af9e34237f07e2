import { useTranslation } from "react-i18next";
import { useUpdateNodeMutation, type Node } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedUser } from "@/features/directory";
import { NodeFields, nodeSchema } from "./NodeFields";

export function EditNodeScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getNode" requiredAction="edit" title={t("node.edit")}>
      {(node) => <NodeForm node={node} />}
    </ResourceGate>
  );
}

function NodeForm({ node }: { node: Node }) {
  const { t } = useTranslation(["projects", "common"]);
  const { id, title, dueDate, milestoneId = null } = node;
  const [updateNode] = useUpdateNodeMutation();
  const form = useAppForm({
    schema: nodeSchema,
    defaultValues: { title, ownerId: toPickedUser(node.owner), milestoneId, dueDate },
    version: node.version,
    save: (values, { version }) => updateNode({ id, nodePatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("node.edit")}
      subtitle={node.projectTitle}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <NodeFields control={form.control} projectId={node.projectId} />
    </FormScreen>
  );
}
