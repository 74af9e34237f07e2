import type { Message, RefType } from "@/api";
import type { DeepLink } from "@/services/types";

const listPathsByRefType: Partial<Record<RefType, string>> = {
  project: "/projects",
  node: "/nodes",
  output: "/outputs",
  record: "/records",
  board: "/boards",
  indicator: "/indicators",
  change: "/changes",
  topic: "/topics",
};

/** Returns the link to the message's item, or undefined for a digest and for a deleted item. */
export function getMessageLink(message: Message): DeepLink | undefined {
  const { kind, refType, refId, fieldKey, isItemDeleted } = message;
  const listPath = listPathsByRefType[refType];
  if (!listPath || isItemDeleted) return undefined;
  const pathname = `${listPath}/${refId}`;
  if (kind !== "rule_violation") return { pathname };
  return { pathname: `${pathname}/chart`, params: fieldKey ? { fieldKey } : undefined };
}
