import { useTranslation } from "react-i18next";
import { useCreateMilestoneMutation, type Project } from "@/api";
import {
  FormScreen,
  goBack,
  ResourceGate,
  useAddAnother,
  useAppForm,
  useFeedback,
} from "@/components";
import { MilestoneFields, milestoneSchema } from "./MilestoneFields";

export function NewMilestoneScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate
      operationId="getProject"
      requiredAction="createMilestone"
      title={t("milestones.new")}
    >
      {(project) => <NewMilestoneForm project={project} />}
    </ResourceGate>
  );
}

function NewMilestoneForm({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  const [createMilestone] = useCreateMilestoneMutation();
  const { showToast } = useFeedback();
  const addAnother = useAddAnother();
  const form = useAppForm({
    schema: milestoneSchema,
    defaultValues: { title: "", dueDate: null },
    draftKey: `newMilestone/${project.id}`,
    save: (values, { id }) =>
      createMilestone({ id: project.id, milestoneInput: { ...values, id } }).unwrap(),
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
      subtitle={project.title}
      {...addAnother.getScreenProps(form)}
      submitLabel={t("milestones.create")}
    >
      <MilestoneFields isNew control={form.control} />
    </FormScreen>
  );
}
