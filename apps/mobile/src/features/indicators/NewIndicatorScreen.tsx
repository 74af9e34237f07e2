import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateIndicatorMutation } from "@/api";
import { FormScreen, useAppForm } from "@/components";
import { toPickedDepartment } from "@/features/directory";
import { useCurrentUser } from "@/session";
import { IndicatorFields, indicatorSchema } from "./IndicatorFields";

export function NewIndicatorScreen() {
  const { t } = useTranslation("indicators");
  const user = useCurrentUser();
  const [createIndicator] = useCreateIndicatorMutation();
  const form = useAppForm({
    schema: indicatorSchema,
    defaultValues: {
      name: "",
      departmentId: toPickedDepartment(user),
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
