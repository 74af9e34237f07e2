import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateMaterialMutation } from "@/api";
import { FormScreen, useAppForm } from "@/components";
import { MaterialFields } from "./MaterialFields";
import { materialSchema, toMaterialValues } from "./materialSchema";

export function NewMaterialScreen() {
  const { t } = useTranslation("stock");
  const [createMaterial] = useCreateMaterialMutation();
  const form = useAppForm({
    schema: materialSchema,
    defaultValues: toMaterialValues({}),
    draftKey: "newMaterial",
    save: (values, { id }) => createMaterial({ materialInput: { ...values, id } }).unwrap(),
    onSaved: ({ id }) => router.replace(`/materials/${id}`),
  });
  return (
    <FormScreen title={t("material.new")} form={form} submitLabel={t("material.create")}>
      <MaterialFields control={form.control} isNew />
    </FormScreen>
  );
}
