import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateOutputMutation, type Output } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm, useFeedback } from "@/components";
import { OutputFields } from "./OutputFields";
import { getChanges, outputSchema, toFormValues } from "./outputForm";

export function EditOutputScreen() {
  const { t } = useTranslation("outputs");
  return (
    <ResourceGate operationId="getOutput" requiredAction="edit" title={t("editor.edit")}>
      {(output) => <EditOutputForm output={output} />}
    </ResourceGate>
  );
}

function EditOutputForm({ output }: { output: Output }) {
  const { t } = useTranslation(["outputs", "common"]);
  const { showToast } = useFeedback();
  const [updateOutput] = useUpdateOutputMutation();
  // A live update would merge into the edited fields by index, which mixes up reordered ones.
  const [initialValues] = useState(() => toFormValues(output));
  const form = useAppForm({
    schema: outputSchema,
    defaultValues: initialValues,
    version: output.version,
    save: (values, { version }) =>
      updateOutput({
        id: output.id,
        outputPatch: { ...getChanges(initialValues, values), version },
      }).unwrap(),
    onSaved: ({ templateVersion }: Output) => {
      if (templateVersion !== output.templateVersion) {
        showToast(t("editor.versionCreated", { number: templateVersion }));
      }
      goBack();
    },
  });

  return (
    <FormScreen
      title={t("editor.edit")}
      subtitle={output.projectTitle}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <OutputFields control={form.control} savedOutput={output} />
    </FormScreen>
  );
}
