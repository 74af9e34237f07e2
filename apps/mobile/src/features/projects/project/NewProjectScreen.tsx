import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateProjectMutation } from "@/api";
import { FormScreen, PermissionGate, useAppForm } from "@/components";
import { toPickedUser, useDefaultDepartment } from "@/features/directory";
import { useDates } from "@/formatting";
import { useCurrentUser, useHasPlantWideAccess } from "@/session";
import { ProjectFields, projectSchema } from "./ProjectFields";

export function NewProjectScreen() {
  const { t } = useTranslation("projects");
  return (
    <PermissionGate operationId="createProject" title={t("project.new")}>
      <NewProjectForm />
    </PermissionGate>
  );
}

function NewProjectForm() {
  const { t } = useTranslation("projects");
  const user = useCurrentUser();
  const canChooseDepartment = useHasPlantWideAccess();
  const defaultDepartment = useDefaultDepartment();
  const { today } = useDates();
  const [createProject] = useCreateProjectMutation();
  const form = useAppForm({
    schema: projectSchema,
    defaultValues: {
      title: "",
      ownerId: toPickedUser(user),
      departmentId: defaultDepartment,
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
