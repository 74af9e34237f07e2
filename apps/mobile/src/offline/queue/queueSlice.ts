import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getAccountKey, type Account } from "@/api/AccountClient";
import type { QueueEntry } from "./queueEntry";

const adapter = createEntityAdapter({
  selectId: (entry: QueueEntry) => entry.clientId,
  sortComparer: (a, b) => a.sequenceNumber - b.sequenceNumber,
});

const initialState = adapter.getInitialState();
type StateWithQueue = { queue: typeof initialState };

export const queueSlice = createSlice({
  name: "queue",
  initialState,
  reducers: {
    queueRestored: (state, action: PayloadAction<QueueEntry[]>) =>
      adapter.setAll(state, action.payload),
    entryStored: (state, action: PayloadAction<QueueEntry>) =>
      adapter.setOne(state, action.payload),
    entryRemoved: (state, action: PayloadAction<string>) =>
      adapter.removeOne(state, action.payload),
    /** The server has stored the entry. Catalogues apply the response in the same action. */
    entryAccepted: (state, action: PayloadAction<{ entry: QueueEntry; response: unknown }>) =>
      adapter.removeOne(state, action.payload.entry.clientId),
  },
});

export const { queueRestored, entryStored, entryRemoved, entryAccepted } = queueSlice.actions;

export const { selectAll: selectQueueEntries } = adapter.getSelectors(
  (state: StateWithQueue) => state.queue,
);

export function selectQueueEntry(state: StateWithQueue, clientId: string): QueueEntry | undefined {
  return state.queue.entities[clientId];
}

export function isAuthoredBy(entry: QueueEntry, account: Account): boolean {
  return getAccountKey(entry.account) === getAccountKey(account);
}

export function selectWaitingEntriesOf(state: StateWithQueue, account: Account): QueueEntry[] {
  return selectQueueEntries(state).filter(
    (entry) => entry.status === "waiting" && isAuthoredBy(entry, account),
  );
}
