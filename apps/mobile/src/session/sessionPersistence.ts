import { z } from "zod";
import { zMe } from "@/api/generated/zod.gen";
import { readStored, writeStored } from "@/offline/storage";
import type { AppThunk, StartListening } from "@/store/types";
import { sessionRestored } from "./sessionSlice";

const storageKey = "session/v1";

const zStoredSession = z.object({ serverUrl: z.string(), user: zMe.optional().catch(undefined) });

export function restoreSession(defaultServerUrl = ""): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const stored = await readStored(storageKey, zStoredSession);
    const serverUrl = stored?.serverUrl || defaultServerUrl;
    dispatch(sessionRestored({ serverUrl, user: stored?.user }));
  };
}

export function startSessionPersistence(startListening: StartListening) {
  startListening({
    predicate: (action, state, previousState) =>
      state.session !== previousState.session && !sessionRestored.match(action),
    effect: (_action, listener) => {
      const { serverUrl, user } = listener.getState().session;
      return writeStored(storageKey, { serverUrl, user });
    },
  });
}
