import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTransitionChangeMutation, type Change, type Query } from "@/api";
import { ActionBar, CommentSheet, useAction, useFeedback } from "@/components";
import { listTransitions, type Transition } from "./workflow";

/** `version` is the one on screen when the sheet opened, so a later edit makes a version conflict. */
type PendingDecision = Extract<Transition, { from: "under_review" }> & { version: number };

/** Returns the footer with the legal transitions, and the sheet that outlasts it after a conflict. */
export function useChangeActions(change: Change, query: Query<Change>) {
  const { t } = useTranslation("changes");
  const { showToast } = useFeedback();
  const [transitionChange] = useTransitionChangeMutation();
  const { run, isRunning } = useAction();
  const [decision, setDecision] = useState<PendingDecision>();
  const [primary, secondary] = listTransitions(change);

  async function sendTransition({ action, to }: Transition, version: number, comment?: string) {
    const changeTransition = { state: to, version, comment };
    await transitionChange({ id: change.id, changeTransition }).unwrap();
    // Until the refetch, the footer would repeat this transition with a stale version.
    await query.refetch();
    showToast(t(`results.${action}`));
  }

  const toButton = (transition: Transition) => ({
    label: t(`actions.${transition.action}`),
    icon: transition.action === "approve" ? Check : undefined,
    onPress: () =>
      transition.from === "under_review"
        ? setDecision({ ...transition, version: change.version })
        : run(() => sendTransition(transition, change.version)),
  });

  return {
    footer: primary && (
      <ActionBar
        primary={{ ...toButton(primary), isLoading: isRunning }}
        secondary={secondary && toButton(secondary)}
        disabledReason={change.blockedReason}
      />
    ),
    sheet: decision && (
      <CommentSheet
        title={t(`decision.${decision.action}.title`, {
          number: t("number", { number: change.number }),
        })}
        fieldLabel={t(`decision.${decision.action}.field`)}
        submitLabel={t(`decision.${decision.action}.submit`)}
        isOptional={decision.action === "approve"}
        isDestructive={decision.action === "reject"}
        onSubmit={(comment) => sendTransition(decision, decision.version, comment)}
        onClose={() => setDecision(undefined)}
      />
    ),
  };
}
