import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateProjectMutation } from "@/api";
import { FormScreen, useAppForm } from "@/components";
import { toPickedDepartment, toPickedUser } from "@/features/directory";
import { useDates } from "@/formatting";
import { useCurrentUser, useHasPlantWideAccess } from "@/session";
import { ProjectFields, projectSchema } from "./ProjectFields";

export function NewProjectScreen() {
  const { t } = useTranslation("projects");
  const user = useCurrentUser();
  const canChooseDepartment = useHasPlantWideAccess();
  const { today } = useDates();
  const [createProject] = useCreateProjectMutation();
  const form = useAppForm({
    schema: projectSchema,
    defaultValues: {
      title: "",
      ownerId: toPickedUser(user),
      departmentId: toPickedDepartment(user),
      startDate: today,
      dueDate: null,
    },
    draftKey: "newProject",
    save: (values, { id }) => createProject({ projectInput: { ...values, id } }).unwrap(),
    onSaved: ({ id }) => router.replace(`/projects/${id}`),
  });

  return (
    <FormScreen
      title={t("project.new")}
      subtitle={canChooseDepartment ? user.organisation?.name : user.departmentName}
      form={form}
      submitLabel={t("project.create")}
      disabledReason={!canChooseDepartment && !user.departmentId && t("project.needsDepartment")}
    >
      <ProjectFields isNew control={form.control} />
    </FormScreen>
  );
}
