import { restoreCache } from "@/offline/cachePersistence";
import { restoreMaterialCatalogue } from "@/offline/materials/materialPersistence";
import { restoreQueue } from "@/offline/queue/queueStorage";
import { restoreSession } from "@/session/sessionPersistence";
import type { AppThunk } from "./types";

/** Loads what the phone has stored. It needs no network. */
export function restoreState(defaultServerUrl: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(restoreSession(defaultServerUrl));
    await Promise.all([
      dispatch(restoreQueue()),
      dispatch(restoreCache()),
      dispatch(restoreMaterialCatalogue()),
    ]);
  };
}
