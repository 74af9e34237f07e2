import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { zSalesOrderStatus, type Query, type SalesOrder } from "@/api";
import { FigureCard, ResourceGate, ScrollScreen, WorkflowSteps } from "@/components";
import { History } from "@/features/history";
import { formatQuantity, useDates } from "@/formatting";
import { OrderStock } from "./OrderStock";
import { TransitionBar } from "./TransitionBar";

export function OrderScreen() {
  const { t } = useTranslation("salesOrders");
  return (
    <ResourceGate operationId="getSalesOrder" title={t("order")}>
      {(order, query) => <OrderDetail order={order} query={query} />}
    </ResourceGate>
  );
}

function OrderDetail({ order, query }: { order: SalesOrder; query: Query<SalesOrder> }) {
  const { t } = useTranslation("salesOrders");
  const dates = useDates();
  const { id, number, customer, quantity, dueDate, status, allowedActions } = order;
  const nextAction = allowedActions.find((action) => action !== "edit");
  const steps = zSalesOrderStatus.options.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));

  return (
    <ScrollScreen
      title={number}
      subtitle={customer}
      query={query}
      headerContent={<WorkflowSteps steps={steps} current={status} />}
      menu={[
        allowedActions.includes("edit") && {
          label: t("edit"),
          icon: Pencil,
          onPress: () => router.push(`/orders/${id}/edit`),
        },
      ]}
      footer={nextAction && <TransitionBar order={order} actionName={nextAction} />}
    >
      <FigureCard
        className="mt-3"
        figures={[
          { label: t("ordered"), value: formatQuantity(quantity, order.unit) },
          order.isOverdue
            ? {
                label: dates.formatDueDate(dueDate),
                value: dates.formatDate(dueDate),
                color: "danger",
              }
            : { label: t("dueDate"), value: dates.formatRelativeDate(dueDate) },
        ]}
      />
      <OrderStock order={order} />
      <History refType="sales_order" refId={id} />
    </ScrollScreen>
  );
}
