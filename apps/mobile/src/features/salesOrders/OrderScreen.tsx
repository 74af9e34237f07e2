import Big from "big.js";
import { router } from "expo-router";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import Package from "lucide-react-native/icons/package";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { zSalesOrderStatus, type Query, type SalesOrder } from "@/api";
import {
  Callout,
  Chip,
  FigureCard,
  IconTile,
  ResourceGate,
  Row,
  ScrollScreen,
  Section,
  WorkflowSteps,
} from "@/components";
import { History } from "@/features/history";
import { formatQuantity, joinDetails, toNumberText, useDates } from "@/formatting";
import { useMaterial } from "@/offline";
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
  const { id, number, customer, materialId, quantity, dueDate, status, allowedActions } = order;
  const nextAction = allowedActions.find((action) => action !== "edit");
  const steps = zSalesOrderStatus.options.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));

  const openBooking = () =>
    router.push({
      pathname: `/materials/${materialId}/book`,
      params: { direction: "out", quantity: toNumberText(quantity), comment: number },
    });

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
      <Section title={t("item")}>
        <ItemRow order={order} />
        {status !== "closed" && (
          <Callout
            className="mt-2"
            icon={ArrowUpFromLine}
            label={t("bookOut")}
            onPress={openBooking}
          />
        )}
      </Section>
      <History refType="sales_order" refId={id} />
    </ScrollScreen>
  );
}

function ItemRow({ order }: { order: SalesOrder }) {
  const { t } = useTranslation("salesOrders");
  const { materialId, quantity, unit, status } = order;
  const material = useMaterial(materialId);
  const shortage =
    material && status === "open" ? new Big(quantity).minus(material.onHand).toNumber() : 0;
  return (
    <Row
      leading={<IconTile icon={Package} />}
      title={order.itemName}
      subtitle={joinDetails(
        order.itemCode,
        material && t("onHand", { quantity: formatQuantity(material.onHand, unit) }),
      )}
      trailing={
        shortage > 0 && (
          <Chip tone="danger" label={t("shortage", { quantity: formatQuantity(shortage, unit) })} />
        )
      }
      hasChevron
      onPress={() => router.push(`/materials/${materialId}`)}
    />
  );
}
