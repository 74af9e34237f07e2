import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateSalesOrderMutation } from "@/api";
import { FormScreen, PermissionGate, useAppForm } from "@/components";
import { toPickedMaterial, useItemCodeLookup } from "@/features/stock";
import { useMaterial } from "@/offline";
import { OrderFields, orderSchema } from "./OrderFields";

export function NewOrderScreen() {
  const { t } = useTranslation("salesOrders");
  return (
    <PermissionGate operationId="createSalesOrder" title={t("new")}>
      <NewOrderForm />
    </PermissionGate>
  );
}

function NewOrderForm() {
  const { t } = useTranslation("salesOrders");
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  const material = useMaterial(materialId);
  const [createOrder] = useCreateSalesOrderMutation();
  const getItemCode = useItemCodeLookup();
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
    save: async (values, { id }) =>
      createOrder({
        salesOrderInput: { ...values, itemCode: await getItemCode(values.itemCode), id },
      }).unwrap(),
    onSaved: ({ id }) => router.replace(`/orders/${id}`),
  });
  return (
    <FormScreen title={t("new")} form={form} submitLabel={t("create")}>
      <OrderFields control={form.control} />
    </FormScreen>
  );
}
