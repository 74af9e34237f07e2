export type { EntryKind, QueueEntry } from "./queue/queueEntry";
export * from "./queue/queueHooks";
export { sendWaitingEntries } from "./queue/queueSender";
export { discardEntry, submitEntry, type EntryInput } from "./queue/queueThunks";
export { useIsOnline } from "./useIsOnline";
export { useBoardCatalogue, useIndicatorCatalogue, useTemplateCatalogue } from "./useCatalogueSync";
