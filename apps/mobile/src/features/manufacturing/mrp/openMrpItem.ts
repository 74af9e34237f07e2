import { router } from "expo-router";
import type { MrpRun } from "@/api";

/** An earlier run is carried along; the latest is left implicit, so that the screen follows it. */
export function openMrpItem(run: MrpRun, materialId: string) {
  const query = run.staleReason === "superseded" ? `?runId=${run.id}` : "";
  router.push(`/mrp/${materialId}${query}`);
}
