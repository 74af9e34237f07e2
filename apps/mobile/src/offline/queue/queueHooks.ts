import { createSelector } from "@reduxjs/toolkit";
import type { z } from "zod";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/types";
import type { QueueEntry } from "./queueEntry";
import { selectQueueEntries, selectQueueEntry } from "./queueSlice";

export const selectEntriesOfCurrentServer = createSelector(
  [selectQueueEntries, (state: RootState) => state.session.serverUrl],
  (entries, serverUrl) => entries.filter((entry) => entry.account.serverUrl === serverUrl),
);

/** Returns every user's entries for the current server, oldest first. */
export function useQueueEntries(): QueueEntry[] {
  return useAppSelector(selectEntriesOfCurrentServer);
}

/** Returns the entry that a form was opened to correct. */
export function useQueueEntry(clientId: string | undefined): QueueEntry | undefined {
  return useAppSelector((state) => (clientId ? selectQueueEntry(state, clientId) : undefined));
}

/** Returns the entries that wait for one item, newest first, with their bodies parsed. */
export function useWaitingEntries<Body>(targetId: string, bodySchema: z.ZodType<Body>) {
  return useQueueEntries()
    .filter((entry) => entry.targetId === targetId && entry.status === "waiting")
    .flatMap((entry) => {
      const result = bodySchema.safeParse(entry.body);
      return result.success ? [{ ...entry, body: result.data }] : [];
    })
    .reverse();
}
