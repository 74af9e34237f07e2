import Check from "lucide-react-native/icons/check";
import Play from "lucide-react-native/icons/play";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useTransitionNodeMutation,
  useUpdateNodeMutation,
  type Node,
  type NodeState,
  type Query,
} from "@/api";
import { ActionBar, CommentSheet, useAction } from "@/components";
import { useReassignment } from "@/features/directory";

const mainTransitions = [
  { action: "start", state: "in_progress", icon: Play },
  { action: "resume", state: "in_progress", icon: Play },
  { action: "submit", state: "submitted", icon: Send },
  { action: "accept", state: "done", icon: Check },
] as const;

/** Returns the node's footer, which is false when the user cannot act, and its open sheets. */
export function useNodeActionBar(node: Node, query: Query<Node>) {
  const { t } = useTranslation("projects");
  const { id, version, allowedActions } = node;
  const [transitionNode] = useTransitionNodeMutation();
  const [updateNode] = useUpdateNodeMutation();
  const { run, isRunning } = useAction();
  const [isRejecting, setIsRejecting] = useState(false);
  const reassignment = useReassignment((ownerId) =>
    updateNode({ id, nodePatch: { ownerId, version } }).unwrap(),
  );

  async function changeState(state: NodeState, comment?: string) {
    await transitionNode({ id, nodeTransitionInput: { state, version, comment } }).unwrap();
    // Until the node is refetched, the button would send the same transition with a stale version.
    await query.refetch();
  }

  const transition = mainTransitions.find(({ action }) => allowedActions.includes(action));
  const transitionButton = transition && {
    label: t(`transitions.${transition.action}.label`),
    icon: transition.icon,
    isLoading: isRunning,
    onPress: () =>
      run(() => changeState(transition.state), {
        successMessage: t(`transitions.${transition.action}.success`),
      }),
  };
  const rejectButton = allowedActions.includes("reject") && {
    label: t("transitions.reject.label"),
    isDisabled: isRunning,
    onPress: () => setIsRejecting(true),
  };
  const reassignAction = allowedActions.includes("reassign") && reassignment.action;
  const primary = transitionButton ?? reassignAction;

  return {
    footer: primary && <ActionBar primary={primary} secondary={rejectButton} />,
    /** Set when a transition occupies the footer. */
    menuAction: transitionButton && reassignAction,
    sheets: (
      <>
        {reassignment.sheet}
        {isRejecting && (
          <CommentSheet
            isDestructive
            title={t("transitions.reject.title")}
            fieldLabel={t("transitions.reject.field")}
            submitLabel={t("transitions.reject.label")}
            onSubmit={(comment) => changeState("rejected", comment)}
            onClose={() => setIsRejecting(false)}
          />
        )}
      </>
    ),
  };
}
