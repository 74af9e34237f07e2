import Big from "big.js";
import { router, useLocalSearchParams } from "expo-router";
import Package from "lucide-react-native/icons/package";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { useApiQuery, zSalesOrderStatus, type SalesOrder } from "@/api";
import {
  Chip,
  FigureCard,
  IconTile,
  QueryGate,
  Row,
  ScrollScreen,
  Section,
  ValueRow,
  WorkflowSteps,
} from "@/components";
import { History } from "@/features/history";
import { formatQuantity, joinDetails, useDates } from "@/formatting";
import { useMaterial } from "@/offline";
import { TransitionBar } from "./TransitionBar";

export function OrderScreen() {
  const { t } = useTranslation("salesOrders");
  const dates = useDates();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getSalesOrder", { id });
  const steps = zSalesOrderStatus.options.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));

  return (
    <QueryGate query={query} title={t("order")}>
      {(order) => {
        const nextAction = order.allowedActions.find((action) => action !== "edit");
        return (
          <ScrollScreen
            title={order.number}
            subtitle={order.customer}
            query={query}
            headerContent={<WorkflowSteps steps={steps} current={order.status} />}
            menu={[
              order.allowedActions.includes("edit") && {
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
                { label: t("ordered"), value: formatQuantity(order.quantity, order.unit) },
                order.isOverdue
                  ? {
                      label: dates.formatDueDate(order.dueDate),
                      value: dates.formatDate(order.dueDate),
                      color: "danger",
                    }
                  : { label: t("dueDate"), value: dates.formatRelativeDate(order.dueDate) },
              ]}
            />
            <Section title={t("item")}>
              <ItemRow order={order} />
            </Section>
            <Section title={t("details")}>
              <ValueRow label={t("number")} value={order.number} />
              <ValueRow label={t("customer")} value={order.customer} />
            </Section>
            <History refType="sales_order" refId={id} />
          </ScrollScreen>
        );
      }}
    </QueryGate>
  );
}

function ItemRow({ order }: { order: SalesOrder }) {
  const { t } = useTranslation("salesOrders");
  const { materialId, quantity, unit, status } = order;
  const material = useMaterial(materialId);
  const shortage =
    material && status === "open" && new Big(quantity).minus(material.onHand).toNumber();
  return (
    <Row
      leading={<IconTile icon={Package} />}
      title={order.itemName}
      subtitle={joinDetails(
        order.itemCode,
        material && t("onHand", { quantity: formatQuantity(material.onHand, unit) }),
      )}
      trailing={
        shortage && shortage > 0 ? (
          <Chip tone="danger" label={t("shortage", { quantity: formatQuantity(shortage, unit) })} />
        ) : null
      }
      hasChevron
      onPress={() => router.push(`/materials/${materialId}`)}
    />
  );
}
