import { isSessionError, isTransientError, type ApiError } from "@/api/apiError";
import { baseApi } from "@/api/baseApi";
import { operations } from "@/api/generated/operations";
import { buildRequest } from "@/api/readApi";
import { sendRequest } from "@/api/sendRequest";
import { isCurrentAccount } from "@/session/sessionSlice";
import type { AppThunk, RootState } from "@/store/types";
import { operationIdsByKind, type QueueEntry } from "./queueEntry";
import {
  entryAccepted,
  entryStored,
  selectQueueEntries,
  selectWaitingEntriesOf,
} from "./queueSlice";
import { deleteEntry, writeEntry } from "./queueStorage";

/** Sends the waiting entries in order, one at a time. Concurrent calls share one loop. */
export function sendWaitingEntries(): AppThunk<Promise<void>> {
  return (dispatch, getState, { queueSender }) => {
    async function runLoop() {
      const unreachableServerUrls = new Set<string>();
      try {
        // Yields once, so that `running` is assigned before the loop can clear it.
        await Promise.resolve();
        for (;;) {
          const entry = findNextEntry(getState(), unreachableServerUrls);
          if (!entry) return;
          const isSettled = await dispatch(sendEntry(entry));
          if (isSettled) await dispatch(endUnusedSession(entry));
          else unreachableServerUrls.add(entry.account.serverUrl);
        }
      } finally {
        queueSender.running = undefined;
      }
    }
    return (queueSender.running ??= runLoop());
  };
}

/** Sends the waiting entries even if the phone was offline. Resolves to the health check's error. */
export function checkServerAndSend(): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const { error } = await dispatch(sendRequest("getHealth", { url: "/health" }, undefined));
    await dispatch(sendWaitingEntries());
    return error;
  };
}

/** Ends the session of an author who has signed out, once none of their entries is waiting. */
export function endUnusedSession({ account }: QueueEntry): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clients }) => {
    const state = getState();
    if (isCurrentAccount(state, account) || selectWaitingEntriesOf(state, account).length > 0)
      return;
    await clients.get(account).endSession();
  };
}

function findNextEntry(state: RootState, unreachableServerUrls: Set<string>) {
  const isSkipped = (serverUrl: string) =>
    unreachableServerUrls.has(serverUrl) ||
    (serverUrl === state.session.serverUrl && !state.connectivity.isOnline);
  return selectQueueEntries(state).find(
    (entry) => entry.status === "waiting" && !isSkipped(entry.account.serverUrl),
  );
}

/** Resolves to false when the entry is still waiting. */
function sendEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    // The state changes first, so that the entry cannot be discarded during the write.
    const attemptedEntry = { ...entry, isOutcomeUnknown: true };
    dispatch(entryStored(attemptedEntry));
    await writeEntry(attemptedEntry);

    const operationId = operationIdsByKind[entry.kind];
    const { url } = buildRequest(operationId, { id: entry.targetId });
    const request = { url, method: "POST", data: { ...entry.body, clientId: entry.clientId } };
    const { data, error } = await dispatch(sendRequest(operationId, request, entry.account));

    if (!error) {
      await deleteEntry(entry.clientId);
      dispatch(entryAccepted({ entry, response: data }));
    } else if (isTransientError(error)) {
      return false;
    } else {
      const refusedEntry = applyRefusal(entry, error);
      await writeEntry(refusedEntry);
      dispatch(entryStored(refusedEntry));
    }
    // A refusal also means that the phone's copy of the data is out of date.
    dispatch(baseApi.util.invalidateTags([...operations[operationId].tags]));
    return true;
  };
}

/** A session error says nothing about an earlier attempt, so the entry keeps its uncertainty. */
function applyRefusal(entry: QueueEntry, refusal: ApiError): QueueEntry {
  return isSessionError(refusal)
    ? { ...entry, status: "suspended", refusal }
    : { ...entry, status: "refused", isOutcomeUnknown: false, refusal };
}
