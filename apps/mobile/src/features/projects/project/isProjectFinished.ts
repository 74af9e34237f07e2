import type { Project } from "@/api";

export function isProjectFinished({ nodeCount, doneNodeCount }: Project): boolean {
  return nodeCount > 0 && doneNodeCount === nodeCount;
}
