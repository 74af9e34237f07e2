import { selectWaitingQuantities } from "@/offline";
import { useAppSelector } from "@/store/hooks";

/** Returns the net quantity of a material's unsent moves, or undefined when it has none. */
export function useWaitingQuantity(materialId: string): number | undefined {
  return useAppSelector((state) => selectWaitingQuantities(state).get(materialId));
}
