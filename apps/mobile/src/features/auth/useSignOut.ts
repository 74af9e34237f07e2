import { useTranslation } from "react-i18next";
import { useAction } from "@/components";
import { useIsOnline, useQueueEntries } from "@/offline";
import { signOut, useCurrentUser } from "@/session";
import { useAppDispatch } from "@/store/hooks";

/** Returns a handler that signs out. It asks first when entries are waiting or the phone is offline. */
export function useSignOut() {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const action = useAction();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const waitingCount = useQueueEntries().filter(
    ({ status, account }) => status === "waiting" && account.userId === userId,
  ).length;

  const confirmation = {
    title: t("signOut.question"),
    message:
      waitingCount > 0
        ? t("signOut.waitingMessage", { count: waitingCount })
        : t("signOut.offlineMessage"),
    confirmLabel: t("signOut.label"),
  };
  return () =>
    action.run(() => dispatch(signOut()), waitingCount > 0 || !isOnline ? { confirmation } : {});
}
