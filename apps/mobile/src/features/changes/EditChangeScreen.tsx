import { useTranslation } from "react-i18next";
import { useUpdateChangeMutation, type Change } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { changeSchema, toChangeValues } from "./changeForm";
import { ChangeFields } from "./ChangeFields";

export function EditChangeScreen() {
  const { t } = useTranslation("changes");
  return (
    <ResourceGate operationId="getChange" title={t("edit")}>
      {(change) => <ChangeForm change={change} />}
    </ResourceGate>
  );
}

function ChangeForm({ change }: { change: Change }) {
  const { t } = useTranslation(["changes", "common"]);
  const [updateChange] = useUpdateChangeMutation();
  const form = useAppForm({
    schema: changeSchema,
    defaultValues: toChangeValues(change),
    version: change.version,
    save: (values, { version }) =>
      updateChange({ id: change.id, changePatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("edit")}
      subtitle={change.title}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <ChangeFields control={form.control} />
    </FormScreen>
  );
}
