import type { Change, ChangeAction, ChangeState } from "@/api";
import type { Tone } from "@/components";

export const stateTones: Record<ChangeState, Tone> = {
  draft: "neutral",
  under_review: "info",
  approved: "success",
  implemented: "success",
  closed: "neutral",
  rejected: "danger",
};

/** The first transition from each state is its main action. */
const transitions = [
  { action: "submit", from: "draft", to: "under_review" },
  { action: "approve", from: "under_review", to: "approved" },
  { action: "reject", from: "under_review", to: "rejected" },
  { action: "implement", from: "approved", to: "implemented" },
  { action: "close", from: "implemented", to: "closed" },
  { action: "revise", from: "rejected", to: "draft" },
] as const satisfies { action: ChangeAction; from: ChangeState; to: ChangeState }[];

export type Transition = (typeof transitions)[number];

export function listTransitions(change: Pick<Change, "state" | "allowedActions">): Transition[] {
  return transitions.filter(
    ({ action, from }) => from === change.state && change.allowedActions.includes(action),
  );
}

export function canEditChangePoint({ allowedActions }: Change): boolean {
  return allowedActions.includes("edit") || allowedActions.includes("record_change_point");
}

export function listSteps(state: ChangeState): ChangeState[] {
  if (state === "rejected") return ["draft", "under_review", "rejected"];
  return ["draft", "under_review", "approved", "implemented", "closed"];
}
