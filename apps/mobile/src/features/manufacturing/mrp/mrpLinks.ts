import Big from "big.js";
import { router } from "expo-router";
import type { MrpItemDetail, MrpRun } from "@/api";

/** An earlier run is carried along; the latest is left implicit, so that the screen follows it. */
export function openMrpItem(run: MrpRun, materialId: string) {
  const query = run.staleReason === "superseded" ? `?runId=${run.id}` : "";
  router.push(`/mrp/${materialId}${query}`);
}

/** Returns the first planned receipt that the item's own master schedule does not cause. */
export function findFirstPlannedOrder({ periods }: Pick<MrpItemDetail, "periods">) {
  const period = periods.find((week) => week.plannedReceipt > week.masterSchedule);
  if (!period) return undefined;
  const quantity = new Big(period.plannedReceipt).minus(period.masterSchedule).toFixed();
  return { periodKey: period.periodKey, quantity };
}
