import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDeletePlanLineMutation, useUpdatePlanLineMutation, type PlanLine } from "@/api";
import {
  FieldGroup,
  FigureCard,
  FormScreen,
  goBack,
  ResourceGate,
  useAppForm,
  useDeleteAction,
} from "@/components";
import {
  formatPeriod,
  formatPeriodName,
  formatQuantity,
  joinDetails,
  toNumberText,
} from "@/formatting";
import { PlanLineFields, planLineSchema } from "./PlanLineFields";
import { usePlanTypeParam } from "./planTypes";

/** The parameter quantity prefills the form in place of the saved quantity. */
export function EditPlanLineScreen() {
  const { t } = useTranslation("manufacturing");
  const type = usePlanTypeParam();
  return (
    <ResourceGate operationId="getPlanLine" requiredAction="edit" title={t(`plans.${type}.edit`)}>
      {(line) => <PlanLineForm line={line} />}
    </ResourceGate>
  );
}

function PlanLineForm({ line }: { line: PlanLine }) {
  const { t } = useTranslation(["manufacturing", "common"]);
  const { id, type, unit, forecastPeriodKey, forecastQuantity } = line;
  const params = useLocalSearchParams<{ quantity?: string }>();
  const [updatePlanLine] = useUpdatePlanLineMutation();
  const [deletePlanLine] = useDeletePlanLineMutation();
  const form = useAppForm({
    schema: planLineSchema,
    defaultValues: {
      itemCode: { id: line.materialId, label: line.itemName },
      periodKey: line.periodKey,
      quantity: params.quantity ?? toNumberText(line.quantity),
      completedQuantity: toNumberText(line.completedQuantity || undefined),
    },
    version: line.version,
    save: ({ periodKey, quantity, completedQuantity = 0 }, { version }) =>
      updatePlanLine({
        id,
        planLinePatch: { version, periodKey, quantity, completedQuantity },
      }).unwrap(),
    onSaved: goBack,
  });

  const deleteAction = useDeleteAction({
    label: t("lines.delete"),
    question: t("lines.deleteQuestion"),
    message: t("lines.deleteMessage", {
      item: line.itemName,
      period: formatPeriod(line.periodKey),
    }),
    successMessage: t("lines.deleted"),
    deleteResource: () => deletePlanLine({ id }).unwrap(),
    form,
  });

  return (
    <FormScreen
      title={t(`plans.${type}.edit`)}
      subtitle={joinDetails(line.itemCode, line.itemName)}
      menu={[line.allowedActions.includes("delete") && deleteAction]}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      {forecastPeriodKey && (
        <FigureCard
          figures={[
            {
              label: t("lines.forecastOf", { month: formatPeriodName(forecastPeriodKey) }),
              value:
                forecastQuantity === undefined
                  ? t("mrp.none")
                  : formatQuantity(forecastQuantity, unit),
            },
            {
              label: t("lines.openOrders", { week: formatPeriodName(line.periodKey) }),
              value: formatQuantity(line.openOrderQuantity ?? 0, unit),
            },
          ]}
        />
      )}
      <FieldGroup>
        <PlanLineFields
          control={form.control}
          type={type}
          unit={unit}
          savedPeriodKey={line.periodKey}
          quantityAside={
            params.quantity &&
            t("lines.savedQuantity", { quantity: formatQuantity(line.quantity, unit) })
          }
        />
      </FieldGroup>
    </FormScreen>
  );
}
