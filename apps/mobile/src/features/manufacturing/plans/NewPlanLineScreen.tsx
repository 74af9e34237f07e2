import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreatePlanLineMutation } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  PermissionGate,
  useAddAnother,
  useAppForm,
  useFeedback,
} from "@/components";
import { MaterialField, toPickedMaterial, useItemCodeLookup } from "@/features/stock";
import { addPeriods, getPeriodKey, useDates } from "@/formatting";
import { useMaterial } from "@/offline";
import { PlanLineFields, planLineSchema } from "./PlanLineFields";
import { planTypes, usePlanTypeParam } from "./planTypes";

export function NewPlanLineScreen() {
  const { t } = useTranslation("manufacturing");
  const type = usePlanTypeParam();
  return (
    <PermissionGate operationId="createPlanLine" title={t(`plans.${type}.new`)}>
      <NewPlanLineForm />
    </PermissionGate>
  );
}

/** The parameters materialId, periodKey and quantity prefill the form. */
function NewPlanLineForm() {
  const { t } = useTranslation("manufacturing");
  const type = usePlanTypeParam();
  const params = useLocalSearchParams<{
    materialId?: string;
    periodKey?: string;
    quantity?: string;
  }>();
  const { today } = useDates();
  const { showToast } = useFeedback();
  const prefilledMaterial = useMaterial(params.materialId);
  const getItemCode = useItemCodeLookup();
  const [createPlanLine] = useCreatePlanLineMutation();
  const addAnother = useAddAnother();
  const form = useAppForm({
    schema: planLineSchema,
    defaultValues: {
      itemCode: prefilledMaterial ? toPickedMaterial(prefilledMaterial) : null,
      periodKey: params.periodKey ?? getPeriodKey(planTypes[type].periodKind, today),
      quantity: params.quantity ?? "",
      completedQuantity: "",
    },
    draftKey: params.materialId ? undefined : `newPlanLine.${type}`,
    save: async (values, { id }) =>
      createPlanLine({
        planLineInput: { ...values, id, type, itemCode: await getItemCode(values.itemCode) },
      }).unwrap(),
    onSaved({ periodKey }): void {
      showToast(t("lines.created"));
      if (!addAnother.getIsRequested()) return goBack();
      form.startOver({
        ...form.getValues(),
        periodKey: addPeriods(periodKey, 1),
        quantity: "",
        completedQuantity: "",
      });
    },
  });
  const material = useMaterial(useWatch({ control: form.control, name: "itemCode" })?.id);

  return (
    <FormScreen
      title={t(`plans.${type}.new`)}
      subtitle={t(`plans.${type}.title`)}
      {...(prefilledMaterial ? { form } : addAnother.getScreenProps(form))}
      submitLabel={t("lines.create")}
    >
      <FieldGroup>
        <MaterialField control={form.control} name="itemCode" label={t("item")} />
        <PlanLineFields control={form.control} type={type} unit={material?.unit} />
      </FieldGroup>
    </FormScreen>
  );
}
