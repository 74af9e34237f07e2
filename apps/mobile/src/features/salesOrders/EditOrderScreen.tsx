import { useTranslation } from "react-i18next";
import { useUpdateSalesOrderMutation, type SalesOrder } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedMaterial, useItemCodeLookup } from "@/features/stock";
import { toNumberText } from "@/formatting";
import { OrderFields, orderSchema } from "./OrderFields";

export function EditOrderScreen() {
  const { t } = useTranslation("salesOrders");
  return (
    <ResourceGate operationId="getSalesOrder" requiredAction="edit" title={t("edit")}>
      {(order) => <EditOrderForm order={order} />}
    </ResourceGate>
  );
}

function EditOrderForm({ order }: { order: SalesOrder }) {
  const { t } = useTranslation(["salesOrders", "common"]);
  const { id, number, customer, itemCode, dueDate } = order;
  const [updateOrder] = useUpdateSalesOrderMutation();
  const getItemCode = useItemCodeLookup();
  const form = useAppForm({
    schema: orderSchema,
    defaultValues: {
      number,
      customer,
      itemCode: toPickedMaterial({ id: order.materialId, code: itemCode, name: order.itemName }),
      quantity: toNumberText(order.quantity),
      dueDate,
    },
    version: order.version,
    save: async (values, { version }) =>
      updateOrder({
        id,
        salesOrderPatch: { ...values, itemCode: await getItemCode(values.itemCode), version },
      }).unwrap(),
    onSaved: goBack,
  });
  return (
    <FormScreen
      title={t("edit")}
      subtitle={number}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <OrderFields control={form.control} />
    </FormScreen>
  );
}
