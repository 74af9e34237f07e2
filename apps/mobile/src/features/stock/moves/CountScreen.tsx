import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWatch, type Control } from "react-hook-form";
import { z } from "zod";
import { useCreateStockCountMutation, zLongText, zStockCountInput } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  NumberField,
  PermissionGate,
  QueryGate,
  Text,
  TextField,
  useAppForm,
  useFeedback,
  zNumberText,
} from "@/components";
import type { CatalogueMaterial } from "@/offline";
import { formatStockChange } from "../formatStockChange";
import { MaterialSummary } from "../MaterialSummary";
import { useMaterialQuery } from "../useMaterialQuery";
import { useWaitingQuantity } from "../useWaitingQuantity";

const schema = z.object({
  countedQuantity: zNumberText.pipe(zStockCountInput.shape.countedQuantity),
  comment: zLongText,
});

export function CountScreen() {
  const { t } = useTranslation("stock");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMaterialQuery(id);
  return (
    <PermissionGate operationId="createStockCount" title={t("count.title")}>
      <QueryGate query={query} title={t("count.title")}>
        {(material) => <CountForm material={material} />}
      </QueryGate>
    </PermissionGate>
  );
}

function CountForm({ material }: { material: CatalogueMaterial }) {
  const { t } = useTranslation("stock");
  const { showToast } = useFeedback();
  const [createStockCount] = useCreateStockCountMutation();
  const hasWaitingMoves = useWaitingQuantity(material.id) !== undefined;
  const form = useAppForm({
    schema,
    defaultValues: { countedQuantity: "", comment: "" },
    // The stock is a count's version: a move since the form opened makes the server ask again.
    version: material.onHand,
    save: (values, { id, version }) =>
      createStockCount({
        id: material.id,
        stockCountInput: { ...values, id, onHand: version },
      }).unwrap(),
    onSaved() {
      showToast(t("count.done"));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t("count.title")}
      form={form}
      submitLabel={t("count.submit")}
      disabledReason={hasWaitingMoves && t("count.waiting")}
    >
      <FieldGroup>
        <MaterialSummary material={material} />
        <NumberField
          control={form.control}
          name="countedQuantity"
          label={t("count.counted")}
          unit={material.unit}
          below={<CountDifference control={form.control} material={material} />}
          isInteger
          isLarge
          autoFocus
        />
        <TextField control={form.control} name="comment" label={t("booking.comment")} isOptional />
      </FieldGroup>
    </FormScreen>
  );
}

type CountDifferenceProps = {
  control: Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;
  material: CatalogueMaterial;
};

function CountDifference({ control, material }: CountDifferenceProps) {
  const { t } = useTranslation("stock");
  const text = useWatch({ control, name: "countedQuantity" });
  const countedQuantity = schema.shape.countedQuantity.safeParse(text).data;
  if (countedQuantity === undefined) return null;
  const difference = countedQuantity - material.onHand;
  return (
    <Text variant="caption" weight="medium" color={difference === 0 ? "success" : "warning"}>
      {difference === 0
        ? t("count.noDifference")
        : t("count.difference", { quantity: formatStockChange(difference, material.unit) })}
    </Text>
  );
}
