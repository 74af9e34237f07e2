import { z } from "zod";
import { zMaterialChange } from "@/api/generated/zod.gen";
import type { AppThunk, StartListening } from "@/store/types";
import { readStored, writeStored } from "../storage";
import { catalogueRestored, type MaterialCatalogue } from "./materialSlice";

/** The whole catalogue, which takes megabytes. It is written when `materials` is replaced. */
const snapshotKey = "materials/v1/snapshot";
/** Everything but `materials`. It is all that a stock move writes. */
const progressKey = "materials/v1/progress";

/** How long the pages of a download are collected before a snapshot is written. */
const snapshotDelayMs = 1000;

const zProgress = z.object({
  serverUrl: z.string(),
  materialsCursor: z.string().optional(),
  recentLevels: z.record(z.string(), z.number()),
  cursor: z.string().optional(),
  syncedAt: z.number().optional(),
});
const zSnapshot = zProgress.extend({ materials: z.array(zMaterialChange) });

export function restoreMaterialCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const snapshot = await readStored(snapshotKey, zSnapshot);
    if (!snapshot) return;
    const progress = await readStored(progressKey, zProgress);
    // The cursor of another snapshot's progress would skip changes that this snapshot lacks.
    const isSameSnapshot =
      progress?.serverUrl === snapshot.serverUrl &&
      progress.materialsCursor === snapshot.materialsCursor;
    dispatch(catalogueRestored(isSameSnapshot ? { ...snapshot, ...progress } : snapshot));
  };
}

export function startMaterialPersistence(startListening: StartListening) {
  startListening({
    predicate: (action, state, previousState) =>
      state.materialCatalogue !== previousState.materialCatalogue &&
      !catalogueRestored.match(action),
    effect(_action, listener) {
      const { materials, ...progress }: MaterialCatalogue = listener.getState().materialCatalogue;
      return writeStored(progressKey, progress);
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      state.materialCatalogue.materialsCursor !== previousState.materialCatalogue.materialsCursor &&
      !catalogueRestored.match(action),
    async effect(_action, listener) {
      listener.unsubscribe();
      await listener.delay(snapshotDelayMs);
      listener.subscribe();
      await writeStored(snapshotKey, listener.getState().materialCatalogue);
    },
  });
}
