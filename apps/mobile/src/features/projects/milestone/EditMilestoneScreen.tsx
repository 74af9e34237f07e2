import { useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import {
  useApiQuery,
  useDeleteMilestoneMutation,
  useUpdateMilestoneMutation,
  type Milestone,
} from "@/api";
import { FormScreen, goBack, QueryGate, useAction, useAppForm } from "@/components";
import { MilestoneFields, milestoneSchema } from "./MilestoneFields";

export function EditMilestoneScreen() {
  const { t } = useTranslation("projects");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getMilestone", { id });
  return (
    <QueryGate query={query} title={t("milestones.edit")}>
      {(milestone) => <MilestoneForm milestone={milestone} />}
    </QueryGate>
  );
}

function MilestoneForm({ milestone }: { milestone: Milestone }) {
  const { t } = useTranslation(["projects", "common"]);
  const { id, title, dueDate, allowedActions } = milestone;
  const [updateMilestone] = useUpdateMilestoneMutation();
  const [deleteMilestone] = useDeleteMilestoneMutation();
  const deletion = useAction();
  const form = useAppForm({
    schema: milestoneSchema,
    defaultValues: { title, dueDate },
    version: milestone.version,
    save: (values, { version }) =>
      updateMilestone({ id, milestonePatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  const confirmDeletion = () =>
    deletion.run(() => deleteMilestone({ id }).unwrap().then(goBack), {
      confirmation: {
        title: t("milestones.deleteQuestion", { title }),
        message: t("milestones.deleteMessage"),
        confirmLabel: t("common:delete"),
        isDestructive: true,
      },
    });

  return (
    <FormScreen
      title={t("milestones.edit")}
      subtitle={title}
      menu={[
        allowedActions.includes("delete") && {
          label: t("milestones.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <MilestoneFields control={form.control} />
    </FormScreen>
  );
}
