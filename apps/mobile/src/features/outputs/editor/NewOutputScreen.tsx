import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { skipToken, useApiQuery, useCreateOutputMutation, type Output } from "@/api";
import { FieldGroup, FormScreen, PermissionGate, PickerField, useAppForm } from "@/components";
import { OutputFields } from "./OutputFields";
import { newFieldValues, outputSchema, toOutputInput } from "./outputForm";
import { useManagedProjects } from "./useManagedProjects";

type NewOutputParams = {
  projectId?: string;
  /** When set, the form starts with one blank field. */
  isTemplate?: string;
};

export function NewOutputScreen() {
  const { t } = useTranslation("outputs");
  return (
    <PermissionGate operationId="createOutput" title={t("new")}>
      <NewOutputForm />
    </PermissionGate>
  );
}

function NewOutputForm() {
  const { t } = useTranslation("outputs");
  const { projectId, isTemplate } = useLocalSearchParams<NewOutputParams>();
  const project = useApiQuery("getProject", projectId ? { id: projectId } : skipToken);
  const [createOutput] = useCreateOutputMutation();
  const form = useAppForm({
    schema: outputSchema,
    defaultValues: {
      projectId: projectId ? { id: projectId, label: "" } : null,
      kind: "standard",
      title: "",
      reviewDepartmentId: null,
      templateFields: isTemplate ? [newFieldValues] : [],
    },
    draftKey: `newOutput/${projectId ?? ""}`,
    save: (values, { id }) =>
      createOutput({
        id: values.projectId.id,
        outputInput: { ...toOutputInput(values), id },
      }).unwrap(),
    onSaved: ({ id }: Output) => router.replace(`/outputs/${id}`),
  });

  return (
    <FormScreen
      title={t("new")}
      subtitle={project.data?.title}
      form={form}
      submitLabel={t("editor.create")}
    >
      {!projectId && (
        <FieldGroup>
          <PickerField
            control={form.control}
            name="projectId"
            label={t("editor.project")}
            source={{
              useItems: useManagedProjects,
              toOption: ({ id, title, departmentName }) => ({
                id,
                label: title,
                description: departmentName,
              }),
              emptyText: t("editor.noProjects"),
            }}
          />
        </FieldGroup>
      )}
      <OutputFields control={form.control} />
    </FormScreen>
  );
}
