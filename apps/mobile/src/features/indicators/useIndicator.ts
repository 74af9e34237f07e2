import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "@/api";
import { addCatalogueFallback, useIndicatorCatalogue } from "@/offline";

/** Returns the indicator of the route's id. */
export function useIndicator() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return addCatalogueFallback(useApiQuery("getIndicator", { id }), useIndicatorCatalogue(), id);
}
