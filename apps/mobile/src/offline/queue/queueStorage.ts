import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AppThunk } from "@/store/types";
import { zQueueEntry, type QueueEntry } from "./queueEntry";
import { queueRestored } from "./queueSlice";

/** Each entry has a key of its own, so that no write can damage another entry. */
const keyPrefix = "queue/";

export function writeEntry(entry: QueueEntry): Promise<void> {
  return AsyncStorage.setItem(keyPrefix + entry.clientId, JSON.stringify(entry));
}

export function deleteEntry(clientId: string): Promise<void> {
  return AsyncStorage.removeItem(keyPrefix + clientId);
}

/** Loads the queue. An entry that this release cannot read stays in storage. */
export function restoreQueue(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const rows = await AsyncStorage.multiGet(keys);
    dispatch(queueRestored(rows.flatMap(([, text]) => parseEntry(text) ?? [])));
  };
}

function parseEntry(text: string | null): QueueEntry | undefined {
  try {
    return zQueueEntry.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}
