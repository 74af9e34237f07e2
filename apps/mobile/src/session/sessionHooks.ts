import { useState } from "react";
import type { Me, OperationId } from "@/api";
import { useAppSelector } from "@/store/hooks";

/** Returns the signed-in user. A screen that is closing after sign-out still gets its last user. */
export function useCurrentUser(): Me {
  const user = useAppSelector((state) => state.session.user);
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error("useCurrentUser was called without a session");
  return currentUser;
}

/** Whether the server lets the user's role call the operation. */
export function useIsAllowed(operationId: OperationId): boolean {
  return useAppSelector((state) => !!state.session.user?.allowedActions.includes(operationId));
}

/** The server grants the cross-department figures to exactly the users who may access every department. */
export function useHasPlantWideAccess(): boolean {
  return useIsAllowed("listDepartmentPerformance");
}
