import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery, useCreateMilestoneMutation } from "@/api";
import { FormScreen, goBack, useAppForm } from "@/components";
import { MilestoneFields, milestoneSchema } from "./MilestoneFields";

export function NewMilestoneScreen() {
  const { t } = useTranslation("projects");
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const project = useApiQuery("getProject", { id: projectId }).data;
  const [createMilestone] = useCreateMilestoneMutation();
  const form = useAppForm({
    schema: milestoneSchema,
    defaultValues: { title: "", dueDate: null },
    draftKey: `newMilestone/${projectId}`,
    save: (values, { id }) =>
      createMilestone({ id: projectId, milestoneInput: { ...values, id } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("milestones.new")}
      subtitle={project?.title}
      form={form}
      submitLabel={t("milestones.create")}
    >
      <MilestoneFields control={form.control} />
    </FormScreen>
  );
}
