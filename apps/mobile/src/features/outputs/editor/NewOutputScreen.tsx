import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  skipToken,
  useApiQuery,
  useCompleteList,
  useCreateOutputMutation,
  type Output,
} from "@/api";
import { FieldGroup, FormScreen, PickerField, useAppForm } from "@/components";
import { OutputFields } from "./OutputFields";
import { outputSchema, toOutputInput } from "./outputForm";

function useManagedProjects(query: string | undefined) {
  const projects = useCompleteList("listProjects", { query });
  const data = projects.data?.filter((project) => project.allowedActions.includes("createOutput"));
  return { ...projects, data };
}

export function NewOutputScreen() {
  const { t } = useTranslation("outputs");
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const project = useApiQuery("getProject", projectId ? { id: projectId } : skipToken);
  const [createOutput] = useCreateOutputMutation();
  const form = useAppForm({
    schema: outputSchema,
    defaultValues: {
      projectId: projectId ? { id: projectId, label: "" } : null,
      kind: "standard",
      title: "",
      reviewDepartmentId: null,
      templateFields: [],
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
