import { createSelector } from "@reduxjs/toolkit";
import { zStockMoveInput } from "@/api/generated/zod.gen";
import type { RootState } from "@/store/types";
import { selectEntriesOfCurrentServer } from "../queue/queueHooks";
import { indexById, type CatalogueMaterial } from "./materialIndex";
import { selectCatalogue } from "./materialSlice";

/** The body of a queued stock move. */
export const zQueuedMove = zStockMoveInput.omit({ clientId: true });

/** The net quantity of the waiting moves, by material ID. */
export const selectWaitingQuantities = createSelector([selectEntriesOfCurrentServer], (entries) => {
  const quantities = new Map<string, number>();
  for (const { kind, status, targetId, body } of entries) {
    if (kind !== "stockMove" || status !== "waiting") continue;
    const quantity = Number(body.quantity) * (body.direction === "out" ? -1 : 1);
    quantities.set(targetId, (quantities.get(targetId) ?? 0) + quantity);
  }
  return quantities;
});

/** Returns a material whose onHand is the shown stock: the server's level plus the waiting moves. */
export function selectMaterial(state: RootState, id: string): CatalogueMaterial | undefined {
  const { materials, recentLevels } = selectCatalogue(state);
  const material = indexById(materials).get(id);
  if (!material) return undefined;
  const waitingQuantity = selectWaitingQuantities(state).get(id) ?? 0;
  return {
    ...material,
    onHand: Math.max((recentLevels[id] ?? material.onHand) + waitingQuantity, 0),
  };
}
