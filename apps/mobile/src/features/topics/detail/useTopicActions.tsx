import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useTransitionTopicMutation,
  type Query,
  type Topic,
  type TopicEffect,
  type TopicTransition,
} from "@/api";
import { ActionBar, CommentSheet, useAction, useFeedback, type ButtonProps } from "@/components";
import { getFirstName } from "@/formatting";
import { ClosingSheet } from "./ClosingSheet";

/** `version` is the one on screen when the sheet opened, so a later edit makes a version conflict. */
type PendingReview = { action: "close" | "return"; version: number };

/** Returns the footer with the legal transitions, and the sheet that outlasts it after a conflict. */
export function useTopicActions(
  topic: Topic,
  query: Query<Topic>,
  effect: TopicEffect | undefined,
) {
  const { t } = useTranslation("topics");
  const { showToast } = useFeedback();
  const [transitionTopic] = useTransitionTopicMutation();
  const { run, isRunning } = useAction();
  const [review, setReview] = useState<PendingReview>();
  const { id, version, reviewer, allowedActions } = topic;

  async function sendTransition(topicTransition: TopicTransition, resultText?: string) {
    await transitionTopic({ id, topicTransition }).unwrap();
    // Until the refetch, the footer would repeat this transition with a stale version.
    await query.refetch();
    if (resultText) showToast(resultText);
  }

  const mainActions = ["start", "submit", "close"] as const;
  const buttons: Record<(typeof mainActions)[number], ButtonProps> = {
    start: {
      label: t("actions.start"),
      onPress: () => run(() => sendTransition({ state: "in_progress", version })),
    },
    submit: {
      label: reviewer.active
        ? t("actions.submit", { name: getFirstName(reviewer.displayName) })
        : t("actions.submitWithoutReviewer"),
      onPress: () =>
        run(() => sendTransition({ state: "in_review", version }, t("actions.submitted"))),
    },
    close: {
      label: t("actions.close"),
      icon: Check,
      onPress: () => setReview({ action: "close", version }),
    },
  };
  const mainAction = mainActions.find((action) => allowedActions.includes(action));

  const renderSheet = ({ action, version }: PendingReview) =>
    action === "close" ? (
      <ClosingSheet
        effect={effect}
        onSubmit={(verdict) =>
          sendTransition({ ...verdict, state: "closed", version }, t("actions.closed"))
        }
        onClose={() => setReview(undefined)}
      />
    ) : (
      <CommentSheet
        title={t("actions.returnTitle", { name: topic.owner.displayName })}
        fieldLabel={t("actions.returnReason")}
        submitLabel={t("actions.returnSubmit")}
        onSubmit={(comment) =>
          sendTransition({ state: "in_progress", version, comment }, t("actions.returned"))
        }
        onClose={() => setReview(undefined)}
      />
    );

  return {
    footer: mainAction && (
      <ActionBar
        primary={{ ...buttons[mainAction], isLoading: isRunning }}
        secondary={
          allowedActions.includes("return") && {
            label: t("actions.return"),
            onPress: () => setReview({ action: "return", version }),
          }
        }
        disabledReason={topic.blockedReason}
      />
    ),
    sheet: review && renderSheet(review),
  };
}
