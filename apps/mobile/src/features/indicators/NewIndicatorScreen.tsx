import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateIndicatorMutation } from "@/api";
import { FormScreen, PermissionGate, useAppForm } from "@/components";
import { useDefaultDepartment } from "@/features/directory";
import { IndicatorFields, indicatorSchema } from "./IndicatorFields";

export function NewIndicatorScreen() {
  const { t } = useTranslation("indicators");
  return (
    <PermissionGate operationId="createIndicator" title={t("new")}>
      <NewIndicatorForm />
    </PermissionGate>
  );
}

function NewIndicatorForm() {
  const { t } = useTranslation("indicators");
  const defaultDepartment = useDefaultDepartment();
  const [createIndicator] = useCreateIndicatorMutation();
  const form = useAppForm({
    schema: indicatorSchema,
    defaultValues: {
      name: "",
      departmentId: defaultDepartment,
      unit: "",
      target: "",
      direction: "higher",
      period: "month",
    },
    draftKey: "newIndicator",
    save: (values, { id }) => createIndicator({ indicatorInput: { ...values, id } }).unwrap(),
    onSaved: ({ id }) => router.replace(`/indicators/${id}`),
  });

  return (
    <FormScreen title={t("new")} form={form} submitLabel={t("create")}>
      <IndicatorFields control={form.control} />
    </FormScreen>
  );
}
