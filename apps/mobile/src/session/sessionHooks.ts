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

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.user !== undefined);
}

/** Whether the user is signed in and belongs to the organisation. */
export function useIsMember(): boolean {
  return useAppSelector((state) => state.session.user?.orgId !== undefined);
}

/** Whether the server lets the user's role call the operation. */
export function useIsAllowed(operationId: OperationId): boolean {
  return useAppSelector((state) => !!state.session.user?.allowedActions.includes(operationId));
}

/** Whether the server lets the user work in every department. */
export function useHasPlantWideAccess(): boolean {
  return useAppSelector((state) => !!state.session.user?.hasPlantWideAccess);
}
