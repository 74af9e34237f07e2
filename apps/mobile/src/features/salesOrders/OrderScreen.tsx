import Big from "big.js";
import { router, useLocalSearchParams } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Package from "lucide-react-native/icons/package";
import Pencil from "lucide-react-native/icons/pencil";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import {
  useApiQuery,
  useTransitionSalesOrderMutation,
  zSalesOrderStatus,
  type SalesOrder,
} from "@/api";
import {
  ActionBar,
  Chip,
  FigureCard,
  IconTile,
  QueryGate,
  Row,
  ScrollScreen,
  Section,
  useAction,
  ValueRow,
  WorkflowSteps,
} from "@/components";
import { History } from "@/features/history";
import { useMaterial } from "@/features/stock";
import { formatQuantity, joinDetails, useDates } from "@/formatting";

const transitions = {
  ship: { state: "shipped", icon: Truck },
  close: { state: "closed", icon: Check },
} as const;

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

function TransitionBar({
  order,
  actionName,
}: {
  order: SalesOrder;
  actionName: keyof typeof transitions;
}) {
  const { t } = useTranslation("salesOrders");
  const [transitionOrder] = useTransitionSalesOrderMutation();
  const action = useAction();
  const { id, number, version } = order;
  const { state, icon } = transitions[actionName];
  const label = t(`${actionName}.label`);

  const confirmTransition = () =>
    action.run(() => transitionOrder({ id, salesOrderTransition: { state, version } }).unwrap(), {
      confirmation: {
        title: t(`${actionName}.question`, { number }),
        message: t(`${actionName}.message`),
        confirmLabel: label,
      },
      successMessage: t(`${actionName}.done`),
    });

  return (
    <ActionBar primary={{ label, icon, isLoading: action.isRunning, onPress: confirmTransition }} />
  );
}
