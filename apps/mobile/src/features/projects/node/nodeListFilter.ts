import { router } from "expo-router";
import { zNodeState, type ListNodesApiArg, type NodeState } from "@/api";

export type NodeScope = Pick<
  ListNodesApiArg,
  "ownerId" | "departmentId" | "projectId" | "milestoneId"
>;

/** Narrowest first, because the list applies one of them at a time. */
const flagNames = ["unassigned", "overdue", "onTime", "due", "open"] as const;

export type NodeStatus = "all" | NodeState | (typeof flagNames)[number];

export type NodeListParams = NodeScope &
  Partial<Record<"query" | "state" | (typeof flagNames)[number], string>>;

export function isNodeState(status: unknown): status is NodeState {
  return zNodeState.safeParse(status).success;
}

/** Returns the status that the route's listNodes parameters select. */
export function parseNodeStatus(params: NodeListParams): NodeStatus {
  if (isNodeState(params.state)) return params.state;
  if (params.open === "false") return "done";
  return flagNames.find((name) => params[name] === "true") ?? "all";
}

export function toStatusFilter(status: NodeStatus): ListNodesApiArg {
  if (status === "all") return {};
  return isNodeState(status) ? { state: status } : { [status]: true };
}

export function openNodeList(scope: NodeScope, status: NodeStatus = "all") {
  const entries = Object.entries({ ...scope, ...toStatusFilter(status) })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)] as const);
  router.push({ pathname: "/nodes", params: Object.fromEntries(entries) });
}
