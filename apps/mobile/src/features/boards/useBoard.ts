import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "@/api";
import { addCatalogueFallback, useBoardCatalogue } from "@/offline";

/** Returns the board of the route's id. */
export function useBoard() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return addCatalogueFallback(useApiQuery("getBoard", { id }), useBoardCatalogue(), id);
}
