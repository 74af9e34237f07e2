import { useIsAllowed } from "@/session";

/** The server grants the cross-department figures to exactly the users who may access every department. */
export function useHasPlantWideAccess(): boolean {
  return useIsAllowed("listDepartmentPerformance");
}
