import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAction, type ButtonProps } from "@/components";
import { discardEntry, submitEntry, type EntryKind, type QueueEntry } from "@/offline";
import { useCurrentUser } from "@/session";
import { useAppDispatch } from "@/store/hooks";

const formPaths: Record<EntryKind, (targetId: string) => string> = {
  stockMove: (id) => `/materials/${id}/book`,
  record: (id) => `/outputs/${id}/record`,
  boardValue: (id) => `/boards/${id}/value`,
  actual: (id) => `/indicators/${id}/actual`,
};

/** Returns what the current user can do with an entry. Another user's waiting entry has no action. */
export function useEntryActions(entry: QueueEntry): ButtonProps[] {
  const { t } = useTranslation("queue");
  const dispatch = useAppDispatch();
  const isOwn = useCurrentUser().id === entry.account.userId;
  const { run, isRunning } = useAction();
  const { clientId, kind, targetId, title, summary, refusal } = entry;

  const resubmit = (body: QueueEntry["body"]) =>
    dispatch(submitEntry({ kind, targetId, title, summary, body, replacesClientId: clientId }));

  const discard: ButtonProps = {
    label: t("discard"),
    variant: "secondary",
    onPress: () =>
      run(() => dispatch(discardEntry(clientId)), {
        confirmation: {
          title: t("discardQuestion"),
          message: t("discardMessage", { title, summary }),
          confirmLabel: t("discard"),
          isDestructive: true,
        },
      }),
  };
  const correct: ButtonProps = {
    label: t("correct"),
    onPress: () => router.push(`${formPaths[kind](targetId)}?queueEntry=${clientId}`),
  };
  const replace: ButtonProps = {
    label: t("replace"),
    isLoading: isRunning,
    onPress: () =>
      run(() => resubmit({ ...entry.body, replaceExisting: true }), {
        confirmation: {
          title: t("replaceQuestion"),
          message: refusal?.message ?? "",
          confirmLabel: t("replace"),
        },
      }),
  };
  const sendAsMine: ButtonProps = {
    label: t("sendAsMine"),
    isLoading: isRunning,
    onPress: () => run(() => resubmit(entry.body)),
  };

  switch (entry.status) {
    case "waiting":
      return isOwn && !entry.isOutcomeUnknown ? [discard] : [];
    case "suspended":
      return entry.isOutcomeUnknown ? [sendAsMine] : [discard, sendAsMine];
    case "refused":
      return [discard, refusal?.code === "actual_exists" ? replace : correct];
  }
}
