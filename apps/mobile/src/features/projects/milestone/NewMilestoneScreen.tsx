import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery, useCreateMilestoneMutation } from "@/api";
import { FormScreen, goBack, useAppForm, useFeedback } from "@/components";
import { useAddAnother } from "../useAddAnother";
import { MilestoneFields, milestoneSchema } from "./MilestoneFields";

export function NewMilestoneScreen() {
  const { t } = useTranslation("projects");
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const project = useApiQuery("getProject", { id: projectId }).data;
  const [createMilestone] = useCreateMilestoneMutation();
  const { showToast } = useFeedback();
  const addAnother = useAddAnother();
  const form = useAppForm({
    schema: milestoneSchema,
    defaultValues: { title: "", dueDate: null },
    draftKey: `newMilestone/${projectId}`,
    save: (values, { id }) =>
      createMilestone({ id: projectId, milestoneInput: { ...values, id } }).unwrap(),
    onSaved: ({ title }): void => {
      if (!addAnother.getIsRequested()) return goBack();
      showToast(t("created", { title }));
      form.startOver();
      form.setFocus("title");
    },
  });

  return (
    <FormScreen
      title={t("milestones.new")}
      subtitle={project?.title}
      {...addAnother.getScreenProps(form)}
      submitLabel={t("milestones.create")}
    >
      <MilestoneFields isNew control={form.control} />
    </FormScreen>
  );
}
