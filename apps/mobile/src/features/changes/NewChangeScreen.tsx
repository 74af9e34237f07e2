import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateChangeMutation } from "@/api";
import { FormScreen, useAppForm } from "@/components";
import { useDefaultDepartment } from "@/features/directory";
import { ChangeFields } from "./ChangeFields";
import { changeSchema } from "./changeForm";

export function NewChangeScreen() {
  const { t } = useTranslation("changes");
  const { productRef = "" } = useLocalSearchParams<{ productRef?: string }>();
  const defaultDepartment = useDefaultDepartment();
  const [createChange] = useCreateChangeMutation();
  const form = useAppForm({
    schema: changeSchema,
    defaultValues: {
      title: "",
      type: null,
      productRef,
      element: "",
      description: "",
      departmentId: defaultDepartment,
      effectiveDate: null,
      firstLot: "",
      productStatus: "",
      checklistTitles: [],
    },
    draftKey: `newChange/${productRef}`,
    save: (values, { id }) =>
      createChange({
        changeInput: { ...values, id, effectiveDate: values.effectiveDate ?? undefined },
      }).unwrap(),
    onSaved: ({ id }) => router.replace(`/changes/${id}`),
  });

  return (
    <FormScreen title={t("new")} form={form} submitLabel={t("create")}>
      <ChangeFields control={form.control} />
    </FormScreen>
  );
}
