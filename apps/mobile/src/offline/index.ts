export { addCatalogueFallback } from "./catalogueFallback";
export type { EntryKind, QueueEntry } from "./queue/queueEntry";
export * from "./queue/queueHooks";
export { checkServerAndSend } from "./queue/queueSender";
export { discardEntry, submitEntry, type EntryInput } from "./queue/queueThunks";
export { useIsOnline } from "./useIsOnline";
export { useBoardCatalogue, useIndicatorCatalogue, useTemplateCatalogue } from "./useCatalogueSync";
export * from "./materials/materialHooks";
export { findMaterialByScan, type CatalogueMaterial } from "./materials/materialIndex";
export {
  selectMaterial,
  selectWaitingQuantities,
  zQueuedMove,
} from "./materials/materialSelectors";
