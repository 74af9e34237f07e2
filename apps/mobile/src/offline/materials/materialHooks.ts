import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { toApiError, type Query } from "@/api";
import { useAppSelector } from "@/store/hooks";
import { searchMaterials, type CatalogueMaterial } from "./materialIndex";
import { selectMaterial } from "./materialSelectors";
import { selectCatalogue } from "./materialSlice";
import { useSyncMaterialsQuery } from "./materialSync";

/** Returns every material once the first download is complete. Read stock with useMaterial. */
export function useMaterialCatalogue(): Query<CatalogueMaterial[]> {
  const { error, isFetching, refetch } = useSyncMaterialsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const materials = useAppSelector((state) => selectCatalogue(state).materials);
  const syncedAt = useAppSelector((state) => selectCatalogue(state).syncedAt);
  return {
    data: syncedAt === undefined ? undefined : materials,
    error: error && toApiError(error),
    fetchedAt: syncedAt,
    isFetching,
    refetch,
  };
}

export function useMaterialSearch(searchText = "", isArchived = false): Query<CatalogueMaterial[]> {
  const catalogue = useMaterialCatalogue();
  const matches = useMemo(
    () => catalogue.data && searchMaterials(catalogue.data, searchText, isArchived),
    [catalogue.data, searchText, isArchived],
  );
  return { ...catalogue, data: matches };
}

/** Returns the catalogue's row. Its onHand includes the moves that are waiting to be sent. */
export function useMaterial(id: string | undefined): CatalogueMaterial | undefined {
  return useAppSelector((state) => (id ? selectMaterial(state, id) : undefined), shallowEqual);
}
