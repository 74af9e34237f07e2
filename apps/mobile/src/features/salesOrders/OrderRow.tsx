import { router } from "expo-router";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SalesOrder } from "@/api";
import { Chip, IconTile, Row, Text } from "@/components";
import { formatQuantity, joinDetails, useDates } from "@/formatting";

const statusTones = { shipped: "success", closed: "neutral" } as const;

export function OrderRow({ order }: { order: SalesOrder }) {
  const { t } = useTranslation("salesOrders");
  const dates = useDates();
  const { id, status, dueDate, isOverdue } = order;
  return (
    <Row
      leading={<IconTile icon={Truck} tone={isOverdue ? "danger" : "info"} />}
      title={order.customer}
      subtitle={joinDetails(order.number, order.itemName)}
      trailing={
        <View className="shrink items-end gap-0.5">
          <Text weight="semibold" numberOfLines={1}>
            {formatQuantity(order.quantity, order.unit)}
          </Text>
          {status === "open" ? (
            <Text variant="caption" color={isOverdue ? "danger" : "secondary"}>
              {dates.formatDueDate(dueDate)}
            </Text>
          ) : (
            <Chip tone={statusTones[status]} label={t(`statuses.${status}`)} />
          )}
        </View>
      }
      onPress={() => router.push(`/orders/${id}`)}
    />
  );
}
