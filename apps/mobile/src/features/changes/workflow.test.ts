import { zChangeAction, zChangeState, type ChangeAction, type ChangeState } from "@/api";
import { listTransitions } from "./workflow";

const legalTargets: Record<ChangeState, Partial<Record<ChangeAction, ChangeState>>> = {
  draft: { submit: "under_review" },
  under_review: { approve: "approved", reject: "rejected" },
  approved: { implement: "implemented" },
  implemented: { close: "closed" },
  closed: {},
  rejected: { revise: "draft" },
};

const everyActionSet = zChangeAction.options.reduce<ChangeAction[][]>(
  (sets, action) => sets.flatMap((set) => [set, [...set, action]]),
  [[]],
);

it.each(zChangeState.options)(
  "offers from %s only legal and allowed transitions, for every set of allowedActions",
  (state) => {
    for (const allowedActions of everyActionSet) {
      const expectedTargets = allowedActions.flatMap((action) => legalTargets[state][action] ?? []);

      const targets = listTransitions({ state, allowedActions }).map(({ to }) => to);

      expect({ allowedActions, targets }).toEqual({ allowedActions, targets: expectedTargets });
    }
  },
);
