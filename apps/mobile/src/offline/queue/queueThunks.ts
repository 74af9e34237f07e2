import { randomUUID } from "expo-crypto";
import type { Account } from "@/api/AccountClient";
import { toApiError, toThrowable } from "@/api/apiError";
import { selectAccount } from "@/session/sessionSlice";
import type { AppThunk, RootState } from "@/store/types";
import type { QueueEntry } from "./queueEntry";
import { endUnusedSession, sendWaitingEntries } from "./queueSender";
import {
  entryRemoved,
  entryStored,
  isAuthoredBy,
  selectQueueEntries,
  selectQueueEntry,
} from "./queueSlice";
import { deleteEntry, writeEntry } from "./queueStorage";

/** How long a form waits for the server's answer before it leaves the entry to the queue. */
const answerTimeoutMs = 3000;

export type EntryInput = Pick<QueueEntry, "kind" | "targetId" | "body" | "title" | "summary"> & {
  /** The refused or suspended entry that this one corrects. Its clientId is reused. */
  replacesClientId?: string;
};

/**
 * Persists an entry as the current user's, then waits briefly for the server. It rejects with the
 * server's refusal; a new entry has then left the queue, and a corrected one stays as refused.
 */
export function submitEntry(input: EntryInput): AppThunk<Promise<"sent" | "queued">> {
  return async (dispatch, getState) => {
    const entry = createEntry(getState(), input);
    await writeEntry(entry);
    dispatch(entryStored(entry));
    await waitAtMost(dispatch(sendWaitingEntries()), answerTimeoutMs);

    const storedEntry = selectQueueEntry(getState(), entry.clientId);
    if (!storedEntry) return "sent";
    if (storedEntry.status !== "refused") return "queued";
    if (!input.replacesClientId) await dispatch(discardEntry(entry.clientId));
    throw toThrowable(toApiError(storedEntry.refusal));
  };
}

/** Deletes an entry, unless the server may have stored it. */
export function discardEntry(clientId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectQueueEntry(getState(), clientId);
    if (!entry || entry.isOutcomeUnknown) return;
    dispatch(entryRemoved(clientId));
    await deleteEntry(clientId);
    await dispatch(endUnusedSession(entry));
  };
}

/** Returns an author's suspended entries to the queue after they have signed in again. */
export function resumeEntriesOf(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const entry of selectQueueEntries(getState())) {
      if (entry.status !== "suspended" || !isAuthoredBy(entry, account)) continue;
      const resumedEntry: QueueEntry = { ...entry, status: "waiting", refusal: undefined };
      await writeEntry(resumedEntry);
      dispatch(entryStored(resumedEntry));
    }
    void dispatch(sendWaitingEntries());
  };
}

function createEntry(state: RootState, { replacesClientId, ...content }: EntryInput): QueueEntry {
  const account = selectAccount(state);
  if (!account || !state.session.user) throw new Error("submitEntry was called without a session");
  const replaced = replacesClientId ? selectQueueEntry(state, replacesClientId) : undefined;
  const lastSequenceNumber = selectQueueEntries(state).at(-1)?.sequenceNumber ?? 0;
  return {
    ...content,
    formatVersion: 1,
    clientId: replacesClientId ?? randomUUID(),
    sequenceNumber: lastSequenceNumber + 1,
    account,
    authorName: state.session.user.displayName,
    capturedAt: replaced?.capturedAt ?? new Date().toISOString(),
    status: "waiting",
    isOutcomeUnknown: replaced?.isOutcomeUnknown ?? false,
  };
}

/** The entry is already stored, so a failure of the send loop must not fail its form. */
function waitAtMost(work: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    const finish = () => {
      clearTimeout(timer);
      resolve();
    };
    work.then(finish, finish);
  });
}
