import type { QualityRecordSummary } from "@/api";
import { useQueueEntries, type QueueEntry } from "@/offline";
import { matchesQueuedRecord, type RecordFilter } from "./recordFilter";

/** Returns the queued records that match `filter`, newest first, without those in `storedRecords`. */
export function useQueuedRecords(
  filter: RecordFilter & { query?: string },
  storedRecords: QualityRecordSummary[] = [],
): QueueEntry[] {
  return useQueueEntries()
    .filter((entry) => entry.kind === "record" && matchesQueuedRecord(filter, entry))
    .filter(({ clientId }) => !storedRecords.some((record) => record.clientId === clientId))
    .reverse();
}
