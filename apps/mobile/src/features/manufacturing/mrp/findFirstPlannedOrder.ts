import Big from "big.js";
import type { MrpItemDetail } from "@/api";

/** Returns the first planned receipt that the item's own master schedule does not cause. */
export function findFirstPlannedOrder({ periods }: Pick<MrpItemDetail, "periods">) {
  const period = periods.find((week) => week.plannedReceipt > week.masterSchedule);
  if (!period) return undefined;
  const quantity = new Big(period.plannedReceipt).minus(period.masterSchedule).toFixed();
  return { periodKey: period.periodKey, quantity };
}
