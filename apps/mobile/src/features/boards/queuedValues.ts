import { zBoardValueInput } from "@/api";
import { useWaitingEntries } from "@/offline";

export const zQueuedValue = zBoardValueInput.omit({ clientId: true });

export function useWaitingValues(boardId: string) {
  return useWaitingEntries(boardId, zQueuedValue);
}
