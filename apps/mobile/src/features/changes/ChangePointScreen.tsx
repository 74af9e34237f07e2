import { useTranslation } from "react-i18next";
import { useUpdateChangeMutation, type Change } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { changePointSchema, toChangePointValues } from "./changeForm";
import { ChangePointFields } from "./ChangePointFields";

export function ChangePointScreen() {
  const { t } = useTranslation("changes");
  return (
    <ResourceGate operationId="getChange" title={t("changePoint.title")}>
      {(change) => <ChangePointForm change={change} />}
    </ResourceGate>
  );
}

function ChangePointForm({ change }: { change: Change }) {
  const { t } = useTranslation(["changes", "common"]);
  const [updateChange] = useUpdateChangeMutation();
  const form = useAppForm({
    schema: changePointSchema,
    defaultValues: toChangePointValues(change),
    version: change.version,
    save: (values, { version }) =>
      updateChange({ id: change.id, changePatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("changePoint.title")}
      subtitle={change.title}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <ChangePointFields control={form.control} />
    </FormScreen>
  );
}
