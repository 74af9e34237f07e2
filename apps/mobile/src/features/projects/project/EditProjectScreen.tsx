import { useTranslation } from "react-i18next";
import { useUpdateProjectMutation, type Project } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedDepartment, toPickedUser } from "@/features/directory";
import { ProjectFields, projectSchema } from "./ProjectFields";

export function EditProjectScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getProject" requiredAction="edit" title={t("project.edit")}>
      {(project) => <ProjectForm project={project} />}
    </ResourceGate>
  );
}

function ProjectForm({ project }: { project: Project }) {
  const { t } = useTranslation(["projects", "common"]);
  const { id, title, startDate, dueDate } = project;
  const [updateProject] = useUpdateProjectMutation();
  const form = useAppForm({
    schema: projectSchema,
    defaultValues: {
      title,
      ownerId: toPickedUser(project.owner),
      departmentId: toPickedDepartment(project),
      startDate,
      dueDate,
    },
    version: project.version,
    save: (values, { version }) =>
      updateProject({ id, projectPatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("project.edit")}
      subtitle={title}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <ProjectFields control={form.control} />
    </FormScreen>
  );
}
