import { useTranslation } from "react-i18next";
import { useWatch, type Control } from "react-hook-form";
import { z } from "zod";
import { zSalesOrderInput, zSalesOrderQuantity } from "@/api";
import {
  DateField,
  FieldGroup,
  NumberField,
  TextField,
  zNumberText,
  zRequiredDate,
  zRequiredPick,
} from "@/components";
import { MaterialField } from "@/features/stock";
import { useMaterial } from "@/offline";

/** itemCode holds the picked material, so that the server's refusal of the item finds its field. */
export const orderSchema = zSalesOrderInput.pick({ number: true, customer: true }).extend({
  itemCode: zRequiredPick,
  quantity: zNumberText.pipe(zSalesOrderQuantity),
  dueDate: zRequiredDate,
});

type OrderFieldsProps = {
  control: Control<z.input<typeof orderSchema>, unknown, z.output<typeof orderSchema>>;
};

export function OrderFields({ control }: OrderFieldsProps) {
  const { t } = useTranslation("salesOrders");
  const material = useMaterial(useWatch({ control, name: "itemCode" })?.id);
  return (
    <>
      <FieldGroup>
        <TextField
          control={control}
          name="number"
          label={t("number")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField control={control} name="customer" label={t("customer")} autoCapitalize="words" />
      </FieldGroup>
      <FieldGroup>
        <MaterialField control={control} name="itemCode" label={t("item")} />
        <NumberField
          control={control}
          name="quantity"
          label={t("quantity")}
          unit={material?.unit}
        />
        <DateField control={control} name="dueDate" label={t("dueDate")} />
      </FieldGroup>
    </>
  );
}
