import { router, useLocalSearchParams } from "expo-router";
import Truck from "lucide-react-native/icons/truck";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, zSalesOrderStatus, type SalesOrderStatus } from "@/api";
import { ListScreen, Pills, useSearch } from "@/components";
import { useExportAction, useImportAction } from "@/features/spreadsheets";
import { useMaterial } from "@/offline";
import { useIsAllowed } from "@/session";
import { OrderRow } from "./OrderRow";

export function OrderListScreen() {
  const { t } = useTranslation(["salesOrders", "common"]);
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  const search = useSearch();
  const [status, setStatus] = useState<SalesOrderStatus | undefined>("open");
  const filters = { materialId, status, query: search.query };
  const orders = usePagedList("listSalesOrders", filters);
  const material = useMaterial(materialId);
  const canCreate = useIsAllowed("createSalesOrder");
  const menu = [useImportAction("sales-orders"), useExportAction("sales-orders", filters)];
  const statusOptions = [
    ...zSalesOrderStatus.options.map((value) => ({ value, label: t(`statuses.${value}`) })),
    { value: undefined, label: t("common:all") },
  ];

  return (
    <ListScreen
      title={t("title")}
      subtitle={material?.name ?? t("common:tabs.do")}
      query={orders}
      search={search}
      menu={menu}
      toolbar={<Pills options={statusOptions} value={status} onChange={setStatus} />}
      create={
        canCreate && {
          label: t("new"),
          onPress: () =>
            router.push({ pathname: "/orders/new", params: materialId ? { materialId } : {} }),
        }
      }
      empty={{ icon: Truck, ...t(`empty.${status ?? "all"}`, { returnObjects: true }) }}
      renderItem={(order) => <OrderRow order={order} />}
    />
  );
}
