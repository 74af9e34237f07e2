import Big from "big.js";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { skipToken, useApiQuery, type MrpItemDetail, type MrpPeriod } from "@/api";
import type { ButtonProps } from "@/components";
import { useIsAllowed } from "@/session";

/** Returns the first planned receipt that the item's own master schedule does not cause. */
function findFirstPlannedOrder(periods: MrpPeriod[]) {
  const period = periods.find((week) => week.plannedReceipt > week.masterSchedule);
  if (!period) return undefined;
  const quantity = new Big(period.plannedReceipt).minus(period.masterSchedule);
  return { periodKey: period.periodKey, quantity };
}

/** Returns the action that turns the item's first planned order into a firm order, if there is one. */
export function useFirmOrderAction({ run, item, periods }: MrpItemDetail): ButtonProps | undefined {
  const { t } = useTranslation("manufacturing");
  const { materialId } = item;
  const isAllowed = useIsAllowed("createPlanLine") && run.staleReason !== "superseded";
  const plannedOrder = isAllowed ? findFirstPlannedOrder(periods) : undefined;
  const filter = { type: "mrp", materialId, limit: 1 } as const;
  // A firm order saved after the run may already cover the planned order.
  const ordersSinceRun = useApiQuery(
    "listPlanLines",
    plannedOrder ? { ...filter, updatedSince: run.createdAt } : skipToken,
  ).data;
  const ordersInWeek = useApiQuery(
    "listPlanLines",
    plannedOrder
      ? { ...filter, fromPeriodKey: plannedOrder.periodKey, toPeriodKey: plannedOrder.periodKey }
      : skipToken,
  ).data;
  if (!plannedOrder || !ordersInWeek || ordersSinceRun?.items.length !== 0) return undefined;

  const { periodKey, quantity } = plannedOrder;
  // An item has at most one firm order per week.
  const [existingOrder] = ordersInWeek.items;
  if (existingOrder) {
    const params = { quantity: quantity.plus(existingOrder.quantity).toFixed() };
    return {
      label: t("mrp.raiseFirmOrder"),
      onPress: () => router.push({ pathname: `/plans/mrp/${existingOrder.id}`, params }),
    };
  }
  const params = { materialId, periodKey, quantity: quantity.toFixed() };
  return {
    label: t("mrp.createFirmOrder"),
    onPress: () => router.push({ pathname: "/plans/mrp/new", params }),
  };
}
