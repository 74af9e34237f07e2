import { router } from "expo-router";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import type { SalesOrder } from "@/api";
import { IconTile, Row } from "@/components";
import { QuantityColumn } from "@/features/stock";
import { formatQuantity, joinDetails, useDates } from "@/formatting";

const statusTones = { open: "info", shipped: "success", closed: "neutral" } as const;

export function OrderRow({ order }: { order: SalesOrder }) {
  const { t } = useTranslation("salesOrders");
  const dates = useDates();
  const { id, status, dueDate, isOverdue } = order;
  return (
    <Row
      leading={<IconTile icon={Truck} tone={isOverdue ? "danger" : statusTones[status]} />}
      title={order.customer}
      subtitle={joinDetails(order.number, order.itemName)}
      trailing={
        <QuantityColumn
          quantity={formatQuantity(order.quantity, order.unit)}
          caption={status === "open" ? dates.formatDueDate(dueDate) : t(`statuses.${status}`)}
          captionColor={isOverdue ? "danger" : undefined}
        />
      }
      onPress={() => router.push(`/orders/${id}`)}
    />
  );
}
