import { useTranslation } from "react-i18next";
import { useUpdateMaterialMutation, type Material } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { MaterialFields } from "./MaterialFields";
import { materialSchema, toMaterialValues } from "./materialSchema";

export function EditMaterialScreen() {
  const { t } = useTranslation("stock");
  return (
    <ResourceGate operationId="getMaterial" requiredAction="edit" title={t("material.edit")}>
      {(material) => <EditMaterialForm material={material} />}
    </ResourceGate>
  );
}

function EditMaterialForm({ material }: { material: Material }) {
  const { t } = useTranslation(["stock", "common"]);
  const [updateMaterial] = useUpdateMaterialMutation();
  const form = useAppForm({
    schema: materialSchema,
    defaultValues: toMaterialValues(material),
    version: material.version,
    save: ({ openingStock, ...values }, { version }) =>
      updateMaterial({ id: material.id, materialPatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });
  return (
    <FormScreen
      title={t("material.edit")}
      subtitle={material.code}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <MaterialFields control={form.control} />
    </FormScreen>
  );
}
