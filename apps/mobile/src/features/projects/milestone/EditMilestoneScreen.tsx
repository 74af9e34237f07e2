import { useTranslation } from "react-i18next";
import { useDeleteMilestoneMutation, useUpdateMilestoneMutation, type Milestone } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm, useDeleteAction } from "@/components";
import { MilestoneFields, milestoneSchema } from "./MilestoneFields";

export function EditMilestoneScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getMilestone" requiredAction="edit" title={t("milestones.edit")}>
      {(milestone) => <MilestoneForm milestone={milestone} />}
    </ResourceGate>
  );
}

function MilestoneForm({ milestone }: { milestone: Milestone }) {
  const { t } = useTranslation(["projects", "common"]);
  const { id, title, dueDate, allowedActions } = milestone;
  const [updateMilestone] = useUpdateMilestoneMutation();
  const [deleteMilestone] = useDeleteMilestoneMutation();
  const form = useAppForm({
    schema: milestoneSchema,
    defaultValues: { title, dueDate },
    version: milestone.version,
    save: (values, { version }) =>
      updateMilestone({ id, milestonePatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  const deleteAction = useDeleteAction({
    label: t("milestones.delete"),
    question: t("milestones.deleteQuestion", { title }),
    message: t("milestones.deleteMessage"),
    form,
    deleteResource: () => deleteMilestone({ id }).unwrap(),
  });

  return (
    <FormScreen
      title={t("milestones.edit")}
      subtitle={title}
      menu={[allowedActions.includes("delete") && deleteAction]}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <MilestoneFields control={form.control} />
    </FormScreen>
  );
}
