import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateMaterialMutation } from "@/api";
import { FormScreen, goBack, PermissionGate, useAppForm } from "@/components";
import { MaterialFields } from "./MaterialFields";
import { materialSchema, toMaterialValues } from "./materialSchema";

export function NewMaterialScreen() {
  const { t } = useTranslation("stock");
  return (
    <PermissionGate operationId="createMaterial" title={t("material.new")}>
      <NewMaterialForm />
    </PermissionGate>
  );
}

/** With the parameter code, the form is prefilled and returns to the scanner that read the code. */
function NewMaterialForm() {
  const { t } = useTranslation("stock");
  const { code } = useLocalSearchParams<{ code?: string }>();
  const [createMaterial] = useCreateMaterialMutation();
  const form = useAppForm({
    schema: materialSchema,
    defaultValues: toMaterialValues({ code }),
    draftKey: code ? undefined : "newMaterial",
    save: (values, { id }) => createMaterial({ materialInput: { ...values, id } }).unwrap(),
    onSaved: ({ id }) => (code ? goBack() : router.replace(`/materials/${id}`)),
  });
  return (
    <FormScreen title={t("material.new")} form={form} submitLabel={t("material.create")}>
      <MaterialFields control={form.control} isNew />
    </FormScreen>
  );
}
