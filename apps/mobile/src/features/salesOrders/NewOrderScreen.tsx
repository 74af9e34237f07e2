import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateSalesOrderMutation } from "@/api";
import { FormScreen, useAppForm } from "@/components";
import { toPickedMaterial, useMaterial } from "@/features/stock";
import { OrderFields, orderSchema } from "./OrderFields";
import { useOrderBody } from "./useOrderBody";

export function NewOrderScreen() {
  const { t } = useTranslation("salesOrders");
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  const material = useMaterial(materialId);
  const [createOrder] = useCreateSalesOrderMutation();
  const buildBody = useOrderBody();
  const form = useAppForm({
    schema: orderSchema,
    defaultValues: {
      number: "",
      customer: "",
      itemCode: material ? toPickedMaterial(material) : null,
      quantity: "",
      dueDate: null,
    },
    draftKey: `newOrder/${materialId ?? ""}`,
    save: (values, { id }) =>
      createOrder({ salesOrderInput: { ...buildBody(values), id } }).unwrap(),
    onSaved: ({ id }) => router.replace(`/orders/${id}`),
  });
  return (
    <FormScreen title={t("new")} form={form} submitLabel={t("create")}>
      <OrderFields control={form.control} />
    </FormScreen>
  );
}
