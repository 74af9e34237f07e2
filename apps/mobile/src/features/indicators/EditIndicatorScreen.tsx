import { useTranslation } from "react-i18next";
import { useUpdateIndicatorMutation, type Indicator } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedDepartment } from "@/features/directory";
import { toNumberText } from "@/formatting";
import { IndicatorFields, indicatorSchema } from "./IndicatorFields";

export function EditIndicatorScreen() {
  const { t } = useTranslation("indicators");
  return (
    <ResourceGate operationId="getIndicator" requiredAction="edit" title={t("edit")}>
      {(indicator) => <IndicatorForm indicator={indicator} />}
    </ResourceGate>
  );
}

function IndicatorForm({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation(["indicators", "common"]);
  const { id, name, unit, direction, period } = indicator;
  const [updateIndicator] = useUpdateIndicatorMutation();
  const form = useAppForm({
    schema: indicatorSchema,
    defaultValues: {
      name,
      departmentId: toPickedDepartment(indicator),
      unit,
      target: toNumberText(indicator.target),
      direction,
      period,
    },
    version: indicator.version,
    save: (values, { version }) =>
      updateIndicator({ id, indicatorPatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen title={t("edit")} subtitle={name} form={form} submitLabel={t("common:saveChanges")}>
      <IndicatorFields control={form.control} hasActuals={indicator.latest !== undefined} />
    </FormScreen>
  );
}
