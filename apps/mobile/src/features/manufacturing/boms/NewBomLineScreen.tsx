import { router, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCreateBomLineMutation, zBomLineQuantity } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  NumberField,
  PermissionGate,
  useAddAnother,
  useAppForm,
  useFeedback,
  zNumberText,
  zRequiredPick,
} from "@/components";
import { MaterialField, toPickedMaterial, useItemCodeLookup } from "@/features/stock";
import { useMaterial } from "@/offline";

const schema = z.object({
  parentItemCode: zRequiredPick,
  childItemCode: zRequiredPick,
  qtyPer: zNumberText.pipe(zBomLineQuantity),
});

export function NewBomLineScreen() {
  const { t } = useTranslation("manufacturing");
  return (
    <PermissionGate operationId="createBomLine" title={t("boms.add")}>
      <NewBomLineForm />
    </PermissionGate>
  );
}

function NewBomLineForm() {
  const { t } = useTranslation("manufacturing");
  const { parentMaterialId } = useLocalSearchParams<{ parentMaterialId?: string }>();
  const parent = useMaterial(parentMaterialId);
  const { showToast } = useFeedback();
  const getItemCode = useItemCodeLookup();
  const [createBomLine] = useCreateBomLineMutation();
  const addAnother = useAddAnother();
  const form = useAppForm({
    schema,
    defaultValues: {
      parentItemCode: parent ? toPickedMaterial(parent) : null,
      childItemCode: null,
      qtyPer: "1",
    },
    draftKey: `newBomLine.${parentMaterialId ?? ""}`,
    async save(values, { id }) {
      const [parentItemCode, childItemCode] = await Promise.all([
        getItemCode(values.parentItemCode),
        getItemCode(values.childItemCode),
      ]);
      const bomLineInput = { id, parentItemCode, childItemCode, qtyPer: values.qtyPer };
      return createBomLine({ bomLineInput }).unwrap();
    },
    onSaved(line): void {
      showToast(t("boms.added"));
      if (addAnother.getIsRequested()) {
        return form.startOver({ ...form.getValues(), childItemCode: null, qtyPer: "1" });
      }
      if (line.parentMaterialId === parentMaterialId) goBack();
      else router.replace(`/boms/${line.parentMaterialId}`);
    },
  });
  const child = useMaterial(useWatch({ control: form.control, name: "childItemCode" })?.id);

  return (
    <FormScreen
      title={t(parentMaterialId ? "boms.add" : "boms.new")}
      {...addAnother.getScreenProps(form)}
      submitLabel={t("boms.add")}
    >
      <FieldGroup>
        <MaterialField control={form.control} name="parentItemCode" label={t("boms.parent")} />
        <MaterialField control={form.control} name="childItemCode" label={t("boms.component")} />
        <NumberField
          control={form.control}
          name="qtyPer"
          label={t("boms.qtyPer")}
          hint={t("boms.qtyPerHint")}
          unit={child?.unit}
          selectTextOnFocus
        />
      </FieldGroup>
    </FormScreen>
  );
}
