import { isAnyOf } from "@reduxjs/toolkit";
import { z } from "zod";
import { getAccountKey } from "@/api/AccountClient";
import { findResponseSchema } from "@/api/responseSchemas";
import { selectAccount, sessionEnded, sessionStarted } from "@/session/sessionSlice";
import type { AppThunk, RootState, StartListening } from "@/store/types";
import { draftsRestored } from "./draftSlice";
import { responsesRestored, type CachedResponse } from "./responseCacheSlice";
import { readStored, removeStored, writeStored } from "./storage";

const keyPrefix = "cache/";
const formatVersion = 1;

const zResponses = z.record(
  z.string(),
  z.object({
    operationId: z.string(),
    data: z.unknown(),
    fetchedAt: z.number(),
    isComplete: z.boolean(),
  }),
);
const zDrafts = z.record(z.string(), z.record(z.string(), z.unknown()));

type SliceName = "responseCache" | "drafts";

/** How long changes are collected before a slice is written. */
const writeDelaysMs: Record<SliceName, number> = { responseCache: 2000, drafts: 300 };

function getStorageKey(state: RootState, sliceName: SliceName): string | undefined {
  const account = selectAccount(state);
  return account && `${keyPrefix}v${formatVersion}/${getAccountKey(account)}/${sliceName}`;
}

function matchesContract({ operationId, data }: CachedResponse): boolean {
  return findResponseSchema(operationId)?.safeParse(data).success ?? false;
}

/** Loads the signed-in account's responses and drafts. A response of another shape is dropped. */
export function restoreCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const responsesKey = getStorageKey(getState(), "responseCache");
    const draftsKey = getStorageKey(getState(), "drafts");
    if (!responsesKey || !draftsKey) return;
    const responses = Object.entries((await readStored(responsesKey, zResponses)) ?? {});
    dispatch(
      responsesRestored(
        Object.fromEntries(responses.filter(([, entry]) => matchesContract(entry))),
      ),
    );
    dispatch(draftsRestored((await readStored(draftsKey, zDrafts)) ?? {}));
  };
}

export function startCachePersistence(startListening: StartListening) {
  for (const sliceName of ["responseCache", "drafts"] as const) {
    startListening({
      predicate: (action, state, previousState) =>
        state[sliceName] !== previousState[sliceName] &&
        !isAnyOf(responsesRestored, draftsRestored)(action),
      async effect(_action, listener) {
        listener.unsubscribe();
        await listener.delay(writeDelaysMs[sliceName]);
        listener.subscribe();
        const state = listener.getState();
        const storageKey = getStorageKey(state, sliceName);
        if (storageKey) await writeStored(storageKey, state[sliceName]);
      },
    });
  }
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: () => removeStored(keyPrefix),
  });
}
