import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery, useUpdateMaterialMutation, type Material } from "@/api";
import { FormScreen, goBack, QueryGate, useAppForm } from "@/components";
import { MaterialFields } from "./MaterialFields";
import { materialSchema, toMaterialValues } from "./materialSchema";

export function EditMaterialScreen() {
  const { t } = useTranslation("stock");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getMaterial", { id });
  return (
    <QueryGate query={query} title={t("material.edit")}>
      {(material) => <EditMaterialForm material={material} />}
    </QueryGate>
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
