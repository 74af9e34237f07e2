import { useCompleteList } from "@/api";
import { useMaterialCatalogue } from "./materials/materialHooks";

/** Each catalogue is one shared query, so a screen that uses its hook reads the phone's copy. */
export function useTemplateCatalogue() {
  return useCompleteList(
    "listOutputs",
    { templatesOnly: true },
    { revisionOperationId: "getTemplateCatalogueRevision" },
  );
}

export function useBoardCatalogue() {
  return useCompleteList("listBoards", {});
}

export function useIndicatorCatalogue() {
  return useCompleteList("listIndicators", {});
}

/** Keeps on the phone what entry forms need, without their screens having been opened. */
export function useCatalogueSync() {
  useTemplateCatalogue();
  useBoardCatalogue();
  useIndicatorCatalogue();
  useMaterialCatalogue();
}
